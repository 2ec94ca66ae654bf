import { fastify, type FastifyBaseLogger, type FastifyInstance } from 'fastify';

import { registerErrorHandlers } from './error-handlers';

// Long enough to receive the largest upload over a slow mobile connection.
const REQUEST_TIMEOUT_MS = 180_000;

/** `trustedProxies` lists the addresses whose X-Forwarded-For header names the client, separated by commas. */
export function createHttpServer(loggerInstance: FastifyBaseLogger, trustedProxies?: string): FastifyInstance {
  const app = fastify({ loggerInstance, requestTimeout: REQUEST_TIMEOUT_MS, trustProxy: trustedProxies });
  registerErrorHandlers(app);
  // Shutdown would otherwise wait for the keep-alive timeout of each connection that was busy when it began.
  let isClosing = false;
  app.addHook('preClose', (done) => {
    isClosing = true;
    done();
  });
  app.addHook('onSend', (_request, reply, _payload, done) => {
    if (isClosing) {
      reply.header('connection', 'close');
    }
    done();
  });
  return app;
}
