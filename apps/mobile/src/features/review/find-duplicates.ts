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
  return matchDuplicates(drafts, {
    queryTransactions: (period) => view.queryTransactions(period).filter(({ id }) => !batchDraftIds.has(id)),
    getRateToHome: memoize((currency: string) => getLatestRateToHome(view, currency)),
  });
}
