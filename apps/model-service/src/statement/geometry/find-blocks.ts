import { takeWhile } from 'es-toolkit';

import type { TitleLabel } from '../../lexicon/statement/statement-lexicon';
import { findLabelCurrencies } from '../formats/document-locale';
import { countMatches } from '../majority';
import { findTitleWords, hasLabel, isDateTitle, isMoneyTitle, readTitle } from '../vocabulary';
import { type Cell, type CellLine, joinCells, measureLineGap, measureOverlap, sliceCell } from './cell-line';

/** A line of a block. `followsHeader` marks the first one under each printing of the header. */
export type BlockLine = CellLine & { followsHeader?: boolean };

/** A header and the lines up to the next different one. The lines before the first header have no `titles`. */
export type Block = { titles: Cell[]; lines: BlockLine[] };

const MAX_TITLE_LENGTH = 50;
const MIN_EXACT_TITLE_COUNT = 3;
const MAX_HEADER_LINE_COUNT = 4;
const MAX_HEADER_LINE_GAP = 0.9;

// Titles that are neighbours, and never the words of one title.
const ADJACENT_TITLES: [TitleLabel, TitleLabel][] = [
  ['date', 'description'],
  ['valueDate', 'description'],
  ['description', 'debit'],
  ['description', 'credit'],
  ['description', 'amount'],
  ['debit', 'credit'],
  ['credit', 'debit'],
  ['debit', 'balance'],
  ['credit', 'balance'],
  ['amount', 'balance'],
];

function splitAdjacentTitles(cell: Cell): Cell[] {
  const words = findTitleWords(cell.text);
  const second = words.find((word, index) => {
    const first = words[index - 1];
    return (
      first &&
      cell.text.slice(first.end, word.start) === ' ' &&
      ADJACENT_TITLES.some(([left, right]) => first.labels.includes(left) && word.labels.includes(right))
    );
  });
  return second
    ? [
        sliceCell(cell, 0, second.start - 1, 'text'),
        ...splitAdjacentTitles(sliceCell(cell, second.start, cell.text.length, 'text')),
      ]
    : [cell];
}

function isCurrencyTitle(text: string): boolean {
  return text.length <= '(in EUR)'.length && findLabelCurrencies(text).length > 0;
}

function canBeTitle({ kind, text }: Cell): boolean {
  return kind === 'text' && text.length <= MAX_TITLE_LENGTH && !/\d{2}|: ?\S/.test(text);
}

/** Removes the text that is printed to the right of an unmistakable header. */
function removeSidebar(line: CellLine): CellLine {
  const cells = takeWhile(line.cells, canBeTitle);
  const hasSidebar = cells.length >= MIN_EXACT_TITLE_COUNT && cells.length < line.cells.length;
  return hasSidebar && countMatches(cells, ({ text }) => readTitle(text).isExact) >= MIN_EXACT_TITLE_COUNT
    ? { ...line, cells }
    : line;
}

function isTitleLine({ cells }: CellLine): boolean {
  if (!cells.every(canBeTitle)) {
    return false;
  }
  const texts = cells.flatMap(splitAdjacentTitles).map(({ text }) => text);
  if (texts.length > 1) {
    return countMatches(texts, (text) => readTitle(text).labels.size > 0 || isCurrencyTitle(text)) * 2 >= texts.length;
  }
  // Any other single title is a heading: "Deposits".
  const [text = ''] = texts;
  const title = readTitle(text);
  return (
    isCurrencyTitle(text) ||
    (text.split(' ').length <= 2 && isDateTitle(title)) ||
    (title.isExact && hasLabel(title, 'amount', 'balance'))
  );
}

/** Joins the words that are stacked in one column of a header. A word above two titles belongs to both. */
function stackTitles(lines: CellLine[]): Cell[] {
  let titles: Cell[] = [];
  for (const line of lines) {
    const cells = line.cells.flatMap(splitAdjacentTitles);
    const stacked = cells.map((cell) => {
      const upper = titles.find((title) => measureOverlap(title, cell) > 0);
      if (!upper) {
        return cell;
      }
      const isShared = countMatches(cells, (other) => measureOverlap(upper, other) > 0) > 1;
      return isShared ? { ...cell, text: `${upper.text} ${cell.text}` } : joinCells(upper, cell, 'text');
    });
    titles = [...titles.filter((title) => cells.every((cell) => measureOverlap(title, cell) <= 0)), ...stacked];
  }
  return titles.sort((first, second) => first.left - second.left);
}

function isTransactionHeader(cells: Cell[]): boolean {
  const titles = cells.map(({ text }) => readTitle(text));
  const isDescribed = titles.some((title) => hasLabel(title, 'description', 'merchant'));
  const hasDate = titles.some(isDateTitle);
  const hasMoney = titles.some((title) => isMoneyTitle(title) && !isDateTitle(title));
  const isSummary = titles.some((title) => hasLabel(title, 'summary')) && !(isDescribed && hasDate);
  return (
    titles.length > 1 &&
    !isSummary &&
    (hasDate ? hasMoney || (isDescribed && titles.length > 2) : hasMoney && isDescribed)
  );
}

function readHeader(lines: CellLine[], start: number): { titles: Cell[]; lineCount: number } | null {
  const headerLines: CellLine[] = [];
  for (const printedLine of lines.slice(start, start + MAX_HEADER_LINE_COUNT)) {
    const line = removeSidebar(printedLine);
    const previous = headerLines.at(-1);
    if (!isTitleLine(line) || (previous && measureLineGap(previous, line) > MAX_HEADER_LINE_GAP)) {
      break;
    }
    headerLines.push(line);
  }
  const titles = stackTitles(headerLines);
  return isTransactionHeader(titles) ? { titles, lineCount: headerLines.length } : null;
}

/** Returns how far `titles` lie right of an earlier printing of the same header, or null for another header. */
function measureHeaderShift(titles: Cell[], earlierTitles: Cell[], tolerance: number): number | null {
  const shift = (titles[0]?.left ?? 0) - (earlierTitles[0]?.left ?? 0);
  const isSame =
    titles.length === earlierTitles.length &&
    earlierTitles.every(
      ({ text, left }, index) =>
        text === titles[index]?.text && Math.abs(titles[index].left - left - shift) <= tolerance,
    );
  return isSame ? shift : null;
}

/** Divides the lines of a document at its table headers. A header that is repeated continues its block. */
export function findBlocks(lines: CellLine[]): Block[] {
  let block: Block = { titles: [], lines: [] };
  const blocks = [block];
  let shift = 0;
  let headerEnd = -1;
  for (const [index, line] of lines.entries()) {
    if (index < headerEnd) {
      continue;
    }
    const header = readHeader(lines, index);
    if (!header) {
      const cells = line.cells.map((cell) => ({ ...cell, left: cell.left - shift, right: cell.right - shift }));
      block.lines.push({ ...line, cells, followsHeader: index === headerEnd });
      continue;
    }
    const repeatShift = measureHeaderShift(header.titles, block.titles, line.textHeight);
    if (repeatShift === null) {
      block = { titles: header.titles, lines: [] };
      blocks.push(block);
    }
    shift = repeatShift ?? 0;
    headerEnd = index + header.lineCount;
  }
  return blocks;
}

/** Converts a table that is printed as several side by side, such as a list of cheques, to a single one. */
export function unfoldBlock(block: Block): Block {
  const { titles, lines } = block;
  const period = titles.findIndex(({ text }, index) => index > 1 && text === titles[0]?.text);
  if (
    period < 0 ||
    titles.length % period !== 0 ||
    titles.some(({ text }, index) => text !== titles[index % period]?.text)
  ) {
    return block;
  }
  const lefts = titles.filter((_, index) => index % period === 0).map(({ left }) => left);
  const findPartIndex = ({ right }: Cell): number =>
    Math.max(
      0,
      lefts.findLastIndex((left) => left < right),
    );
  const unfoldLine = (line: BlockLine): BlockLine[] =>
    lefts.flatMap((left, partIndex) => {
      const shift = left - (lefts[0] ?? 0);
      const cells = line.cells
        .filter((cell) => findPartIndex(cell) === partIndex)
        .map((cell) => ({ ...cell, left: cell.left - shift, right: cell.right - shift }));
      return cells.length > 0 ? [{ ...line, cells }] : [];
    });
  return {
    titles: titles.slice(0, period),
    lines: lines.flatMap((line) => (line.cells.some(({ kind }) => kind === 'date') ? unfoldLine(line) : [line])),
  };
}
