import {
  BUNDLED_RATE_SNAPSHOT,
  type CalendarDate,
  getCalendarDate,
  type RateTable,
  toDateTime,
} from '@expense-tracker/domain';
import { mapValues } from 'es-toolkit';

import type { RateSource } from '../src/features/rates/rate-source';

/** Returns the bundled rates, with `overrides` applied, for every date up to today. */
export function createFakeRateSource(overrides: RateTable['rates'] = {}): RateSource {
  const rates = { ...mapValues(BUNDLED_RATE_SNAPSHOT.rates, Number), ...overrides };
  const getToday = (): CalendarDate => getCalendarDate(new Date(), 'utc');
  const buildRateTable = (date: CalendarDate): RateTable => ({
    base: 'USD',
    timestamp: toDateTime(date).toSeconds(),
    rates,
  });
  return {
    fetchLatestRates: () => Promise.resolve(buildRateTable(getToday())),
    fetchRates: (date) => Promise.resolve(date <= getToday() ? buildRateTable(date) : null),
  };
}
