import { calculateTotals, type CalendarDate } from '@expense-tracker/domain';
import { groupBy, takeWhile } from 'es-toolkit';

import type { LocalTransaction } from '../../sync/transaction-overlay';

export type DayItem = { kind: 'day'; key: string; date: CalendarDate; net: bigint };

export type TransactionItem = {
  kind: 'transaction';
  key: string;
  transaction: LocalTransaction;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
};

export type ListItem = DayItem | TransactionItem;

function buildDayItems(date: CalendarDate, transactions: LocalTransaction[]): ListItem[] {
  const transactionItems = transactions.map((transaction, index): TransactionItem => ({
    kind: 'transaction',
    key: transaction.id,
    transaction,
    isFirstOfDay: index === 0,
    isLastOfDay: index === transactions.length - 1,
  }));
  return [{ kind: 'day', key: date, date, net: calculateTotals(transactions).net }, ...transactionItems];
}

/** Groups the first `minRowCount` of `transactions` by day. The last day is completed, so that its total is right. */
export function buildListItems(transactions: LocalTransaction[], minRowCount: number): ListItem[] {
  const oldestDate = transactions[minRowCount - 1]?.date ?? '';
  const listedTransactions = takeWhile(transactions, ({ date }) => date >= oldestDate);
  const transactionsByDate = groupBy(listedTransactions, ({ date }) => date);
  return Object.entries(transactionsByDate).flatMap(([date, rows]) => buildDayItems(date, rows));
}
