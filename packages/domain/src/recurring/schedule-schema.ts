import { number, object, type ObjectSchema, string } from 'yup';

import { type CalendarDate, toDateTime } from '../dates/calendar-date';
import { isDateInPeriod, type Period } from '../dates/period';
import { calendarDateSchema } from '../validation/field-schemas';
import { FREQUENCIES, type Schedule } from './schedule';

/** A rule that was queued offline arrives with a past `nextDate`. The lower bound limits the rows that it creates. */
export function getNextDateRange(today: CalendarDate): Period {
  const dateTime = toDateTime(today);
  return { from: dateTime.minus({ years: 1 }).toISODate(), to: dateTime.plus({ years: 5 }).toISODate() };
}

export function createScheduleSchema(today: CalendarDate): ObjectSchema<Schedule> {
  const nextDateRange = getNextDateRange(today);
  return object({
    frequency: string().required('Choose how often it repeats').oneOf(FREQUENCIES, 'Choose how often it repeats'),
    nextDate: calendarDateSchema.test('range', 'Choose a next date within the coming five years', (date) =>
      isDateInPeriod(date, nextDateRange),
    ),
    dayOfMonth: number().required().integer().min(1).max(31),
  });
}
