import type { ExtractionContext, ExtractionInput, ExtractionRequest, ExtractionResult } from '@expense-tracker/domain';

import type { ModelServiceClient } from '../../model-service-client';

export type Extractor = {
  /** Throws `ExtractionError` when `input` holds no transaction. Any other error means that a retry may succeed. */
  extract: (input: ExtractionInput, context: ExtractionContext, signal: AbortSignal) => Promise<ExtractionResult>;
};

function encodeInput(input: ExtractionInput): ExtractionRequest['input'] {
  if (input.kind === 'text') {
    return input;
  }
  return { kind: input.kind, options: input.options, base64: Buffer.from(input.bytes).toString('base64') };
}

export function createModelServiceExtractor(client: ModelServiceClient): Extractor {
  return {
    extract(input, context, signal) {
      const request: ExtractionRequest = { input: encodeInput(input), context };
      return client.postJson<ExtractionResult>('/extract', request, signal);
    },
  };
}
