import { createFakeRateSource } from '@expense-tracker/api/dev/fake-rate-source';
import { createTestServer } from '@expense-tracker/api/test/test-server';
import { inject } from 'vitest';

import { createModelServiceAssistant } from '../../apps/api/src/features/assistant/assistant';
import { createModelServiceExtractor } from '../../apps/api/src/features/extraction/extractor';
import { createModelServiceTranscriber } from '../../apps/api/src/features/extraction/transcriber';
import { createModelServiceClient } from '../../apps/api/src/model-service-client';

/** Pass it as `baseURL` to use passkeys, because WebAuthn does not accept an IP address. */
export function getPasskeyOrigin() {
  return inject('previewUrl').replace('127.0.0.1', 'localhost');
}

/** Starts the real API and worker on their own database, with the real model service. One USD is EUR 0.92. */
export async function startBackend({ hasSpeechModel = false } = {}) {
  const { url, token } = inject('modelService');
  const modelServiceClient = createModelServiceClient(url, token);
  const testServer = await createTestServer({
    assistant: createModelServiceAssistant(modelServiceClient),
    extractor: createModelServiceExtractor(modelServiceClient),
    ...(hasSpeechModel && { transcriber: createModelServiceTranscriber(modelServiceClient) }),
    rateSource: createFakeRateSource({ EUR: 0.92 }),
    relyingParty: { domain: 'localhost', origins: [getPasskeyOrigin()] },
  });
  await testServer.runScheduledJob('rates-sync');
  await testServer.startWorker();
  return { ...testServer, apiUrl: await testServer.startListening() };
}
