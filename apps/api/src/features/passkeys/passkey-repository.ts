import type { Passkey } from '@expense-tracker/domain';
import type { Insertable, Selectable } from 'kysely';

import type { Schema } from '../../database/schema';
import type { Scope, UserScope } from '../../database/scope';

export type PasskeyRow = Selectable<Schema['passkeys']>;

export function toPasskey({ id, name, createdAt, lastUsedAt }: PasskeyRow): Passkey {
  return { id, name, createdAt: createdAt.toISOString(), lastUsedAt: lastUsedAt?.toISOString() ?? null };
}

export function listPasskeys({ databaseTransaction, userId }: UserScope): Promise<PasskeyRow[]> {
  return databaseTransaction
    .selectFrom('passkeys')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('createdAt')
    .execute();
}

export function findPasskey({ databaseTransaction }: Scope, credentialId: string): Promise<PasskeyRow | undefined> {
  return databaseTransaction
    .selectFrom('passkeys')
    .selectAll()
    .where('credentialId', '=', credentialId)
    .executeTakeFirst();
}

/** Returns undefined when any user already has this credential id. */
export function insertPasskey(
  { databaseTransaction, userId }: UserScope,
  passkey: Omit<Insertable<Schema['passkeys']>, 'userId'>,
): Promise<PasskeyRow | undefined> {
  return databaseTransaction
    .insertInto('passkeys')
    .values({ ...passkey, userId })
    .onConflict((conflict) => conflict.column('credentialId').doNothing())
    .returningAll()
    .executeTakeFirst();
}

/** Returns false when the passkey no longer exists. */
export async function recordPasskeyUse(
  { databaseTransaction, userId }: UserScope,
  id: string,
  counter: number,
): Promise<boolean> {
  const { numUpdatedRows } = await databaseTransaction
    .updateTable('passkeys')
    .set({ counter, lastUsedAt: new Date() })
    .where('userId', '=', userId)
    .where('id', '=', id)
    .executeTakeFirst();
  return numUpdatedRows > 0n;
}

/** Returns false when the user has no such passkey. */
export async function deletePasskey({ databaseTransaction, userId }: UserScope, id: string): Promise<boolean> {
  const { numDeletedRows } = await databaseTransaction
    .deleteFrom('passkeys')
    .where('userId', '=', userId)
    .where('id', '=', id)
    .executeTakeFirst();
  return numDeletedRows > 0n;
}
