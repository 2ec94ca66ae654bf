import { sql } from 'kysely';

import { createAccountDeletedError, type Scope } from '../../database/scope';

/** Deletes waiting and running jobs. A running one then fails at its next write, which needs the profile. */
export async function deleteUserJobs({ databaseTransaction }: Scope, userId: string): Promise<void> {
  await sql`select delete_user_jobs(${userId})`.execute(databaseTransaction);
}

/** Waits for the user's write lock. Every table with a `user_id` cascades from the profile; the others are named here. */
export async function deleteUserRows({ databaseTransaction }: Scope, userId: string): Promise<void> {
  const { email } = await databaseTransaction
    .deleteFrom('profiles')
    .where('id', '=', userId)
    .returning('authSubject as email')
    .executeTakeFirstOrThrow(() => createAccountDeletedError());
  await databaseTransaction.deleteFrom('rateLimitWindows').where('subject', 'in', [userId, email]).execute();
  await databaseTransaction.deleteFrom('signInCodes').where('email', '=', email).execute();
}
