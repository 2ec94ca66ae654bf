import { fastify } from 'fastify';
import { onTestFinished } from 'vitest';

/** Serves `handleRequest(request, reply)` for every path on a loopback port until the test ends. Returns the URL. */
export function startMockHttpServer(handleRequest) {
  const server = fastify({ forceCloseConnections: true });
  server.all('/*', handleRequest);
  onTestFinished(() => server.close());
  return server.listen({ host: '127.0.0.1', port: 0 });
}
