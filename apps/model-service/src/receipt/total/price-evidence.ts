import type { AmountRole } from '../../lexicon/receipt/receipt-lexicon';
import { type DocumentAmount, hasLabel } from '../document-amounts';
import { hasRole } from '../document-line';
import type { ParsedDocument } from '../read-document';
import type { Identities } from './identities';

const LABEL_STRENGTHS: Partial<Record<AmountRole, number>> = {
  payable: 1,
  total: 0.8,
  paid: 0.45,
  card: 0.45,
  cash: 0.35,
  subtotal: 0.3,
  net: 0.15,
};
const UNCLEAR_LABEL_FACTOR = 0.6;

/** Returns how strongly the label of an amount says that it is the total, from 0 to 1. */
export function getLabelStrength({ label }: DocumentAmount): number {
  return label ? (LABEL_STRENGTHS[label.role] ?? 0) * (label.isClear ? 1 : UNCLEAR_LABEL_FACTOR) : 0;
}

export function hasOtherLabel(amount: DocumentAmount): boolean {
  // "Including VAT" labels either the tax or the total.
  return amount.label !== null && getLabelStrength(amount) === 0 && !hasRole(amount.label, 'including');
}

export function hasUsualFormat(amount: DocumentAmount, { hasDecimalPrices }: ParsedDocument): boolean {
  const hasDecimals = amount.decimalCount >= 2 || (amount.decimalCount === 1 && amount.label !== null);
  return hasDecimalPrices ? hasDecimals : amount.decimalCount === 0 || amount.label !== null;
}

export function isForeign({ currency }: DocumentAmount, { country }: ParsedDocument): boolean {
  return currency?.currencies.length === 1 && country !== null && !currency.currencies.includes(country.currency);
}

/** A misread code can be any size, so a price counts here when a label, a sum or a repetition supports it. */
export function findLargestPrice(groups: DocumentAmount[][], identities: Identities, document: ParsedDocument): number {
  const prices = groups
    .flat()
    .filter((amount) => (amount.isMoney || hasLabel(amount, 'total', 'payable')) && hasUsualFormat(amount, document))
    .filter((amount) => !hasOtherLabel(amount) && !identities.tendered.has(amount.thousandths));
  const sums = prices.filter(({ label, thousandths }) => label !== null || identities.columnSums.has(thousandths));
  const repeatedAmounts = new Set(groups.filter((group) => group.length > 1).flat());
  const supportedPrices = sums.length > 0 ? [...sums, ...prices.filter((price) => repeatedAmounts.has(price))] : prices;
  return supportedPrices.reduce((largest, { thousandths }) => Math.max(largest, thousandths), 1);
}
