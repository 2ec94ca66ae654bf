import { findComponentOutlines } from './connected-components';
import { fitTextRegions } from './fit-text-regions';
import { type GrayImage, resizeGrayImage } from './gray-image';
import type { PaddleModel } from './paddle-model';
import type { TextRegion } from './text-region';

const DETECTION_PIXELS = 800_000;
/** The detector requires each side of its input to be a multiple of this. */
const DETECTOR_STRIDE = 32;

export async function detectTextRegions(detector: PaddleModel, image: GrayImage): Promise<TextRegion[]> {
  const scale = Math.min(2, Math.sqrt(DETECTION_PIXELS / (image.width * image.height)));
  const width = roundToStride(image.width * scale);
  const height = roundToStride(image.height * scale);
  const { values } = await detector.runInference(await resizeGrayImage(image, width, height));
  const outlines = findComponentOutlines({ probabilities: values, width, height }).map((outline) =>
    outline.map(({ x, y }) => ({ x: ((x + 0.5) * image.width) / width, y: ((y + 0.5) * image.height) / height })),
  );
  return fitTextRegions(outlines, 1 / scale);
}

function roundToStride(length: number): number {
  return Math.max(1, Math.round(length / DETECTOR_STRIDE)) * DETECTOR_STRIDE;
}
