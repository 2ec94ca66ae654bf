import type { TextSegment } from '../layout/text-page';

/** Consecutive glyphs in one font. Coordinates are points from the top left of the upright page. */
export type TextRun = { text: string; left: number; right: number; baseline: number; fontSize: number };

// Distances in multiples of the font size.
const MAX_BASELINE_OFFSET = 0.25;
const MAX_LETTER_GAP = 0.1;
/** Just above a monospaced font's space, which is 0.6. A wider gap separates two cells. */
const MAX_WORD_GAP = 0.62;
const MAX_KERNING_OVERLAP = 0.3;
const ASCENT = 0.8;
const DESCENT = 0.2;

const RIGHT_TO_LEFT_LETTER = /[\p{Script=Arabic}\p{Script=Hebrew}]/u;
const UNMAPPED_CHARACTER = /[\p{Control}\p{Private_Use}\p{Surrogate}\p{Unassigned}]/gu;

/** Joins the runs of each label or table cell, which a PDF may draw letter by letter and in any order. */
export function mergeTextRuns(runs: TextRun[]): TextSegment[] {
  return groupByBaseline(runs).flatMap(mergeRow).map(createSegment);
}

function groupByBaseline(runs: TextRun[]): TextRun[][] {
  const rows: TextRun[][] = [];
  for (const run of runs.toSorted((first, second) => first.baseline - second.baseline)) {
    const row = rows.at(-1);
    if (row?.[0] && run.baseline - row[0].baseline <= MAX_BASELINE_OFFSET * Math.min(run.fontSize, row[0].fontSize)) {
      row.push(run);
    } else {
      rows.push([run]);
    }
  }
  return rows;
}

function mergeRow(row: TextRun[]): TextRun[] {
  const cells: TextRun[] = [];
  const runs = row.toSorted((first, second) => first.left - second.left);
  for (const run of runs.filter((run, index) => !isOverprint(run, runs[index - 1]))) {
    const cell = cells.at(-1);
    if (cell && isContinuation(cell, run)) {
      cells[cells.length - 1] = joinRuns(cell, run);
    } else {
      cells.push(run);
    }
  }
  return cells;
}

/** Some generators imitate bold type by drawing the same text again at a small offset. */
function isOverprint(run: TextRun, previous: TextRun | undefined): boolean {
  return run.text === previous?.text && run.left - previous.left <= MAX_LETTER_GAP * run.fontSize;
}

function isContinuation(cell: TextRun, run: TextRun): boolean {
  const gap = measureGap(cell, run);
  return gap >= -MAX_KERNING_OVERLAP && gap <= MAX_WORD_GAP;
}

function measureGap(leftRun: TextRun, rightRun: TextRun): number {
  return (rightRun.left - leftRun.right) / Math.min(leftRun.fontSize, rightRun.fontSize);
}

function joinRuns(leftRun: TextRun, rightRun: TextRun): TextRun {
  const texts = [leftRun.text, rightRun.text];
  const logicalTexts = texts.some((text) => RIGHT_TO_LEFT_LETTER.test(text)) ? texts.toReversed() : texts;
  return {
    ...leftRun,
    text: logicalTexts.join(measureGap(leftRun, rightRun) > MAX_LETTER_GAP ? ' ' : ''),
    right: rightRun.right,
    fontSize: Math.max(leftRun.fontSize, rightRun.fontSize),
  };
}

function createSegment({ text, left, right, baseline, fontSize }: TextRun): TextSegment {
  return {
    text: text.normalize('NFC').replace(/\s+/g, ' ').replace(UNMAPPED_CHARACTER, '\ufffd').trim(),
    box: { left, top: baseline - ASCENT * fontSize, right, bottom: baseline + DESCENT * fontSize },
    confidence: 1,
  };
}
