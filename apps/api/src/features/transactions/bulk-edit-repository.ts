import type { CategoryAssignment, TagChange } from '@expense-tracker/domain';
import { sql } from 'kysely';

import type { WriteScope } from '../../database/scope';
import { matchAnyId } from '../../database/sql-helpers';

export async function updateTransactionCategories(
  { databaseTransaction, userId, version }: WriteScope,
  transactionIds: string[],
  { type, categoryId }: CategoryAssignment,
): Promise<void> {
  await databaseTransaction
    .updateTable('transactions')
    .set({ categoryId, version, updatedAt: sql`clock_timestamp()` })
    .where('userId', '=', userId)
    .where('id', '=', matchAnyId(transactionIds))
    .where('type', '=', type)
    .execute();
}

/** Keeps `updatedAt`, which decides the category that was last saved for a merchant. */
export async function updateTransactionTags(
  { databaseTransaction, userId, version }: WriteScope,
  transactionIds: string[],
  { addedTagIds, removedTagIds }: TagChange,
): Promise<void> {
  const updatedRows = await databaseTransaction
    .updateTable('transactions')
    .set({ version })
    .where('userId', '=', userId)
    .where('id', '=', matchAnyId(transactionIds))
    .returning('id')
    .execute();
  const existingIds = updatedRows.map(({ id }) => id);

  await databaseTransaction
    .deleteFrom('transactionTags')
    .where('userId', '=', userId)
    .where('transactionId', '=', matchAnyId(existingIds))
    .where('tagId', '=', matchAnyId(removedTagIds))
    .execute();
  await databaseTransaction
    .insertInto('transactionTags')
    .columns(['userId', 'transactionId', 'tagId'])
    .expression(
      sql`
        select ${userId}::uuid, transaction_id, tag_id
        from unnest(${existingIds}::uuid[]) as transaction_id cross join unnest(${addedTagIds}::uuid[]) as tag_id
      `,
    )
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
