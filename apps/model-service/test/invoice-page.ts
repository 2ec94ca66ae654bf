import { readFileSync } from 'node:fs';

import { buildExtractionContext } from '@expense-tracker/domain/test';

import { buildInvoiceDraft } from '../src/invoice/build-invoice-draft';
import { mergeEmbeddedInvoice } from '../src/invoice/merge-embedded-invoice';
import { readInvoice } from '../src/invoice/read-invoice';
import { groupSegmentsIntoLines } from '../src/layout/group-segments';

// Points on an A4 page, which holds 110 columns and 60 rows.
const MARGIN = 40;
const COLUMN_WIDTH = 4.7;
const ROW_HEIGHT = 13;
const FONT_SIZE = 9;
const LARGE_FONT_SIZE = 14;
const FOOTER_ROW = 52;

/** Positions a monospaced sketch. Two spaces separate cells, "^" starts large type, and a row "---" starts the footer. */
export function layOutSketch(sketch) {
  return sketch.split(/^ *---$/m).flatMap((part, partIndex) =>
    part.split('\n').flatMap((row, rowIndex) =>
      [...row.matchAll(/\S+(?: \S+)*/g)].map(({ 0: text, index }) => ({
        text: text.replace('^', ''),
        x: MARGIN + index * COLUMN_WIDTH,
        y: MARGIN + (partIndex * FOOTER_ROW + rowIndex) * ROW_HEIGHT,
        size: text.startsWith('^') ? LARGE_FONT_SIZE : FONT_SIZE,
      })),
    ),
  );
}

function buildPage(sketch) {
  const segments = layOutSketch(sketch).map(({ text, x, y, size }) => ({
    text,
    box: { left: x, top: y + FONT_SIZE - size, right: x + text.length * COLUMN_WIDTH, bottom: y + FONT_SIZE },
    confidence: 1,
  }));
  return { width: 595, height: 842, lines: groupSegmentsIntoLines(segments) };
}

export function readSketch(name) {
  return readFileSync(new URL(`invoices/${name}.txt`, import.meta.url), 'utf8');
}

export function buildInvoiceContext(overrides = {}) {
  return buildExtractionContext({ today: '2026-12-31', homeCurrency: 'ZAR', timeZone: 'UTC', ...overrides });
}

/** A row "===" starts a page. Returns null when the sketch is no invoice. */
export function extractSketch(sketch, { xml = '', ...contextOverrides } = {}) {
  const context = buildInvoiceContext(contextOverrides);
  const invoice = readInvoice(sketch.split(/^ *===$/m).map(buildPage), context);
  return invoice && buildInvoiceDraft(mergeEmbeddedInvoice(invoice, [xml]), context);
}
