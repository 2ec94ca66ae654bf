import { randomUUID } from 'node:crypto';

import { submitPurchase } from '@expense-tracker/api/test/test-purchases';
import { it } from 'vitest';

import { expectText, findInput, openAddOption, openAppAsUser, tapControl, typeOnKeypad } from '../support/actions';
import { startBackend } from '../support/backend';
import { createStateRecorder } from './capture';

const backend = await startBackend();
const captureState = createStateRecorder('settings');

async function createBudgets(user) {
  const amountsByCategoryId = new Map([
    [null, '3000.00'],
    [await user.getCategoryId('dining'), '350.00'],
  ]);
  for (const [categoryId, monthlyAmount] of amountsByCategoryId) {
    await user.pushMutation('setBudget', { id: randomUUID(), categoryId, monthlyAmount, currency: 'USD' });
  }
}

it('captures Settings', async () => {
  const { page } = await openAppAsUser(backend, { email: 'you@example.com', seedData: createBudgets });
  await page.goto('/settings');
  await expectText(page, 'Pro trial');
  await captureState(page, 'trial');

  await tapControl(page, /^Home currency/);
  await findInput(page, 'Search currencies').fill('EUR');
  await tapControl(page, /Euro/, 'radio');
  await expectText(page, 'Switch to EUR?');
  await captureState(page, 'currency-change');

  await tapControl(page, 'Switch to EUR');
  await tapControl(page, 'Import and export');
  await captureState(page, 'export');

  await page.goto('/settings/privacy');
  await expectText(page, 'No ads');
  await captureState(page, 'privacy');

  await page.goto('/settings/terms');
  await expectText(page, 'Not financial advice');
  await captureState(page, 'terms');
});

it('captures the account', async () => {
  const { page } = await openAppAsUser(backend, { email: 'name@example.com' });
  await page.route('**/sync/push', (route) => route.abort());
  await openAddOption(page, 'Manual');
  await typeOnKeypad(page, '5');
  await tapControl(page, /^Save/);
  await page.waitForURL('/');
  await page.goto('/settings/account');
  await expectText(page, 'Signed in as');
  await captureState(page, 'account');

  await tapControl(page, 'Sign out');
  await expectText(page, '1 change not synced');
  await captureState(page, 'sign-out-with-pending-writes');

  await tapControl(page, 'Stay signed in');
  await tapControl(page, /^Business name/);
  await findInput(page, 'Name on your invoices').fill('Linden Studio');
  await captureState(page, 'business-name');
});

it('captures Delete everything', async () => {
  const { page } = await openAppAsUser(backend, { seedData: (user) => submitPurchase(user) });
  await page.goto('/settings/delete');
  await findInput(page, 'Type DELETE to confirm').fill('DELETE');
  await captureState(page, 'deletion');

  const heldRoute = new Promise((resolve) => page.route('**/delete-account', resolve));
  await tapControl(page, 'Delete everything');
  await captureState(page, 'deletion-in-progress');

  const json = { code: 'internal_error', message: 'Something went wrong on our side. Try again.' };
  await (await heldRoute).fulfill({ status: 500, json });
  await expectText(page, 'on our side');
  await captureState(page, 'deletion-failed');

  await page.context().setOffline(true);
  await expectText(page, 'Needs connection');
  await captureState(page, 'deletion-offline');
});
