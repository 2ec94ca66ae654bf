import { distance } from 'fastest-levenshtein';

import type { TextSpan } from '../readers/text-span';
import { type FoldedText, foldText } from './fold-text';

export type KeywordMatch<Label> = TextSpan & {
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

type Entry<Label> = { label: Label; allowsPrefix: boolean; allowsSuffix: boolean };
type KeywordIndex<Label> = {
  entriesByKey: Map<string, Entry<Label>[]>;
  /** Maps each long key, and each variant of it with one character deleted, to that key. */
  keysByDeletion: Map<string, string>;
  maxKeyLength: number;
  toleratesOcrErrors: boolean;
};

const MIN_EMBEDDED_KEY_LENGTH = 5;
const MIN_EDITED_KEY_LENGTH = 6;

function listDeletions(key: string): string[] {
  return [key, ...key.split('').map((_, index) => key.slice(0, index) + key.slice(index + 1))];
}

function buildIndex<Label>(
  keywords: Iterable<readonly [string, Label]>,
  toleratesOcrErrors: boolean,
): KeywordIndex<Label> {
  const index: KeywordIndex<Label> = {
    entriesByKey: new Map(),
    keysByDeletion: new Map(),
    maxKeyLength: 0,
    toleratesOcrErrors,
  };
  for (const [keyword, label] of keywords) {
    const key = foldText(keyword, toleratesOcrErrors).characters;
    const entry = { label, allowsPrefix: keyword.startsWith('*'), allowsSuffix: keyword.endsWith('*') };
    index.entriesByKey.set(key, [...(index.entriesByKey.get(key) ?? []), entry]);
    index.maxKeyLength = Math.max(index.maxKeyLength, key.length);
    if (toleratesOcrErrors && key.length >= MIN_EDITED_KEY_LENGTH) {
      listDeletions(key).forEach((deletion) => index.keysByDeletion.set(deletion, key));
    }
  }
  return index;
}

function createMatch<Label>(span: TextSpan, entries: Entry<Label>[], isExact: boolean): KeywordMatch<Label> {
  return { ...span, labels: [...new Set(entries.map(({ label }) => label))], isExact };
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
  const exactEntries = entries.filter(
    (entry) => (startsWord || entry.allowsPrefix) && (endsWord || entry.allowsSuffix),
  );
  if (exactEntries.length > 0) {
    return createMatch(span, exactEntries, true);
  }
  const isEmbedded = (startsWord || endsWord) && span.end - span.start >= MIN_EMBEDDED_KEY_LENGTH;
  return index.toleratesOcrErrors && isEmbedded ? createMatch(span, entries, false) : null;
}

function matchWithEdit<Label>(
  index: KeywordIndex<Label>,
  text: FoldedText,
  span: TextSpan,
): KeywordMatch<Label> | null {
  if (!text.boundaries.has(span.start) || !text.boundaries.has(span.end)) {
    return null;
  }
  const words = text.characters.slice(span.start, span.end);
  const keys = listDeletions(words).flatMap((deletion) => index.keysByDeletion.get(deletion) ?? []);
  const key = keys.find((candidate) => distance(candidate, words) === 1);
  return key ? createMatch(span, index.entriesByKey.get(key) ?? [], false) : null;
}

function matchLongest<Label>(index: KeywordIndex<Label>, text: FoldedText, start: number): KeywordMatch<Label> | null {
  for (const matchSpan of index.toleratesOcrErrors ? [matchVerbatim, matchWithEdit] : [matchVerbatim]) {
    for (let end = Math.min(text.characters.length, start + index.maxKeyLength + 1); end > start; end -= 1) {
      const match = matchSpan(index, text, { start, end });
      if (match) {
        return match;
      }
    }
  }
  return null;
}

/**
 * Creates a matcher of whole words and phrases that ignores case, accents, spaces and punctuation, so that "sub total"
 * also matches "SUBTOTAL". An asterisk lets the word continue on that side: "pizz*", "*apotheke".
 */
export function createKeywordMatcher<Label>(
  keywords: Iterable<readonly [keyword: string, label: Label]>,
  { toleratesOcrErrors = false }: KeywordOptions = {},
): KeywordMatcher<Label> {
  const index = buildIndex(keywords, toleratesOcrErrors);
  // Inside a word, only these two-character sequences can start a match; checking them first avoids most lookups.
  const innerStarts = new Set(
    [...index.entriesByKey]
      .filter(([, entries]) => toleratesOcrErrors || entries.some(({ allowsPrefix }) => allowsPrefix))
      .map(([key]) => key.slice(0, 2)),
  );

  return (source) => {
    const text = foldText(source, toleratesOcrErrors);
    const matches: KeywordMatch<Label>[] = [];
    let start = 0;
    while (start < text.characters.length) {
      const canStart = text.boundaries.has(start) || innerStarts.has(text.characters.slice(start, start + 2));
      const match = canStart ? matchLongest(index, text, start) : null;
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
