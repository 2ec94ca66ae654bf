import type { GrayImage } from '../gray-image';

export type InputTensor = { values: Float32Array<ArrayBuffer>; dimensions: number[] };

/** Every PaddleOCR model takes three colour planes with values from -1 to 1. */
export function createInputTensor({ pixels, width, height }: GrayImage): InputTensor {
  const values = new Float32Array(3 * pixels.length);
  for (let index = 0; index < pixels.length; index++) {
    values[index] = (pixels[index] ?? 0) / 127.5 - 1;
  }
  values.copyWithin(pixels.length, 0, pixels.length).copyWithin(2 * pixels.length, 0, pixels.length);
  return { values, dimensions: [1, 3, height, width] };
}
