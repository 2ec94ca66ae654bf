import type { CalendarDate } from '../dates/calendar-date';
import type { IndexedTransaction } from './indexed-transaction';
import type { TransactionType } from './transaction';
import { createSearchPredicate, type SearchCatalog } from './transaction-search';

/**
 * Selects transactions for the list, chart taps, exports and the assistant. Every given field must match. A list
 * matches any of its values, and an empty list does not restrict.
 */
export type TransactionFilter = {
  from?: CalendarDate;
  to?: CalendarDate;
  type?: TransactionType;
  categoryIds?: string[];
  tagIds?: string[];
  currencies?: string[];
  merchantKeys?: string[];
  searchText?: string;
};

function isValueAllowed(allowedValues: string[] | undefined, value: string): boolean {
  return !allowedValues?.length || allowedValues.includes(value);
}

export function filterTransactions<Row extends IndexedTransaction>(
  transactions: readonly Row[],
  filter: TransactionFilter,
  catalog: SearchCatalog,
): Row[] {
  const { from, to, type, categoryIds, tagIds, currencies, merchantKeys, searchText = '' } = filter;
  const matchesSearch = createSearchPredicate(searchText, catalog);
  return transactions.filter(
    (transaction) =>
      (from === undefined || transaction.date >= from) &&
      (to === undefined || transaction.date <= to) &&
      (type === undefined || transaction.type === type) &&
      isValueAllowed(categoryIds, transaction.categoryId) &&
      isValueAllowed(currencies, transaction.currency) &&
      isValueAllowed(merchantKeys, transaction.merchantKey) &&
      (!tagIds?.length || transaction.tagIds.some((tagId) => tagIds.includes(tagId))) &&
      matchesSearch(transaction),
  );
}
