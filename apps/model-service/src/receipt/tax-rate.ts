import type { DocumentAmount } from './document-amounts';
import { THOUSANDTHS_PER_CENT, THOUSANDTHS_PER_UNIT } from './thousandths';

// Both are in units of the tax's last digit. A smaller tax would match almost any rate.
const MIN_TAX = 5;
const TOLERANCE = 1.2;

/** Returns whether `tax` is `rate` percent of `net`, allowing for the rounding of its last digit. */
export function isTaxAtRate(
  tax: Pick<DocumentAmount, 'thousandths' | 'decimalCount'>,
  net: number,
  rate: number,
): boolean {
  const lastDigit = tax.decimalCount === 0 ? THOUSANDTHS_PER_UNIT : THOUSANDTHS_PER_CENT;
  return (
    tax.thousandths >= MIN_TAX * lastDigit && Math.abs(tax.thousandths - (net * rate) / 100) <= TOLERANCE * lastDigit
  );
}
