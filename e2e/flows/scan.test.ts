import { generateEmail } from '@expense-tracker/api/test/test-user';
import { expect, it } from 'vitest';

import {
  expectNoText,
  expectText,
  getSamplePath,
  openAppAsUser,
  scanPhotos,
  signInByEmail,
  tapControl,
  typeOnKeypad,
} from '../support/actions';
import { startBackend } from '../support/backend';
import { openApp } from '../support/browser';

const backend = await startBackend();
const RECEIPT_PATH = getSamplePath('receipt-cafe-linden.jpg');

it("shows a new user's first receipt on Home in the home currency", async () => {
  const page = await openApp(backend);
  await signInByEmail(page, backend, generateEmail());
  await tapControl(page, 'Continue with USD');
  await tapControl(page, 'Skip for now');

  await scanPhotos(page, RECEIPT_PATH);
  await tapControl(page, 'Save');

  await expectText(page, /Café Linden .* −\$25\.87 EUR 23\.80/);
  await expectNoText(page, 'to review');
});

it('uploads a photo after a restart when its first upload failed', async () => {
  const { page } = await openAppAsUser(backend);
  await page.route('**/extract?*', (route) => route.abort());
  await scanPhotos(page, RECEIPT_PATH);
  await expectText(page, "Couldn't upload");

  await page.goto('/');
  await page.unrouteAll({ behavior: 'wait' });

  await tapControl(page, '1 to review');
  await expectText(page, 'Café Linden');
});

it('carries an unreadable photo into manual entry', async () => {
  const { page, user } = await openAppAsUser(backend);
  await scanPhotos(page, getSamplePath('no-receipt.jpg'));
  await expectText(page, "Couldn't read this document");

  await tapControl(page, 'Enter manually');
  await typeOnKeypad(page, '4');
  await tapControl(page, 'Save expense');

  await expect
    .poll(() => user.pullChanges())
    .toMatchObject({ transactions: [{ amount: '4.00', documentType: 'receipt' }] });
});

it('reviews several gallery photos one after another', async () => {
  const { page, user } = await openAppAsUser(backend);
  await scanPhotos(page, [RECEIPT_PATH, RECEIPT_PATH]);
  await expectText(page, 'Review · 1 more');

  await tapControl(page, 'Save');
  await expectNoText(page, '1 more');
  await tapControl(page, 'Save');

  await expect.poll(() => user.pullChanges()).toHaveProperty('transactions.length', 2);
});
