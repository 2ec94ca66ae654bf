import { subscribe } from 'node:diagnostics_channel';

import { vi } from 'vitest';

/** Returns a list that receives every route of the servers created after this call, each with a spied handler. */
export function collectRoutes() {
  const routes = [];
  // Fastify publishes each new instance on this channel, before any route is registered.
  subscribe('fastify.initialization', ({ fastify }) => {
    fastify.addHook('onRoute', (route) => {
      route.handler = vi.fn(route.handler);
      routes.push(route);
    });
  });
  return routes;
}
