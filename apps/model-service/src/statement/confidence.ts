/** Review highlights `uncertain`, and no level above it. */
export const CONFIDENCE = { stated: 0.98, inferred: 0.88, uncertain: 0.6 };
