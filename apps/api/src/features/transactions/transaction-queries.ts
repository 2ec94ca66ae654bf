import type { KnownMerchant, Transaction } from '@expense-tracker/domain';
import { type Expression, sql } from 'kysely';

import type { UserScope } from '../../database/scope';
import { matchAnyId } from '../../database/sql-helpers';
import { isAfterPosition, isUpToPosition, type SyncPosition } from '../sync/sync-position';

const MAX_KNOWN_MERCHANTS = 2000;

async function listTransactions(
  { databaseTransaction, userId }: UserScope,
  condition: Expression<boolean>,
): Promise<Transaction[]> {
  const rows = await databaseTransaction
    .selectFrom('transactions')
    .select(['id', 'type', 'isRefund', 'amount', 'currency', 'taxAmount', 'date', 'merchant', 'categoryId', 'note'])
    .select(['chargedAmount', 'chargedCurrency', 'rateToHome', 'rateDate', 'isRateEstimated', 'amountHome'])
    .select(['source', 'attachmentId', 'recurringRuleId', 'createdAt', 'updatedAt'])
    .select((expression) => {
      const tagIds = expression
        .selectFrom('transactionTags')
        .select('tagId')
        .where('userId', '=', userId)
        .whereRef('transactionId', '=', 'transactions.id')
        .orderBy('tagId');
      const documentType = expression
        .selectFrom('attachments')
        .select('documentType')
        .where('userId', '=', userId)
        .whereRef('attachments.id', '=', 'transactions.attachmentId');
      return [sql<string[]>`array${tagIds}`.as('tagIds'), documentType.as('documentType')];
    })
    .where('userId', '=', userId)
    .where(condition)
    .execute();
  return rows.map((row) => ({
    ...row,
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
  }));
}

export function findTransactions(scope: UserScope, ids: string[]): Promise<Transaction[]> {
  return listTransactions(scope, sql`id = ${matchAnyId(ids)}`);
}

export function listChangedTransactions(
  scope: UserScope,
  start: SyncPosition,
  end: SyncPosition,
): Promise<Transaction[]> {
  return listTransactions(scope, sql`${isAfterPosition(start)} and ${isUpToPosition(end)}`);
}

/** Lists the user's merchants, most recently saved first, each with the category that was last saved for it. */
export function listKnownMerchants({ databaseTransaction, userId }: UserScope): Promise<KnownMerchant[]> {
  const latestByMerchant = databaseTransaction
    .selectFrom('transactions')
    .distinctOn('merchantKey')
    .select(['merchant', 'categoryId', 'updatedAt'])
    .where('userId', '=', userId)
    .where('merchantKey', '!=', '')
    .orderBy('merchantKey')
    .orderBy('updatedAt', 'desc');
  return databaseTransaction
    .selectFrom(latestByMerchant.as('latest'))
    .select(['merchant as name', 'categoryId'])
    .orderBy('updatedAt', 'desc')
    .limit(MAX_KNOWN_MERCHANTS)
    .execute();
}
