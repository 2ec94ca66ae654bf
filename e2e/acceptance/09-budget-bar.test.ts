import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { expectText, findControl, getToday, openAppAsUser } from '../support/actions';
import { startBackend } from '../support/backend';

const AMBER = 'rgb(242, 163, 27)';

const backend = await startBackend();

function measureFill(bar) {
  return bar.evaluate((track) => ({
    color: getComputedStyle(track.firstElementChild).backgroundColor,
    percent: Math.round((100 * track.firstElementChild.clientWidth) / track.clientWidth),
  }));
}

it('acceptance check 9: expenses of 450 fill the bar of a budget of 500 to 90% in amber', async () => {
  const { page } = await openAppAsUser(backend, {
    async seedData(user) {
      await user.pushMutation('setBudget', {
        id: randomUUID(),
        categoryId: null,
        monthlyAmount: '500',
        currency: 'USD',
      });
      await user.createTransaction({ amount: '450.00', date: getToday() });
    },
  });

  await expectText(page, '90% of budget');
  await expect
    .poll(() => measureFill(findControl(page, 'Close to the budget', 'progressbar')))
    .toEqual({ color: AMBER, percent: 90 });
});
