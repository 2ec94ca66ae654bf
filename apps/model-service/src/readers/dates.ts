import { type CalendarDate, normalizeDigits } from '@expense-tracker/domain';
import { DateTime } from 'luxon';

import {
  CELL_FORMATS,
  type DateFormat,
  type DateOrder,
  type DateReading,
  FORMATS_WITH_YEAR,
  FORMATS_WITHOUT_YEAR,
} from './date-formats';
import { maskSpans, type TextSpan } from './text-span';

export type DateMatch = TextSpan & {
  date: CalendarDate;
  /** The other valid interpretations, such as 2026-02-10 for "02/10/2026" read day first. */
  alternatives: CalendarDate[];
  hasYear: boolean;
};

export type DateOptions = {
  /** The preferred interpretation of "02/10/26"; day first when omitted. See `inferDateOrder`. */
  order?: DateOrder | null;
  /** Enables dates without a year, each read as its latest occurrence up to this date. */
  latestYearlessDate?: CalendarDate;
  /** Reads a two-digit year from 43 as a Thai year: "69" is 2569, which is 2026. "2569" needs no option. */
  usesBuddhistYears?: boolean;
};

type ResolvedReading = DateReading & { date: CalendarDate };
type WrittenDate = TextSpan & { readings: ResolvedReading[] };

const BUDDHIST_YEAR_OFFSET = 543;
const TAIWANESE_YEAR_OFFSET = 1911;
const BUDDHIST_CENTURY = 2500;
const FIRST_SHORT_BUDDHIST_YEAR = 43;
const FIRST_SHORT_YEAR_OF_1900S = 80;

function toGregorianYear(yearText: string, { usesBuddhistYears }: DateOptions): number {
  const year = Number(yearText);
  if (yearText.length === 4) {
    return year >= BUDDHIST_CENTURY ? year - BUDDHIST_YEAR_OFFSET : year;
  }
  if (yearText.length === 3) {
    return year + TAIWANESE_YEAR_OFFSET;
  }
  if (usesBuddhistYears && year >= FIRST_SHORT_BUDDHIST_YEAR) {
    return BUDDHIST_CENTURY + year - BUDDHIST_YEAR_OFFSET;
  }
  return year + (year >= FIRST_SHORT_YEAR_OF_1900S ? 1900 : 2000);
}

function toCalendarDate({ yearText, month, day }: DateReading, options: DateOptions): CalendarDate | null {
  if (yearText !== undefined) {
    return DateTime.utc(toGregorianYear(yearText, options), month, day).toISODate();
  }
  const { latestYearlessDate = '' } = options;
  const latestYear = Number(latestYearlessDate.slice(0, 'YYYY'.length));
  const dates = [latestYear, latestYear - 1].map((year) => DateTime.utc(year, month, day).toISODate());
  return dates.find((date) => date !== null && date <= latestYearlessDate) ?? null;
}

function matchFormat(text: string, { pattern, getReadings }: DateFormat, options: DateOptions): WrittenDate[] {
  const writtenDates: WrittenDate[] = [];
  pattern.lastIndex = 0;
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
    const readings = getReadings(match.groups ?? {}).flatMap((reading) => {
      const date = toCalendarDate(reading, options);
      return date ? [{ ...reading, date }] : [];
    });
    if (readings.length > 0) {
      writtenDates.push({ start: match.index, end: pattern.lastIndex, readings });
    } else {
      // An invalid match can overlap a date: "17 vom 12" in "Nr. 17 vom 12. Mai 2026".
      const [firstCharacter = ' '] = match[0];
      pattern.lastIndex = match.index + firstCharacter.length;
    }
  }
  return writtenDates;
}

function findWrittenDates(text: string, formats: readonly DateFormat[], options: DateOptions): WrittenDate[] {
  let writtenDates: WrittenDate[] = [];
  let remainingText = normalizeDigits(text);
  for (const format of formats) {
    if (!/\d/.test(remainingText)) {
      break;
    }
    const matches = matchFormat(remainingText, format, options);
    if (matches.length > 0) {
      writtenDates = writtenDates.concat(matches);
      remainingText = maskSpans(remainingText, matches);
    }
  }
  return writtenDates.sort((first, second) => first.start - second.start);
}

function getTextFormats({ latestYearlessDate }: DateOptions): readonly DateFormat[] {
  return latestYearlessDate ? [...FORMATS_WITH_YEAR, ...FORMATS_WITHOUT_YEAR] : FORMATS_WITH_YEAR;
}

function selectReadings(writtenDates: WrittenDate[], options: DateOptions): DateMatch[] {
  return writtenDates.flatMap(({ start, end, readings }) => {
    const selected = readings.find(({ order }) => order === options.order) ?? readings[0];
    if (!selected) {
      return [];
    }
    const alternatives = [...new Set(readings.map(({ date }) => date))].filter((date) => date !== selected.date);
    return [{ start, end, date: selected.date, alternatives, hasYear: selected.yearText !== undefined }];
  });
}

/** Finds the valid dates of `text`, written in digits or with a month name of any supported language. */
export function findDates(text: string, options: DateOptions = {}): DateMatch[] {
  return selectReadings(findWrittenDates(text, getTextFormats(options), options), options);
}

/** Returns the first date of a table cell, which may also be written without separators: "20261002". */
export function parseDate(text: string, options: DateOptions = {}): DateMatch | null {
  const formats = [...CELL_FORMATS, ...getTextFormats(options)];
  return selectReadings(findWrittenDates(text, formats, options), options)[0] ?? null;
}

/** Until its year is known, a date without one is read in this leap year, in which every day is valid. */
export const END_OF_LEAP_YEAR = '2000-12-31';

/**
 * Returns the order in which most numeric dates of a document are valid, or null when day first and month first tie.
 * "26/10/02" is valid both day first and year first, so year first needs a strict majority.
 */
export function inferDateOrder(texts: readonly string[]): DateOrder | null {
  const options = { latestYearlessDate: END_OF_LEAP_YEAR };
  const formats = [...CELL_FORMATS, ...getTextFormats(options)];
  const readings = texts.flatMap((text) => findWrittenDates(text, formats, options)).flatMap((date) => date.readings);
  const counts: Record<DateOrder, number> = { dayFirst: 0, monthFirst: 0, yearFirst: 0 };
  for (const { order } of readings) {
    if (order) {
      counts[order] += 1;
    }
  }
  if (counts.yearFirst > Math.max(counts.dayFirst, counts.monthFirst)) {
    return 'yearFirst';
  }
  if (counts.dayFirst === counts.monthFirst) {
    return null;
  }
  return counts.dayFirst > counts.monthFirst ? 'dayFirst' : 'monthFirst';
}
