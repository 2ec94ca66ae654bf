/** A question that does not map to exactly one query. `message` is shown to the user. */
export class UnclearQuestionError extends Error {
  override readonly name = 'UnclearQuestionError';
}

export function createUnclearTermError({ text }: { text: string }): UnclearQuestionError {
  return new UnclearQuestionError(`I'm not sure what “${text}” means in this question. Could you put it another way?`);
}
