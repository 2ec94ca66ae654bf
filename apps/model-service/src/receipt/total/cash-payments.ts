import { type DocumentAmount, hasLabel } from '../document-amounts';
import { THOUSANDTHS_PER_UNIT } from '../thousandths';

/** `paid` is `tendered` − change, both in thousandths. */
type CashPayment = { tendered: number; paid: number };

const MAX_DISTANCE = 3;
const BANKNOTE_MULTIPLE = 5 * THOUSANDTHS_PER_UNIT;

function isPayment(preceding: DocumentAmount[], tendered: DocumentAmount, change: DocumentAmount): boolean {
  const hasPaymentLabel = hasLabel(tendered, 'cash', 'paid', 'change');
  // A card pays more than the total when the customer takes cash back.
  if (tendered.label && !hasPaymentLabel && !(hasLabel(tendered, 'card') && hasLabel(change, 'change'))) {
    return false;
  }
  const precedingValues = preceding.map(({ thousandths }) => thousandths);
  const isTotalPrinted = precedingValues.includes(tendered.thousandths - change.thousandths);
  if (hasLabel(change, 'change')) {
    return hasPaymentLabel || isTotalPrinted;
  }
  // Without a label for the change, the payment must be a round amount that does not merely repeat a total.
  const isBanknote = tendered.thousandths % BANKNOTE_MULTIPLE === 0 && !precedingValues.includes(tendered.thousandths);
  return isTotalPrinted && isBanknote && (!change.label || hasLabel(change, 'subtotal'));
}

export function findCashPayments(amounts: DocumentAmount[]): CashPayment[] {
  return amounts.flatMap((tendered, index) => {
    const preceding = amounts.slice(Math.max(0, index - MAX_DISTANCE), index);
    const following = amounts.slice(index + 1, index + 1 + MAX_DISTANCE);
    const change = following.find((amount) => hasLabel(amount, 'change')) ?? following[0];
    const isChangeValid = change && change.thousandths > 0 && change.thousandths < tendered.thousandths;
    return isChangeValid && isPayment(preceding, tendered, change)
      ? [{ tendered: tendered.thousandths, paid: tendered.thousandths - change.thousandths }]
      : [];
  });
}
