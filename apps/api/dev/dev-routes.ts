import { ApiError, signInRequestSchema } from '@expense-tracker/domain';
import cors from '@fastify/cors';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import type { Database } from '../src/database/database';
import { runAsSystem } from '../src/database/scope';
import { findProfileId, updateProfileRow } from '../src/features/profile/profile-repository';
import type { FakeMailer } from './fake-mailer';

const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];
const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

/** The dev API listens on the local network for a phone. Other machines there must not reach these routes. */
function assertLoopback(request: FastifyRequest): void {
  if (!LOOPBACK_ADDRESSES.includes(request.socket.remoteAddress ?? '')) {
    throw new ApiError('not_found', 'No such route');
  }
}

/** Adds the routes under `/dev`, and the CORS headers that the browser preview needs. */
export function registerDevRoutes(app: FastifyInstance, database: Database, mailer: FakeMailer): void {
  app.register(cors, { origin: LOOPBACK_ORIGIN_PATTERN, methods: ['GET', 'POST', 'PATCH', 'DELETE'], maxAge: 600 });

  app.get('/dev/sign-in-code', { config: { access: 'public' } }, (request) => {
    assertLoopback(request);
    const code = mailer.findLatestCode(signInRequestSchema.validateSync(request.query).email);
    if (code === undefined) {
      throw new ApiError('not_found', 'No code was sent to this address');
    }
    return { code };
  });

  app.post('/dev/expire-trial', { config: { access: 'public' } }, async (request, reply) => {
    assertLoopback(request);
    const { email } = signInRequestSchema.validateSync(request.body);
    await runAsSystem(database, async (scope) => {
      const userId = await findProfileId(scope, email);
      if (userId === undefined) {
        throw new ApiError('not_found', 'No profile has this address');
      }
      await updateProfileRow({ ...scope, userId }, { trialEndsAt: new Date() });
    });
    return reply.status(204).send();
  });
}
