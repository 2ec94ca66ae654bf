import {
  type AssistantQuery,
  countPeriodDays,
  GROUP_DIMENSIONS,
  type GroupDimension,
  isTimeUnit,
} from '@expense-tracker/domain';

import { isClosedPeriod } from '../periods/named-period';
import { hasRole, includesRole, type Term } from '../terms/term';
import { createUnclearTermError } from '../unclear-question-error';

export type Grouping = Pick<AssistantQuery, 'groupBy' | 'averageUnit'>;

const MAX_DAYS_PER_MONTH = 31;
const MERCHANT_KIND_PATTERN = /(?:restaurant|supermarket|store)s?$/;

/** True when `terms` name a period of at most one month. */
export function namesShortPeriod(terms: readonly Term[]): boolean {
  return terms.some(({ period }) => isClosedPeriod(period) && countPeriodDays(period) <= MAX_DAYS_PER_MONTH);
}

/** True for the noun of "the Dining category" or "tagged as Business", which only introduces a name. */
function isNameLabel(terms: readonly Term[], index: number): boolean {
  const [previous, next, afterNext] = [terms[index - 1], terms[index + 1], terms[index + 2]];
  const isRanked = includesRole(terms.slice(Math.max(index - 3, 0), index), 'which', 'largest', 'smallest');
  if (hasRole(terms[index], 'tag') && [previous, next, afterNext].some((term) => term?.topic?.field === 'tagIds')) {
    return true;
  }
  return !isRanked && !hasRole(previous, 'breakdown', 'per') && Boolean(previous?.topic ?? next?.topic);
}

/** Distinguishes "how much do I spend a month", an average, from "my spending per month in 2026", a breakdown. */
function isAverageUnit(terms: readonly Term[], index: number): boolean {
  const previous = terms[index - 1];
  if (!hasRole(terms[index], 'frequency') && !hasRole(previous, 'per', 'average')) {
    return false;
  }
  if (includesRole(terms, 'average') || previous?.text === 'a') {
    return !includesRole(terms.slice(index + 1, index + 2), 'breakdown');
  }
  const asksForOneNumber = previous?.text === 'per' && terms.some(({ text }) => text.startsWith('how '));
  const asksForSeries =
    terms.some((term) => term.period !== undefined || term.text === 'show') ||
    includesRole(terms, 'breakdown', 'list', 'largest', 'smallest');
  return asksForOneNumber || !asksForSeries;
}

/** Reads the dimension of a question that has no word for it: "where did my money go?". */
function inferDimension(terms: readonly Term[]): GroupDimension | undefined {
  const namesMerchantKind = terms.some(
    (term, index) =>
      MERCHANT_KIND_PATTERN.test(term.text) &&
      !hasRole(terms[index + 1], 'item', 'items') &&
      (hasRole(terms[index - 1], 'which', 'largest', 'most') || terms[index - 1]?.number !== undefined),
  );
  if (namesMerchantKind) {
    return 'merchant';
  }
  if (includesRole(terms, 'when') && includesRole(terms, 'most', 'least')) {
    return namesShortPeriod(terms) ? 'day' : 'month';
  }
  // "The most I spent" and "where was my last purchase" ask for one transaction.
  const isMostANoun = terms.some(
    (term, index) => hasRole(term, 'most', 'least') && hasRole(terms[index + 1], 'subject'),
  );
  if (isMostANoun || includesRole(terms, 'largest', 'smallest', 'latest', 'earliest', 'when')) {
    return undefined;
  }
  if (includesRole(terms, 'where')) {
    const isMoneyTheSubject =
      terms.some(({ text }) => /^(?:go|goes|going|gone|went)\b/.test(text)) && !terms.some(({ text }) => text === 'i');
    return isMoneyTheSubject ? 'category' : 'merchant';
  }
  if (includesRole(terms, 'most', 'least', 'breakdown')) {
    return includesRole(terms, 'count') ? 'merchant' : 'category';
  }
  return undefined;
}

export function readGrouping(terms: readonly Term[]): Grouping {
  const grouping: Grouping = {};
  for (const [index, term] of terms.entries()) {
    const dimension = GROUP_DIMENSIONS.find((role) => hasRole(term, role));
    if (dimension === undefined || (!isTimeUnit(dimension) && isNameLabel(terms, index))) {
      continue;
    }
    if (isTimeUnit(dimension) && isAverageUnit(terms, index) && (grouping.averageUnit ?? dimension) === dimension) {
      grouping.averageUnit = dimension;
      continue;
    }
    // A unit without such a word is the rest of a period that was not understood: "the other day".
    const isRequested =
      hasRole(term, 'frequency', 'breakdown') ||
      includesRole(terms.slice(Math.max(index - 3, 0), index), 'which', 'per', 'breakdown', 'largest', 'smallest');
    if (
      (grouping.groupBy ?? dimension) !== dimension ||
      ((isTimeUnit(dimension) || dimension === 'weekday') && !isRequested)
    ) {
      throw createUnclearTermError(term);
    }
    grouping.groupBy = dimension;
  }
  return { ...grouping, groupBy: grouping.groupBy ?? inferDimension(terms) };
}
