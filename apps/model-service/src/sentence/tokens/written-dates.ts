import { type CalendarDate, countDaysBetween, type ExtractionContext, normalizeText } from '@expense-tracker/domain';
import { memoize } from 'es-toolkit';
import { Info } from 'luxon';

import { getCountryDateOrder } from '../../country/date-order';
import { getTimeZoneCountry } from '../../country/time-zone-country';
import { type Language, SENTENCE_LEXICONS } from '../../lexicon/sentence';
import { findCurrencies } from '../../readers/currencies';
import type { DateOrder } from '../../readers/date-formats';
import { type DateMatch, type DateOptions, findDates } from '../../readers/dates';
import { maskSpans, type TextSpan } from '../../readers/text-span';
import { CONFIDENCE, createToken, MASK, type Scored, type Token } from './token';
import { addEnglishFallback } from './vocabulary';
import { findSpans } from './words';

// A message usually reports a recent transaction, which decides between the two readings of "12/03".
const RECENT_DAY_COUNT = 60;
const MAX_ABBREVIATION_LENGTH = 4;
const MAX_YEAR_DISTANCE = 10;

const getMonthNames = memoize((language: Language) =>
  addEnglishFallback(language).flatMap((locale) => Info.months('long', { locale }).map(normalizeText)),
);

/** The date reader knows the months of many languages, in which "out", "set" and "ago" are abbreviations. */
function findOtherWords(text: string, language: Language): TextSpan[] {
  return findSpans(text, /\p{sc=Latin}{3,}/gu).filter(({ start, end }) => {
    const word = normalizeText(text.slice(start, end));
    const isAbbreviation = word.length <= MAX_ABBREVIATION_LENGTH;
    return !getMonthNames(language).some((name) => (isAbbreviation ? name.startsWith(word) : name === word));
  });
}

// When these patterns run, the only long words that remain are month names.
const MONTH = String.raw`\p{sc=Latin}{3,10}\.?`;
const DAY = String.raw`(?<![\d.,])\d{1,2}\p{L}{0,2}`;
const DAY_AND_MONTH = String.raw`${DAY}\.? (?:of |de )?${MONTH}`;
/** Numbers that the date reader would take for a day or a year. */
const AMOUNT_PATTERNS = [
  // $20 March 3
  /(?<=\p{Sc})\d+/gu,
  // taxi 20 March 3rd; but not "on 20 March 30" or "taxi 20 March 3.50"
  new RegExp(String.raw`(?<=${MASK} )\d+(?= ${MONTH} (?:[12]?\d|3[01])(?![.,:]?\d))`, 'gu'),
  // 12 March 45; March 12, 45
  new RegExp(String.raw`(?<=${DAY_AND_MONTH}[ ,-]{1,3}|${MONTH} ${DAY} ?[,-] ?)\d{1,3}(?!\d)`, 'gu'),
  // 7-11, 10-15
  /(?<![\d-])\d{1,2}-\d{1,2}(?![\d-])/g,
];
/** A language that writes the day first has an amount after a month: "salaire de mars 2 850". */
const DAY_FIRST_AMOUNT_PATTERN = new RegExp(String.raw`(?<=${MONTH} )\d{1,3}(?!\d)`, 'gu');

/** Finds the numbers that a currency follows: "gym for March 25 euros". */
function findPrices(text: string): TextSpan[] {
  const currencies = findCurrencies(text).filter(({ end }) => !/^\.? ?\d/.test(text.slice(end, end + 3)));
  const currencyStarts = new Set(currencies.map(({ start }) => start));
  return findSpans(text, /(?<= )\d+/g).filter(({ end }) => currencyStarts.has(end) || currencyStarts.has(end + 1));
}

function getDateOrder(language: Language, { locale, timeZone }: ExtractionContext): DateOrder {
  const country = /-([A-Z]{2})\b/.exec(locale)?.[1] ?? getTimeZoneCountry(timeZone);
  return SENTENCE_LEXICONS[language].dateOrder ?? getCountryDateOrder(country ?? 'US');
}

function selectDate({ date, alternatives }: DateMatch, today: CalendarDate): Scored<CalendarDate> {
  const isRecent = (reading: CalendarDate): boolean =>
    reading <= today && countDaysBetween(reading, today) <= RECENT_DAY_COUNT;
  const value = [date, ...alternatives].find(isRecent) ?? date;
  const isCertain = isRecent(date) || (alternatives.length === 0 && date <= today);
  return { value, confidence: isCertain ? CONFIDENCE.stated : CONFIDENCE.uncertain };
}

/** Finds dates that name a month, in digits or words. */
export function findWrittenDates(text: string, language: Language, context: ExtractionContext): Token[] {
  const currentYear = Number(context.today.slice(0, 'YYYY'.length));
  // "rent 1 March 1950"
  const distantYears = findSpans(text, /(?<=\s)\d{4}(?![\d年]|[./-]\d+[./-])/g).filter(
    ({ start, end }) => Math.abs(Number(text.slice(start, end)) - currentYear) > MAX_YEAR_DISTANCE,
  );
  let dateText = maskSpans(text, [...findOtherWords(text, language), ...findPrices(text), ...distantYears], MASK);
  const isDayFirst = SENTENCE_LEXICONS[language].dateOrder === 'dayFirst';
  for (const pattern of isDayFirst ? [DAY_FIRST_AMOUNT_PATTERN, ...AMOUNT_PATTERNS] : AMOUNT_PATTERNS) {
    dateText = maskSpans(dateText, findSpans(dateText, pattern), MASK);
  }
  const options: DateOptions = { order: getDateOrder(language, context), latestYearlessDate: context.today };
  return findDates(dateText, options).map((match) =>
    createToken(text, match, { date: selectDate(match, context.today) }),
  );
}
