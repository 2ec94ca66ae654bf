import { normalizeText } from '@expense-tracker/domain';
import Big from 'big.js';
import { memoize } from 'es-toolkit';

import { splitKeywords } from '../../lexicon/keyword-list';
import { type Language, SENTENCE_LEXICONS } from '../../lexicon/sentence';
import type { TextSpan } from '../../readers/text-span';

type PartMeaning = {
  kind: 'digits' | 'value' | 'scale' | 'suffix' | 'article' | 'connector' | 'decimalPoint';
  value: Big;
};

/** A part of a number. The parts of a compound word all have the span of that word. */
export type NumberPart = TextSpan & PartMeaning;

// The optional end keeps "one's" and "A$" from being read as numbers.
const WORD_PATTERN = /\p{sc=Han}|\p{sc=Latin}+(?:['’]s\b|\$)?/gu;

// A terse message can have too few words to identify its language, and the names of large scales are unambiguous.
const LARGE_SCALES = Object.fromEntries(
  Object.values(SENTENCE_LEXICONS)
    .flatMap(({ numbers }) => Object.entries(numbers.scales))
    .filter(([, value]) => value > 1000),
);

const getPartIndex = memoize((language: Language) => {
  const { values, scales, suffixes, articles, connectors, decimalPoints } = SENTENCE_LEXICONS[language].numbers;
  const toRecord = (list = ''): Record<string, number> =>
    Object.fromEntries(splitKeywords(list).map((word) => [word, 1]));
  const wordsByKind: [PartMeaning['kind'], Record<string, number>][] = [
    ['connector', toRecord(connectors)],
    ['decimalPoint', toRecord(decimalPoints)],
    ['article', toRecord(articles)],
    ['suffix', LARGE_SCALES],
    ['value', values],
    ['scale', scales],
    ['suffix', suffixes],
  ];
  const meanings = new Map<string, PartMeaning>(
    wordsByKind.flatMap(([kind, words]) =>
      Object.entries(words).map(([word, value]) => [normalizeText(word), { kind, value: new Big(value) }] as const),
    ),
  );
  const longestFirst = [...meanings.keys()].sort((first, second) => second.length - first.length);
  return { meanings, partPattern: new RegExp(longestFirst.join('|'), 'gy') };
});

/** Finds the words that can be part of a number, and splits compounds: "fünfundzwanzig" is 5, "und", 20. */
export function findNumberWords(text: string, language: Language): NumberPart[] {
  const { meanings, partPattern } = getPartIndex(language);
  return [...text.matchAll(WORD_PATTERN)].flatMap((match) => {
    const word = normalizeText(match[0]);
    const parts = SENTENCE_LEXICONS[language].numbers.hasCompounds ? (word.match(partPattern) ?? []) : [word];
    if (parts.join('') !== word) {
      return [];
    }
    const span = { start: match.index, end: match.index + match[0].length };
    return parts.flatMap((part) => meanings.get(part) ?? []).map((meaning) => ({ ...span, ...meaning }));
  });
}
