import { sumBy } from 'es-toolkit';

import type { ChartTarget, PointDetails } from './chart-target';

export type BarSegment = { value: number; color: string; details: PointDetails };

export type BarColumn = {
  label: string;
  /** A short form of the value, drawn above the column. */
  valueLabel: string;
  /** Fades a column that is only context for the others. */
  isMuted?: boolean;
  /** The bars from left to right, each as its segments from the baseline outward. Every column has as many bars. */
  bars: BarSegment[][];
  /** The point that the space above the bars stands for. Without it, that space belongs to the top segment. */
  total?: PointDetails;
};

/** `length` is in points, and negative below the baseline. */
type SizedSegment = BarSegment & { length: number };

/** `top` and `peakX` locate the end of the column's tallest bar. */
type SizedColumn = Omit<BarColumn, 'bars'> & { bars: SizedSegment[][]; left: number; top: number; peakX: number };

export type BarLayout = {
  columns: SizedColumn[];
  columnWidth: number;
  barWidth: number;
  baselineY: number;
  pointsPerUnit: number;
};

export const BAR_GAP = 2;
export const MIN_BAR_LENGTH = 5;
export const VALUE_LABEL_HEIGHT = 18;

const MAX_GROUP_WIDTH = 38;
const GROUP_WIDTH_RATIO = 0.7;

function sumPositive(values: number[]): number {
  return sumBy(values, (value) => Math.max(value, 0));
}

/** Stretches a bar to `MIN_BAR_LENGTH`, so that it stays visible beside an outlier. */
function sizeBar(bar: BarSegment[], pointsPerUnit: number): SizedSegment[] {
  const scale = Math.max(pointsPerUnit, MIN_BAR_LENGTH / sumBy(bar, ({ value }) => Math.abs(value)));
  return bar.filter(({ value }) => value !== 0).map((segment) => ({ ...segment, length: segment.value * scale }));
}

/** Scales `columns` so that they and `referenceValue` fit into `size`. */
export function layoutBars(
  columns: readonly BarColumn[],
  size: { width: number; height: number },
  referenceValue = 0,
): BarLayout {
  const sumAbove = (bar: BarSegment[]): number => sumPositive(bar.map(({ value }) => value));
  const sumBelow = (bar: BarSegment[]): number => sumPositive(bar.map(({ value }) => -value));
  const allBars = columns.flatMap(({ bars }) => bars);
  const maxAbove = Math.max(referenceValue, ...allBars.map(sumAbove));
  const maxBelow = Math.max(0, ...allBars.map(sumBelow));
  const pointsPerUnit = (size.height - VALUE_LABEL_HEIGHT) / (maxAbove + maxBelow || 1);
  const baselineY = maxBelow === 0 ? size.height : size.height - Math.max(maxBelow * pointsPerUnit, MIN_BAR_LENGTH);

  const columnWidth = size.width / columns.length;
  const barCount = allBars.length / columns.length;
  const groupWidth = Math.min(columnWidth * GROUP_WIDTH_RATIO, MAX_GROUP_WIDTH);
  const barWidth = (groupWidth - (barCount - 1) * BAR_GAP) / barCount;

  function sizeColumn(column: BarColumn, index: number): SizedColumn {
    const left = index * columnWidth;
    const barValues = column.bars.map(sumAbove);
    const peakValue = Math.max(...barValues);
    return {
      ...column,
      bars: column.bars.map((bar) => sizeBar(bar, pointsPerUnit)),
      left,
      top: baselineY - Math.max(peakValue * pointsPerUnit, MIN_BAR_LENGTH),
      peakX: left + (columnWidth - groupWidth + barWidth) / 2 + barValues.indexOf(peakValue) * (barWidth + BAR_GAP),
    };
  }

  return { columns: columns.map(sizeColumn), columnWidth, barWidth, baselineY, pointsPerUnit };
}

/** Divides each column's full height among its segments, so that a short bar is as easy to tap as a tall one. */
export function listBarTargets({ columns, columnWidth, baselineY }: BarLayout, height: number): ChartTarget[] {
  const targets: ChartTarget[] = [];
  for (const column of columns) {
    if (column.total) {
      targets.push({
        details: column.total,
        area: { left: column.left, top: 0, width: columnWidth, height: column.top },
      });
    }
    const width = columnWidth / column.bars.length;
    column.bars.forEach((bar, barIndex) => {
      const left = column.left + barIndex * width;
      const topDownSegments = [
        ...bar.filter(({ length }) => length > 0).reverse(),
        ...bar.filter(({ length }) => length < 0),
      ];
      let top = column.total ? column.top : 0;
      let segmentBottom = baselineY - sumPositive(bar.map(({ length }) => length));
      for (const segment of topDownSegments) {
        segmentBottom += Math.abs(segment.length);
        const bottom = segment === topDownSegments.at(-1) ? height : segmentBottom;
        targets.push({ details: segment.details, area: { left, top, width, height: bottom - top } });
        top = bottom;
      }
    });
  }
  return targets;
}
