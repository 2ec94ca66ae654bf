import {
  getCalendarDate,
  type MutationRequest,
  type Profile,
  type ProfileUpdate,
  type PullResponse,
} from '@expense-tracker/domain';
import { isEqual, pick } from 'es-toolkit';

import type { Replica } from '../replica';
import { EMPTY_CATALOG, mergeCatalog, mergeRows } from '../replica-rows';
import { listBudgetWrites, listCatalogDeletions, listCategoryWrites, listTagWrites } from './catalog-recovery';
import type { Snapshot } from './comparison';
import { listRuleWrites } from './rule-recovery';
import { listTransactionWrites } from './transaction-recovery';

const PROFILE_SETTINGS = ['homeCurrency', 'businessName'] as const;

function readDeviceSnapshot(replica: Replica): Snapshot {
  return {
    ...replica.getHead().catalog,
    transactions: replica.listMonths().flatMap((month) => replica.getMonthTransactions(month)),
    deletedIds: new Set(replica.listDeletedIds()),
  };
}

function buildServerSnapshot(pages: PullResponse[]): Snapshot {
  const deletedIds = pages.flatMap(({ tombstones }) => tombstones.map(({ id }) => id));
  const transactions = pages.flatMap((page) => page.transactions);
  return {
    ...pages.reduce(mergeCatalog, EMPTY_CATALOG),
    transactions: mergeRows(transactions, deletedIds),
    deletedIds: new Set(deletedIds),
  };
}

/**
 * Returns the mutations that repeat what `replica` has and the restored server's full download, `pages`, lacks.
 * Applying them twice changes nothing more.
 */
export function listRecoveryMutations(
  replica: Replica,
  pages: PullResponse[],
  isDeviceAhead: boolean,
): MutationRequest[] {
  const comparison = { device: readDeviceSnapshot(replica), server: buildServerSnapshot(pages), isDeviceAhead };
  // Deletions come first, because a newer category or tag may have the name of a deleted one.
  return [
    ...listCatalogDeletions(comparison),
    ...listCategoryWrites(comparison),
    ...listTagWrites(comparison),
    ...listBudgetWrites(comparison),
    ...listRuleWrites(comparison, getCalendarDate(new Date(), 'UTC')),
    ...listTransactionWrites(comparison),
  ];
}

/** Returns the device's profile settings when the restored server has others, else null. */
export function findProfileUpdate(deviceProfile: Profile, serverProfile: Profile): ProfileUpdate | null {
  const settings = pick(deviceProfile, PROFILE_SETTINGS);
  const hasSameSettings = serverProfile.isOnboarded && isEqual(settings, pick(serverProfile, PROFILE_SETTINGS));
  return deviceProfile.isOnboarded && !hasSameSettings ? settings : null;
}
