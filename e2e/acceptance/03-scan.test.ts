import { expect, it } from 'vitest';

import { expectText, findInput, getSamplePath, openAppAsUser, scanPhotos } from '../support/actions';
import { startBackend } from '../support/backend';

const backend = await startBackend();

it('acceptance check 3: Review shows the fields of a scanned receipt before any transaction exists', async () => {
  const { page, user } = await openAppAsUser(backend);

  await scanPhotos(page, getSamplePath('receipt-cafe-linden.jpg'));

  expect(await findInput(page, 'Merchant').inputValue()).toBe('Café Linden');
  expect(await findInput(page, 'Amount').inputValue()).toBe('23.80');
  expect(await findInput(page, 'Tax').inputValue()).toBe('3.80');
  await expectText(page, 'Category: Dining');
  expect(await user.pullChanges()).toMatchObject({ transactions: [] });
});
