import {
  type CalendarDate,
  createTransactionSchema,
  type DecimalSeparator,
  formatAmountInput,
  type TransactionFields,
  type TransactionType,
} from '@expense-tracker/domain';
import { useMemo } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { array, string } from 'yup';

import type { ReplicaView } from '../../sync/replica-view';
import { type FieldMark, useFormatters } from '../../ui';
import { createAmountResolver } from './amount-resolver';
import { useStaleChargeRemoval } from './use-stale-charge-removal';

/** Validated fields. Tags are named, because a new one is created only when the transaction is saved. */
export type SubmittedFields = Omit<TransactionFields, 'tagIds'> & { tagNames: string[] };

/** The amounts are the text as typed. An empty string is a missing amount or date. */
export type TransactionFormValues = Omit<SubmittedFields, 'type' | 'taxAmount' | 'chargedAmount'> & {
  type: TransactionType | null;
  taxAmount: string;
  chargedAmount: string;
};

export type TransactionForm = UseFormReturn<TransactionFormValues, unknown, SubmittedFields>;

export type FieldProps = { form: TransactionForm; mark?: FieldMark };

/** For a field that has a smaller form on a short screen. */
export type ResponsiveFieldProps = FieldProps & { isCompact?: boolean };

/** `setValue` options for a value that the user picked. Picking the current value again confirms it. */
export const USER_CHOICE_OPTIONS = { shouldDirty: true, shouldTouch: true, shouldValidate: true };

/** The form behind manual entry, editing and Review. */
export function useTransactionForm(defaultValues: TransactionFormValues): TransactionForm {
  const { decimalSeparator, today } = useFormatters();
  const resolver = useMemo(() => {
    const schema = createTransactionSchema(today)
      .omit(['tagIds'])
      .shape({ tagNames: array(string()) });
    return createAmountResolver<TransactionFormValues, SubmittedFields>(
      schema,
      ['amount', 'taxAmount', 'chargedAmount'],
      decimalSeparator,
    );
  }, [decimalSeparator, today]);
  const form = useForm({ defaultValues, resolver });
  useStaleChargeRemoval(form);
  return form;
}

export function createBlankValues(currency: string, date: CalendarDate): TransactionFormValues {
  return {
    type: 'expense',
    isRefund: false,
    amount: '',
    currency,
    taxAmount: '',
    chargedAmount: '',
    chargedCurrency: null,
    date,
    merchant: '',
    categoryId: null,
    tagNames: [],
    note: '',
  };
}

export function toFormValues(
  fields: TransactionFields,
  { tags }: ReplicaView,
  decimalSeparator: DecimalSeparator,
): TransactionFormValues {
  const { type, isRefund, currency, date, merchant, categoryId, note } = fields;
  return {
    type,
    isRefund,
    amount: formatAmountInput(fields.amount, decimalSeparator),
    currency,
    taxAmount: formatAmountInput(fields.taxAmount ?? '', decimalSeparator),
    chargedAmount: formatAmountInput(fields.chargedAmount ?? '', decimalSeparator),
    chargedCurrency: fields.chargedCurrency,
    date,
    merchant,
    categoryId,
    tagNames: tags.filter(({ id }) => fields.tagIds.includes(id)).map(({ name }) => name),
    note,
  };
}
