import type { TextPage } from '../../layout/text-page';
import { countMatches, isMajority } from '../majority';
import type { StatementDocument, StatementTable, TableRow, TextCells } from '../statement-document';
import { findSummaryLabel } from '../table/summary-label';
import { listPhraseLabels } from '../vocabulary';
import { alignBlock } from './align-block';
import { assembleRows } from './assemble-rows';
import { type CellLine, listTexts, measureLineGap, measureOverlap } from './cell-line';
import { findBlocks, unfoldBlock } from './find-blocks';
import { findColumns, type PageColumn } from './find-columns';
import { placeCells, type PlacedLine } from './place-cells';
import { raiseDates } from './row-layout';
import { splitCells } from './split-cells';

/** A value lies within this many text heights under its label. */
const MAX_LABEL_GAP = 2.5;
/** Above the first header, up to this many dated amounts belong to the statement's summary. */
const MAX_SUMMARY_ROW_COUNT = 3;

/** Rewrites each balance that is printed under its label, as in a summary box, as a line of label and value. */
function listStackedBalances(lines: CellLine[]): TextCells[] {
  return lines.flatMap((line, index) => {
    const below = lines[index + 1];
    if (!below || line.cells.some(({ kind }) => kind === 'amount') || measureLineGap(line, below) > MAX_LABEL_GAP) {
      return [];
    }
    return line.cells.flatMap((label) => {
      const value = below.cells.find((cell) => cell.kind === 'amount' && measureOverlap(cell, label) > 0);
      const isBalance =
        value && ['opening' as const, 'closing' as const].some((kind) => listPhraseLabels(label.text).has(kind));
      return isBalance ? [[label.text, value.text]] : [];
    });
  });
}

function mergeLines(lines: PlacedLine[], columns: PageColumn[]): string[] {
  return columns.map(({ kind }, index) => {
    const texts = lines
      .map((line) => (kind === 'rowDate' ? line.date : (line.texts[index] ?? '')))
      .filter((text) => text !== '');
    return kind === 'text' ? texts.join('\n') : (texts[0] ?? '');
  });
}

function isMostlyScanned(pages: TextPage[]): boolean {
  const lines = pages.flatMap((page) => page.lines);
  return isMajority(lines, ({ segments }) => segments.some(({ confidence }) => confidence < 1));
}

function isCompleteRow({ date, description, amount }: PlacedLine): boolean {
  return date !== '' && description !== '' && amount !== '' && !findSummaryLabel(description);
}

/** Finds the tables of dated amounts on `pages` from the positions of their text. */
export function readPages(pages: TextPage[]): StatementDocument {
  const lines = pages
    .flatMap((page, pageIndex) => page.lines.map((line) => splitCells(line, pageIndex)))
    .filter(({ cells }) => cells.length > 0);
  const isScanned = isMostlyScanned(pages);
  const blocks = findBlocks(lines)
    .map(unfoldBlock)
    .map(alignBlock)
    .map((block) => ({ ...block, columns: findColumns(block) }));
  const hasTitledTable = blocks.slice(1).some(({ columns }) => columns.length > 0);

  const tables: StatementTable[] = [];
  const textLines: TextCells[] = [];
  let captionStart = 0;
  for (const [blockIndex, { columns, lines: blockLines }] of blocks.entries()) {
    const placedLines = raiseDates(blockLines.map((line) => placeCells(line, columns)));
    const isSummary =
      blockIndex === 0 && hasTitledTable && countMatches(placedLines, isCompleteRow) <= MAX_SUMMARY_ROW_COUNT;
    if (columns.length === 0 || isSummary) {
      blockLines.forEach((line) => textLines.push(listTexts(line)));
      continue;
    }
    const rows: TableRow[] = [];
    for (const group of assembleRows(placedLines, isScanned)) {
      if (group.isRow && (isScanned || group.lines.some(({ amount, hasBalance }) => amount !== '' || hasBalance))) {
        const location = `page ${(group.lines[0]?.pageIndex ?? 0) + 1}`;
        rows.push({ cells: mergeLines(group.lines, columns), location, captions: textLines.slice(captionStart) });
        captionStart = textLines.length;
      } else {
        textLines.push(...group.lines.map(listTexts));
      }
    }
    tables.push({ titles: columns.map(({ title }) => title), rows });
  }
  return { source: isScanned ? 'scan' : 'textLayer', tables, textLines: [...textLines, ...listStackedBalances(lines)] };
}
