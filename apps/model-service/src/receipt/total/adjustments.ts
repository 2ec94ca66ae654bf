import { type DocumentAmount, hasLabel } from '../document-amounts';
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

/** Some tills round without a line for the difference: "Total 477.76", then "Total 478". */
function isRoundedTotal(total: DocumentAmount, base: DocumentAmount): boolean {
  const isRounded = ROUNDING_STEPS.some((step) => Math.round(base.thousandths / step) * step === total.thousandths);
  return (
    isRounded &&
    total.label?.isClear === true &&
    hasLabel(total, 'payable', 'total') &&
    hasLabel(base, 'payable', 'total', 'subtotal')
  );
}

function isAdjusted(total: DocumentAmount, base: DocumentAmount, amountsBetween: DocumentAmount[]): boolean {
  const difference = total.thousandths - base.thousandths;
  if (difference === 0 || difference > MAX_ADDITION_SHARE * base.thousandths || ![base, total].every(canBeTotal)) {
    return false;
  }
  return isRoundedTotal(total, base) || listAdjustmentSums(amountsBetween).includes(difference);
}

/** `column` holds the last price of each line. */
export function findAdjustments(column: DocumentAmount[]): Adjustment[] {
  return column.flatMap((total, totalIndex) => {
    const amountsAbove = column.slice(Math.max(0, totalIndex - MAX_DISTANCE), totalIndex);
    return amountsAbove
      .filter((base, index) => isAdjusted(total, base, amountsAbove.slice(index + 1)))
      .map((base) => ({ before: base.thousandths, after: total.thousandths }));
  });
}
