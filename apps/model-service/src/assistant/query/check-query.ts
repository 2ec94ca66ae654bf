import {
  type AssistantQuery,
  GROUP_DIMENSIONS,
  isRowMetric,
  isScalarMetric,
  isTimeUnit,
  type Metric,
  TIME_UNITS,
} from '@expense-tracker/domain';
import { isEqual, omit } from 'es-toolkit';

import type { QuestionRole } from '../../lexicon/assistant/question-phrases';
import { findPeriodUnit, isClosedPeriod } from '../periods/named-period';
import { hasRole, includesRole, type Term } from '../terms/term';
import { createUnclearTermError, UnclearQuestionError } from '../unclear-question-error';

/** For each role that changes the meaning of a question, whether `query` expresses it. */
function mapExpressedRoles(query: AssistantQuery, terms: readonly Term[]): Partial<Record<QuestionRole, boolean>> {
  const { metric, groupBy, order, averageUnit, baselineFilter, filter } = query;
  const isMetric = (...metrics: Metric[]): boolean => metrics.includes(metric);
  const isCompared = (baselineFilter !== undefined && metric !== 'share') || isMetric('net', 'budget');
  const isDescending = isMetric('largest') || (groupBy !== undefined && order === 'descending');
  const isAscending = isMetric('smallest') || (groupBy !== undefined && order === 'ascending');
  // "My last trip" is not one transaction.
  const namesRow = includesRole(terms, 'item', 'items', 'list', 'when') || !includesRole(terms, 'sum');
  const isShifted = isCompared || (isClosedPeriod(filter) && !terms.some(({ period }) => period));
  // After a question about a year, "the month before" has no meaning.
  const periodUnit = isClosedPeriod(filter) ? findPeriodUnit(filter) : undefined;
  const hasUnitMismatch = terms.some(
    (term) =>
      hasRole(term, 'precedingPeriod') &&
      periodUnit &&
      TIME_UNITS.some((unit) => unit !== periodUnit && term.text.includes(unit)),
  );
  return {
    count: isMetric('count'),
    average: isMetric('average', 'savingsRate', 'taxRate') || averageUnit !== undefined,
    largest: isDescending,
    most: isDescending,
    smallest: isAscending,
    least: isAscending,
    ordinal: isDescending || isAscending || isMetric('latest', 'earliest'),
    latest: isMetric('latest') && namesRow,
    earliest: isMetric('earliest') && namesRow,
    net: isMetric('net', 'savingsRate', 'budget'),
    tax: isMetric('tax', 'taxRate'),
    income: !isMetric('taxRate', 'budget'),
    breakdown: groupBy !== undefined || isCompared,
    versus: isCompared,
    compare: isCompared,
    change: isCompared,
    precedingPeriod: isShifted && !hasUnitMismatch,
    yearEarlier: isShifted,
    budgetState: isMetric('budget'),
    particle: false,
    size: filter.amountConditions !== undefined,
    above: isCompared,
    below: isCompared,
    // These are meaningful only as part of an amount condition or a period, which has no roles.
    atLeast: false,
    atMost: false,
    orMore: isCompared,
    orLess: isCompared,
    followingPeriod: false,
    since: false,
    after: false,
    before: false,
    until: false,
  };
}

const WORD_AFTER_PREPOSITION_PATTERN =
  /^(?:all|any|anything|everything|stuff|in|on|for|during|so far|to date|this|that|it|please|overall|altogether|receipts|my account)$/;

/** True when `term` is a known word that is used as a name or a quantity that the query does not have. */
function hasOtherMeaning(term: Term, previous: Term | undefined): boolean {
  // "At New Look", "on records" and "by check", when the user has no such names.
  const isName =
    previous?.text === 'at'
      ? hasRole(term, 'filler', 'sum', 'budget')
      : /^(?:on|by)$/.test(previous?.text ?? '') && hasRole(term, 'filler');
  const isUnknownTag = hasRole(previous, 'tag') && term.topic?.field === 'keywords';
  // "How many merchants" does not count transactions, and "new merchants" are not all merchants.
  const isCountedGroup =
    /^(?:how many|number of|new)$/.test(previous?.text ?? '') && hasRole(term, ...GROUP_DIMENSIONS, 'compare');
  return (isName && !WORD_AFTER_PREPOSITION_PATTERN.test(term.text)) || isUnknownTag || isCountedGroup;
}

function findIgnoredTerm(query: AssistantQuery, terms: readonly Term[]): Term | undefined {
  const expressedRoles = mapExpressedRoles(query, terms);
  return terms.find((term, index) => {
    const next = terms[index + 1];
    if (term.text === 'over' && next?.period) {
      return false;
    }
    // "My biggest purchase per month" would be one ranking for each group.
    const isIgnoredGrouping =
      isRowMetric(query.metric) && (hasRole(term, 'frequency') || /^(?:per|each)$/.test(term.text));
    const isIgnoredDivisor = hasRole(term, 'per') && next?.weekdays !== undefined;
    return (
      isIgnoredGrouping ||
      isIgnoredDivisor ||
      hasOtherMeaning(term, terms[index - 1]) ||
      term.roles.some((role) => expressedRoles[role] === false)
    );
  });
}

function findUnsupportedCombination({
  metric,
  filter,
  baselineFilter,
  groupBy,
  averageUnit,
}: AssistantQuery): string | null {
  if (metric === 'budget') {
    const hasOtherCondition = Object.values<unknown>(omit(filter, ['from', 'to', 'type', 'categoryIds'])).some(
      (value) => value !== undefined,
    );
    const isMonthly =
      isClosedPeriod(filter) && findPeriodUnit(filter) === 'month' && (averageUnit ?? 'month') === 'month';
    return hasOtherCondition || !isMonthly || (groupBy ?? 'category') !== 'category'
      ? 'A budget covers one calendar month, for all spending or for a category. Which one do you mean?'
      : null;
  }
  if (
    isEqual(filter, baselineFilter) ||
    (baselineFilter && metric !== 'share' && filter.type !== baselineFilter.type)
  ) {
    return 'Which two amounts should I compare?';
  }
  if ((metric === 'net' || metric === 'savingsRate') && (filter.categoryIds ?? filter.merchantKeys)) {
    return 'Savings are your income minus your expenses, so they have no category or merchant.';
  }
  const isDivisible =
    ['total', 'count', 'net', 'tax'].includes(metric) && !isTimeUnit(groupBy) && groupBy !== 'weekday';
  const isComparable = (isScalarMetric(metric) || metric === 'share') && !isTimeUnit(groupBy);
  if ((averageUnit && !isDivisible) || (baselineFilter && !isComparable)) {
    return "I can't work that out in one step. Could you ask for one figure at a time?";
  }
  return null;
}

/** Throws `UnclearQuestionError` unless `query` can be computed and expresses every term. */
export function checkQuery(query: AssistantQuery, terms: readonly Term[]): void {
  const ignoredTerm = findIgnoredTerm(query, terms);
  if (ignoredTerm) {
    throw createUnclearTermError(ignoredTerm);
  }
  const reason = findUnsupportedCombination(query);
  if (reason !== null) {
    throw new UnclearQuestionError(reason);
  }
}
