import { addMonths, getMonth } from '@expense-tracker/domain';
import { it } from 'vitest';

import { expectText, getToday, openAppAsUser, tapControl } from '../support/actions';
import { askQuestion } from '../support/assistant-actions';
import { startBackend } from '../support/backend';

const backend = await startBackend();

it('acceptance check 8: three food expenses of last month are answered with their total of 120', async () => {
  const date = `${addMonths(getMonth(getToday()), -1)}-15`;
  const { page } = await openAppAsUser(backend, {
    async seedData(user) {
      const [groceries, dining] = [await user.getCategoryId('groceries'), await user.getCategoryId('dining')];
      await user.createTransaction({ amount: '50.00', categoryId: groceries, date });
      await user.createTransaction({ amount: '45.50', categoryId: groceries, date });
      await user.createTransaction({ amount: '24.50', categoryId: dining, date });
      await user.createTransaction({ amount: '7.00', categoryId: dining, date: getToday() });
      await user.createTransaction({ amount: '300.00', categoryId: await user.getCategoryId('travel'), date });
    },
  });

  await tapControl(page, 'Assistant', 'tab');
  await askQuestion(page, 'What did I spend on food last month?');

  await expectText(page, 'You spent $120.00 on Groceries and Dining');
});
