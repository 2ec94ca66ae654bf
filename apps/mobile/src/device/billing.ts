import type { BillingPeriod, Store } from '@expense-tracker/domain';

/** `displayPrice` is the store's own text. `amount` serves only to compare the plans. */
export type StorePrice = { displayPrice: string; amount: number; currency: string };

export type StorePrices = Record<BillingPeriod, StorePrice>;

export type StorePurchase = {
  purchaseToken: string;
  /** Call it once the server has stored the purchase. Until then the store delivers the purchase again. */
  finishPurchase: () => Promise<void>;
};

export type ChargeResult =
  | { status: 'purchased'; purchase: StorePurchase }
  | { status: 'alreadyOwned' | 'canceled' | 'declined' | 'pending' | 'storeUnavailable' };

/** The device's store. Calls reject when it cannot be reached. */
export type Billing = {
  store: Store;
  fetchPrices: () => Promise<StorePrices>;
  /** Runs the store's checkout. The store attaches `profileId` to the purchase. */
  charge: (plan: BillingPeriod, profileId: string) => Promise<ChargeResult>;
  /** Returns the active subscriptions that the device knows, without any prompt. */
  listPurchases: () => Promise<StorePurchase[]>;
  /** Refreshes the result of `listPurchases` from the store, which may ask for the user's password. */
  restorePurchases: () => Promise<void>;
  /** Reports purchases that complete outside `charge`: renewals and pending payments. Returns the unsubscribe function. */
  subscribeToPurchases: (listener: (purchase: StorePurchase) => void) => () => void;
  openSubscriptionSettings: () => Promise<void>;
};
