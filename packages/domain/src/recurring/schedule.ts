import { addDays, type CalendarDate, toDateTime } from '../dates/calendar-date';

export const FREQUENCIES = ['weekly', 'monthly', 'quarterly', 'yearly'] as const;
export type Frequency = (typeof FREQUENCIES)[number];

export type Schedule = {
  frequency: Frequency;
  /** The date of the first occurrence that has not been created. */
  nextDate: CalendarDate;
  /** From 1 to 31. A shorter month uses its last day. A weekly schedule ignores it. */
  dayOfMonth: number;
};

const DAYS_PER_WEEK = 7;
const INTERVAL_MONTHS = { monthly: 1, quarterly: 3, yearly: 12 };

function setDayOfMonth(date: CalendarDate, dayOfMonth: number): CalendarDate {
  const dateTime = toDateTime(date);
  return dateTime.set({ day: Math.min(dayOfMonth, dateTime.daysInMonth) }).toISODate();
}

export function createSchedule(frequency: Frequency, nextDate: CalendarDate): Schedule {
  return { frequency, nextDate, dayOfMonth: toDateTime(nextDate).day };
}

/** Returns the date of the occurrence after the one on `date`. */
export function getFollowingDate({ frequency, dayOfMonth }: Schedule, date: CalendarDate): CalendarDate {
  if (frequency === 'weekly') {
    return addDays(date, DAYS_PER_WEEK);
  }
  return setDayOfMonth(toDateTime(date).plus({ months: INTERVAL_MONTHS[frequency] }).toISODate(), dayOfMonth);
}

/** Lists the dates from `schedule.nextDate` up to and including `endDate`. */
export function listOccurrenceDates(schedule: Schedule, endDate: CalendarDate): CalendarDate[] {
  const dates: CalendarDate[] = [];
  for (let date = schedule.nextDate; date <= endDate; date = getFollowingDate(schedule, date)) {
    dates.push(date);
  }
  return dates;
}

/** Returns `schedule` without its occurrences before `startDate`. */
export function skipDatesBefore(schedule: Schedule, startDate: CalendarDate): Schedule {
  let { nextDate } = schedule;
  while (nextDate < startDate) {
    nextDate = getFollowingDate(schedule, nextDate);
  }
  return { frequency: schedule.frequency, nextDate, dayOfMonth: schedule.dayOfMonth };
}

/** Returns the schedule that repeats a transaction of `date`. It has no past dates, so it never fills in history. */
export function createRepeatSchedule(frequency: Frequency, date: CalendarDate, today: CalendarDate): Schedule {
  return skipDatesBefore(createSchedule(frequency, date), date < today ? today : addDays(date, 1));
}

/** Keeps `dayOfMonth` while `nextDate` agrees with it, so that an edit in February does not turn day 31 into day 28. */
export function editSchedule(schedule: Schedule, frequency: Frequency, nextDate: CalendarDate): Schedule {
  const { dayOfMonth } = schedule;
  const keepsDayOfMonth = schedule.frequency !== 'weekly' && setDayOfMonth(nextDate, dayOfMonth) === nextDate;
  return keepsDayOfMonth ? { frequency, nextDate, dayOfMonth } : createSchedule(frequency, nextDate);
}
