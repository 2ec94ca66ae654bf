import { ApiError, type DraftsResponse, type OpenBatch } from '@expense-tracker/domain';

import type { UserScope, WriteScope } from '../../database/scope';
import { enqueueJob } from '../../jobs/enqueue-job';
import type { AttachmentStorage } from '../attachments/attachment-storage';
import { type Batch, findBatch, listClosedBatches, updateBatch } from './batch-repository';
import { countOpenDraftsByBatch, findDrafts, listBatchDrafts } from './draft-queries';
import { loadDraftRates } from './draft-rates';

export async function getBatch(scope: UserScope, batchId: string): Promise<Batch> {
  const batch = await findBatch(scope, batchId);
  if (!batch) {
    throw new ApiError('not_found', "This upload doesn't exist");
  }
  return batch;
}

export async function getBatchDrafts(scope: UserScope, batchId: string): Promise<DraftsResponse> {
  const { source, message, fileName, balanceCheck } = await getBatch(scope, batchId);
  const drafts = await listBatchDrafts(scope, batchId);
  return {
    drafts,
    rates: await loadDraftRates(scope, drafts),
    transcript: source === 'voice' ? message?.text : undefined,
    fileName: fileName ?? undefined,
    balanceCheck: balanceCheck ?? undefined,
  };
}

/** Oldest first. */
export async function listOpenBatches(scope: UserScope): Promise<OpenBatch[]> {
  const groups = await countOpenDraftsByBatch(scope);
  const countsByFirstDraftId = new Map(groups.map((group) => [group.firstDraftId, group.openDraftCount]));
  const firstDrafts = await findDrafts(scope, [...countsByFirstDraftId.keys()]);
  return firstDrafts.map((firstDraft) => ({
    id: firstDraft.batchId,
    source: firstDraft.source,
    status: firstDraft.status,
    openDraftCount: countsByFirstDraftId.get(firstDraft.id) ?? 0,
    firstDraft,
    createdAt: firstDraft.createdAt,
  }));
}

export async function saveTemporaryFile(
  scope: WriteScope,
  attachmentStorage: AttachmentStorage,
  batchId: string,
  bytes: Uint8Array,
): Promise<void> {
  const temporaryStorageKey = `${scope.userId}/${batchId}.upload`;
  await updateBatch(scope, batchId, { temporaryStorageKey });
  await attachmentStorage.writeFile(temporaryStorageKey, bytes);
}

/** A job deletes the file after the commit. */
export async function deleteTemporaryFile(scope: WriteScope, { id, temporaryStorageKey }: Batch): Promise<void> {
  if (temporaryStorageKey === null) {
    return;
  }
  await updateBatch(scope, id, { temporaryStorageKey: null });
  await enqueueJob(scope, 'delete-files', { userId: scope.userId, storageKeys: [temporaryStorageKey] });
}

/** Erases the input of each batch of `closedDrafts` that has no open draft left. Its id stays, to detect a repeat. */
export async function clearClosedBatches(scope: WriteScope, closedDrafts: { batchId: string }[]): Promise<void> {
  const batchIds = new Set(closedDrafts.map(({ batchId }) => batchId));
  for (const batch of await listClosedBatches(scope, [...batchIds])) {
    await updateBatch(scope, batch.id, { fileName: null, message: null, formatOptions: null, balanceCheck: null });
    await deleteTemporaryFile(scope, batch);
  }
}
