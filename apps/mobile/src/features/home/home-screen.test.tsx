import { buildTransaction } from '@expense-tracker/domain/test';
import { act, screen } from '@testing-library/react-native';

import { TODAY } from '../../../test/build-pull-response';
import { failConnection } from '../../../test/fake-api';
import { advanceTimers, renderApp, tapControl } from '../../../test/render-app';

const OVERALL_BUDGET = { id: 'budget-id', categoryId: null, monthlyAmount: '500.00', currency: 'USD' };

function renderHome(rows, data = {}) {
  return renderApp({ data: { transactions: rows.map((row) => buildTransaction({ date: TODAY, ...row })), ...data } });
}

function enqueueExpense({ syncClient }, fields) {
  act(() => syncClient.enqueueMutations({ type: 'createTransaction', payload: buildTransaction(fields) }));
}

describe('Home', () => {
  it('invites a new user to add a transaction', async () => {
    await renderHome([]);

    expect(screen.getByText('No transactions yet')).toBeOnTheScreen();
  });

  it('shows a dash as the savings rate without income', async () => {
    await renderHome([{ amount: '750.00' }]);

    expect(screen.getByLabelText('Savings rate: —')).toBeOnTheScreen();
  });

  it('includes an entry that has not synced yet', async () => {
    const { getAccount } = await renderHome([{ amount: '10.00' }]);

    enqueueExpense(getAccount(), { amount: '4.50', date: TODAY });

    expect(screen.getByRole('button', { name: 'Expenses · March: $14.50' })).toBeOnTheScreen();
  });

  it.each([
    ['400.00', 'Within budget'],
    ['400.01', 'Close to the budget'],
    ['500.00', 'Close to the budget'],
    ['500.01', 'Over budget'],
  ])('describes %s spent of 500 as "%s"', async (amount, name) => {
    await renderHome([{ amount }], { budgets: [OVERALL_BUDGET] });

    expect(screen.getByRole('progressbar', { name })).toBeOnTheScreen();
  });

  it('shows a rate that the server corrects after the last sync', async () => {
    const estimated = buildTransaction({ date: TODAY, amount: '23.80', currency: 'EUR', amountHome: '27.04' });
    const data = { transactions: [estimated] };
    await renderApp({ data });

    Object.assign(data, { transactions: [{ ...estimated, amountHome: '25.87' }], cursor: 'next' });
    await advanceTimers(2500);

    expect(screen.getByLabelText('Expenses: $25.87')).toBeOnTheScreen();
  });

  it('names a category that is over its own budget', async () => {
    const diningBudget = { ...OVERALL_BUDGET, id: 'dining-budget-id', categoryId: 'dining', monthlyAmount: '20.00' };

    await renderHome([{ amount: '25.00', categoryId: 'dining' }], { budgets: [OVERALL_BUDGET, diningBudget] });

    expect(screen.getByText('Over budget: Dining')).toBeOnTheScreen();
  });

  it('shows the month chosen in the picker', async () => {
    await renderHome([{ amount: '42.00', date: '2026-11-05' }]);

    await tapControl('Month: March');
    await tapControl('Previous year');
    await tapControl('November 2026', 'radio');

    expect(screen.getByLabelText('Expenses: $42.00')).toBeOnTheScreen();
  });

  it('returns in one tap from the month of a newly saved transaction', async () => {
    const { getAccount } = await renderHome([]);
    enqueueExpense(getAccount(), { date: '2027-01-15' });

    await tapControl('Past month · Back to March');

    expect(screen.getByText('Net this month')).toBeOnTheScreen();
  });

  it("counts an uploaded scan that the server's list does not include yet", async () => {
    const data = {};
    const handleUpload = jest.fn(failConnection);
    const { getAccount } = await renderApp({ data, routes: { 'POST /extract': handleUpload } });
    const { syncClient, uploadQueue } = getAccount();
    await act(() =>
      uploadQueue.addUpload({ kind: 'receipt', id: 'batch-id', fileName: 'receipt.jpg' }, 'file:///photo.jpg'),
    );
    data.cursor = 'next';
    await act(() => syncClient.runSync());
    await advanceTimers(0);

    handleUpload.mockImplementation(() => ({}));
    await act(() => uploadQueue.runUploads());

    expect(screen.getByText('1 to review')).toBeOnTheScreen();
  });

  it('opens Paywall from a locked chart card', async () => {
    await renderHome([{}], { profile: { trialEndsAt: '2027-01-01T00:00:00.000Z' } });

    await tapControl('Merchant trends, needs Pro');

    expect(screen).toHavePathname('/paywall');
  });

  it('announces the last days of the trial', async () => {
    await renderHome([], { profile: { trialEndsAt: new Date('2027-03-26T09:00:00').toISOString() } });

    expect(screen.getByText('2 days left in your Pro trial')).toBeOnTheScreen();
  });

  it('does not mention the trial earlier', async () => {
    await renderHome([]);

    expect(screen.queryByText(/Pro trial/)).not.toBeOnTheScreen();
  });
});
