import {
  type AssistantAggregates,
  type AssistantContext,
  type AssistantQuery,
  isRowMetric,
  type QueryFilter,
} from '@expense-tracker/domain';
import { compact, uniq } from 'es-toolkit';

import type { UserScope } from '../../database/scope';
import { listBudgets } from '../budgets/budget-repository';
import { getProfile } from '../profile/profile-repository';
import { aggregateTransactions } from './aggregate-queries';
import { hasTransactions, rankTransactions } from './history-queries';

async function listUnmatchedKeywords(scope: UserScope, filters: QueryFilter[]): Promise<string[]> {
  const allKeywords = filters.flatMap(({ keywords = [], excludedKeywords = [] }) => [...keywords, ...excludedKeywords]);
  const unmatchedKeywords: string[] = [];
  for (const keyword of uniq(allKeywords)) {
    if (!(await hasTransactions(scope, { keywords: [keyword] }))) {
      unmatchedKeywords.push(keyword);
    }
  }
  return unmatchedKeywords;
}

export async function computeAggregates(
  userScope: UserScope,
  query: AssistantQuery,
  context: AssistantContext,
): Promise<AssistantAggregates> {
  // The currency must come from the same snapshot as the sums, because it may have changed since `context` was read.
  const { homeCurrency } = await getProfile(userScope);
  const scope = { ...userScope, homeCurrency };
  const { metric, filter, baselineFilter, limit = 1 } = query;
  const { totals, groups } = await aggregateTransactions(scope, query, filter);
  const baseline = baselineFilter ? await aggregateTransactions(scope, query, baselineFilter) : null;

  const filters = compact([filter, baselineFilter]);
  const usedKeys = new Set([
    ...filters.flatMap(({ merchantKeys = [], excludedMerchantKeys = [] }) => [
      ...merchantKeys,
      ...excludedMerchantKeys,
    ]),
    ...[...groups, ...(baseline?.groups ?? [])].map(({ key }) => key),
  ]);
  return {
    query,
    context: { ...context, homeCurrency, merchants: context.merchants.filter(({ key }) => usedKeys.has(key)) },
    totals,
    groups,
    baseline,
    transactions: isRowMetric(metric) ? await rankTransactions(scope, filter, metric, limit) : [],
    budgets: metric === 'budget' ? await listBudgets(scope) : [],
    unmatchedKeywords: await listUnmatchedKeywords(scope, filters),
  };
}
