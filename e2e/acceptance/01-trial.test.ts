import { createTestUser, generateEmail } from '@expense-tracker/api/test/test-user';
import { expect, it } from 'vitest';

import { completeOnboarding, openSettings } from '../support/account-actions';
import { expectText, signInByEmail } from '../support/actions';
import { startBackend } from '../support/backend';
import { openApp } from '../support/browser';

const backend = await startBackend();

it('acceptance check 1: a first sign-in starts a trial of which Paywall shows 15 days', async () => {
  const email = generateEmail();
  const page = await openApp(backend);

  await signInByEmail(page, backend, email);
  await completeOnboarding(page);
  await openSettings(page, 'See plans');

  await expectText(page, 'Continue with yearly');
  await expectText(page, '15 days left in your trial');
  const user = await createTestUser(backend, { email });
  expect(await user.getJson('/profile')).toMatchObject({ plan: 'trial' });
});
