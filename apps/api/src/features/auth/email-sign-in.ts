import { createHmac, randomInt } from 'node:crypto';

import {
  ApiError,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  type SignInResponse,
} from '@expense-tracker/domain';
import { DateTime } from 'luxon';

import { runAsSystem } from '../../database/scope';
import type { Dependencies } from '../../dependencies';
import { enforceRateLimits, type RateLimit } from '../../http/rate-limit';
import { findOrCreateProfile } from '../profile/profile-service';
import type { Mail } from './mailer';
import { startSession } from './session-service';
import { consumeSignInCode, recordSignInAttempt, replaceSignInCode } from './sign-in-code-repository';

const MAX_ATTEMPTS_PER_CODE = 5;
const CODE_LIMITS_PER_ADDRESS: RateLimit[] = [
  { resource: 'sign-in codes', maxCount: 5, window: 'hour' },
  { resource: 'sign-in codes', maxCount: 10, window: 'day' },
];

/** The hash is keyed, because an unkeyed hash of six digits can be reversed by enumeration. */
function hashCode(signingKey: string, email: string, code: string): Buffer {
  return createHmac('sha256', signingKey).update(`sign-in-code:${email}:${code}`).digest();
}

function buildSignInMail(email: string, code: string): Mail {
  return {
    to: email,
    subject: `${code} is your AI Expense Tracker code`,
    text: [
      `Your sign-in code is ${code}.`,
      `It works once, within ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`,
      "If you didn't ask for it, you can ignore this email.",
    ].join('\n\n'),
  };
}

export async function sendSignInCode(
  { database, mailer, signingKey }: Pick<Dependencies, 'database' | 'mailer' | 'signingKey'>,
  email: string,
): Promise<void> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const expiresAt = DateTime.utc().plus({ minutes: SIGN_IN_CODE_LIFETIME_MINUTES }).toJSDate();
  await runAsSystem(database, async (scope) => {
    await enforceRateLimits(scope, email, CODE_LIMITS_PER_ADDRESS);
    await replaceSignInCode(scope, { email, codeHash: hashCode(signingKey, email, code), attemptCount: 0, expiresAt });
  });

  try {
    await mailer.sendMail(buildSignInMail(email, code));
  } catch (error) {
    throw new ApiError('unavailable', "We couldn't send the email. Try again.", { cause: error });
  }
}

export async function verifySignInCode(
  { database, signingKey }: Pick<Dependencies, 'database' | 'signingKey'>,
  email: string,
  code: string,
): Promise<SignInResponse> {
  // The attempt commits on its own, so that the errors below do not roll it back.
  const storedCode = await runAsSystem(database, (scope) => recordSignInAttempt(scope, email));
  if (!storedCode || storedCode.expiresAt <= new Date()) {
    throw new ApiError('expired_code', 'This code has expired. Ask for a new one.');
  }
  if (storedCode.attemptCount > MAX_ATTEMPTS_PER_CODE) {
    throw new ApiError('too_many_attempts', `A code allows ${MAX_ATTEMPTS_PER_CODE} attempts. Ask for a new one.`);
  }

  return runAsSystem(database, async (scope) => {
    const isConsumed = await consumeSignInCode(scope, email, hashCode(signingKey, email, code));
    if (!isConsumed) {
      throw new ApiError('invalid_code', "That code isn't right. Check it and try again.");
    }
    const userId = await findOrCreateProfile(scope, email);
    return startSession({ ...scope, userId }, signingKey);
  });
}
