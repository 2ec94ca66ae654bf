import { idSchema, TRANSACTION_SOURCES, type TransactionMetadata } from '@expense-tracker/domain';
import { sql } from 'kysely';
import { array, object, string } from 'yup';

import type { WriteScope } from '../../database/scope';
import { toRecordSet } from '../../database/sql-helpers';

const COLUMN_TYPES = {
  id: 'uuid',
  source: 'text',
  recurringRuleId: 'uuid',
  createdAt: 'timestamptz',
  updatedAt: 'timestamptz',
};

const timestampSchema = string().required().datetime();

export const metadataListSchema = object({
  transactions: array(
    object({
      id: idSchema.required(),
      source: string().required().oneOf(TRANSACTION_SOURCES),
      recurringRuleId: idSchema.nullable().defined(),
      createdAt: timestampSchema,
      updatedAt: timestampSchema,
    }),
  ).required(),
});

/**
 * Gives the transactions that a device has uploaded after a database restore their original metadata. The user's other
 * devices compare `updatedAt` with their own copy to decide which is newer.
 */
export async function restoreTransactionMetadata(
  { databaseTransaction, userId, version }: WriteScope,
  { transactions }: { transactions: TransactionMetadata[] },
): Promise<void> {
  await sql`
    update transactions
    set
      source = source.source,
      recurring_rule_id = source."recurringRuleId",
      created_at = least(source."createdAt", created_at),
      updated_at = least(source."updatedAt", clock_timestamp()),
      version = ${version}
    from ${toRecordSet(transactions, COLUMN_TYPES)}
    where user_id = ${userId} and transactions.id = source.id
  `.execute(databaseTransaction);
}
