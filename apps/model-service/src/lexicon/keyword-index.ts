import { distance } from 'fastest-levenshtein';

import { type FoldedText, foldText } from './fold-text';

export type KeywordEntry<Label> = { label: Label; allowsPrefix: boolean; allowsSuffix: boolean; isPhrase: boolean };

/** Keywords by key, which is their folded text. */
export type KeywordIndex<Label> = {
  entriesByKey: Map<string, KeywordEntry<Label>[]>;
  /** The lengths of the keys that start with the same PREFIX_LENGTH characters, longest first. */
  keyLengthsByPrefix: Map<string, number[]>;
  /** The prefixes of the keys that may start inside a word. */
  innerPrefixes: Set<string>;
  /** False when every key must end with a word. */
  allowsInnerEnd: boolean;
  /** Maps each key that allows an edit, and each variant of it with one character deleted, to that key. */
  keysByDeletion: Map<string, string>;
  toleratesOcrErrors: boolean;
};

const PREFIX_LENGTH = 2;
const MIN_EDITED_KEY_LENGTH = 6;
// A key of one character is shorter than its prefix, so it can start at any prefix.
const DEFAULT_KEY_LENGTHS = [1];

function listDeletions(key: string): string[] {
  return [key, ...key.split('').map((_, index) => key.slice(0, index) + key.slice(index + 1))];
}

export function buildKeywordIndex<Label>(
  keywords: Iterable<readonly [string, Label]>,
  toleratesOcrErrors: boolean,
): KeywordIndex<Label> {
  const index: KeywordIndex<Label> = {
    entriesByKey: new Map(),
    keyLengthsByPrefix: new Map(),
    innerPrefixes: new Set(),
    allowsInnerEnd: toleratesOcrErrors,
    keysByDeletion: new Map(),
    toleratesOcrErrors,
  };
  for (const [keyword, label] of keywords) {
    const { characters: key, boundaries } = foldText(keyword, toleratesOcrErrors);
    const prefix = key.slice(0, PREFIX_LENGTH);
    const entry = {
      label,
      allowsPrefix: keyword.startsWith('*'),
      allowsSuffix: keyword.endsWith('*'),
      isPhrase: boundaries.size > 2,
    };
    index.entriesByKey.set(key, [...(index.entriesByKey.get(key) ?? []), entry]);
    const keyLengths = index.keyLengthsByPrefix.get(prefix) ?? DEFAULT_KEY_LENGTHS;
    if (!keyLengths.includes(key.length)) {
      index.keyLengthsByPrefix.set(
        prefix,
        [...keyLengths, key.length].sort((first, second) => second - first),
      );
    }
    index.allowsInnerEnd ||= entry.allowsSuffix;
    if (toleratesOcrErrors || entry.allowsPrefix) {
      index.innerPrefixes.add(prefix);
    }
    if (toleratesOcrErrors && (key.length >= MIN_EDITED_KEY_LENGTH || keyword.endsWith('~'))) {
      listDeletions(key).forEach((deletion) => index.keysByDeletion.set(deletion, key));
    }
  }
  return index;
}

/** Returns the lengths of the keys that can start at index `start` of `text`, longest first. */
export function listKeyLengths(index: KeywordIndex<unknown>, text: FoldedText, start: number): number[] {
  const prefix = text.characters.slice(start, start + PREFIX_LENGTH);
  if (!text.boundaries.has(start) && !index.innerPrefixes.has(prefix)) {
    return [];
  }
  const lengths = index.keyLengthsByPrefix.get(prefix) ?? DEFAULT_KEY_LENGTHS;
  return lengths.filter((length) =>
    index.allowsInnerEnd ? start + length <= text.characters.length : text.boundaries.has(start + length),
  );
}

/** Returns the entries of a key that is one edit away from `characters`. */
export function findEditedEntries<Label>(
  index: KeywordIndex<Label>,
  characters: string,
): KeywordEntry<Label>[] | undefined {
  const keys = listDeletions(characters).flatMap((deletion) => index.keysByDeletion.get(deletion) ?? []);
  const key = keys.find((candidate) => distance(candidate, characters) === 1);
  return key === undefined ? undefined : index.entriesByKey.get(key);
}
