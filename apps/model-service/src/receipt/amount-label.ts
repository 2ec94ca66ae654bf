import type { AmountRole } from '../lexicon/receipt/receipt-lexicon';
import type { ReceiptKeyword } from '../lexicon/receipt-keywords';
import { countLetters, hasOverlap, maskSpans, type TextSpan } from '../readers/text-span';
import { type DocumentLine, getSegments, hasRole } from './document-line';

export type AmountLabel = {
  role: AmountRole;
  keywords: ReceiptKeyword[];
  /** False when the keywords are a small part of the label, as in the item "Colgate Total Whitening". */
  isClear: boolean;
};

// When a label has several keywords, the earliest of these roles applies: "total discount" is a discount.
const ROLE_PRECEDENCE: AmountRole[] = [
  'suggestion',
  'change',
  'taxTotal',
  'net',
  'payable',
  'balance',
  'discount',
  'tip',
  'rounding',
  'tax',
  'service',
  'count',
  'cash',
  'card',
  'total',
  'subtotal',
  'paid',
];
const MIN_CLEAR_SHARE = 0.5;
const MAX_UNLABELLED_LETTERS = 1;

function resolveRole(keywords: ReceiptKeyword[], isMoney: boolean): AmountRole | undefined {
  const roles = new Set(keywords.flatMap((keyword) => keyword.roles));
  const totalIndex = keywords.findIndex((keyword) => hasRole(keyword, 'total', 'subtotal', 'paid'));
  if (roles.has('taxId')) {
    return undefined;
  }
  const includingIndex = keywords.findIndex((keyword) => keyword.roles.includes('including'));
  if (
    totalIndex >= 0 &&
    includingIndex > totalIndex &&
    !hasRole({ keywords: keywords.slice(0, includingIndex) }, 'tax')
  ) {
    // "Total incl. tax" is a total, while "Tax included in total" is a tax.
    roles.delete('tax');
    roles.delete('service');
    roles.delete('tip');
  }
  if (isMoney && totalIndex >= 0) {
    // "Total 3 items 8.79"
    roles.delete('count');
  }
  const role = ROLE_PRECEDENCE.find((candidate) => roles.has(candidate));
  return role === 'tax' && roles.has('total') ? 'taxTotal' : role;
}

function countOtherLetters(line: DocumentLine, span: TextSpan): number {
  return countLetters(maskSpans(line.text, line.currencies).slice(span.start, span.end));
}

/** Reads the label in `span` of `line`. `isMoney` says that the amount has decimals, grouping or a currency. */
export function readLabel(line: DocumentLine, span: TextSpan, isMoney: boolean): AmountLabel | null {
  const keywords = line.keywords.filter((keyword) => hasOverlap(keyword, span));
  const role = resolveRole(keywords, isMoney);
  if (!role) {
    return null;
  }
  const keywordLetterCount = countLetters(keywords.map(({ start, end }) => line.text.slice(start, end)).join(''));
  const mayBeQuantity = role === 'total' && hasRole({ keywords }, 'count');
  return {
    role,
    keywords,
    isClear: !mayBeQuantity && keywordLetterCount >= MIN_CLEAR_SHARE * countOtherLetters(line, span),
  };
}

/** Reads the label of an amount on a line without words from the line above: its column heading, or the whole line. */
export function readLabelAbove(line: DocumentLine, amount: TextSpan, lineAbove: DocumentLine): AmountLabel | null {
  const [segment] = getSegments(line, amount);
  if (!segment || countOtherLetters(line, { start: 0, end: line.text.length }) > MAX_UNLABELLED_LETTERS) {
    return null;
  }
  if (line.cells.length === 1 && lineAbove.cells.length <= 2) {
    return readLabel(lineAbove, { start: 0, end: lineAbove.text.length }, true);
  }
  const heading = lineAbove.cells.find(
    ({ segment: { box } }) => box.left < segment.box.right && segment.box.left < box.right,
  );
  const label = heading ? readLabel(lineAbove, heading, true) : null;
  // The column "Total" of a table holds the totals of its rows, not that of the document.
  return label && { ...label, isClear: false };
}
