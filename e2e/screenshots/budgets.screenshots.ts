import { it } from 'vitest';

import { findInput, openAppAsUser, tapControl } from '../support/actions';
import { startBackend } from '../support/backend';
import { openAppWithDemoData } from '../support/demo-user';
import { createStateRecorder } from './capture';
import { seedExtremeValues } from './chart-fixtures';

const backend = await startBackend();
const captureState = createStateRecorder('budgets');

it('captures existing budgets', async () => {
  const { page } = await openAppWithDemoData(backend);
  await tapControl(page, /of budget/);
  await captureState(page, 'filled');
  await tapControl(page, /^Dining/);
  await captureState(page, 'editor');
  await tapControl(page, 'Delete');
  await captureState(page, 'delete-confirmation');
});

it('captures the first budget', async () => {
  const { page } = await openAppAsUser(backend);
  await page.goto('/budgets');
  await page.getByText('No budgets yet').waitFor();
  await captureState(page, 'empty');
  await tapControl(page, 'Add budget');
  await tapControl(page, 'Save budget');
  await captureState(page, 'missing-amount');
  await tapControl(page, /^All spending/);
  await captureState(page, 'category-picker');
  await tapControl(page, 'All spending', 'radio');
  await findInput(page, 'Monthly amount in USD').fill('2000');
  await tapControl(page, 'Save budget');
  await captureState(page, 'overall-only');
});

it('captures large amounts', async () => {
  const { page } = await openAppAsUser(backend, { homeCurrency: 'VND', seedData: seedExtremeValues });
  await tapControl(page, /of budget/);
  await captureState(page, 'exceeded');
});
