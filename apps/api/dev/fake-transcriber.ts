import type { Transcriber } from '../src/features/extraction/transcriber';

const SAMPLE_TRANSCRIPT = 'Sample transcript: Paid 80 dollars for groceries at a supermarket';

/** Returns the same transcript for every recording. */
export function createFakeTranscriber(): Transcriber {
  return { transcribe: () => Promise.resolve({ text: SAMPLE_TRANSCRIPT, amountConfidence: 1 }) };
}
