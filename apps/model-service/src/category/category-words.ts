import type { CategoryKey } from '@expense-tracker/domain';

import { CATEGORY_LEXICONS } from '../lexicon/category';
import { listKeywordEntries } from '../lexicon/keyword-list';
import { createKeywordMatcher } from '../lexicon/keyword-matcher';

const LEXICONS = Object.values(CATEGORY_LEXICONS);
const findMerchantWords = createKeywordMatcher(LEXICONS.flatMap(({ merchants }) => listKeywordEntries(merchants)));
const findItemWords = createKeywordMatcher(LEXICONS.flatMap(({ items }) => listKeywordEntries(items)));

/** Returns a score for each category that the words of `merchant` or `details` suggest. */
export function scoreCategoryWords(merchant: string, details: string): Map<CategoryKey, number> {
  const sources = [
    { matches: findMerchantWords(merchant), weight: 8 },
    { matches: findItemWords(merchant), weight: 3 },
    { matches: findMerchantWords(details), weight: 2 },
    { matches: findItemWords(details), weight: 1 },
  ];
  const scores = new Map<CategoryKey, number>();
  for (const { matches, weight } of sources) {
    for (const { labels } of matches) {
      labels.forEach((key) => scores.set(key, (scores.get(key) ?? 0) + weight / labels.length));
    }
  }
  return scores;
}
