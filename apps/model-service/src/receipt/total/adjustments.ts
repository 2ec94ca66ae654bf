import { type DocumentAmount, hasLabel } from '../document-amounts';
import { isTaxAtRate } from '../tax-rate';
import { THOUSANDTHS_PER_CENT } from '../thousandths';

/** `after` is `before` plus tax, service, tip or rounding, or minus a discount. Both are in thousandths. */
type Adjustment = { before: number; after: number };

const MAX_DISTANCE = 6;
const MAX_ADDITION_SHARE = 0.6;
const ROUNDING_STEPS = [5, 10, 100].map((cents) => cents * THOUSANDTHS_PER_CENT);

/** Returns the sums of all subsets of the adjustments, because a printed tax or discount may be already included. */
function listAdjustmentSums(amounts: DocumentAmount[]): number[] {
  let sums = [0];
  for (const amount of amounts) {
    const added = hasLabel(amount, 'tax', 'taxTotal', 'service', 'tip', 'rounding') ? [amount.thousandths] : [];
    const subtracted = hasLabel(amount, 'discount', 'rounding') ? [-amount.thousandths] : [];
    sums = sums.flatMap((sum) => [0, ...added, ...subtracted].map((adjustment) => sum + adjustment));
  }
  return sums;
}

function canBeTotal(amount: DocumentAmount): boolean {
  return (
    amount.thousandths > 0 &&
    !hasLabel(amount, 'tax', 'taxTotal', 'service', 'tip', 'discount', 'change', 'suggestion', 'balance')
  );
}

/** The difference may be misread, or not printed at all: "Total 477.76", then "Total 478". */
function isRoundedTotal(total: DocumentAmount, base: DocumentAmount, amountsBetween: DocumentAmount[]): boolean {
  const isRounded = ROUNDING_STEPS.some((step) => Math.round(base.thousandths / step) * step === total.thousandths);
  // An amount without tax neither exceeds a total nor follows the rounding, so this "net total" is the final one.
  const isFinalNet =
    hasLabel(total, 'net') && (total.thousandths > base.thousandths || hasLabel(amountsBetween.at(-1), 'rounding'));
  const isFinal = isFinalNet || hasLabel(total, 'payable', 'total');
  return isRounded && total.label?.isClear === true && isFinal && hasLabel(base, 'payable', 'total', 'subtotal');
}

/** The rate confirms a total whose tax line is unreadable. */
function isNetPlusTax(total: DocumentAmount, base: DocumentAmount, taxRates: number[]): boolean {
  const tax = { thousandths: total.thousandths - base.thousandths, decimalCount: total.decimalCount };
  return hasLabel(base, 'net') && !total.label && taxRates.some((rate) => isTaxAtRate(tax, base.thousandths, rate));
}

function isAdjusted(
  total: DocumentAmount,
  base: DocumentAmount,
  amountsBetween: DocumentAmount[],
  taxRates: number[],
): boolean {
  const difference = total.thousandths - base.thousandths;
  if (difference === 0 || difference > MAX_ADDITION_SHARE * base.thousandths || ![base, total].every(canBeTotal)) {
    return false;
  }
  return (
    isRoundedTotal(total, base, amountsBetween) ||
    isNetPlusTax(total, base, taxRates) ||
    listAdjustmentSums(amountsBetween).includes(difference)
  );
}

/** `column` holds the last price of each line. */
export function findAdjustments(column: DocumentAmount[], taxRates: number[]): Adjustment[] {
  return column.flatMap((total, totalIndex) => {
    const amountsAbove = column.slice(Math.max(0, totalIndex - MAX_DISTANCE), totalIndex);
    return amountsAbove
      .filter((base, index) => isAdjusted(total, base, amountsAbove.slice(index + 1), taxRates))
      .map((base) => ({ before: base.thousandths, after: total.thousandths }));
  });
}
