import { type CategoryKey, getMerchantKey, type TransactionType } from '@expense-tracker/domain';

import { type BrandMatch, findBrands } from './brands';
import { scoreCategories } from './score-categories';
import { type CategoryContext, getUserIndex, type UserCategory } from './user-categories';

export type CategoryQuery = {
  /** The kind of category to suggest. A refund of an expense is an expense. */
  type: TransactionType;
  /** A merchant, a payer or the description of a statement row. */
  merchant: string | null;
  /** Further text: a note, a sentence, or the lines of a document joined with "\n". */
  details?: string;
  /** The ISO 3166 code of the merchant's country, which excludes the brands of other countries. */
  country?: string;
  /** Scores from the form of a document, which are added to those of its words. */
  formScores?: ReadonlyMap<CategoryKey, number>;
};

export type CategorySuggestion = { categoryId: string; confidence: number };

const HISTORY_CONFIDENCE = 0.98;
const CLEAR_CONFIDENCE = 0.9;
const UNCLEAR_CONFIDENCE = 0.6;
const MIN_CLEAR_SCORE = 1;
/** The many words of a document match by chance more often than the few of a sentence. */
const MIN_CLEAR_DOCUMENT_SCORE = 2.5;
const CLEAR_SCORE_RATIO = 1.4;
/** The score that a default category gains when the text names it, which matters after it was renamed. */
const NAMED_CATEGORY_SCORE = 4;

function suggestFromHistory({ type, merchant }: CategoryQuery, context: CategoryContext): CategorySuggestion | null {
  const savedIds = merchant ? getUserIndex(context).categoryIdsByMerchantKey.get(getMerchantKey(merchant)) : [];
  const categoryId = savedIds?.find((savedId) =>
    context.categories.some(({ id, kind }) => id === savedId && kind === type),
  );
  return categoryId ? { categoryId, confidence: HISTORY_CONFIDENCE } : null;
}

function findNamedCategories(
  { type, merchant, details = '' }: CategoryQuery,
  brands: BrandMatch[],
  context: CategoryContext,
): UserCategory[] {
  const shopTypes = brands.filter((brand) => brand.isWellKnown || brand.isWholeName).map(({ shopType }) => shopType);
  // One line of a document does not describe the purchase: a supermarket receipt that lists coffee is not "Coffee".
  const description = details.includes('\n') ? null : details;
  return [merchant, description, ...shopTypes]
    .flatMap((text) => (text ? getUserIndex(context).findCategories(text) : []))
    .flatMap(({ labels }) => labels)
    .filter(({ kind }) => kind === type);
}

function suggestFromText(query: CategoryQuery, context: CategoryContext): CategorySuggestion | null {
  const merchant = query.merchant ?? '';
  const brands = findBrands(merchant, query.country);
  const namedCategories = findNamedCategories(query, brands, context);
  const customCategory = namedCategories.find(({ key }) => key === null);
  if (customCategory) {
    return { categoryId: customCategory.id, confidence: CLEAR_CONFIDENCE };
  }
  const scores = scoreCategories(merchant, brands, query.details ?? '', query.country);
  const [best, runnerUp] = context.categories
    .filter(({ kind }) => kind === query.type)
    .map((category) => {
      const textScore = (category.key && scores.get(category.key)) ?? 0;
      const nameScore = namedCategories.includes(category) ? NAMED_CATEGORY_SCORE : 0;
      const formScore = (category.key && query.formScores?.get(category.key)) ?? 0;
      return { id: category.id, score: textScore + nameScore + formScore };
    })
    .sort((first, second) => second.score - first.score);
  if (!best || best.score === 0) {
    return null;
  }
  const minScore = query.formScores ? MIN_CLEAR_DOCUMENT_SCORE : MIN_CLEAR_SCORE;
  const isClear = best.score >= minScore && best.score >= CLEAR_SCORE_RATIO * (runnerUp?.score ?? 0);
  return { categoryId: best.id, confidence: isClear ? CLEAR_CONFIDENCE : UNCLEAR_CONFIDENCE };
}

/**
 * Suggests one of the user's categories, or null without evidence. In order of precedence: the category last saved for
 * the merchant, a category that the user created and the text names, the brand, then merchant and item words.
 */
export function suggestCategory(query: CategoryQuery, context: CategoryContext): CategorySuggestion | null {
  return suggestFromHistory(query, context) ?? suggestFromText(query, context);
}
