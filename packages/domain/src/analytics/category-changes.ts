import type { Period } from '../dates/period';
import { compareLargestFirst, type TransactionReader } from './chart-point';
import { calculateSpendingSeries, type SpendingGroup } from './spending';
import { calculatePercentage } from './totals';

export type SpendingChange = SpendingGroup & {
  difference: bigint;
  /** Null when the previous amount is not positive. */
  percentChange: number | null;
};

/** Compares each category that has expenses in either period. The largest in `period` comes first. */
export function calculateCategoryChanges(
  reader: TransactionReader,
  period: Period,
  previousPeriod: Period,
): SpendingChange[] {
  return calculateSpendingSeries(reader, [period, previousPeriod], 'category')
    .flatMap(({ key, points: [current, previous] }) => {
      if (!current || !previous) {
        return [];
      }
      const difference = current.amount - previous.amount;
      return { ...current, key, difference, percentChange: calculatePercentage(difference, previous.amount) };
    })
    .sort(compareLargestFirst);
}
