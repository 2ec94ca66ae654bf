import type { Box, TextLine, TextPage, TextSegment } from '../layout/text-page';
import { findAmounts } from '../readers/amounts';
import { findCurrencies } from '../readers/currencies';
import { findDates } from '../readers/dates';
import { countLetters, maskSpans } from '../readers/text-span';
import { countLettersOutside, findKeywords, type Keyword } from './invoice-keywords';

/** A text segment with its content and neighbours. Unlike a receipt, an invoice sets unrelated blocks side by side. */
export type Cell = {
  segment: TextSegment;
  text: string;
  box: Box;
  height: number;
  page: TextPage;
  pageIndex: number;
  keywords: Keyword[];
  /** False when its only letters belong to a date or a currency. */
  hasWords: boolean;
  hasDate: boolean;
  /** True for a number with decimals, grouping or a currency. */
  hasPrice: boolean;
  above?: Cell;
  below?: Cell;
  /** The neighbours on the row, in its reading direction. */
  previous?: Cell;
  next?: Cell;
};

/** In multiples of the text height. */
const MAX_VERTICAL_GAP = 2.2;
// These limits keep the search for neighbours linear in the size of a page.
const MAX_ROWS_SEARCHED = 5;
const MAX_CELLS_PER_ROW = 24;
const MAX_CELL_LENGTH = 400;

const RIGHT_TO_LEFT_LETTERS = /[\p{sc=Arabic}\p{sc=Hebrew}]/gu;

function createCell(segment: TextSegment, page: TextPage, pageIndex: number): Cell {
  const { box } = segment;
  const text = segment.text.slice(0, MAX_CELL_LENGTH).normalize('NFKC');
  const dates = findDates(text);
  const currencies = findCurrencies(text).filter(({ kind, isBesideNumber }) => kind !== 'name' || isBesideNumber);
  const numbers = findAmounts(maskSpans(text, dates));
  return {
    segment,
    text,
    box,
    height: box.bottom - box.top,
    page,
    pageIndex,
    keywords: findKeywords(text),
    hasWords: countLettersOutside(text, [...dates, ...currencies]) > 1,
    hasDate: dates.length > 0,
    hasPrice: numbers.some(({ start, end }) => currencies.length > 0 || /[.,]/.test(text.slice(start, end))),
  };
}

function listInReadingOrder({ text, segments }: TextLine): TextSegment[] {
  const isRightToLeft = (text.match(RIGHT_TO_LEFT_LETTERS)?.length ?? 0) > countLetters(text) / 2;
  return (isRightToLeft ? segments.toReversed() : segments).slice(0, MAX_CELLS_PER_ROW);
}

function isDirectlyAbove(upper: Cell, lower: Cell): boolean {
  const overlapsHorizontally = upper.box.left < lower.box.right && lower.box.left < upper.box.right;
  const gap = lower.box.top - upper.box.bottom;
  return overlapsHorizontally && gap <= MAX_VERTICAL_GAP * Math.max(upper.height, lower.height);
}

function linkNeighbours(row: Cell[], rowsAbove: Cell[][]): void {
  const cellsAbove = rowsAbove.toReversed().flat();
  row.forEach((cell, index) => {
    cell.previous = row[index - 1];
    cell.next = row[index + 1];
    cell.above = cellsAbove.find((other) => isDirectlyAbove(other, cell));
    if (cell.above) {
      cell.above.below ??= cell;
    }
  });
}

/** Returns the rows of a page from top to bottom. */
export function readCellRows(page: TextPage, pageIndex: number): Cell[][] {
  const rows = page.lines.map((line) =>
    listInReadingOrder(line).map((segment) => createCell(segment, page, pageIndex)),
  );
  rows.forEach((row, index) => linkNeighbours(row, rows.slice(Math.max(0, index - MAX_ROWS_SEARCHED), index)));
  return rows;
}

/** Returns up to `count` cells that follow each other from `cell` in one direction, without `cell` itself. */
export function listNeighbours(cell: Cell, direction: 'above' | 'below' | 'next', count: number): Cell[] {
  const neighbour = cell[direction];
  return neighbour && count > 0 ? [neighbour, ...listNeighbours(neighbour, direction, count - 1)] : [];
}
