import type { TransactionFilter } from '@expense-tracker/domain';
import { minBy } from 'es-toolkit';

/** What a chart point says on a long press and to screen readers, and the list that a tap opens. */
export type PointDetails = { title: string; valueText: string; filter: TransactionFilter };

export type Position = { x: number; y: number };

type Rectangle = { left: number; top: number; width: number; height: number };

/** The touch area of a point, relative to the plot. `marker` is the dot that a line shows for the point. */
export type ChartTarget = { details: PointDetails; area: Rectangle; marker?: Position & { color: string } };

function calculateDistance({ left, top, width, height }: Rectangle, { x, y }: Position): number {
  return Math.hypot(Math.max(left - x, 0, x - left - width), Math.max(top - y, 0, y - top - height));
}

/** Returns the target under `position`, or the nearest one when the finger has left the plot. */
export function findNearestTarget(targets: readonly ChartTarget[], position: Position): ChartTarget | undefined {
  return minBy(targets, ({ area }) => calculateDistance(area, position));
}
