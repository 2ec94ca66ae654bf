/** The response of `GET /export/estimate`. The ZIP is streamed without a length, so progress is measured against this. */
export type ExportEstimate = { sizeBytes: number };
