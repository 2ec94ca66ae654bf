import { type DocumentAmount, hasLabel } from '../document-amounts';

/** `sum` adds up the prices above it, among them `partialTotals`. All are in thousandths. */
type ColumnSum = { sum: number; partialTotals: number[] };

const MAX_ITEM_COUNT = 150;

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

/** `column` holds the last price of each line. */
export function findColumnSums(column: DocumentAmount[]): ColumnSum[] {
  return column.flatMap((sum, index) => {
    const terms = column.slice(Math.max(0, index - MAX_ITEM_COUNT), index).filter(({ thousandths }) => thousandths > 0);
    const items = terms.filter((term) => !term.label?.isClear || hasLabel(term, 'discount', 'rounding', 'service'));
    // A discount may already be part of the price above it.
    const undiscountedItems = items.filter((item) => getSignedValue(item) > 0);
    const summands = [terms, items, undiscountedItems].flatMap((candidates) => findSummands(candidates, sum));
    const totals = new Set(
      summands.filter((summand) => hasLabel(summand, 'total')).map(({ thousandths }) => thousandths),
    );
    totals.delete(sum.thousandths);
    const partialTotals = hasLabel(sum, 'payable', 'total') || totals.size > 1 ? [...totals] : [];
    return summands.length > 0 ? [{ sum: sum.thousandths, partialTotals }] : [];
  });
}
