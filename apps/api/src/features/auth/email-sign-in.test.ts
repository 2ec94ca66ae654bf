import { countTrialDaysLeft } from '@expense-tracker/domain';
import { describe, expect, it, vi } from 'vitest';

import { advanceClock } from '../../../test/test-clock';
import { createTestServer } from '../../../test/test-server';
import { createTestUser, generateEmail, requestSignInCode } from '../../../test/test-user';
import { runAsSystem } from '../../database/scope';

const testServer = await createTestServer();

function requestCode(email) {
  return testServer.app.inject({ method: 'POST', url: '/auth/email/request', body: { email } });
}

function verifyCode(email, code) {
  return testServer.app.inject({ method: 'POST', url: '/auth/email/verify', body: { email, code } });
}

async function startSignIn() {
  const email = generateEmail();
  const code = await requestSignInCode(testServer, email);
  return { email, code, wrongCode: code === '000000' ? '111111' : '000000' };
}

function repeatRequest(count, sendRequest) {
  return Promise.all(Array.from({ length: count }, sendRequest));
}

describe('POST /auth/email/request', () => {
  it.each(['name', 'name@gmail', 'a@example.com\r\nBcc: b@example.com'])('rejects the address %j', async (email) => {
    const response = await requestCode(email);

    expect(response.json()).toEqual({ code: 'invalid_request', message: 'Enter a valid email address' });
  });

  it('stores only a hash of the code', async () => {
    const { email, code } = await startSignIn();

    const { codeHash } = await runAsSystem(testServer.database, ({ databaseTransaction }) =>
      databaseTransaction.selectFrom('signInCodes').select('codeHash').where('email', '=', email).executeTakeFirst(),
    );

    expect(codeHash.includes(code)).toBe(false);
  });

  it('refuses a sixth code within an hour', async () => {
    const email = generateEmail();
    await repeatRequest(5, () => requestCode(email));

    const response = await requestCode(email);

    expect(response.json()).toEqual({
      code: 'rate_limited',
      message: 'The limit is 5 sign-in codes per hour. Try again later.',
    });
  });

  it('refuses an eleventh code within a day', async () => {
    const email = generateEmail();
    await repeatRequest(5, () => requestCode(email));
    advanceClock({ hours: 2 });
    await repeatRequest(5, () => requestCode(email));
    advanceClock({ hours: 2 });

    const response = await requestCode(email);

    expect(response.json().message).toBe('The limit is 10 sign-in codes per day. Try again later.');
  });

  it('answers 503 when the mail cannot be sent', async () => {
    vi.spyOn(testServer.mailer, 'sendMail').mockRejectedValue(new Error('Connection refused'));

    const response = await requestCode(generateEmail());

    expect(response.statusCode).toBe(503);
  });
});

describe('POST /auth/email/verify', () => {
  it('starts a 15-day trial on the first sign-in', async () => {
    const { email, code } = await startSignIn();

    const { profile } = (await verifyCode(email, code)).json();

    expect(profile.plan).toBe('trial');
    expect(countTrialDaysLeft(profile, new Date())).toBe(15);
  });

  it('creates a profile that awaits onboarding on the first sign-in', async () => {
    const { email, code } = await startSignIn();

    const { profile } = (await verifyCode(email, code)).json();

    expect(profile).toMatchObject({ email, isOnboarded: false });
  });

  it('creates the default categories', async () => {
    const user = await createTestUser(testServer);

    const { categories } = await user.pullChanges();

    expect(categories).toHaveLength(21);
  });

  it('returns the same profile for another spelling of the address', async () => {
    const user = await createTestUser(testServer);
    const code = await requestSignInCode(testServer, user.email);

    const response = await verifyCode(` ${user.email.toUpperCase()} `, code);

    expect(response.json().profile.id).toBe(user.id);
  });

  it('rejects a wrong code', async () => {
    const { email, wrongCode } = await startSignIn();

    const response = await verifyCode(email, wrongCode);

    expect(response.json().code).toBe('invalid_code');
  });

  it('accepts a code once, also from concurrent requests', async () => {
    const { email, code } = await startSignIn();

    const responses = await repeatRequest(3, () => verifyCode(email, code));

    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 401, 401]);
  });

  it('rejects a code after 10 minutes', async () => {
    const { email, code } = await startSignIn();
    advanceClock({ minutes: 10 });

    const response = await verifyCode(email, code);

    expect(response.json().code).toBe('expired_code');
  });

  it.each([
    [4, 200],
    [5, 429],
  ])('answers the right code after %i wrong ones with %i', async (wrongAttemptCount, expectedStatus) => {
    const { email, code, wrongCode } = await startSignIn();
    await repeatRequest(wrongAttemptCount, () => verifyCode(email, wrongCode));

    const response = await verifyCode(email, code);

    expect(response.statusCode).toBe(expectedStatus);
  });
});
