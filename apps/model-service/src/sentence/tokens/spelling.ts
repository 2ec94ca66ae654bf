import { normalizeText } from '@expense-tracker/domain';
import { groupBy, memoize } from 'es-toolkit';
import { distance } from 'fastest-levenshtein';

import { WELL_KNOWN_BRANDS } from '../../lexicon/brands/well-known-brands';
import { listKeywordEntries } from '../../lexicon/keyword-list';
import type { Language } from '../../lexicon/sentence';
import { addEnglishFallback, listKeywordLayers } from './vocabulary';

// Short words have too many neighbours that are real words.
const MIN_CATEGORY_WORD_LENGTH = 5;
const MIN_OTHER_WORD_LENGTH = 6;
const MIN_LENGTH_FOR_TWO_EDITS = 9;

const getWordsByInitial = memoize((language: Language): Partial<Record<string, string[]>> => {
  const keywords = addEnglishFallback(language).flatMap(listKeywordLayers).flat();
  const brands = listKeywordEntries(WELL_KNOWN_BRANDS).filter(([name]) => name.length >= MIN_OTHER_WORD_LENGTH);
  const longKeywords = keywords.filter(
    ([keyword, { hint }]) => keyword.length >= (hint ? MIN_CATEGORY_WORD_LENGTH : MIN_OTHER_WORD_LENGTH),
  );
  const words = [...longKeywords, ...brands]
    .map(([word]) => normalizeText(word))
    .filter((word) => /^[a-z]+$/.test(word));
  return groupBy(words, (word) => word.charAt(0));
});

function isTransposition(word: string, candidate: string): boolean {
  const index = word.split('').findIndex((letter, letterIndex) => letter !== candidate[letterIndex]);
  return candidate === word.slice(0, index) + word.charAt(index + 1) + word.charAt(index) + word.slice(index + 2);
}

/** Returns the known word or brand that `text` probably misspells, or null. The first letter must be right. */
export function correctSpelling(text: string, language: Language): string | null {
  const word = normalizeText(text);
  const candidates = getWordsByInitial(language)[word.charAt(0)] ?? [];
  return (
    candidates.find((candidate) => distance(word, candidate) === 1 || isTransposition(word, candidate)) ??
    candidates.find((candidate) => candidate.length >= MIN_LENGTH_FOR_TWO_EDITS && distance(word, candidate) === 2) ??
    null
  );
}
