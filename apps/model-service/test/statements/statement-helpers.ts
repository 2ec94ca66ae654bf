import { buildExtractionContext } from '@expense-tracker/domain/test';

import { extractCsv } from '../../src/csv/extract-csv';
import { groupSegmentsIntoLines } from '../../src/layout/group-segments';
import { extractStatement } from '../../src/statement/extract-statement';

const CHARACTER_WIDTH = 5;
const TEXT_HEIGHT = 9;
const LINE_HEIGHT = 12;
const PAGE_BREAK = /^ *-{3,} *$/m;

export const STATEMENT_CONTEXT = buildExtractionContext({ today: '2026-12-31', homeCurrency: 'ZAR' });

/** Positions monospaced text. Two spaces separate segments, and a line of dashes separates pages. */
function buildPages(text, confidence = 1) {
  return text.split(PAGE_BREAK).map((pageText) => {
    const segments = pageText.split('\n').flatMap((line, lineIndex) =>
      [...line.matchAll(/\S+(?: \S+)*/g)].map(({ 0: segmentText, index }) => {
        const [left, top] = [index * CHARACTER_WIDTH, lineIndex * LINE_HEIGHT];
        const box = { left, top, right: left + segmentText.length * CHARACTER_WIDTH, bottom: top + TEXT_HEIGHT };
        return { text: segmentText, box, confidence };
      }),
    );
    return { width: 595, height: 842, lines: groupSegmentsIntoLines(segments) };
  });
}

export function importStatement(text, { confidence, ...options } = {}) {
  return extractStatement(buildPages(text, confidence), STATEMENT_CONTEXT, options);
}

/** Imports `text` without the indentation of its lines. */
export function importCsv(text, options = {}, context = STATEMENT_CONTEXT) {
  return extractCsv(Buffer.from(text.trim().replace(/^ +/gm, '')), context, options);
}

/** Describes each draft as "2026-09-01 -4.20", with a minus for money out. */
export function listCashFlows(result) {
  return result?.drafts.map(
    ({ date, type, isRefund, amount }) => `${date} ${(type === 'expense') === isRefund ? '+' : '-'}${amount}`,
  );
}

/** The transactions that most generated layouts show. */
export const STANDARD_CASH_FLOWS = ['2026-09-03 -4.20', '2026-09-15 +2500.00', '2026-09-21 -1180.55'];
