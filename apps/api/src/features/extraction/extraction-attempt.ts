import { EXTRACTION_TIMEOUT_MS, type ExtractionContext } from '@expense-tracker/domain';

import type { Database } from '../../database/database';
import { writeAsUser, type WriteScope } from '../../database/scope';
import { type Attachment, findAttachment } from '../attachments/attachment-repository';
import type { AttachmentStorage } from '../attachments/attachment-storage';
import { type Batch, findBatch } from '../drafts/batch-repository';
import { type DraftRow, findFirstDraft, hasTimedOut } from '../drafts/draft-queries';
import { updateDrafts } from '../drafts/draft-repository';
import { loadExtractionContext } from './extraction-context';
import { calculateDeadline } from './extraction-deadline';

/** One run of the models on a batch. `signal` aborts at the draft's deadline. */
export type Attempt = {
  batch: Batch;
  draft: DraftRow;
  attachment: Attachment | undefined;
  context: ExtractionContext;
  signal: AbortSignal;
};

/** Starts the draft's timeout. Returns null when the draft timed out or was discarded while its job was queued. */
export async function startAttempt(scope: WriteScope, batchId: string): Promise<Attempt | null> {
  const batch = await findBatch(scope, batchId);
  const draft = await findFirstDraft(scope, batchId);
  if (!batch || draft?.status !== 'processing' || hasTimedOut(draft)) {
    return null;
  }
  const timing = { queuedAt: null, deadline: calculateDeadline() };
  await updateDrafts(scope, [draft.id], timing);
  return {
    batch,
    draft: { ...draft, ...timing },
    attachment: draft.attachmentId === null ? undefined : await findAttachment(scope, draft.attachmentId),
    context: await loadExtractionContext(scope, batch, batch.createdAt),
    signal: AbortSignal.timeout(EXTRACTION_TIMEOUT_MS),
  };
}

export function readInputFile(attachmentStorage: AttachmentStorage, { attachment, batch }: Attempt): Promise<Buffer> {
  const storageKey = attachment?.storageKey ?? batch.temporaryStorageKey;
  if (storageKey === null) {
    throw new Error(`Batch ${batch.id} with source "${batch.source}" has no input file`);
  }
  return attachmentStorage.readFile(storageKey);
}

/** Skips `write` once the user has discarded the draft or started a retry, which sets a new deadline. */
export function writeIfCurrent(
  database: Database,
  { draft }: Attempt,
  write: (scope: WriteScope) => Promise<void>,
): Promise<void> {
  return writeAsUser(database, draft.userId, async (scope) => {
    const currentDraft = await findFirstDraft(scope, draft.batchId);
    if (currentDraft?.status === 'processing' && currentDraft.deadline.getTime() === draft.deadline.getTime()) {
      await write(scope);
    }
  });
}
