import type { Insertable, Selectable } from 'kysely';

import type { Schema } from '../../database/schema';
import type { UserScope, WriteScope } from '../../database/scope';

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
