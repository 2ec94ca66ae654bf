import {
  ApiError,
  BYTES_PER_MEGABYTE,
  type ExtractionResult,
  MAX_ATTACHMENT_BYTES_PER_USER,
} from '@expense-tracker/domain';

import type { WriteScope } from '../../database/scope';
import { enqueueJob } from '../../jobs/enqueue-job';
import { findTransactions } from '../transactions/transaction-queries';
import { setTransactionAttachment } from '../transactions/transaction-repository';
import {
  type Attachment,
  deleteUnreferencedAttachments,
  findAttachment,
  insertAttachment,
  sumAttachmentBytes,
  updateAttachment,
} from './attachment-repository';
import type { AttachmentStorage } from './attachment-storage';

export type NewAttachment = Pick<Attachment, 'id' | 'kind' | 'documentType'> & { bytes: Uint8Array };

const QUOTA_GIGABYTES = MAX_ATTACHMENT_BYTES_PER_USER / (1024 * BYTES_PER_MEGABYTE);

/** Writes the file under the user's write lock, so that it cannot appear after the account has been deleted. */
export async function saveAttachment(
  scope: WriteScope,
  attachmentStorage: AttachmentStorage,
  { bytes, ...attachment }: NewAttachment,
): Promise<void> {
  const usedBytes = await sumAttachmentBytes(scope);
  if (usedBytes + bytes.length > MAX_ATTACHMENT_BYTES_PER_USER) {
    throw new ApiError('too_large', `Your attachments have reached the limit of ${QUOTA_GIGABYTES} GB`);
  }
  const storageKey = `${scope.userId}/${attachment.id}`;
  await insertAttachment(scope, { ...attachment, storageKey, thumbnailStorageKey: null, sizeBytes: bytes.length });
  await attachmentStorage.writeFile(storageKey, bytes);
}

/** Stores what extraction has found out about an attachment: its document type and, for a PDF, its thumbnail. */
export async function saveDocumentDetails(
  scope: WriteScope,
  attachmentStorage: AttachmentStorage,
  { id, storageKey }: Attachment,
  { documentType, thumbnailBase64 }: ExtractionResult,
): Promise<void> {
  if (documentType) {
    await updateAttachment(scope, id, { documentType });
  }
  if (thumbnailBase64) {
    const thumbnailStorageKey = `${storageKey}.thumbnail`;
    await updateAttachment(scope, id, { thumbnailStorageKey });
    await attachmentStorage.writeFile(thumbnailStorageKey, Buffer.from(thumbnailBase64, 'base64'));
  }
}

/** Deletes the attachments of `formerOwners` that have no reference left. A job deletes the files after the commit. */
export async function releaseAttachments(
  scope: WriteScope,
  formerOwners: { attachmentId: string | null }[],
): Promise<void> {
  const attachmentIds = new Set(formerOwners.flatMap(({ attachmentId }) => attachmentId ?? []));
  const storageKeys = await deleteUnreferencedAttachments(scope, [...attachmentIds]);
  if (storageKeys.length > 0) {
    await enqueueJob(scope, 'delete-files', { userId: scope.userId, storageKeys });
  }
}

/** Makes `attachment` the attachment of a transaction, in place of any other. A repeated upload changes nothing. */
export async function attachToTransaction(
  scope: WriteScope,
  attachmentStorage: AttachmentStorage,
  transactionId: string,
  attachment: NewAttachment,
): Promise<void> {
  const [transaction] = await findTransactions(scope, [transactionId]);
  if (!transaction) {
    throw new ApiError('not_found', "This transaction doesn't exist");
  }
  if (await findAttachment(scope, attachment.id)) {
    return;
  }
  await saveAttachment(scope, attachmentStorage, attachment);
  await setTransactionAttachment(scope, transactionId, attachment.id);
  await releaseAttachments(scope, [transaction]);
}
