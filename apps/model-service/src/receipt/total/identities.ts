import { type DocumentAmount, hasLabel } from '../document-amounts';
import { findAdjustments } from './adjustments';
import { findCashPayments } from './cash-payments';
import { findColumnSums } from './column-sums';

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

export function findIdentities(amounts: DocumentAmount[], taxRates: number[]): Identities {
  const prices = amounts.filter((amount) => amount.isMoney || !hasLabel(amount, 'count'));
  const column = prices.filter((amount, index) => prices[index + 1]?.line !== amount.line);
  const payments = findCashPayments(prices);
  const sums = findColumnSums(column);
  const adjustments = findAdjustments(column, taxRates);
  return {
    netPayments: new Set(payments.map(({ paid }) => paid)),
    tendered: new Set(payments.map(({ tendered }) => tendered)),
    columnSums: new Set(sums.map(({ sum }) => sum)),
    adjustedTotals: new Set(adjustments.map(({ after }) => after)),
    supersededTotals: new Set([
      ...adjustments.map(({ before }) => before),
      ...sums.flatMap(({ partialTotals }) => partialTotals),
    ]),
  };
}
