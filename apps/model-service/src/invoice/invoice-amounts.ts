import type { AmountRole } from '../lexicon/receipt/receipt-lexicon';
import { type DocumentAmount, hasLabel } from '../receipt/document-amounts';
import type { ParsedDocument } from '../receipt/read-document';
import { groupItems } from '../receipt/selection';
import { isTaxAtRate } from '../receipt/tax-rate';
import { countLettersOutside, findKeywords, hasKeyword, type Keyword, type Role } from './invoice-keywords';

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
const MAX_UNKNOWN_LABEL_LETTERS = 20;
/** Net, tax and gross are printed within this many amounts of each other. */
const SUM_WINDOW = 8;

function readLabelKeywords({ line }: DocumentAmount): Keyword[] {
  const keywords = findKeywords(line.text);
  return countLettersOutside(line.text, keywords) <= MAX_UNKNOWN_LABEL_LETTERS ? keywords : [];
}

function applyRole(amount: InvoiceAmount, role: AmountRole): InvoiceAmount {
  return { ...amount, label: { role, keywords: amount.label?.keywords ?? [], isClear: true } };
}

/** A label describes the last of its line's prices, or for a sum the largest: "Total incl. VAT 120 (VAT 20)". */
function relabelLine(amounts: [DocumentAmount, ...DocumentAmount[]]): InvoiceAmount[] {
  const keywords = readLabelKeywords(amounts[0]);
  const [, role] = AMOUNT_ROLES.find(([keywordRole]) => hasKeyword(keywords, keywordRole)) ?? [];
  const prices = amounts.some(({ isMoney }) => isMoney) ? amounts.filter(({ isMoney }) => isMoney) : amounts;
  const largest = prices.reduce((best, other) => (other.thousandths > best.thousandths ? other : best));
  const described = role === 'tax' ? prices.at(-1) : largest;
  return amounts.map((amount) => {
    if (amount !== described || !role) {
      return { ...amount, keywords: [] };
    }
    const isQualified = hasLabel(amount, 'taxTotal') || (hasLabel(amount, 'net') && !hasKeyword(keywords, 'amountDue'));
    return isQualified ? { ...amount, keywords: [] } : applyRole({ ...amount, keywords }, role);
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

/** Corrects the labels that the receipt lexicon gave to the amounts of an invoice. */
export function relabelAmounts({ amounts, taxRates }: ParsedDocument): InvoiceAmount[] {
  return relabelNetTotals(groupItems(amounts, ({ line }) => line).flatMap(relabelLine), taxRates);
}
