import { accountDeletionSchema } from '@expense-tracker/domain';
import type { FastifyInstance } from 'fastify';

import type { Dependencies } from '../../dependencies';
import { deleteAccount } from './deletion-service';

export function registerDeletionRoutes(app: FastifyInstance, dependencies: Dependencies): void {
  app.post('/delete-account', async ({ session, body }, reply) => {
    accountDeletionSchema.validateSync(body);
    await deleteAccount(dependencies, session.userId);
    return reply.status(204).send();
  });
}
