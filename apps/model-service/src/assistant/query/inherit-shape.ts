import { type AssistantQuery, isRowMetric, isScalarMetric } from '@expense-tracker/domain';
import { omit } from 'es-toolkit';

import { includesRole, joinTerms, type Term } from '../terms/term';
import { isFragment, isQuestionWithoutScope } from './detect-follow-up';
import type { QueryShape } from './read-shape';

const ROW_DETAIL_PATTERN = /^(?:and )?(?:how much|when|where|what) was (?:it|that)(?: for| on)?$/;

/** After a breakdown by category, "and the smallest?" asks for a category, not for a transaction. */
function ranksPreviousGroups(terms: readonly Term[], { metric }: QueryShape, { groupBy }: QueryShape): boolean {
  const isRanking = (metric === 'largest' || metric === 'smallest') && !includesRole(terms, 'item', 'items');
  return groupBy !== undefined && isRanking && (isFragment(terms) || isQuestionWithoutScope(terms));
}

/** After an answer that is one transaction, "how much was it?" and "when was that?" ask for the same transaction. */
function refersToPreviousRow(terms: readonly Term[], { metric, limit, rank = 1 }: QueryShape): boolean {
  return isRowMetric(metric) && limit === rank && ROW_DETAIL_PATTERN.test(joinTerms(terms));
}

/** A follow-up keeps the previous metric and grouping unless it names its own. Any other question keeps `shape`. */
export function inheritShape(terms: readonly Term[], shape: QueryShape, previousQuery: AssistantQuery): QueryShape {
  const previousShape = omit(previousQuery, ['filter', 'baselineFilter']);
  if (refersToPreviousRow(terms, previousShape)) {
    return previousShape;
  }
  if (ranksPreviousGroups(terms, shape, previousShape)) {
    const { rank, limit } = shape;
    return { ...previousShape, rank, limit, order: shape.metric === 'largest' ? 'descending' : 'ascending' };
  }
  const changesType = includesRole(terms, 'income', 'expense') && previousQuery.filter.type === undefined;
  if (!isFragment(terms) || shape.metric !== 'total' || includesRole(terms, 'sum') || changesType) {
    return shape;
  }
  if (shape.groupBy ?? shape.averageUnit ?? includesRole(terms, 'versus', 'compare', 'change')) {
    return { ...shape, metric: isScalarMetric(previousShape.metric) ? previousShape.metric : 'total' };
  }
  return previousShape;
}
