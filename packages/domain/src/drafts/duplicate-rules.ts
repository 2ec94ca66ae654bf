export type DuplicateReason = 'sameDate' | 'nearbyDate' | 'otherCurrency' | 'invoicePayment';

/** What matching reads from a draft or a saved transaction. */
export type Payment = {
  /** Days since 1970. */
  dayNumber: number;
  direction: 'in' | 'out';
  currency: string;
  /** Equal for equal direction, currency and amount. */
  amountKey: string;
  /** An approximation, used only for the tolerance between currencies. */
  approximateAmountHome: number;
  merchantKey: string;
  categoryId: string | null;
  origin: 'invoice' | 'tableRow' | 'other';
};

export type DuplicateRule = {
  reason: DuplicateReason;
  maxDayDistance: number;
  /** A saved payment is indexed under its first key. A draft looks up each of its keys. */
  listKeys: (payment: Payment) => [string, ...string[]];
  isMatch: (draft: Payment, saved: Payment) => boolean;
};

export const MAX_INVOICE_PAYMENT_DAYS = 90;
// A bank can book Friday's purchase on Tuesday.
const MAX_BOOKING_DAYS = 4;
const CURRENCY_TOLERANCE = 0.05;
const MERCHANT_PREFIX_LENGTH = 5;

function listAmountKeys({ amountKey }: Payment): [string] {
  return [amountKey];
}

function listAmountAndMerchantKeys({ amountKey, merchantKey }: Payment): [string] {
  return [`${amountKey} ${merchantKey}`];
}

/** Buckets on a logarithmic scale: amounts within `CURRENCY_TOLERANCE` are in the same or adjacent buckets. */
function listBucketKeys({ direction, approximateAmountHome }: Payment): [string, string, string] {
  const bucketIndex = Math.floor(Math.log(approximateAmountHome) / -Math.log(1 - CURRENCY_TOLERANCE));
  return [`${direction} ${bucketIndex}`, `${direction} ${bucketIndex - 1}`, `${direction} ${bucketIndex + 1}`];
}

/** "brightlinestudio" is similar to "achbrightline". A blank merchant is similar to any. */
function hasSimilarMerchant({ merchantKey: left }: Payment, { merchantKey: right }: Payment): boolean {
  return left.includes(right.slice(0, MERCHANT_PREFIX_LENGTH)) || right.includes(left.slice(0, MERCHANT_PREFIX_LENGTH));
}

/** A bank's name for a merchant can be unlike the user's or the receipt's, but it resembles another bank row's. */
function canMerchantDiffer(draft: Payment, saved: Payment): boolean {
  return draft.origin !== 'tableRow' || saved.origin !== 'tableRow';
}

function isConvertedAmount(draft: Payment, saved: Payment): boolean {
  const amounts = [draft.approximateAmountHome, saved.approximateAmountHome];
  return draft.currency !== saved.currency && Math.min(...amounts) >= Math.max(...amounts) * (1 - CURRENCY_TOLERANCE);
}

/** Exactly one of `draft` and `saved` is an invoice. */
function isPaidAfterIssue(draft: Payment, saved: Payment): boolean {
  const [invoice, payment] = draft.origin === 'invoice' ? [draft, saved] : [saved, draft];
  return payment.dayNumber >= invoice.dayNumber - MAX_BOOKING_DAYS;
}

/** Strongest evidence first, so that a weak match never takes the transaction of a strong one. */
export const SAME_AMOUNT_RULES: DuplicateRule[] = [
  { reason: 'sameDate', maxDayDistance: 0, listKeys: listAmountAndMerchantKeys, isMatch: () => true },
  { reason: 'sameDate', maxDayDistance: 0, listKeys: listAmountKeys, isMatch: hasSimilarMerchant },
  { reason: 'nearbyDate', maxDayDistance: MAX_BOOKING_DAYS, listKeys: listAmountKeys, isMatch: hasSimilarMerchant },
  { reason: 'sameDate', maxDayDistance: 0, listKeys: listAmountKeys, isMatch: () => true },
  { reason: 'nearbyDate', maxDayDistance: MAX_BOOKING_DAYS, listKeys: listAmountKeys, isMatch: canMerchantDiffer },
  {
    reason: 'invoicePayment',
    maxDayDistance: MAX_INVOICE_PAYMENT_DAYS,
    listKeys: listAmountKeys,
    isMatch: (draft, saved) =>
      isPaidAfterIssue(draft, saved) && (hasSimilarMerchant(draft, saved) || draft.categoryId === saved.categoryId),
  },
];

/** These apply after `SAME_AMOUNT_RULES`, also with the strongest evidence first. */
export const OTHER_CURRENCY_RULES: DuplicateRule[] = [
  {
    reason: 'otherCurrency',
    maxDayDistance: MAX_BOOKING_DAYS,
    listKeys: listBucketKeys,
    isMatch: (draft, saved) => isConvertedAmount(draft, saved) && hasSimilarMerchant(draft, saved),
  },
  {
    reason: 'invoicePayment',
    maxDayDistance: MAX_INVOICE_PAYMENT_DAYS,
    listKeys: listBucketKeys,
    isMatch: (draft, saved) =>
      isPaidAfterIssue(draft, saved) && isConvertedAmount(draft, saved) && hasSimilarMerchant(draft, saved),
  },
  {
    reason: 'otherCurrency',
    maxDayDistance: MAX_BOOKING_DAYS,
    listKeys: listBucketKeys,
    isMatch: (draft, saved) => canMerchantDiffer(draft, saved) && isConvertedAmount(draft, saved),
  },
];
