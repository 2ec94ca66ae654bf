import { type CalendarDate, countDaysBetween } from '@expense-tracker/domain';

import type { DateOrder } from '../../readers/date-formats';
import { findDates } from '../../readers/dates';
import { countMatches } from '../majority';
import { readDateCell } from './date-cell';

export type DateEvidence = {
  /** The distinct date cells, in the order of the rows. */
  cells: string[];
  /** The text around the tables, which can state the period. */
  heading: string;
  /** True when all rows have one description, so that they may be months apart. */
  isRecurring: boolean;
  /** The order that the document's language, country or currency suggests. */
  localOrder: DateOrder | null;
  today: CalendarDate;
};

type InferredDateOrder = { order: DateOrder; isCertain: boolean };

/** The dates of the document when it is read in `order`. */
type Candidate = { order: DateOrder; dates: CalendarDate[]; hasYear: boolean };

/** A lower penalty is better. A rule without evidence gives every candidate the same penalty. */
type Rule = (candidate: Candidate, evidence: DateEvidence) => number;

const ORDERS: DateOrder[] = ['dayFirst', 'monthFirst', 'yearFirst'];
const NUMERIC_DATE_PATTERN = /(?<![\d./-])(\d{1,2}) ?[./-] ?(\d{1,2})(?: ?[./-] ?(\d{4}|\d{2}))?(?!\d)/g;
const MAX_HEADING_DISTANCE_DAYS = 35;
const MIN_SPACED_DATE_COUNT = 3;
const MAX_TYPICAL_GAP_DAYS = 20;

function isValidInOrder([, first = '', second, third]: RegExpExecArray, order: DateOrder): boolean {
  if (order === 'yearFirst') {
    return first.length === 2 && third?.length === 2 && Number(second) <= 12 && Number(third) <= 31;
  }
  return Number(order === 'dayFirst' ? second : first) <= 12;
}

function countInvalidDates(texts: string[], order: DateOrder): number {
  const matches = texts.flatMap((text) => [...text.matchAll(NUMERIC_DATE_PATTERN)]);
  return countMatches(matches, (match) => !isValidInOrder(match, order));
}

const countInvalidCells: Rule = ({ order }, { cells }) => countInvalidDates(cells, order);

const countInvalidHeadingDates: Rule = ({ order }, { heading }) => {
  const texts = findDates(heading).map(({ start, end }) => heading.slice(start, end));
  return countInvalidDates(texts, order);
};

const penalizeDatesOutsidePeriod: Rule = ({ order, dates, hasYear }, { heading }) => {
  const headingDates = findDates(heading, { order }).map(({ date }) => date);
  const [start, end] = [headingDates.toSorted()[0], headingDates.toSorted().at(-1)];
  if (!start || !end) {
    return 0;
  }
  // A single date is the statement's date, which follows the rows.
  const isInPeriod = (date: CalendarDate): boolean =>
    date <= end && (start === end ? countDaysBetween(date, end) <= MAX_HEADING_DISTANCE_DAYS : date >= start);
  const listReadings = (date: CalendarDate): CalendarDate[] =>
    hasYear ? [date] : [start, end].map((bound) => bound.slice(0, 4) + date.slice(4).replace('-02-29', '-02-28'));
  return dates.every((date) => listReadings(date).some(isInPeriod)) ? 0 : 1;
};

const penalizeUnsortedDates: Rule = ({ dates }) => {
  const ascending = dates.toSorted();
  return [ascending.join(), ascending.toReversed().join()].includes(dates.join()) ? 0 : 1;
};

/** In the wrong order, the days of one month become the same day of several months. */
const penalizeWideSpacing: Rule = ({ dates }, { isRecurring }) => {
  const [first, ...laterDates] = dates.toSorted();
  const last = laterDates.at(-1);
  if (!first || !last || isRecurring || dates.length < MIN_SPACED_DATE_COUNT) {
    return 0;
  }
  return countDaysBetween(first, last) / laterDates.length > MAX_TYPICAL_GAP_DAYS ? 1 : 0;
};

const penalizeFutureDates: Rule = ({ dates }, { today }) => (dates.some((date) => date > today) ? 1 : 0);

const penalizeForeignOrder: Rule = ({ order, hasYear }, { cells, localOrder }) => {
  if (localOrder === 'yearFirst') {
    return ['yearFirst', hasYear ? 'dayFirst' : 'monthFirst', order].indexOf(order);
  }
  // No country writes the month first between points.
  const expectedOrder = cells.every((cell) => /^\d+\. ?\d+\./.test(cell)) ? 'dayFirst' : localOrder;
  return order === expectedOrder ? 0 : 1;
};

const penalizeYearFirst: Rule = ({ order }, { localOrder }) => (order === 'yearFirst' && localOrder !== order ? 1 : 0);

// From the strongest evidence to the weakest.
const CONCLUSIVE_RULES = [
  countInvalidCells,
  countInvalidHeadingDates,
  penalizeDatesOutsidePeriod,
  penalizeWideSpacing,
  penalizeYearFirst,
  penalizeUnsortedDates,
];
const SUGGESTIVE_RULES = [penalizeFutureDates, penalizeForeignOrder];

function createCandidate(order: DateOrder, cells: string[]): Candidate {
  const matches = cells.flatMap((cell) => readDateCell(cell, { order }) ?? []);
  return { order, dates: matches.map(({ date }) => date), hasYear: matches.every(({ hasYear }) => hasYear) };
}

/** Selects the one order of a document's dates, or returns null when no evidence separates two readings. */
export function selectDateOrder(evidence: DateEvidence): InferredDateOrder | null {
  let candidates = ORDERS.map((order) => createCandidate(order, evidence.cells));
  for (const rule of [...CONCLUSIVE_RULES, ...SUGGESTIVE_RULES]) {
    const penalties = candidates.map((candidate) => rule(candidate, evidence));
    candidates = candidates.filter((_, index) => penalties[index] === Math.min(...penalties));
    const [best] = candidates;
    if (best && candidates.every(({ dates }) => dates.join() === best.dates.join())) {
      return { order: best.order, isCertain: CONCLUSIVE_RULES.includes(rule) };
    }
  }
  return null;
}
