import { EXTRACTION_TIMEOUT_MS } from '@expense-tracker/domain';
import { ValidationError } from 'yup';

import { createApp } from './server/app';
import { type Config, parseConfig } from './server/config';
import { startInferencePool } from './server/inference-pool';

/** Shorter than the API's timeout, so that the API receives the reason before it closes the connection. */
const TASK_TIMEOUT_MS = EXTRACTION_TIMEOUT_MS - 2000;
const MAX_QUEUE_SIZE_PER_WORKER = 16;

function parseConfigOrExit(): Config {
  try {
    return parseConfig(process.env);
  } catch (error) {
    if (!(error instanceof ValidationError)) {
      throw error;
    }
    console.error(['The model service cannot start:', ...error.errors].join('\n  '));
    process.exit(1);
  }
}

const config = parseConfigOrExit();
const pool = await startInferencePool({
  workerUrl: new URL('server/inference-worker.ts', import.meta.url),
  preloadUrls: [new URL('pdf/load-pdfjs.js', import.meta.url)],
  workerCount: config.workerCount,
  maxQueueSize: config.workerCount * MAX_QUEUE_SIZE_PER_WORKER,
  timeoutMs: TASK_TIMEOUT_MS,
});
// One process, whatever the number of OCR workers, so that the speech model is in memory once.
const speechPool = config.speechModelDirectory
  ? await startInferencePool({
      workerUrl: new URL('server/speech-worker.ts', import.meta.url),
      workerCount: 1,
      maxQueueSize: MAX_QUEUE_SIZE_PER_WORKER,
      timeoutMs: TASK_TIMEOUT_MS,
    })
  : null;
const app = await createApp({ token: config.token, logLevel: config.logLevel, pool, speechPool });
app.addHook('onClose', () => Promise.all([pool.close(), speechPool?.close()]));

for (const signal of ['SIGINT', 'SIGTERM']) {
  process.once(signal, () => void app.close());
}
await app.listen({ host: config.host, port: config.port });
