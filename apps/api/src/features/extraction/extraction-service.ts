import { randomUUID } from 'node:crypto';

import { EXTRACTION_TIMEOUT_MS } from '@expense-tracker/domain';

import type { WriteScope } from '../../database/scope';
import { enqueueJob } from '../../jobs/enqueue-job';
import { type NewAttachment, saveAttachment } from '../attachments/attachment-service';
import type { AttachmentStorage } from '../attachments/attachment-storage';
import { findBatch, insertBatch, type NewBatch } from '../drafts/batch-repository';
import { countProcessingDrafts } from '../drafts/draft-queries';
import { insertDraft, updateDrafts } from '../drafts/draft-repository';
import { getBatchDrafts } from '../drafts/draft-service';

function calculateDeadline(): Date {
  return new Date(Date.now() + EXTRACTION_TIMEOUT_MS);
}

async function enqueueExtraction(scope: WriteScope, batchId: string): Promise<void> {
  // A user's nth waiting job runs after other users' first, so that one large batch of scans delays nobody else.
  const priority = await countProcessingDrafts(scope);
  await enqueueJob(scope, 'extract', { userId: scope.userId, batchId }, { priority });
}

/** Stores the file, a processing draft and its job. A repeated upload of the same batch id creates nothing. */
export async function startExtraction(
  scope: WriteScope,
  attachmentStorage: AttachmentStorage,
  batch: NewBatch,
  attachment: NewAttachment,
): Promise<void> {
  if (await findBatch(scope, batch.id)) {
    return;
  }
  await insertBatch(scope, batch);
  await saveAttachment(scope, attachmentStorage, attachment);
  await insertDraft(scope, {
    id: randomUUID(),
    batchId: batch.id,
    rowIndex: 0,
    status: 'processing',
    attachmentId: attachment.id,
    deadline: calculateDeadline(),
  });
  await enqueueExtraction(scope, batch.id);
}

/** Extracts a failed batch again. It has no effect on a batch in any other state. */
export async function retryExtraction(scope: WriteScope, batchId: string): Promise<void> {
  const { drafts } = await getBatchDrafts(scope, batchId);
  const failedDraft = drafts.find(({ status }) => status === 'failed');
  if (!failedDraft) {
    return;
  }
  await updateDrafts(scope, [failedDraft.id], {
    status: 'processing',
    error: null,
    errorCode: null,
    deadline: calculateDeadline(),
  });
  await enqueueExtraction(scope, batchId);
}
