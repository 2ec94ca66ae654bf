import { ApiError, idSchema, MAX_IMAGE_BYTES } from '@expense-tracker/domain';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { object } from 'yup';

import { runAsUser, writeAsUser } from '../../database/scope';
import type { Dependencies } from '../../dependencies';
import { getIdParameter } from '../../http/id-parameter';
import { readUploadedFile } from '../../http/uploaded-file';
import { type Attachment, findAttachment } from './attachment-repository';
import { attachToTransaction, type NewAttachment } from './attachment-service';
import { normalizeImage } from './normalize-image';

const CONTENT_TYPES = { image: 'image/jpeg', pdf: 'application/pdf' };

const uploadQuerySchema = object({ transactionId: idSchema.required() });

export function registerAttachmentRoutes(app: FastifyInstance, { attachmentStorage, database }: Dependencies): void {
  async function getRequestedAttachment(request: FastifyRequest): Promise<Attachment> {
    const id = getIdParameter(request);
    const attachment = await runAsUser(database, request.session.userId, (scope) => findAttachment(scope, id));
    if (!attachment) {
      throw new ApiError('not_found', "This attachment doesn't exist");
    }
    return attachment;
  }

  async function sendFile(reply: FastifyReply, storageKey: string, contentType: string): Promise<FastifyReply> {
    const bytes = await attachmentStorage.readFile(storageKey);
    return reply.type(contentType).send(bytes);
  }

  app.get('/attachments/:id', async (request, reply) => {
    const { storageKey, kind } = await getRequestedAttachment(request);
    return sendFile(reply, storageKey, CONTENT_TYPES[kind]);
  });

  app.get('/attachments/:id/thumbnail', async (request, reply) => {
    const { thumbnailStorageKey } = await getRequestedAttachment(request);
    if (thumbnailStorageKey === null) {
      throw new ApiError('not_found', 'This attachment has no thumbnail');
    }
    return sendFile(reply, thumbnailStorageKey, CONTENT_TYPES.image);
  });

  app.post('/attachments/:id', async (request, reply) => {
    const id = getIdParameter(request);
    const { transactionId } = uploadQuerySchema.validateSync(request.query);
    const { bytes } = await readUploadedFile(request, MAX_IMAGE_BYTES);
    const photo: NewAttachment = { id, kind: 'image', documentType: 'receipt', bytes: await normalizeImage(bytes) };
    await writeAsUser(database, request.session.userId, (scope) =>
      attachToTransaction(scope, attachmentStorage, transactionId, photo),
    );
    return reply.status(204).send();
  });
}
