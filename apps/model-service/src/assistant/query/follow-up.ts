import { type AssistantQuery, countDaysBetween, EXCLUSION_FIELDS, type QueryFilter } from '@expense-tracker/domain';
import { omit, union } from 'es-toolkit';

import { findPeriodUnit, getPrecedingPeriod, isClosedPeriod, movePeriod, moveToYear } from '../periods/named-period';
import { hasRole, includesRole, joinTerms, type Term } from '../terms/term';
import { createUnclearTermError, UnclearQuestionError } from '../unclear-question-error';
import { hasReference, isFragment, isQuestionWithoutScope } from './detect-follow-up';

const TOPIC_FIELDS = ['categoryIds', 'merchantKeys', 'keywords', 'tagIds'] as const;
const BARE_TOTAL_PATTERN = /^(?:and |so )?how much did (?:i|we) (?:spend|pay)(?: in total| altogether)?$/;

/** Gives "the month after" its period if `previousFilter` covers exactly one month. */
function resolveFollowingPeriod(term: Term, previousFilter: QueryFilter | undefined): Term {
  if (!isClosedPeriod(previousFilter)) {
    return term;
  }
  const unit = findPeriodUnit(previousFilter);
  return unit && term.text.includes(unit)
    ? { ...term, roles: [], period: movePeriod(previousFilter, { [unit]: 1 }) }
    : term;
}

/** After a question about March 2025, "April" means April 2025 and "the previous month" February 2025. */
export function anchorPeriods(terms: readonly Term[], previousQuery: AssistantQuery | null): readonly Term[] {
  const previousStart = previousQuery?.filter.from;
  if (previousStart === undefined || !(isFragment(terms) || hasReference(terms))) {
    return terms;
  }
  return terms.map((term) => {
    if (hasRole(term, 'followingPeriod')) {
      return resolveFollowingPeriod(term, previousQuery?.filter);
    }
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

/** After a question about groceries, "plus dining" means both categories. */
export function addPreviousTopics(terms: readonly Term[], previousQuery: AssistantQuery | null): readonly Term[] {
  const [firstTerm] = terms;
  if (firstTerm?.text !== 'plus' || !previousQuery) {
    return terms;
  }
  return terms.map((term) => {
    const previousValues = term.topic && previousQuery.filter[term.topic.field];
    if (term.topic && previousValues) {
      return { ...term, topic: { ...term.topic, values: union(previousValues, term.topic.values) } };
    }
    if (term.topic ?? term.period) {
      throw createUnclearTermError(firstTerm);
    }
    return term;
  });
}

function applyRelativePeriod(terms: readonly Term[], filter: QueryFilter): QueryFilter {
  if (!isClosedPeriod(filter) || includesRole(terms, 'versus', 'compare', 'change')) {
    return filter;
  }
  if (includesRole(terms, 'yearEarlier')) {
    return { ...filter, ...movePeriod(filter, { years: -1 }) };
  }
  return includesRole(terms, 'precedingPeriod') ? { ...filter, ...getPrecedingPeriod(filter) } : filter;
}

/** After a count of Uber rides, "and how much did I spend?" asks for the total of the same transactions. */
function asksForCountedTotal(terms: readonly Term[], previousQuery: AssistantQuery | null): boolean {
  return previousQuery?.metric === 'count' && BARE_TOTAL_PATTERN.test(joinTerms(terms));
}

/** Returns the conditions of `previousQuery` that still apply to the question. */
export function inheritFilter(terms: readonly Term[], previousQuery: AssistantQuery | null): QueryFilter {
  const isDependent =
    hasReference(terms) ||
    isFragment(terms) ||
    isQuestionWithoutScope(terms) ||
    asksForCountedTotal(terms, previousQuery);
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
  const shiftedFilter = applyRelativePeriod(terms, previousQuery.filter);
  if (!isDependent) {
    const isContinuation = hasRole(terms[0], 'continuation') || terms[0]?.text === 'so';
    // "Which restaurants?" asks for details of the previous answer.
    const asksForDetails =
      terms[0]?.text === 'which' && terms[1]?.topic !== undefined && !includesRole(terms, 'subject');
    const keepsPeriod = isContinuation || asksForDetails || includesRole(terms, 'samePeriod', 'precedingPeriod');
    return keepsPeriod ? { from: shiftedFilter.from, to: shiftedFilter.to } : {};
  }
  // Other metrics leave refunds out without being asked to.
  const isRefundStated = shiftedFilter.isRefund === true || previousQuery.metric === 'total';
  const filter = isRefundStated ? shiftedFilter : omit(shiftedFilter, ['isRefund']);
  const replacesTopic =
    terms.some(({ topic }) => topic && topic.field !== 'currencies') &&
    !includesRole(terms, 'reference', 'narrowing', 'exclusion', 'versus', 'compare');
  const topicFields = TOPIC_FIELDS.flatMap((field) => [field, EXCLUSION_FIELDS[field]]);
  // "And overall?" removes the topics, or the period when there is no topic.
  if (includesRole(terms, 'widening') && !includesRole(terms, 'reference', 'share')) {
    return omit(filter, topicFields.some((field) => filter[field]) ? topicFields : ['from', 'to']);
  }
  return replacesTopic ? omit(filter, topicFields) : filter;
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
