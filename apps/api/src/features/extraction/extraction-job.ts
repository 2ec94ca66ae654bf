import { type Draft, type ExtractionContext, ExtractionError } from '@expense-tracker/domain';

import { runAsUser, type UserScope, writeAsUser, type WriteScope } from '../../database/scope';
import type { Dependencies } from '../../dependencies';
import { type Attachment, findAttachment } from '../attachments/attachment-repository';
import { findBatch } from '../drafts/batch-repository';
import { type DraftRow, findFirstDraft, TIMEOUT_FAILURE } from '../drafts/draft-queries';
import { saveExtractedDrafts, updateDrafts } from '../drafts/draft-repository';
import { loadExtractionContext } from './extraction-context';

type ExtractionDependencies = Pick<Dependencies, 'attachmentStorage' | 'database' | 'extractor' | 'logger'>;
type Attempt = { draft: DraftRow; attachment: Attachment; context: ExtractionContext };
type Failure = Pick<Draft, 'status' | 'errorCode' | 'error'>;

const UNAVAILABLE_FAILURE: Failure = {
  status: 'failed',
  errorCode: 'unavailable',
  error: "We can't read this right now",
};

/** Returns null when the draft has timed out or was discarded or deleted while its job was waiting. */
async function loadAttempt(scope: UserScope, batchId: string): Promise<Attempt | null> {
  const batch = await findBatch(scope, batchId);
  const draft = await findFirstDraft(scope, batchId);
  const attachment = draft?.attachmentId && (await findAttachment(scope, draft.attachmentId));
  if (!batch || !attachment || draft.status !== 'processing' || draft.deadline <= new Date()) {
    return null;
  }
  return { draft, attachment, context: await loadExtractionContext(scope, batch, batch.createdAt) };
}

/** False once the user has discarded the draft or started a retry, which sets a new deadline. */
async function isAttemptCurrent(scope: WriteScope, { draft }: Attempt): Promise<boolean> {
  const currentDraft = await findFirstDraft(scope, draft.batchId);
  return currentDraft?.status === 'processing' && currentDraft.deadline.getTime() === draft.deadline.getTime();
}

function toFailure(error: unknown, signal: AbortSignal): Failure {
  if (error instanceof ExtractionError) {
    return { status: 'failed', errorCode: error.code, error: error.message };
  }
  return signal.aborted ? TIMEOUT_FAILURE : UNAVAILABLE_FAILURE;
}

/** Runs one attempt. A failure is stored on the draft, where the user can retry it, rather than left to the queue. */
export async function runExtraction(
  { attachmentStorage, database, extractor, logger }: ExtractionDependencies,
  userId: string,
  batchId: string,
): Promise<void> {
  const attempt = await runAsUser(database, userId, (scope) => loadAttempt(scope, batchId));
  if (!attempt) {
    return;
  }
  const { draft, attachment, context } = attempt;
  const saveOutcome = (writeOutcome: (scope: WriteScope) => Promise<void>): Promise<void> =>
    writeAsUser(database, userId, async (scope) => {
      if (await isAttemptCurrent(scope, attempt)) {
        await writeOutcome(scope);
      }
    });

  const signal = AbortSignal.timeout(Math.max(draft.deadline.getTime() - Date.now(), 0));
  try {
    const bytes = await attachmentStorage.readFile(attachment.storageKey);
    const result = await extractor.extract({ kind: attachment.kind, bytes }, context, signal);
    await saveOutcome((scope) => saveExtractedDrafts(scope, draft, result.drafts));
  } catch (error) {
    logger.warn(error, 'Extraction failed');
    await saveOutcome((scope) => updateDrafts(scope, [draft.id], toFailure(error, signal)));
  }
}
