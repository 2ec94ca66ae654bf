import { median } from 'es-toolkit';

import { countMatches, isMajority } from '../majority';
import { measureLineGap } from './cell-line';
import type { PlacedLine } from './place-cells';

/** How a table spreads its rows over lines. */
export type RowLayout = {
  /** The lower quartile of the left edges of the descriptions. */
  descriptionLeft: number;
  /** The widest gap above a wrapped line of a description, in text heights. */
  maxWrapGap: number;
  /** True when rows of one day each print the date, so that an undated line is no row. */
  repeatsDates: boolean;
  /** True when the amount is on the last line of a wrapped description. */
  hasAmountLast: boolean;
  /** True when a second date is printed under the first. */
  stacksDates: boolean;
  hasBalanceOnEveryRow: boolean;
  hasDescriptionsBesideDates: boolean;
};

/** A gap that exceeds the others by this many text heights separates two rows. */
const MIN_ROW_GAP_EXCESS = 0.5;
const GAP_TOLERANCE = 0.1;

/** The lines of a paragraph are at most this many text heights apart. */
export const MAX_LINE_SPACING = 0.7;

/** Where each date is printed under its row's description, moves it up to the line of the amount. */
export function raiseDates(lines: PlacedLine[]): PlacedLine[] {
  const anchors = lines.filter(({ date, amount }) => date !== '' || amount !== '');
  const lowerDateCount = countMatches(anchors, (line, index) => {
    const [upper, lower] = [anchors[index - 1], anchors[index + 1]];
    return (
      line.amount === '' &&
      upper?.date === '' &&
      measureLineGap(upper, line) < (lower ? measureLineGap(line, lower) : Infinity)
    );
  });
  if (anchors[0]?.date !== '' || lowerDateCount * 2 <= countMatches(anchors, ({ amount }) => amount !== '')) {
    return lines;
  }
  const nextDates = new Map(anchors.map((line, index) => [line, line.amount === '' ? '' : anchors[index + 1]?.date]));
  return lines.map((line) => ({ ...line, date: nextDates.get(line) ?? '' }));
}

export function detectRowLayout(lines: PlacedLine[]): RowLayout {
  const anchors = lines.filter(({ date, amount }) => date !== '' || amount !== '');
  const completeLines = anchors.filter(({ date, amount }) => date !== '' && amount !== '');
  const describedLines = anchors.filter(
    ({ date, description }) => description !== '' && (date !== '' || completeLines.length === 0),
  );
  const descriptionLefts = describedLines.map((line) => line.descriptionLeft).sort((first, second) => first - second);
  const amountLastCount = countMatches(
    anchors,
    ({ amount, description, hasBalance }, index) =>
      amount === '' && description !== '' && !hasBalance && anchors[index + 1]?.date === '',
  );
  const stackedCount = countMatches(
    anchors,
    ({ amount, hasBalance }, index) => amount === '' && !hasBalance && anchors[index + 1]?.date !== '',
  );
  const rowGaps = lines
    .slice(1)
    .flatMap((line, index) => (line.date === '' ? [] : measureLineGap(lines[index] ?? line, line)))
    .filter(Number.isFinite);
  return {
    maxWrapGap: Math.max(MAX_LINE_SPACING, median([0, ...rowGaps]) + GAP_TOLERANCE),
    descriptionLeft: descriptionLefts[Math.floor(descriptionLefts.length / 4)] ?? 0,
    repeatsDates: completeLines.some(
      ({ date, pageIndex }, index) =>
        date === completeLines[index - 1]?.date && pageIndex === completeLines[index - 1]?.pageIndex,
    ),
    hasAmountLast: amountLastCount > 0 && amountLastCount * 4 >= completeLines.length,
    hasDescriptionsBesideDates: isMajority(completeLines, ({ description }) => description !== ''),
    stacksDates: completeLines.length > 0 && stackedCount * 2 > completeLines.length,
    hasBalanceOnEveryRow:
      completeLines.length > 1 && amountLastCount === 0 && completeLines.every(({ hasBalance }) => hasBalance),
  };
}

/** Of the `textLines` between the lines `upper` and `lower` of two rows, returns how many belong to the upper row. */
export function countUpperLines(
  upper: PlacedLine,
  textLines: PlacedLine[],
  lower: PlacedLine,
  layout: RowLayout,
): number {
  const gaps = [...textLines, lower].map((line, index) => measureLineGap(textLines[index - 1] ?? upper, line));
  const defaultCount = layout.hasAmountLast && lower.date === '' ? 0 : textLines.length;
  const widestGap = Math.max(...gaps);
  return widestGap - (gaps[defaultCount] ?? 0) > MIN_ROW_GAP_EXCESS ? gaps.indexOf(widestGap) : defaultCount;
}
