import {
  type Category,
  type DraftFields,
  type DuplicateMatch,
  getNameKey,
  isLowConfidence,
  type ReadyDraft,
} from '@expense-tracker/domain';
import { differenceBy, mapValues, pick, uniqBy } from 'es-toolkit';

import type { ReviewedDraft, ReviewedFields } from '../../drafts/resolve-draft';

/** A draft with the user's edits, which stay on the device until it is saved. */
export type ReviewRow = ReadyDraft & {
  /** Never true together with `missingField`. */
  isSelected: boolean;
  /** The first field that keeps the row from being saved. */
  missingField: keyof typeof MISSING_FIELD_LABELS | null;
  duplicate: DuplicateMatch | undefined;
  /** True once the row's amount has become the charged amount of `duplicate`. */
  isUsedAsCharge?: boolean;
};

type RowFlag = { label: string; tone: 'danger' | 'warning' | 'neutral' };

const CHECKED_FIELDS = ['amount', 'date', 'type'] as const;
const MISSING_FIELD_LABELS = {
  amount: 'Needs an amount',
  taxAmount: 'Needs a valid tax',
  date: 'Needs a date',
  type: 'Needs a type',
};
const TRANSFER_LABELS = {
  cardRepayment: 'Card repayment',
  ownAccount: 'Looks like a transfer',
  currencyExchange: 'Currency exchange',
  cashWithdrawal: 'Cash withdrawal',
};

/** Probable duplicates and transfers start unselected. */
export function isSuggested({ duplicate, fields, missingField }: ReviewRow): boolean {
  return !missingField && !duplicate && !fields.transferKind;
}

/** Returns the most important reason for the user to look at a row. */
export function getRowFlag({ duplicate, fields, isUsedAsCharge, missingField }: ReviewRow): RowFlag | null {
  if (missingField) {
    return { label: MISSING_FIELD_LABELS[missingField], tone: 'danger' };
  }
  if (isUsedAsCharge) {
    return { label: 'Amount used', tone: 'neutral' };
  }
  if (duplicate) {
    return { label: 'Possible duplicate', tone: 'warning' };
  }
  if (fields.transferKind) {
    return { label: TRANSFER_LABELS[fields.transferKind], tone: 'neutral' };
  }
  const uncertainField = CHECKED_FIELDS.find((name) => isLowConfidence(fields.confidence[name]));
  return uncertainField ? { label: `Check the ${uncertainField}`, tone: 'warning' } : null;
}

export function hasUncertainCurrency({ fields }: ReviewRow): boolean {
  return fields.isCurrencyDefaulted || isLowConfidence(fields.confidence.currency);
}

/** The user has seen every field in the editor, so none stays uncertain. */
export function applyEdit(fields: DraftFields, edited: ReviewedFields): DraftFields {
  return { ...fields, ...edited, isCurrencyDefaulted: false, confidence: mapValues(fields.confidence, () => 1) };
}

export function applyCurrency(fields: DraftFields, currency: string): DraftFields {
  return { ...fields, currency, isCurrencyDefaulted: false, confidence: { ...fields.confidence, currency: 1 } };
}

/** A category applies only to a row of its kind. */
export function applyCategory(fields: DraftFields, { id, kind }: Category): DraftFields {
  const confidence = { ...fields.confidence, categoryId: 1 };
  return fields.type === kind ? { ...fields, categoryId: id, newCategoryName: undefined, confidence } : fields;
}

/** Replaces `previousNames` with `names`, and keeps the row's other tags. */
export function applyTags(fields: DraftFields, names: string[], previousNames: string[]): DraftFields {
  const otherNames = differenceBy(fields.tagNames, previousNames, getNameKey);
  return { ...fields, tagNames: uniqBy([...otherNames, ...names], getNameKey) };
}

export function toReviewedDraft({ id, fields }: ReviewRow): ReviewedDraft {
  const { type, amount, date, chargedAmount = null, chargedCurrency = null } = fields;
  if (type === null || amount === null || date === null) {
    throw new RangeError(`Row ${id} must have a type, an amount and a date`);
  }
  const values = pick(fields, ['isRefund', 'currency', 'taxAmount', 'categoryId', 'newCategoryName', 'tagNames']);
  const texts = { merchant: fields.merchant ?? '', note: fields.note ?? '' };
  return { id, fields: { ...values, ...texts, type, amount, date, chargedAmount, chargedCurrency } };
}
