import { type ExtractionContext, isFallbackCategory, type TransactionType } from '@expense-tracker/domain';

import { suggestCategory } from '../../category/suggest-category';
import { CONFIDENCE, isWord, type Scored, type Token } from '../tokens/token';
import { rankCategories } from './rank-categories';

/**
 * Selects one of the user's categories. The merchant's history and the categories that the user created come first.
 * Among the default categories the grammar decides, which the word counts of `suggestCategory` ignore.
 */
export function readCategory(
  tokens: readonly Token[],
  type: TransactionType,
  merchant: string | null,
  context: ExtractionContext,
): Scored<string> | null {
  const details = tokens
    .filter(isWord)
    .map(({ text }) => text)
    .join(' ');
  const suggestion = suggestCategory({ type, merchant, details }, context);
  const categories = context.categories.filter(({ kind }) => kind === type);
  const isSavedMerchant = tokens.some(({ knownName }) => knownName?.isSaved);
  const isCustom = categories.some(({ id, key }) => id === suggestion?.categoryId && key === null);
  const [vote] = rankCategories(tokens).flatMap(({ key, index }) =>
    categories.filter((category) => category.key === key).map(({ id }) => ({ id, token: tokens[index] })),
  );
  if (suggestion && (isSavedMerchant || isCustom || !vote)) {
    return { value: suggestion.categoryId, confidence: suggestion.confidence };
  }
  if (vote) {
    return { value: vote.id, confidence: vote.token?.isMisspelled ? CONFIDENCE.uncertain : CONFIDENCE.inferred };
  }
  const fallback = categories.find(isFallbackCategory);
  return fallback ? { value: fallback.id, confidence: CONFIDENCE.uncertain } : null;
}
