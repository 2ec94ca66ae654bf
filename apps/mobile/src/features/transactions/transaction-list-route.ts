import { isCalendarDate, TRANSACTION_TYPES, type TransactionFilter } from '@expense-tracker/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { array, object, type ObjectSchema, string } from 'yup';

type TransactionListRoute = { filter: TransactionFilter; title: string };

const dateSchema = string().test({ name: 'date', skipAbsent: true, test: (date = '') => isCalendarDate(date) });
const listSchema = array(string().defined());

const filterSchema: ObjectSchema<TransactionFilter> = object({
  from: dateSchema,
  to: dateSchema,
  type: string().oneOf(TRANSACTION_TYPES),
  categoryIds: listSchema,
  tagIds: listSchema,
  currencies: listSchema,
  merchantKeys: listSchema,
  searchText: string(),
}).json();

/** Pushes a list of the transactions that match `filter`. Back returns to the calling screen. */
export function openTransactionList(filter: TransactionFilter, title?: string): void {
  router.push({ pathname: '/transaction-list', params: { filter: JSON.stringify(filter), title } });
}

/** Returns null for a link whose filter is malformed. */
export function useTransactionListRoute(): TransactionListRoute | null {
  const { filter = '{}', title = 'Transactions' } = useLocalSearchParams<{ filter?: string; title?: string }>();
  return filterSchema.isValidSync(filter) ? { filter: filterSchema.cast(filter, { stripUnknown: true }), title } : null;
}
