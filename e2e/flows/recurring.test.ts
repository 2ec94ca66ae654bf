import { addDays } from '@expense-tracker/domain';
import { expect, it } from 'vitest';

import { openSettings } from '../support/account-actions';
import {
  expectText,
  findInput,
  getToday,
  openAddOption,
  openAppAsUser,
  tapControl,
  typeOnKeypad,
} from '../support/actions';
import { startBackend } from '../support/backend';

const backend = await startBackend();

it("last week's entry, made recurring offline, adds today's occurrence after reconnecting", async () => {
  const { page } = await openAppAsUser(backend);
  await page.context().setOffline(true);
  await openAddOption(page, 'Manual');
  await typeOnKeypad(page, '30');
  await tapControl(page, /^Date/);
  await page.getByLabel('Selected date').fill(addDays(getToday(), -7));
  await tapControl(page, 'Done');
  await tapControl(page, 'Repeat: Never');
  await tapControl(page, /^Weekly/, 'radio');
  await tapControl(page, 'Save expense');

  await page.context().setOffline(false);
  await tapControl(page, 'Transactions', 'tab');

  await expectText(page, '2 transactions');
});

it('a recurring entry can be paused', async () => {
  const { page, user } = await openAppAsUser(backend);
  await openSettings(page, 'Recurring');
  await tapControl(page, 'Add recurring entry');
  await findInput(page, 'Amount').fill('1200');
  await findInput(page, 'Merchant').fill('Rent');
  await tapControl(page, 'Save');

  await tapControl(page, /^Rent/);
  await tapControl(page, /^Pause/, 'switch');
  await tapControl(page, 'Save');

  await expect.poll(() => user.pullChanges()).toMatchObject({ recurringRules: [{ merchant: 'Rent', isPaused: true }] });
});
