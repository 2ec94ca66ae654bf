import {
  type DecimalString,
  type DraftFields,
  type ExtractionContext,
  ExtractionError,
  UNREADABLE_DOCUMENT_MESSAGE,
} from '@expense-tracker/domain';

import type { TextPage } from '../layout/text-page';
import { toCurrencyAmount } from '../readers/currency-amount';
import { detectRefund } from './detect-refund';
import { hasLabel } from './document-amounts';
import { type ParsedDocument, readDocument } from './read-document';
import { buildRegions } from './regions';
import { selectCategory } from './select-category';
import { selectCurrency } from './select-currency';
import { selectDate } from './select-date';
import { selectMerchant } from './select-merchant';
import { selectTax } from './select-tax';
import { selectTotal } from './select-total';
import { CONFIDENCE, type Selection } from './selection';

/** Signs, menus and book pages have numbers too. A receipt has a labelled sum, or prices with a sum or a date. */
function isReceipt({ amounts }: ParsedDocument, total: Selection<string> | null, hasDate: boolean): boolean {
  const hasLabelledSum = amounts.some(
    (amount) =>
      amount.label?.isClear && hasLabel(amount, 'payable', 'total', 'subtotal', 'paid', 'card', 'cash', 'tax'),
  );
  const hasPrices = amounts.some(({ isMoney }) => isMoney);
  return hasLabelledSum || (hasPrices && (hasDate || (total !== null && total.confidence > CONFIDENCE.weak)));
}

/** Gives the selected amount the minor digits of `currency`, or drops it when it is no amount in that currency. */
function applyCurrency(selection: Selection<DecimalString> | null, currency: string): Selection<DecimalString> | null {
  const value = selection && toCurrencyAmount(selection.value, currency);
  return value ? { ...selection, value } : null;
}

/** Extracts the fields of a receipt. Throws `ExtractionError` when `page` holds no receipt. */
export function extractReceipt(page: TextPage, context: ExtractionContext): DraftFields {
  const document = readDocument(page.lines, context);
  const total = selectTotal(document);
  const date = selectDate(document, context);
  if (!isReceipt(document, total, date !== null)) {
    throw new ExtractionError('unreadable', UNREADABLE_DOCUMENT_MESSAGE);
  }

  const { currency, confidence: currencyConfidence, isDefaulted } = selectCurrency(document, total, context);
  const amount = applyCurrency(total, currency);
  const taxAmount = amount && applyCurrency(selectTax(document, amount.value), currency);
  const merchant = selectMerchant(document, context);
  const category = selectCategory(document, merchant?.value ?? null, context);

  return {
    type: 'expense',
    isRefund: total !== null && detectRefund(document, total),
    amount: amount?.value ?? null,
    currency,
    isCurrencyDefaulted: isDefaulted,
    date: date?.value ?? null,
    merchant: merchant?.value ?? null,
    taxAmount: taxAmount?.value ?? null,
    categoryId: category?.categoryId ?? null,
    note: null,
    tagNames: [],
    confidence: {
      type: CONFIDENCE.confirmed,
      amount: amount?.confidence ?? 0,
      currency: currencyConfidence,
      date: date?.confidence ?? 0,
      merchant: merchant?.confidence ?? 0,
      taxAmount: taxAmount?.confidence ?? 0,
      categoryId: category?.confidence ?? 0,
    },
    regions: buildRegions({ merchant, amount, taxAmount, date }),
  };
}
