import { randomUUID } from 'node:crypto';

import type { Profile, SignInResponse } from '@expense-tracker/domain';
import { DateTime } from 'luxon';

import { getDatabaseEpoch } from '../../database/epoch';
import type { UserScope } from '../../database/scope';
import { getProfile } from '../profile/profile-repository';
import { insertSession, lockSession, updateSessionExpiry } from './session-repository';
import { createUnauthorizedError, type SessionClaims, signSessionToken } from './session-token';

const SESSION_LIFETIME_DAYS = 90;

function calculateSessionExpiry(): Date {
  return DateTime.utc().plus({ days: SESSION_LIFETIME_DAYS }).toJSDate();
}

export async function startSession(scope: UserScope, signingKey: string): Promise<SignInResponse> {
  const sessionId = randomUUID();
  const expiresAt = calculateSessionExpiry();
  await insertSession(scope, sessionId, expiresAt);

  const claims = { userId: scope.userId, sessionId, epoch: await getDatabaseEpoch(scope) };
  const token = await signSessionToken(claims, expiresAt, signingKey);
  return { token, profile: await getProfile(scope), databaseEpoch: claims.epoch };
}

/** Restarts the session's lifetime and returns a new token. The old one stays valid, so a lost response is harmless. */
export async function renewSession(scope: UserScope, claims: SessionClaims, signingKey: string): Promise<string> {
  const expiresAt = calculateSessionExpiry();
  await updateSessionExpiry(scope, claims.sessionId, expiresAt);
  return signSessionToken(claims, expiresAt, signingKey);
}

/** Returns the profile behind a verified token. Throws `account_deleted` or `unauthorized` when it is void. */
export async function getSessionProfile(scope: UserScope, claims: SessionClaims): Promise<Profile> {
  // The epoch comes first: a profile that a restored backup lacks was not deleted, and its devices keep their data.
  if (claims.epoch !== (await getDatabaseEpoch(scope))) {
    throw createUnauthorizedError();
  }
  // The lock waits for a concurrent account deletion, which getProfile then reports as `account_deleted`.
  const hasSession = await lockSession(scope, claims.sessionId);
  const profile = await getProfile(scope);
  if (!hasSession) {
    throw createUnauthorizedError();
  }
  return profile;
}
