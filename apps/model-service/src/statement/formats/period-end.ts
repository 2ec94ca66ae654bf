import { addDays, type CalendarDate, countDaysBetween } from '@expense-tracker/domain';
import { maxBy, uniq } from 'es-toolkit';

import type { DateOrder } from '../../readers/date-formats';
import { findDates } from '../../readers/dates';
import { countMatches, isMajority } from '../majority';

type PeriodEnd = { date: CalendarDate; isCertain: boolean };

const DAYS_PER_LEAP_YEAR = 366;
const MIN_BOUNDARY_GAP_DAYS = 62;
/** The period, the statement date and the due date lie this close to the last row. */
const MAX_HEADING_DISTANCE_DAYS = 62;
const HEADING_DATE_WEIGHT = 10;
const YEAR_PATTERN = /(?<![\d,#]|\d{3}-)(?:19[89]|20[0-4])\d(?![.,]?\d)/g;

/** Returns the day after which the rows pause longest, or the last row's day when they cover the whole year. */
function findLastDay(days: CalendarDate[]): CalendarDate {
  const sortedDays = uniq(days).sort();
  const gaps = sortedDays.map((day, index) => {
    const dayCount = countDaysBetween(day, sortedDays[(index + 1) % sortedDays.length] ?? day);
    return { day, dayCount: dayCount > 0 ? dayCount : dayCount + DAYS_PER_LEAP_YEAR };
  });
  const longestGap = maxBy(gaps, ({ dayCount }) => dayCount);
  if (longestGap && longestGap.dayCount >= MIN_BOUNDARY_GAP_DAYS) {
    return longestGap.day;
  }
  const isAscending = isMajority(days, (day, index) => day >= (days[index - 1] ?? day));
  return days.at(isAscending ? -1 : 0) ?? '';
}

/**
 * Returns the date of the last row of a statement whose rows have no year. `days` are their dates in a leap year. Every
 * row lies in the twelve months up to the result, which puts December before January.
 */
export function findPeriodEnd(days: CalendarDate[], heading: string, order: DateOrder, today: CalendarDate): PeriodEnd {
  const monthAndDay = findLastDay(days).slice('YYYY'.length).replace('-02-29', '-03-01');
  const headingDates = findDates(heading, { order }).map(({ date }) => date);
  const years = [...headingDates, ...(heading.match(YEAR_PATTERN) ?? [])].map((text) => Number.parseInt(text, 10));

  const scoreYear = (year: number): number => {
    const earliest = addDays(`${year}${monthAndDay}`, -MAX_HEADING_DISTANCE_DAYS);
    const latest = addDays(`${year}${monthAndDay}`, MAX_HEADING_DISTANCE_DAYS);
    const nearDateCount = countMatches(headingDates, (date) => date >= earliest && date <= latest);
    return HEADING_DATE_WEIGHT * nearDateCount + countMatches(years, (other) => other === year);
  };
  const year = maxBy(
    uniq([...years, ...years.flatMap((printedYear) => [printedYear - 1, printedYear + 1])]),
    scoreYear,
  );
  if (year !== undefined) {
    return { date: `${year}${monthAndDay}`, isCertain: true };
  }
  const currentYear = Number.parseInt(today, 10);
  const latestPastYear = `${currentYear}${monthAndDay}` <= today ? currentYear : currentYear - 1;
  return { date: `${latestPastYear}${monthAndDay}`, isCertain: false };
}
