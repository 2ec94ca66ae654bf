import type { AmountRole } from '../lexicon/receipt/receipt-lexicon';
import { findCurrencies } from '../readers/currencies';
import { findDates } from '../readers/dates';
import { countLetters, maskSpans } from '../readers/text-span';
import { type DocumentAmount, hasLabel } from '../receipt/document-amounts';
import { getSegments } from '../receipt/document-line';
import type { ParsedDocument } from '../receipt/read-document';
import { groupItems } from '../receipt/selection';
import { MAX_TAX_SHARE } from '../receipt/tax/tax-components';
import { isTaxAtRate } from '../receipt/tax-rate';
import {
  countLettersOutside,
  filterKeywords,
  findKeywords,
  hasKeyword,
  type Keyword,
  type Role,
} from './invoice-keywords';

/** `keywords` are those of its label, and empty for an item or a sentence. */
export type InvoiceAmount = DocumentAmount & { keywords: Keyword[] };

/** The first entry whose keyword a label has decides: "Invoice total without tax" is a net amount. */
const AMOUNT_ROLES: [Role, AmountRole][] = [
  ['netTotal', 'net'],
  ['grandTotal', 'payable'],
  ['taxAmount', 'tax'],
  ['settlement', 'paid'],
  ['amountDue', 'payable'],
];
/** The share of a label's letters that keywords must cover. An item or a sentence has a smaller one. */
const MIN_KEYWORD_SHARE = 0.45;
/** Net, tax and gross are printed within this many amounts of each other. */
const SUM_WINDOW = 8;

function readLabelKeywords(text: string): Keyword[] {
  const words = maskSpans(text, [...findDates(text), ...findCurrencies(text)]);
  const keywords = findKeywords(text);
  return countLettersOutside(words, keywords) <= (1 - MIN_KEYWORD_SHARE) * countLetters(words) ? keywords : [];
}

function applyRole(amount: InvoiceAmount, role: AmountRole): InvoiceAmount {
  return { ...amount, label: { role, keywords: amount.label?.keywords ?? [], isClear: true } };
}

/** "VAT to pay" and "Invoice total excl. VAT" are no totals. */
function isQualified(amount: DocumentAmount, keywords: Keyword[]): boolean {
  const isTax = hasLabel(amount, 'tax', 'taxTotal');
  const startsWithTotal = filterKeywords(keywords, 'grandTotal').some(({ start }) => start === 0);
  return (isTax && !startsWithTotal) || (hasLabel(amount, 'net') && !hasKeyword(keywords, 'amountDue'));
}

/** A label describes the last of its line's prices, or for a sum the largest: "Total incl. VAT 120 (VAT 20)". */
function relabelLine(amounts: [DocumentAmount, ...DocumentAmount[]]): InvoiceAmount[] {
  const { cells, text } = amounts[0].line;
  const keywords = cells.flatMap(({ start, end }) => readLabelKeywords(text.slice(start, end)));
  const [, role] = AMOUNT_ROLES.find(([keywordRole]) => hasKeyword(keywords, keywordRole)) ?? [];
  const prices = amounts.some(({ isMoney }) => isMoney) ? amounts.filter(({ isMoney }) => isMoney) : amounts;
  const largest = prices.reduce((best, other) => (other.thousandths > best.thousandths ? other : best));
  const described = role === 'tax' ? prices.at(-1) : largest;
  return amounts.map((amount) => {
    const isRelabelled = role && amount === described && !(role === 'payable' && isQualified(amount, keywords));
    return isRelabelled ? applyRole({ ...amount, keywords }, role) : { ...amount, keywords: [] };
  });
}

/** In a table's last row, "Total 1,100 238 1,338", the last column is the total. The two that add up to it precede it. */
function relabelTotalRow(amounts: InvoiceAmount[]): InvoiceAmount[] {
  const sums = amounts.filter(
    (amount) => amount.isMoney && amount.thousandths > 0 && hasLabel(amount, 'total', 'payable'),
  );
  const [net, tax, gross] = sums.slice(-3);
  if (
    !net ||
    !tax ||
    net.thousandths + tax.thousandths !== gross?.thousandths ||
    tax.thousandths > MAX_TAX_SHARE * net.thousandths
  ) {
    return amounts;
  }
  const roles = new Map<InvoiceAmount, AmountRole>([
    [net, 'net'],
    [tax, 'taxTotal'],
    [gross, 'total'],
  ]);
  return amounts.map((amount) => {
    const role = roles.get(amount);
    return role ? applyRole(amount, role) : amount;
  });
}

function findGross(net: InvoiceAmount, nearbyAmounts: InvoiceAmount[], taxRates: number[]): InvoiceAmount | undefined {
  const taxes = nearbyAmounts.filter(
    (tax) => !hasLabel(tax, 'discount', 'paid') && taxRates.some((rate) => isTaxAtRate(tax, net.thousandths, rate)),
  );
  return nearbyAmounts.find((gross) => taxes.some((tax) => net.thousandths + tax.thousandths === gross.thousandths));
}

/** Invoices often call the sum before tax "Total" too. Where net + tax = gross is printed, only the gross is one. */
function relabelNetTotals(amounts: InvoiceAmount[], taxRates: number[]): InvoiceAmount[] {
  const totalValues = new Set(amounts.filter(isSum).map(({ thousandths }) => thousandths));
  const netValues = new Set<number>();
  const grossAmounts = new Set<InvoiceAmount>();
  amounts.forEach((net, index) => {
    const nearbyAmounts = amounts.slice(Math.max(0, index - SUM_WINDOW), index + SUM_WINDOW);
    const gross = totalValues.has(net.thousandths) && findGross(net, nearbyAmounts, taxRates);
    if (gross) {
      netValues.add(net.thousandths);
      grossAmounts.add(gross);
    }
  });
  return amounts.map((amount) => {
    if (netValues.has(amount.thousandths) && isSum(amount)) {
      return applyRole({ ...amount, keywords: [] }, 'net');
    }
    return grossAmounts.has(amount) && !amount.label?.isClear ? applyRole(amount, 'total') : amount;
  });
}

function isSum(amount: DocumentAmount): boolean {
  return hasLabel(amount, 'total', 'payable', 'subtotal');
}

/** A quantity or a reference number that stands in the column before "$30.00" is no price. */
function hasAdjacentAmountCurrency({ currency, line, segments }: DocumentAmount): boolean {
  const isInteger = segments.every(({ text }) => /^\d+$/.test(text));
  return isInteger && currency !== null && getSegments(line, currency).some(({ text }) => /\d/.test(text));
}

/** Corrects the labels that the receipt lexicon gave to the amounts of an invoice. */
export function relabelAmounts({ amounts, taxRates }: ParsedDocument): InvoiceAmount[] {
  const lines = groupItems(
    amounts.filter((amount) => !hasAdjacentAmountCurrency(amount)),
    ({ line }) => line,
  );
  return relabelNetTotals(lines.map(relabelLine).flatMap(relabelTotalRow), taxRates);
}
