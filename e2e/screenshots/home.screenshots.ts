import { it } from 'vitest';

import { expectText, findControl, getToday, openAppAsUser, tapControl } from '../support/actions';
import { startBackend } from '../support/backend';
import { scrollToCard } from '../support/chart-actions';
import { openAppWithDemoData } from '../support/demo-user';
import { createStateRecorder } from './capture';
import { seedExtremeValues, setBudget } from './chart-fixtures';

const MILLISECONDS_PER_DAY = 24 * 60 * 60 * 1000;

const backend = await startBackend();
const captureState = createStateRecorder('home');

it('captures a filled month', async () => {
  const { page } = await openAppWithDemoData(backend);
  await captureState(page, 'filled');
  await scrollToCard(page, 'Spending by category');
  await captureState(page, 'categories');
  await scrollToCard(page, 'Daily activity');
  await captureState(page, 'pro-charts');

  await page.getByText('Net this month').scrollIntoViewIfNeeded();
  await tapControl(page, /^Month:/);
  await tapControl(page, 'Previous year');
  await captureState(page, 'month-picker');
  await tapControl(page, /^December/, 'radio');
  await captureState(page, 'past-month');
});

it('captures a new account as it fills', async () => {
  const { page, user } = await openAppAsUser(backend);
  await captureState(page, 'empty');

  await user.createTransaction({ amount: '450.00', date: getToday(), merchant: 'Markthalle' });
  await user.uploadReceipt();
  await page.reload();
  await expectText(page, '1 to review');
  await captureState(page, 'no-budget-with-drafts');

  await setBudget(user, '500');
  await user.expireTrial();
  await page.reload();
  await expectText(page, '90% of budget');
  await captureState(page, 'amber');
  await findControl(page, 'Currencies, needs Pro').scrollIntoViewIfNeeded();
  await captureState(page, 'locked-cards');
});

it('captures large amounts over the budget', async () => {
  const { page } = await openAppAsUser(backend, { homeCurrency: 'VND', seedData: seedExtremeValues });
  await captureState(page, 'red-with-negative-net');
  await scrollToCard(page, 'Spending by category');
  await captureState(page, 'many-categories');
});

it('captures the notices after 13 days offline', async () => {
  const { page } = await openAppWithDemoData(backend);
  await page.route(`${backend.apiUrl}/**`, (route) => route.abort());
  await page.clock.setSystemTime(Date.now() + 13 * MILLISECONDS_PER_DAY);
  await page.reload();
  await expectText(page, "You're offline");
  await captureState(page, 'offline-with-stale-rates-and-trial-ending');
});
