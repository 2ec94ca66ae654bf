import { type BillingPeriod, findBillingPeriod, PRO_PRODUCT_IDS } from '@expense-tracker/domain';
import { invariant } from 'es-toolkit';
import * as Iap from 'expo-iap';
import { Linking, Platform } from 'react-native';

import type { Billing, ChargeResult, StorePrice, StorePurchase } from './billing';

type Offer = { price: StorePrice; offerToken?: string | null };

const SUBSCRIPTION_SETTINGS_URLS = {
  'app-store': 'https://apps.apple.com/account/subscriptions',
  'google-play': 'https://play.google.com/store/account/subscriptions',
};

const RESULTS_BY_ERROR_CODE = new Map<unknown, ChargeResult>([
  [Iap.ErrorCode.AlreadyOwned, { status: 'alreadyOwned' }],
  [Iap.ErrorCode.DeferredPayment, { status: 'pending' }],
  [Iap.ErrorCode.NetworkError, { status: 'storeUnavailable' }],
  [Iap.ErrorCode.Pending, { status: 'pending' }],
  [Iap.ErrorCode.ServiceDisconnected, { status: 'storeUnavailable' }],
  [Iap.ErrorCode.ServiceError, { status: 'storeUnavailable' }],
  [Iap.ErrorCode.ServiceTimeout, { status: 'storeUnavailable' }],
  [Iap.ErrorCode.UserCancelled, { status: 'canceled' }],
]);

/** Returns null for a payment that is still pending, and for another product. */
function toStorePurchase(purchase: Iap.Purchase): StorePurchase | null {
  const { productId, purchaseState, purchaseToken } = purchase;
  if (purchaseState === 'pending' || !purchaseToken || !findBillingPeriod(productId)) {
    return null;
  }
  // On Google Play the server acknowledges the purchase.
  const finishPurchase = (): Promise<void> =>
    Platform.OS === 'ios' ? Iap.finishTransaction({ purchase }) : Promise.resolve();
  return { purchaseToken, finishPurchase };
}

async function fetchOffer(period: BillingPeriod): Promise<Offer> {
  const productId = PRO_PRODUCT_IDS[period];
  await Iap.initConnection();
  const [product] = (await Iap.fetchProducts({ skus: [productId], type: 'subs' })) ?? [];
  invariant(product?.type === 'subs', `The store has no subscription "${productId}"`);
  if (product.platform === 'ios') {
    return { price: { displayPrice: product.displayPrice, amount: product.price ?? 0, currency: product.currency } };
  }
  // A promotional offer has introductory phases before the recurring one.
  const basePlan = product.subscriptionOffers.find(
    (offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
  invariant(basePlan, `The subscription "${productId}" has no active base plan`);
  return {
    price: { displayPrice: basePlan.displayPrice, amount: basePlan.price, currency: product.currency },
    offerToken: basePlan.offerTokenAndroid,
  };
}

/** The outcome arrives as an event. `requestPurchase` rejects instead when checkout cannot start. */
async function runCheckout(period: BillingPeriod, profileId: string): Promise<ChargeResult> {
  const sku = PRO_PRODUCT_IDS[period];
  const { offerToken } = await fetchOffer(period);
  const request = {
    apple: { sku, appAccountToken: profileId },
    google: {
      skus: [sku],
      obfuscatedAccountId: profileId,
      subscriptionOffers: offerToken ? [{ sku, offerToken }] : [],
    },
  };

  const listeners: { remove: () => void }[] = [];
  const result = await new Promise<ChargeResult>((resolve) => {
    function handlePurchase(update: Iap.Purchase): void {
      if (update.productId === sku) {
        const purchase = toStorePurchase(update);
        resolve(purchase ? { status: 'purchased', purchase } : { status: 'pending' });
      }
    }
    function handleError(error: unknown): void {
      resolve(RESULTS_BY_ERROR_CODE.get((error as Iap.PurchaseError).code) ?? { status: 'declined' });
    }
    listeners.push(
      // A repeated checkout on iOS yields the same transaction, whose event the library drops by default.
      Iap.purchaseUpdatedListener(handlePurchase, { dedupeTransactionIOS: false }),
      Iap.purchaseErrorListener(handleError),
    );
    Iap.requestPurchase({ type: 'subs', request }).catch(handleError);
  });
  listeners.forEach((listener) => listener.remove());
  return result;
}

export function createIapBilling(): Billing {
  const store = Platform.OS === 'ios' ? 'app-store' : 'google-play';
  let isCharging = false;

  return {
    store,

    fetchPrices: async () => ({ month: (await fetchOffer('month')).price, year: (await fetchOffer('year')).price }),

    async charge(plan, profileId) {
      isCharging = true;
      try {
        return await runCheckout(plan, profileId);
      } finally {
        isCharging = false;
      }
    },

    async listPurchases() {
      await Iap.initConnection();
      const purchases = await Iap.getAvailablePurchases();
      return purchases.flatMap((purchase) => toStorePurchase(purchase) ?? []);
    },

    async restorePurchases() {
      await Iap.initConnection();
      await Iap.restorePurchases();
    },

    subscribeToPurchases(listener) {
      const subscription = Iap.purchaseUpdatedListener((update) => {
        const purchase = toStorePurchase(update);
        if (purchase && !isCharging) {
          listener(purchase);
        }
      });
      // The library emits no event before it is connected.
      Iap.initConnection().catch((error: unknown) => console.warn('The store connection failed', error));
      return () => subscription.remove();
    },

    async openSubscriptionSettings() {
      await Linking.openURL(SUBSCRIPTION_SETTINGS_URLS[store]);
    },
  };
}
