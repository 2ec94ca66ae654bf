import * as Iap from 'expo-iap';
import { Platform } from 'react-native';

import { createIapBilling } from './iap-billing';

jest.mock('expo-iap', () => ({
  ErrorCode: jest.requireActual('expo-iap').ErrorCode,
  fetchProducts: jest.fn(),
  finishTransaction: jest.fn(),
  getAvailablePurchases: jest.fn(),
  initConnection: jest.fn(async () => true),
  purchaseErrorListener: jest.fn(() => ({ remove: jest.fn() })),
  purchaseUpdatedListener: jest.fn(() => ({ remove: jest.fn() })),
  requestPurchase: jest.fn(),
}));

const PURCHASE = { productId: 'pro_monthly', purchaseState: 'purchased', purchaseToken: 'token' };
const PRODUCT = Platform.select({
  ios: { displayPrice: '$4.99', price: 4.99 },
  android: {
    displayPrice: 'Free',
    subscriptionOffers: [
      {
        displayPrice: 'Free',
        price: 0,
        offerTokenAndroid: 'trial',
        pricingPhasesAndroid: { pricingPhaseList: [{}, {}] },
      },
      {
        displayPrice: '$4.99',
        price: 4.99,
        offerTokenAndroid: 'base',
        pricingPhasesAndroid: { pricingPhaseList: [{}] },
      },
    ],
  },
});

function emitOnCheckout(subscribe, event) {
  Iap.requestPurchase.mockImplementation(async () => subscribe.mock.calls.forEach(([listener]) => listener(event)));
}

beforeEach(() => {
  Iap.fetchProducts.mockResolvedValue([{ type: 'subs', platform: Platform.OS, currency: 'USD', ...PRODUCT }]);
  emitOnCheckout(Iap.purchaseUpdatedListener, PURCHASE);
});

describe('createIapBilling', () => {
  it('returns the recurring price', async () => {
    const { month } = await createIapBilling().fetchPrices();

    expect(month).toEqual({ displayPrice: '$4.99', amount: 4.99, currency: 'USD' });
  });

  it('attaches the profile id to the purchase', async () => {
    await createIapBilling().charge('month', 'profile-id');

    expect(Iap.requestPurchase.mock.lastCall[0].request).toMatchObject(
      Platform.select({
        ios: { apple: { sku: 'pro_monthly', appAccountToken: 'profile-id' } },
        android: { google: { obfuscatedAccountId: 'profile-id', subscriptionOffers: [{ offerToken: 'base' }] } },
      }),
    );
  });

  it.each(['purchased', 'pending'])('reports a purchase whose state is %s', async (purchaseState) => {
    emitOnCheckout(Iap.purchaseUpdatedListener, { ...PURCHASE, purchaseState });

    expect(await createIapBilling().charge('month', 'profile-id')).toMatchObject({ status: purchaseState });
  });

  it.each([
    ['user-cancelled', 'canceled'],
    ['deferred-payment', 'pending'],
    ['already-owned', 'alreadyOwned'],
    ['network-error', 'storeUnavailable'],
    ['service-error', 'storeUnavailable'],
    ['purchase-error', 'declined'],
  ])('maps the error %s to %s', async (code, status) => {
    emitOnCheckout(Iap.purchaseErrorListener, { code });

    expect(await createIapBilling().charge('month', 'profile-id')).toEqual({ status });
  });

  it('listens for an already delivered transaction during checkout', async () => {
    await createIapBilling().charge('month', 'profile-id');

    expect(Iap.purchaseUpdatedListener).toHaveBeenCalledWith(expect.any(Function), { dedupeTransactionIOS: false });
  });

  it('connects to the store for a subscriber', () => {
    createIapBilling().subscribeToPurchases(jest.fn());

    expect(Iap.initConnection).toHaveBeenCalledTimes(1);
  });

  it("does not also pass a checkout's purchase to a subscriber", async () => {
    const billing = createIapBilling();
    const listener = jest.fn();
    billing.subscribeToPurchases(listener);

    await billing.charge('month', 'profile-id');

    expect(listener).not.toHaveBeenCalled();
  });

  it('finishes a transaction only on iOS', async () => {
    Iap.getAvailablePurchases.mockResolvedValue([PURCHASE]);
    const [purchase] = await createIapBilling().listPurchases();

    await purchase.finishPurchase();

    expect(Iap.finishTransaction).toHaveBeenCalledTimes(Platform.select({ ios: 1, android: 0 }));
  });
});
