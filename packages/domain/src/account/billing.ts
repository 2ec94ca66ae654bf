import { type InferType, object, string } from 'yup';

export const STORES = ['app-store', 'google-play'] as const;
export const BILLING_PERIODS = ['month', 'year'] as const;

export type Store = (typeof STORES)[number];
export type BillingPeriod = (typeof BILLING_PERIODS)[number];

/** The ids of the subscription products, which are the same in both stores. */
export const PRO_PRODUCT_IDS: Record<BillingPeriod, string> = { month: 'pro_monthly', year: 'pro_yearly' };

/** Returns undefined for a product that is not a Pro subscription. */
export function findBillingPeriod(productId: string | null | undefined): BillingPeriod | undefined {
  return BILLING_PERIODS.find((period) => PRO_PRODUCT_IDS[period] === productId);
}

// An App Store token is a signed transaction that includes three certificates.
const MAX_PURCHASE_TOKEN_LENGTH = 20_000;

export const purchaseSchema = object({
  store: string().required().oneOf(STORES),
  purchaseToken: string().required().max(MAX_PURCHASE_TOKEN_LENGTH),
});

export type Purchase = InferType<typeof purchaseSchema>;
