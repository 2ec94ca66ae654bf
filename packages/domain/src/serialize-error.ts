const STACK_FRAME_PATTERN = /^ {4}at .*/gm;

/** Returns the parts of `error` that may be logged. Its message and other properties can quote the user's data. */
export function serializeError(error: unknown): object {
  if (!(error instanceof Error)) {
    return { type: typeof error };
  }
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    // `stack` starts with the original message, which differs from `message` when a library has extended that.
    stack: error.stack?.replace(error.message, '').match(STACK_FRAME_PATTERN)?.join('\n'),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}
