import { filterTransactions } from '../src';
import { buildIndexedTransaction } from '.';

/** Builds a `TransactionReader` over rows that are given as overrides of `buildTransaction`. */
export function buildReader(rows, homeCurrency = 'USD') {
  const transactions = rows.map((row) => buildIndexedTransaction(row, homeCurrency));
  return { queryTransactions: (filter) => filterTransactions(transactions, filter, { categories: [], tags: [] }) };
}
