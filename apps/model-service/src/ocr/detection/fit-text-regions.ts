import { sum } from 'es-toolkit';

import { calculateMean } from '../statistics';
import { fitRegion, type Point, rotatePoint, type TextRegion } from '../text-region';

type Shape = { outline: Point[]; region: TextRegion };

/** An outline's own direction and curvature are reliable only from these ratios of its width to its height. */
const MIN_ELONGATION_FOR_ANGLE = 5;
const MIN_ELONGATION_FOR_CURVATURE = 10;
const MAX_ANGLE_DEVIATION = Math.PI / 6;
/** The detector marks only the core of a line. PaddleOCR calls the factor that restores its size "unclip ratio". */
const EXPANSION_RATIO = 1.6;
const MAX_MERGE_OFFSET_RATIO = 0.25;
const MAX_MERGE_HEIGHT_RATIO = 1.5;

/**
 * Fits a region to each outline, and merges the regions of a row that overlap. `pixelSize` is the size of a detector
 * pixel in the image. All angles are close to that of the page, which may be wrong by a half turn.
 */
export function fitTextRegions(outlines: Point[][], pixelSize: number): TextRegion[] {
  const cores = outlines.map((outline) => fitRegion(outline, calculatePrincipalAngle(outline)));
  const pageAngle = calculateMeanAxis(
    cores.filter((core) => getElongation(core, pixelSize) >= MIN_ELONGATION_FOR_ANGLE),
  );
  const createShape = (outline: Point[]): Shape => ({
    outline,
    region: expandCore(fitCore(outline, pageAngle, pixelSize), pixelSize),
  });
  const getPageX = ({ region }: Shape): number => rotatePoint(region.center, -pageAngle).x;

  const mergedShapes: Shape[] = [];
  for (const shape of outlines.map(createShape).sort((first, second) => getPageX(first) - getPageX(second))) {
    const leftShape = mergedShapes.find(({ region }) => isContinuation(region, shape.region));
    if (leftShape) {
      mergedShapes[mergedShapes.indexOf(leftShape)] = createShape([...leftShape.outline, ...shape.outline]);
    } else {
      mergedShapes.push(shape);
    }
  }
  return mergedShapes.map(({ region }) => region);
}

function fitCore(outline: Point[], pageAngle: number, pixelSize: number): TextRegion {
  const deviation = Math.atan(Math.tan(calculatePrincipalAngle(outline) - pageAngle));
  const core = fitRegion(outline, pageAngle + deviation);
  const elongation = getElongation(core, pixelSize);
  if (elongation < MIN_ELONGATION_FOR_ANGLE || Math.abs(deviation) > MAX_ANGLE_DEVIATION) {
    return fitRegion(outline, pageAngle);
  }
  return elongation < MIN_ELONGATION_FOR_CURVATURE ? core : fitCurvedCore(outline, core);
}

/** Fits a parabola by least squares, in the frame of the straight `core`. */
function fitCurvedCore(outline: Point[], { center, angle }: TextRegion): TextRegion {
  const points = outline.map(({ x, y }) => rotatePoint({ x: x - center.x, y: y - center.y }, -angle));
  const meanSquare = calculateMean(points.map(({ x }) => x ** 2));
  const covariance = sum(points.map(({ x, y }) => (x ** 2 - meanSquare) * y));
  const curvature = covariance / sum(points.map(({ x }) => (x ** 2 - meanSquare) ** 2));
  const straightOutline = points
    .map(({ x, y }) => rotatePoint({ x, y: y - curvature * x ** 2 }, angle))
    .map(({ x, y }) => ({ x: center.x + x, y: center.y + y }));
  return { ...fitRegion(straightOutline, angle), curvature };
}

function expandCore(core: TextRegion, pixelSize: number): TextRegion {
  const width = core.width + pixelSize / 2;
  const height = core.height + pixelSize / 2;
  const margin = (EXPANSION_RATIO * width * height) / (2 * (width + height));
  return { ...core, width: width + 2 * margin, height: height + 2 * margin };
}

/** Separate crops of overlapping regions would cut or repeat a character, as in "-1." and ".20". */
function isContinuation(left: TextRegion, right: TextRegion): boolean {
  const offset = rotatePoint({ x: right.center.x - left.center.x, y: right.center.y - left.center.y }, -left.angle);
  const smallerHeight = Math.min(left.height, right.height);
  return (
    offset.x < (left.width + right.width) / 2 &&
    Math.abs(offset.y) < MAX_MERGE_OFFSET_RATIO * smallerHeight &&
    Math.max(left.height, right.height) < MAX_MERGE_HEIGHT_RATIO * smallerHeight
  );
}

function getElongation(core: TextRegion, pixelSize: number): number {
  return core.width / (core.height + pixelSize);
}

function calculatePrincipalAngle(points: Point[]): number {
  const meanX = calculateMean(points.map(({ x }) => x));
  const meanY = calculateMean(points.map(({ y }) => y));
  const covariance = sum(points.map(({ x, y }) => (x - meanX) * (y - meanY)));
  const varianceDifference = sum(points.map(({ x, y }) => (x - meanX) ** 2 - (y - meanY) ** 2));
  return Math.atan2(2 * covariance, varianceDifference) / 2;
}

/** Averages doubled angles, weighted by width, because an axis is the same after a half turn. */
function calculateMeanAxis(regions: TextRegion[]): number {
  const sine = sum(regions.map(({ width, angle }) => width * Math.sin(2 * angle)));
  const cosine = sum(regions.map(({ width, angle }) => width * Math.cos(2 * angle)));
  return Math.atan2(sine, cosine) / 2;
}
