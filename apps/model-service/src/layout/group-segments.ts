import type { Box, TextLine, TextSegment } from './text-page';

/** Two segments share a row when their centres differ by at most this fraction of their mean height. */
const MAX_CENTER_OFFSET_RATIO = 0.5;
/** Segments that overlap horizontally by more than this fraction of the narrower one are stacked, not adjacent. */
const MAX_HORIZONTAL_OVERLAP_RATIO = 0.5;

/** Groups the segments of an upright page into rows, from top to bottom and from left to right. */
export function groupSegmentsIntoLines(segments: TextSegment[]): TextLine[] {
  const rows: TextSegment[][] = [];
  for (const segment of segments.toSorted((first, second) => getCenterY(first.box) - getCenterY(second.box))) {
    const row = rows.at(-1);
    if (row?.every((member) => isSameRow(member.box, segment.box))) {
      row.push(segment);
    } else {
      rows.push([segment]);
    }
  }
  return rows.map(createLine);
}

function isSameRow(first: Box, second: Box): boolean {
  const meanHeight = (first.bottom - first.top + second.bottom - second.top) / 2;
  const narrowerWidth = Math.min(first.right - first.left, second.right - second.left);
  const overlapWidth = Math.min(first.right, second.right) - Math.max(first.left, second.left);
  return (
    Math.abs(getCenterY(first) - getCenterY(second)) <= MAX_CENTER_OFFSET_RATIO * meanHeight &&
    overlapWidth <= MAX_HORIZONTAL_OVERLAP_RATIO * narrowerWidth
  );
}

function getCenterY(box: Box): number {
  return (box.top + box.bottom) / 2;
}

function createLine(row: TextSegment[]): TextLine {
  const segments = row.toSorted((first, second) => first.box.left - second.box.left);
  return {
    text: segments.map((segment) => segment.text).join(' '),
    box: {
      left: Math.min(...row.map(({ box }) => box.left)),
      top: Math.min(...row.map(({ box }) => box.top)),
      right: Math.max(...row.map(({ box }) => box.right)),
      bottom: Math.max(...row.map(({ box }) => box.bottom)),
    },
    segments,
  };
}
