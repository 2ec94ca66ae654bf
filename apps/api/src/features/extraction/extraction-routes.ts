import { type DraftSource, extractionOptionsSchema, idSchema } from '@expense-tracker/domain';
import type { FastifyInstance, FastifyRequest, RouteHandlerMethod } from 'fastify';
import { object } from 'yup';

import { writeAsUser } from '../../database/scope';
import type { Dependencies } from '../../dependencies';
import { getDeviceSettings } from '../../http/device-settings';
import { type BatchInput, readCsvFile, readDocumentOrMessage, readRecording } from './batch-input';
import { retryExtraction, startExtraction } from './extraction-service';

const PRO_SOURCES: DraftSource[] = ['receipt', 'pdf', 'voice', 'chat'];

const batchQuerySchema = object({ batchId: idSchema.required() });

export function registerExtractionRoutes(app: FastifyInstance, dependencies: Dependencies): void {
  function createUploadHandler(readInput: (request: FastifyRequest) => Promise<BatchInput>): RouteHandlerMethod {
    return async (request, reply) => {
      const { batchId } = batchQuerySchema.validateSync(request.query);
      const upload = { id: batchId, ...getDeviceSettings(request), ...(await readInput(request)) };
      await writeAsUser(dependencies.database, request.session.userId, (scope) =>
        startExtraction(scope, dependencies.attachmentStorage, upload),
      );
      return reply.status(202).send({ batchId });
    };
  }

  function createRetryHandler(allowedSources: DraftSource[]): RouteHandlerMethod {
    return async (request, reply) => {
      const { batchId } = batchQuerySchema.validateSync(request.query);
      const options = extractionOptionsSchema.validateSync(request.body ?? {}, { stripUnknown: true });
      await retryExtraction(dependencies, { userId: request.session.userId, batchId, allowedSources, options });
      return reply.status(202).send({ batchId });
    };
  }

  app.post('/extract', { config: { access: 'model' } }, createUploadHandler(readDocumentOrMessage));
  app.post('/transcribe', { config: { access: 'model' } }, createUploadHandler(readRecording));
  app.post('/extract/retry', { config: { access: 'model' } }, createRetryHandler(PRO_SOURCES));

  app.post('/import-csv', { config: { access: 'import' } }, createUploadHandler(readCsvFile));
  app.post('/import-csv/retry', { config: { access: 'import' } }, createRetryHandler(['csv']));
}
