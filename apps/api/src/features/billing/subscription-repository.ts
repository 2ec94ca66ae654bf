import { randomUUID } from 'node:crypto';

import { type Selectable, sql } from 'kysely';

import type { Schema } from '../../database/schema';
import type { Scope } from '../../database/scope';

type SubscriptionRow = Omit<Selectable<Schema['subscriptions']>, 'id'>;

export async function generateFetchNumber({ databaseTransaction }: Scope): Promise<number> {
  const { fetchNumber } = await databaseTransaction
    .selectNoFrom(sql<number>`nextval('subscription_fetch_numbers')`.as('fetchNumber'))
    .executeTakeFirstOrThrow();
  return fetchNumber;
}

/** Serialises the writers of one subscription, which may have no row yet. */
export async function lockSubscription({ databaseTransaction }: Scope, providerRef: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${providerRef}, 0))`.execute(databaseTransaction);
}

export async function findSubscriberId(
  { databaseTransaction }: Scope,
  providerRef: string,
): Promise<string | undefined> {
  const subscription = await databaseTransaction
    .selectFrom('subscriptions')
    .select('userId')
    .where('providerRef', '=', providerRef)
    .executeTakeFirst();
  return subscription?.userId;
}

/** Changes nothing when the row already has the result of a later fetch. */
export async function upsertSubscription({ databaseTransaction }: Scope, row: SubscriptionRow): Promise<void> {
  await databaseTransaction
    .insertInto('subscriptions')
    .values({ ...row, id: randomUUID() })
    .onConflict((conflict) =>
      conflict.column('providerRef').doUpdateSet(row).where('subscriptions.fetchNumber', '<', row.fetchNumber),
    )
    .execute();
}

export async function cancelSubscription({ databaseTransaction }: Scope, providerRef: string): Promise<void> {
  await databaseTransaction
    .updateTable('subscriptions')
    .set({ status: 'canceled' })
    .where('providerRef', '=', providerRef)
    .execute();
}
