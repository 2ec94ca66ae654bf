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
  /** The earlier total of such an adjustment, or a total that is part of a later one. */
  supersededTotals: Set<number>;
};

const MAX_ITEM_COUNT = 150;
const MAX_PAYMENT_DISTANCE = 3;
const MAX_ADJUSTMENT_DISTANCE = 6;
const BANKNOTE_MULTIPLE = 5 * THOUSANDTHS_PER_UNIT;
const MAX_ADDITION_SHARE = 0.6;

function isPayment(total: DocumentAmount | undefined, tendered: DocumentAmount, change: DocumentAmount): boolean {
  const hasPaymentLabel = hasLabel(tendered, 'cash', 'paid', 'change');
  if (hasLabel(change, 'change') && hasPaymentLabel) {
    return true;
  }
  // Where a label is unreadable, the total must be printed just above, and the payment be a round amount.
  const isRound = tendered.thousandths % BANKNOTE_MULTIPLE === 0;
  const canBeChange = !change.label || hasLabel(change, 'change', 'subtotal');
  return (
    total !== undefined &&
    canBeChange &&
    (hasPaymentLabel || !tendered.label) &&
    (isRound || hasLabel(change, 'change'))
  );
}

function addPayments(amounts: DocumentAmount[], identities: Identities): void {
  amounts.forEach((tendered, index) => {
    const preceding = amounts.slice(Math.max(0, index - MAX_PAYMENT_DISTANCE), index);
    const following = amounts.slice(index + 1, index + 1 + MAX_PAYMENT_DISTANCE);
    const change = following.find((amount) => hasLabel(amount, 'change')) ?? following[0];
    if (!change || change.thousandths === 0 || change.thousandths >= tendered.thousandths) {
      return;
    }
    const netPayment = tendered.thousandths - change.thousandths;
    const isExactPayment =
      !hasLabel(change, 'change') && preceding.some(({ thousandths }) => thousandths === tendered.thousandths);
    if (
      !isExactPayment &&
      isPayment(
        preceding.find(({ thousandths }) => thousandths === netPayment),
        tendered,
        change,
      )
    ) {
      identities.netPayments.add(netPayment);
      identities.tendered.add(tendered.thousandths);
    }
  });
}

function getSignedValue(amount: DocumentAmount): number {
  return amount.isNegative || hasLabel(amount, 'discount') ? -amount.thousandths : amount.thousandths;
}

/** Returns the last two or more of `terms` if they add up to `sum`, else none. */
function findSummands(terms: DocumentAmount[], sum: DocumentAmount): DocumentAmount[] {
  let runningSum = 0;
  const firstIndex = terms.findLastIndex((term, index) => {
    runningSum += getSignedValue(term);
    return index < terms.length - 1 && runningSum === getSignedValue(sum);
  });
  return firstIndex < 0 ? [] : terms.slice(firstIndex);
}

function addColumnSum(sum: DocumentAmount, amountsAbove: DocumentAmount[], identities: Identities): void {
  const terms = amountsAbove.filter(({ thousandths }) => thousandths > 0);
  const items = terms.filter((term) => !term.label?.isClear || hasLabel(term, 'discount', 'rounding', 'service'));
  // A discount may already be part of the price above it.
  const undiscountedItems = items.filter((item) => getSignedValue(item) > 0);
  const summands = [terms, items, undiscountedItems].flatMap((candidates) => findSummands(candidates, sum));
  if (summands.length > 0) {
    identities.columnSums.add(sum.thousandths);
  }
  if (hasLabel(sum, 'payable', 'total')) {
    const partialTotals = summands.filter(
      (summand) => hasLabel(summand, 'total') && summand.thousandths < sum.thousandths,
    );
    partialTotals.forEach(({ thousandths }) => identities.supersededTotals.add(thousandths));
  }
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
    addColumnSum(amount, amountsAbove, identities);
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
