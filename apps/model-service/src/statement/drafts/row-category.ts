import {
  type ExtractionContext,
  getNameKey,
  MAX_CATEGORY_NAME_LENGTH,
  type TransactionType,
} from '@expense-tracker/domain';

import { type CategorySuggestion, suggestCategory } from '../../category/suggest-category';
import { CONFIDENCE } from '../confidence';
import { truncateText } from './truncate-text';

type CategoryRequest = {
  type: TransactionType;
  merchant: string | null;
  description: string;
  /** The category that the file gives the row; empty without one. */
  categoryName: string;
};

export type RowCategory = { suggestion: CategorySuggestion | null; newCategoryName?: string };

export type CategorySelector = {
  findCategoryId: (name: string, type: TransactionType) => string | undefined;
  selectCategory: (request: CategoryRequest) => RowCategory;
};

/** Selects the user's category that the file names, else suggests one. Suggestions are cached for one document. */
export function createCategorySelector(context: ExtractionContext): CategorySelector {
  const idsByName = new Map(context.categories.map(({ id, name, kind }) => [`${kind} ${getNameKey(name)}`, id]));
  const suggestions = new Map<string, CategorySuggestion | null>();

  function findCategoryId(name: string, type: TransactionType): string | undefined {
    return idsByName.get(`${type} ${getNameKey(name)}`);
  }

  function selectCategory({ type, merchant, description, categoryName }: CategoryRequest): RowCategory {
    const categoryId = findCategoryId(categoryName, type);
    if (categoryId) {
      return { suggestion: { categoryId, confidence: CONFIDENCE.stated } };
    }
    const details = `${categoryName} ${description}`.replace(/[\d\s]+/g, ' ');
    const cacheKey = [type, merchant, details].join('\n');
    if (!suggestions.has(cacheKey)) {
      suggestions.set(cacheKey, suggestCategory({ type, merchant, details }, context));
    }
    const suggestion = suggestions.get(cacheKey) ?? null;
    return categoryName === ''
      ? { suggestion }
      : { suggestion, newCategoryName: truncateText(categoryName, MAX_CATEGORY_NAME_LENGTH) };
  }

  return { findCategoryId, selectCategory };
}
