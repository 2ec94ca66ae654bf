import { expect, it } from 'vitest';

import { expectText, findInput, tapControl } from '../support/actions';
import { startBackend } from '../support/backend';
import { compareStatementRow, openAppWithForeignIncome } from '../support/charge-actions';

const backend = await startBackend();

it("a charged amount entered in Detail becomes the month's income", async () => {
  const { page, user } = await openAppWithForeignIncome(backend);
  await tapControl(page, /^Brightline Studio/);

  await tapControl(page, 'You received: Add amount');
  await findInput(page, 'You received').fill('4512');
  await tapControl(page, 'Save amount');
  await tapControl(page, 'Back');

  await expectText(page, 'Income €4,512.00');
  await expect.poll(() => user.pullChanges()).toMatchObject({ transactions: [{ amountHome: '4512.00' }] });
});

it('Review takes the charged amount from a statement row', async () => {
  const { page, user } = await openAppWithForeignIncome(backend);
  await compareStatementRow(page);

  await tapControl(page, "Use the bank's amount");

  await expect.poll(() => user.pullChanges()).toMatchObject({ transactions: [{ amountHome: '4512.00' }] });
});
