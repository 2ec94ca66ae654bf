import { addDays, type CalendarDate, type ExtractionContext } from '@expense-tracker/domain';

import { getCountryDateOrder } from '../country/date-order';
import type { InferredCountry } from '../country/infer-country';
import type { DateOrder } from '../readers/date-formats';
import { type DateMatch, type DateOptions, findDates, inferDateOrder } from '../readers/dates';
import { countLetters, hasOverlap, type TextSpan } from '../readers/text-span';
import { type DocumentLine, getSegments, hasRole } from './document-line';
import { CONFIDENCE, groupItems, rankCandidates, scoreFeatures, type Selection } from './selection';

type DatedDocument = { lines: DocumentLine[]; country: InferredCountry | null };
type DateOccurrence = {
  date: CalendarDate;
  match: DateMatch;
  line: DocumentLine;
  label: Pick<DocumentLine, 'keywords'>;
};

const FEATURE_WEIGHTS = {
  /** It is the reading in the document's date order. */
  isPreferredReading: 3,
  hasDateLabel: 2,
  /** The share of its occurrences that are labelled as an expiry, due or arrival date. */
  otherLabelShare: -4,
  isBesideTime: 2,
  isRepeated: 1.5,
  hasFullYear: 1,
  /** From 0 for today to 1 for the oldest accepted date. Codes and misread dates tend to give distant years. */
  age: -5,
  /** Without a certain country, a reading of the last few weeks is more likely than the preferred one. */
  isRecentInUnknownOrder: 3.5,
};
const MAX_AGE_YEARS = 25;
const MIN_CLEAR_MARGIN = 1.5;
const RECENT_DAY_COUNT = 25;
const IRREGULAR_DATE_PATTERNS = [
  /(?<!\d)(\d{2})\D{0,2}(\d{2})(?:\D{0,2}|[17])(20\d{2})(?:(?!\d)|(?=\d{2}:))/g, // 02 10 2026, 02/1072026
  /(?<!\d)(\d{2})\W{0,2}(\d{2})\W{0,2}(\d{2})(?= ?\d{2}:\d{2})/g, // 02 10 26 12:41
  /(?<!\d)(20\d{2})[ ./-]?([01]\d)[ ./-]?([0-3]\d)/g, // The transaction number 202610020153
];
const TIME_PATTERN = /\d[:時时h] ?[0-5]\d/;

function selectDateOrder({ lines, country }: DatedDocument): DateOrder | null {
  const countryOrder = country && getCountryDateOrder(country.code);
  // "26.10.02" is always valid day first too, so validity cannot overrule a country that writes the year first.
  if (countryOrder === 'yearFirst') {
    return countryOrder;
  }
  const writtenDates = lines.flatMap(({ text }) => findDates(text).map(({ start, end }) => text.slice(start, end)));
  return inferDateOrder(writtenDates) ?? countryOrder;
}

/** Finds dates whose separators are missing or misread. */
function findIrregularDates(text: string, options: DateOptions): DateMatch[] {
  return IRREGULAR_DATE_PATTERNS.flatMap((pattern) => [...text.matchAll(pattern)]).flatMap((match) => {
    const span = { start: match.index, end: match.index + match[0].length };
    return findDates(match.slice(1).join('/'), options).map((date) => ({ ...date, ...span }));
  });
}

/** A date's label precedes it on its line, or stands above it when nothing does. */
function findLabel(line: DocumentLine, span: TextSpan, lineAbove: DocumentLine | undefined): DateOccurrence['label'] {
  const isLabelAbove = lineAbove && !/\d/.test(lineAbove.text) && countLetters(line.text.slice(0, span.end)) === 0;
  return isLabelAbove ? lineAbove : { keywords: line.keywords.filter((keyword) => hasOverlap(keyword, span)) };
}

function listOccurrences(document: DatedDocument, findMatches: typeof findIrregularDates): DateOccurrence[] {
  // Without a country, a year such as 69 is plausible only in the Buddhist calendar.
  const options = { order: selectDateOrder(document), usesBuddhistYears: (document.country?.code ?? 'TH') === 'TH' };
  return document.lines.flatMap((line) =>
    findMatches(line.text, options).flatMap((match, index, matches) => {
      const label = findLabel(
        line,
        { start: matches[index - 1]?.end ?? 0, end: match.start },
        document.lines[line.index - 1],
      );
      return [match.date, ...match.alternatives].map((date) => ({ date, match, line, label }));
    }),
  );
}

function getAge(date: CalendarDate, today: CalendarDate): number {
  return (Number.parseInt(today, 10) - Number.parseInt(date, 10)) / MAX_AGE_YEARS;
}

/** Selects the date of the purchase or invoice. A date after tomorrow is never selected. */
export function selectDate(
  document: DatedDocument,
  context: Pick<ExtractionContext, 'today'>,
): Selection<CalendarDate> | null {
  const latestDate = addDays(context.today, 1);
  const isPlausible = ({ date }: DateOccurrence): boolean => date <= latestDate && getAge(date, context.today) <= 1;
  const regular = listOccurrences(document, findDates).filter(isPlausible);
  const plausible = regular.length > 0 ? regular : listOccurrences(document, findIrregularDates).filter(isPlausible);
  const candidates = groupItems(plausible, ({ date }) => date).map((occurrences) => {
    const [first] = occurrences;
    const features = {
      isPreferredReading: occurrences.some(({ date, match }) => date === match.date),
      hasDateLabel: occurrences.some(({ label }) => hasRole(label, 'date') && !hasRole(label, 'otherDate')),
      otherLabelShare: occurrences.filter(({ label }) => hasRole(label, 'otherDate')).length / occurrences.length,
      isBesideTime: occurrences.some(({ line }) => TIME_PATTERN.test(line.text)),
      isRepeated: occurrences.length > 1,
      hasFullYear: occurrences.some(({ line, match }) => /\d{4}/.test(line.text.slice(match.start, match.end))),
      age: getAge(first.date, context.today),
      isRecentInUnknownOrder: !document.country?.isCertain && first.date >= addDays(context.today, -RECENT_DAY_COUNT),
    };
    return { ...first, features, score: scoreFeatures(features, FEATURE_WEIGHTS) };
  });

  const [best, runnerUp] = rankCandidates(candidates);
  if (!best) {
    return null;
  }
  const isOrderUnknown = runnerUp?.match === best.match && !document.country?.isCertain;
  const hasClearMargin = !runnerUp || best.score - runnerUp.score >= MIN_CLEAR_MARGIN;
  const isLikely =
    regular.length > 0 &&
    hasClearMargin &&
    !isOrderUnknown &&
    best.features.isPreferredReading &&
    best.features.otherLabelShare < 1;
  return {
    value: best.date,
    confidence: isLikely ? CONFIDENCE.likely : CONFIDENCE.uncertain,
    segments: getSegments(best.line, best.match),
  };
}
