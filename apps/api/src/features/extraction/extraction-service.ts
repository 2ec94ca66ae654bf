import { randomUUID } from 'node:crypto';

import { ApiError, type DraftSource, type ExtractionOptions } from '@expense-tracker/domain';

import { writeAsUser, type WriteScope } from '../../database/scope';
import type { DeviceSettings } from '../../http/device-settings';
import { enqueueJob } from '../../jobs/enqueue-job';
import { saveAttachment } from '../attachments/attachment-service';
import type { AttachmentStorage } from '../attachments/attachment-storage';
import { findBatch, insertBatch, updateBatch } from '../drafts/batch-repository';
import { getBatch, saveTemporaryFile } from '../drafts/batch-service';
import { countProcessingDrafts, findFirstDraft, hasTimedOut } from '../drafts/draft-queries';
import { insertDraft, updateDrafts } from '../drafts/draft-repository';
import type { BatchInput } from './batch-input';
import { calculateDeadline } from './extraction-deadline';
import { type ExtractionDependencies, runExtraction } from './extraction-job';

type Upload = BatchInput & DeviceSettings & { id: string };
type Retry = { userId: string; batchId: string; allowedSources: DraftSource[]; options: ExtractionOptions };

async function enqueueExtraction(scope: WriteScope, batchId: string): Promise<void> {
  // A user's nth waiting job runs after other users' first, so that one large batch of scans delays nobody else.
  // Each source is counted separately, so that it does not delay the same user's chat message either.
  const { source } = await getBatch(scope, batchId);
  const priority = await countProcessingDrafts(scope, source);
  await enqueueJob(scope, 'extract', { userId: scope.userId, batchId }, { priority });
}

/** Stores the input, a processing draft and its job. A repeated upload of the same batch id creates nothing. */
export async function startExtraction(
  scope: WriteScope,
  attachmentStorage: AttachmentStorage,
  { attachment, temporaryFile, ...batch }: Upload,
): Promise<void> {
  if (await findBatch(scope, batch.id)) {
    return;
  }
  await insertBatch(scope, batch);
  if (attachment) {
    await saveAttachment(scope, attachmentStorage, attachment);
  }
  if (temporaryFile) {
    await saveTemporaryFile(scope, attachmentStorage, batch.id, temporaryFile);
  }
  await insertDraft(scope, {
    id: randomUUID(),
    batchId: batch.id,
    rowIndex: 0,
    status: 'processing',
    attachmentId: attachment?.id,
    queuedAt: new Date(),
    deadline: calculateDeadline(),
  });
  await enqueueExtraction(scope, batch.id);
}

/** Sets a failed batch to `processing`. Returns false, and changes nothing, for a batch in any other state. */
async function reopenFailedBatch(scope: WriteScope, { batchId, allowedSources, options }: Retry): Promise<boolean> {
  const batch = await getBatch(scope, batchId);
  if (!allowedSources.includes(batch.source)) {
    throw new ApiError('invalid_request', `This route cannot retry a batch whose source is "${batch.source}"`);
  }
  const draft = await findFirstDraft(scope, batchId);
  if (!draft || !(draft.status === 'failed' || hasTimedOut(draft))) {
    return false;
  }
  const { password, ...formatOptions } = options;
  await updateBatch(scope, batchId, { formatOptions: { ...batch.formatOptions, ...formatOptions } });
  await updateDrafts(scope, [draft.id], {
    status: 'processing',
    error: null,
    errorCode: null,
    queuedAt: new Date(),
    deadline: calculateDeadline(),
  });
  return true;
}

/** Extracts a failed batch again: in a job, or in this call when there is a password, which is never stored. */
export async function retryExtraction(dependencies: ExtractionDependencies, retry: Retry): Promise<void> {
  const { userId, batchId, options } = retry;
  const isReopened = await writeAsUser(dependencies.database, userId, async (scope) => {
    const hasFailed = await reopenFailedBatch(scope, retry);
    if (hasFailed && !options.password) {
      await enqueueExtraction(scope, batchId);
    }
    return hasFailed;
  });
  if (isReopened && options.password) {
    await runExtraction(dependencies, userId, batchId, options.password);
  }
}
