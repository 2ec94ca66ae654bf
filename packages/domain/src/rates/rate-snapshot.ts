import Big from 'big.js';

import { type CalendarDate, countDaysBetween, getCalendarDate } from '../dates/calendar-date';
import { isCurrencyCode } from '../money/currencies';
import type { DecimalString } from '../money/minor-units';
import bundledRates from './bundled-rates.json';

export type RateSnapshot = {
  date: CalendarDate;
  base: 'USD';
  /** Units of each currency for one USD. A snapshot of an old date may lack some currencies. */
  rates: Record<string, DecimalString>;
};

/** The format of the bundled rates file and of a `RateSource` response. `timestamp` is in Unix seconds. */
export type RateTable = { base: string; timestamp: number; rates: Record<string, number> };

const MAX_FRESH_SNAPSHOT_AGE_DAYS = 3;

/** Converts `rateTable`, omitting unsupported currencies and rates that are not positive finite numbers. */
export function toRateSnapshot(rateTable: RateTable): RateSnapshot {
  if (rateTable.base !== 'USD') {
    throw new RangeError(`rateTable.base must be "USD", received "${rateTable.base}"`);
  }
  const validRates = Object.entries(rateTable.rates)
    .filter(([code, rate]) => isCurrencyCode(code) && Number.isFinite(rate) && rate > 0)
    .map(([code, rate]): [string, DecimalString] => [code, new Big(rate).toFixed()]);
  return {
    date: getCalendarDate(new Date(rateTable.timestamp * 1000), 'utc'),
    base: 'USD',
    rates: { ...Object.fromEntries(validRates), USD: '1' },
  };
}

export function isSnapshotStale(snapshot: RateSnapshot, today: CalendarDate): boolean {
  return countDaysBetween(snapshot.date, today) > MAX_FRESH_SNAPSHOT_AGE_DAYS;
}

/** Real rates for every supported currency, from fawazahmed0/exchange-api (CC0). */
export const BUNDLED_RATE_SNAPSHOT = toRateSnapshot(bundledRates);
