import { getNameKey, type Tag } from '@expense-tracker/domain';

import type { UserScope, WriteScope } from '../../database/scope';
import { isAfterPosition, START_POSITION } from '../sync/sync-position';

export function listTags({ databaseTransaction, userId }: UserScope, changedAfter = START_POSITION): Promise<Tag[]> {
  return databaseTransaction
    .selectFrom('tags')
    .select(['id', 'name'])
    .where('userId', '=', userId)
    .where(isAfterPosition(changedAfter))
    .execute();
}

export async function insertTag(
  { databaseTransaction, userId, version }: WriteScope,
  { id, name }: Tag,
): Promise<void> {
  await databaseTransaction
    .insertInto('tags')
    .values({ userId, id, name, nameKey: getNameKey(name), version })
    .execute();
}

export async function updateTagRow(
  { databaseTransaction, userId, version }: WriteScope,
  { id, name }: Tag,
): Promise<void> {
  await databaseTransaction
    .updateTable('tags')
    .set({ name, nameKey: getNameKey(name), version })
    .where('userId', '=', userId)
    .where('id', '=', id)
    .execute();
}

/** Also stamps the transactions that lose the tag, so that devices pull them again. */
export async function deleteTagRow({ databaseTransaction, userId, version }: WriteScope, id: string): Promise<void> {
  const taggedIds = databaseTransaction
    .selectFrom('transactionTags')
    .select('transactionId')
    .where('userId', '=', userId)
    .where('tagId', '=', id);
  await databaseTransaction
    .updateTable('transactions')
    .set({ version })
    .where('userId', '=', userId)
    .where('id', 'in', taggedIds)
    .execute();
  await databaseTransaction.deleteFrom('tags').where('userId', '=', userId).where('id', '=', id).execute();
}
