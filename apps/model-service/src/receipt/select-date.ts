import { addDays, type CalendarDate, type ExtractionContext } from '@expense-tracker/domain';

import { getCountryDateOrder } from '../country/date-order';
import { getTimeZoneCountry } from '../country/time-zone-country';
import { type DateMatch, findDates, inferDateOrder } from '../readers/dates';
import { countLetters } from '../readers/text-span';
import { type DocumentLine, getSegments, hasRole } from './document-line';
import type { ParsedDocument } from './read-document';
import { CONFIDENCE, groupItems, rankCandidates, scoreFeatures, type Selection } from './selection';

type DateContext = Pick<ExtractionContext, 'today' | 'timeZone' | 'locale'>;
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
  /** Every occurrence is labelled as an expiry, due or arrival date. */
  hasOtherLabel: -4,
  isBesideTime: 2,
  isRepeated: 1.5,
  hasFullYear: 1,
  /** From 0 for today to 1 for the oldest accepted date. Codes and misread dates tend to give distant years. */
  age: -4,
};
const MAX_AGE_YEARS = 25;
const MIN_CLEAR_MARGIN = 1.5;
const TIME_PATTERN = /\d[:時时h] ?[0-5]\d/;

function listOccurrences({ lines, country }: ParsedDocument, context: DateContext): DateOccurrence[] {
  const orderCountry =
    country?.code ?? getTimeZoneCountry(context.timeZone) ?? /-([A-Z]{2})\b/.exec(context.locale)?.[1];
  const countryOrder = orderCountry ? getCountryDateOrder(orderCountry) : null;
  // "26.10.02" is always valid day first too, so validity cannot overrule a country that writes the year first.
  const order =
    countryOrder === 'yearFirst'
      ? countryOrder
      : (inferDateOrder(lines.flatMap(({ text }) => findDates(text).map(({ start, end }) => text.slice(start, end)))) ??
        countryOrder);
  return lines.flatMap((line) =>
    findDates(line.text, { order, usesBuddhistYears: country?.code === 'TH' }).flatMap((match, index, matches) => {
      const labelStart = matches[index - 1]?.end ?? 0;
      const lineAbove = lines[line.index - 1];
      const isLabelAbove =
        lineAbove && !/\d/.test(lineAbove.text) && countLetters(line.text.slice(0, match.start)) === 0;
      const label = isLabelAbove
        ? lineAbove
        : {
            keywords: line.keywords.filter(
              ({ start }) => start >= labelStart && (start < match.start || matches.length === 1),
            ),
          };
      return [match.date, ...match.alternatives].map((date) => ({ date, match, line, label }));
    }),
  );
}

function getAge(date: CalendarDate, today: CalendarDate): number {
  return (Number.parseInt(today, 10) - Number.parseInt(date, 10)) / MAX_AGE_YEARS;
}

/** Selects the date of the purchase or invoice. A date after tomorrow is never selected. */
export function selectDate(document: ParsedDocument, context: DateContext): Selection<CalendarDate> | null {
  const latestDate = addDays(context.today, 1);
  const plausible = listOccurrences(document, context).filter(
    ({ date }) => date <= latestDate && getAge(date, context.today) <= 1,
  );
  const candidates = groupItems(plausible, ({ date }) => date).map((occurrences) => {
    const [first] = occurrences;
    const features = {
      isPreferredReading: occurrences.some(({ date, match }) => date === match.date),
      hasDateLabel: occurrences.some(({ label }) => hasRole(label, 'date') && !hasRole(label, 'otherDate')),
      hasOtherLabel: occurrences.every(({ label }) => hasRole(label, 'otherDate')),
      isBesideTime: occurrences.some(({ line }) => TIME_PATTERN.test(line.text)),
      isRepeated: occurrences.length > 1,
      hasFullYear: occurrences.some(({ line, match }) => /\d{4}/.test(line.text.slice(match.start, match.end))),
      age: getAge(first.date, context.today),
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
    hasClearMargin && !isOrderUnknown && best.features.isPreferredReading && !best.features.hasOtherLabel;
  return {
    value: best.date,
    confidence: isLikely ? CONFIDENCE.likely : CONFIDENCE.uncertain,
    segments: getSegments(best.line, best.match),
  };
}
