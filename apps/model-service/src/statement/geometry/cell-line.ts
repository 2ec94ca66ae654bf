export type Span = { left: number; right: number };

export type Cell = Span & { text: string; kind: 'date' | 'amount' | 'text' };

/** A printed line as its cells from left to right. */
export type CellLine = { cells: Cell[]; top: number; bottom: number; textHeight: number; pageIndex: number };

/** Returns the width that two spans share, or the negated distance between them. */
export function measureOverlap(first: Span, second: Span): number {
  return Math.min(first.right, second.right) - Math.max(first.left, second.left);
}

/** Returns the blank space between two lines in text heights; infinite across a page break. */
export function measureLineGap(upper: CellLine, lower: CellLine): number {
  return upper.pageIndex === lower.pageIndex ? (lower.top - upper.bottom) / lower.textHeight : Infinity;
}

/** Returns a part of `cell`, at a position that assumes characters of equal width. */
export function sliceCell(cell: Cell, start: number, end: number, kind: Cell['kind']): Cell {
  const characterWidth = (cell.right - cell.left) / cell.text.length;
  return {
    text: cell.text.slice(start, end).trim(),
    left: cell.left + start * characterWidth,
    right: cell.left + end * characterWidth,
    kind,
  };
}

export function joinCells(first: Cell, second: Cell, kind: Cell['kind']): Cell {
  return {
    text: `${first.text} ${second.text}`,
    left: Math.min(first.left, second.left),
    right: Math.max(first.right, second.right),
    kind,
  };
}

export function listTexts({ cells }: CellLine): string[] {
  return cells.map(({ text }) => text);
}
