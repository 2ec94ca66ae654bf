import { getCurrentPlan, type Profile } from '@expense-tracker/domain';
import type { Insertable, Updateable } from 'kysely';

import type { Schema } from '../../database/schema';
import { createAccountDeletedError, type Scope, type UserScope } from '../../database/scope';

export async function getProfile({ databaseTransaction, userId }: UserScope): Promise<Profile> {
  const row = await databaseTransaction
    .selectFrom('profiles')
    .select(['id', 'authSubject as email', 'homeCurrency', 'isOnboarded', 'businessName', 'trialEndsAt', 'createdAt'])
    .select((expression) =>
      expression
        .selectFrom('subscriptions')
        .select(({ fn }) => fn.max('currentPeriodEnd').as('proUntil'))
        .where('userId', '=', userId)
        .where('status', '=', 'active')
        .as('proUntil'),
    )
    .select((expression) =>
      expression
        .exists(
          expression
            .selectFrom('subscriptions')
            .select('id')
            .where('userId', '=', userId)
            .where('status', '=', 'past_due'),
        )
        .$castTo<boolean>()
        .as('isPaymentPastDue'),
    )
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(() => createAccountDeletedError());

  const planDates = { trialEndsAt: row.trialEndsAt.toISOString(), proUntil: row.proUntil?.toISOString() ?? null };
  return { ...row, ...planDates, plan: getCurrentPlan(planDates, new Date()), createdAt: row.createdAt.toISOString() };
}

export async function findProfileId({ databaseTransaction }: Scope, email: string): Promise<string | undefined> {
  const profile = await databaseTransaction
    .selectFrom('profiles')
    .select('id')
    .where('authSubject', '=', email)
    .executeTakeFirst();
  return profile?.id;
}

/** Returns the id of an existing profile, and delays its deletion until the SQL transaction ends. */
export async function lockProfile({ databaseTransaction }: Scope, id: string): Promise<string | undefined> {
  const profile = await databaseTransaction
    .selectFrom('profiles')
    .select('id')
    .where('id', '=', id)
    .forKeyShare()
    .executeTakeFirst();
  return profile?.id;
}

export async function insertProfile(
  { databaseTransaction }: Scope,
  profile: Insertable<Schema['profiles']>,
): Promise<void> {
  await databaseTransaction.insertInto('profiles').values(profile).execute();
}

export async function updateProfileRow(
  { databaseTransaction, userId }: UserScope,
  changes: Updateable<Schema['profiles']>,
): Promise<void> {
  await databaseTransaction.updateTable('profiles').set(changes).where('id', '=', userId).execute();
}

/** An unchanged `timeZone` writes nothing, and so does not wait for the user's write lock. */
export async function updateTimeZone({ databaseTransaction, userId }: UserScope, timeZone: string): Promise<void> {
  await databaseTransaction
    .updateTable('profiles')
    .set({ timeZone })
    .where('id', '=', userId)
    .where('timeZone', '!=', timeZone)
    .execute();
}
