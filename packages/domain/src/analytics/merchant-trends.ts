import { addMonths, type CalendarMonth } from '../dates/calendar-date';
import { getMonthPeriod, listTrailingMonths, type Period } from '../dates/period';
import type { ChartPoint, TransactionReader } from './chart-point';
import { calculateSpendingSeries, type SpendingSeries } from './spending';

export const MERCHANT_TREND_MONTH_COUNT = 12;

/** `filter` selects the merchant's expenses of all 12 months. */
export type MerchantTrend = SpendingSeries & ChartPoint & { name: string };

/** Maps each merchant key to its shortest spelling in `period`, which is the one without a branch number. */
function findMerchantNames(reader: TransactionReader, period: Period): Map<string, string> {
  const namesByKey = new Map<string, string>();
  for (const { merchant, merchantKey } of reader.queryTransactions({ ...period, type: 'expense' })) {
    if (merchant.length < (namesByKey.get(merchantKey)?.length ?? Infinity)) {
      namesByKey.set(merchantKey, merchant);
    }
  }
  return namesByKey;
}

/** Returns each merchant's spending in the 12 months that end with `lastMonth`, largest total first. */
export function calculateMerchantTrends(reader: TransactionReader, lastMonth: CalendarMonth): MerchantTrend[] {
  const periods = listTrailingMonths(lastMonth, MERCHANT_TREND_MONTH_COUNT).map(getMonthPeriod);
  const { from } = getMonthPeriod(addMonths(lastMonth, 1 - MERCHANT_TREND_MONTH_COUNT));
  const { to } = getMonthPeriod(lastMonth);
  const namesByKey = findMerchantNames(reader, { from, to });
  return calculateSpendingSeries(reader, periods, 'merchant').map(({ key, amount, points }) => ({
    key,
    amount,
    points,
    name: namesByKey.get(key) ?? key,
    filter: { from, to, type: 'expense', merchantKeys: [key] },
  }));
}
