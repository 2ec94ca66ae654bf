import { readFile } from 'node:fs/promises';

import { createTransactionWithPhoto, parseArchive } from '@expense-tracker/api/test/test-export';
import { expect, it } from 'vitest';

import { expectText, getToday, openAppAsUser, readScreen, tapControl } from '../support/actions';
import { startBackend } from '../support/backend';

const backend = await startBackend();

async function openTaxReport() {
  const { page } = await openAppAsUser(backend, {
    async seedData(user) {
      await createTransactionWithPhoto(user, { date: getToday(), merchant: 'Café Linden', taxAmount: '1.60' });
      await user.createTransaction({ date: getToday(), merchant: 'Kiosk' });
    },
  });
  await tapControl(page, 'Analytics', 'tab');
  await tapControl(page, /^Tax report/);
  return page;
}

it('opens the expenses without a receipt from the tax report', async () => {
  const page = await openTaxReport();

  await tapControl(page, /^No receipt/);

  await expectText(page, 'Kiosk');
  expect(await readScreen(page)).not.toMatch('Café Linden');
});

it('exports the tax report with its receipts', async () => {
  const page = await openTaxReport();
  const expectedPath = `receipts/${getToday()} Café Linden.jpg`;

  const [download] = await Promise.all([page.waitForEvent('download'), tapControl(page, 'Export with receipts')]);

  expect(parseArchive(await readFile(await download.path()))).toMatchObject({
    paths: [expectedPath, 'transactions.csv'],
    rows: [
      { Tax: '1.60', 'Receipt file': expectedPath },
      { Tax: '', 'Receipt file': '' },
    ],
  });
});
