import { addDays, type CalendarDate, type ExtractionContext } from '@expense-tracker/domain';

import { getCountryDateOrder } from '../country/date-order';
import type { DateOrder } from '../readers/date-formats';
import { type DateMatch, findDates, inferDateOrder } from '../readers/dates';
import { countLetters } from '../readers/text-span';
import type { DocumentLine } from '../receipt/document-line';
import type { ParsedDocument } from '../receipt/read-document';
import { selectDate } from '../receipt/select-date';
import { CONFIDENCE, rankCandidates, type Selection } from '../receipt/selection';
import { findKeywords, hasKeyword, isTitle, type Role } from './invoice-keywords';

type LabelledDate = DateMatch & { text: string; score: number };

const SCORES = { issueDate: 6, title: 5, date: 4, unlabelled: 3, orderDate: 2.5, other: 2, range: 1, dueDate: 0 };
/** The first entry whose keyword a label has decides: "Invoice due date" is a due date. */
const LABEL_SCORES: [Role, number][] = [
  ['issueDate', SCORES.issueDate],
  ['dueDate', SCORES.dueDate],
  ['orderDate', SCORES.orderDate],
  ['otherDate', SCORES.dueDate],
  ['date', SCORES.date],
  ['title', SCORES.title],
  ['creditNote', SCORES.title],
];
const MAX_LABEL_LENGTH = 60;
/** "Berlin, den" before the date of a letter. */
const MAX_PLACE_LETTERS = 22;
const MAX_PAYMENT_TERM_DAYS = 92;
// What separates the ends of a period: "–", "to", "bis".
const RANGE_SEPARATOR_PATTERN = /^\s*(?:[-–—~]|\p{L}{1,3})\s*$/u;

function scoreLabel(label: string): number {
  const keywords = findKeywords(label);
  const [, score] = LABEL_SCORES.find(([role]) => hasKeyword(keywords, role)) ?? [];
  const isInParentheses = label.lastIndexOf('(') > label.lastIndexOf(')');
  const isReference = isInParentheses || (score === SCORES.title && !isTitle(label, keywords));
  if (score !== undefined && !isReference) {
    return score;
  }
  return countLetters(label) <= MAX_PLACE_LETTERS && !isReference ? SCORES.unlabelled : SCORES.other;
}

function listLabelledDates({ text }: DocumentLine, order: DateOrder | null): LabelledDate[] {
  return findDates(text, { order }).map((match, index, matches) => {
    const [previous, next] = [matches[index - 1], matches[index + 1]];
    const label = text.slice(previous?.end ?? 0, match.start);
    const separators = [previous && label, next && text.slice(match.end, next.start)];
    const isRange = separators.some((separator) => RANGE_SEPARATOR_PATTERN.test(separator ?? ''));
    const isPrintTime = label.trim() === '' && /^,? ?\d{1,2}:\d{2}/.test(text.slice(match.end));
    const score = isRange || isPrintTime ? SCORES.range : scoreLabel(label.slice(-MAX_LABEL_LENGTH));
    return { ...match, text: text.slice(match.start, match.end), score };
  });
}

function rankDates({ lines }: ParsedDocument, order: DateOrder | null): LabelledDate[] {
  return rankCandidates(lines.flatMap((line) => listLabelledDates(line, order)));
}

/** Returns the only order in which the dates are valid, or else in which the due date follows within usual terms. */
function inferOrderFromDates(dates: LabelledDate[]): DateOrder | null {
  const [issueDate] = dates;
  const dueDate = dates.find(({ score }) => score === SCORES.dueDate);
  const fittingOrders = (['dayFirst', 'monthFirst'] as const).filter((order) => {
    const [issued, due] = [issueDate, dueDate].map((date) => findDates(date?.text ?? '', { order })[0]?.date);
    return issued && due && issued <= due && due <= addDays(issued, MAX_PAYMENT_TERM_DAYS);
  });
  const [fittingOrder = null] = fittingOrders.length === 1 ? fittingOrders : [];
  return inferDateOrder(dates.map(({ text }) => text)) ?? fittingOrder;
}

/** Selects the first date with the best label. Due dates, delivery dates and periods come last. */
export function selectIssueDate(
  document: ParsedDocument,
  context: Pick<ExtractionContext, 'today'>,
): Selection<CalendarDate> | null {
  const countryOrder = document.country && getCountryDateOrder(document.country.code);
  const provenOrder = countryOrder === 'yearFirst' ? null : inferOrderFromDates(rankDates(document, null));
  const [best, ...others] = rankDates(document, provenOrder ?? countryOrder);
  const date = best && [best.date, ...best.alternatives].find((reading) => reading <= addDays(context.today, 1));
  if (!date) {
    const fallback = selectDate(document, context);
    return fallback && { ...fallback, confidence: CONFIDENCE.weak };
  }
  const isOrderKnown = best.alternatives.length === 0 || provenOrder !== null || document.country?.isCertain === true;
  const isOnlyCandidate =
    best.score > SCORES.other && others.every((other) => other.date === date || other.score < SCORES.other);
  const isLikely = (best.score >= SCORES.date || isOnlyCandidate) && isOrderKnown && date === best.date;
  return { value: date, confidence: isLikely ? CONFIDENCE.likely : CONFIDENCE.uncertain, segments: [] };
}
