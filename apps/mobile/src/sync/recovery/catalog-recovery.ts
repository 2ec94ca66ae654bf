import type { Category, MutationRequest } from '@expense-tracker/domain';
import { isEqual, pick } from 'es-toolkit';

import { type Comparison, pairRows } from './comparison';

const EDITABLE_CATEGORY_FIELDS = ['name', 'color', 'icon'] as const;

/** The default categories of a profile that was created again have new ids, but the same keys. */
function findSameCategory(categories: Category[], { id, key }: Category): Category | undefined {
  return categories.find((category) => category.id === id || (key !== null && category.key === key));
}

export function listCategoryWrites({ device, server, isDeviceAhead }: Comparison): MutationRequest[] {
  const updates: MutationRequest[] = [];
  const creations: MutationRequest[] = [];
  for (const category of device.categories.filter(({ id }) => !server.deletedIds.has(id))) {
    const serverCategory = findSameCategory(server.categories, category);
    const fields = pick(serverCategory && !isDeviceAhead ? serverCategory : category, EDITABLE_CATEGORY_FIELDS);
    if (serverCategory && !isEqual(fields, pick(serverCategory, EDITABLE_CATEGORY_FIELDS))) {
      updates.push({ type: 'updateCategory', payload: { ...fields, id: serverCategory.id } });
    }
    // The server merges a category into one of the same name, and then resolves the device's id to that one.
    if (serverCategory?.id !== category.id) {
      creations.push({ type: 'createCategory', payload: { ...fields, id: category.id, kind: category.kind } });
    }
  }
  return [...updates, ...creations];
}

export function listTagWrites({ device, server, isDeviceAhead }: Comparison): MutationRequest[] {
  const updates: MutationRequest[] = [];
  const creations: MutationRequest[] = [];
  for (const { deviceRow, serverRow } of pairRows(device.tags, server.tags, server.deletedIds)) {
    if (!serverRow) {
      creations.push({ type: 'createTag', payload: deviceRow });
    } else if (isDeviceAhead && deviceRow.name !== serverRow.name) {
      updates.push({ type: 'updateTag', payload: deviceRow });
    }
  }
  return [...updates, ...creations];
}

export function listBudgetWrites({ device, server, isDeviceAhead }: Comparison): MutationRequest[] {
  return pairRows(device.budgets, server.budgets, server.deletedIds)
    .filter(({ deviceRow, serverRow }) => !serverRow || (isDeviceAhead && !isEqual(deviceRow, serverRow)))
    .map(({ deviceRow }) => ({ type: 'setBudget', payload: deviceRow }));
}

export function listCatalogDeletions({ device, server, isDeviceAhead }: Comparison): MutationRequest[] {
  const isDeleted = ({ id }: { id: string }): boolean => device.deletedIds.has(id);
  const isDeletedDefault = (category: Category): boolean =>
    isDeviceAhead && category.key !== null && !findSameCategory(device.categories, category);
  const categories = server.categories.filter((category) => isDeleted(category) || isDeletedDefault(category));
  const tags = server.tags.filter(isDeleted);
  const budgets = server.budgets.filter(isDeleted);
  return [
    ...budgets.map(({ categoryId }): MutationRequest => ({ type: 'deleteBudget', payload: { categoryId } })),
    ...categories.map(({ id }): MutationRequest => ({ type: 'deleteCategory', payload: { id, replacementId: null } })),
    ...tags.map(({ id }): MutationRequest => ({ type: 'deleteTag', payload: { id } })),
  ];
}
