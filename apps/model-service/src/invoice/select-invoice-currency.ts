import type { ExtractionContext } from '@expense-tracker/domain';

import { type CurrencyMatch, findCurrencies } from '../readers/currencies';
import type { ParsedDocument } from '../receipt/read-document';
import { type CurrencySelection, selectCurrency } from '../receipt/select-currency';
import type { TotalSelection } from '../receipt/select-total';
import { CONFIDENCE } from '../receipt/selection';
import type { Cell } from './invoice-cells';
import { hasKeyword } from './invoice-keywords';

const MAX_HEADING_LENGTH = 30;

function findUniqueCurrencies(text: string): string[] {
  const isUnique = ({ currencies }: CurrencyMatch): boolean => currencies.length === 1;
  return findCurrencies(text)
    .filter(isUnique)
    .flatMap(({ currencies }) => currencies);
}

function isDeclaration({ keywords, previous, above }: Cell): boolean {
  return [keywords, previous?.keywords, above?.keywords].some((candidates = []) => hasKeyword(candidates, 'currency'));
}

function isPriceHeading({ keywords, text }: Cell): boolean {
  return text.length <= MAX_HEADING_LENGTH && hasKeyword(keywords, 'total', 'payable', 'paid', 'amountDue', 'subtotal');
}

/**
 * An invoice often crosses a border, so a currency that it names outranks its addresses: first on the total's line,
 * then in a declaration ("All amounts in CAD"), then in a heading ("Amount (EUR)").
 */
export function selectInvoiceCurrency(
  document: ParsedDocument,
  cells: Cell[],
  total: TotalSelection,
  context: ExtractionContext,
): CurrencySelection {
  const symbol = total.amount.currency ?? total.occurrences.find(({ currency }) => currency)?.currency;
  const statements = [
    ...total.amount.segments,
    ...total.occurrences.map(({ line }) => line),
    ...cells.filter(isDeclaration),
    ...cells.filter(isPriceHeading),
  ];
  const currency = statements
    .flatMap(({ text }) => findUniqueCurrencies(text))
    .find((code) => !symbol || symbol.currencies.includes(code));
  return currency
    ? { currency, confidence: CONFIDENCE.confirmed, isDefaulted: false }
    : selectCurrency(document, total, context);
}
