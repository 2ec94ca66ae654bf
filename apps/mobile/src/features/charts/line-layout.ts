import { groupBy, range, sortBy } from 'es-toolkit';

import type { ChartTarget, PointDetails, Position } from './chart-target';

/** A point whose `value` is null, such as a savings rate without income, is not drawn. */
export type ChartLine = { color: string; points: { value: number | null; details: PointDetails }[] };

type PlottedPoint = Position & { color: string; details: PointDetails };

export type LineLayout = {
  lines: { color: string; points: PlottedPoint[] }[];
  minValue: number;
  maxValue: number;
  columnWidth: number;
  getX: (index: number) => number;
  getY: (value: number) => number;
};

// Keeps the markers of the highest and lowest points inside the plot.
const VERTICAL_INSET = 8;
const MAX_RULE_INTERVALS = 4;

/** Centres each point in its column. The scale always includes 0, so that a small change looks small. */
export function layoutLines(
  lines: readonly ChartLine[],
  columnCount: number,
  size: { width: number; height: number },
): LineLayout {
  const values = lines.flatMap(({ points }) => points.map(({ value }) => value ?? 0));
  const minValue = Math.min(0, ...values);
  const maxValue = Math.max(0, ...values);
  const pointsPerUnit = (size.height - 2 * VERTICAL_INSET) / (maxValue - minValue || 1);
  const columnWidth = size.width / columnCount;
  const getX = (index: number): number => (index + 0.5) * columnWidth;
  const getY = (value: number): number => size.height - VERTICAL_INSET - (value - minValue) * pointsPerUnit;
  return {
    lines: lines.map(({ color, points }) => ({
      color,
      points: points.flatMap(({ value, details }, index) =>
        value === null ? [] : { x: getX(index), y: getY(value), color, details },
      ),
    })),
    minValue,
    maxValue,
    columnWidth,
    getX,
    getY,
  };
}

/** Returns round values within the scale: the multiples of a step of 1, 2 or 5 times a power of ten. */
export function listRuleValues({ minValue, maxValue }: LineLayout): number[] {
  const minStep = Math.max((maxValue - minValue) / MAX_RULE_INTERVALS, 1);
  const powerOfTen = 10 ** Math.floor(Math.log10(minStep));
  const step = powerOfTen * ([1, 2, 5].find((factor) => factor * powerOfTen >= minStep) ?? 10);
  return range(Math.ceil(minValue / step), Math.floor(maxValue / step) + 1).map((multiple) => multiple * step);
}

/** Divides each column among its points, halfway between neighbours. */
export function listLineTargets({ lines, columnWidth }: LineLayout, height: number): ChartTarget[] {
  const allPoints = sortBy(
    lines.flatMap(({ points }) => points),
    ['x', 'y'],
  );
  const pointsByColumn = groupBy(allPoints, ({ x }) => Math.floor(x / columnWidth));
  return Object.values(pointsByColumn).flatMap((points) =>
    points.map(({ details, ...marker }, index) => {
      const pointAbove = points[index - 1];
      const pointBelow = points[index + 1];
      const top = pointAbove ? (pointAbove.y + marker.y) / 2 : 0;
      const bottom = pointBelow ? (pointBelow.y + marker.y) / 2 : height;
      return {
        details,
        marker,
        area: { left: marker.x - columnWidth / 2, top, width: columnWidth, height: bottom - top },
      };
    }),
  );
}
