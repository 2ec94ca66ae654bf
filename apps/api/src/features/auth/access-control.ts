import { ApiError, hasProAccess } from '@expense-tracker/domain';
import type { FastifyInstance } from 'fastify';

import { runAsSystem } from '../../database/scope';
import type { Dependencies } from '../../dependencies';
import { enforceRateLimits, type RateLimit } from '../../http/rate-limit';
import { getSessionProfile } from './session-service';
import { type SessionClaims, verifySessionToken } from './session-token';

/**
 * - `public`: no check.
 * - `signIn`: public, with a rate limit for each IP address.
 * - `user`: needs a session. This is the default, so a route is never public by omission.
 * - `model`: calls the model service, so it also needs Pro or the trial and has its own rate limits.
 * - `import`: reads a CSV file, which is free on any plan but as costly as a model call.
 * - `purchase`: calls a store's API, whose quota all users share.
 */
type RouteAccess = 'public' | 'signIn' | 'user' | 'model' | 'import' | 'purchase';

/* eslint-disable @typescript-eslint/consistent-type-definitions -- Only an interface can be merged. */
declare module 'fastify' {
  interface FastifyContextConfig {
    access?: RouteAccess;
  }
  interface FastifyRequest {
    /** Set on every route that needs a session. */
    session: SessionClaims;
  }
}
/* eslint-enable @typescript-eslint/consistent-type-definitions */

const RATE_LIMITS: Record<Exclude<RouteAccess, 'public'>, RateLimit[]> = {
  signIn: [{ resource: 'sign-in requests', maxCount: 300, window: 'hour' }],
  user: [{ resource: 'requests', maxCount: 3000, window: 'minute' }],
  model: [
    { resource: 'AI requests', maxCount: 120, window: 'minute' },
    { resource: 'AI requests', maxCount: 1000, window: 'day' },
  ],
  import: [
    { resource: 'imports', maxCount: 120, window: 'minute' },
    { resource: 'imports', maxCount: 1000, window: 'day' },
  ],
  purchase: [{ resource: 'purchase checks', maxCount: 100, window: 'hour' }],
};

/** Checks each request against its route's `config.access`, before the body is read. */
export function registerAccessControl(app: FastifyInstance, { database, signingKey }: Dependencies): void {
  app.decorateRequest('session');

  app.addHook('preParsing', async (request) => {
    const { access = 'user' } = request.routeOptions.config;
    if (access === 'public' || request.is404) {
      return;
    }
    if (access === 'signIn') {
      await runAsSystem(database, (scope) => enforceRateLimits(scope, request.ip, RATE_LIMITS.signIn));
      return;
    }

    const token = request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
    const session = await verifySessionToken(token, signingKey);
    await runAsSystem(database, async (scope) => {
      const { plan } = await getSessionProfile({ ...scope, userId: session.userId }, session);
      if (access === 'model' && !hasProAccess(plan)) {
        throw new ApiError('pro_required', 'This feature needs Pro');
      }
      await enforceRateLimits(scope, session.userId, RATE_LIMITS[access]);
    });
    request.session = session;
  });
}
