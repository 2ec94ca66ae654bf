import { buildRecurringRule, buildTransaction } from '@expense-tracker/domain/test';
import { screen } from '@testing-library/react-native';

import { TEST_IDS, TODAY } from '../../../test/build-pull-response';
import { fillInput, renderApp, tapControl } from '../../../test/render-app';

const RENT = buildRecurringRule({ categoryId: TEST_IDS.housing, nextDate: '2027-04-01' });
const CLEANER = buildRecurringRule({
  merchant: 'Cleaner',
  amount: '30.00',
  frequency: 'weekly',
  nextDate: '2027-03-26',
});

function renderRules(recurringRules, url = '/recurring') {
  return renderApp({ url, data: { recurringRules } });
}

describe('the recurring screen', () => {
  it('shows the monthly total', async () => {
    await renderRules([RENT, CLEANER]);

    expect(screen.getByText('$1,330.00')).toBeOnTheScreen();
  });

  it('lists a new rule before it has synced', async () => {
    await renderRules([]);

    await tapControl('Add recurring entry');
    await fillInput('Amount', '90');
    await tapControl('Quarterly', 'radio');
    await tapControl('Save');

    expect(screen.getByText('Today · Quarterly')).toBeOnTheScreen();
  });

  it('sends only the changed fields of an edit', async () => {
    const { listMutations } = await renderRules([RENT]);

    await tapControl(/^Rent/);
    await fillInput('Merchant', 'Studio rent');
    await tapControl('Save');

    expect(listMutations()[0].payload).toEqual({
      id: RENT.id,
      changedOn: TODAY,
      template: { merchant: 'Studio rent' },
    });
  });

  it('pauses a rule', async () => {
    await renderRules([RENT]);

    await tapControl(/^Rent/);
    await tapControl(/^Pause/, 'switch');
    await tapControl('Save');

    expect(screen.getByText('Paused · Monthly')).toBeOnTheScreen();
  });

  it('resumes a rule at its first date after the pause', async () => {
    await renderRules([{ ...RENT, nextDate: '2026-12-01', isPaused: true }]);

    await tapControl(/^Rent/);
    await tapControl(/^Pause/, 'switch');
    await tapControl('Save');

    expect(screen.getByText('Apr 1 · Monthly')).toBeOnTheScreen();
  });

  it('deletes a rule after the confirmation', async () => {
    await renderRules([RENT]);

    await tapControl(/^Rent/);
    await tapControl('Delete');
    await tapControl('Delete recurring entry');

    expect(screen.getByText('Nothing repeats yet')).toBeOnTheScreen();
  });
});

describe('making a transaction recurring', () => {
  it('queues the rule after the entry', async () => {
    const { listMutations } = await renderApp({ url: '/entry' });

    await tapControl('9');
    await tapControl('Repeat: Never');
    await tapControl(/^Monthly/, 'radio');
    await tapControl('Save expense');

    expect(listMutations()).toMatchObject([
      { type: 'createTransaction', payload: { date: TODAY } },
      { type: 'createRecurringRule', payload: { amount: '9', nextDate: '2027-04-24' } },
    ]);
  });

  it('starts after today for an old transaction', async () => {
    const transaction = buildTransaction({ date: '2024-01-31' });
    await renderApp({ url: `/transaction/${transaction.id}`, data: { transactions: [transaction] } });

    await tapControl('Repeat: Never');
    await tapControl(/^Monthly/, 'radio');

    expect(screen.getByText('Monthly, next Mar 31')).toBeOnTheScreen();
  });
});

describe('a category that only a recurring entry uses', () => {
  it('is replaced by the chosen one when it is deleted', async () => {
    const { getAccount } = await renderRules([RENT], '/categories');

    await tapControl(/^Housing/);
    await tapControl('Delete');
    await tapControl('Move to: Other');
    await tapControl('Office', 'radio');
    await tapControl('Delete category');

    expect(getAccount().syncClient.state.getState().view.recurringRules).toMatchObject([
      { categoryId: TEST_IDS.office },
    ]);
  });
});

describe('the recurring entries on Home', () => {
  it('sums what is still to come this month', async () => {
    await renderRules([RENT, CLEANER], '/');

    expect(await screen.findByText('1 entry · Net −$30.00')).toBeOnTheScreen();
  });
});
