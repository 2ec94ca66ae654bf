import { readAmountCell } from '../formats/amount-cell';
import { isDateCell } from '../formats/date-cell';
import { readSectionHeading } from '../table/sections';
import { findSummaryLabel } from '../table/summary-label';
import { listPhraseLabels } from '../vocabulary';
import { listTexts, measureLineGap } from './cell-line';
import type { PlacedLine } from './place-cells';
import { countUpperLines, detectRowLayout, MAX_LINE_SPACING, type RowLayout } from './row-layout';

/** The lines of one table row, or one line of other text. */
type LineGroup = { isRow: boolean; lines: PlacedLine[] };

type Assembly = {
  layout: RowLayout;
  isScanned: boolean;
  groups: LineGroup[];
  /** The lines of the row that can still grow. */
  row: PlacedLine[] | null;
  /** Text after `row`, which belongs either to it or to the next row. */
  textLines: PlacedLine[];
  /** False after a total or other text, until the next date or header. */
  isInsideTable: boolean;
};

// Blank space in text heights.

const MAX_ROW_GAP = 3;

/** Gives the open row the text that follows it closely. The remaining text stands on its own. */
function closeRow(assembly: Assembly): void {
  for (const line of assembly.textLines.splice(0)) {
    const upper = assembly.row?.at(-1);
    if (upper && measureLineGap(upper, line) <= assembly.layout.maxWrapGap) {
      assembly.row?.push(line);
    } else {
      assembly.row = null;
      assembly.groups.push({ isRow: false, lines: [line] });
    }
  }
  assembly.row = null;
}

function startRow(assembly: Assembly, line: PlacedLine): void {
  const { row, textLines, layout } = assembly;
  const upper = row?.at(-1);
  const startsAbove = line.description === '' || (layout.hasAmountLast && line.date === '');
  const captionCount = startsAbove ? 0 : textLines.length;
  const leadingLines = textLines.splice(upper ? countUpperLines(upper, textLines, line, layout) : captionCount);
  closeRow(assembly);
  assembly.row = [...leadingLines, line];
  assembly.groups.push({ isRow: true, lines: assembly.row });
  assembly.isInsideTable = true;
}

function extendRow(assembly: Assembly, line: PlacedLine): void {
  assembly.row?.push(...assembly.textLines.splice(0), line);
}

function addSeparateLine(assembly: Assembly, line: PlacedLine, isRow: boolean): void {
  closeRow(assembly);
  assembly.groups.push({ isRow, lines: [line] });
  assembly.isInsideTable = false;
}

function addTextLine(assembly: Assembly, line: PlacedLine, gap: number): void {
  const isIndented = line.descriptionLeft >= assembly.layout.descriptionLeft - line.textHeight;
  const isHeading = gap > MAX_LINE_SPACING && readSectionHeading(listTexts(line)) !== null;
  if (assembly.isInsideTable && isIndented && !(isHeading && !assembly.layout.hasAmountLast)) {
    assembly.textLines.push(line);
  } else {
    addSeparateLine(assembly, line, false);
  }
}

/** An undated amount under a row can also be a detail of it, such as its value in another currency. */
function isUndatedRow(line: PlacedLine, { row, layout }: Assembly): boolean {
  const getCurrency = (text = ''): string | undefined => readAmountCell(text)?.currencies[0];
  const rowAmount = row?.find(({ amount }) => amount !== '')?.amount;
  if (line.hasBalance || layout.hasBalanceOnEveryRow) {
    return line.hasBalance;
  }
  if (rowAmount !== undefined && getCurrency(line.amount) && getCurrency(line.amount) !== getCurrency(rowAmount)) {
    return false;
  }
  return !layout.repeatsDates || listPhraseLabels(line.description).has('fee');
}

function addUndatedValue(assembly: Assembly, line: PlacedLine, gap: number): void {
  const { row, isInsideTable, textLines } = assembly;
  const awaitsAmount = isInsideTable && row?.every(({ amount, hasBalance }) => amount === '' && !hasBalance);
  const summaryLabel = findSummaryLabel(line.description, {
    hasAmount: line.amount !== '',
    hasBalance: line.hasBalance,
  });
  if (summaryLabel) {
    addSeparateLine(assembly, line, true);
    assembly.isInsideTable = summaryLabel === 'opening';
  } else if (awaitsAmount || (isInsideTable && row && line.amount === '')) {
    extendRow(assembly, line);
  } else if (
    isInsideTable &&
    line.amount !== '' &&
    (line.description !== '' || textLines.length > 0) &&
    isUndatedRow(line, assembly)
  ) {
    startRow(assembly, line);
  } else if (gap <= MAX_LINE_SPACING) {
    addTextLine(assembly, line, gap);
  } else {
    addSeparateLine(assembly, line, false);
  }
}

/** Away from the other rows, a row needs a valid date and a description, which a payment slip's due date lacks. */
function addDatedValue(assembly: Assembly, line: PlacedLine): void {
  const isDescribed = line.description !== '' || line.hasBalance || !assembly.layout.hasDescriptionsBesideDates;
  if (assembly.isInsideTable || (isDescribed && isDateCell(line.date))) {
    startRow(assembly, line);
  } else {
    addSeparateLine(assembly, line, false);
  }
}

/** A date without an amount starts a wrapped row, is a row's second date, or is a notice. OCR can also miss an amount. */
function addDateWithoutAmount(assembly: Assembly, line: PlacedLine, isAmountNext: boolean): void {
  const { row, layout, isInsideTable, isScanned } = assembly;
  if (layout.stacksDates && isInsideTable && row?.filter(({ date }) => date !== '').length === 1) {
    extendRow(assembly, line);
  } else if (isAmountNext || (isScanned && isInsideTable)) {
    startRow(assembly, line);
  } else {
    addSeparateLine(assembly, line, false);
  }
}

/** Groups the lines under a header into rows and other text. */
export function assembleRows(lines: PlacedLine[], isScanned: boolean): LineGroup[] {
  const assembly: Assembly = {
    layout: detectRowLayout(lines),
    isScanned,
    groups: [],
    row: null,
    textLines: [],
    isInsideTable: false,
  };
  const anchors = lines.filter(({ date, amount }) => date !== '' || amount !== '');
  const linesBeforeUndatedAmount = new Set(
    anchors.filter(
      (_, index) => anchors[index + 1]?.date === '' && !findSummaryLabel(anchors[index + 1]?.description ?? ''),
    ),
  );

  for (const [index, line] of lines.entries()) {
    const previous = lines[index - 1];
    const gap = previous ? measureLineGap(previous, line) : Infinity;
    if (line.followsHeader || gap > MAX_ROW_GAP) {
      closeRow(assembly);
      assembly.isInsideTable = line.followsHeader ?? false;
    }
    const hasValue = line.amount !== '' || line.hasBalance;
    if (line.date !== '' && hasValue) {
      addDatedValue(assembly, line);
    } else if (line.date !== '') {
      addDateWithoutAmount(assembly, line, linesBeforeUndatedAmount.has(line));
    } else if (hasValue) {
      addUndatedValue(assembly, line, gap);
    } else {
      addTextLine(assembly, line, gap);
    }
  }
  closeRow(assembly);
  return assembly.groups;
}
