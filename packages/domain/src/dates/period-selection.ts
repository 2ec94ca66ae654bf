import { addDays, type CalendarDate, countDaysBetween } from './calendar-date';
import { countPeriodDays, getPeriod, isDateInPeriod, type Period, type PeriodUnit } from './period';

/** The value of a period picker: a calendar month, quarter or year, or any range of dates. */
export type PeriodSelection = Period & { unit: PeriodUnit | 'custom' };

export function selectPeriod(date: CalendarDate, unit: PeriodUnit): PeriodSelection {
  return { ...getPeriod(date, unit), unit };
}

/** Returns the previous (−1) or next (1) period. A custom period moves by its own length. */
export function shiftPeriod(selection: PeriodSelection, direction: -1 | 1): PeriodSelection {
  const { from, to, unit } = selection;
  if (unit === 'custom') {
    const dayCount = direction * countPeriodDays(selection);
    return { from: addDays(from, dayCount), to: addDays(to, dayCount), unit };
  }
  return selectPeriod(addDays(direction === 1 ? to : from, direction), unit);
}

/** Returns the previous period. While `selection` is unfinished, it is cut to the number of days that have begun. */
export function getComparisonPeriod(selection: PeriodSelection, today: CalendarDate): PeriodSelection {
  const previous = shiftPeriod(selection, -1);
  if (!isDateInPeriod(today, selection)) {
    return previous;
  }
  const to = addDays(previous.from, countDaysBetween(selection.from, today));
  return to < previous.to ? { from: previous.from, to, unit: 'custom' } : previous;
}
