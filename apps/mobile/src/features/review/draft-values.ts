import {
  type DecimalSeparator,
  type Draft,
  type DraftFields,
  type ExtractedFieldName,
  formatAmountInput,
  isLowConfidence,
} from '@expense-tracker/domain';

import type { FieldMark } from '../../ui';
import type { ReviewedFields } from '../drafts/resolve-draft';
import type { SubmittedFields, TransactionFormValues } from '../transaction-form/transaction-form';

type FieldState = { value: string | null; isConfirmed: boolean };

export const REQUIRED_FIELDS: ExtractedFieldName[] = ['amount', 'currency', 'date', 'type'];

/** True for a receipt or an invoice, whose document describes this draft alone. */
export function hasOwnDocument({ documentType }: Draft): boolean {
  return documentType === 'receipt' || documentType === 'invoice';
}

export function toDraftFormValues(fields: DraftFields, decimalSeparator: DecimalSeparator): TransactionFormValues {
  const { type, isRefund, currency, tagNames } = fields;
  return {
    type,
    isRefund,
    amount: formatAmountInput(fields.amount ?? '', decimalSeparator),
    currency,
    taxAmount: formatAmountInput(fields.taxAmount ?? '', decimalSeparator),
    chargedAmount: formatAmountInput(fields.chargedAmount ?? '', decimalSeparator),
    chargedCurrency: fields.chargedCurrency ?? null,
    date: fields.date ?? '',
    merchant: fields.merchant ?? '',
    // The form leaves the category blank for a new one, which is created on Save.
    categoryId: fields.newCategoryName === undefined ? fields.categoryId : null,
    tagNames,
    note: fields.note ?? '',
  };
}

/** A category that the user has picked replaces the new one that the file names. */
export function toReviewedFields({ newCategoryName }: DraftFields, submitted: SubmittedFields): ReviewedFields {
  return { ...submitted, newCategoryName: submitted.categoryId === null ? newCategoryName : undefined };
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
