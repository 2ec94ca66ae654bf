import { object, string } from 'yup';

import { MAX_CATEGORY_NAME_LENGTH } from '../limits';
import { TRANSACTION_TYPES, type TransactionType } from '../transactions/transaction';
import { createTextSchema } from '../validation/field-schemas';
import { CATEGORY_ICONS, type CategoryIconName } from './category-appearance';
import { type CategoryKey, DEFAULT_CATEGORIES } from './default-categories';
import { findDuplicateName } from './name-key';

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

/** An expense category and an income category may share a name. */
export function findDuplicateCategory(
  categories: readonly Category[],
  candidate: Pick<Category, 'id' | 'name' | 'kind'>,
): Category | undefined {
  const sameKindCategories = categories.filter(({ kind }) => kind === candidate.kind);
  return findDuplicateName(sameKindCategories, candidate);
}

function getDisplayRank(category: Category): number {
  if (isFallbackCategory(category)) {
    return DEFAULT_CATEGORIES.length + 1;
  }
  return category.key === null
    ? DEFAULT_CATEGORIES.length
    : DEFAULT_CATEGORIES.findIndex(({ key }) => key === category.key);
}

/** Returns the display order: the default categories, the user's own by name, then the fallback categories. */
export function sortCategories(categories: readonly Category[]): Category[] {
  return [...categories].sort(
    (left, right) => getDisplayRank(left) - getDisplayRank(right) || left.name.localeCompare(right.name),
  );
}

export const categorySchema = object({
  name: createTextSchema(MAX_CATEGORY_NAME_LENGTH).required('Enter a name'),
  kind: string().required().oneOf(TRANSACTION_TYPES),
  color: string()
    .matches(/^#[0-9a-f]{6}$/i, 'Choose a colour')
    .required('Choose a colour'),
  icon: string().oneOf(CATEGORY_ICONS, 'Choose an icon').required('Choose an icon'),
});
