import {
  ApiError,
  type Category,
  type CategoryDeletion,
  type CategoryUpdate,
  DUPLICATE_NAME_MESSAGE,
  findDuplicateCategory,
  followReplacements,
  isFallbackCategory,
  resolveCategory,
} from '@expense-tracker/domain';

import type { WriteScope } from '../../database/scope';
import { deleteBudget } from '../budgets/budget-service';
import { reassignRuleCategory } from '../recurring/recurring-repository';
import {
  assertDeleted,
  insertTombstones,
  isDeleted,
  loadReplacementIds,
  resolveMergedId,
} from '../sync/tombstone-repository';
import { reassignCategory } from '../transactions/transaction-repository';
import { deleteCategoryRow, insertCategories, listCategories, updateCategoryRow } from './category-repository';

/** A category that another device has created under the same name absorbs this one. */
export async function createCategory(scope: WriteScope, category: Omit<Category, 'key'>): Promise<void> {
  const { id } = category;
  const categories = await listCategories(scope);
  if (categories.some((existing) => existing.id === id) || (await isDeleted(scope, { type: 'category', id }))) {
    return;
  }

  const duplicate = findDuplicateCategory(categories, category);
  if (duplicate) {
    await insertTombstones(scope, [{ type: 'category', id, replacementId: duplicate.id, isMerged: true }]);
  } else {
    await insertCategories(scope, [{ ...category, key: null }]);
  }
}

export async function updateCategory(scope: WriteScope, update: CategoryUpdate): Promise<void> {
  const id = await resolveMergedId(scope, { type: 'category', id: update.id });
  const categories = await listCategories(scope);
  const stored = categories.find((category) => category.id === id);
  if (!stored) {
    return assertDeleted(scope, { type: 'category', id });
  }

  const edited = { ...stored, ...update, id };
  if (findDuplicateCategory(categories, edited)) {
    throw new ApiError('conflict', DUPLICATE_NAME_MESSAGE);
  }
  await updateCategoryRow(scope, edited);
}

/** Moves the category's transactions and recurring rules to the replacement, and deletes its budget. */
export async function deleteCategory(scope: WriteScope, { id, replacementId }: CategoryDeletion): Promise<void> {
  const categories = await listCategories(scope);
  const stored = categories.find((category) => category.id === id);
  if (!stored) {
    return assertDeleted(scope, { type: 'category', id });
  }
  if (isFallbackCategory(stored)) {
    throw new ApiError('conflict', "This category can't be deleted");
  }

  // Another device may have deleted the replacement in the meantime.
  const currentReplacementId = replacementId && followReplacements(replacementId, await loadReplacementIds(scope));
  const remainingCategories = categories.filter((category) => category.id !== id);
  const replacement = resolveCategory(remainingCategories, currentReplacementId, stored.kind);

  await reassignCategory(scope, id, replacement.id);
  await reassignRuleCategory(scope, id, replacement.id);
  await deleteBudget(scope, { categoryId: id });
  await deleteCategoryRow(scope, id);
  await insertTombstones(scope, [{ type: 'category', id, replacementId: replacement.id }]);
}
