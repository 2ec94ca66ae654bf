/** A question that does not map to exactly one query. `message` is shown to the user. */
export class UnclearQuestionError extends Error {
  override readonly name = 'UnclearQuestionError';
  /** Phrases that each make the question unambiguous when appended to it. */
  readonly completions: readonly string[];

  constructor(message: string, completions: readonly string[] = []) {
    super(message);
    this.completions = completions;
  }
}

export function createUnclearTermError({ text }: { text: string }): UnclearQuestionError {
  return new UnclearQuestionError(`I'm not sure what “${text}” means in this question. Could you put it another way?`);
}
