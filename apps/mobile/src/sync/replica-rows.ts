import type { PullResponse, Tombstone } from '@expense-tracker/domain';

/** The synced rows other than transactions. There are few of them, so they are stored and loaded together. */
export type Catalog = Pick<PullResponse, 'categories' | 'tags' | 'budgets' | 'recurringRules'>;

type MergedPages = Pick<PullResponse, 'transactions' | 'tombstones'> & { deletedTransactionIds: string[] };

export const EMPTY_CATALOG: Catalog = { categories: [], tags: [], budgets: [], recurringRules: [] };

function listDeletedIds({ tombstones }: PullResponse, type: Tombstone['type']): string[] {
  return tombstones.filter((tombstone) => tombstone.type === type).map(({ id }) => id);
}

/** Returns `rows` with the last version of each id, and without `deletedIds`. */
export function mergeRows<Row extends { id: string }>(rows: Row[], deletedIds: string[]): Row[] {
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  for (const id of deletedIds) {
    rowsById.delete(id);
  }
  return [...rowsById.values()];
}

/** `transactions` has the last version of each transaction that none of `pages` deletes. */
export function mergePages(pages: PullResponse[]): MergedPages {
  const allVersions = pages.flatMap(({ transactions }) => transactions);
  const deletedTransactionIds = pages.flatMap((page) => listDeletedIds(page, 'transaction'));
  return {
    transactions: mergeRows(allVersions, deletedTransactionIds),
    deletedTransactionIds,
    tombstones: pages.flatMap(({ tombstones }) => tombstones),
  };
}

export function mergeCatalog(catalog: Catalog, page: PullResponse): Catalog {
  return {
    categories: mergeRows([...catalog.categories, ...page.categories], listDeletedIds(page, 'category')),
    tags: mergeRows([...catalog.tags, ...page.tags], listDeletedIds(page, 'tag')),
    budgets: mergeRows([...catalog.budgets, ...page.budgets], listDeletedIds(page, 'budget')),
    recurringRules: mergeRows([...catalog.recurringRules, ...page.recurringRules], listDeletedIds(page, 'rule')),
  };
}
