import { buildExtractionContext } from '@expense-tracker/domain/test';

import { extractReceipt } from '../src/receipt/extract-receipt';

const CHARACTER_WIDTH = 10;
const TEXT_HEIGHT = 20;
const ROW_HEIGHT = 50;
const PAGE_SIZE = 1000;

function buildSegment(text, left, top, height) {
  const box = { left, top, right: left + text.length * CHARACTER_WIDTH, bottom: top + height };
  const corners = [
    [box.left, box.top],
    [box.right, box.top],
    [box.right, box.bottom],
    [box.left, box.bottom],
  ];
  return { text, box, confidence: 0.99, corners: corners.map(([x, y]) => ({ x: x / PAGE_SIZE, y: y / PAGE_SIZE })) };
}

function buildLine(row, rowIndex) {
  const height = row.startsWith('# ') ? 2 * TEXT_HEIGHT : TEXT_HEIGHT;
  const cells = [...row.replace(/^# /, '').matchAll(/\S+(?: \S+)*/g)];
  const segments = cells.map((cell) =>
    buildSegment(cell[0], cell.index * CHARACTER_WIDTH, rowIndex * ROW_HEIGHT, height),
  );
  return {
    text: segments.map(({ text }) => text).join(' '),
    box: { ...segments[0].box, right: segments.at(-1).box.right },
    segments,
  };
}

/** Builds the OCR result of a receipt. Two spaces separate segments, and "# " starts a row of double height. */
export function buildReceiptPage(text) {
  const rows = text
    .split('\n')
    .map((row) => row.trim())
    .filter((row) => row !== '');
  return { width: PAGE_SIZE, height: PAGE_SIZE, lines: rows.map(buildLine) };
}

export function extractReceiptText(text, contextOverrides = {}) {
  return extractReceipt(
    buildReceiptPage(text),
    buildExtractionContext({ today: '2026-12-01', homeCurrency: 'ZAR', ...contextOverrides }),
  );
}
