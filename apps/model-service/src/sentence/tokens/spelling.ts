import { normalizeText } from '@expense-tracker/domain';
import { groupBy, memoize, minBy } from 'es-toolkit';
import { distance } from 'fastest-levenshtein';

import { WELL_KNOWN_BRANDS } from '../../lexicon/brands/well-known-brands';
import { listKeywordEntries } from '../../lexicon/keyword-list';
import type { Language } from '../../lexicon/sentence';
import type { Role } from '../../lexicon/sentence/sentence-lexicon';
import { addEnglishFallback, listKeywordLayers } from './vocabulary';

type KnownWord = { word: string; maxEditCount: number };

// A short word has many neighbors that are real words, and a wrong verb does more harm than a wrong category.
const MIN_LENGTH = 4;
const MIN_CATEGORY_LENGTH_FOR_ONE_EDIT = 5;
const MIN_LENGTH_FOR_ONE_EDIT = 6;
const MIN_LENGTH_FOR_TWO_EDITS = 9;
// Letters that are typed for others of the same sound: "farmacy", "tacsi", "koffee".
const PHONETIC_REPLACEMENTS: [RegExp, string][] = [
  [/f/, 'ph'],
  [/[ck]s/, 'x'],
  [/^k/, 'c'],
];
// Other roles change an amount or a date too much to be inferred: "sundae" is not Sunday.
const CORRECTED_ROLES = new Set<Role>([
  'expense',
  'today',
  'yesterday',
  'dayBeforeYesterday',
  'including',
  'tuesday',
  'wednesday',
  'thursday',
  'saturday',
]);

function createKnownWord(keyword: string, isCategoryWord: boolean): KnownWord {
  const word = normalizeText(keyword);
  const minLengths = [
    isCategoryWord ? MIN_CATEGORY_LENGTH_FOR_ONE_EDIT : MIN_LENGTH_FOR_ONE_EDIT,
    MIN_LENGTH_FOR_TWO_EDITS,
  ];
  return { word, maxEditCount: minLengths.filter((length) => word.length >= length).length };
}

const getWordsByInitial = memoize((language: Language): Partial<Record<string, KnownWord[]>> => {
  const keywords = addEnglishFallback(language).flatMap(listKeywordLayers).flat();
  const knownWords = [
    ...keywords
      .filter(([, { role }]) => !role || CORRECTED_ROLES.has(role))
      .map(([keyword, { hint }]) => createKnownWord(keyword.replaceAll('*', ''), hint !== undefined)),
    ...listKeywordEntries(WELL_KNOWN_BRANDS).map(([name]) => createKnownWord(name, false)),
  ].filter(({ word }) => word.length >= MIN_LENGTH && /^[a-z]+$/.test(word));
  return groupBy(knownWords, ({ word }) => word.charAt(0));
});

/** True for two swapped letters or a doubled one, which seldom give a real word: "rnet", "taxxi". */
export function isKeyboardError(text: string, word: string): boolean {
  const index = text.split('').findIndex((letter, letterIndex) => letter !== word[letterIndex]);
  const swapped = text.slice(0, index) + text.charAt(index + 1) + text.charAt(index) + text.slice(index + 2);
  return word === swapped || word === text.replace(/(.)\1+/g, '$1');
}

function isMisspelling(text: string, { word, maxEditCount }: KnownWord): boolean {
  if (Math.abs(text.length - word.length) > 2) {
    return false;
  }
  // A short word with another letter is usually a real word: "fixed" is not "fined".
  const isShortSubstitution = text.length === word.length && word.length < MIN_LENGTH_FOR_ONE_EDIT;
  return isKeyboardError(text, word) || (!isShortSubstitution && distance(text, word) <= maxEditCount);
}

function findPhoneticMatch(typed: string, language: Language): string | undefined {
  return PHONETIC_REPLACEMENTS.map(([pattern, replacement]) => typed.replace(pattern, replacement)).find((spelling) =>
    getWordsByInitial(language)[spelling.charAt(0)]?.some(({ word }) => word === spelling),
  );
}

/** Returns the known word or brand that `text` probably misspells, or null. */
export function correctSpelling(text: string, language: Language): string | null {
  const typed = normalizeText(text);
  const candidates = getWordsByInitial(language)[typed.charAt(0)]?.filter((known) => isMisspelling(typed, known));
  return (
    minBy(candidates ?? [], ({ word }) => distance(typed, word))?.word ?? findPhoneticMatch(typed, language) ?? null
  );
}
