import { type DecimalString, normalizeAmount } from '../money/minor-units';
import { convertAmount, type ExchangeRate } from '../rates/conversion';
import type { TransactionFields } from './transaction';

type AmountFields = Pick<TransactionFields, 'amount' | 'currency' | 'taxAmount'>;
type RateFields = Pick<TransactionFields, 'currency' | 'date'>;

export type ConvertedAmounts = AmountFields & ExchangeRate & { amountHome: DecimalString };

/** Returns the money fields of a transaction in their stored form. The app and the API both use it. */
export function convertTransactionAmounts(
  fields: AmountFields,
  rate: ExchangeRate,
  homeCurrency: string,
): ConvertedAmounts {
  const { amount, currency, taxAmount } = fields;
  return {
    amount: normalizeAmount(amount, currency),
    currency,
    taxAmount: taxAmount === null ? null : normalizeAmount(taxAmount, currency),
    rateToHome: rate.rateToHome,
    rateDate: rate.rateDate,
    isRateEstimated: rate.isRateEstimated,
    amountHome: convertAmount(amount, rate.rateToHome, homeCurrency),
  };
}

/** Editing the date or currency takes a new rate. Any other edit keeps the stored one, so history does not shift. */
export function needsNewRate(stored: RateFields, edited: RateFields): boolean {
  return stored.currency !== edited.currency || stored.date !== edited.date;
}
