import type { CategoryKey } from '@expense-tracker/domain';
import { memoize } from 'es-toolkit';

import { CATEGORY_LEXICONS } from '../lexicon/category';
import type { CategoryLexicon } from '../lexicon/category/category-lexicon';
import { DERIVED_LEXICONS } from '../lexicon/category/derived/derived-lexicons';
import { COUNTRY_PROFILES } from '../lexicon/countries';
import { listKeywordEntries } from '../lexicon/keyword-list';
import { createKeywordMatcher, type KeywordMatcher } from '../lexicon/keyword-matcher';
import type { CategoryWord } from './category-words';

type Section = keyof CategoryLexicon;
type Meaning = { key: CategoryKey; section: Section };

// One edit turns a shorter word into another one too often: "water", "waiter".
const MIN_INEXACT_WORD_LENGTH = 7;
const SECTIONS: Section[] = ['merchants', 'items'];

function listMeanings(lexicon: CategoryLexicon): [string, Meaning][] {
  return SECTIONS.flatMap((section) =>
    listKeywordEntries(lexicon[section]).map(([keyword, key]): [string, Meaning] => [keyword, { key, section }]),
  );
}

const getMatcher = memoize((language: string): KeywordMatcher<Meaning> => {
  const lexicons = [CATEGORY_LEXICONS[language], DERIVED_LEXICONS[language]].filter((lexicon) => lexicon !== undefined);
  return createKeywordMatcher(lexicons.flatMap(listMeanings), { toleratesOcrErrors: true });
});

/**
 * Finds weaker evidence than `findBusinessWords` and `findItemWords` do: inflected, joined and misread forms of the
 * words of `country`'s languages, and their derived vocabulary.
 */
export function findApproximateWords(text: string, country: string): Record<Section, CategoryWord[]> {
  const words: Record<Section, CategoryWord[]> = { merchants: [], items: [] };
  const matches = (COUNTRY_PROFILES[country]?.languages ?? [])
    .flatMap((language) => getMatcher(language)(text))
    .filter(({ start, end, isExact }) => isExact || end - start >= MIN_INEXACT_WORD_LENGTH);
  for (const { start, end, labels } of matches) {
    const section = labels.every((label) => label.section === 'merchants') ? 'merchants' : 'items';
    const categoryKeys = [...new Set(labels.map(({ key }) => key))];
    words[section].push({ start, end, word: text.slice(start, end).toLowerCase(), categoryKeys });
  }
  return words;
}
