import {
  BUNDLED_RATE_SNAPSHOT,
  type CalendarMonth,
  type IndexedTransaction,
  indexTransaction,
  type Profile,
  type PullResponse,
  type RateSnapshot,
} from '@expense-tracker/domain';
import { isSubset } from 'es-toolkit';

import { type KeyValueStorage, readJson } from '../device/key-value-storage';
import { type Catalog, EMPTY_CATALOG, mergeCatalog, mergePages } from './replica-rows';
import { readDeletedIds, writeDeletedIds } from './tombstone-storage';
import { openTransactionStorage } from './transaction-storage';

/** Stored under one key and written last, so that the cursor never runs ahead of the rows. */
type ReplicaHead = {
  formatVersion: number;
  /** Prefixes the transaction keys. A full download fills the next generation before the head switches to it. */
  generation: number;
  /** Null when the next sync must be a full download. */
  cursor: string | null;
  /** The months that have transactions. MMKV drops the keys that it cannot recover, which this list reveals. */
  months: CalendarMonth[];
  profile: Profile;
  catalog: Catalog;
  rateSnapshot: RateSnapshot;
};

/** The device's copy of the server's state. */
export type Replica = {
  getHead: () => ReplicaHead;
  listMonths: () => CalendarMonth[];
  /** Parses the month on first use. */
  getMonthTransactions: (month: CalendarMonth) => IndexedTransaction[];
  findTransaction: (id: string) => IndexedTransaction | undefined;
  /** The ids of all deleted rows, which the device deletes again after a database restore. */
  listDeletedIds: () => string[];
  /** Writes each changed month once. Page by page would be quadratic, because one page can change every month. */
  applyPages: (pages: PullResponse[]) => void;
  /** Replaces the contents with a full download. `pages` includes `lastPage`. */
  replaceContents: (pages: PullResponse[], lastPage: PullResponse) => void;
  saveRateSnapshot: (rateSnapshot: RateSnapshot) => void;
};

const HEAD_KEY = 'head';
const FORMAT_VERSION = 2;

/** The server can supply the replica again, so unparsable JSON is recovered from instead of thrown. */
function recoverFromCorruption<Result>(read: () => Result, recover: () => Result): Result {
  try {
    return read();
  } catch (error) {
    if (error instanceof SyntaxError) {
      return recover();
    }
    throw error;
  }
}

function getKeyPrefix(generation: number): string {
  return `${generation}/`;
}

/** `initialProfile` applies until the first download has completed. `onCorruption` should start a sync. */
export function openReplica(storage: KeyValueStorage, initialProfile: Profile, onCorruption?: () => void): Replica {
  const storedHead = recoverFromCorruption(
    () => readJson(storage, HEAD_KEY) as ReplicaHead | undefined,
    () => undefined,
  );
  const emptyHead: ReplicaHead = {
    formatVersion: FORMAT_VERSION,
    generation: 0,
    cursor: null,
    months: [],
    profile: initialProfile,
    catalog: EMPTY_CATALOG,
    rateSnapshot: BUNDLED_RATE_SNAPSHOT,
  };
  let head = storedHead?.formatVersion === FORMAT_VERSION ? storedHead : emptyHead;
  let transactionStorage = openTransactionStorage(storage, getKeyPrefix(head.generation));
  const monthCache = new Map<CalendarMonth, IndexedTransaction[]>();

  function updateHead(changes: Partial<ReplicaHead>): void {
    const updatedHead = { ...head, ...changes };
    storage.set(HEAD_KEY, JSON.stringify(updatedHead));
    head = updatedHead;
  }

  function requestFullDownload(): never[] {
    if (head.cursor !== null) {
      updateHead({ cursor: null });
      onCorruption?.();
    }
    return [];
  }

  function removeOtherGenerations(): void {
    const keyPrefix = getKeyPrefix(head.generation);
    const obsoleteKeys = storage.getAllKeys().filter((key) => key !== HEAD_KEY && !key.startsWith(keyPrefix));
    obsoleteKeys.forEach((key) => storage.remove(key));
  }

  function getMonthTransactions(month: CalendarMonth): IndexedTransaction[] {
    let transactions = monthCache.get(month);
    if (!transactions) {
      const rows = recoverFromCorruption(() => transactionStorage.readMonth(month), requestFullDownload);
      transactions = rows.map((row) => indexTransaction(row, head.profile.homeCurrency));
      monthCache.set(month, transactions);
    }
    return transactions;
  }

  function findTransaction(id: string): IndexedTransaction | undefined {
    const months = recoverFromCorruption(() => transactionStorage.findCandidateMonths(id), requestFullDownload);
    return months.map((month) => getMonthTransactions(month).find((row) => row.id === id)).find(Boolean);
  }

  function applyPages(pages: PullResponse[]): void {
    const lastPage = pages.at(-1);
    // A null cursor means that corruption was found while the pages were in flight. The full download must follow.
    if (!lastPage || head.cursor === null) {
      return;
    }
    const { transactions, deletedTransactionIds, tombstones } = mergePages(pages);
    const changedMonths = transactionStorage.writeChanges(transactions, deletedTransactionIds);
    changedMonths.forEach((month) => monthCache.delete(month));
    writeDeletedIds(storage, getKeyPrefix(head.generation), tombstones);
    const months = changedMonths.length > 0 ? transactionStorage.listMonths() : head.months;
    const { cursor, profile } = lastPage;
    updateHead({ cursor, months, profile, catalog: pages.reduce(mergeCatalog, head.catalog) });
  }

  function replaceContents(pages: PullResponse[], { cursor, profile }: PullResponse): void {
    const { transactions, tombstones } = mergePages(pages);
    const generation = head.generation + 1;
    // An interrupted download may have left keys in that generation.
    removeOtherGenerations();
    const nextStorage = openTransactionStorage(storage, getKeyPrefix(generation));
    nextStorage.writeChanges(transactions, []);
    writeDeletedIds(storage, getKeyPrefix(generation), tombstones);

    const months = nextStorage.listMonths();
    updateHead({ generation, cursor, months, profile, catalog: pages.reduce(mergeCatalog, EMPTY_CATALOG) });
    transactionStorage = nextStorage;
    monthCache.clear();
    removeOtherGenerations();
  }

  if (!isSubset(transactionStorage.listMonths(), head.months)) {
    requestFullDownload();
  }

  return {
    getHead: () => head,
    listMonths: () => transactionStorage.listMonths(),
    getMonthTransactions,
    findTransaction,
    listDeletedIds: () =>
      recoverFromCorruption(() => readDeletedIds(storage, getKeyPrefix(head.generation)), requestFullDownload),
    applyPages: (pages) => recoverFromCorruption<unknown>(() => applyPages(pages), requestFullDownload),
    replaceContents,
    saveRateSnapshot: (rateSnapshot) => updateHead({ rateSnapshot }),
  };
}
