import { fitRegion, type Point, type TextRegion } from './text-region';

/** The principal axis of an outline is its text direction only from this ratio of width to height. */
const MIN_ELONGATION = 5;
/** The detector marks each line's core; this is the expansion factor of its post-processing ("unclip ratio"). */
const EXPANSION_RATIO = 1.6;
const MAX_ANGLE_DEVIATION = Math.PI / 6;

/** Fits a rectangle to each outline. All angles lie within 90° of the page's, which may itself be 180° off. */
export function fitTextRegions(outlines: Point[][], pixelSize: number): TextRegion[] {
  const shapes = outlines.map((outline) => ({ outline, core: fitRegion(outline, calculatePrincipalAngle(outline)) }));
  const isElongated = (core: TextRegion): boolean => core.width >= MIN_ELONGATION * (core.height + pixelSize);
  const pageAngle = calculateMeanAxis(shapes.map(({ core }) => core).filter(isElongated));

  return shapes.map(({ outline, core }) => {
    const deviation = Math.atan(Math.tan(core.angle - pageAngle));
    const hasOwnAngle = isElongated(core) && Math.abs(deviation) <= MAX_ANGLE_DEVIATION;
    return expandCore(fitRegion(outline, hasOwnAngle ? pageAngle + deviation : pageAngle), pixelSize);
  });
}

function calculatePrincipalAngle(points: Point[]): number {
  const meanX = points.reduce((sum, { x }) => sum + x, 0) / points.length;
  const meanY = points.reduce((sum, { y }) => sum + y, 0) / points.length;
  let covariance = 0;
  let varianceDifference = 0;
  for (const { x, y } of points) {
    covariance += (x - meanX) * (y - meanY);
    varianceDifference += (x - meanX) ** 2 - (y - meanY) ** 2;
  }
  return Math.atan2(2 * covariance, varianceDifference) / 2;
}

/** Averages doubled angles, weighted by width, because an axis is the same after a half turn. */
function calculateMeanAxis(regions: TextRegion[]): number {
  const sine = regions.reduce((sum, { width, angle }) => sum + width * Math.sin(2 * angle), 0);
  const cosine = regions.reduce((sum, { width, angle }) => sum + width * Math.cos(2 * angle), 0);
  return Math.atan2(sine, cosine) / 2;
}

function expandCore(core: TextRegion, pixelSize: number): TextRegion {
  const width = core.width + pixelSize / 2;
  const height = core.height + pixelSize / 2;
  const margin = (EXPANSION_RATIO * width * height) / (2 * (width + height));
  return { ...core, width: width + 2 * margin, height: height + 2 * margin };
}
