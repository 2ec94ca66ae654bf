import { type CalendarMonth, getMonth, type Transaction } from '@expense-tracker/domain';
import { groupBy, union } from 'es-toolkit';

import { type KeyValueStorage, readJson } from '../device/key-value-storage';

export type TransactionStorage = {
  /** Newest first. */
  listMonths: () => CalendarMonth[];
  /** Newest first. */
  readMonth: (month: CalendarMonth) => Transaction[];
  /** Returns every month that has ever held `id`. */
  findCandidateMonths: (id: string) => CalendarMonth[];
  /** Writes each affected month once and returns those months. Repeating an interrupted call is safe. */
  writeChanges: (transactions: Transaction[], deletedIds: string[]) => CalendarMonth[];
};

type IndexBucket = Record<string, CalendarMonth[] | undefined>;

// Two hexadecimal digits of a UUID give 256 buckets, each small enough to rewrite for one change.
const BUCKET_NAME_LENGTH = 2;

export function compareNewestFirst(left: Transaction, right: Transaction): number {
  if (left.date !== right.date) {
    return left.date < right.date ? 1 : -1;
  }
  if (left.createdAt !== right.createdAt) {
    return left.createdAt < right.createdAt ? 1 : -1;
  }
  return left.id < right.id ? 1 : -1;
}

/**
 * Stores transactions under one key for each month, with an index from id to month. The index only grows and is written
 * before the months, so a row is always found, also after an interrupted move between months.
 */
export function openTransactionStorage(storage: KeyValueStorage, keyPrefix: string): TransactionStorage {
  const monthKeyPrefix = `${keyPrefix}month/`;
  const bucketCache = new Map<string, IndexBucket>();

  function getBucketKey(id: string): string {
    return `${keyPrefix}index/${id.slice(0, BUCKET_NAME_LENGTH)}`;
  }

  function readBucket(bucketKey: string): IndexBucket {
    const bucket = bucketCache.get(bucketKey) ?? (readJson(storage, bucketKey) as IndexBucket | undefined) ?? {};
    bucketCache.set(bucketKey, bucket);
    return bucket;
  }

  function addToIndex(transactions: Transaction[]): void {
    for (const [bucketKey, rows] of Object.entries(groupBy(transactions, ({ id }) => getBucketKey(id)))) {
      const bucket = readBucket(bucketKey);
      for (const { id, date } of rows) {
        bucket[id] = union(bucket[id] ?? [], [getMonth(date)]);
      }
      storage.set(bucketKey, JSON.stringify(bucket));
    }
  }

  function findCandidateMonths(id: string): CalendarMonth[] {
    return readBucket(getBucketKey(id))[id] ?? [];
  }

  function readMonth(month: CalendarMonth): Transaction[] {
    return (readJson(storage, monthKeyPrefix + month) as Transaction[] | undefined) ?? [];
  }

  function writeMonth(month: CalendarMonth, rows: Transaction[]): void {
    if (rows.length === 0) {
      storage.remove(monthKeyPrefix + month);
    } else {
      storage.set(monthKeyPrefix + month, JSON.stringify(rows.sort(compareNewestFirst)));
    }
  }

  function writeChanges(transactions: Transaction[], deletedIds: string[]): CalendarMonth[] {
    addToIndex(transactions);
    const changedIds = new Set([...transactions.map(({ id }) => id), ...deletedIds]);
    const changedMonths = [...new Set([...changedIds].flatMap(findCandidateMonths))];
    const newRowsByMonth = groupBy(transactions, ({ date }) => getMonth(date));
    for (const month of changedMonths) {
      const unchangedRows = readMonth(month).filter(({ id }) => !changedIds.has(id));
      writeMonth(month, unchangedRows.concat(newRowsByMonth[month] ?? []));
    }
    return changedMonths;
  }

  function listMonths(): CalendarMonth[] {
    const monthKeys = storage.getAllKeys().filter((key) => key.startsWith(monthKeyPrefix));
    return monthKeys
      .map((key) => key.slice(monthKeyPrefix.length))
      .sort()
      .reverse();
  }

  return { listMonths, readMonth, findCandidateMonths, writeChanges };
}
