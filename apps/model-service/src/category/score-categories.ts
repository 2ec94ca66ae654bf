import type { CategoryKey } from '@expense-tracker/domain';

import { maskSpans } from '../readers/text-span';
import { findApproximateWords } from './approximate-words';
import { type BrandMatch, findBrands } from './brands';
import { type CategoryWord, findBusinessWords, findItemWords } from './category-words';

type Vote = { key: CategoryKey; weight: number };
type WordWeights = { business: number; item: number };

const WEIGHTS = {
  brand: 10,
  /** A brand that only starts the merchant's name may be a coincidence: "Star Dental". */
  leadingBrand: 7,
  shortLeadingBrand: 3.5,
  innerBrand: 0.8,
  /** A franchise prints its own company name above the brand. */
  brandInDetails: 3,
};
const MERCHANT_WORD_WEIGHTS: WordWeights = { business: 8, item: 3 };
const DETAIL_WORD_WEIGHTS: WordWeights = { business: 2.5, item: 1 };
/** The share of a word's weight that an approximate match gets. */
const APPROXIMATE_FACTOR = 0.5;
/** The share of a brand's weight that its side businesses get, so that the items can select one. */
const SIDE_BUSINESS_FACTOR = 0.8;
/** The details alone approach this score, which is below that of a brand. */
const MAX_DETAILS_SCORE = 9;
const MIN_PARTIAL_BRAND_LENGTH = 4;
const SHORT_BRAND_PATTERN = /^\P{Lo}{1,6}$/u;

function getBrandWeight({ isWellKnown, isWholeName, name, start }: BrandMatch): number {
  if (isWellKnown || isWholeName) {
    return WEIGHTS.brand;
  }
  if (start === 0) {
    return SHORT_BRAND_PATTERN.test(name) ? WEIGHTS.shortLeadingBrand : WEIGHTS.leadingBrand;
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
function listWordVotes(words: CategoryWord[], weight: number): Vote[] {
  const keysByWord = new Map(words.map(({ word, categoryKeys }) => [word, categoryKeys]));
  return [...keysByWord.values()].flatMap((keys) => keys.map((key) => ({ key, weight: weight / keys.length })));
}

function listTextVotes(text: string, weights: WordWeights, country: string | undefined): Vote[] {
  const businessWords = findBusinessWords(text, country);
  const itemWords = findItemWords(text, country);
  const exactVotes = [...listWordVotes(businessWords, weights.business), ...listWordVotes(itemWords, weights.item)];
  if (!country) {
    return exactVotes;
  }
  const { merchants, items } = findApproximateWords(maskSpans(text, [...businessWords, ...itemWords]), country);
  return [
    ...exactVotes,
    ...listWordVotes(merchants, weights.business * APPROXIMATE_FACTOR),
    ...listWordVotes(items, weights.item * APPROXIMATE_FACTOR),
  ];
}

function sumVotes(votes: Vote[]): Map<CategoryKey, number> {
  const scores = new Map<CategoryKey, number>();
  votes.forEach(({ key, weight }) => scores.set(key, (scores.get(key) ?? 0) + weight));
  return scores;
}

/** Scores the default categories by the `brands` found in `merchant`, its other words and the words of `details`. */
export function scoreCategories(
  merchant: string,
  brands: BrandMatch[],
  details: string,
  country?: string,
): Map<CategoryKey, number> {
  const otherWords = maskSpans(
    merchant,
    brands.filter((brand) => getBrandWeight(brand) === WEIGHTS.brand),
  );
  const detailBrands = findBrands(details, country).filter(({ isWellKnown }) => isWellKnown);
  const detailBrandKeys = new Set(detailBrands.flatMap(({ categoryKeys }) => categoryKeys.slice(0, 1)));
  const detailScores = sumVotes([
    ...(brands.length === 0 ? [...detailBrandKeys].map((key) => ({ key, weight: WEIGHTS.brandInDetails })) : []),
    ...listTextVotes(details, DETAIL_WORD_WEIGHTS, country),
  ]);
  return sumVotes([
    ...brands.flatMap(listBrandVotes),
    ...listTextVotes(otherWords, MERCHANT_WORD_WEIGHTS, country),
    ...[...detailScores].map(([key, score]) => ({
      key,
      weight: MAX_DETAILS_SCORE * Math.tanh(score / MAX_DETAILS_SCORE),
    })),
  ]);
}
