import { type ExportEstimate, idSchema, isCalendarDate } from '@expense-tracker/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { object, string } from 'yup';

import { runAsUser } from '../../database/scope';
import type { Dependencies } from '../../dependencies';
import { createArchiveStream, estimateArchiveBytes } from './export-archive';
import { type ExportManifest, getExportManifest } from './export-queries';

const dateSchema = string().required().test({
  name: 'date',
  message: '${path} must be a date in the form YYYY-MM-DD',
  skipAbsent: true,
  test: isCalendarDate,
});

// A misspelled parameter would otherwise widen the export to private transactions.
const exportQuerySchema = object({ from: dateSchema, to: dateSchema, tagId: idSchema }).exact();

export function registerExportRoutes(app: FastifyInstance, dependencies: Dependencies): void {
  function getRequestedManifest(request: FastifyRequest): Promise<ExportManifest> {
    const { from, to, tagId } = exportQuerySchema.validateSync(request.query);
    const filter = { from, to, tagIds: tagId === undefined ? [] : [tagId] };
    return runAsUser(dependencies.database, request.session.userId, (scope) => getExportManifest(scope, filter));
  }

  app.get('/export/estimate', async (request): Promise<ExportEstimate> => {
    return { sizeBytes: estimateArchiveBytes(await getRequestedManifest(request)) };
  });

  // Fastify answers HEAD by reading the whole stream.
  app.get('/export', { exposeHeadRoute: false }, async (request, reply) => {
    const manifest = await getRequestedManifest(request);
    return reply
      .type('application/zip')
      .header('content-disposition', 'attachment; filename="transactions.zip"')
      .send(createArchiveStream(dependencies, request.session.userId, manifest));
  });
}
