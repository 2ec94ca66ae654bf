import { ApiError, type Draft, type DraftAttachment } from '@expense-tracker/domain';
import { DateTime } from 'luxon';

import type { Database } from '../../database/database';
import { runAsSystem, writeAsUser, type WriteScope } from '../../database/scope';
import { releaseAttachments } from '../attachments/attachment-service';
import { assertDeleted } from '../sync/tombstone-repository';
import { findTransactions } from '../transactions/transaction-queries';
import { setTransactionAttachment } from '../transactions/transaction-repository';
import { clearClosedBatches } from './batch-service';
import { findDrafts, listDraftsFailedBefore, OPEN_DRAFT_STATUSES } from './draft-queries';
import { updateDrafts } from './draft-repository';

const FAILED_DRAFT_RETENTION_HOURS = 24;

// A closed draft keeps only its id and status, which make a repeated upload or save harmless.
const CLEARED_COLUMNS = { fields: null, error: null, errorCode: null, attachmentId: null };

async function closeDrafts(scope: WriteScope, drafts: Draft[], status: 'saved' | 'discarded'): Promise<void> {
  const draftIds = drafts.map(({ id }) => id);
  await updateDrafts(scope, draftIds, { ...CLEARED_COLUMNS, status });
  await clearClosedBatches(scope, drafts);
}

/**
 * Returns the drafts by id, as they were before saving; the caller takes over their attachments. A draft is saved at
 * most once. One that was discarded elsewhere can still be saved, so that the user's entry is not lost.
 */
export async function markDraftsSaved(scope: WriteScope, draftIds: string[]): Promise<Map<string, Draft>> {
  if (draftIds.length === 0) {
    return new Map();
  }
  const drafts = await findDrafts(scope, draftIds);
  const distinctIdCount = new Set(draftIds).size;
  if (drafts.length < distinctIdCount) {
    throw new ApiError('not_found', "This draft doesn't exist");
  }
  if (distinctIdCount < draftIds.length || drafts.some(({ status }) => status === 'saved')) {
    throw new ApiError('conflict', 'This draft has already been saved');
  }
  await closeDrafts(scope, drafts, 'saved');
  return new Map(drafts.map((draft) => [draft.id, draft]));
}

/** The draft's document replaces any other attachment. The draft stays open if the transaction was deleted elsewhere. */
export async function attachDraft(scope: WriteScope, { transactionId, draftId }: DraftAttachment): Promise<void> {
  const [transaction] = await findTransactions(scope, [transactionId]);
  if (!transaction) {
    return assertDeleted(scope, { type: 'transaction', id: transactionId });
  }
  const draftsById = await markDraftsSaved(scope, [draftId]);
  const attachmentId = draftsById.get(draftId)?.attachmentId;
  if (attachmentId) {
    await setTransactionAttachment(scope, transactionId, attachmentId);
    await releaseAttachments(scope, [transaction]);
  }
}

export async function discardDrafts(scope: WriteScope, { draftIds }: { draftIds: string[] }): Promise<void> {
  const drafts = await findDrafts(scope, draftIds);
  const openDrafts = drafts.filter(({ status }) => OPEN_DRAFT_STATUSES.includes(status));
  await closeDrafts(scope, openDrafts, 'discarded');
  await releaseAttachments(scope, openDrafts);
}

export async function discardExpiredDrafts(database: Database): Promise<void> {
  const cutoff = DateTime.utc().minus({ hours: FAILED_DRAFT_RETENTION_HOURS }).toJSDate();
  const expiredDrafts = await runAsSystem(database, (scope) => listDraftsFailedBefore(scope, cutoff));
  for (const { userId, id } of expiredDrafts) {
    await writeAsUser(database, userId, (scope) => discardDrafts(scope, { draftIds: [id] }));
  }
}
