import { type DraftsResponse, idSchema } from '@expense-tracker/domain';
import type { FastifyInstance } from 'fastify';
import { object } from 'yup';

import { runAsUser } from '../../database/scope';
import type { Dependencies } from '../../dependencies';
import { listOpenDrafts } from './draft-queries';
import { getBatchDrafts } from './draft-service';

const draftsQuerySchema = object({ batchId: idSchema });

export function registerDraftRoutes(app: FastifyInstance, { database }: Dependencies): void {
  app.get('/drafts', async ({ session, query }): Promise<DraftsResponse> => {
    const { batchId } = draftsQuerySchema.validateSync(query);
    if (batchId === undefined) {
      return { drafts: await runAsUser(database, session.userId, listOpenDrafts) };
    }
    return runAsUser(database, session.userId, (scope) => getBatchDrafts(scope, batchId));
  });
}
