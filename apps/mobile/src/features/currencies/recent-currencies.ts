import type { Transaction } from '@expense-tracker/domain';
import { orderBy, uniq } from 'es-toolkit';

import type { ReplicaView } from '../../sync/replica-view';

const RECENT_MONTH_COUNT = 3;
const MAX_LAST_USE_AGE_MS = 24 * 60 * 60 * 1000;

/** Returns the transactions of the latest months, the most recently entered first. */
function listRecentEntries(view: ReplicaView): Transaction[] {
  const transactions = view.months.slice(0, RECENT_MONTH_COUNT).flatMap((month) => view.getMonthTransactions(month));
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
