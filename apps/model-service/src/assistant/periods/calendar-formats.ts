import { type Period, toDateTime } from '@expense-tracker/domain';
import { DateTime } from 'luxon';

import { getTimeZoneCountry } from '../../country/time-zone-country';
import { findWrittenDates } from '../../sentence/tokens/written-dates';
import { getUnitPeriod, type NamedPeriod, toPeriod } from './named-period';
import { MONTH, parseMonth, type PeriodFormat } from './period-words';

// DAY, MODIFIER and YEAR have one capture group each.
const DAY = String.raw`(\d{1,2}|first|second|third|fourth)(?:st|nd|rd|th)?`;
const MODIFIER = '(?:(last|this past|this) )?';
const YEAR = String.raw`(?:(?: ,| of| in)? ((?:19|20)\d\d|last year|this year|the year))?`;
const DAY_RANGE = `(?:between (?:the )?${DAY} and (?:the )?|${DAY}(?:-| (?:to|through|until) (?:the )?))${DAY}`;

const ORDINALS = ['first|1st|1', 'second|2nd|2', 'third|3rd|3', 'fourth|4th|4|last|final'].map((list) =>
  list.split('|'),
);
const NORTHERN_SEASON_MONTHS: Record<string, number> = { spring: 3, summer: 6, autumn: 9, fall: 9, winter: 12 };
const SOUTHERN_COUNTRIES = new Set(['AR', 'AU', 'BO', 'BR', 'CL', 'NZ', 'PE', 'PY', 'UY', 'ZA']);
// Each key is a pattern.
const HOLIDAYS: Record<string, [month: number, day: number]> = {
  'new years? day|(?<=since (?:the )?)new years?(?! eve)': [1, 1],
  'valentines day': [2, 14],
  'christmas eve': [12, 24],
  'christmas day|(?<=(?:since|before|after|until) )christmas': [12, 25],
  'boxing day': [12, 26],
  'new years? eve': [12, 31],
};

function parseOrdinal(text = ''): number {
  return ORDINALS.findIndex((spellings) => spellings.includes(text)) + 1 || Number(text);
}

function getDays(year: number, month: number, firstDay: number, lastDay = firstDay): Period {
  return toPeriod(DateTime.utc(year, month, firstDay), DateTime.utc(year, month, lastDay));
}

function getMonths(year: number, firstMonth: number, monthCount: number): Period {
  const start = DateTime.utc(year, firstMonth);
  return toPeriod(start, start.plus({ months: monthCount }).minus({ days: 1 }));
}

/** Without a year, selects the latest occurrence that has begun, or after "last" the latest that has ended. */
function selectYear(yearText: string | undefined, today: DateTime, getPeriod: (year: number) => Period): NamedPeriod {
  if (yearText?.endsWith('year')) {
    return getPeriod(yearText === 'last year' ? today.year - 1 : today.year);
  }
  if (Number(yearText)) {
    return getPeriod(Number(yearText));
  }
  const requiredEnd = yearText === 'last' || yearText === 'this past' ? 'to' : 'from';
  let { year } = today;
  while (toDateTime(getPeriod(year)[requiredEnd]) > today) {
    year -= 1;
  }
  return { ...getPeriod(year), isYearInferred: yearText === undefined };
}

/** Periods that are named by their position in the calendar, in order of precedence. */
export const CALENDAR_FORMATS: PeriodFormat[] = [
  {
    // 2026-03-05; 5/3; 5.3.2026
    pattern: String.raw`(\d{4}-\d\d-\d\d|\d\d?/\d\d?(?:/\d{2,4})?|\d\d?[.-]\d\d?[.-]\d{2,4})`,
    readPeriod: ([text = ''], _, context) => {
      const date = findWrittenDates(text, 'en', { ...context, businessName: '', merchants: [] })[0]?.date?.value;
      return date === undefined ? null : { from: date, to: date };
    },
  },
  {
    pattern: String.raw`(20\d\d)-(\d\d)(?!-)`,
    readPeriod: ([year, month]) => getMonths(Number(year), Number(month), 1),
  },
  {
    // 1 to 15 March
    pattern: `(?<!${MONTH} )${DAY_RANGE} (?:of )?(${MONTH})${YEAR}`,
    readPeriod: ([dayAfterBetween, firstDay = dayAfterBetween, lastDay, month, yearText], today) =>
      selectYear(yearText, today, (year) =>
        getDays(year, parseMonth(month), parseOrdinal(firstDay), parseOrdinal(lastDay)),
      ),
  },
  {
    // March 1-15; between March 1 and 15
    pattern: `(${MONTH}) ${DAY}(?:-| (?:to|through|until|(?<=between \\w+ \\w+ )and) (?:the )?)${DAY}(?! (?:of )?${MONTH}\\b)${YEAR}`,
    readPeriod: ([month, firstDay, lastDay, yearText], today) =>
      selectYear(yearText, today, (year) =>
        getDays(year, parseMonth(month), parseOrdinal(firstDay), parseOrdinal(lastDay)),
      ),
  },
  {
    pattern: `(?<!(?:over|under|above|below|than|top) )${DAY} (?:of )?(${MONTH})${YEAR}`,
    readPeriod: ([day, month, yearText], today) =>
      selectYear(yearText, today, (year) => getDays(year, parseMonth(month), parseOrdinal(day))),
  },
  {
    pattern: String.raw`(${MONTH}) (?:the )?${DAY}(?! (?:most|\w+est)\b)${YEAR}`,
    readPeriod: ([month, day, yearText], today) =>
      selectYear(yearText, today, (year) => getDays(year, parseMonth(month), parseOrdinal(day))),
  },
  {
    pattern: `${DAY} of (this|the|last) month`,
    readPeriod: ([day, modifier], today) => {
      const { year, month } = today.minus({ months: modifier === 'last' ? 1 : 0 });
      return getDays(year, month, parseOrdinal(day));
    },
  },
  {
    pattern: `(?:month of )?${MODIFIER}(?!(?<!in )may (?:i|we)\\b)(${MONTH})${YEAR}`,
    readPeriod: ([modifier, month, yearText], today) =>
      selectYear(yearText ?? modifier, today, (year) => getMonths(year, parseMonth(month), 1)),
  },
  {
    pattern: String.raw`(?:(20\d\d) )?(?:q([1-4])|(first|second|third|fourth|1st|2nd|3rd|4th|final|last(?= quarter of)) quarter)${YEAR}`,
    readPeriod: ([leadingYear, digit, ordinal = digit, yearText = leadingYear], today) =>
      selectYear(yearText, today, (year) => getMonths(year, parseOrdinal(ordinal) * 3 - 2, 3)),
  },
  {
    pattern: String.raw`(?:h([12])|(first|second|1st|2nd) half(?= of (?:\d{4}|\w+ year)))${YEAR}`,
    readPeriod: ([digit, ordinal = digit, yearText], today) =>
      selectYear(yearText, today, (year) => getMonths(year, parseOrdinal(ordinal) * 6 - 5, 6)),
  },
  {
    // "Fall" alone is a verb, and "spring break" has no fixed dates.
    pattern: `${MODIFIER}(spring|summer|autumn|winter|(?<=(?:last|this|past|the|in) )fall)(?! (?:break|holidays?|term|semester))${YEAR}`,
    readPeriod: ([modifier, season = '', yearText], today, { timeZone }) => {
      const monthOffset = SOUTHERN_COUNTRIES.has(getTimeZoneCountry(timeZone) ?? '') ? 6 : 0;
      const firstMonth = ((NORTHERN_SEASON_MONTHS[season] ?? 0) + monthOffset) % 12 || 12;
      return selectYear(yearText ?? modifier, today, (year) => getMonths(year, firstMonth, 3));
    },
  },
  ...Object.entries(HOLIDAYS).map(([name, [month, day]]): PeriodFormat => ({
    pattern: `${MODIFIER}(?:${name})${YEAR}`,
    readPeriod: ([modifier, yearText], today) =>
      selectYear(yearText ?? modifier, today, (year) => getDays(year, month, day)),
  })),
  {
    // on the 7th; but not "the 2nd largest"
    pattern: String.raw`(?<=(?:on|for|date of|since|from|to|until|before|after|between|and) the )(\d\d?)(?:st|nd|rd|th)(?! (?:week|half|most|\w+est)\b)`,
    readPeriod: ([day], today) => {
      const { year, month } = today.minus({ months: Number(day) > today.day ? 1 : 0 });
      return getDays(year, month, Number(day));
    },
  },
  {
    // 2026; but not "over 2020" or "2020 dollars"
    pattern: String.raw`(?<!(?:over|under|above|below|least|most|exactly) )(?:(?<=the )year )?(20(?!00)[0-3]\d)(?! (?:dollars|euros|pounds|or more|or less))`,
    readPeriod: ([year]) => getUnitPeriod(DateTime.utc(Number(year)), 'year'),
  },
];
