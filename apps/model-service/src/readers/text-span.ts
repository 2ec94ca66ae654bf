/** The range `text.slice(start, end)` of the text that a reader was given. */
export type TextSpan = { start: number; end: number };

export function hasOverlap(first: TextSpan, second: TextSpan): boolean {
  return first.start < second.end && second.start < first.end;
}

/** Replaces each span with spaces, so that another reader skips it and reports the same positions. */
export function maskSpans(text: string, spans: readonly TextSpan[]): string {
  const codeUnits = text.split('');
  for (const { start, end } of spans) {
    codeUnits.fill(' ', start, end);
  }
  return codeUnits.join('');
}

export function countLetters(text: string): number {
  return text.match(/\p{L}/gu)?.length ?? 0;
}
