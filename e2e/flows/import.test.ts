import { expect, it } from 'vitest';

import { expectText, findInput, getSamplePath, openAppAsUser, tapControl } from '../support/actions';
import { startBackend } from '../support/backend';
import { importCsv, importPdf } from '../support/draft-actions';

const backend = await startBackend();

it('selects nothing when a statement is imported a second time', async () => {
  const { page, user } = await openAppAsUser(backend);
  await importPdf(page, getSamplePath('statement-september-2026.pdf'));
  await tapControl(page, 'Save 12 transactions');
  await expect.poll(() => user.pullChanges()).toHaveProperty('transactions.length', 12);

  await importPdf(page, getSamplePath('statement-september-2026.pdf'));

  await expectText(page, 'None selected');
});

it('reads a protected invoice with the second password', async () => {
  const { page } = await openAppAsUser(backend);
  await importPdf(page, getSamplePath('invoice-protected.pdf'));
  await page.getByLabel('Password').fill('wrong');
  await tapControl(page, 'Unlock');
  await expectText(page, "That password doesn't open this PDF");

  await page.getByLabel('Password').fill('sample');
  await tapControl(page, 'Unlock');

  expect(await findInput(page, 'Amount').inputValue()).toBe('252.00');
});

it("creates the new category of a free user's CSV file", async () => {
  const { page, user } = await openAppAsUser(backend, { seedData: (newUser) => newUser.expireTrial() });
  await importCsv(page, getSamplePath('tracker-export.csv'));

  await tapControl(page, 'Save 4 transactions');

  await expect.poll(() => user.pullChanges()).toHaveProperty('transactions.length', 4);
  const { categories, transactions } = await user.pullChanges();
  const { categoryId } = transactions.find(({ merchant }) => merchant === 'Green Paws');
  expect(categories.find(({ id }) => id === categoryId)).toMatchObject({ name: 'Pets' });
});

it('reads ambiguous dates in the order that the user chooses', async () => {
  const { page } = await openAppAsUser(backend);
  await importCsv(page, getSamplePath('ambiguous-dates.csv'));

  await tapControl(page, /^Day first/);

  await expectText(page, /Harbour Coffee.*Apr 3, 2026/);
});
