import type { Scope, UserScope } from '../../database/scope';

export async function insertSession(
  { databaseTransaction, userId }: UserScope,
  id: string,
  expiresAt: Date,
): Promise<void> {
  await databaseTransaction.insertInto('sessions').values({ userId, id, expiresAt }).execute();
}

/** Returns whether the session exists, and delays its deletion until the SQL transaction ends. */
export async function lockSession({ databaseTransaction, userId }: UserScope, id: string): Promise<boolean> {
  const session = await databaseTransaction
    .selectFrom('sessions')
    .select('id')
    .where('userId', '=', userId)
    .where('id', '=', id)
    .forKeyShare()
    .executeTakeFirst();
  return session !== undefined;
}

export async function updateSessionExpiry(
  { databaseTransaction, userId }: UserScope,
  id: string,
  expiresAt: Date,
): Promise<void> {
  await databaseTransaction
    .updateTable('sessions')
    .set({ expiresAt })
    .where('userId', '=', userId)
    .where('id', '=', id)
    .execute();
}

export async function deleteSession({ databaseTransaction, userId }: UserScope, id: string): Promise<void> {
  await databaseTransaction.deleteFrom('sessions').where('userId', '=', userId).where('id', '=', id).execute();
}

export async function deleteOtherSessions({ databaseTransaction, userId }: UserScope, id: string): Promise<void> {
  await databaseTransaction.deleteFrom('sessions').where('userId', '=', userId).where('id', '!=', id).execute();
}

export async function deleteExpiredSessions({ databaseTransaction }: Scope): Promise<void> {
  await databaseTransaction.deleteFrom('sessions').where('expiresAt', '<', new Date()).execute();
}
