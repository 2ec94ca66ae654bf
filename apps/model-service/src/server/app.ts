import { BYTES_PER_MEGABYTE, type ExtractionRequest, MAX_IMAGE_BYTES } from '@expense-tracker/domain';
import bearerAuth from '@fastify/bearer-auth';
import Fastify, { type FastifyInstance } from 'fastify';

import { handleError } from './handle-error';
import type { InferencePool } from './inference-pool';
import { extractionRequestSchema } from './request-schemas';

type AppDependencies = { token: string; logLevel: string; pool: InferencePool };

/** The largest file in base64, plus an allowance for the context. */
const MAX_BODY_BYTES = Math.ceil(MAX_IMAGE_BYTES / 3) * 4 + 2 * BYTES_PER_MEGABYTE;

export async function createApp({ token, logLevel, pool }: AppDependencies): Promise<FastifyInstance> {
  const app = Fastify({ logger: { level: logLevel }, bodyLimit: MAX_BODY_BYTES });
  app.setErrorHandler(handleError);
  app.get('/health', { logLevel: 'silent' }, () => ({ status: 'ok' }));

  await app.register(async (routes) => {
    await routes.register(bearerAuth, { keys: [token] });
    routes.post<{ Body: ExtractionRequest }>('/extract', { schema: { body: extractionRequestSchema } }, ({ body }) =>
      pool.runTask('extractDrafts', body),
    );
  });
  return app;
}
