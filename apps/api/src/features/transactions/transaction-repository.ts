import { getMerchantKey, getSearchKey, type Transaction } from '@expense-tracker/domain';
import { sql } from 'kysely';

import type { WriteScope } from '../../database/scope';
import { matchAnyId, toRecordSet } from '../../database/sql-helpers';

/** A transaction without the fields that the database derives. */
export type TransactionRecord = Omit<Transaction, 'documentType' | 'createdAt' | 'updatedAt'>;

const INSERTED_COLUMN_TYPES = {
  id: 'uuid',
  type: 'text',
  isRefund: 'boolean',
  amount: 'numeric',
  currency: 'text',
  taxAmount: 'numeric',
  chargedAmount: 'numeric',
  chargedCurrency: 'text',
  rateToHome: 'numeric',
  rateDate: 'date',
  isRateEstimated: 'boolean',
  amountHome: 'numeric',
  date: 'date',
  merchant: 'text',
  merchantKey: 'text',
  categoryId: 'uuid',
  note: 'text',
  searchKey: 'text',
  attachmentId: 'uuid',
  source: 'text',
  recurringRuleId: 'uuid',
};

function deriveKeys(record: TransactionRecord): { merchantKey: string; searchKey: string } {
  return { merchantKey: getMerchantKey(record.merchant), searchKey: getSearchKey(record) };
}

async function insertTransactionTags(
  { databaseTransaction, userId }: WriteScope,
  records: TransactionRecord[],
): Promise<void> {
  const links = records.flatMap(({ id, tagIds }) => tagIds.map((tagId) => ({ transactionId: id, tagId })));
  if (links.length === 0) {
    return;
  }
  await databaseTransaction
    .insertInto('transactionTags')
    .columns(['userId', 'transactionId', 'tagId'])
    .expression(
      sql`select ${userId}::uuid, source.* from ${toRecordSet(links, { transactionId: 'uuid', tagId: 'uuid' })}`,
    )
    .execute();
}

export async function insertTransactions(scope: WriteScope, records: TransactionRecord[]): Promise<void> {
  const rows = records.map((record) => ({ ...record, ...deriveKeys(record) }));
  const columns = Object.keys(INSERTED_COLUMN_TYPES).map((column) => sql.ref(column));
  await sql`
    insert into transactions (user_id, version, ${sql.join(columns)})
    select ${scope.userId}::uuid, ${scope.version}::bigint, source.* from ${toRecordSet(rows, INSERTED_COLUMN_TYPES)}
  `.execute(scope.databaseTransaction);
  await insertTransactionTags(scope, records);
}

export async function updateTransactionRow(scope: WriteScope, record: TransactionRecord): Promise<void> {
  const { databaseTransaction, userId, version } = scope;
  const { id, tagIds, ...columns } = record;
  await databaseTransaction
    .updateTable('transactions')
    .set({ ...columns, ...deriveKeys(record), version, updatedAt: sql`clock_timestamp()` })
    .where('userId', '=', userId)
    .where('id', '=', id)
    .execute();
  await databaseTransaction
    .deleteFrom('transactionTags')
    .where('userId', '=', userId)
    .where('transactionId', '=', id)
    .execute();
  await insertTransactionTags(scope, [record]);
}

export async function setTransactionAttachment(
  { databaseTransaction, userId, version }: WriteScope,
  id: string,
  attachmentId: string,
): Promise<void> {
  await databaseTransaction
    .updateTable('transactions')
    .set({ attachmentId, version })
    .where('userId', '=', userId)
    .where('id', '=', id)
    .execute();
}

export async function reassignCategory(
  { databaseTransaction, userId, version }: WriteScope,
  categoryId: string,
  replacementId: string,
): Promise<void> {
  await databaseTransaction
    .updateTable('transactions')
    .set({ categoryId: replacementId, version })
    .where('userId', '=', userId)
    .where('categoryId', '=', categoryId)
    .execute();
}

export function deleteTransactionRows(
  { databaseTransaction, userId }: WriteScope,
  ids: string[],
): Promise<Pick<Transaction, 'id' | 'attachmentId'>[]> {
  return databaseTransaction
    .deleteFrom('transactions')
    .where('userId', '=', userId)
    .where('id', '=', matchAnyId(ids))
    .returning(['id', 'attachmentId'])
    .execute();
}
