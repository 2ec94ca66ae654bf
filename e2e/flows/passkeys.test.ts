import { generateEmail } from '@expense-tracker/api/test/test-user';
import { it } from 'vitest';

import { addVirtualAuthenticator, completeOnboarding, openSettings } from '../support/account-actions';
import { expectText, signInByEmail, tapControl } from '../support/actions';
import { getPasskeyOrigin, startBackend } from '../support/backend';
import { openApp } from '../support/browser';

const backend = await startBackend();

async function signUpWithPasskey() {
  const page = await openApp(backend, { baseURL: getPasskeyOrigin() });
  await addVirtualAuthenticator(page);
  await signInByEmail(page, backend, generateEmail());
  await completeOnboarding(page);
  await tapControl(page, 'Add a passkey');
  return page;
}

async function signOutFromSettings(page) {
  await tapControl(page, /^Account/);
  await tapControl(page, 'Sign out');
  await tapControl(page, 'Sign out of this phone');
}

it('signs in with the passkey from onboarding, without an address', async () => {
  const page = await signUpWithPasskey();
  await tapControl(page, 'Settings');
  await signOutFromSettings(page);

  await tapControl(page, 'Sign in with a passkey');

  await expectText(page, 'No transactions yet');
});

it('rejects a passkey that was removed in Settings', async () => {
  const page = await signUpWithPasskey();
  await openSettings(page, 'Passkeys and app lock');
  await tapControl(page, /^Remove /);
  await tapControl(page, 'Remove passkey');
  await expectText(page, 'No passkeys yet');
  await tapControl(page, 'Back');
  await signOutFromSettings(page);

  await tapControl(page, 'Sign in with a passkey');

  await expectText(page, "We don't recognise this passkey");
});
