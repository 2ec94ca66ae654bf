import type { Period } from '../dates/period';
import { type ChartPoint, compareLargestFirst, sumAmounts, type TransactionReader } from './chart-point';

export type SpendingDimension = 'category' | 'tag';

/** `key` is a category id or a tag id. */
export type SpendingGroup = ChartPoint & { key: string };

/** One group's spending in each of several periods. `amount` is the sum of `points`. */
export type SpendingSeries = { key: string; amount: bigint; points: ChartPoint[] };

function buildSpendingFilter({ from, to }: Period, dimension: SpendingDimension, keys: string[]): ChartPoint['filter'] {
  switch (dimension) {
    case 'category':
      return { from, to, type: 'expense', categoryIds: keys };

    case 'tag':
      return { from, to, type: 'expense', tagIds: keys };
  }
}

/** An expense counts in full toward each of its tags. */
function sumSpending(
  reader: TransactionReader,
  { from, to }: Period,
  dimension: SpendingDimension,
): Map<string, bigint> {
  const amountsByKey = new Map<string, bigint>();
  function addAmount(key: string, amount: bigint): void {
    amountsByKey.set(key, (amountsByKey.get(key) ?? 0n) + amount);
  }

  for (const expense of reader.queryTransactions({ from, to, type: 'expense' })) {
    if (dimension === 'category') {
      addAmount(expense.categoryId, expense.homeMinorUnits);
    } else {
      expense.tagIds.forEach((tagId) => addAmount(tagId, expense.homeMinorUnits));
    }
  }
  return amountsByKey;
}

/** Returns the groups that have expenses in `period`, largest first. Refunds can make an amount negative. */
export function calculateSpendingGroups(
  reader: TransactionReader,
  period: Period,
  dimension: SpendingDimension,
): SpendingGroup[] {
  return [...sumSpending(reader, period, dimension)]
    .map(([key, amount]) => ({ key, amount, filter: buildSpendingFilter(period, dimension, [key]) }))
    .sort(compareLargestFirst);
}

/** Returns a series for each group that has expenses in any of `periods`, largest first. */
export function calculateSpendingSeries(
  reader: TransactionReader,
  periods: readonly Period[],
  dimension: SpendingDimension,
): SpendingSeries[] {
  const periodSums = periods.map((period) => ({ period, amountsByKey: sumSpending(reader, period, dimension) }));
  const keys = new Set(periodSums.flatMap(({ amountsByKey }) => [...amountsByKey.keys()]));

  function buildSeries(key: string): SpendingSeries {
    const filterKeys = [key];
    const points = periodSums.map(({ period, amountsByKey }) => ({
      amount: amountsByKey.get(key) ?? 0n,
      filter: buildSpendingFilter(period, dimension, filterKeys),
    }));
    return { key, amount: sumAmounts(points), points };
  }

  return [...keys].map(buildSeries).sort(compareLargestFirst);
}

/** Adds up category series period by period. Returns no points when `series` is empty. */
export function mergeCategorySeries(series: readonly SpendingSeries[]): ChartPoint[] {
  const categoryIds = series.map(({ key }) => key);
  return (series[0]?.points ?? []).map(({ filter }, index) => ({
    amount: sumAmounts(series.flatMap(({ points }) => points[index] ?? [])),
    filter: { ...filter, categoryIds },
  }));
}
