import { type DraftFields, type ExtractionContext, ExtractionError } from '@expense-tracker/domain';

import { parseMessage } from '../src/sentence/parse-message';

/** Returns the drafts of `message`, or none when the parser rejects it. */
export function parseDrafts(message: string, context: ExtractionContext): DraftFields[] {
  try {
    return parseMessage(message, context);
  } catch (error) {
    if (error instanceof ExtractionError) {
      return [];
    }
    throw error;
  }
}
