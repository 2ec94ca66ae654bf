import { addDays, type CalendarDate } from '../dates/calendar-date';
import type { ChartPoint, TransactionReader } from './chart-point';

export const ACTIVITY_DAY_COUNT = 90;
const MAX_ACTIVITY_LEVEL = 4;

export type ActivityDay = ChartPoint & {
  date: CalendarDate;
  /** 0 without expenses; else the day's quartile among the days with some, so that an outlier hides no other day. */
  level: number;
};

/** Returns the spending of each of the last 90 days, oldest first and ending with `today`. */
export function calculateDailyActivity(reader: TransactionReader, today: CalendarDate): ActivityDay[] {
  const from = addDays(today, 1 - ACTIVITY_DAY_COUNT);
  const amountsByDate = new Map<CalendarDate, bigint>();
  for (const { date, homeMinorUnits } of reader.queryTransactions({ from, to: today, type: 'expense' })) {
    amountsByDate.set(date, (amountsByDate.get(date) ?? 0n) + homeMinorUnits);
  }
  const positiveAmounts = [...amountsByDate.values()].filter((amount) => amount > 0n);

  function getLevel(amount: bigint): number {
    const rank = positiveAmounts.filter((other) => other <= amount).length;
    return rank === 0 ? 1 : Math.ceil((MAX_ACTIVITY_LEVEL * rank) / positiveAmounts.length);
  }

  return Array.from({ length: ACTIVITY_DAY_COUNT }, (_, index) => {
    const date = addDays(from, index);
    const amount = amountsByDate.get(date);
    const level = amount === undefined ? 0 : getLevel(amount);
    return { date, level, amount: amount ?? 0n, filter: { from: date, to: date, type: 'expense' } };
  });
}
