import type { Cell, CellLine } from './cell-line';
import { readHeader } from './read-header';

/** A line of a block. `followsHeader` marks the first one under each printing of the header. */
export type BlockLine = CellLine & { followsHeader?: boolean };

/** A header and the lines up to the next different one. The lines before the first header have no `titles`. */
export type Block = { titles: Cell[]; lines: BlockLine[] };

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
