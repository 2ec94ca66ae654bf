import { countLetters, maskSpans } from '../readers/text-span';
import { type DocumentAmount, findPriceLines, hasLabel } from './document-amounts';
import { type DocumentLine, hasRole } from './document-line';
import type { ParsedDocument } from './read-document';
import type { TotalSelection } from './select-total';

const MAX_OTHER_LETTERS = 3;

/** "REFUND" is a heading, while "No refund without receipt" is a policy. */
function isRefundHeading({ text, keywords }: DocumentLine): boolean {
  const refundKeywords = keywords.filter(({ roles, isExact }) => isExact && roles.includes('refund'));
  return refundKeywords.length > 0 && countLetters(maskSpans(text, refundKeywords)) <= MAX_OTHER_LETTERS;
}

function hasNegativeTotal(amounts: DocumentAmount[], { amount, occurrences }: TotalSelection): boolean {
  // The only minus of a receipt that also prints the amount as paid is a dash or a speck.
  const isStrayMinus =
    amounts.filter(({ isNegative }) => isNegative).length === 1 &&
    occurrences.some((other) => hasLabel(other, 'cash', 'card', 'paid'));
  // Some tills print every payment as negative, so the minus must be on a total.
  return amount.isNegative && hasLabel(amount, 'payable', 'total', 'subtotal') && !isStrayMinus;
}

/** A document is a refund when its total is negative or labelled as one, or when a heading above the total says so. */
export function detectRefund({ lines, amounts }: ParsedDocument, total: TotalSelection): boolean {
  if (hasNegativeTotal(amounts, total)) {
    return true;
  }
  const priceLines = findPriceLines(amounts);
  const headings = lines.slice(0, total.amount.line.index).filter((line) => !priceLines.has(line));
  return headings.some(isRefundHeading) || total.occurrences.some(({ line }) => hasRole(line, 'refund'));
}
