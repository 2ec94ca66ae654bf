import { expect, it } from 'vitest';

import { expectText, openAppAsUser, tapControl } from '../support/actions';
import { startBackend } from '../support/backend';

const backend = await startBackend();

function openAppAsFreeUser() {
  return openAppAsUser(backend, { seedData: (user) => user.expireTrial() });
}

async function tapVoice(page) {
  await tapControl(page, 'Add');
  await tapControl(page, /Voice/);
}

async function runCheckout(page, storeResponse) {
  await tapVoice(page);
  await tapControl(page, 'Continue with yearly');
  await tapControl(page, storeResponse);
}

it('acceptance check 4: Voice opens Paywall for a free user', async () => {
  const { page } = await openAppAsFreeUser();

  await tapVoice(page);

  await expectText(page, 'Your trial has ended');
  await expectText(page, 'Continue with yearly');
});

it('makes a free user Pro after an approved payment', async () => {
  const { page, user } = await openAppAsFreeUser();

  await runCheckout(page, 'Approve');

  await expectText(page, "You're on Pro");
  expect(await user.getJson('/profile')).toMatchObject({ plan: 'pro' });
});

it('leaves the plan unchanged after a declined payment', async () => {
  const { page, user } = await openAppAsFreeUser();

  await runCheckout(page, 'Decline');

  await expectText(page, 'Payment declined');
  expect(await user.getJson('/profile')).toMatchObject({ plan: 'free' });
});
