import Big from 'big.js';

import type { CalendarDate } from '../dates/calendar-date';
import { getCurrency } from '../money/currencies';
import type { DecimalString } from '../money/minor-units';
import { BUNDLED_RATE_SNAPSHOT, type RateSnapshot } from './rate-snapshot';

export type RateRequest = { currency: string; homeCurrency: string; date: CalendarDate };

export type ExchangeRate = {
  rateToHome: DecimalString;
  /** The date of the snapshot that supplied the rate. */
  rateDate: CalendarDate;
  /** True while the rate comes from another date's snapshot. */
  isRateEstimated: boolean;
};

// With 8 decimals, the rate from IRR to KWD would be 2% off.
const RATE_DECIMALS = 18;

// A separate constructor, so that its division precision does not affect other users of big.js.
const RateDecimal = Big();
RateDecimal.DP = RATE_DECIMALS;

const IDENTITY_RATE = new RateDecimal(1).toFixed(RATE_DECIMALS);

function findClosestSnapshot(snapshots: readonly RateSnapshot[], date: CalendarDate): RateSnapshot | undefined {
  const newestFirst = [...snapshots].sort((left, right) => (left.date < right.date ? 1 : -1));
  return newestFirst.find((snapshot) => snapshot.date <= date) ?? newestFirst.at(-1);
}

/**
 * Returns the rate from the snapshot of `date`, else the closest earlier one, else the closest later one. Snapshots
 * that lack either currency are skipped. Throws when none is left, so that a missing rate never becomes 1 or 0.
 */
export function getExchangeRate(snapshots: readonly RateSnapshot[], request: RateRequest): ExchangeRate {
  const { currency, homeCurrency, date } = request;
  if (currency === homeCurrency) {
    return { rateToHome: IDENTITY_RATE, rateDate: date, isRateEstimated: false };
  }

  const usableSnapshots = snapshots.filter(({ rates }) => currency in rates && homeCurrency in rates);
  const snapshot = findClosestSnapshot(usableSnapshots, date);
  const currencyRate = snapshot?.rates[currency];
  const homeRate = snapshot?.rates[homeCurrency];
  if (!snapshot || !currencyRate || !homeRate) {
    throw new RangeError(`snapshots must include rates for currency ${currency} and homeCurrency ${homeCurrency}`);
  }
  return {
    rateToHome: new RateDecimal(homeRate).div(currencyRate).toFixed(RATE_DECIMALS),
    rateDate: snapshot.date,
    isRateEstimated: snapshot.date !== date,
  };
}

/** Multiplies exactly and rounds once, half away from zero, to the minor digits of `homeCurrency`. */
export function convertAmount(amount: DecimalString, rateToHome: DecimalString, homeCurrency: string): DecimalString {
  return new Big(amount).times(rateToHome).toFixed(getCurrency(homeCurrency).minorDigits, Big.roundHalfUp);
}

/** Converts at the rate of `latestSnapshot`, or at the bundled rate when that snapshot lacks a currency. */
export function convertAtLatestRate(
  { amount, currency }: { amount: DecimalString; currency: string },
  homeCurrency: string,
  latestSnapshot: RateSnapshot,
): DecimalString {
  const request = { currency, homeCurrency, date: latestSnapshot.date };
  const { rateToHome } = getExchangeRate([latestSnapshot, BUNDLED_RATE_SNAPSHOT], request);
  return convertAmount(amount, rateToHome, homeCurrency);
}
