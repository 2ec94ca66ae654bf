import type { GrayImage } from '../gray-image';
import type { ImageModel } from '../models/image-model';

/** The detector requires each side of its input to be a multiple of this. */
export const DETECTOR_STRIDE = 32;

/** The detector needs about 150 bytes of memory for each pixel of its input. */
const MAX_STRIP_PIXELS = 500_000;

/** Runs the detector on horizontal strips of `image`. Each has one stride of context above and below it. */
export async function runDetectorInStrips(detector: ImageModel, image: GrayImage): Promise<Float32Array> {
  const { pixels, width, height } = image;
  const stripCount = Math.ceil(pixels.length / MAX_STRIP_PIXELS);
  const stripHeight = Math.ceil(height / stripCount / DETECTOR_STRIDE) * DETECTOR_STRIDE;
  const probabilities = new Float32Array(pixels.length);
  for (let top = 0; top < height; top += stripHeight) {
    const inputTop = Math.max(0, top - DETECTOR_STRIDE);
    const inputBottom = Math.min(height, top + stripHeight + DETECTOR_STRIDE);
    const inputPixels = pixels.subarray(inputTop * width, inputBottom * width);
    const output = await detector.runInference({ pixels: inputPixels, width, height: inputBottom - inputTop });
    const startIndex = (top - inputTop) * width;
    probabilities.set(output.subarray(startIndex, startIndex + stripHeight * width), top * width);
  }
  return probabilities;
}
