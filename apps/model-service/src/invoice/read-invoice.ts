import { type CalendarDate, type DecimalString, type ExtractionContext } from '@expense-tracker/domain';

import type { TextPage } from '../layout/text-page';
import { hasLabel } from '../receipt/document-amounts';
import { type ParsedDocument, readDocument } from '../receipt/read-document';
import type { CurrencySelection } from '../receipt/select-currency';
import { selectTax } from '../receipt/select-tax';
import { detectCreditNote } from './detect-credit-note';
import { excludeBalances } from './exclude-balances';
import { relabelAmounts } from './invoice-amounts';
import { type Cell, readCellRows } from './invoice-cells';
import { hasKeyword } from './invoice-keywords';
import { buildLabelledLines } from './labelled-lines';
import { type Parties, selectParties } from './parties/select-parties';
import { selectGrandTotal } from './select-grand-total';
import { selectInvoiceCurrency } from './select-invoice-currency';
import { selectIssueDate } from './select-issue-date';

export type Field<Value> = { value: Value; confidence: number };

/** What an invoice states, independently of whether the user issued or received it. */
export type Invoice = Parties & {
  document: ParsedDocument;
  total: Field<DecimalString>;
  tax: Field<DecimalString> | null;
  currency: CurrencySelection;
  date: Field<CalendarDate> | null;
  isCreditNote: boolean;
};

/** Contracts, reports and price lists have prices too. An invoice also has a labelled sum, a title or an issue date. */
function isInvoice({ amounts }: ParsedDocument, cells: Cell[]): boolean {
  const prices = amounts.filter(({ isMoney }) => isMoney);
  const sums = amounts.filter((amount) => amount.label?.isClear && hasLabel(amount, 'payable', 'total', 'paid'));
  const hasHeader = cells.some(
    ({ keywords, pageIndex }) => pageIndex === 0 && hasKeyword(keywords, 'title', 'creditNote', 'heading', 'issueDate'),
  );
  return hasHeader ? prices.length + sums.length > 0 : sums.some(({ isMoney }) => isMoney);
}

/** Returns null when `pages` hold no invoice. */
export function readInvoice(pages: TextPage[], context: ExtractionContext): Invoice | null {
  const rows = pages.flatMap(readCellRows);
  const cells = rows.flat();
  const receiptReading = readDocument(buildLabelledLines(rows), context);
  const document = { ...receiptReading, amounts: relabelAmounts(receiptReading) };
  const charges = { ...document, amounts: excludeBalances(document.amounts) };
  const total = isInvoice(charges, cells) ? selectGrandTotal(charges) : null;
  if (!total) {
    return null;
  }
  return {
    ...selectParties(cells),
    document,
    total,
    tax: selectTax(charges, total.value),
    currency: selectInvoiceCurrency(document, cells, total, context),
    date: selectIssueDate(document, context),
    isCreditNote: detectCreditNote(cells, total),
  };
}
