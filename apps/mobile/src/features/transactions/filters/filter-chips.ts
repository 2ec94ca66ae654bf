import {
  AMOUNT_OPERATOR_LABELS,
  type ExcludableField,
  EXCLUSION_FIELDS,
  getCurrency,
  getWeekdayName,
  type TransactionFilter,
  type TransactionType,
} from '@expense-tracker/domain';
import { compact, without } from 'es-toolkit';

import type { ReplicaView } from '../../../sync/replica-view';
import type { Formatters } from '../../../ui';
import { formatPeriod } from '../../charts/chart-formats';

/** `onChange` receives only the changed fields. */
export type FilterProps = { filter: TransactionFilter; onChange: (changes: TransactionFilter) => void };

export type ListField = 'merchantKeys' | 'categoryIds' | 'tagIds' | 'currencies';

/** One active condition. `removal` holds the changes to the filter that remove it. */
type FilterChip = { key: string; label: string; removal: TransactionFilter };

export const TYPE_PLURAL_LABELS: Record<TransactionType, string> = { expense: 'Expenses', income: 'Income' };

const BOOLEAN_CONDITIONS = [
  { field: 'isRefund', trueLabel: 'Refunds', falseLabel: 'No refunds' },
  { field: 'hasReceipt', trueLabel: 'With receipt', falseLabel: 'No receipt' },
  { field: 'hasTaxAmount', trueLabel: 'With tax amount', falseLabel: 'No tax amount' },
] as const;

export function isFilterEmpty(filter: TransactionFilter): boolean {
  return Object.values<unknown>(filter).every((value) =>
    Array.isArray(value) ? value.length === 0 : value === undefined || value === '',
  );
}

function findMerchantName(view: ReplicaView, merchantKey: string): string {
  for (const month of view.months) {
    const transaction = view.getMonthTransactions(month).find((row) => row.merchantKey === merchantKey);
    if (transaction) {
      return transaction.merchant;
    }
  }
  return merchantKey;
}

function formatDateCondition({ from, to }: TransactionFilter, formatters: Formatters): string | null {
  const { formatDate } = formatters;
  if (from && to) {
    return formatPeriod(formatters, { from, to });
  }
  if (from) {
    return `From ${formatDate(from, 'short')}`;
  }
  return to ? `Until ${formatDate(to, 'short')}` : null;
}

function listEntryChips<Entry>(
  field: keyof TransactionFilter,
  entries: Entry[] | undefined = [],
  getLabel: (entry: Entry) => string,
): FilterChip[] {
  return entries.map((entry) => ({
    key: `${field}/${JSON.stringify(entry)}`,
    label: getLabel(entry),
    removal: { [field]: without(entries, entry) },
  }));
}

/** Lists every condition of `filter` except `searchText`, which the search field shows. */
export function listFilterChips(filter: TransactionFilter, view: ReplicaView, formatters: Formatters): FilterChip[] {
  function listValueChips(field: ExcludableField, getLabel: (value: string) => string): FilterChip[] {
    const excludedField = EXCLUSION_FIELDS[field];
    return [
      ...listEntryChips(field, filter[field], getLabel),
      ...listEntryChips(excludedField, filter[excludedField], (value) => `Not ${getLabel(value)}`),
    ];
  }

  const { ids = [] } = filter;
  const dateLabel = formatDateCondition(filter, formatters);
  return compact([
    ids.length > 0 && { key: 'ids', label: formatters.formatCount(ids.length, 'transaction'), removal: { ids: [] } },
    dateLabel !== null && { key: 'date', label: dateLabel, removal: { from: undefined, to: undefined } },
    filter.type && { key: 'type', label: TYPE_PLURAL_LABELS[filter.type], removal: { type: undefined } },
    ...listValueChips('merchantKeys', (key) => findMerchantName(view, key) || 'No merchant'),
    ...listValueChips('categoryIds', (id) => view.categories.find((row) => row.id === id)?.name ?? 'Deleted category'),
    ...listValueChips('tagIds', (id) => view.tags.find((row) => row.id === id)?.name ?? 'Deleted tag'),
    ...listValueChips('currencies', (code) => code),
    ...listValueChips('keywords', (keyword) => `“${keyword}”`),
    ...listEntryChips('weekdays', filter.weekdays, (weekday) => `${getWeekdayName(weekday)}s`),
    ...listEntryChips('amountConditions', filter.amountConditions, ({ operator, amount }) => {
      const amountText = formatters.formatNumber(Number(amount), getCurrency(view.profile.homeCurrency).minorDigits);
      return `${AMOUNT_OPERATOR_LABELS[operator]} ${view.profile.homeCurrency} ${amountText}`;
    }),
    ...BOOLEAN_CONDITIONS.filter(({ field }) => filter[field] !== undefined).map(
      ({ field, trueLabel, falseLabel }) => ({
        key: field,
        label: filter[field] ? trueLabel : falseLabel,
        removal: { [field]: undefined },
      }),
    ),
  ]);
}
