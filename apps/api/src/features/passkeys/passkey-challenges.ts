import { ApiError } from '@expense-tracker/domain';

import type { Scope } from '../../database/scope';

export const CHALLENGE_LIFETIME_MS = 5 * 60 * 1000;

/** `userId` is the user who is adding a passkey, or null for a sign-in. */
type Challenge = { challenge: string; userId: string | null };

export async function insertChallenge({ databaseTransaction }: Scope, challenge: Challenge): Promise<void> {
  const expiresAt = new Date(Date.now() + CHALLENGE_LIFETIME_MS);
  await databaseTransaction
    .insertInto('passkeyChallenges')
    .values({ ...challenge, expiresAt })
    .execute();
}

/** Deletes the challenge. Throws when it has expired, was already used or was issued for another purpose. */
export async function consumeChallenge(
  { databaseTransaction }: Scope,
  { challenge, userId }: Challenge,
): Promise<void> {
  const { numDeletedRows } = await databaseTransaction
    .deleteFrom('passkeyChallenges')
    .where('challenge', '=', challenge)
    .where('userId', 'is not distinct from', userId)
    .where('expiresAt', '>', new Date())
    .executeTakeFirst();
  if (numDeletedRows === 0n) {
    throw new ApiError('invalid_passkey', 'This request has expired. Try again.');
  }
}

export async function deleteExpiredChallenges({ databaseTransaction }: Scope): Promise<void> {
  await databaseTransaction.deleteFrom('passkeyChallenges').where('expiresAt', '<', new Date()).execute();
}
