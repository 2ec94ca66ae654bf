import type { ExtractionContext, Transcription, TranscriptionRequest } from '@expense-tracker/domain';

import type { ModelServiceClient } from '../../model-service-client';

export type Transcriber = {
  /** Throws `ExtractionError` when `audio` is invalid, too long or without speech. */
  transcribe: (audio: Uint8Array, context: ExtractionContext, signal: AbortSignal) => Promise<Transcription>;
};

export function createModelServiceTranscriber(client: ModelServiceClient): Transcriber {
  return {
    transcribe(audio, context, signal) {
      const request: TranscriptionRequest = { audioBase64: Buffer.from(audio).toString('base64'), context };
      return client.postJson<Transcription>('/transcribe', request, signal);
    },
  };
}
