import { type Category, getNameKey } from '@expense-tracker/domain';

import type { UserScope, WriteScope } from '../../database/scope';
import { isAfterPosition, START_POSITION } from '../sync/sync-position';

export function listCategories(
  { databaseTransaction, userId }: UserScope,
  changedAfter = START_POSITION,
): Promise<Category[]> {
  return databaseTransaction
    .selectFrom('categories')
    .select(['id', 'key', 'name', 'kind', 'color', 'icon'])
    .where('userId', '=', userId)
    .where(isAfterPosition(changedAfter))
    .execute();
}

export async function insertCategories(
  { databaseTransaction, userId, version }: WriteScope,
  categories: Category[],
): Promise<void> {
  await databaseTransaction
    .insertInto('categories')
    .values(categories.map((category) => ({ ...category, nameKey: getNameKey(category.name), userId, version })))
    .execute();
}

export async function updateCategoryRow(
  { databaseTransaction, userId, version }: WriteScope,
  { id, name, color, icon }: Category,
): Promise<void> {
  await databaseTransaction
    .updateTable('categories')
    .set({ name, nameKey: getNameKey(name), color, icon, version })
    .where('userId', '=', userId)
    .where('id', '=', id)
    .execute();
}

export async function deleteCategoryRow({ databaseTransaction, userId }: WriteScope, id: string): Promise<void> {
  await databaseTransaction.deleteFrom('categories').where('userId', '=', userId).where('id', '=', id).execute();
}
