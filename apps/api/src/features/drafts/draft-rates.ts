import {
  countDaysBetween,
  type Draft,
  type DraftRates,
  getExchangeRate,
  type RateRequest,
} from '@expense-tracker/domain';
import { minBy, uniqBy } from 'es-toolkit';

import type { UserScope } from '../../database/scope';
import { getProfile } from '../profile/profile-repository';
import { findAdjacentSnapshots } from '../rates/rate-repository';

function listRateRequests(drafts: Draft[], homeCurrency: string): RateRequest[] {
  const requests = drafts.flatMap(({ fields }) =>
    fields?.date && fields.currency !== homeCurrency
      ? { currency: fields.currency, date: fields.date, homeCurrency }
      : [],
  );
  return uniqBy(requests, ({ currency, date }) => `${currency} ${date}`);
}

/**
 * Loads the rates with which Review compares `drafts` for duplicates. They are never stored, so a date without a
 * snapshot takes the nearest one on either side. Returns undefined without a dated foreign draft.
 */
export async function loadDraftRates(scope: UserScope, drafts: Draft[]): Promise<DraftRates | undefined> {
  const { homeCurrency } = await getProfile(scope);
  const requests = listRateRequests(drafts, homeCurrency);
  if (requests.length === 0) {
    return undefined;
  }

  const rates: DraftRates = {};
  for (const { snapshots, ...request } of await findAdjacentSnapshots(scope, requests)) {
    const nearestSnapshot = minBy(snapshots, ({ date }) => Math.abs(countDaysBetween(date, request.date)));
    if (nearestSnapshot) {
      const ratesByDate = rates[request.currency] ?? {};
      ratesByDate[request.date] = getExchangeRate([nearestSnapshot], request).rateToHome;
      rates[request.currency] = ratesByDate;
    }
  }
  return rates;
}
