import { ApiError } from '@expense-tracker/domain';
import { screen } from '@testing-library/react-native';

import { createMockBilling } from '../../../test/fake-adapters';
import { failConnection } from '../../../test/fake-api';
import { renderApp, tapControl } from '../../../test/render-app';

const purchase = { purchaseToken: 'token', finishPurchase: jest.fn() };
const approvePayment = async () => ({ status: 'purchased', purchase });

/** Opens Paywall as a free user, whom a submitted purchase makes Pro. */
function renderPaywall(billing = {}, routes = {}) {
  const profile = { trialEndsAt: '2027-03-01T00:00:00.000Z' };
  function grantPro() {
    profile.proUntil = '2028-03-24T12:00:00.000Z';
    return { plan: 'pro' };
  }
  return renderApp({
    url: '/paywall',
    data: { profile },
    adapters: { billing: createMockBilling(billing) },
    routes: {
      'GET /billing/stores': () => ({ stores: ['app-store'] }),
      'POST /billing/purchases': grantPro,
      ...routes,
    },
  });
}

async function buyPlan(planName = 'Yearly') {
  await tapControl(new RegExp(planName), 'radio');
  await tapControl(`Continue with ${planName.toLowerCase()}`);
}

describe('Paywall', () => {
  it("shows the store's yearly price with its saving", async () => {
    await renderPaywall();

    expect(await screen.findByRole('radio', { checked: true })).toHaveTextContent(
      /Save 33%.*\$39\.99.*\$3\.33 a month/,
    );
  });

  it('charges the selected plan', async () => {
    const charge = jest.fn().mockResolvedValue({ status: 'canceled' });
    await renderPaywall({ charge });

    await buyPlan('Monthly');

    expect(charge).toHaveBeenCalledWith('month', 'profile-id');
  });

  it('shows Pro after an approved payment', async () => {
    await renderPaywall({ charge: approvePayment });

    await buyPlan();

    expect(await screen.findByText('Paid until March 24, 2028')).toBeOnTheScreen();
  });

  it.each([
    ['declined', /Payment declined/],
    ['pending', /Your payment is pending/],
  ])('explains a %s payment', async (status, expectedText) => {
    await renderPaywall({ charge: async () => ({ status }) });

    await buyPlan();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('leaves a purchase unfinished until the server has stored it', async () => {
    await renderPaywall({ charge: approvePayment }, { 'POST /billing/purchases': failConnection });

    await buyPlan();
    await screen.findByText(/couldn't confirm your purchase/);

    expect(purchase.finishPurchase).not.toHaveBeenCalled();
  });

  it("shows the server's refusal", async () => {
    const rejectPurchase = () => new ApiError('conflict', 'It belongs to another account');
    await renderPaywall({ charge: approvePayment }, { 'POST /billing/purchases': rejectPurchase });

    await buyPlan();

    expect(await screen.findByText('It belongs to another account')).toBeOnTheScreen();
  });

  it('offers no checkout when the server cannot verify it', async () => {
    await renderPaywall({}, { 'GET /billing/stores': () => ({ stores: [] }) });

    await screen.findByText("The store isn't available right now");

    expect(screen.queryByText('Continue with yearly')).toBeNull();
  });

  it('restores a subscription', async () => {
    const listPurchases = jest.fn().mockResolvedValue([]);
    await renderPaywall({ listPurchases });
    listPurchases.mockResolvedValue([purchase]);

    await tapControl('Restore purchases');

    expect(await screen.findByText('Manage subscription')).toBeOnTheScreen();
  });

  it('says when there is nothing to restore', async () => {
    await renderPaywall();

    await tapControl('Restore purchases');

    expect(await screen.findByText(/No active subscription/)).toBeOnTheScreen();
  });

  it('recovers an unsubmitted purchase at start', async () => {
    await renderPaywall({ listPurchases: async () => [purchase] });

    expect(await screen.findByText('Manage subscription')).toBeOnTheScreen();
  });
});
