/** The range `text.slice(start, end)` of the text that a reader was given. */
export type TextSpan = { start: number; end: number };

export function hasOverlap(first: TextSpan, second: TextSpan): boolean {
  return first.start < second.end && second.start < first.end;
}

/** Fills each span with `filler`, so that another reader skips it and reports the same positions. */
export function maskSpans(text: string, spans: readonly TextSpan[], filler = ' '): string {
  const codeUnits = text.split('');
  for (const { start, end } of spans) {
    codeUnits.fill(filler, start, end);
  }
  return codeUnits.join('');
}

export function countLetters(text: string): number {
  return text.match(/\p{L}/gu)?.length ?? 0;
}

/** Returns the share of the letters of `text` that lie in `spans`. */
export function getLetterShare(text: string, spans: readonly TextSpan[]): number {
  const letterCount = countLetters(text);
  return letterCount === 0 ? 0 : 1 - countLetters(maskSpans(text, spans)) / letterCount;
}
