import { type DecimalString, normalizeAmount } from '../money/minor-units';
import { convertAmount, type ExchangeRate } from '../rates/conversion';
import { NO_CHARGE } from './charge';
import type { Charge, TransactionFields } from './transaction';

type AmountFields = Charge & Pick<TransactionFields, 'amount' | 'currency' | 'taxAmount'>;
type RateFields = Pick<TransactionFields, 'currency' | 'date'>;

export type ConversionFields = AmountFields & RateFields;
export type ConvertedAmounts = AmountFields & ExchangeRate & { amountHome: DecimalString };

/** Returns the rate from `currency` to the home currency on `date`. */
export type RateLookup = (fields: RateFields) => ExchangeRate;

/** Editing the date or currency takes a new rate. Any other edit keeps the stored one, so history does not shift. */
export function needsNewRate(stored: RateFields, edited: RateFields): boolean {
  return stored.currency !== edited.currency || stored.date !== edited.date;
}

/** A charge in the transaction's own currency involves no conversion, and is dropped. */
function normalizeCharge({ chargedAmount, chargedCurrency, currency }: AmountFields): Charge {
  if (!chargedAmount || !chargedCurrency || chargedCurrency === currency) {
    return NO_CHARGE;
  }
  return { chargedAmount: normalizeAmount(chargedAmount, chargedCurrency), chargedCurrency };
}

/**
 * Returns the money fields of a transaction in their stored form. The app and the API both use it. `amountHome` of a
 * foreign transaction comes from its charge, if it has one; `rateToHome` is always the day's rate. For an edit,
 * `stored` is the transaction before it.
 */
export function convertTransactionAmounts(
  fields: ConversionFields,
  getRate: RateLookup,
  homeCurrency: string,
  stored?: ConvertedAmounts & RateFields,
): ConvertedAmounts {
  const { currency, date, taxAmount } = fields;
  const amount = normalizeAmount(fields.amount, currency);
  const { chargedAmount, chargedCurrency } = normalizeCharge(fields);
  const keepsRate = stored !== undefined && !needsNewRate(stored, fields);
  const { rateToHome, rateDate, isRateEstimated } = keepsRate ? stored : getRate(fields);

  function calculateAmountHome(): DecimalString {
    if (currency === homeCurrency) {
      return amount;
    }
    if (chargedAmount === null || chargedCurrency === null) {
      return convertAmount(amount, rateToHome, homeCurrency);
    }
    if (keepsRate && stored.chargedAmount === chargedAmount && stored.chargedCurrency === chargedCurrency) {
      return stored.amountHome;
    }
    return convertAmount(chargedAmount, getRate({ currency: chargedCurrency, date }).rateToHome, homeCurrency);
  }

  return {
    amount,
    currency,
    taxAmount: taxAmount === null ? null : normalizeAmount(taxAmount, currency),
    chargedAmount,
    chargedCurrency,
    rateToHome,
    rateDate,
    isRateEstimated,
    amountHome: calculateAmountHome(),
  };
}
