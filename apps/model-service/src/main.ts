import { EXTRACTION_TIMEOUT_MS } from '@expense-tracker/domain';
import { ValidationError } from 'yup';

import { createApp } from './server/app';
import { type Config, parseConfig } from './server/config';
import { type InferencePool, startInferencePool } from './server/inference-pool';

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

function startOcrPool(workerCount: number): Promise<InferencePool> {
  return startInferencePool({
    workerUrl: new URL('server/inference-worker.ts', import.meta.url),
    preloadUrls: [new URL('pdf/load-pdfjs.js', import.meta.url)],
    workerCount,
    maxQueueSize: workerCount * MAX_QUEUE_SIZE_PER_WORKER,
    timeoutMs: TASK_TIMEOUT_MS,
  });
}

/** Starts one process, whatever the number of OCR workers, so that the speech model is in memory once. */
function startSpeechPool(): Promise<InferencePool> {
  return startInferencePool({
    workerUrl: new URL('server/speech-worker.ts', import.meta.url),
    workerCount: 1,
    maxQueueSize: MAX_QUEUE_SIZE_PER_WORKER,
    timeoutMs: TASK_TIMEOUT_MS,
  });
}

const config = parseConfigOrExit();
const [pool, speechPool] = await Promise.all([
  startOcrPool(config.workerCount),
  config.speechModelDirectory ? startSpeechPool() : null,
]);
const app = await createApp({ token: config.token, logLevel: config.logLevel, pool, speechPool });
app.addHook('onClose', () => Promise.all([pool.close(), speechPool?.close()]));

for (const signal of ['SIGINT', 'SIGTERM']) {
  process.once(signal, () => void app.close());
}
await app.listen({ host: config.host, port: config.port });
