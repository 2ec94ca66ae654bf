import { type TransactionFilter, transactionFilterSchema } from '@expense-tracker/domain';
import { router, useLocalSearchParams } from 'expo-router';

type TransactionListRoute = { filter: TransactionFilter; title: string | undefined };

const filterSchema = transactionFilterSchema.json();

/** Pushes a list of the transactions that match `filter`. Back returns to the calling screen. */
export function openTransactionList(filter: TransactionFilter, title?: string): void {
  router.navigate({ pathname: '/transaction-list', params: { filter: JSON.stringify(filter), title } });
}

/** Returns null for a link whose filter is malformed. */
export function useTransactionListRoute(): TransactionListRoute | null {
  const { filter = '{}', title } = useLocalSearchParams<{ filter?: string; title?: string }>();
  return filterSchema.isValidSync(filter) ? { filter: filterSchema.cast(filter, { stripUnknown: true }), title } : null;
}
