import {
  type AssistantQuery,
  countDaysBetween,
  EXCLUSION_FIELDS,
  isScalarMetric,
  type QueryFilter,
} from '@expense-tracker/domain';
import { omit } from 'es-toolkit';

import { getPrecedingPeriod, isClosedPeriod, movePeriod, moveToYear } from '../periods/named-period';
import { hasRole, includesRole, type Term } from '../terms/term';
import { UnclearQuestionError } from '../unclear-question-error';
import { hasReference, isFragment, isRankingWithoutScope } from './detect-follow-up';
import type { QueryShape } from './read-shape';

const TOPIC_FIELDS = ['categoryIds', 'merchantKeys', 'keywords', 'tagIds'] as const;

/** After a question about March 2025, "April" means April 2025 and "the previous month" February 2025. */
export function anchorPeriods(terms: readonly Term[], previousQuery: AssistantQuery | null): readonly Term[] {
  const previousStart = previousQuery?.filter.from;
  if (previousStart === undefined || !(isFragment(terms) || hasReference(terms))) {
    return terms;
  }
  return terms.map((term) => {
    if (/^(?:previous|prior) /.test(term.text) && terms.filter(({ period }) => period).length === 1) {
      return { ...term, period: undefined, roles: [term.text.endsWith('year') ? 'yearEarlier' : 'precedingPeriod'] };
    }
    if (!isClosedPeriod(term.period) || !term.period.isYearInferred) {
      return term;
    }
    const period = moveToYear(term.period, previousStart);
    const isCloser =
      Math.abs(countDaysBetween(previousStart, period.from)) < countDaysBetween(previousStart, term.period.from);
    return isCloser ? { ...term, period } : term;
  });
}

function shiftPeriod(terms: readonly Term[], filter: QueryFilter): QueryFilter {
  if (!isClosedPeriod(filter) || includesRole(terms, 'versus', 'compare', 'change')) {
    return filter;
  }
  if (includesRole(terms, 'yearEarlier')) {
    return { ...filter, ...movePeriod(filter, { years: -1 }) };
  }
  return includesRole(terms, 'precedingPeriod') ? { ...filter, ...getPrecedingPeriod(filter) } : filter;
}

/** Returns the conditions of `previousQuery` that still apply to the question. */
export function inheritFilter(terms: readonly Term[], previousQuery: AssistantQuery | null): QueryFilter {
  const isDependent = hasReference(terms) || isFragment(terms) || isRankingWithoutScope(terms);
  if (!previousQuery) {
    if (
      hasReference(terms) ||
      includesRole(terms, 'samePeriod') ||
      (isDependent && hasRole(terms[0], 'continuation'))
    ) {
      throw new UnclearQuestionError("I don't have an earlier answer to build on. Could you ask the whole question?");
    }
    return {};
  }
  const shiftedFilter = shiftPeriod(terms, previousQuery.filter);
  if (!isDependent) {
    const keepsPeriod = hasRole(terms[0], 'continuation') || includesRole(terms, 'samePeriod', 'precedingPeriod');
    return keepsPeriod ? { from: shiftedFilter.from, to: shiftedFilter.to } : {};
  }
  // Other metrics leave refunds out without being asked to.
  const isRefundStated = shiftedFilter.isRefund === true || previousQuery.metric === 'total';
  const filter = isRefundStated ? shiftedFilter : omit(shiftedFilter, ['isRefund']);
  const replacesTopic =
    terms.some(({ topic }) => topic && topic.field !== 'currencies') &&
    !includesRole(terms, 'reference', 'narrowing', 'exclusion', 'versus', 'compare');
  const topicFields = TOPIC_FIELDS.flatMap((field) => [field, EXCLUSION_FIELDS[field]]);
  return replacesTopic ? omit(filter, topicFields) : filter;
}

/** A fragment keeps the previous metric and grouping unless it names its own. */
export function inheritShape(terms: readonly Term[], shape: QueryShape, previousQuery: AssistantQuery): QueryShape {
  const previousShape = omit(previousQuery, ['filter', 'baselineFilter']);
  const changesType = includesRole(terms, 'income', 'expense') && previousQuery.filter.type === undefined;
  if (shape.metric !== 'total' || includesRole(terms, 'sum') || changesType) {
    return shape;
  }
  if (shape.groupBy ?? shape.averageUnit ?? includesRole(terms, 'versus', 'compare', 'change')) {
    return { ...shape, metric: isScalarMetric(previousShape.metric) ? previousShape.metric : 'total' };
  }
  return previousShape;
}

/** Applies a fragment to the second filter of a comparison or share. Returns undefined when it ends the comparison. */
export function inheritBaseline(filter: QueryFilter, previousQuery: AssistantQuery): QueryFilter | undefined {
  const { metric, filter: previousFilter, baselineFilter } = previousQuery;
  if (!baselineFilter) {
    return undefined;
  }
  const comparedPeriods = baselineFilter.from !== previousFilter.from;
  const changesPeriod = filter.from !== previousFilter.from || filter.to !== previousFilter.to;
  if (comparedPeriods) {
    return changesPeriod ? undefined : { ...filter, from: baselineFilter.from, to: baselineFilter.to };
  }
  return changesPeriod || metric === 'share' ? { ...baselineFilter, from: filter.from, to: filter.to } : undefined;
}
