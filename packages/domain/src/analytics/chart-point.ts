import type { Period } from '../dates/period';
import type { IndexedTransaction } from '../transactions/indexed-transaction';
import type { TransactionFilter } from '../transactions/transaction-filter';

/**
 * An amount in home minor units, and the filter that selects its transactions. `amount` is their total when `filter`
 * has a type, and their net amount when it has none.
 */
export type ChartPoint = { amount: bigint; filter: TransactionFilter & Period };

/** Aggregates query one period at a time, so that a reader can leave other months unread. */
export type TransactionReader = { queryTransactions: (filter: TransactionFilter) => readonly IndexedTransaction[] };

export function sumAmounts(points: readonly { amount: bigint }[]): bigint {
  return points.reduce((sum, { amount }) => sum + amount, 0n);
}

export function compareLargestFirst(left: { amount: bigint }, right: { amount: bigint }): number {
  if (left.amount === right.amount) {
    return 0;
  }
  return left.amount < right.amount ? 1 : -1;
}
