import {
  addDays,
  type CalendarDate,
  countPeriodDays,
  type Period,
  TIME_UNITS,
  type TimeUnit,
  toDateTime,
} from '@expense-tracker/domain';
import { isEqual } from 'es-toolkit';
import type { DateTime, DurationLikeObject } from 'luxon';

import { UnclearQuestionError } from '../unclear-question-error';

/** A period as a question names it. A missing end is open, so `{}` is all time. */
export type NamedPeriod = Partial<Period> & {
  /** True when the question does not give the year: "March". */
  isYearInferred?: boolean;
};

export function toPeriod(start: DateTime, end: DateTime): Period {
  const [from, to] = [start.toISODate(), end.toISODate()];
  if (from === null || to === null || start.year < 1900 || from > to) {
    throw new UnclearQuestionError("I can't find those dates in the calendar. Which period do you mean?");
  }
  return { from, to };
}

/** Returns the `unit` that contains `dateTime`. A week starts on Monday. */
export function getUnitPeriod(dateTime: DateTime, unit: TimeUnit): Period {
  return toPeriod(dateTime.startOf(unit), dateTime.endOf(unit));
}

/** Returns the period of length `duration` that ends with `today`. */
export function getTrailingPeriod(today: DateTime, duration: DurationLikeObject): Period {
  return toPeriod(today.minus(duration).plus({ days: 1 }), today);
}

export function isClosedPeriod<Value extends Partial<Period>>(period: Value | undefined): period is Value & Period {
  return period?.from !== undefined && period.to !== undefined;
}

/** Returns the unit of which `period` is exactly one, if any. */
export function findPeriodUnit({ from, to }: Period): TimeUnit | undefined {
  return TIME_UNITS.find((unit) => isEqual(getUnitPeriod(toDateTime(from), unit), { from, to }));
}

/** Moves `period` by `duration`. A period that ends with a month still does. */
export function movePeriod({ from, to }: Period, duration: DurationLikeObject): Period {
  const start = toDateTime(from).plus(duration);
  return toPeriod(start, from === to ? start : toDateTime(addDays(to, 1)).plus(duration).minus({ days: 1 }));
}

/** Returns the period of the same length that ends on the day before `period`. */
export function getPrecedingPeriod(period: Period): Period {
  const { months } = toDateTime(addDays(period.to, 1)).diff(toDateTime(period.from), 'months');
  const hasWholeMonths = Number.isInteger(months) && toDateTime(period.from).day === 1;
  return movePeriod(period, hasWholeMonths ? { months: -months } : { days: -countPeriodDays(period) });
}

/** Moves `period` so that it starts in the year of `date`. */
export function moveToYear(period: Period, date: CalendarDate): Period {
  return movePeriod(period, { years: toDateTime(date).year - toDateTime(period.from).year });
}
