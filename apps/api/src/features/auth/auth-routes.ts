import { signInRequestSchema, signInVerificationSchema } from '@expense-tracker/domain';
import type { FastifyInstance } from 'fastify';

import { writeAsUser } from '../../database/scope';
import type { Dependencies } from '../../dependencies';
import { sendSignInCode, verifySignInCode } from './email-sign-in';
import { deleteOtherSessions, deleteSession } from './session-repository';
import { renewSession } from './session-service';

export function registerAuthRoutes(app: FastifyInstance, dependencies: Dependencies): void {
  const { database, signingKey } = dependencies;

  app.post('/auth/email/request', { config: { access: 'signIn' } }, async (request, reply) => {
    const { email } = signInRequestSchema.validateSync(request.body);
    await sendSignInCode(dependencies, email);
    return reply.status(204).send();
  });

  app.post('/auth/email/verify', { config: { access: 'signIn' } }, (request) => {
    const { email, code } = signInVerificationSchema.validateSync(request.body);
    return verifySignInCode(dependencies, email, code);
  });

  app.post('/auth/renew', async ({ session }) => ({
    token: await writeAsUser(database, session.userId, (scope) => renewSession(scope, session, signingKey)),
  }));

  app.post('/auth/sign-out', async ({ session }, reply) => {
    await writeAsUser(database, session.userId, (scope) => deleteSession(scope, session.sessionId));
    return reply.status(204).send();
  });

  app.post('/auth/sign-out-others', async ({ session }, reply) => {
    await writeAsUser(database, session.userId, (scope) => deleteOtherSessions(scope, session.sessionId));
    return reply.status(204).send();
  });
}
