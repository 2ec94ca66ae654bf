import {
  type ExtractionContext,
  getMerchantKey,
  isFallbackCategory,
  type TransactionType,
} from '@expense-tracker/domain';

import { createKeywordMatcher, type KeywordMatcher } from '../lexicon/keyword-matcher';
import { findBrands } from './brands';
import { scoreCategoryWords } from './category-words';

export type CategoryQuery = {
  /** The kind of category to suggest. A refund of an expense is an expense. */
  type: TransactionType;
  /** A merchant, a payer or the description of a statement row. */
  merchant: string | null;
  /** Further text: the lines of a document, a note or a sentence. */
  details?: string;
};

export type CategorySuggestion = { categoryId: string; confidence: number };

type CategoryContext = Pick<ExtractionContext, 'categories' | 'merchants'>;
type UserCategory = CategoryContext['categories'][number];
type UserIndex = { categoryIdsByMerchant: Map<string, string[]>; findCategoryNames: KeywordMatcher<UserCategory> };

const HISTORY_CONFIDENCE = 0.98;
const NAME_CONFIDENCE = 0.9;
const CLEAR_WORDS_CONFIDENCE = 0.85;
const MIXED_WORDS_CONFIDENCE = 0.6;
const CLEAR_SCORE_RATIO = 2;

// A statement asks for thousands of suggestions with one context.
const userIndexCache = new WeakMap<CategoryContext, UserIndex>();

function buildUserIndex({ categories, merchants }: CategoryContext): UserIndex {
  const categoryIdsByMerchant = new Map<string, string[]>();
  for (const { name, categoryId } of merchants) {
    const key = getMerchantKey(name);
    categoryIdsByMerchant.set(key, [...(categoryIdsByMerchant.get(key) ?? []), categoryId]);
  }
  const names = categories
    .filter((category) => !isFallbackCategory(category))
    .flatMap((category) => [category.name, category.name.replace(/s$/i, '')].map((name) => [name, category] as const));
  return { categoryIdsByMerchant, findCategoryNames: createKeywordMatcher(names) };
}

function getUserIndex(context: CategoryContext): UserIndex {
  const index = userIndexCache.get(context) ?? buildUserIndex(context);
  userIndexCache.set(context, index);
  return index;
}

function suggestFromWords(merchant: string, details: string, categories: UserCategory[]): CategorySuggestion | null {
  const scores = scoreCategoryWords(merchant, details);
  const [best, second] = categories
    .map(({ id, key }) => ({ id, score: key ? (scores.get(key) ?? 0) : 0 }))
    .sort((first, other) => other.score - first.score);
  if (!best || best.score === 0) {
    return null;
  }
  const isClear = best.score >= CLEAR_SCORE_RATIO * (second?.score ?? 0);
  return { categoryId: best.id, confidence: isClear ? CLEAR_WORDS_CONFIDENCE : MIXED_WORDS_CONFIDENCE };
}

/**
 * Suggests one of the user's categories, or null without evidence. In order of precedence: the category last saved for
 * the merchant, a category that the user created and the text names, the brand, then merchant and item words.
 */
export function suggestCategory(query: CategoryQuery, context: CategoryContext): CategorySuggestion | null {
  const { categoryIdsByMerchant, findCategoryNames } = getUserIndex(context);
  const merchant = query.merchant ?? '';
  const details = query.details ?? '';
  const categories = context.categories.filter(({ kind }) => kind === query.type);

  const savedIds = merchant === '' ? [] : (categoryIdsByMerchant.get(getMerchantKey(merchant)) ?? []);
  const savedId = savedIds.find((categoryId) => categories.some(({ id }) => id === categoryId));
  if (savedId) {
    return { categoryId: savedId, confidence: HISTORY_CONFIDENCE };
  }

  const namedCategories = findCategoryNames(`${merchant}\n${details}`)
    .flatMap(({ labels }) => labels)
    .filter(({ kind }) => kind === query.type);
  const brandCategories = findBrands(merchant).flatMap(({ labels }) =>
    categories.filter(({ key }) => key === labels[0]?.categoryKey),
  );
  const category = namedCategories.find(({ key }) => key === null) ?? brandCategories[0];
  if (category) {
    return { categoryId: category.id, confidence: NAME_CONFIDENCE };
  }
  const [namedCategory] = namedCategories;
  return (
    suggestFromWords(merchant, details, categories) ??
    (namedCategory ? { categoryId: namedCategory.id, confidence: NAME_CONFIDENCE } : null)
  );
}
