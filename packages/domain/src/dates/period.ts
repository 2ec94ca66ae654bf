import { addMonths, type CalendarDate, type CalendarMonth, countDaysBetween, toDateTime } from './calendar-date';

/** A range of calendar dates that includes both ends. */
export type Period = { from: CalendarDate; to: CalendarDate };

export type PeriodUnit = 'month' | 'quarter' | 'year';

/** Returns the month, quarter or year that contains `date`. */
export function getPeriod(date: CalendarDate, unit: PeriodUnit): Period {
  const dateTime = toDateTime(date);
  return { from: dateTime.startOf(unit).toISODate(), to: dateTime.endOf(unit).toISODate() };
}

export function getMonthPeriod(month: CalendarMonth): Period {
  const from = `${month}-01`;
  return { from, to: `${month}-${toDateTime(from).daysInMonth}` };
}

export function countPeriodDays({ from, to }: Period): number {
  return countDaysBetween(from, to) + 1;
}

/** Lists `monthCount` consecutive months in ascending order, ending with `lastMonth`. */
export function listTrailingMonths(lastMonth: CalendarMonth, monthCount: number): CalendarMonth[] {
  return Array.from({ length: monthCount }, (_, index) => addMonths(lastMonth, index - monthCount + 1));
}

export function isDateInPeriod(date: CalendarDate, { from, to }: Period): boolean {
  return date >= from && date <= to;
}
