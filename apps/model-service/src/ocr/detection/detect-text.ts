import { cropRegion } from '../crop-region';
import type { GrayImage } from '../gray-image';
import type { ImageModel } from '../models/image-model';
import { calculateMedian } from '../statistics';
import { fitRegion, getPageAngle, getRegionCorners, rotatePoint, type TextRegion } from '../text-region';
import { findComponentOutlines } from './connected-components';
import { fitTextRegions } from './fit-text-regions';
import { DETECTOR_STRIDE, runDetectorInStrips } from './run-in-strips';

const FIRST_PASS_PIXELS = 450_000;
/** Bounds the detector's time. */
const MAX_PASS_PIXELS = 2_000_000;
const MAX_PASS_SIDE = 6400;
const MAX_SCALE = 2.5;
/** Line heights in detector pixels. Below the minimum, neighbouring lines merge and short ones are missed. */
const MIN_LINE_HEIGHT = 17.5;
const TARGET_LINE_HEIGHT = 24;
const MIN_SECOND_PASS_MAGNIFICATION = 1.2;
const MAX_HORIZONTAL_ANGLE = Math.PI / 15;
const TEXT_AREA_MARGIN_IN_LINES = 4;

/** Detects at a low resolution, which suffices for most receipts. Small or rotated text gets a second pass. */
export async function detectTextRegions(detector: ImageModel, image: GrayImage): Promise<TextRegion[]> {
  const { width, height } = image;
  const imageArea = { center: { x: width / 2, y: height / 2 }, width, height, angle: 0, curvature: 0 };
  const firstScale = calculateMaxScale(imageArea, FIRST_PASS_PIXELS);
  const regions = await detectInArea(detector, image, imageArea, firstScale);

  const lineHeight = calculateMedian(regions.map((region) => region.height));
  const isHorizontal = Math.abs(getPageAngle(regions)) <= MAX_HORIZONTAL_ANGLE;
  if (isHorizontal && lineHeight * firstScale >= MIN_LINE_HEIGHT) {
    return regions;
  }
  const textArea = regions.length > 0 ? findTextArea(regions, TEXT_AREA_MARGIN_IN_LINES * lineHeight) : imageArea;
  const secondScale = Math.min(TARGET_LINE_HEIGHT / lineHeight, calculateMaxScale(textArea, MAX_PASS_PIXELS));
  if (isHorizontal && secondScale < MIN_SECOND_PASS_MAGNIFICATION * firstScale) {
    return regions;
  }
  return detectInArea(detector, image, textArea, secondScale);
}

async function detectInArea(
  detector: ImageModel,
  image: GrayImage,
  area: TextRegion,
  scale: number,
): Promise<TextRegion[]> {
  const width = roundToStride(area.width * scale);
  const height = roundToStride(area.height * scale);
  const probabilities = await runDetectorInStrips(detector, cropRegion(image, area, width, height));
  const outlines = findComponentOutlines({ probabilities, width }).map((outline) =>
    outline.map(({ x, y }) => {
      const offset = { x: ((x + 0.5) / width - 0.5) * area.width, y: ((y + 0.5) / height - 0.5) * area.height };
      const rotatedOffset = rotatePoint(offset, area.angle);
      return { x: area.center.x + rotatedOffset.x, y: area.center.y + rotatedOffset.y };
    }),
  );
  return fitTextRegions(outlines, 1 / scale);
}

function findTextArea(regions: TextRegion[], margin: number): TextRegion {
  const area = fitRegion(regions.flatMap(getRegionCorners), getPageAngle(regions));
  return { ...area, width: area.width + 2 * margin, height: area.height + 2 * margin };
}

function calculateMaxScale({ width, height }: TextRegion, maxPixels: number): number {
  return Math.min(MAX_SCALE, Math.sqrt(maxPixels / (width * height)), MAX_PASS_SIDE / Math.max(width, height));
}

function roundToStride(length: number): number {
  return Math.max(1, Math.round(length / DETECTOR_STRIDE)) * DETECTOR_STRIDE;
}
