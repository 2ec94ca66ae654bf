import { getMonthsByName } from './month-names';

export type DateOrder = 'dayFirst' | 'monthFirst' | 'yearFirst';

/** One interpretation of a written date. `order` is set when the text alone does not determine it. */
export type DateReading = { yearText?: string; month: number; day: number; order?: DateOrder };

type Groups = Partial<Record<string, string>>;
export type DateFormat = { pattern: RegExp; getReadings: (groups: Groups) => DateReading[] };

// The year before the first year of the Japanese Reiwa and Heisei eras and of the Taiwanese calendar.
const ERA_OFFSETS: Record<string, number> = { 令和: 2018, R: 2018, 平成: 1988, H: 1988, 民國: 1911, 民国: 1911 };

// OCR often drops the space between a date and a time: "12:41:0502.10.2026" and "02.10.202612:41".
const START = String.raw`(?:(?<!\d|\d[.,/-])|(?<=\d:\d{2}))`;
const END = String.raw`(?:(?![.,/:]?\d)|(?=,?\d{2}:\d{2}))`;
const DAY = String.raw`(?<day>\d{1,2})(?:st|nd|rd|th|er|º|°)?`;
// A word, or a Thai abbreviation such as "ม.ค.".
const MONTH_NAME = String.raw`(?<![\p{L}\p{M}])(?<name>\p{sc=Thai}{1,3}\. ?\p{sc=Thai}|[\p{L}\p{M}]{2,14}(?![\p{L}\p{M}]))`;
const GAP = String.raw`[ .,/'’-]{0,3}(?:(?:del?|of) )?`;
const FULL_YEAR = String.raw`(?:19[7-9]|20\d|25[3-9])\d(?!:\d)`;
const FULL_YEAR_END = String.raw`(?:(?!\d)|(?=\d{1,2}[:.]\d{2}))`;
const YEAR = String.raw`(?<year>${FULL_YEAR}|\d{2})`;
const NEXT_WORD = String.raw`(?= ?(?<nextWord>\p{L}{0,14}))`;
const SEPARATOR = ' ?[./-] ?';

function readFixedOrder({ era, year, month, day }: Groups): DateReading[] {
  // Only the current Japanese era has years of one digit, so its name may be missing or misread.
  const eraOffset = ERA_OFFSETS[era?.toUpperCase() ?? (year?.length === 1 ? '令和' : '')];
  const eraYear = year === '元' ? 1 : Number(year);
  return [{ yearText: eraOffset ? String(eraOffset + eraYear) : year, month: Number(month), day: Number(day) }];
}

function readMonthName({ year, name = '', day, nextWord = '' }: Groups): DateReading[] {
  // In "01 Jan 02 Jan", 02 is the day of a second date.
  if (year?.length === 2 && getMonthsByName(nextWord).length > 0) {
    return [];
  }
  return getMonthsByName(name).map((month) => ({ yearText: year, month, day: Number(day) }));
}

function readAnyOrder({ first = '', second, year }: Groups): DateReading[] {
  const readings: DateReading[] = [
    { yearText: year, month: Number(second), day: Number(first), order: 'dayFirst' },
    { yearText: year, month: Number(first), day: Number(second), order: 'monthFirst' },
  ];
  if (first.length === 2 && year?.length === 2) {
    readings.push({ yearText: first, month: Number(second), day: Number(year), order: 'yearFirst' });
  }
  return readings;
}

function defineFormat(source: string, getReadings: DateFormat['getReadings']): DateFormat {
  return { pattern: new RegExp(source, 'giu'), getReadings };
}

const ERA = Object.keys(ERA_OFFSETS).join('|');
const MONTH = String.raw`(?<month>\d{1,2})`;
const FIRST = String.raw`(?<first>\d{1,2})`;
const SECOND = String.raw`(?<second>\d{1,2})`;

/** Where two formats match overlapping text, the earlier one applies. */
export const FORMATS_WITH_YEAR: readonly DateFormat[] = [
  // 令和8年10月2日, R8.10.2
  defineFormat(
    String.raw`(?<![a-z])(?<era>${ERA})(?<year>\d{1,3}|元)[年./] ?${MONTH}[月./] ?${DAY}${END}`,
    readFixedOrder,
  ),
  // 2026年10月2日, 2026년 10월 2일
  defineFormat(
    String.raw`(?:(?<era>${ERA}) )?(?<!\d)(?<year>\d{1,4}) ?[年년] {0,2}${MONTH} ?[月월] {0,2}${DAY}`,
    readFixedOrder,
  ),
  // 2026-10-02, and the Taiwanese 115/10/02
  defineFormat(
    String.raw`${START}(?<year>${FULL_YEAR}|1[0-3]\d)${SEPARATOR}${MONTH}${SEPARATOR}${DAY}${END}`,
    readFixedOrder,
  ),
  // 02.10.2026
  defineFormat(
    String.raw`(?:${START}|(?=\d{2}[./]))${FIRST}${SEPARATOR}${SECOND}${SEPARATOR}(?<year>${FULL_YEAR})${FULL_YEAR_END}`,
    readAnyOrder,
  ),
  // 10/2/26, 10/2'26
  defineFormat(
    String.raw`${START}${FIRST} ?(?<mark>[./-]) ?${SECOND} ?(?:\k<mark>|') ?(?<year>\d{2})${END}(?!-\d{2}-)`,
    readAnyOrder,
  ),
  // 02 tháng 10 năm 2026
  defineFormat(`${START}${DAY} ?th[aá]ng ?${MONTH},? ?(?:n[aă]m ?)?(?<year>${FULL_YEAR})`, readFixedOrder),
  // 2026. okt. 2.
  defineFormat(`${START}(?<year>${FULL_YEAR})${GAP}${MONTH_NAME}${GAP}${DAY}${END}(?!,? ${FULL_YEAR})`, readMonthName),
  // October 2nd, 2026
  defineFormat(`${MONTH_NAME}${GAP}${DAY}[ .,/-]{1,3}(?<year>${FULL_YEAR})${FULL_YEAR_END}`, readMonthName),
  // 2 de octubre de 2026, 02OCT26
  defineFormat(`${START}${DAY}${GAP}${MONTH_NAME}${GAP}${YEAR}${END}${NEXT_WORD}`, readMonthName),
  // Oct02'26, Oct 2, 26
  defineFormat(`${MONTH_NAME}${GAP}${DAY} ?[,/'’-] ?${YEAR}${END}`, readMonthName),
];

export const FORMATS_WITHOUT_YEAR: readonly DateFormat[] = [
  // 10月2日
  defineFormat(`${START}${MONTH} ?[月월] ?${DAY} ?[日일号]`, readFixedOrder),
  // 2 Oct
  defineFormat(`${START}${DAY}${GAP}${MONTH_NAME}`, readMonthName),
  // Oct 2
  defineFormat(`${MONTH_NAME}${GAP}${DAY}${END}`, readMonthName),
  // 10/02, 10-02
  defineFormat(`${START}${FIRST}[/-]${SECOND}${END}(?!-\\d)`, readAnyOrder),
  // 02.10. needs its final point, because 02.10 is an amount.
  defineFormat(String.raw`${START}${FIRST}\.${SECOND}\.(?!\d)`, readAnyOrder),
];

/** Formats that are dates only when they fill a table cell. */
export const CELL_FORMATS: readonly DateFormat[] = [
  // 20261002, optionally followed by a time
  defineFormat(String.raw`^(?<year>${FULL_YEAR})(?<month>\d{2})(?<day>\d{2})(?:\d{6})?$`, readFixedOrder),
  // 02102026, 02 10 2026
  defineFormat(String.raw`^(?<first>\d{2}) ?(?<second>\d{2}) ?(?<year>${FULL_YEAR})$`, readAnyOrder),
];
