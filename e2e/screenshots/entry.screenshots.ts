import { it } from 'vitest';

import {
  chooseFiles,
  findInput,
  getSamplePath,
  openAddOption,
  openAppAsUser,
  tapControl,
  typeOnKeypad,
} from '../support/actions';
import { startBackend } from '../support/backend';
import { openAppWithDemoData } from '../support/demo-user';
import { createStateRecorder } from './capture';

const TAX_ERROR_STATES = [
  ['non-numeric-tax', '19%', 'Enter a number'],
  ['negative-tax', '-2', "can't be negative"],
  ['tax-decimals-error', '1.2345', 'USD has at most 2 decimals'],
  ['tax-digits-error', '1234567890123456', /Use at most \d+ digits/],
];

const backend = await startBackend();
const captureState = createStateRecorder('entry');

it('captures an expense', async () => {
  const { page } = await openAppWithDemoData(backend);
  await captureState(page, 'home');
  await openAddOption(page, 'Manual');
  await tapControl(page, 'Save expense');
  await captureState(page, 'missing-amount');

  await tapControl(page, /^Currency/);
  await captureState(page, 'currency-picker');

  await tapControl(page, /US Dollar/, 'radio');
  await typeOnKeypad(page, '42.50');
  await findInput(page, 'Merchant').fill('ha');
  await captureState(page, 'merchant-suggestions');

  await tapControl(page, 'Harbor Deli');
  await captureState(page, 'foreign-currency');

  await tapControl(page, /^Tax, tags and note/);
  await captureState(page, 'details');

  await tapControl(page, /^Tags/);
  await captureState(page, 'tag-picker');
  await page.getByRole('dialog', { name: 'Tags' }).getByRole('button', { name: 'Done' }).click();
  await page.getByRole('dialog', { name: 'Details' }).getByRole('button', { name: 'Done' }).click();

  await tapControl(page, 'Attach a photo');
  await chooseFiles(page, 'Choose from gallery', getSamplePath('receipt-cafe-linden.jpg'));
  await tapControl(page, 'Change attachment');
  await captureState(page, 'with-photo');
});

it('captures the validation errors', async () => {
  const { page } = await openAppAsUser(backend);
  await openAddOption(page, 'Manual');
  await typeOnKeypad(page, '0');
  await tapControl(page, 'Save expense');
  await captureState(page, 'zero-amount', 'Enter an amount above zero');

  await typeOnKeypad(page, '20');
  await tapControl(page, /^Tax, tags and note/);
  await findInput(page, 'Note').fill('Team lunch. '.repeat(50));
  await tapControl(page, 'Done');
  await tapControl(page, 'Save expense');
  await captureState(page, 'long-note', 'Use at most 500 characters');

  await findInput(page, 'Note').fill('');
  for (const [stateName, taxText, expectedError] of TAX_ERROR_STATES) {
    await findInput(page, 'Tax').fill(taxText);
    await captureState(page, stateName, expectedError);
  }
});

it('captures an edit', async () => {
  const { page } = await openAppWithDemoData(backend);
  await tapControl(page, 'Transactions', 'tab');
  await findInput(page, /^Search/).fill('Nordlicht');
  await page.getByRole('button', { name: 'Nordlicht' }).first().click();
  await tapControl(page, 'Edit');
  await captureState(page, 'edit-income');

  await tapControl(page, /^Date/);
  await captureState(page, 'date-picker');
  await tapControl(page, 'Done');

  await tapControl(page, /^Tax, tags and note/);
  await findInput(page, 'Tax').fill('9000');
  await tapControl(page, /^Refund/, 'switch');
  await tapControl(page, 'Done');
  await tapControl(page, 'Save refund');
  await captureState(page, 'refund-with-tax-error');
  await tapControl(page, 'Done');

  await tapControl(page, /^Currency/);
  await tapControl(page, /Japanese Yen/, 'radio');
  await captureState(page, 'decimals-error');
  await tapControl(page, 'Close');
  await captureState(page, 'unsaved-changes');
});
