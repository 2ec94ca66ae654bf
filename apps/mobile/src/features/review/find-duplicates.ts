import { type DraftsResponse, type DuplicateMatch, matchDuplicates, type ReadyDraft } from '@expense-tracker/domain';
import { memoize } from 'es-toolkit';

import type { ReplicaView } from '../../sync/replica-view';
import { getLatestRateToHome } from '../drafts/draft-rates';

/** Ignores the transactions saved from `batch` itself: two identical purchases in one statement are two rows. */
export function findDuplicates(
  view: ReplicaView,
  batch: DraftsResponse,
  drafts: ReadyDraft[],
): Map<string, DuplicateMatch> {
  const batchDraftIds = new Set(batch.drafts.map(({ id }) => id));
  const getLatestRate = memoize((currency: string) => getLatestRateToHome(view, currency));
  return matchDuplicates(drafts, {
    queryTransactions: (period) => view.queryTransactions(period).filter(({ id }) => !batchDraftIds.has(id)),
    // batch.rates lacks a currency or date that the user has entered.
    getRateToHome: ({ currency, date }) => batch.rates?.[currency]?.[date ?? ''] ?? getLatestRate(currency),
  });
}
