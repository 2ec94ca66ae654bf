import { ExtractionError, type Transcription, TRANSCRIPTION_FAILED_MESSAGE } from '@expense-tracker/domain';

import type { Dependencies } from '../../dependencies';
import { updateBatch } from '../drafts/batch-repository';
import { deleteTemporaryFile } from '../drafts/batch-service';
import { type Attempt, readInputFile, writeIfCurrent } from './extraction-attempt';

/** Every failure reads the same, except a recording past the limit, whose message names that limit. */
function throwTranscriptionError(cause: unknown): never {
  if (cause instanceof ExtractionError && cause.code === 'limit_exceeded') {
    throw cause;
  }
  throw new ExtractionError('transcription_failed', TRANSCRIPTION_FAILED_MESSAGE, { cause });
}

/** Replaces the batch's recording with its transcript, which the user can correct even if parsing it fails. */
export async function transcribeRecording(
  { attachmentStorage, database, transcriber }: Pick<Dependencies, 'attachmentStorage' | 'database' | 'transcriber'>,
  attempt: Attempt,
): Promise<Transcription> {
  const { batch, context, signal } = attempt;
  const audio = await readInputFile(attachmentStorage, attempt);
  const message = await transcriber.transcribe(audio, context, signal).catch(throwTranscriptionError);
  await writeIfCurrent(database, attempt, async (scope) => {
    await updateBatch(scope, batch.id, { message });
    await deleteTemporaryFile(scope, batch);
  });
  return message;
}
