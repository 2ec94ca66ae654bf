import { ApiError } from '@expense-tracker/domain';
import { buildTransaction } from '@expense-tracker/domain/test';
import { act, screen } from '@testing-library/react-native';

import { failConnection } from '../../../test/fake-api';
import { advanceTimers, fillInput, renderApp, tapControl } from '../../../test/render-app';

const OVERALL_BUDGET = { id: 'budget-id', categoryId: null, monthlyAmount: '500.00', currency: 'USD' };
const PRO_PROFILE = { proUntil: '2027-06-24T12:00:00.000Z' };

async function selectEuro() {
  await tapControl(/Home currency/);
  await fillInput('Search currencies', 'EUR');
  await tapControl(/Euro/, 'radio');
}

async function confirmDeletion() {
  await fillInput('Type DELETE to confirm', 'DELETE');
  await tapControl('Delete everything');
}

describe('plan', () => {
  it('marks the tax report as Pro for a free user', async () => {
    await renderApp({ url: '/settings', data: { profile: { trialEndsAt: '2027-03-01T00:00:00.000Z' } } });

    expect(screen.getByRole('button', { name: /^Tax report/ })).toHaveTextContent(/Pro$/);
  });

  it.each([
    [{}, '12 days left in your trial'],
    [{ trialEndsAt: '2027-03-01T00:00:00.000Z' }, 'Free plan'],
    [PRO_PROFILE, 'Paid until June 24'],
    [{ trialEndsAt: '2027-03-01T00:00:00.000Z', isPaymentPastDue: true }, 'Waiting for your payment'],
  ])('describes %o as "%s"', async (profile, expectedText) => {
    await renderApp({ url: '/settings', data: { profile } });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('home currency', () => {
  it('shows the converted budgets in the confirmation', async () => {
    await renderApp({ url: '/settings', data: { budgets: [OVERALL_BUDGET] } });

    await selectEuro();

    expect(screen.getByText(/EUR\s460\.00/)).toBeOnTheScreen();
  });

  it('is saved on confirmation', async () => {
    const updateProfile = jest.fn();
    await renderApp({ url: '/settings', routes: { 'PATCH /profile': updateProfile } });
    await selectEuro();

    await tapControl('Switch to EUR');

    expect(updateProfile).toHaveBeenCalledWith({ body: { homeCurrency: 'EUR' }, query: {} });
  });
});

describe('account', () => {
  it('saves the business name', async () => {
    const updateProfile = jest.fn();
    await renderApp({ url: '/settings/account', routes: { 'PATCH /profile': updateProfile } });
    await tapControl(/Business name/);

    await fillInput('Name on your invoices', ' Linden Studio ');
    await tapControl('Save');

    expect(updateProfile).toHaveBeenCalledWith({ body: { businessName: 'Linden Studio' }, query: {} });
  });

  it('signs out other devices after confirmation', async () => {
    const signOutOthers = jest.fn();
    await renderApp({ url: '/settings/account', routes: { 'POST /auth/sign-out-others': signOutOthers } });

    await tapControl('Sign out other devices');
    await tapControl('Sign them out');

    expect(signOutOthers).toHaveBeenCalledTimes(1);
  });

  it('signs out without a connection', async () => {
    await renderApp({ url: '/settings/account', routes: { 'POST /auth/sign-out': failConnection } });

    await tapControl('Sign out');
    await tapControl('Sign out of this phone');

    expect(screen.getByText('Continue with email')).toBeOnTheScreen();
  });

  it('warns before signing out with pending writes', async () => {
    const { getAccount } = await renderApp({ url: '/settings/account' });
    act(() => getAccount().syncClient.enqueueMutations({ type: 'setBudget', payload: OVERALL_BUDGET }));

    await tapControl('Sign out');

    expect(screen.getByText('1 change not synced')).toBeOnTheScreen();
  });
});

describe('export', () => {
  it('shares the transactions as a CSV file', async () => {
    const transactions = [buildTransaction({ merchant: '=SUM(A1)' })];
    const { adapters } = await renderApp({ url: '/settings/data', data: { transactions } });

    await tapControl('Export CSV');
    await advanceTimers(1);

    expect(adapters.fileSharing.shareText).toHaveBeenCalledWith(
      'transactions-2027-03-24.csv',
      expect.stringContaining(`"'=SUM(A1)"`),
    );
  });

  it('says when there is nothing to export', async () => {
    await renderApp({ url: '/settings/data' });

    await tapControl('Export CSV');

    expect(screen.getByText('There are no transactions to export', { hidden: true })).toBeOnTheScreen();
  });
});

describe('Delete everything', () => {
  it('is disabled until DELETE is typed', async () => {
    await renderApp({ url: '/settings/delete' });

    await fillInput('Type DELETE to confirm', 'DELET');

    expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
  });

  it('tells a subscriber that billing continues', async () => {
    await renderApp({ url: '/settings/delete', data: { profile: PRO_PROFILE } });

    expect(screen.getByRole('button', { name: /billing continues/ })).toBeOnTheScreen();
  });

  it('tells a subscriber whose payment is past due that billing continues', async () => {
    await renderApp({ url: '/settings/delete', data: { profile: { isPaymentPastDue: true } } });

    expect(screen.getByRole('button', { name: /billing continues/ })).toBeOnTheScreen();
  });

  it('empties local storage', async () => {
    const { adapters } = await renderApp({ url: '/settings/delete', routes: { 'POST /delete-account': jest.fn() } });

    await confirmDeletion();

    expect(adapters.storageProvider.countKeys()).toBe(0);
  });

  it('deletes cached files', async () => {
    const { adapters } = await renderApp({ url: '/settings/delete', routes: { 'POST /delete-account': jest.fn() } });

    await confirmDeletion();

    expect(adapters.deleteCachedFiles).toHaveBeenCalledTimes(1);
  });

  it("shows the server's failure", async () => {
    const routes = { 'POST /delete-account': () => new ApiError('internal_error', 'Try again.') };
    await renderApp({ url: '/settings/delete', routes });

    await confirmDeletion();

    expect(await screen.findByRole('alert')).toHaveTextContent('Try again.');
  });
});
