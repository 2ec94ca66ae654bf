import { type ExtractionContext, getMerchantKey, isFallbackCategory } from '@expense-tracker/domain';

import { CATEGORY_TOPICS } from '../lexicon/category-topics';
import { listKeywordEntries, splitKeywords } from '../lexicon/keyword-list';
import { createKeywordMatcher, type KeywordMatcher } from '../lexicon/keyword-matcher';

export type CategoryContext = Pick<ExtractionContext, 'categories' | 'merchants'>;
export type UserCategory = CategoryContext['categories'][number];

type UserIndex = {
  /** Most recently used first. */
  categoryIdsByMerchantKey: Map<string, string[]>;
  /** Finds a category by its name and, if the user created it, by the words of its topic. */
  findCategories: KeywordMatcher<UserCategory>;
};

const findTopics = createKeywordMatcher(listKeywordEntries(CATEGORY_TOPICS));

// A statement asks for thousands of suggestions with one context.
const userIndexCache = new WeakMap<CategoryContext, UserIndex>();

function listCategoryKeywords({ key, name }: UserCategory): string[] {
  const topics = key === null ? findTopics(name).flatMap(({ labels }) => labels.slice(0, 1)) : [];
  const singularName = name.replace(/(?<=\p{L}{3})s$/iu, '');
  return [name, singularName, ...topics.flatMap((topic) => splitKeywords(CATEGORY_TOPICS[topic] ?? ''))];
}

function buildUserIndex({ categories, merchants }: CategoryContext): UserIndex {
  const categoryIdsByMerchantKey = new Map<string, string[]>();
  for (const { name, categoryId } of merchants) {
    const key = getMerchantKey(name);
    categoryIdsByMerchantKey.set(key, [...(categoryIdsByMerchantKey.get(key) ?? []), categoryId]);
  }
  const keywords = categories
    .filter((category) => !isFallbackCategory(category))
    .flatMap((category) => listCategoryKeywords(category).map((keyword) => [keyword, category] as const));
  return { categoryIdsByMerchantKey, findCategories: createKeywordMatcher(keywords) };
}

export function getUserIndex(context: CategoryContext): UserIndex {
  const index = userIndexCache.get(context) ?? buildUserIndex(context);
  userIndexCache.set(context, index);
  return index;
}
