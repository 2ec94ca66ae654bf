import { maxBy } from 'es-toolkit';

import { countLetters } from '../../readers/text-span';
import { type Cell, measureOverlap } from './cell-line';
import type { BlockLine } from './find-blocks';
import type { PageColumn } from './find-columns';

/** A line with its cells assigned to the columns of a table. */
export type PlacedLine = BlockLine & {
  /** The text in each column. */
  texts: string[];
  /** The text in the column whose dates start rows. */
  date: string;
  /** The first text in an amount column. */
  amount: string;
  hasBalance: boolean;
  /** The text of all text columns. */
  description: string;
  /** The left edge of `description`; infinite without one. */
  descriptionLeft: number;
};

// The second line of a date cell: a year or a time.
const DATE_REMAINDER_PATTERN = /^(?:(?:19|20)\d{2}|\d{1,2}:\d{2}(?::\d{2})?(?: ?[AP]M)?)$/i;
const MAX_DAMAGED_CELL_LENGTH = 14;
const MAX_DAMAGED_LETTER_COUNT = 4;

/** Digits in a date or amount column are a value that cannot be read, whose row must not be lost. */
function isDamagedValue({ text, left, right }: Cell, column: PageColumn, textHeight: number): boolean {
  const isInside = left >= column.left - 2 * textHeight && right <= column.right + 2 * textHeight;
  const isNumeric = /\d.*\d/.test(text) && countLetters(text) <= MAX_DAMAGED_LETTER_COUNT && !text.includes('%');
  return isInside && isNumeric && text.length <= MAX_DAMAGED_CELL_LENGTH;
}

function findValueColumn(cell: Cell, line: BlockLine, columns: PageColumn[]): PageColumn | undefined {
  const column = maxBy(
    columns.filter(({ kind }) => kind !== 'text'),
    (candidate) => measureOverlap(candidate, cell),
  );
  if (!column || measureOverlap(column, cell) <= -line.textHeight / 2) {
    return undefined;
  }
  const expectedKind = column.kind === 'rowDate' || column.kind === 'date' ? 'date' : 'amount';
  const hasOtherValue = line.cells.some(
    (other) => other !== cell && other.kind === (expectedKind === 'date' ? 'amount' : 'date'),
  );
  return cell.kind === expectedKind || (hasOtherValue && isDamagedValue(cell, column, line.textHeight))
    ? column
    : undefined;
}

/** Text belongs to the title that it overlaps, else to the nearest title on its left, else to the first title. */
function findTextColumn(cell: Cell, columns: PageColumn[]): PageColumn | undefined {
  const textColumns = columns.filter(({ kind }) => kind === 'text');
  return (
    textColumns.find((column) => measureOverlap(column, cell) > 0) ??
    textColumns.findLast(({ left }) => left <= cell.left) ??
    textColumns[0]
  );
}

export function placeCells(line: BlockLine, columns: PageColumn[]): PlacedLine {
  const isDateRemainder = (cell: Cell): boolean =>
    DATE_REMAINDER_PATTERN.test(cell.text) &&
    columns.some((column) => ['rowDate', 'date'].includes(column.kind) && measureOverlap(column, cell) > 0);
  const lastColumn = columns.at(-1);
  const sidebarLeft = !lastColumn || lastColumn.kind === 'text' ? Infinity : lastColumn.right + line.textHeight;
  const isInSidebar = ({ left }: Cell): boolean => left > sidebarLeft && lastColumn?.title !== '';
  const placements = line.cells
    .filter((cell) => !isDateRemainder(cell) && !isInSidebar(cell))
    .map((cell) => ({ ...cell, column: findValueColumn(cell, line, columns) ?? findTextColumn(cell, columns) }));
  const listByKind = (kind: PageColumn['kind']): Cell[] => placements.filter(({ column }) => column?.kind === kind);
  // Two spaces keep the fields of a description apart, such as the merchant and its city.
  const joinTexts = (cells: Cell[]): string => cells.map(({ text }) => text).join('  ');
  return {
    ...line,
    texts: columns.map((column) => {
      const cells = placements.filter((placement) => placement.column === column);
      return column.kind === 'text'
        ? joinTexts(cells)
        : (maxBy(cells, (cell) => measureOverlap(cell, column))?.text ?? '');
    }),
    date: listByKind('rowDate')[0]?.text ?? '',
    amount: listByKind('amount')[0]?.text ?? '',
    hasBalance: listByKind('balance').length > 0,
    description: joinTexts(listByKind('text')),
    descriptionLeft: listByKind('text')[0]?.left ?? Infinity,
  };
}
