import type { TextSpan } from '../readers/text-span';
import { type FoldedText, foldText } from './fold-text';
import {
  buildKeywordIndex,
  findEditedEntries,
  type KeywordEntry,
  type KeywordIndex,
  listKeyLengths,
} from './keyword-index';

type KeywordMatch<Label> = TextSpan & {
  /** The labels of all entries with this keyword, in the order of the entries. */
  labels: Label[];
  /** False when the match needed an edit or a missing space. */
  isExact: boolean;
};

/** Returns the matches from left to right. They never overlap, and the longest keyword wins. */
export type KeywordMatcher<Label> = (text: string) => KeywordMatch<Label>[];

export type KeywordOptions = {
  /** For OCR text: accepts lookalike characters, a long keyword inside a word, and one edit in a long keyword. */
  toleratesOcrErrors?: boolean;
};

const MIN_EMBEDDED_KEY_LENGTH = 5;
const MAX_EDITED_LENGTH = 24;
// Each character of an unspaced script is a word.
const MAX_EDITED_WORD_COUNT = 9;

function createMatch<Label>(span: TextSpan, entries: KeywordEntry<Label>[], isExact: boolean): KeywordMatch<Label> {
  return { ...span, labels: [...new Set(entries.map(({ label }) => label))], isExact };
}

function isInsideOneWord({ boundaries }: FoldedText, { start, end }: TextSpan): boolean {
  const innerIndexes = Array.from({ length: end - start - 1 }, (_, offset) => start + offset + 1);
  return !innerIndexes.some((index) => boundaries.has(index));
}

function matchVerbatim<Label>(
  index: KeywordIndex<Label>,
  text: FoldedText,
  span: TextSpan,
): KeywordMatch<Label> | null {
  const entries = index.entriesByKey.get(text.characters.slice(span.start, span.end));
  if (!entries) {
    return null;
  }
  const startsWord = text.boundaries.has(span.start);
  const endsWord = text.boundaries.has(span.end);
  if (startsWord && endsWord) {
    return createMatch(span, entries, true);
  }
  // Only a phrase may cover parts of several words: "taxi*" must not match "tax invoice".
  const partialEntries = isInsideOneWord(text, span) ? entries : entries.filter(({ isPhrase }) => isPhrase);
  const exactEntries = partialEntries.filter(
    (entry) => (startsWord || entry.allowsPrefix) && (endsWord || entry.allowsSuffix),
  );
  if (exactEntries.length > 0) {
    return createMatch(span, exactEntries, true);
  }
  const isEmbedded = (startsWord || endsWord) && span.end - span.start >= MIN_EMBEDDED_KEY_LENGTH;
  return index.toleratesOcrErrors && isEmbedded && partialEntries.length > 0
    ? createMatch(span, partialEntries, false)
    : null;
}

function matchWithEdit<Label>(index: KeywordIndex<Label>, text: FoldedText, start: number): KeywordMatch<Label> | null {
  const ends = Array.from({ length: MAX_EDITED_LENGTH }, (_, offset) => start + offset + 1);
  const wordEnds = ends.filter((end) => text.boundaries.has(end)).slice(0, MAX_EDITED_WORD_COUNT);
  for (const end of wordEnds.reverse()) {
    const entries = findEditedEntries(index, text.characters.slice(start, end));
    if (entries) {
      return createMatch({ start, end }, entries, false);
    }
  }
  return null;
}

function matchLongest<Label>(index: KeywordIndex<Label>, text: FoldedText, start: number): KeywordMatch<Label> | null {
  for (const length of listKeyLengths(index, text, start)) {
    const match = matchVerbatim(index, text, { start, end: start + length });
    if (match) {
      return match;
    }
  }
  return index.toleratesOcrErrors && text.boundaries.has(start) ? matchWithEdit(index, text, start) : null;
}

/**
 * Creates a matcher of whole words and phrases that ignores case, accents, spaces and punctuation, so that "sub total"
 * also matches "SUBTOTAL". An asterisk lets the word continue on that side: "pizz*", "*apotheke". With
 * `toleratesOcrErrors`, a final tilde allows one edit in a short keyword too: "total~".
 */
export function createKeywordMatcher<Label>(
  keywords: Iterable<readonly [keyword: string, label: Label]>,
  { toleratesOcrErrors = false }: KeywordOptions = {},
): KeywordMatcher<Label> {
  const index = buildKeywordIndex(keywords, toleratesOcrErrors);

  return (source) => {
    const text = foldText(source, toleratesOcrErrors);
    const matches: KeywordMatch<Label>[] = [];
    let start = 0;
    while (start < text.characters.length) {
      const match = matchLongest(index, text, start);
      if (match) {
        matches.push({ ...match, start: text.sourceStarts[start] ?? 0, end: text.sourceEnds[match.end - 1] ?? 0 });
      }
      if (match && !match.isExact) {
        // OCR dropped a space, so the next word starts here: "TOTALGST".
        text.boundaries.add(match.end);
      }
      start = match ? match.end : start + 1;
    }
    return matches;
  };
}
