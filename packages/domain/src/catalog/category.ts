import { object, string } from 'yup';

import { MAX_CATEGORY_NAME_LENGTH } from '../limits';
import { TRANSACTION_TYPES, type TransactionType } from '../transactions/transaction';
import { createTextSchema } from '../validation/field-schemas';
import { CATEGORY_COLORS, CATEGORY_ICONS, type CategoryIconName } from './category-appearance';
import type { CategoryKey } from './default-categories';

export type Category = {
  id: string;
  /** Identifies a default category, also after it was renamed. Null for one that the user created. */
  key: CategoryKey | null;
  name: string;
  kind: TransactionType;
  color: string;
  icon: CategoryIconName;
};

const FALLBACK_CATEGORY_KEYS: Record<TransactionType, CategoryKey> = { expense: 'other', income: 'otherIncome' };

/** Other and Other income receive transactions that have no category, so they cannot be deleted. */
export function isFallbackCategory(category: Pick<Category, 'key' | 'kind'>): boolean {
  return category.key === FALLBACK_CATEGORY_KEYS[category.kind];
}

/** Returns the category `categoryId` when it exists and has the kind `type`, else the fallback category of `type`. */
export function resolveCategory(
  categories: readonly Category[],
  categoryId: string | null,
  type: TransactionType,
): Category {
  const candidates = categories.filter(({ kind }) => kind === type);
  const category = candidates.find(({ id }) => id === categoryId) ?? candidates.find(isFallbackCategory);
  if (!category) {
    throw new RangeError(`categories must include the fallback category of type "${type}"`);
  }
  return category;
}

export const categorySchema = object({
  name: createTextSchema(MAX_CATEGORY_NAME_LENGTH).required('Enter a name'),
  kind: string().required().oneOf(TRANSACTION_TYPES),
  color: string()
    .matches(/^#[0-9a-f]{6}$/i, 'Choose a colour')
    .default(CATEGORY_COLORS.grey),
  icon: string().oneOf(CATEGORY_ICONS, 'Choose an icon').default('tag'),
});
