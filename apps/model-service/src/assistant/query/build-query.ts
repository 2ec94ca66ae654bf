import type { AssistantQuery, QuestionContext } from '@expense-tracker/domain';

import { hasRole, includesRole, type Term } from '../terms/term';
import { createUnclearTermError } from '../unclear-question-error';
import { applyDefaults } from './apply-defaults';
import { checkQuery } from './check-query';
import { isFragment } from './detect-follow-up';
import { addPreviousTopics, anchorPeriods, inheritBaseline, inheritFilter } from './follow-up';
import { inheritShape } from './inherit-shape';
import { isComparison, type QueryFilters, readComparison } from './read-comparison';
import { readFilter } from './read-filter';
import { readGrouping } from './read-grouping';
import { type QueryShape, readShape } from './read-shape';
import { readShare } from './read-share';
import { resolveHabit } from './resolve-habit';

const YES_OR_NO_PATTERN = /^(?:did|do|have|has|am|is|are|was|were)$/;

/** In "did I spend over 500 on food?" the amount is compared with the total, and selects no transactions. */
function removeThresholdOfTotal(terms: readonly Term[]): readonly Term[] {
  const threshold = terms.find(({ amountConditions }) => amountConditions);
  const namesItems = terms.some(
    (term) => hasRole(term, 'item', 'items', 'count', 'when') || /^(?:anything|ever)$/.test(term.text),
  );
  if (!threshold || namesItems) {
    return terms;
  }
  if (readGrouping(terms).groupBy) {
    throw createUnclearTermError(threshold);
  }
  return YES_OR_NO_PATTERN.test(terms[0]?.text ?? '') ? terms.filter((term) => term !== threshold) : terms;
}

function readFilters(terms: readonly Term[], { metric, groupBy }: QueryShape, context: QuestionContext): QueryFilters {
  const { previousQuery } = context;
  const baseFilter = inheritFilter(terms, previousQuery);
  if (metric === 'share' && includesRole(terms, 'share')) {
    return readShare(terms, baseFilter, context);
  }
  if (metric !== 'budget' && isComparison(terms)) {
    const isBareWhy = terms.length === 1 && previousQuery?.baselineFilter;
    return isBareWhy ? previousQuery : readComparison(terms, baseFilter, context);
  }
  const filter = readFilter(terms, baseFilter, context);
  const keepsBaseline = isFragment(terms) && previousQuery?.metric === metric && previousQuery.groupBy === groupBy;
  return { filter, baselineFilter: keepsBaseline ? inheritBaseline(filter, previousQuery) : undefined };
}

/** Throws `UnclearQuestionError` when no query expresses all of `questionTerms`. */
export function buildQuery(questionTerms: readonly Term[], context: QuestionContext): AssistantQuery {
  const { previousQuery } = context;
  const anchoredTerms = anchorPeriods(removeThresholdOfTotal(questionTerms), previousQuery);
  const terms = addPreviousTopics(anchoredTerms, previousQuery);
  const statedShape = resolveHabit(terms, readShape(terms));
  const shape = previousQuery ? inheritShape(terms, statedShape, previousQuery) : statedShape;
  const query = applyDefaults({ ...shape, ...readFilters(terms, shape, context) }, context);
  checkQuery(query, terms);
  return query;
}
