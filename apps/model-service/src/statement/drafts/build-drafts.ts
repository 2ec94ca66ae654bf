import {
  type DraftFields,
  type ExtractionContext,
  toDecimalString,
  type TransactionType,
} from '@expense-tracker/domain';

import { CONFIDENCE } from '../confidence';
import type { Entry } from '../entries/entry';
import type { RowDate } from '../formats/row-dates';
import { countMatches } from '../majority';
import { getRowText, isTrueCell } from '../table/row-fields';
import { MIN_OMITTED_DATE_SHARE } from '../table/transaction-rows';
import { type CategorySelector, createCategorySelector, type RowCategory } from './row-category';
import { createTextReader, isOwnExport, type RowTexts } from './row-texts';
import { findTransferKind } from './transfer-kind';

type DocumentFacts = { dates: Map<string, RowDate>; isCardStatement: boolean };

type DraftContext = DocumentFacts & {
  categories: CategorySelector;
  feeCategoryName: string;
  /** False when nearly every row has a date, so that a row without one may have lost it. */
  groupsRowsByDate: boolean;
  /** The largest amount paid to each merchant in the document. */
  largestPayments: Map<string | null, bigint>;
};

/** Money in is a refund when it says so, returns to a card, or comes from a shop that was paid. */
function isExpenseRefund(entry: Entry, { merchant, categoryName }: RowTexts, context: DraftContext): boolean {
  const { phrases, direction, amount } = entry;
  const { findCategoryId, selectCategory } = context.categories;
  if (direction === 'out' || findCategoryId(categoryName, 'income')) {
    return false;
  }
  if (phrases.has('refund') || phrases.has('income')) {
    return phrases.has('refund');
  }
  if (context.isCardStatement) {
    return true;
  }
  const wasPaid = merchant !== null && amount !== null && amount <= (context.largestPayments.get(merchant) ?? 0n);
  return wasPaid && selectCategory({ type: 'expense', merchant, description: '', categoryName }).suggestion !== null;
}

function selectRowCategory(entry: Entry, texts: RowTexts, type: TransactionType, context: DraftContext): RowCategory {
  const categoryName = entry.isFee ? context.feeCategoryName : texts.categoryName;
  return context.categories.selectCategory({
    type,
    merchant: texts.merchant,
    description: getRowText(entry.fields),
    categoryName,
  });
}

function buildDraft(entry: Entry, texts: RowTexts, context: DraftContext): DraftFields {
  const { amount, tax, currency, currencyConfidence, fields } = entry;
  const transferKind = isOwnExport(entry) ? undefined : findTransferKind(entry, context.isCardStatement);
  const isRefund =
    fields.isRefund === '' ? !transferKind && isExpenseRefund(entry, texts, context) : isTrueCell(fields.isRefund);
  const type = (entry.direction === 'out') === isRefund ? 'income' : 'expense';
  const { suggestion, newCategoryName }: RowCategory = transferKind
    ? { suggestion: null }
    : selectRowCategory(entry, texts, type, context);
  const date = context.dates.get(fields.date);
  const taxAmount = tax !== null && amount !== null && tax <= amount ? toDecimalString(tax, currency) : null;
  return {
    type,
    isRefund,
    amount: amount === null ? null : toDecimalString(amount, currency),
    currency,
    isCurrencyDefaulted: currencyConfidence === null,
    date: date?.date ?? null,
    merchant: texts.merchant,
    taxAmount,
    categoryId: suggestion?.categoryId ?? null,
    note: texts.note,
    tagNames: texts.tagNames,
    confidence: {
      type: entry.directionConfidence,
      amount: amount === null ? 0 : entry.amountConfidence,
      currency: currencyConfidence ?? CONFIDENCE.uncertain,
      date: Math.min(date?.confidence ?? 0, entry.hasOwnDate || context.groupsRowsByDate ? 1 : CONFIDENCE.uncertain),
      merchant: texts.merchant === null ? 0 : CONFIDENCE.inferred,
      taxAmount: taxAmount === null ? 0 : CONFIDENCE.stated,
      categoryId: suggestion?.confidence ?? 0,
    },
    ...entry.charge,
    ...(transferKind && { transferKind }),
    ...(newCategoryName !== undefined && { newCategoryName }),
  };
}

export function buildDrafts(entries: Entry[], facts: DocumentFacts, context: ExtractionContext): DraftFields[] {
  const readTexts = createTextReader(context.merchants);
  const rows = entries.map((entry) => ({ entry, texts: readTexts(entry) }));
  const largestPayments = new Map<string | null, bigint>();
  for (const { entry, texts } of rows) {
    if (
      entry.direction === 'out' &&
      entry.amount !== null &&
      entry.amount > (largestPayments.get(texts.merchant) ?? 0n)
    ) {
      largestPayments.set(texts.merchant, entry.amount);
    }
  }
  const feeCategoryName = context.categories.find(({ key }) => key === 'fees')?.name ?? '';
  const groupsRowsByDate =
    countMatches(entries, ({ hasOwnDate }) => !hasOwnDate) >= MIN_OMITTED_DATE_SHARE * entries.length;
  const draftContext = {
    ...facts,
    groupsRowsByDate,
    categories: createCategorySelector(context),
    feeCategoryName,
    largestPayments,
  };
  return rows.map(({ entry, texts }) => buildDraft(entry, texts, draftContext));
}
