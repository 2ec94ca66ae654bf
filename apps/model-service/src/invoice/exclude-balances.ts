import { hasLabel } from '../receipt/document-amounts';
import { THOUSANDTHS_PER_UNIT } from '../receipt/thousandths';
import type { InvoiceAmount } from './invoice-amounts';
import { hasKeyword } from './invoice-keywords';

const MAX_COMPARED_TOTALS = 50;
const MAX_ROUNDING = THOUSANDTHS_PER_UNIT;

function collectValues(amounts: InvoiceAmount[], predicate: (amount: InvoiceAmount) => boolean): Set<number> {
  return new Set(amounts.filter(predicate).map(({ thousandths }) => thousandths));
}

function isDue({ keywords }: InvoiceAmount): boolean {
  return hasKeyword(keywords, 'amountDue');
}

function isSettlement({ keywords }: InvoiceAmount): boolean {
  return hasKeyword(keywords, 'settlement') && !hasKeyword(keywords, 'grandTotal');
}

/**
 * Removes prepayments, earlier balances and the amount due that results from them. The expense is the invoice's own
 * total, whatever remains to be paid.
 */
export function excludeBalances(allAmounts: InvoiceAmount[]): InvoiceAmount[] {
  const amounts = allAmounts.filter(({ thousandths }) => thousandths > 0);
  const settlements = collectValues(amounts, isSettlement);
  const possiblePayments = collectValues(
    amounts,
    (amount) => !amount.label || hasLabel(amount, 'paid', 'card', 'cash'),
  );
  const grandTotals = collectValues(amounts, (amount) => hasKeyword(amount.keywords, 'grandTotal') && !isDue(amount));
  const totals = collectValues(
    amounts,
    (amount) => hasLabel(amount, 'total', 'payable') && amount.label?.isClear === true && !isDue(amount),
  );

  const comparedTotals = [...totals].slice(-MAX_COMPARED_TOTALS);
  const adjustments = collectValues(amounts, (amount) =>
    hasLabel(amount, 'discount', 'service', 'tax', 'taxTotal', 'tip'),
  );
  const isAdjustment = (difference: number): boolean => difference < MAX_ROUNDING || adjustments.has(difference);
  const isBalanceOf = (due: number, total: number): boolean =>
    settlements.has(Math.abs(total - due)) ||
    possiblePayments.has(total - due) ||
    (settlements.size > 0 && total > due && !totals.has(due)) ||
    (grandTotals.has(total) && !isAdjustment(Math.abs(total - due)));
  const balances = collectValues(
    amounts,
    (amount) =>
      isDue(amount) &&
      !grandTotals.has(amount.thousandths) &&
      comparedTotals.some((total) => isBalanceOf(amount.thousandths, total)),
  );
  // "Amount paid" confirms a total of the same value, and is the total when no other is printed.
  const finalValues = new Set([...totals, ...collectValues(amounts, isDue)]);
  const isOtherPayment = (amount: InvoiceAmount): boolean =>
    isSettlement(amount) && finalValues.size > 0 && !finalValues.has(amount.thousandths);
  return allAmounts.filter((amount) => !balances.has(amount.thousandths) && !isOtherPayment(amount));
}
