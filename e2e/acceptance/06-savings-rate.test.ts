import { expect, it } from 'vitest';

import { getToday, openAppAsUser } from '../support/actions';
import { startBackend } from '../support/backend';

const backend = await startBackend();

it('acceptance check 6: income of 1,000 with expenses of 750 shows a savings rate of 25%', async () => {
  const { page } = await openAppAsUser(backend, {
    async seedData(user) {
      await user.createTransaction({ type: 'income', amount: '1000.00', date: getToday() });
      await user.createTransaction({ type: 'expense', amount: '750.00', date: getToday() });
    },
  });

  expect(
    await page
      .getByLabel(/^Savings rate:/)
      .first()
      .innerText(),
  ).toBe('Savings rate\n25%');
});
