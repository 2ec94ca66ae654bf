import type { MutationResult } from '@expense-tracker/domain';

import type { UserScope } from '../../database/scope';
import { matchAnyId } from '../../database/sql-helpers';
import { isAfterPosition, type SyncPosition } from './sync-position';

/** The state that a cursor is compared with. */
export type SyncHead = { epoch: string; version: number; resetVersion: number };

export function getSyncHead({ databaseTransaction, userId }: UserScope): Promise<SyncHead> {
  return databaseTransaction
    .selectFrom(['profiles', 'databaseEpoch'])
    .select(['epoch', 'version', 'resetVersion'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
}

/** Returns the position of the `pageSize`th transaction or tombstone after `start`, or undefined when fewer follow. */
export function findPageEnd(
  { databaseTransaction, userId }: UserScope,
  start: SyncPosition,
  pageSize: number,
): Promise<SyncPosition | undefined> {
  const changes = databaseTransaction
    .selectFrom('transactions')
    .select(['userId', 'version', 'id'])
    .unionAll(databaseTransaction.selectFrom('tombstones').select(['userId', 'version', 'id']));
  return databaseTransaction
    .selectFrom(changes.as('changes'))
    .select(['version', 'id'])
    .where('userId', '=', userId)
    .where(isAfterPosition(start))
    .orderBy('version')
    .orderBy('id')
    .offset(pageSize - 1)
    .limit(1)
    .executeTakeFirst();
}

export async function findMutationResults(
  { databaseTransaction, userId }: UserScope,
  ids: string[],
): Promise<MutationResult[]> {
  const rows = await databaseTransaction
    .selectFrom('mutationResults')
    .select(['id', 'error'])
    .where('userId', '=', userId)
    .where('id', '=', matchAnyId(ids))
    .execute();
  return rows.map(({ id, error }) => (error === null ? { id, status: 'applied' } : { id, status: 'rejected', error }));
}

export async function insertMutationResult(
  { databaseTransaction, userId }: UserScope,
  result: MutationResult,
): Promise<void> {
  const error = result.status === 'rejected' ? result.error : null;
  await databaseTransaction.insertInto('mutationResults').values({ userId, id: result.id, error }).execute();
}
