import { type DocumentAmount, hasLabel } from './document-amounts';
import { THOUSANDTHS_PER_CENT, THOUSANDTHS_PER_UNIT } from './thousandths';

/** The values, in thousandths, that take part in each arithmetic identity of a receipt. */
export type Identities = {
  /** tendered − change */
  netPayments: Set<number>;
  tendered: Set<number>;
  /** The sum of the prices above it. */
  columnSums: Set<number>;
  /** An earlier total plus tax, service, tip or rounding, or minus a discount. */
  adjustedTotals: Set<number>;
  /** The earlier total of such an adjustment. */
  supersededTotals: Set<number>;
};

const MAX_ITEM_COUNT = 150;
const MAX_ADJUSTMENT_DISTANCE = 6;
const BANKNOTE_MULTIPLE = 5 * THOUSANDTHS_PER_UNIT;
const MAX_ADDITION_SHARE = 0.6;

function addPayments(amounts: DocumentAmount[], identities: Identities): void {
  const earlierValues = new Set<number>();
  amounts.forEach((tendered, index) => {
    const following = amounts.slice(index + 1, index + 4);
    const change = following.find((amount) => hasLabel(amount, 'change')) ?? following[0];
    const netPayment = tendered.thousandths - (change?.thousandths ?? 0);
    const isLabelled = hasLabel(tendered, 'cash', 'paid', 'change') || (!tendered.label && hasLabel(change, 'change'));
    // Where the labels are unreadable, a round amount identifies the payment.
    const isBanknote =
      !tendered.label &&
      !change?.label &&
      tendered.thousandths % BANKNOTE_MULTIPLE === 0 &&
      amounts[index - 1]?.thousandths === netPayment;
    if (netPayment > 0 && netPayment < tendered.thousandths && (isLabelled || isBanknote)) {
      if (earlierValues.has(netPayment) || hasLabel(change, 'change')) {
        identities.netPayments.add(netPayment);
        identities.tendered.add(tendered.thousandths);
      }
    }
    earlierValues.add(tendered.thousandths);
  });
}

function getSignedValue(amount: DocumentAmount): number {
  return amount.isNegative || hasLabel(amount, 'discount') ? -amount.thousandths : amount.thousandths;
}

/** Returns whether the last two or more of `terms` add up to `sum`. */
function hasSuffixSum(terms: DocumentAmount[], sum: DocumentAmount): boolean {
  let runningSum = 0;
  return terms.toReversed().some((term, index) => {
    runningSum += getSignedValue(term);
    return index > 0 && runningSum === getSignedValue(sum);
  });
}

function isColumnSum(sum: DocumentAmount, amountsAbove: DocumentAmount[]): boolean {
  const terms = amountsAbove.filter(({ thousandths }) => thousandths > 0);
  const items = terms.filter((term) => !term.label?.isClear || hasLabel(term, 'discount', 'rounding', 'service'));
  // A discount may already be part of the price above it.
  const undiscountedItems = items.filter((item) => getSignedValue(item) > 0);
  return [terms, items, undiscountedItems].some((candidates) => hasSuffixSum(candidates, sum));
}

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
  return !hasLabel(amount, 'tax', 'taxTotal', 'service', 'tip', 'discount', 'change', 'suggestion', 'balance');
}

function addAdjustments(total: DocumentAmount, amountsAbove: DocumentAmount[], identities: Identities): void {
  amountsAbove.forEach((base, index) => {
    const difference = total.thousandths - base.thousandths;
    const isPlausible =
      difference !== 0 && difference <= MAX_ADDITION_SHARE * base.thousandths && total.thousandths > 0;
    if (
      isPlausible &&
      canBeTotal(base) &&
      canBeTotal(total) &&
      listAdjustmentSums(amountsAbove.slice(index + 1)).includes(difference)
    ) {
      identities.adjustedTotals.add(total.thousandths);
      identities.supersededTotals.add(base.thousandths);
    }
  });
}

export function findIdentities(amounts: DocumentAmount[]): Identities {
  const identities: Identities = {
    netPayments: new Set(),
    tendered: new Set(),
    columnSums: new Set(),
    adjustedTotals: new Set(),
    supersededTotals: new Set(),
  };
  const prices = amounts.filter((amount) => amount.isMoney || !hasLabel(amount, 'count'));
  addPayments(prices, identities);
  const column = prices.filter((amount, index) => prices[index + 1]?.line !== amount.line);
  column.forEach((amount, index) => {
    const amountsAbove = column.slice(Math.max(0, index - MAX_ITEM_COUNT), index);
    if (isColumnSum(amount, amountsAbove)) {
      identities.columnSums.add(amount.thousandths);
    }
    addAdjustments(amount, amountsAbove.slice(-MAX_ADJUSTMENT_DISTANCE), identities);
  });
  return identities;
}

/** Returns whether `tax` is `rate` percent of `net`, allowing for the rounding of its last digit. */
export function isTaxAtRate(
  tax: Pick<DocumentAmount, 'thousandths' | 'decimalCount'>,
  net: number,
  rate: number,
): boolean {
  const lastDigit = tax.decimalCount === 0 ? THOUSANDTHS_PER_UNIT : THOUSANDTHS_PER_CENT;
  // A tax of a few last digits would match almost any rate.
  return tax.thousandths >= 5 * lastDigit && Math.abs(tax.thousandths - (net * rate) / 100) <= 1.2 * lastDigit;
}
