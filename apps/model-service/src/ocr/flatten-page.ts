import type { Box } from '../layout/text-page';
import { calculateMean, calculateMedian } from './statistics';
import { getPageAngle, type Point, rotatePoint, type TextRegion } from './text-region';

/** The slope of the printed rows at one point of the deskewed page. */
type SlopeSample = Point & { slope: number; weight: number };
type SlopeField = { samples: SlopeSample[]; lineHeight: number };

/** A shorter region was fitted at the page's angle, so it says nothing about its own row. */
const MIN_ELONGATION = 3.5;
/** The distances, in line heights, at which a sample's influence falls to a quarter. */
const INFLUENCE_RADIUS = { x: 3, y: 4 };
const INTEGRATION_STEP_COUNT = 4;

/**
 * Returns a function that maps a region to its box on a flat, upright page. Perspective and bent paper give each row
 * its own slope, so the function follows the slope of the nearby lines from the region to the middle of the page.
 */
export function createPageFlattener(regions: TextRegion[]): (region: TextRegion) => Box {
  const pageAngle = getPageAngle(regions);
  const middleX = calculateMean(regions.map(({ center }) => rotatePoint(center, -pageAngle).x));
  const field = {
    samples: regions.flatMap((region) => sampleSlopes(region, pageAngle)),
    lineHeight: calculateMedian(regions.map(({ height }) => height)),
  };

  return ({ center, width, height }) => {
    const start = rotatePoint(center, -pageAngle);
    const y = integrateRowSlope(field, start, middleX);
    return { left: start.x - width / 2, top: y - height / 2, right: start.x + width / 2, bottom: y + height / 2 };
  };
}

function sampleSlopes({ center, width, height, angle, curvature }: TextRegion, pageAngle: number): SlopeSample[] {
  const elongation = width / height;
  if (elongation < MIN_ELONGATION) {
    return [];
  }
  const { x, y } = rotatePoint(center, -pageAngle);
  return [-width / 3, 0, width / 3].map((offset) => ({
    x: x + offset,
    y,
    slope: Math.tan(angle - pageAngle) + 2 * curvature * offset,
    // The variance of a fitted slope falls with the cube of the line's length.
    weight: elongation ** 3,
  }));
}

/** Returns the y coordinate at `endX` of the row through `start`. */
function integrateRowSlope(field: SlopeField, start: Point, endX: number): number {
  const stepWidth = (endX - start.x) / INTEGRATION_STEP_COUNT;
  let y = start.y;
  for (let step = 0; step < INTEGRATION_STEP_COUNT; step++) {
    y += stepWidth * interpolateSlope(field, { x: start.x + (step + 0.5) * stepWidth, y });
  }
  return y;
}

function interpolateSlope({ samples, lineHeight }: SlopeField, point: Point): number {
  let weightedSlopeSum = 0;
  let weightSum = 0;
  for (const sample of samples) {
    const distanceX = (sample.x - point.x) / (INFLUENCE_RADIUS.x * lineHeight);
    const distanceY = (sample.y - point.y) / (INFLUENCE_RADIUS.y * lineHeight);
    const weight = sample.weight / (1 + distanceX ** 2 + distanceY ** 2) ** 2;
    weightedSlopeSum += weight * sample.slope;
    weightSum += weight;
  }
  return weightSum > 0 ? weightedSlopeSum / weightSum : 0;
}
