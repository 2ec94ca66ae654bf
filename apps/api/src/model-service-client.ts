import { type DraftErrorCode, EXTRACTION_ERROR_STATUS, ExtractionError } from '@expense-tracker/domain';

import { UpstreamError } from './http/upstream-error';

export type ModelServiceClient = {
  /** Throws `ExtractionError` when the service rejects the input, and another error when it is busy or fails. */
  postJson: <Result>(path: string, body: object, signal: AbortSignal) => Promise<Result>;
};

export function createModelServiceClient(baseUrl: string, token: string): ModelServiceClient {
  return {
    async postJson<Result>(path: string, body: object, signal: AbortSignal): Promise<Result> {
      const response = await fetch(new URL(path, baseUrl), {
        method: 'POST',
        headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
        body: JSON.stringify(body),
        signal,
      });
      if (response.status === EXTRACTION_ERROR_STATUS) {
        const { code, message } = (await response.json()) as { code: DraftErrorCode; message: string };
        throw new ExtractionError(code, message);
      }
      if (!response.ok) {
        throw new UpstreamError(response);
      }
      return (await response.json()) as Result;
    },
  };
}
