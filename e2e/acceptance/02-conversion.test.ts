import { expect, it } from 'vitest';

import { expectText, findInput, openAddOption, openAppAsUser, tapControl, typeOnKeypad } from '../support/actions';
import { startBackend } from '../support/backend';

const backend = await startBackend();

it('acceptance check 2: EUR 92.00 at 0.92 per USD is saved as USD 100.00', async () => {
  const { page, user } = await openAppAsUser(backend, { homeCurrency: 'USD' });
  await openAddOption(page, 'Manual');
  await tapControl(page, 'Currency: USD');
  await findInput(page, 'Search currencies').fill('EUR');
  await tapControl(page, /Euro/, 'radio');
  await typeOnKeypad(page, '92.00');

  await tapControl(page, 'Save expense');

  await expectText(page, '−$100.00 EUR 92.00');
  await expect.poll(() => user.pullChanges()).toMatchObject({ transactions: [{ amountHome: '100.00' }] });
});
