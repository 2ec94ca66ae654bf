import { BUNDLED_RATE_SNAPSHOT, type DecimalString, getExchangeRate } from '@expense-tracker/domain';

import type { ReplicaView } from '../../sync/replica-view';

/** A draft has no rate of its own until it is saved. */
export function getLatestRateToHome({ profile, rateSnapshot }: ReplicaView, currency: string): DecimalString {
  const request = { currency, homeCurrency: profile.homeCurrency, date: rateSnapshot.date };
  return getExchangeRate([rateSnapshot, BUNDLED_RATE_SNAPSHOT], request).rateToHome;
}
