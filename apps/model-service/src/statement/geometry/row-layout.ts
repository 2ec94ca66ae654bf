import { median } from 'es-toolkit';

import { countMatches } from '../majority';
import { measureLineGap } from './cell-line';
import type { PlacedLine } from './place-cells';

/** How a table spreads its rows over lines. */
export type RowLayout = {
  descriptionLeft: number;
  /** True when rows of one day each print the date, so that an undated line is no row. */
  repeatsDates: boolean;
  /** True when the amount is on the last line of a wrapped description. */
  hasAmountLast: boolean;
  /** True when a second date is printed under the first. */
  stacksDates: boolean;
};

/** A gap that exceeds the others by this many text heights separates two rows. */
const MIN_ROW_GAP_EXCESS = 0.15;

export function detectRowLayout(lines: PlacedLine[]): RowLayout {
  const anchors = lines.filter(({ date, amount }) => date !== '' || amount !== '');
  const completeLines = anchors.filter(({ date, amount }) => date !== '' && amount !== '');
  const describedLines = anchors.filter(
    ({ date, description }) => description !== '' && (date !== '' || completeLines.length === 0),
  );
  const amountLastCount = countMatches(
    anchors,
    ({ amount, description, hasBalance }, index) =>
      amount === '' && description !== '' && !hasBalance && anchors[index + 1]?.date === '',
  );
  const stackedCount = countMatches(anchors, ({ amount }, index) => amount === '' && anchors[index + 1]?.date !== '');
  return {
    descriptionLeft:
      describedLines.length > 0
        ? Math.min(
            median(describedLines.map((line) => line.descriptionLeft)),
            describedLines.at(-1)?.descriptionLeft ?? Infinity,
          )
        : 0,
    repeatsDates: completeLines.some(
      ({ date, pageIndex }, index) =>
        date === completeLines[index - 1]?.date && pageIndex === completeLines[index - 1]?.pageIndex,
    ),
    hasAmountLast: amountLastCount > 0 && amountLastCount * 4 >= completeLines.length,
    stacksDates: stackedCount * 2 > completeLines.length,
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
