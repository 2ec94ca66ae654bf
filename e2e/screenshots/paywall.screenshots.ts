import { noop } from 'es-toolkit';
import { it } from 'vitest';

import { expectText, openAppAsUser, tapControl } from '../support/actions';
import { startBackend } from '../support/backend';
import { createStateRecorder } from './capture';

const backend = await startBackend();
const captureState = createStateRecorder('paywall');

it('captures the offer', async () => {
  const { page } = await openAppAsUser(backend);
  await page.goto('/paywall');
  await expectText(page, 'Save 33%');
  await captureState(page, 'trial');

  await page.route('**/billing/stores', noop);
  await page.reload();
  await expectText(page, 'Loading prices');
  await captureState(page, 'prices-loading');

  await page.route('**/billing/stores', (route) => route.fulfill({ json: { stores: [] } }));
  await page.reload();
  await expectText(page, "The store isn't available");
  await captureState(page, 'store-unavailable');
});

it('captures checkout', async () => {
  const { page } = await openAppAsUser(backend, { email: 'you@example.com', seedData: (user) => user.expireTrial() });
  await page.goto('/settings');
  await expectText(page, 'Free plan');
  await captureState(page, 'settings-free');

  await tapControl(page, 'See plans');
  await tapControl(page, /^Monthly/, 'radio');
  await captureState(page, 'expired');

  await tapControl(page, 'Continue with monthly');
  await expectText(page, 'Test store');
  await captureState(page, 'purchasing');

  await tapControl(page, 'Decline');
  await expectText(page, 'Payment declined');
  await captureState(page, 'declined');

  await tapControl(page, 'Continue with monthly');
  await tapControl(page, 'Leave pending');
  await expectText(page, 'Your payment is pending');
  await captureState(page, 'pending');

  await page.route('**/billing/purchases', (route) => route.abort(), { times: 1 });
  await tapControl(page, 'Continue with monthly');
  await tapControl(page, 'Approve');
  await expectText(page, "couldn't confirm your purchase");
  await captureState(page, 'unconfirmed');

  await tapControl(page, 'Restore purchases');
  await expectText(page, "You're on Pro");
  await captureState(page, 'restored');

  await page.goto('/settings');
  await expectText(page, 'Paid until');
  await captureState(page, 'settings-pro');

  await tapControl(page, 'Manage');
  await captureState(page, 'pro');
});
