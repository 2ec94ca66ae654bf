import type { Transaction } from '@expense-tracker/domain';
import { useMemo } from 'react';

import { useTransactionQuery } from '../history/use-transaction-query';

/** Returns the number of transactions that use a category or tag, or null while the history is being read. */
export type UsageCounter = (id: string) => number | null;

function countReferences(transactions: Transaction[]): Map<string, number> {
  const countsById = new Map<string, number>();
  for (const { categoryId, tagIds } of transactions) {
    for (const id of [categoryId, ...tagIds]) {
      countsById.set(id, (countsById.get(id) ?? 0) + 1);
    }
  }
  return countsById;
}

export function useUsageCounter(): UsageCounter {
  const { isComplete, transactions } = useTransactionQuery();
  const countsById = useMemo(() => countReferences(transactions), [transactions]);
  return (id) => (isComplete ? (countsById.get(id) ?? 0) : null);
}
