import {
  addDays,
  type AssistantContext,
  type AssistantQuery,
  type CalendarDate,
  countDaysBetween,
  countPeriodDays,
  isDateInPeriod,
  type Period,
  type QueryFilter,
  toDateTime,
} from '@expense-tracker/domain';
import { intersection, isEqual } from 'es-toolkit';

import { findPeriodUnit, getPrecedingPeriod, getUnitPeriod, isClosedPeriod, movePeriod } from '../periods/named-period';
import { hasRole, includesRole, type Term } from '../terms/term';
import { UnclearQuestionError } from '../unclear-question-error';
import { isCondition, readConditions } from './read-conditions';
import { readFilter, readPeriod } from './read-filter';
import { contrastsIncomeWithExpenses } from './read-shape';

export type QueryFilters = Pick<AssistantQuery, 'filter' | 'baselineFilter'>;

const UNCLEAR_SIDES_MESSAGE = 'Which two periods should I compare?';

function hasComparisonWord(terms: readonly Term[]): boolean {
  return includesRole(terms, 'versus', 'compare', 'change');
}

/** Also true for "in January and in May", which gets both totals. */
export function isComparison(terms: readonly Term[]): boolean {
  const hasTwoPeriods = terms.filter(({ period }) => isClosedPeriod(period)).length === 2;
  const asksForOneSum = terms.some(({ text }) => /^(?:combined|together|altogether)$/.test(text));
  return hasTwoPeriods
    ? hasComparisonWord(terms) || (includesRole(terms, 'conjunction') && !asksForOneSum)
    : hasComparisonWord(terms) && !contrastsIncomeWithExpenses(terms);
}

function isSide(term: Term | undefined): boolean {
  return term !== undefined && (term.period !== undefined || isCondition(term));
}

/** False for the "to" of "what caused it to rise in May" and the "from" of "did I earn more from Acme in May". */
function isLinkBetweenSides(terms: readonly Term[], index: number): boolean {
  if (index === 0 || !terms.slice(index).some(isSide)) {
    return false;
  }
  const precedesPeriod = terms[index + 1]?.period !== undefined;
  switch (terms[index]?.text) {
    case 'and':
      // In "have food and travel gone up", both categories are on one side.
      return includesRole(terms, 'compare') || terms.slice(0, index).some(({ period }) => period);
    case 'or':
      return terms.slice(0, index).some(isSide);
    case 'with':
    case 'to':
      return precedesPeriod || includesRole(terms, 'compare');
    case 'from':
      return precedesPeriod;
    default:
      return false;
  }
}

/** Splits at "vs" or "than", or else at the last "and", "or", "with" or "to" between two periods or conditions. */
function splitSides(terms: readonly Term[]): [Term[], Term[]] {
  const versusIndex = terms.findIndex((term) => hasRole(term, 'versus'));
  const linkIndex = terms.findLastIndex((_, index) => isLinkBetweenSides(terms, index));
  const splitIndex = [versusIndex, linkIndex].find((index) => index >= 0) ?? terms.length;
  const [leftTerms, rightTerms] = [terms.slice(0, splitIndex), terms.slice(splitIndex + 1)];
  // A change "from January to February" or "between January and February" names the baseline first.
  const rangeWords = `${leftTerms.at(-2)?.text ?? ''} ${terms[splitIndex]?.text ?? ''}`;
  const isReversed = rangeWords === 'from to' || (rangeWords === 'between and' && includesRole(terms, 'change'));
  return isReversed ? [rightTerms, leftTerms] : [leftTerms, rightTerms];
}

/** While `period` is unfinished, cuts both periods to the number of its days that have begun. */
function cutToElapsedDays(period: Period, other: Period, today: CalendarDate): [Period, Period] {
  const to = addDays(other.from, countDaysBetween(period.from, today));
  const isUnfinished = isDateInPeriod(today, period) && today < period.to;
  const isCut = isUnfinished && findPeriodUnit(period) === findPeriodUnit(other) && to < other.to;
  return isCut
    ? [
        { from: period.from, to: today },
        { from: other.from, to },
      ]
    : [period, other];
}

function selectPeriods(terms: readonly Term[], baseFilter: QueryFilter, today: CalendarDate): [Period, Period] {
  const [leftTerms, rightTerms] = splitSides(terms);
  const [leftPeriod, rightPeriod] = [readPeriod(leftTerms), readPeriod(rightTerms)];
  const currentUnit = (isClosedPeriod(rightPeriod) ? findPeriodUnit(rightPeriod) : undefined) ?? 'month';
  const inheritedPeriod = { from: baseFilter.from, to: baseFilter.to };
  const isInherited = isClosedPeriod(inheritedPeriod) && !isEqual(inheritedPeriod, rightPeriod);
  const period = leftPeriod ?? (isInherited ? inheritedPeriod : getUnitPeriod(toDateTime(today), currentUnit));
  if (!isClosedPeriod(period)) {
    throw new UnclearQuestionError(UNCLEAR_SIDES_MESSAGE);
  }

  // "March compared to last year" means the March of that year.
  const meansYearEarlier = rightTerms.some(({ text }) => text === 'last year') && countPeriodDays(period) < 365;
  const isYearEarlier = meansYearEarlier || includesRole(terms, 'yearEarlier');
  const baseline = isYearEarlier ? movePeriod(period, { years: -1 }) : (rightPeriod ?? getPrecedingPeriod(period));
  if (!isClosedPeriod(baseline)) {
    throw new UnclearQuestionError(UNCLEAR_SIDES_MESSAGE);
  }
  // In "March vs the previous month", "previous" counts from March.
  const isRelative = rightTerms.some((term) => term.period && /^(?:previous|prior) /.test(term.text));
  const other = isRelative ? getPrecedingPeriod(period) : baseline;
  if (!hasComparisonWord(terms)) {
    return [period, other];
  }
  if (isDateInPeriod(today, other)) {
    const [cutOther, cutPeriod] = cutToElapsedDays(other, period, today);
    return [cutPeriod, cutOther];
  }
  return cutToElapsedDays(period, other, today);
}

/** Reads "groceries vs dining", or one set of conditions in two periods. */
export function readComparison(
  terms: readonly Term[],
  baseFilter: QueryFilter,
  context: AssistantContext,
): QueryFilters {
  const [leftTerms, rightTerms] = splitSides(terms);
  const [left, right] = [readConditions(leftTerms, context), readConditions(rightTerms, context)];
  const hasLeftSide = leftTerms.some(isCondition) || (baseFilter.type !== undefined && !readPeriod(rightTerms));
  if (hasLeftSide && rightTerms.some(isCondition) && !isEqual(left, right)) {
    // In "business travel vs dining" the categories differ, and the tag applies to both.
    const sharedConditions =
      intersection(Object.keys(left), Object.keys(right)).length > 0 ? { ...left, ...right } : {};
    const period = readPeriod(leftTerms) ?? readPeriod(rightTerms) ?? { from: baseFilter.from, to: baseFilter.to };
    const filter = readFilter(leftTerms, { ...baseFilter, ...period, ...sharedConditions }, context);
    return {
      filter,
      baselineFilter: readFilter(rightTerms, { ...period, ...sharedConditions, type: filter.type }, context),
    };
  }

  const filter = readFilter(
    terms.filter(({ period }) => !period),
    baseFilter,
    context,
  );
  const [period, baselinePeriod] = selectPeriods(terms, baseFilter, context.today);
  return { filter: { ...filter, ...period }, baselineFilter: { ...filter, ...baselinePeriod } };
}
