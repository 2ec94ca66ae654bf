import {
  type DecimalSeparator,
  type DraftFields,
  type ExtractedFieldName,
  formatAmountInput,
  isLowConfidence,
} from '@expense-tracker/domain';

import type { FieldMark, TransactionFormValues } from '../entry/transaction-form';

type FieldState = { value: string | null; isConfirmed: boolean };

export function toDraftFormValues(fields: DraftFields, decimalSeparator: DecimalSeparator): TransactionFormValues {
  const { type, isRefund, currency, categoryId, tagNames } = fields;
  return {
    type,
    isRefund,
    amount: formatAmountInput(fields.amount ?? '', decimalSeparator),
    currency,
    taxAmount: formatAmountInput(fields.taxAmount ?? '', decimalSeparator),
    date: fields.date ?? '',
    merchant: fields.merchant ?? '',
    categoryId,
    tagNames,
    note: fields.note ?? '',
  };
}

/** A blank field is missing. A low-confidence or defaulted value is uncertain until the user edits or confirms it. */
export function getFieldMark(
  fields: DraftFields,
  name: ExtractedFieldName,
  { value, isConfirmed }: FieldState,
): FieldMark | undefined {
  if (!value) {
    return 'missing';
  }
  const isUncertain = isLowConfidence(fields.confidence[name]) || (name === 'currency' && fields.isCurrencyDefaulted);
  return isUncertain && !isConfirmed ? 'uncertain' : undefined;
}
