import type { CalendarDate, ConversionFields, ConvertedAmounts, Transaction } from '@expense-tracker/domain';
import { chunk } from 'es-toolkit';
import { sql } from 'kysely';

import type { Scope, UserScope, WriteScope } from '../../database/scope';
import { toRecordSet } from '../../database/sql-helpers';

type ConversionInput = ConversionFields & { id: string };

const ROWS_PER_STATEMENT = 20_000;
const UPDATED_COLUMN_TYPES = {
  id: 'uuid',
  rateToHome: 'numeric',
  rateDate: 'date',
  isRateEstimated: 'boolean',
  amountHome: 'numeric',
};

export function listConversionInputs(
  { databaseTransaction, userId }: UserScope,
  filter: Partial<Pick<Transaction, 'date' | 'isRateEstimated'>> = {},
): Promise<ConversionInput[]> {
  return databaseTransaction
    .selectFrom('transactions')
    .select(['id', 'amount', 'currency', 'taxAmount', 'chargedAmount', 'chargedCurrency', 'date'])
    .where((expression) => expression.and({ userId, ...filter }))
    .execute();
}

export async function updateConversions(
  { databaseTransaction, userId, version }: WriteScope,
  rows: (ConvertedAmounts & { id: string })[],
): Promise<void> {
  for (const statementRows of chunk(rows, ROWS_PER_STATEMENT)) {
    await sql`
      update transactions
      set rate_to_home = source."rateToHome",
          rate_date = source."rateDate",
          is_rate_estimated = source."isRateEstimated",
          amount_home = source."amountHome",
          version = ${version}
      from ${toRecordSet(statementRows, UPDATED_COLUMN_TYPES)}
      where user_id = ${userId} and transactions.id = source.id
    `.execute(databaseTransaction);
  }
}

/** Lists the dates on which any user has a transaction with an estimated rate. */
export async function listEstimatedRateDates({ databaseTransaction }: Scope): Promise<CalendarDate[]> {
  const rows = await databaseTransaction
    .selectFrom('transactions')
    .select('date')
    .distinct()
    .where('isRateEstimated', '=', true)
    .execute();
  return rows.map(({ date }) => date);
}

export async function listUsersWithEstimatedRates(
  { databaseTransaction }: Scope,
  date: CalendarDate,
): Promise<string[]> {
  const rows = await databaseTransaction
    .selectFrom('transactions')
    .select('userId')
    .distinct()
    .where('isRateEstimated', '=', true)
    .where('date', '=', date)
    .execute();
  return rows.map(({ userId }) => userId);
}
