import { getMerchantKey, type IndexedTransaction, type TransactionType } from '@expense-tracker/domain';
import { orderBy } from 'es-toolkit';

const MAX_SUGGESTION_COUNT = 5;

/** Returns the most recently saved transaction of each merchant, the latest first. */
export function listLatestByMerchant(transactions: readonly IndexedTransaction[]): IndexedTransaction[] {
  const latestByKey = new Map<string, IndexedTransaction>();
  for (const transaction of transactions) {
    const latest = latestByKey.get(transaction.merchantKey);
    if (transaction.merchantKey !== '' && (!latest || transaction.updatedAt > latest.updatedAt)) {
      latestByKey.set(transaction.merchantKey, transaction);
    }
  }
  return orderBy([...latestByKey.values()], ['updatedAt'], ['desc']);
}

/** Names that start with `text` come before those that only contain it. */
export function suggestMerchants(
  history: IndexedTransaction[],
  text: string,
  type: TransactionType | null,
): IndexedTransaction[] {
  const key = getMerchantKey(text);
  const matches = history.filter(
    (entry) => entry.type === type && entry.merchantKey.includes(key) && entry.merchant !== text,
  );
  return orderBy(matches, [({ merchantKey }) => merchantKey.startsWith(key)], ['desc']).slice(0, MAX_SUGGESTION_COUNT);
}
