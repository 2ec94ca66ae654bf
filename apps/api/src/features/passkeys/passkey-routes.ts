import { ApiError } from '@expense-tracker/domain';
import type { FastifyInstance } from 'fastify';

import { runAsUser, writeAsUser } from '../../database/scope';
import type { Dependencies } from '../../dependencies';
import { getIdParameter } from '../../http/id-parameter';
import { registerAssociationRoutes } from './association-routes';
import { createRegistrationOptions, registerPasskey } from './passkey-registration';
import { deletePasskey, listPasskeys, toPasskey } from './passkey-repository';
import { assertionSchema, registrationSchema } from './passkey-schemas';
import { createSignInOptions, signInWithPasskey } from './passkey-sign-in';

export function registerPasskeyRoutes(app: FastifyInstance, dependencies: Dependencies): void {
  const { database, relyingParty } = dependencies;
  if (relyingParty) {
    registerAssociationRoutes(app, relyingParty);
  }

  app.post('/auth/passkey/options', { config: { access: 'signIn' } }, () => createSignInOptions(dependencies));

  app.post('/auth/passkey/verify', { config: { access: 'signIn' } }, ({ body }) =>
    signInWithPasskey(dependencies, assertionSchema.validateSync(body)),
  );

  app.get('/passkeys', async ({ session }) => {
    const rows = await runAsUser(database, session.userId, listPasskeys);
    return { passkeys: rows.map(toPasskey) };
  });

  app.post('/passkeys/options', ({ session }) => createRegistrationOptions(dependencies, session.userId));

  app.post('/passkeys', async ({ session, body }, reply) => {
    const passkey = await registerPasskey(dependencies, session.userId, registrationSchema.validateSync(body));
    return reply.status(201).send(passkey);
  });

  app.delete('/passkeys/:id', async (request, reply) => {
    const id = getIdParameter(request);
    const isDeleted = await writeAsUser(database, request.session.userId, (scope) => deletePasskey(scope, id));
    if (!isDeleted) {
      throw new ApiError('not_found', 'This passkey was already removed');
    }
    return reply.status(204).send();
  });
}
