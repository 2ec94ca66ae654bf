import { calculateTotals, type CalendarMonth, type TransactionFilter } from '@expense-tracker/domain';
import { delay } from 'es-toolkit';

import type { ReplicaView } from '../../sync/replica-view';
import type { LocalTransaction } from '../../sync/transaction-overlay';

/** A query over the history that is read in time slices, newest month first. */
export type TransactionQuery = {
  view: ReplicaView;
  filter: TransactionFilter;
  unreadMonths: CalendarMonth[];
  isComplete: boolean;
  /** The matches of the months read so far, newest first. */
  transactions: LocalTransaction[];
  /** The net amount of `transactions` in home minor units. */
  net: bigint;
};

const SLICE_DURATION_MS = 20;

/** Reads at least one month, and further ones until `SLICE_DURATION_MS` have passed. */
export function readNextSlice(query: TransactionQuery): TransactionQuery {
  const deadline = performance.now() + SLICE_DURATION_MS;
  const matchesByMonth: LocalTransaction[][] = [];
  let { net } = query;
  for (const month of query.unreadMonths) {
    const matches = query.view.queryMonth(month, query.filter);
    matchesByMonth.push(matches);
    net += calculateTotals(matches).net;
    if (performance.now() >= deadline) {
      break;
    }
  }

  const unreadMonths = query.unreadMonths.slice(matchesByMonth.length);
  const transactions = query.transactions.concat(...matchesByMonth);
  return { ...query, unreadMonths, isComplete: unreadMonths.length === 0, transactions, net };
}

export function readFirstSlice(
  view: ReplicaView,
  filter: TransactionFilter,
  months: CalendarMonth[],
): TransactionQuery {
  return readNextSlice({ view, filter, unreadMonths: months, isComplete: false, transactions: [], net: 0n });
}

/** Reads every slice, and yields to the event loop between them. */
export async function queryHistory(view: ReplicaView, filter: TransactionFilter): Promise<LocalTransaction[]> {
  let query = readFirstSlice(view, filter, view.months);
  while (!query.isComplete) {
    await delay(0);
    query = readNextSlice(query);
  }
  return query.transactions;
}
