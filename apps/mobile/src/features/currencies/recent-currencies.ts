import type { Transaction, TransactionSource } from '@expense-tracker/domain';
import { orderBy, uniq } from 'es-toolkit';

import type { ReplicaView } from '../../sync/replica-view';

const RECENT_MONTH_COUNT = 3;
const MAX_LAST_USE_AGE_MS = 24 * 60 * 60 * 1000;

// A row from any other source says nothing about where the user is now.
const ENTERED_SOURCES: TransactionSource[] = ['manual', 'receipt', 'voice', 'chat'];

/** A queued import has the source `manual` until the server has taken the real one from its drafts. */
function listQueuedImportIds({ queueEntries }: ReplicaView): string[] {
  return queueEntries.flatMap(({ mutation: { type, payload } }) =>
    type === 'createTransactions' ? payload.transactions.map(({ id }) => id) : [],
  );
}

/** Returns the transactions of the latest months that the user entered one by one, the most recent first. */
function listRecentEntries(view: ReplicaView): Transaction[] {
  const importedIds = new Set(listQueuedImportIds(view));
  const transactions = view.months
    .slice(0, RECENT_MONTH_COUNT)
    .flatMap((month) => view.getMonthTransactions(month))
    .filter(({ id, source }) => ENTERED_SOURCES.includes(source) && !importedIds.has(id));
  return orderBy(transactions, ['createdAt'], ['desc']);
}

export function listRecentCurrencies(view: ReplicaView): string[] {
  return uniq(listRecentEntries(view).map(({ currency }) => currency));
}

/** Returns the currency last used in the past day, so that a trip needs one switch, else the home currency. */
export function getInitialCurrency(view: ReplicaView, now: Date): string {
  const [latestEntry] = listRecentEntries(view);
  const isRecent = latestEntry && now.getTime() - Date.parse(latestEntry.createdAt) < MAX_LAST_USE_AGE_MS;
  return isRecent ? latestEntry.currency : view.profile.homeCurrency;
}
