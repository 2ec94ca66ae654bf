import { profileUpdateSchema } from '@expense-tracker/domain';
import type { FastifyInstance } from 'fastify';

import { runAsUser, writeAsUser } from '../../database/scope';
import type { Dependencies } from '../../dependencies';
import { getProfile } from './profile-repository';
import { updateProfile } from './profile-service';

export function registerProfileRoutes(app: FastifyInstance, { database }: Dependencies): void {
  app.get('/profile', ({ session }) => runAsUser(database, session.userId, getProfile));

  app.patch('/profile', ({ session, body }) => {
    const update = profileUpdateSchema.validateSync(body);
    return writeAsUser(database, session.userId, (scope) => updateProfile(scope, update));
  });
}
