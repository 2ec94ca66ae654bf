import type { CalendarDate } from './calendar-date';

/** The name at index 0 is that of weekday 1. */
export const WEEKDAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

/** Returns 1 for Monday to 7 for Sunday. It runs for each row of a filter, where Luxon is too slow. */
export function getWeekday(date: CalendarDate): number {
  return new Date(date).getUTCDay() || WEEKDAY_NAMES.length;
}

export function getWeekdayName(weekday: number): string {
  const name = WEEKDAY_NAMES[weekday - 1];
  if (name === undefined) {
    throw new RangeError(`weekday must be an integer from 1 to 7, received ${weekday}`);
  }
  return name;
}
