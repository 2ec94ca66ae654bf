import type { Budget } from '@expense-tracker/domain';

import type { UserScope, WriteScope } from '../../database/scope';
import { isAfterPosition, START_POSITION } from '../sync/sync-position';

export function listBudgets(
  { databaseTransaction, userId }: UserScope,
  changedAfter = START_POSITION,
): Promise<Budget[]> {
  return databaseTransaction
    .selectFrom('budgets')
    .select(['id', 'categoryId', 'monthlyAmount', 'currency'])
    .where('userId', '=', userId)
    .where(isAfterPosition(changedAfter))
    .execute();
}

/** Updates the budget of `budget.categoryId`, which keeps its id, or inserts `budget` when there is none. */
export async function upsertBudget(
  { databaseTransaction, userId, version }: WriteScope,
  budget: Budget,
): Promise<void> {
  const { numUpdatedRows } = await databaseTransaction
    .updateTable('budgets')
    .set({ monthlyAmount: budget.monthlyAmount, currency: budget.currency, version })
    .where('userId', '=', userId)
    .where('categoryId', 'is not distinct from', budget.categoryId)
    .executeTakeFirst();
  if (numUpdatedRows === 0n) {
    await databaseTransaction
      .insertInto('budgets')
      .values({ ...budget, userId, version })
      .execute();
  }
}

/** Returns the id of the deleted budget, or undefined when `categoryId` had none. */
export async function deleteBudgetRow(
  { databaseTransaction, userId }: WriteScope,
  categoryId: string | null,
): Promise<string | undefined> {
  const budget = await databaseTransaction
    .deleteFrom('budgets')
    .where('userId', '=', userId)
    .where('categoryId', 'is not distinct from', categoryId)
    .returning('id')
    .executeTakeFirst();
  return budget?.id;
}
