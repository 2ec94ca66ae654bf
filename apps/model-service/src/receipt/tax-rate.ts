import type { DocumentAmount } from './document-amounts';
import { THOUSANDTHS_PER_CENT, THOUSANDTHS_PER_UNIT } from './thousandths';

type Tax = Pick<DocumentAmount, 'thousandths' | 'decimalCount'>;

// Both are in units of the tax's last digit.
const MIN_TAX = 5;
const TOLERANCE = 1.2;

function getLastDigitValue({ decimalCount }: Tax): number {
  return decimalCount === 0 ? THOUSANDTHS_PER_UNIT : THOUSANDTHS_PER_CENT;
}

/** Returns whether `tax` is `rate` percent of `net`, allowing for the rounding of its last digit. */
export function isTaxAtPrintedRate(tax: Tax, net: number, rate: number): boolean {
  return Math.abs(tax.thousandths - (net * rate) / 100) <= TOLERANCE * getLastDigitValue(tax);
}

/** Like `isTaxAtPrintedRate` for an assumed `rate`, so it rejects a `tax` small enough to match almost any rate. */
export function isTaxAtRate(tax: Tax, net: number, rate: number): boolean {
  return tax.thousandths >= MIN_TAX * getLastDigitValue(tax) && isTaxAtPrintedRate(tax, net, rate);
}
