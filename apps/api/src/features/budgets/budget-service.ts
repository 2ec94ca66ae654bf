import { ApiError, type Budget, convertBudget } from '@expense-tracker/domain';

import type { WriteScope } from '../../database/scope';
import { listCategories } from '../categories/category-repository';
import { getLatestRateSnapshot } from '../rates/rate-repository';
import { assertDeleted, insertTombstones, isDeleted, resolveMergedId } from '../sync/tombstone-repository';
import { deleteBudgetRow, listBudgets, upsertBudget } from './budget-repository';

async function saveInHomeCurrency(scope: WriteScope, budgets: Budget[]): Promise<void> {
  const rateSnapshot = await getLatestRateSnapshot(scope);
  for (const budget of budgets) {
    await upsertBudget(scope, convertBudget(budget, scope.homeCurrency, rateSnapshot));
  }
}

export async function setBudget(scope: WriteScope, budget: Budget): Promise<void> {
  if (await isDeleted(scope, { type: 'budget', id: budget.id })) {
    return;
  }
  if (budget.categoryId === null) {
    return saveInHomeCurrency(scope, [budget]);
  }

  const categoryId = await resolveMergedId(scope, { type: 'category', id: budget.categoryId });
  const categories = await listCategories(scope);
  const category = categories.find(({ id }) => id === categoryId);
  if (!category) {
    return assertDeleted(scope, { type: 'category', id: categoryId });
  }
  if (category.kind !== 'expense') {
    throw new ApiError('invalid_request', 'Only an expense category can have a budget');
  }
  await saveInHomeCurrency(scope, [{ ...budget, categoryId }]);
}

export async function deleteBudget(scope: WriteScope, { categoryId }: Pick<Budget, 'categoryId'>): Promise<void> {
  const id = await deleteBudgetRow(scope, categoryId);
  if (id !== undefined) {
    await insertTombstones(scope, [{ type: 'budget', id }]);
  }
}

/** Converts every budget to `scope.homeCurrency` at the latest rate. */
export async function convertBudgets(scope: WriteScope): Promise<void> {
  await saveInHomeCurrency(scope, await listBudgets(scope));
}
