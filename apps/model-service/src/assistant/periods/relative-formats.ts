import type { DateTime } from 'luxon';

import { getTrailingPeriod, getUnitPeriod, toPeriod } from './named-period';
import { COUNT, parseCount, parseUnit, parseWeekday, type PeriodFormat, UNIT, WEEKDAY } from './period-words';

const RECENT_DAY_COUNT = 30;
const SATURDAY = 6;

function findLatestWeekday(latestDate: DateTime, weekday: number): DateTime {
  return latestDate.minus({ days: (latestDate.weekday - weekday + 7) % 7 });
}

/** Periods that are counted from today, in order of precedence. */
export const RELATIVE_FORMATS: PeriodFormat[] = [
  {
    pattern: '(?:of )?all time|ever|lifetime|since i (?:started|began|joined)|since the (?:start|beginning)(?! of)',
    readPeriod: () => ({}),
  },
  { pattern: 'day before yesterday', readPeriod: (_, today) => getUnitPeriod(today.minus({ days: 2 }), 'day') },
  { pattern: 'yesterday|last night', readPeriod: (_, today) => getUnitPeriod(today.minus({ days: 1 }), 'day') },
  {
    pattern: 'today|tonight|just now|this (?:morning|afternoon|evening)',
    readPeriod: (_, today) => getUnitPeriod(today, 'day'),
  },
  {
    pattern: `(${UNIT}) before last(?! ${UNIT})`,
    readPeriod: ([unit], today) => getUnitPeriod(today.minus({ [parseUnit(unit)]: 2 }), parseUnit(unit)),
  },
  {
    pattern: `(${COUNT}) (${UNIT})s? (?:ago|back)`,
    readPeriod: ([count, unit], today) =>
      getUnitPeriod(today.minus({ [parseUnit(unit)]: parseCount(count) }), parseUnit(unit)),
  },
  {
    pattern: `(${WEEKDAY}) (?:of )?(this|last) week`,
    readPeriod: ([weekday, modifier], today) => {
      const monday = today.startOf('week').minus({ weeks: modifier === 'last' ? 1 : 0 });
      return getUnitPeriod(monday.plus({ days: parseWeekday(weekday) - 1 }), 'day');
    },
  },
  {
    pattern: `(?:last|past|previous|prior|recent) (${COUNT}) (${UNIT})s?`,
    readPeriod: ([count, unit], today) => getTrailingPeriod(today, { [parseUnit(unit)]: parseCount(count) }),
  },
  {
    pattern: `(?:last|past|previous) (?:(${COUNT}) )?(?:full|complete|whole|calendar) (${UNIT})s?`,
    readPeriod: ([count, unit], today) => {
      const end = today.startOf(parseUnit(unit));
      return toPeriod(end.minus({ [parseUnit(unit)]: parseCount(count) }), end.minus({ days: 1 }));
    },
  },
  { pattern: '(?:last|past) fortnight', readPeriod: (_, today) => getTrailingPeriod(today, { weeks: 2 }) },
  {
    // "The last month" ends today, while "last month" is a calendar month.
    pattern: `(?:the last|(?:this )?past) (${UNIT})`,
    readPeriod: ([unit], today) => getTrailingPeriod(today, { [parseUnit(unit)]: 1 }),
  },
  {
    pattern: `(?:last|previous|prior) (${UNIT})(?:(?<!the last ${UNIT})s)?`,
    readPeriod: ([unit], today) => getUnitPeriod(today.minus({ [parseUnit(unit)]: 1 }), parseUnit(unit)),
  },
  {
    pattern: `(?:this )?(${UNIT}) to date`,
    readPeriod: ([unit], today) => toPeriod(today.startOf(parseUnit(unit)), today),
  },
  { pattern: 'ytd', readPeriod: (_, today) => toPeriod(today.startOf('year'), today) },
  { pattern: 'current(?= (?:spending|expenses))', readPeriod: (_, today) => getUnitPeriod(today, 'month') },
  { pattern: 'mtd', readPeriod: (_, today) => toPeriod(today.startOf('month'), today) },
  {
    // this month; for the year; but not "day of the week" or "for the month before"
    pattern: `(?:this|current|the whole(?= ${UNIT}$)|(?<=(?:for|(?:start|beginning|expenses?|purchases?|transactions?) of) )the)(?: calendar)? (${UNIT})s?(?<!the ${UNIT}s)(?!(?<=the ${UNIT}) (?:of|before))`,
    readPeriod: ([unit], today) => getUnitPeriod(today, parseUnit(unit)),
  },
  {
    pattern: '(last|this past|past|this|the) weekend',
    readPeriod: ([modifier], today) => {
      const saturday = findLatestWeekday(modifier === 'last' ? today.startOf('week') : today, SATURDAY);
      return toPeriod(saturday, saturday.plus({ days: 1 }));
    },
  },
  {
    pattern: String.raw`(?<!\b(?:a|each|every|per|black|average|typical) )(?:(last|this past|this) )?(${WEEKDAY})`,
    readPeriod: ([modifier, weekday], today) => {
      const latestDate = modifier === 'last' ? today.minus({ days: 1 }) : today;
      return getUnitPeriod(findLatestWeekday(latestDate, parseWeekday(weekday)), 'day');
    },
  },
  {
    pattern: '(?<!most )recently|lately|these days|of late|(?<!most )recent(?= (?:spending|income|earnings))',
    readPeriod: (_, today) => getTrailingPeriod(today, { days: RECENT_DAY_COUNT }),
  },
];
