import { sumBy } from 'es-toolkit';

import type { BarSegment } from './bar-layout';
import type { ChartTarget } from './chart-target';

export const SHARE_GAP = 3;

const MIN_SHARE_WIDTH = SHARE_GAP + 4;

/** Lays out the positive segments from left to right. Each area includes the gap that follows its segment. */
export function layoutShares(
  segments: readonly BarSegment[],
  size: { width: number; height: number },
): (ChartTarget & { color: string })[] {
  const positiveSegments = segments.filter(({ value }) => value > 0);
  const totalValue = sumBy(positiveSegments, ({ value }) => value);
  const scalableWidth = size.width + SHARE_GAP - positiveSegments.length * MIN_SHARE_WIDTH;
  let left = 0;
  return positiveSegments.map(({ value, color, details }) => {
    const area = { left, top: 0, width: MIN_SHARE_WIDTH + (scalableWidth * value) / totalValue, height: size.height };
    left += area.width;
    return { area, color, details };
  });
}
