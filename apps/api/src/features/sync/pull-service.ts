import type { PullResponse } from '@expense-tracker/domain';

import type { UserScope } from '../../database/scope';
import { listBudgets } from '../budgets/budget-repository';
import { listCategories } from '../categories/category-repository';
import { getProfile } from '../profile/profile-repository';
import { getLatestRateDate } from '../rates/rate-repository';
import { listChangedRules } from '../recurring/recurring-repository';
import { listTags } from '../tags/tag-repository';
import { listChangedTransactions } from '../transactions/transaction-queries';
import { type Cursor, formatCursor, isFromBeforeRestore } from './cursor';
import { getVersionEnd, START_POSITION, type SyncPosition } from './sync-position';
import { findPageEnd, getSyncHead, type SyncHead } from './sync-repository';
import { listTombstones } from './tombstone-repository';

type Changes = Pick<PullResponse, 'transactions' | 'categories' | 'tags' | 'budgets' | 'recurringRules' | 'tombstones'>;

const PULL_PAGE_SIZE = 2000;
const NO_CHANGES: Changes = {
  transactions: [],
  tombstones: [],
  categories: [],
  tags: [],
  budgets: [],
  recurringRules: [],
};

function getResetReason(cursor: Cursor | null, head: SyncHead): PullResponse['resetReason'] {
  if (cursor === null) {
    return 'firstSync';
  }
  if (isFromBeforeRestore(cursor, head)) {
    return 'databaseRestored';
  }
  return cursor.resetVersion === head.resetVersion ? null : 'homeCurrencyChanged';
}

async function listChanges(scope: UserScope, start: SyncPosition, end: SyncPosition): Promise<Changes> {
  return {
    transactions: await listChangedTransactions(scope, start, end),
    tombstones: await listTombstones(scope, start, end),
    // These are not cut off at `end`, so a page never refers to a category or tag that the device lacks.
    categories: await listCategories(scope, start),
    tags: await listTags(scope, start),
    budgets: await listBudgets(scope, start),
    recurringRules: await listChangedRules(scope, start),
  };
}

export async function pullChanges(scope: UserScope, cursor: Cursor | null): Promise<PullResponse> {
  const profile = await getProfile(scope);
  const head = await getSyncHead(scope);
  const resetReason = getResetReason(cursor, head);
  const start = cursor !== null && resetReason === null ? cursor : START_POSITION;
  const headEnd = getVersionEnd(head.version);
  // Every write increments the version, so the common pull without changes needs none of the row queries.
  const isUpToDate = start.version === headEnd.version && start.id === headEnd.id;
  const pageEnd = isUpToDate ? undefined : await findPageEnd(scope, start, PULL_PAGE_SIZE);
  const end = pageEnd ?? headEnd;

  return {
    ...(isUpToDate ? NO_CHANGES : await listChanges(scope, start, end)),
    profile,
    latestRateDate: await getLatestRateDate(scope),
    resetReason,
    isDeviceAhead: cursor !== null && cursor.version > head.version,
    cursor: formatCursor({ ...head, ...end }),
    hasMore: pageEnd !== undefined,
  };
}
