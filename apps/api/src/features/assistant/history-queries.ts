import type { CalendarDate, MerchantName, QueryFilter, RankedTransaction, RowMetric } from '@expense-tracker/domain';
import { type RawBuilder, sql } from 'kysely';

import type { UserScope } from '../../database/scope';
import { buildFilterCondition } from '../transactions/filter-condition';

const NEWEST_FIRST = sql`date desc, created_at desc`;

const ROW_ORDERS: Record<RowMetric, RawBuilder<unknown>> = {
  list: NEWEST_FIRST,
  latest: NEWEST_FIRST,
  earliest: sql`date, created_at`,
  largest: sql`amount_home desc, ${NEWEST_FIRST}`,
  smallest: sql`amount_home, ${NEWEST_FIRST}`,
};

export function rankTransactions(
  { databaseTransaction, userId }: UserScope,
  filter: QueryFilter,
  metric: RowMetric,
  limit: number,
): Promise<RankedTransaction[]> {
  return databaseTransaction
    .selectFrom('transactions')
    .select(['id', 'type', 'isRefund', 'amountHome', 'date', 'merchant', 'categoryId'])
    .where(buildFilterCondition(userId, filter))
    .orderBy(ROW_ORDERS[metric])
    .limit(limit)
    .execute();
}

/** Lists every merchant of the user, each under one of its spellings. */
export function listMerchantNames({ databaseTransaction, userId }: UserScope): Promise<MerchantName[]> {
  return databaseTransaction
    .selectFrom('transactions')
    .select(['merchantKey as key', sql<string>`min(merchant collate "C")`.as('name')])
    .where('userId', '=', userId)
    .where('merchantKey', '!=', '')
    .groupBy('merchantKey')
    .execute();
}

export async function findFirstDate({ databaseTransaction, userId }: UserScope): Promise<CalendarDate | null> {
  const row = await databaseTransaction
    .selectFrom('transactions')
    .select('date')
    .where('userId', '=', userId)
    .orderBy('date')
    .limit(1)
    .executeTakeFirst();
  return row?.date ?? null;
}

export async function hasTransactions(
  { databaseTransaction, userId }: UserScope,
  filter: QueryFilter,
): Promise<boolean> {
  const row = await databaseTransaction
    .selectFrom('transactions')
    .select('id')
    .where(buildFilterCondition(userId, filter))
    .limit(1)
    .executeTakeFirst();
  return row !== undefined;
}
