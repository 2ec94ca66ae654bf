import { randomUUID } from 'node:crypto';

import { idSchema, MAX_IMAGE_BYTES } from '@expense-tracker/domain';
import type { FastifyInstance } from 'fastify';
import { object } from 'yup';

import { writeAsUser } from '../../database/scope';
import type { Dependencies } from '../../dependencies';
import { getDeviceSettings } from '../../http/device-settings';
import { readUploadedFile } from '../../http/uploaded-file';
import type { NewAttachment } from '../attachments/attachment-service';
import { normalizeImage } from '../attachments/normalize-image';
import type { NewBatch } from '../drafts/batch-repository';
import { retryExtraction, startExtraction } from './extraction-service';

const batchQuerySchema = object({ batchId: idSchema.required() });

export function registerExtractionRoutes(app: FastifyInstance, { attachmentStorage, database }: Dependencies): void {
  app.post('/extract', { config: { access: 'model' } }, async (request, reply) => {
    const { batchId } = batchQuerySchema.validateSync(request.query);
    const batch: NewBatch = { id: batchId, source: 'receipt', ...getDeviceSettings(request) };
    const file = await readUploadedFile(request, MAX_IMAGE_BYTES);
    const bytes = await normalizeImage(file.bytes);
    const photo: NewAttachment = { id: randomUUID(), kind: 'image', documentType: 'receipt', bytes };
    await writeAsUser(database, request.session.userId, (scope) =>
      startExtraction(scope, attachmentStorage, batch, photo),
    );
    return reply.status(202).send({ batchId });
  });

  app.post('/extract/retry', { config: { access: 'model' } }, async (request, reply) => {
    const { batchId } = batchQuerySchema.validateSync(request.query);
    await writeAsUser(database, request.session.userId, (scope) => retryExtraction(scope, batchId));
    return reply.status(202).send({ batchId });
  });
}
