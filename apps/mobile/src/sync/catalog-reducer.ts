import { applyRuleUpdate, type Budget, type Mutation, toRecurringRule } from '@expense-tracker/domain';

import type { Catalog } from './replica-rows';

function addRow<Row extends { id: string }>(rows: Row[], newRow: Row): Row[] {
  return rows.some(({ id }) => id === newRow.id) ? rows : [...rows, newRow];
}

function updateRow<Row extends { id: string }>(rows: Row[], changes: NoInfer<Partial<Row>>): Row[] {
  return rows.map((row) => (row.id === changes.id ? { ...row, ...changes } : row));
}

function removeBudget(budgets: Budget[], categoryId: string | null): Budget[] {
  return budgets.filter((budget) => budget.categoryId !== categoryId);
}

/** Returns `catalog` with the provisional effect of `mutation`. Applying a mutation twice changes nothing more. */
export function reduceCatalog(catalog: Catalog, { type, payload }: Mutation): Catalog {
  const { categories, tags, budgets, recurringRules } = catalog;
  switch (type) {
    case 'createCategory':
      return { ...catalog, categories: addRow(categories, { ...payload, key: null }) };
    case 'updateCategory':
      return { ...catalog, categories: updateRow(categories, payload) };
    case 'deleteCategory':
      return {
        ...catalog,
        categories: categories.filter(({ id }) => id !== payload.id),
        budgets: removeBudget(budgets, payload.id),
      };
    case 'createTag':
      return { ...catalog, tags: addRow(tags, payload) };
    case 'updateTag':
      return { ...catalog, tags: updateRow(tags, payload) };
    case 'deleteTag':
      return { ...catalog, tags: tags.filter(({ id }) => id !== payload.id) };
    case 'setBudget': {
      const hasCategory = payload.categoryId === null || categories.some(({ id }) => id === payload.categoryId);
      return hasCategory ? { ...catalog, budgets: [...removeBudget(budgets, payload.categoryId), payload] } : catalog;
    }
    case 'deleteBudget':
      return { ...catalog, budgets: removeBudget(budgets, payload.categoryId) };
    case 'createRecurringRule':
      return { ...catalog, recurringRules: addRow(recurringRules, toRecurringRule(payload)) };
    case 'updateRecurringRule':
      return {
        ...catalog,
        recurringRules: recurringRules.map((rule) => (rule.id === payload.id ? applyRuleUpdate(rule, payload) : rule)),
      };
    case 'deleteRecurringRule':
      return { ...catalog, recurringRules: recurringRules.filter(({ id }) => id !== payload.id) };
    default:
      return catalog;
  }
}
