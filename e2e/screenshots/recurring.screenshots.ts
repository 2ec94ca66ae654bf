import { addDays } from '@expense-tracker/domain';
import { buildRecurringRule } from '@expense-tracker/domain/test';
import { it } from 'vitest';

import { openSettings } from '../support/account-actions';
import { getToday, openAddOption, openAppAsUser, tapControl, typeOnKeypad } from '../support/actions';
import { startBackend } from '../support/backend';
import { scrollToCard } from '../support/chart-actions';
import { openAppWithDemoData } from '../support/demo-user';
import { createStateRecorder } from './capture';

const backend = await startBackend();
const captureState = createStateRecorder('recurring');

async function seedData(user) {
  const nextDate = addDays(getToday(), 1);
  const rules = [
    { type: 'income', merchant: 'Retainer', frequency: 'quarterly', categoryId: await user.getCategoryId('freelance') },
    { merchant: 'Cleaner', amount: '45.00', currency: 'EUR', frequency: 'weekly' },
  ].map((fields) => buildRecurringRule({ ...fields, nextDate }));
  await user.pushMutations(rules.map((payload) => ({ type: 'createRecurringRule', payload })));
  await user.pushMutation('updateRecurringRule', { id: rules[1].id, changedOn: getToday(), isPaused: true });
}

it('captures the recurring entries', async () => {
  const { page } = await openAppWithDemoData(backend, { seedData });
  await scrollToCard(page, 'Still to come');
  await captureState(page, 'home');
  await openSettings(page, 'Recurring');
  await captureState(page, 'filled');
  await tapControl(page, /^Cleaner/);
  await captureState(page, 'editor-paused');
  await tapControl(page, 'Delete');
  await captureState(page, 'delete-confirmation');
});

it('captures the creation of a recurring entry', async () => {
  const { page } = await openAppAsUser(backend);
  await openSettings(page, 'Recurring');
  await captureState(page, 'empty');
  await tapControl(page, 'Add recurring entry');
  await tapControl(page, 'Save');
  await captureState(page, 'editor-error');

  await page.goto('/');
  await openAddOption(page, 'Manual');
  await typeOnKeypad(page, '950');
  await tapControl(page, 'Repeat: Never');
  await captureState(page, 'frequency');
  await tapControl(page, /^Monthly/, 'radio');
  await captureState(page, 'entry');
});
