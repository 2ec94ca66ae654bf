import type { CategoryKey } from '@expense-tracker/domain';

import { CATEGORY_LEXICONS } from '../lexicon/category';
import { listKeywordEntries } from '../lexicon/keyword-list';
import { createKeywordMatcher, type KeywordMatcher } from '../lexicon/keyword-matcher';
import { maskSpans } from '../readers/text-span';
import type { BrandMatch } from './brands';

type Vote = { key: CategoryKey; weight: number };

const WEIGHTS = {
  brand: 10,
  /** A brand that only starts the merchant's name may be a coincidence: "Star Dental". */
  leadingBrand: 5,
  innerBrand: 1.5,
  businessInMerchant: 8,
  itemInMerchant: 3,
  businessInDetails: 2.5,
  itemInDetails: 1,
};
/** The share of a brand's weight that its side businesses get, so that the items can select one. */
const SIDE_BUSINESS_FACTOR = 0.7;
/** The details alone approach this score, which is below that of a brand or a kind of business. */
const MAX_DETAILS_SCORE = 7.5;
const MIN_PARTIAL_BRAND_LENGTH = 4;

const LEXICONS = Object.values(CATEGORY_LEXICONS);
const findItemWords = createKeywordMatcher(LEXICONS.flatMap(({ items }) => listKeywordEntries(items)));

/** Finds kinds of business, such as "pharmacy", in any language. */
export const findBusinessWords = createKeywordMatcher(
  LEXICONS.flatMap(({ merchants }) => listKeywordEntries(merchants)),
);

function getBrandWeight({ isWellKnown, isWholeName, name, start }: BrandMatch): number {
  if (isWellKnown || isWholeName) {
    return WEIGHTS.brand;
  }
  if (start === 0) {
    return WEIGHTS.leadingBrand;
  }
  return name.length >= MIN_PARTIAL_BRAND_LENGTH ? WEIGHTS.innerBrand : 0;
}

function listBrandVotes(brand: BrandMatch): Vote[] {
  const weight = getBrandWeight(brand);
  return brand.categoryKeys.map((key, index) => ({
    key,
    weight: index === 0 ? weight : weight * SIDE_BUSINESS_FACTOR,
  }));
}

/** A word votes once however often it is repeated, and divides `weight` among its meanings. */
function listWordVotes(findWords: KeywordMatcher<CategoryKey>, text: string, weight: number): Vote[] {
  const keysByWord = new Map(
    findWords(text).map(({ start, end, labels }) => [text.slice(start, end).toLowerCase(), labels]),
  );
  return [...keysByWord.values()].flatMap((keys) => keys.map((key) => ({ key, weight: weight / keys.length })));
}

function sumVotes(votes: Vote[]): Map<CategoryKey, number> {
  const scores = new Map<CategoryKey, number>();
  votes.forEach(({ key, weight }) => scores.set(key, (scores.get(key) ?? 0) + weight));
  return scores;
}

/** Scores the default categories by the `brands` found in `merchant`, its other words and the words of `details`. */
export function scoreCategories(merchant: string, brands: BrandMatch[], details: string): Map<CategoryKey, number> {
  const otherWords = maskSpans(
    merchant,
    brands.filter((brand) => getBrandWeight(brand) === WEIGHTS.brand),
  );
  const detailScores = sumVotes([
    ...listWordVotes(findBusinessWords, details, WEIGHTS.businessInDetails),
    ...listWordVotes(findItemWords, details, WEIGHTS.itemInDetails),
  ]);
  return sumVotes([
    ...brands.flatMap(listBrandVotes),
    ...listWordVotes(findBusinessWords, otherWords, WEIGHTS.businessInMerchant),
    ...listWordVotes(findItemWords, otherWords, WEIGHTS.itemInMerchant),
    ...[...detailScores].map(([key, score]) => ({
      key,
      weight: MAX_DETAILS_SCORE * Math.tanh(score / MAX_DETAILS_SCORE),
    })),
  ]);
}
