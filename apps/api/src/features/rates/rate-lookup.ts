import { getExchangeRate, type RateLookup, type Transaction } from '@expense-tracker/domain';
import { uniqBy } from 'es-toolkit';

import type { Scope, WriteScope } from '../../database/scope';
import { BACKGROUND_PRIORITY, enqueueJob } from '../../jobs/enqueue-job';
import { findAdjacentSnapshots } from './rate-repository';

type RateKeyFields = Pick<Transaction, 'currency' | 'date'>;
type RateRow = RateKeyFields & Pick<Transaction, 'chargedCurrency'>;

function getRateKey({ currency, date }: RateKeyFields): string {
  return `${currency} ${date}`;
}

function listRateKeyFields(row: RateRow): RateKeyFields[] {
  return row.chargedCurrency ? [row, { currency: row.chargedCurrency, date: row.date }] : [row];
}

/** Loads the rates of `rows` to `scope.homeCurrency` in one query. The lookup accepts only these rows. */
export async function loadRateLookup(scope: WriteScope, rows: RateRow[]): Promise<RateLookup> {
  const { homeCurrency } = scope;
  const foreignRows = rows.flatMap(listRateKeyFields).filter(({ currency }) => currency !== homeCurrency);
  const requests = uniqBy(foreignRows, getRateKey).map(({ currency, date }) => ({ currency, date, homeCurrency }));
  const results = requests.length === 0 ? [] : await findAdjacentSnapshots(scope, requests);
  const foreignRates = new Map(
    results.map((result) => [getRateKey(result), getExchangeRate(result.snapshots, result)]),
  );

  return ({ currency, date }) =>
    foreignRates.get(getRateKey({ currency, date })) ?? getExchangeRate([], { currency, date, homeCurrency });
}

/**
 * Enqueues one job that requests the snapshots for the rows whose rate is estimated. The job has no key: a key shared
 * between users would make their SQL transactions wait for each other.
 */
export async function requestMissingRates(
  scope: Scope,
  rows: Pick<Transaction, 'date' | 'isRateEstimated'>[],
): Promise<void> {
  const dates = new Set(rows.filter(({ isRateEstimated }) => isRateEstimated).map(({ date }) => date));
  if (dates.size > 0) {
    await enqueueJob(scope, 'rates-request', { dates: [...dates] }, { priority: BACKGROUND_PRIORITY });
  }
}
