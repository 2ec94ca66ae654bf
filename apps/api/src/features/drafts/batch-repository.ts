import type { Insertable, Selectable, Updateable } from 'kysely';

import type { Schema } from '../../database/schema';
import type { UserScope, WriteScope } from '../../database/scope';
import { matchAnyId } from '../../database/sql-helpers';
import { OPEN_DRAFT_STATUSES } from './draft-queries';

export type Batch = Selectable<Schema['batches']>;
export type NewBatch = Omit<Insertable<Schema['batches']>, 'userId'>;

export function findBatch({ databaseTransaction, userId }: UserScope, id: string): Promise<Batch | undefined> {
  return databaseTransaction
    .selectFrom('batches')
    .selectAll()
    .where('userId', '=', userId)
    .where('id', '=', id)
    .executeTakeFirst();
}

export async function insertBatch({ databaseTransaction, userId }: WriteScope, batch: NewBatch): Promise<void> {
  await databaseTransaction
    .insertInto('batches')
    .values({ ...batch, userId })
    .execute();
}

export async function updateBatch(
  { databaseTransaction, userId }: WriteScope,
  id: string,
  changes: Updateable<Schema['batches']>,
): Promise<void> {
  await databaseTransaction
    .updateTable('batches')
    .set(changes)
    .where('userId', '=', userId)
    .where('id', '=', id)
    .execute();
}

/** Returns those of `ids` that have no open draft. */
export function listClosedBatches({ databaseTransaction, userId }: UserScope, ids: string[]): Promise<Batch[]> {
  return databaseTransaction
    .selectFrom('batches')
    .selectAll()
    .where('userId', '=', userId)
    .where('id', '=', matchAnyId(ids))
    .where((expression) => {
      const openDrafts = expression
        .selectFrom('drafts')
        .select('drafts.id')
        .where('drafts.userId', '=', userId)
        .whereRef('batchId', '=', 'batches.id')
        .where('status', 'in', OPEN_DRAFT_STATUSES);
      return expression.not(expression.exists(openDrafts));
    })
    .execute();
}

export async function listTemporaryStorageKeys({ databaseTransaction, userId }: UserScope): Promise<string[]> {
  const batches = await databaseTransaction
    .selectFrom('batches')
    .select('temporaryStorageKey')
    .where('userId', '=', userId)
    .where('temporaryStorageKey', 'is not', null)
    .execute();
  return batches.flatMap(({ temporaryStorageKey }) => temporaryStorageKey ?? []);
}
