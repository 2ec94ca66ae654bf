import { addMonths, type CalendarMonth } from '../dates/calendar-date';
import { getMonthPeriod, listTrailingMonths } from '../dates/period';
import { type ChartPoint, compareLargestFirst, type TransactionReader } from './chart-point';
import type { SpendingSeries } from './spending';

export const MERCHANT_TREND_MONTH_COUNT = 12;

/** `filter` selects the expenses of all 12 months. `name` is the shortest spelling, which has no branch number. */
export type MerchantTrend = SpendingSeries & ChartPoint & { name: string; transactionCount: number };

/** Returns each merchant's spending in the 12 months that end with `lastMonth`, largest total first. */
export function calculateMerchantTrends(reader: TransactionReader, lastMonth: CalendarMonth): MerchantTrend[] {
  const periods = listTrailingMonths(lastMonth, MERCHANT_TREND_MONTH_COUNT).map(getMonthPeriod);
  const firstDate = getMonthPeriod(addMonths(lastMonth, 1 - MERCHANT_TREND_MONTH_COUNT)).from;
  const lastDate = getMonthPeriod(lastMonth).to;
  const trendsByKey = new Map<string, MerchantTrend>();

  function addTrend(key: string, name: string): MerchantTrend {
    const merchantKeys = [key];
    const trend: MerchantTrend = {
      key,
      name,
      amount: 0n,
      transactionCount: 0,
      filter: { from: firstDate, to: lastDate, type: 'expense', merchantKeys },
      points: periods.map(({ from, to }) => ({ amount: 0n, filter: { from, to, type: 'expense', merchantKeys } })),
    };
    trendsByKey.set(key, trend);
    return trend;
  }

  periods.forEach(({ from, to }, index) => {
    for (const { merchant, merchantKey, homeMinorUnits } of reader.queryTransactions({ from, to, type: 'expense' })) {
      const trend = trendsByKey.get(merchantKey) ?? addTrend(merchantKey, merchant);
      const point = trend.points[index];
      if (point) {
        point.amount += homeMinorUnits;
      }
      trend.amount += homeMinorUnits;
      trend.transactionCount += 1;
      if (merchant.length < trend.name.length) {
        trend.name = merchant;
      }
    }
  });
  return [...trendsByKey.values()].filter(({ key }) => key !== '').sort(compareLargestFirst);
}
