import { type BatchesResponse, type DraftsResponse, idSchema } from '@expense-tracker/domain';
import type { FastifyInstance } from 'fastify';
import { object } from 'yup';

import { runAsUser } from '../../database/scope';
import type { Dependencies } from '../../dependencies';
import { getBatchDrafts, listOpenBatches } from './batch-service';
import { listOpenDrafts } from './draft-queries';

const draftsQuerySchema = object({ batchId: idSchema });

export function registerDraftRoutes(app: FastifyInstance, { database }: Dependencies): void {
  // The largest batch is 11 MB of repetitive JSON.
  app.get('/drafts', { compress: { encodings: ['gzip'] } }, async ({ session, query }): Promise<DraftsResponse> => {
    const { batchId } = draftsQuerySchema.validateSync(query);
    if (batchId === undefined) {
      return { drafts: await runAsUser(database, session.userId, listOpenDrafts) };
    }
    return runAsUser(database, session.userId, (scope) => getBatchDrafts(scope, batchId));
  });

  app.get('/batches', async ({ session }): Promise<BatchesResponse> => ({
    batches: await runAsUser(database, session.userId, listOpenBatches),
  }));
}
