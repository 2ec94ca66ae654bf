import { type DocumentAmount, hasLabel } from './document-amounts';
import type { DocumentLine } from './document-line';

/** Returns the lines from the first item's price to the last one above the sum. An item can take several lines. */
export function findItemLines(lines: DocumentLine[], amounts: DocumentAmount[]): DocumentLine[] {
  const sumIndex = amounts.findIndex(
    (amount) => amount.label?.isClear && hasLabel(amount, 'payable', 'total', 'subtotal'),
  );
  const itemPrices = amounts
    .slice(0, Math.max(0, sumIndex))
    .filter((amount) => amount.isMoney && (!amount.label || hasLabel(amount, 'count')));
  const [first, last] = [itemPrices[0], itemPrices.at(-1)];
  return first && last ? lines.slice(first.line.index, last.line.index + 1) : [];
}
