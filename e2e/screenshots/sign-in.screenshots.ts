import { advanceClock } from '@expense-tracker/api/test/test-clock';
import { it } from 'vitest';

import { expectText, findInput, openAppAsUser, requestCode, signInByEmail, tapControl } from '../support/actions';
import { startBackend } from '../support/backend';
import { openApp } from '../support/browser';
import { createStateRecorder } from './capture';

const backend = await startBackend();
const captureState = createStateRecorder('sign-in');

it('captures the email step', async () => {
  const page = await openApp(backend);
  await expectText(page, 'Continue with email');
  await captureState(page, 'welcome');

  await tapControl(page, 'Continue with email');
  await captureState(page, 'email');

  await findInput(page, 'Email').fill('name@example');
  await tapControl(page, 'Send code');
  await captureState(page, 'invalid-email');

  await page.context().setOffline(true);
  await findInput(page, 'Email').fill('name@example.com');
  await tapControl(page, 'Send code');
  await expectText(page, 'Sign-in unavailable, retry');
  await captureState(page, 'unavailable');
});

it('captures the code step', async () => {
  const page = await openApp(backend);
  await requestCode(page, 'name@example.com');
  await findInput(page, 'Code').fill('482');
  await captureState(page, 'code-with-countdown');

  await findInput(page, 'Code').fill('482913');
  await expectText(page, "That code isn't right");
  await captureState(page, 'wrong-code');

  for (let attemptCount = 0; attemptCount < 5; attemptCount += 1) {
    await tapControl(page, 'Sign in');
  }
  await expectText(page, '5 attempts');
  await captureState(page, 'too-many-attempts');

  advanceClock({ minutes: 11 });
  await tapControl(page, 'Sign in');
  await expectText(page, 'This code has expired');
  await captureState(page, 'expired-code');
});

it('captures onboarding', async () => {
  const page = await openApp(backend);
  await signInByEmail(page, backend, 'new@example.com');
  await expectText(page, 'US Dollar');
  await captureState(page, 'currency');

  await findInput(page, 'Search currencies').fill('zloti');
  await captureState(page, 'currency-no-match');

  await findInput(page, 'Search currencies').fill('franc');
  await tapControl(page, /Swiss Franc/, 'radio');
  await captureState(page, 'currency-search');

  await tapControl(page, 'Continue with CHF');
  await captureState(page, 'budget');
});

it('captures an expired session', async () => {
  const { page } = await openAppAsUser(backend);
  advanceClock({ days: 91 });
  await page.reload();
  await expectText(page, 'Your session has ended');
  await captureState(page, 'session-expired');

  await page.goto('/unknown');
  await expectText(page, "There's nothing here");
  await captureState(page, 'unknown-route');
});
