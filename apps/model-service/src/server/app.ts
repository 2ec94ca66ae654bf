import assert from 'node:assert';

import {
  type AnswerRequest,
  BYTES_PER_MEGABYTE,
  ExtractionError,
  type ExtractionRequest,
  type InterpretationRequest,
  MAX_IMAGE_BYTES,
  TRANSCRIPTION_FAILED_MESSAGE,
  type TranscriptionRequest,
} from '@expense-tracker/domain';
import bearerAuth from '@fastify/bearer-auth';
import Fastify, { type FastifyInstance } from 'fastify';

import { interpretQuestion } from '../assistant/interpret-question';
import { writeAnswer } from '../assistant/write-answer';
import { parseMessage } from '../sentence/parse-message';
import { handleError } from './handle-error';
import type { InferencePool } from './inference-pool';
import {
  answerRequestSchema,
  extractionRequestSchema,
  interpretationRequestSchema,
  transcriptionRequestSchema,
} from './request-schemas';

type AppDependencies = {
  token: string;
  logLevel: string;
  pool: InferencePool;
  /** Null when no speech model is configured. */
  speechPool: InferencePool | null;
};

/** The largest file in base64, plus an allowance for the context. */
const MAX_BODY_BYTES = Math.ceil(MAX_IMAGE_BYTES / 3) * 4 + 2 * BYTES_PER_MEGABYTE;

/** The plugin's own hook would send its own error body. This one passes a failure to the error handler. */
async function requireBearerToken(routes: FastifyInstance, token: string): Promise<void> {
  await routes.register(bearerAuth, { keys: [token], addHook: false });
  assert(routes.verifyBearerAuth, '@fastify/bearer-auth must add verifyBearerAuth when addHook is false');
  routes.addHook('onRequest', routes.verifyBearerAuth);
}

export async function createApp({ token, logLevel, pool, speechPool }: AppDependencies): Promise<FastifyInstance> {
  const app = Fastify({ logger: { level: logLevel }, bodyLimit: MAX_BODY_BYTES });
  app.setErrorHandler(handleError);
  // Shutdown would otherwise wait for the keep-alive timeout of each connection that was busy when it began.
  app.addHook('onSend', async (_request, reply) => {
    if (!app.server.listening) {
      reply.header('connection', 'close');
    }
  });
  app.get('/health', { logLevel: 'silent' }, () => ({ status: 'ok' }));

  await app.register(async (routes) => {
    await requireBearerToken(routes, token);
    routes.post<{ Body: ExtractionRequest }>('/extract', { schema: { body: extractionRequestSchema } }, ({ body }) => {
      const { input, context } = body;
      // A message takes milliseconds, so it is parsed here and does not wait behind OCR tasks.
      return input.kind === 'text'
        ? { drafts: parseMessage(input.text, context) }
        : pool.runTask('extractDrafts', { input, context });
    });
    routes.post<{ Body: InterpretationRequest }>(
      '/interpret',
      { schema: { body: interpretationRequestSchema } },
      ({ body }) => interpretQuestion(body.question, body.context),
    );
    routes.post<{ Body: AnswerRequest }>('/answer', { schema: { body: answerRequestSchema } }, ({ body }) =>
      writeAnswer(body.question, body.aggregates),
    );
    routes.post<{ Body: TranscriptionRequest }>(
      '/transcribe',
      { schema: { body: transcriptionRequestSchema } },
      ({ body, log }) => {
        if (!speechPool) {
          log.warn('transcription requires SPEECH_MODEL_DIRECTORY, which is not set');
          throw new ExtractionError('transcription_failed', TRANSCRIPTION_FAILED_MESSAGE);
        }
        return speechPool.runTask('transcribeAudio', body);
      },
    );
  });
  return app;
}
