import { addDays, type CalendarDate, getMonth, toDateTime } from './calendar-date';
import {
  countPeriodDays,
  getMonthPeriod,
  isDateInPeriod,
  listTrailingMonths,
  type Period,
  type PeriodUnit,
} from './period';
import type { PeriodSelection } from './period-selection';

export type TrendUnit = 'day' | 'week' | PeriodUnit;

/** The consecutive periods along a chart's time axis, oldest first. */
export type TrendAxis = { unit: TrendUnit; periods: Period[] };

const TREND_MONTH_COUNTS: Record<PeriodUnit, number> = { month: 6, quarter: 6, year: 12 };

// Each limit keeps an axis to about 12 periods. A longer range is split into years.
const CUSTOM_TREND_UNITS: { unit: TrendUnit; maxDayCount: number }[] = [
  { unit: 'day', maxDayCount: 14 },
  { unit: 'week', maxDayCount: 84 },
  { unit: 'month', maxDayCount: 366 },
  { unit: 'quarter', maxDayCount: 3 * 366 },
];

/** Weeks count from the first day of `period`. Other units follow the calendar, and are cut at both ends. */
function splitPeriod(period: Period, unit: TrendUnit): Period[] {
  const periods: Period[] = [];
  let { from } = period;
  while (from <= period.to) {
    const unitEnd = unit === 'week' ? addDays(from, 6) : toDateTime(from).endOf(unit).toISODate();
    periods.push({ from, to: unitEnd < period.to ? unitEnd : period.to });
    from = addDays(unitEnd, 1);
  }
  return periods;
}

/** A calendar period is shown among the months that lead up to its end, or to `today`. A custom one is subdivided. */
export function getTrendAxis(selection: PeriodSelection, today: CalendarDate): TrendAxis {
  if (selection.unit === 'custom') {
    const dayCount = countPeriodDays(selection);
    const unit = CUSTOM_TREND_UNITS.find(({ maxDayCount }) => dayCount <= maxDayCount)?.unit ?? 'year';
    return { unit, periods: splitPeriod(selection, unit) };
  }
  const lastMonth = getMonth(isDateInPeriod(today, selection) ? today : selection.to);
  const months = listTrailingMonths(lastMonth, TREND_MONTH_COUNTS[selection.unit]);
  return { unit: 'month', periods: months.map(getMonthPeriod) };
}
