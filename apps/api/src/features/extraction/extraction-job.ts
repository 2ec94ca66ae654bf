import { type Draft, type DraftFields, ExtractionError } from '@expense-tracker/domain';

import { writeAsUser } from '../../database/scope';
import type { Dependencies } from '../../dependencies';
import { saveDocumentDetails } from '../attachments/attachment-service';
import { updateBatch } from '../drafts/batch-repository';
import { deleteTemporaryFile } from '../drafts/batch-service';
import { TIMEOUT_FAILURE } from '../drafts/draft-queries';
import { saveExtractedDrafts, updateDrafts } from '../drafts/draft-repository';
import { type Attempt, readInputFile, startAttempt, writeIfCurrent } from './extraction-attempt';
import { transcribeRecording } from './transcribe-recording';

export type ExtractionDependencies = Pick<
  Dependencies,
  'attachmentStorage' | 'database' | 'extractor' | 'logger' | 'transcriber'
>;
type Failure = Pick<Draft, 'status' | 'errorCode' | 'error'>;

const UNAVAILABLE_FAILURE: Failure = {
  status: 'failed',
  errorCode: 'unavailable',
  error: "We can't read this right now",
};

function capAmountConfidence(fields: DraftFields, maxConfidence: number): DraftFields {
  return { ...fields, confidence: { ...fields.confidence, amount: Math.min(fields.confidence.amount, maxConfidence) } };
}

async function extractMessage(dependencies: ExtractionDependencies, attempt: Attempt): Promise<void> {
  const { batch, draft, context, signal } = attempt;
  const { text, amountConfidence } = batch.message ?? (await transcribeRecording(dependencies, attempt));
  const result = await dependencies.extractor.extract({ kind: 'text', text }, context, signal);
  const drafts = result.drafts.map((fields) => capAmountConfidence(fields, amountConfidence));
  await writeIfCurrent(dependencies.database, attempt, (scope) => saveExtractedDrafts(scope, draft, drafts));
}

async function extractFile(
  { attachmentStorage, database, extractor }: ExtractionDependencies,
  attempt: Attempt,
  password: string | undefined,
): Promise<void> {
  const { batch, draft, attachment, context, signal } = attempt;
  const bytes = await readInputFile(attachmentStorage, attempt);
  const options = { ...batch.formatOptions, password };
  const result = await extractor.extract({ kind: attachment?.kind ?? 'csv', bytes, options }, context, signal);
  await writeIfCurrent(database, attempt, async (scope) => {
    await saveExtractedDrafts(scope, draft, result.drafts);
    await updateBatch(scope, batch.id, { balanceCheck: result.balanceCheck ?? null });
    await deleteTemporaryFile(scope, batch);
    if (attachment) {
      await saveDocumentDetails(scope, attachmentStorage, attachment, result);
    }
  });
}

function toFailure(error: unknown, signal: AbortSignal): Failure {
  if (error instanceof ExtractionError) {
    return { status: 'failed', errorCode: error.code, error: error.message };
  }
  return signal.aborted ? TIMEOUT_FAILURE : UNAVAILABLE_FAILURE;
}

/** Runs one attempt. A failure is stored on the draft, where the user can retry it, rather than left to the queue. */
export async function runExtraction(
  dependencies: ExtractionDependencies,
  userId: string,
  batchId: string,
  password?: string,
): Promise<void> {
  const { database, logger } = dependencies;
  const attempt = await writeAsUser(database, userId, (scope) => startAttempt(scope, batchId));
  if (!attempt) {
    return;
  }
  const { batch, draft, signal } = attempt;
  try {
    if (batch.source === 'chat' || batch.source === 'voice') {
      await extractMessage(dependencies, attempt);
    } else {
      await extractFile(dependencies, attempt, password);
    }
  } catch (error) {
    logger.warn(error, 'Extraction failed');
    await writeIfCurrent(database, attempt, (scope) => updateDrafts(scope, [draft.id], toFailure(error, signal)));
  }
}
