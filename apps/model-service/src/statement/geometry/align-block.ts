import { takeRightWhile } from 'es-toolkit';

import { isBlankCell } from '../formats/amount-cell';
import { countMatches, findMostFrequent } from '../majority';
import { hasLabel, isMoneyTitle, readTitle } from '../vocabulary';
import type { Cell, CellLine, Span } from './cell-line';
import type { Block } from './find-blocks';

const SAMPLE_SIZE = 40;
const MIN_ALIGNED_SHARE = 0.7;
/** In text heights. */
const ALIGNMENT_TOLERANCE = 0.5;

// Positions for rows that have none: two dates, the description, then the amounts.
const COLUMN_WIDTH = 1000;
const DESCRIPTION_INDEX = 2;

function listTrailingAmounts({ cells }: CellLine): Cell[] {
  return takeRightWhile(
    cells.filter(({ text }) => !isBlankCell(text)),
    ({ kind }) => kind === 'amount',
  );
}

function isAligned(first: Span, second: Span, textHeight: number): boolean {
  const [leftOffset, rightOffset] = [first.left - second.left, first.right - second.right];
  return [leftOffset, rightOffset, (leftOffset + rightOffset) / 2].some(
    (offset) => Math.abs(offset) <= ALIGNMENT_TOLERANCE * textHeight,
  );
}

/** True when each row is running text, so that its amounts lie wherever its description ends. */
function isUnaligned(rowLines: CellLine[], titles: Cell[]): boolean {
  const lastAmounts = rowLines.flatMap((line) => listTrailingAmounts(line).slice(-1));
  const textHeight = rowLines[0]?.textHeight ?? 0;
  const countAligned = (cell: Cell, others: Cell[]): number =>
    countMatches(others, (other) => other !== cell && isAligned(cell, other, textHeight));
  // Some of many unaligned amounts line up by chance, but not with a quarter of the others.
  const alignedCount = countMatches(
    lastAmounts,
    (cell) => countAligned(cell, titles) > 0 || countAligned(cell, lastAmounts) * 4 >= lastAmounts.length,
  );
  const isTight = ({ cells }: CellLine): boolean =>
    cells.every((cell, index) => cell.left - (cells[index - 1]?.right ?? cell.left) < textHeight);
  return rowLines.every(isTight) || (rowLines.length > 2 && alignedCount < MIN_ALIGNED_SHARE * lastAmounts.length - 1);
}

function moveToColumn(cell: Cell, columnIndex: number): Cell {
  return { ...cell, left: columnIndex * COLUMN_WIDTH, right: (columnIndex + 0.5) * COLUMN_WIDTH };
}

function alignCells(line: CellLine): Cell[] {
  const amounts = listTrailingAmounts(line);
  const startsWithDate = line.cells[0]?.kind === 'date';
  return line.cells.map((cell, index) => {
    if (amounts.includes(cell)) {
      return moveToColumn(cell, DESCRIPTION_INDEX + 1 + amounts.indexOf(cell));
    }
    if (!startsWithDate) {
      // Left of the descriptions, an undated line is not taken for the continuation of one.
      return moveToColumn(cell, -1);
    }
    return moveToColumn(cell, cell.kind === 'date' && index < DESCRIPTION_INDEX ? index : DESCRIPTION_INDEX);
  });
}

/** Gives columns to a block whose rows are running text, by the order of their dates and amounts. */
export function alignBlock(block: Block): Block {
  const rowLines = block.lines
    .filter((line) => line.cells[0]?.kind === 'date' && listTrailingAmounts(line).length > 0)
    .slice(0, SAMPLE_SIZE);
  if (rowLines.length === 0 || !isUnaligned(rowLines, block.titles)) {
    return block;
  }
  const amountCount = findMostFrequent(rowLines.map((line) => listTrailingAmounts(line).length)) ?? 1;
  const moneyTitles = block.titles.filter(({ text }) => isMoneyTitle(readTitle(text)));
  // With fewer amounts than titles, the position cannot tell a debit from a credit.
  const balanceTitles =
    amountCount > 1 ? moneyTitles.slice(-1).filter(({ text }) => hasLabel(readTitle(text), 'balance')) : [];
  const titles = moneyTitles.length === amountCount ? moneyTitles : balanceTitles;
  return {
    titles: titles.map((title, index) =>
      moveToColumn(title, DESCRIPTION_INDEX + 1 + amountCount - titles.length + index),
    ),
    lines: block.lines.map((line) => ({ ...line, cells: alignCells(line) })),
  };
}
