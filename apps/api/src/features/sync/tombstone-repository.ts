import { ApiError, type ReplacementIds, type Tombstone } from '@expense-tracker/domain';

import type { UserScope, WriteScope } from '../../database/scope';
import { matchAnyId } from '../../database/sql-helpers';
import { isAfterPosition, isUpToPosition, type SyncPosition } from './sync-position';

type NewTombstone = Tombstone & { replacementId?: string; isMerged?: boolean };

export async function insertTombstones(
  { databaseTransaction, userId, version }: WriteScope,
  tombstones: NewTombstone[],
): Promise<void> {
  if (tombstones.length === 0) {
    return;
  }
  await databaseTransaction
    .insertInto('tombstones')
    .values(tombstones.map((tombstone) => ({ ...tombstone, userId, version })))
    .execute();
}

export async function findDeletedIds(
  { databaseTransaction, userId }: UserScope,
  type: Tombstone['type'],
  ids: string[],
): Promise<string[]> {
  const tombstones = await databaseTransaction
    .selectFrom('tombstones')
    .select('id')
    .where('userId', '=', userId)
    .where('type', '=', type)
    .where('id', '=', matchAnyId(ids))
    .execute();
  return tombstones.map(({ id }) => id);
}

export async function isDeleted(scope: UserScope, { type, id }: Tombstone): Promise<boolean> {
  const deletedIds = await findDeletedIds(scope, type, [id]);
  return deletedIds.length > 0;
}

/** For a change to a missing row: deletion wins over the change, whereas an id that never existed is rejected. */
export async function assertDeleted(scope: UserScope, entity: Tombstone): Promise<void> {
  if (!(await isDeleted(scope, entity))) {
    throw new ApiError('not_found', `This ${entity.type} doesn't exist`);
  }
}

/** Returns the id of the category, tag or rule that `id` was merged into, or `id` itself. */
export async function resolveMergedId(
  { databaseTransaction, userId }: UserScope,
  { type, id }: Tombstone,
): Promise<string> {
  const tombstone = await databaseTransaction
    .selectFrom('tombstones')
    .select('replacementId')
    .where('userId', '=', userId)
    .where('type', '=', type)
    .where('id', '=', id)
    .where('isMerged', '=', true)
    .executeTakeFirst();
  return tombstone?.replacementId ?? id;
}

export async function loadReplacementIds({ databaseTransaction, userId }: UserScope): Promise<ReplacementIds> {
  const tombstones = await databaseTransaction
    .selectFrom('tombstones')
    .select(['id', 'replacementId'])
    .where('userId', '=', userId)
    .where('type', 'in', ['category', 'tag'])
    .execute();
  return new Map(tombstones.map(({ id, replacementId }) => [id, replacementId]));
}

export function listTombstones(
  { databaseTransaction, userId }: UserScope,
  start: SyncPosition,
  end: SyncPosition,
): Promise<Tombstone[]> {
  return databaseTransaction
    .selectFrom('tombstones')
    .select(['type', 'id'])
    .where('userId', '=', userId)
    .where(isAfterPosition(start))
    .where(isUpToPosition(end))
    .execute();
}
