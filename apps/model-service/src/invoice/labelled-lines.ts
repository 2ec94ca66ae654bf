import type { TextLine } from '../layout/text-page';
import type { Cell } from './invoice-cells';
import { filterKeywords, hasKeyword, type Role } from './invoice-keywords';

type CellGroup = [Cell, ...Cell[]];

const DATE_ROLES: Role[] = ['issueDate', 'orderDate', 'dueDate', 'date', 'otherDate'];
const AMOUNT_ROLES: Role[] = [
  ...(['grandTotal', 'amountDue', 'settlement', 'netTotal', 'taxAmount'] as const),
  ...(['payable', 'total', 'subtotal', 'net', 'tax', 'taxTotal', 'discount', 'service', 'rounding'] as const),
];
/** In multiples of the text height. The words of a justified or letter-spaced label are closer. */
const MIN_COLUMN_GAP = 1.2;
const MAX_HEADING_LENGTH = 40;
const MIN_TABLE_COLUMN_COUNT = 3;

function getLabelRoles({ hasDate }: Cell): Role[] {
  return hasDate ? DATE_ROLES : AMOUNT_ROLES;
}

/** The column "Total" above an item is that item's total, not the invoice's. */
function isItemColumn(heading: Cell, row: Cell[]): boolean {
  const isItem = row.some(({ hasWords }) => hasWords) && row.length >= MIN_TABLE_COLUMN_COUNT;
  return isItem && !hasKeyword(heading.keywords, 'amountDue');
}

/** Returns the label that stands above a date or an amount, unless `group` has one that precedes it. */
function findHeading(cell: Cell, group: Cell[], row: Cell[]): Cell | undefined {
  const { above: heading } = cell;
  if (!heading || cell.hasWords || !(cell.hasDate || cell.hasPrice)) {
    return undefined;
  }
  const isLabel = ({ keywords, hasDate, hasPrice }: Cell): boolean =>
    !hasDate && !hasPrice && hasKeyword(keywords, ...getLabelRoles(cell));
  const isHeading = isLabel(heading) && heading.text.length <= MAX_HEADING_LENGTH;
  return isHeading && !group.some(isLabel) && (cell.hasDate || !isItemColumn(heading, row)) ? heading : undefined;
}

function startsLabel({ box, height, keywords, previous, text }: Cell): boolean {
  const isApart =
    previous && Math.max(box.left - previous.box.right, previous.box.left - box.right) > MIN_COLUMN_GAP * height;
  // "Total | (incl. VAT)" is one label.
  const isQualifier =
    filterKeywords(keywords, 'including', 'net').some(({ start }) => start <= 1) && /^[(\p{Ll}]/u.test(text);
  return Boolean(isApart) && !isQualifier && hasKeyword(keywords, ...DATE_ROLES, ...AMOUNT_ROLES);
}

/** Prepends the first line of a wrapped label, such as "Invoice date" above "/ Delivery date". */
function unwrapLabel(cell: Cell): CellGroup {
  const { above, text } = cell;
  const isFirstLine =
    above &&
    !above.hasDate &&
    !above.hasPrice &&
    above.next?.hasWords !== false &&
    above.text.length <= MAX_HEADING_LENGTH;
  return isFirstLine && (/^[/(]/.test(text) || above.text.endsWith('/')) ? [above, cell] : [cell];
}

function splitRow(row: Cell[]): CellGroup[] {
  const groups: CellGroup[] = [];
  let group: CellGroup | undefined;
  for (const cell of row) {
    const heading = findHeading(cell, group ?? [], row);
    if (heading) {
      groups.push([...unwrapLabel(heading), cell]);
    } else if (group && !startsLabel(cell)) {
      group.push(cell);
    } else {
      group = cell.hasWords ? unwrapLabel(cell) : [cell];
      groups.push(group);
    }
  }
  return groups;
}

/**
 * Rearranges an invoice into what the receipt selectors read: lines of one label followed by its values. Blocks that
 * share a row are separated, and a label above its value moves before it.
 */
export function buildLabelledLines(rows: Cell[][]): TextLine[] {
  return rows.flatMap(splitRow).map((cells) => ({
    text: cells.map(({ text }) => text).join(' '),
    box: cells[0].box,
    segments: cells.map(({ segment }) => segment),
  }));
}
