import { addDays, getCalendarDate, normalizeText } from '@expense-tracker/domain';
import { range } from 'es-toolkit';

import { STATEMENT_LEXICONS } from '../../lexicon/statement';
import { type DateMatch, type DateOptions, END_OF_LEAP_YEAR, parseDate } from '../../readers/dates';
import { maskSpans } from '../../readers/text-span';

const MAX_CELL_LENGTH = 48;
// "T09:30:00.000Z", " 9:30 PM" or " 09:30:00 GMT+02:00".
const CLOCK_TIME = String.raw`(?:T|\b)\d{1,2}:\d{2}(?::\d{2}(?:[.,]\d+)?)?(?:\s?[AaPp]\.?[Mm]\b\.?)?`;
const TIME_ZONE = String.raw`(?:Z| (?:UTC|GMT|CES?T|[A-Z]{1,2}[SD]T)\b)?(?: ?[+-]\d{2}:?\d{2}\b)?`;
const TIME_PATTERN = new RegExp(`(?: at)? ?${CLOCK_TIME}${TIME_ZONE}`);

const SPREADSHEET_EPOCH = '1899-12-30';
const SPREADSHEET_SERIAL_PATTERN = /^[345]\d{4}(?:[.,]\d+)?$/;
// A date followed by a time in any notation: "2026-09-30-08.10.00".
const TIMESTAMP_PATTERN = /^(\d{1,4}[./-]\d{1,2}[./-]\d{2,4})[ T,_-]+\d.*/;
const UNIX_TIME_PATTERN = /^(1\d{9})(?:\d{3})?$/;

function getLetters(text: string): string {
  return normalizeText(text).replace(/[^\p{L}\p{N}]/gu, '');
}

const WEEKDAY_NAMES = new Set(
  Object.keys(STATEMENT_LEXICONS)
    .flatMap((locale) => (['long', 'short'] as const).map((weekday) => new Intl.DateTimeFormat(locale, { weekday })))
    .flatMap((format) => range(7).map((day) => getLetters(format.format(Date.UTC(2001, 0, day))))),
);

export function removeTime(cell: string): string {
  return cell.replace(TIME_PATTERN, '').replace(/\s+/g, ' ').trim();
}

/** Returns null unless `cell` holds one date and nothing else but a time and a weekday. */
export function readDateCell(cell: string, options: DateOptions = {}): DateMatch | null {
  if (cell.length > MAX_CELL_LENGTH || !/\p{Nd}/u.test(cell)) {
    return null;
  }
  const text = removeTime(cell);
  const match = parseDate(text, { latestYearlessDate: END_OF_LEAP_YEAR, ...options });
  if (!match) {
    return null;
  }
  // One letter can belong to the date: the Japanese "日" or the Russian "г.".
  const remainder = getLetters(maskSpans(text, [match]));
  return /^\p{L}?$/u.test(remainder) || WEEKDAY_NAMES.has(remainder.replace(/^[日일]/, '')) ? match : null;
}

export function isDateCell(cell: string): boolean {
  return readDateCell(cell) !== null;
}

/** Rewrites the numbers that are dates only under a date title: a spreadsheet serial, a Unix time and "260930". */
export function convertNumericDate(cell: string, timeZone: string): string {
  if (SPREADSHEET_SERIAL_PATTERN.test(cell)) {
    return addDays(SPREADSHEET_EPOCH, Number.parseInt(cell, 10));
  }
  const [, seconds] = UNIX_TIME_PATTERN.exec(cell) ?? [];
  if (seconds) {
    return getCalendarDate(new Date(Number(seconds) * 1000), timeZone);
  }
  return cell.replace(TIMESTAMP_PATTERN, '$1').replace(/^(\d{2})(\d{2})(\d{2})$/, '$1/$2/$3');
}
