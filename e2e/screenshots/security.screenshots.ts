import { it } from 'vitest';

import { addVirtualAuthenticator, completeOnboarding } from '../support/account-actions';
import { expectText, signInByEmail, tapControl } from '../support/actions';
import { getPasskeyOrigin, startBackend } from '../support/backend';
import { openApp } from '../support/browser';
import { createStateRecorder } from './capture';

const backend = await startBackend();
const captureState = createStateRecorder('security');

it('captures the path from Welcome to the lock screen', async () => {
  const page = await openApp(backend, { baseURL: getPasskeyOrigin() });
  await addVirtualAuthenticator(page);
  await expectText(page, 'Sign in with a passkey');
  await captureState(page, 'welcome');

  await tapControl(page, 'Sign in with a passkey');
  await expectText(page, 'No passkey was chosen');
  await captureState(page, 'passkey-cancelled');

  await page.route('**/sync/pull*', (route) => route.abort());
  await signInByEmail(page, backend, 'you@example.com');
  await expectText(page, "Couldn't load your history");
  await captureState(page, 'first-sync-failed');

  await page.unrouteAll();
  await page.reload();
  await expectText(page, 'US Dollar');
  await captureState(page, 'onboarding');

  await completeOnboarding(page);
  await expectText(page, 'Skip the code next time');
  await captureState(page, 'passkey-offer');

  await tapControl(page, 'Not now');
  await page.goto('/settings/security');
  await expectText(page, 'No passkeys yet');
  await captureState(page, 'no-passkeys');

  await tapControl(page, 'Add a passkey');
  await expectText(page, 'Added ');
  await tapControl(page, 'App lock', 'switch');
  await tapControl(page, 'Match');
  await captureState(page, 'passkeys');

  await page.reload();
  await tapControl(page, 'No match');
  await captureState(page, 'lock-screen');
});
