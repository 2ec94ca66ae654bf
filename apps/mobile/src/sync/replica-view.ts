import {
  type Budget,
  type CalendarMonth,
  type Category,
  convertBudget,
  type ConvertedRule,
  convertRule,
  createReferenceResolver,
  filterTransactions,
  getMonth,
  indexTransaction,
  type Mutation,
  type Profile,
  type RateSnapshot,
  sortCategories,
  type Tag,
  type TransactionFilter,
} from '@expense-tracker/domain';
import { memoize, union } from 'es-toolkit';

import { reduceCatalog } from './catalog-reducer';
import type { QueueEntry } from './mutation-queue';
import type { Replica } from './replica';
import { applyBulkEdits, buildTransactionOverlay, type LocalTransaction, type OverlayRow } from './transaction-overlay';
import { compareNewestFirst } from './transaction-storage';

/** The replica with the queued mutations applied over it. Each change produces a new view. Lists are newest first. */
export type ReplicaView = {
  /** False until the first download has completed. Nothing can be entered before then. */
  isLoaded: boolean;
  /** False while a full download is due, when a missing transaction was not necessarily deleted. */
  isComplete: () => boolean;
  cursor: string | null;
  profile: Profile;
  rateSnapshot: RateSnapshot;
  /** In display order. */
  categories: Category[];
  /** Sorted by name. */
  tags: Tag[];
  budgets: Budget[];
  recurringRules: ConvertedRule[];
  queueEntries: QueueEntry[];
  /** The months that have transactions, or had some before a queued deletion. */
  months: CalendarMonth[];
  getMonthTransactions: (month: CalendarMonth) => LocalTransaction[];
  findTransaction: (id: string) => LocalTransaction | undefined;
  /** Does not read a month outside the filter's dates. */
  queryMonth: (month: CalendarMonth, filter: TransactionFilter) => LocalTransaction[];
  /** Reads only the months within the filter's dates. */
  queryTransactions: (filter: TransactionFilter) => LocalTransaction[];
};

function listQueuedReplacements(mutations: Mutation[]): Map<string, string | null> {
  const replacementIds = new Map<string, string | null>();
  for (const { type, payload } of mutations) {
    if (type === 'deleteCategory') {
      replacementIds.set(payload.id, payload.replacementId);
    } else if (type === 'deleteTag') {
      replacementIds.set(payload.id, null);
    }
  }
  return replacementIds;
}

export function createReplicaView(replica: Replica, queueEntries: QueueEntry[]): ReplicaView {
  const { generation, cursor, profile, rateSnapshot, catalog: confirmedCatalog } = replica.getHead();
  const mutations = queueEntries.filter(({ status }) => status !== 'rejected').map(({ mutation }) => mutation);
  const catalog = mutations.reduce(reduceCatalog, confirmedCatalog);
  const replacementIds = listQueuedReplacements(mutations);
  const resolveReferences = createReferenceResolver(catalog, replacementIds);

  // A queue can outlive a corrupt replica. Its rows have no categories to refer to until the next download.
  const isLoaded = generation > 0;
  const transactionOverlay = buildTransactionOverlay(replica, isLoaded ? queueEntries : []);
  const { overlay, bulkEditsById, queuedMonths, listQueuedRows, findRow } = transactionOverlay;
  const months = union(replica.listMonths(), queuedMonths).sort().reverse();

  function updateReferences(stored: LocalTransaction): LocalTransaction {
    const row = applyBulkEdits(stored, bulkEditsById.get(stored.id));
    return row === stored && replacementIds.size === 0 ? stored : { ...row, ...resolveReferences(row) };
  }

  function indexQueuedRow(row: OverlayRow): LocalTransaction {
    const indexedRow = indexTransaction({ ...row, ...resolveReferences(row) }, profile.homeCurrency);
    return Object.assign(indexedRow, { isPending: row.isPending, rejections: row.rejections });
  }

  const getMonthTransactions = memoize((month: CalendarMonth): LocalTransaction[] => {
    let rows = replica.getMonthTransactions(month);
    if (overlay.size > 0) {
      rows = rows.filter(({ id }) => !overlay.has(id));
    }
    if (replacementIds.size > 0 || bulkEditsById.size > 0) {
      rows = rows.map(updateReferences);
    }
    const queuedRows = listQueuedRows(month).map(indexQueuedRow);
    return queuedRows.length > 0 ? rows.concat(queuedRows).sort(compareNewestFirst) : rows;
  });

  function findTransaction(id: string): LocalTransaction | undefined {
    const row = findRow(id);
    return row ? getMonthTransactions(getMonth(row.date)).find((transaction) => transaction.id === id) : undefined;
  }

  function queryMonth(month: CalendarMonth, filter: TransactionFilter): LocalTransaction[] {
    const { from, to } = filter;
    const isInRange = (from === undefined || month >= getMonth(from)) && (to === undefined || month <= getMonth(to));
    return isInRange ? filterTransactions(getMonthTransactions(month), filter, catalog) : [];
  }

  function queryTransactions(filter: TransactionFilter): LocalTransaction[] {
    const matchesByMonth = months.map((month) => queryMonth(month, filter));
    // concat copies whole arrays, and is much faster than flat() on large ones.
    return new Array<LocalTransaction>().concat(...matchesByMonth);
  }

  return {
    isLoaded,
    isComplete: () => replica.getHead().cursor !== null,
    cursor,
    profile,
    rateSnapshot,
    categories: sortCategories(catalog.categories),
    tags: [...catalog.tags].sort((left, right) => left.name.localeCompare(right.name)),
    budgets: catalog.budgets.map((budget) => convertBudget(budget, profile.homeCurrency, rateSnapshot)),
    recurringRules: catalog.recurringRules.map((rule) =>
      convertRule({ ...rule, ...resolveReferences(rule) }, profile.homeCurrency, rateSnapshot),
    ),
    queueEntries,
    months,
    getMonthTransactions,
    findTransaction,
    queryMonth,
    queryTransactions,
  };
}
