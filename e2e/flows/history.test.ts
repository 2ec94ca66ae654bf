import { buildTransactionPayload } from '@expense-tracker/api/test/test-user';
import { addDays } from '@expense-tracker/domain';
import { expect, it } from 'vitest';

import {
  expectText,
  findControl,
  findInput,
  openAddOption,
  openAppAsUser,
  readScreen,
  tapControl,
  typeOnKeypad,
} from '../support/actions';
import { startBackend } from '../support/backend';

const backend = await startBackend();

it('keeps the three decimals of KWD 1.275 from the keypad to the server and back', async () => {
  const { page, user } = await openAppAsUser(backend);
  await tapControl(page, 'Transactions', 'tab');
  await openAddOption(page, 'Manual');
  await tapControl(page, 'Currency: USD');
  await findInput(page, 'Search currencies').fill('KWD');
  await tapControl(page, /Kuwaiti/, 'radio');
  await typeOnKeypad(page, '1.275');

  await tapControl(page, 'Save expense');

  await expect.poll(() => user.pullChanges()).toMatchObject({ transactions: [{ amount: '1.275', currency: 'KWD' }] });
  await tapControl(page, /KWD\s1\.275/);
  await expectText(page, /KWD 1\.275.*KWD 1 = USD/s);
});

it('bulk edit tags every transaction that matches the search', async () => {
  const { page, user } = await openAppAsUser(backend, {
    async seedData({ createTransaction }) {
      for (const merchant of ['Taxi Nord', 'Taxi Süd', 'Markthalle']) {
        await createTransaction({ merchant });
      }
    },
  });
  await tapControl(page, 'Transactions', 'tab');
  await findInput(page, /^Search/).fill('taxi');
  await expectText(page, '2 transactions');
  await findControl(page, /^Taxi Nord/).hover();
  await page.mouse.down();
  await expectText(page, '1 selected');
  await page.mouse.up();
  await tapControl(page, 'Select all');

  await tapControl(page, 'Tag selected');
  await tapControl(page, 'Business');
  await tapControl(page, 'Apply tags');

  async function listTaggedMerchants() {
    const { transactions } = await user.pullChanges();
    return transactions.flatMap(({ merchant, tagIds }) => (tagIds.length > 0 ? merchant : [])).sort();
  }
  await expect.poll(listTaggedMerchants).toEqual(['Taxi Nord', 'Taxi Süd']);
});

it('scrolls through several pages to the oldest transaction', async () => {
  const transactions = Array.from({ length: 700 }, (_, index) =>
    buildTransactionPayload({ merchant: `Shop ${index + 1}`, date: addDays('2026-03-02', -Math.floor(index / 5)) }),
  );
  const { page } = await openAppAsUser(backend, {
    seedData: (user) => user.pushMutation('createTransactions', { transactions }),
  });
  await tapControl(page, 'Transactions', 'tab');
  await findControl(page, /^Shop 1 /).hover();

  async function scrollDown() {
    await page.mouse.wheel(0, 10_000);
    return readScreen(page);
  }

  await expect.poll(scrollDown).toMatch('Shop 700');
});
