import {
  type AggregateGroup,
  type AggregateTotals,
  type AssistantQuery,
  type FilterAggregates,
  getCurrency,
  getGroupDimension,
  type GroupDimension,
  isRowMetric,
  isTimeUnit,
  MAX_GROUP_COUNT,
  type QueryFilter,
} from '@expense-tracker/domain';
import { invariant } from 'es-toolkit';
import { type RawBuilder, sql } from 'kysely';

import type { UserScope } from '../../database/scope';
import { buildFilterCondition } from '../transactions/filter-condition';

type AggregateScope = UserScope & { homeCurrency: string };

const GROUP_KEYS = {
  category: sql`category_id`,
  merchant: sql`merchant_key`,
  tag: sql`tag_id`,
  currency: sql`currency`,
  weekday: sql`extract(isodow from date)::integer`,
};

const TAG_JOIN = sql`join transaction_tags on transaction_tags.user_id = transactions.user_id and transaction_id = id`;

/** The columns of `AggregateTotals`. Tax is converted and rounded for each row, as in `indexTransaction`. */
function buildTotalColumns(homeCurrency: string): RawBuilder<unknown> {
  const sign = sql`case when is_refund then -1 else 1 end`;
  const amountSum = sql`sum(${sign} * amount_home)`;
  const taxSum = sql`sum(${sign} * round(tax_amount * rate_to_home, ${getCurrency(homeCurrency).minorDigits}::integer))`;
  return sql`
    count(*) as count,
    coalesce(${amountSum} filter (where type = 'income'), 0) as income,
    coalesce(${amountSum} filter (where type = 'expense'), 0) as expenses,
    coalesce(${taxSum} filter (where type = 'income'), 0) as income_tax,
    coalesce(${taxSum} filter (where type = 'expense'), 0) as expense_tax
  `;
}

function buildGroupKey(dimension: GroupDimension): RawBuilder<unknown> {
  return isTimeUnit(dimension) ? sql`date_trunc(${sql.lit(dimension)}, date::timestamp)::date` : GROUP_KEYS[dimension];
}

/** The value of the query's metric for one group, in terms of the columns of `buildTotalColumns`. */
function buildRankingValue({ metric, filter }: AssistantQuery): RawBuilder<unknown> {
  const netAmount = filter.type === 'income' ? sql`income` : sql`expenses`;
  const amount = filter.isRefund ? sql`-${netAmount}` : netAmount;
  switch (metric) {
    case 'count':
      return sql`count`;
    case 'average':
      return sql`${amount} / count`;
    case 'net':
      return sql`income - expenses`;
    case 'savingsRate':
      return sql`case when income > 0 then (income - expenses) / income end`;
    case 'tax':
      return filter.type === 'income' ? sql`income_tax` : sql`expense_tax`;
    case 'taxRate':
      return sql`case when expenses > 0 then expense_tax / expenses end`;
    default:
      return amount;
  }
}

async function sumTransactions(scope: AggregateScope, filter: QueryFilter): Promise<AggregateTotals> {
  const { rows } = await sql<AggregateTotals>`
    select ${buildTotalColumns(scope.homeCurrency)} from transactions where ${buildFilterCondition(scope.userId, filter)}
  `.execute(scope.databaseTransaction);
  invariant(rows[0], 'an aggregate query without group by must return one row');
  return rows[0];
}

async function rankGroups(
  scope: AggregateScope,
  query: AssistantQuery,
  filter: QueryFilter,
): Promise<AggregateGroup[]> {
  const dimension = getGroupDimension(query);
  const groupKey = buildGroupKey(dimension);
  const { rows } = await sql<AggregateGroup>`
    select * from (
      select ${groupKey}::text as key, ${buildTotalColumns(scope.homeCurrency)}
      from transactions ${dimension === 'tag' ? TAG_JOIN : sql``}
      where ${buildFilterCondition(scope.userId, filter)}
      group by ${groupKey}
    ) as group_totals
    order by ${buildRankingValue(query)} ${query.order === 'ascending' ? sql`asc` : sql`desc`} nulls last, key collate "C"
    limit ${MAX_GROUP_COUNT}
  `.execute(scope.databaseTransaction);
  return rows;
}

/** Aggregates `filter`, which is either filter of `query`. */
export async function aggregateTransactions(
  scope: AggregateScope,
  query: AssistantQuery,
  filter: QueryFilter,
): Promise<FilterAggregates> {
  const totals = await sumTransactions(scope, filter);
  const needsGroups = totals.count > 0 && !isRowMetric(query.metric);
  return { totals, groups: needsGroups ? await rankGroups(scope, query, filter) : [] };
}
