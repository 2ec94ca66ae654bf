import { randomUUID } from 'node:crypto';

import type { Profile, SignInResponse } from '@expense-tracker/domain';
import { DateTime } from 'luxon';

import { getDatabaseEpoch } from '../../database/epoch';
import type { UserScope } from '../../database/scope';
import { getProfile } from '../profile/profile-repository';
import { hasSession, insertSession } from './session-repository';
import { createUnauthorizedError, type SessionClaims, signSessionToken } from './session-token';

const SESSION_LIFETIME_DAYS = 90;

export async function startSession(scope: UserScope, signingKey: string): Promise<SignInResponse> {
  const sessionId = randomUUID();
  const expiresAt = DateTime.utc().plus({ days: SESSION_LIFETIME_DAYS }).toJSDate();
  await insertSession(scope, sessionId, expiresAt);

  const claims = { userId: scope.userId, sessionId, epoch: await getDatabaseEpoch(scope) };
  return { token: await signSessionToken(claims, expiresAt, signingKey), profile: await getProfile(scope) };
}

/** Returns the profile behind a verified token. Throws `account_deleted` or `unauthorized` when it is void. */
export async function getSessionProfile(scope: UserScope, claims: SessionClaims): Promise<Profile> {
  // The epoch comes first: a profile that a restored backup lacks was not deleted, and its devices keep their data.
  if (claims.epoch !== (await getDatabaseEpoch(scope))) {
    throw createUnauthorizedError();
  }
  const profile = await getProfile(scope);
  if (!(await hasSession(scope, claims.sessionId))) {
    throw createUnauthorizedError();
  }
  return profile;
}
