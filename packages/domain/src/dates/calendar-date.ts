import { DateTime, type DateTimeMaybeValid } from 'luxon';

/** A calendar date as "YYYY-MM-DD". It is never an instant, and it sorts as text. */
export type CalendarDate = string;

/** A calendar month as "YYYY-MM". */
export type CalendarMonth = string;

export const MILLISECONDS_PER_DAY = 86_400_000;

// The time zone in which a date begins first.
const EARLIEST_TIME_ZONE = 'UTC+14';

const CALENDAR_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

/** Several times faster than `DateTime.fromISO`, which tries every ISO 8601 format. */
function parseDate(date: CalendarDate): DateTimeMaybeValid {
  if (!CALENDAR_DATE_PATTERN.test(date)) {
    return DateTime.invalid('date must have the format YYYY-MM-DD');
  }
  return DateTime.utc(Number(date.slice(0, 4)), Number(date.slice(5, 7)), Number(date.slice(8)));
}

/** Returns midnight UTC of `date`. Calendar arithmetic runs in UTC, which has no daylight saving. */
export function toDateTime(date: CalendarDate): DateTime<true> {
  const dateTime = parseDate(date);
  if (!dateTime.isValid) {
    throw new RangeError(`date must be a valid YYYY-MM-DD date, received "${date}"`);
  }
  return dateTime;
}

export function isCalendarDate(text: string): boolean {
  return parseDate(text).isValid;
}

/** Returns the date of `instant` in `timeZone`. The app omits `timeZone`: named zones are unreliable in Hermes. */
export function getCalendarDate(instant: Date, timeZone = 'system'): CalendarDate {
  const dateTime = DateTime.fromJSDate(instant, { zone: timeZone });
  if (!dateTime.isValid) {
    throw new RangeError(`instant and timeZone must be valid, received ${instant.getTime()} and "${timeZone}"`);
  }
  return dateTime.toISODate();
}

/** Returns the latest date on Earth. No device's today is later. */
export function getLatestToday(): CalendarDate {
  return getCalendarDate(new Date(), EARLIEST_TIME_ZONE);
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toDateTime(date).plus({ days: dayCount }).toISODate();
}

/** Returns `to` − `from` in days; negative when `to` is earlier. */
export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  return toDateTime(to).diff(toDateTime(from), 'days').days;
}

export function getMonth(date: CalendarDate): CalendarMonth {
  return date.slice(0, 'YYYY-MM'.length);
}

export function addMonths(month: CalendarMonth, monthCount: number): CalendarMonth {
  const firstDay = new Date(`${month}-01T00:00:00Z`);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return getMonth(firstDay.toISOString());
}
