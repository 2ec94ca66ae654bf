import { expect, it } from 'vitest';

import { expectNoText, expectText, openAddOption, openAppAsUser, tapControl, typeOnKeypad } from '../support/actions';
import { startBackend } from '../support/backend';

const backend = await startBackend();

it('acceptance check 7: an expense added offline shows "Pending sync" until the device reconnects', async () => {
  const { page, user } = await openAppAsUser(backend);
  await tapControl(page, 'Transactions', 'tab');
  await page.context().setOffline(true);
  await openAddOption(page, 'Manual');
  await typeOnKeypad(page, '12.50');
  await tapControl(page, 'Save expense');
  await expectText(page, 'Pending sync −$12.50');

  await page.context().setOffline(false);

  await expectNoText(page, 'Pending sync');
  await expectText(page, '1 transaction · Net −$12.50');
  expect(await user.pullChanges()).toMatchObject({ transactions: [{ amount: '12.50' }] });
});
