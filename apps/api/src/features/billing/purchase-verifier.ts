import { ApiError, type BillingPeriod, type Store } from '@expense-tracker/domain';

/** A subscription whose renewal is turned off stays `active` until its period ends. */
export type SubscriptionStatus = 'active' | 'past_due' | 'canceled';

/** A subscription as its store reports it now. */
export type StoreSubscription = {
  /** The profile id that the app attached at checkout. It comes from a device, so it may be any text. */
  purchaserId?: string | null;
  status: SubscriptionStatus;
  period: BillingPeriod;
  currentPeriodEnd: Date;
  /** The reference of the subscription that this one replaces. */
  replacedReference?: string | null;
  /** Present while the store awaits confirmation that Pro was granted. */
  acknowledgePurchase?: () => Promise<void>;
};

export type StoreNotification = { body: unknown; authorization: string | undefined };

/** One store's server side. A reference is the store's own id of a subscription. */
export type PurchaseVerifier = {
  /** Returns the reference in a token from a device, or null when the token is not authentic. */
  verifyPurchase: (purchaseToken: string) => Promise<string | null>;
  /** Returns the reference, or null when no subscription is concerned. Throws unless the store sent the request. */
  verifyNotification: (notification: StoreNotification) => Promise<string | null>;
  /** Returns null when the store knows no Pro subscription by this reference. */
  fetchSubscription: (reference: string) => Promise<StoreSubscription | null>;
};

/** A store without settings has no verifier. */
export type PurchaseVerifiers = Partial<Record<Store, PurchaseVerifier>>;

export const STORE_TIMEOUT_MS = 15_000;

export function createInvalidNotificationError(cause?: unknown): ApiError {
  return new ApiError('unauthorized', 'The notification is not signed by the store', { cause });
}
