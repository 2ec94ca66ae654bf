import { clamp } from 'es-toolkit';

import type { GrayImage } from './gray-image';
import { rotatePoint, type TextRegion } from './text-region';

/** A bilinear sample covers two source pixels, so a greater reduction would skip thin strokes. */
const MAX_DIRECT_REDUCTION = 2;

/** Resamples `region` into an upright, straight image of `width` by `height` pixels. */
export function cropRegion(image: GrayImage, region: TextRegion, width: number, height: number): GrayImage {
  if (region.height > MAX_DIRECT_REDUCTION * height) {
    return halveImage(sampleRegion(image, region, 2 * width, 2 * height));
  }
  return sampleRegion(image, region, width, height);
}

function sampleRegion(image: GrayImage, region: TextRegion, width: number, height: number): GrayImage {
  const { center, angle, curvature } = region;
  const rowHeight = region.height / height;
  const { x: stepX, y: stepY } = rotatePoint({ x: 0, y: rowHeight }, angle);
  const pixels = new Uint8Array(width * height);
  for (let column = 0; column < width; column++) {
    const distance = ((column + 0.5) / width - 0.5) * region.width;
    const top = rotatePoint({ x: distance, y: curvature * distance ** 2 + (rowHeight - region.height) / 2 }, angle);
    // A pixel's centre is half a pixel from its index.
    const topX = center.x + top.x - 0.5;
    const topY = center.y + top.y - 0.5;
    for (let row = 0; row < height; row++) {
      pixels[row * width + column] = interpolatePixel(image, topX + row * stepX, topY + row * stepY);
    }
  }
  return { pixels, width, height };
}

/** Interpolates bilinearly. A position outside the image takes the value of the nearest edge. */
function interpolatePixel({ pixels, width, height }: GrayImage, x: number, y: number): number {
  const column = Math.floor(x);
  const row = Math.floor(y);
  if (column < 0 || row < 0 || column >= width - 1 || row >= height - 1) {
    return pixels[clamp(row, 0, height - 1) * width + clamp(column, 0, width - 1)] ?? 0;
  }
  const index = row * width + column;
  const rightWeight = x - column;
  const upper = (pixels[index] ?? 0) * (1 - rightWeight) + (pixels[index + 1] ?? 0) * rightWeight;
  const lower = (pixels[index + width] ?? 0) * (1 - rightWeight) + (pixels[index + width + 1] ?? 0) * rightWeight;
  return upper + (lower - upper) * (y - row);
}

function halveImage({ pixels: source, width: sourceWidth, height: sourceHeight }: GrayImage): GrayImage {
  const [width, height] = [sourceWidth / 2, sourceHeight / 2];
  const pixels = new Uint8Array(width * height);
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const upperIndex = 2 * (row * sourceWidth + column);
      const lowerIndex = upperIndex + sourceWidth;
      const upperSum = (source[upperIndex] ?? 0) + (source[upperIndex + 1] ?? 0);
      const lowerSum = (source[lowerIndex] ?? 0) + (source[lowerIndex + 1] ?? 0);
      pixels[row * width + column] = (upperSum + lowerSum) / 4;
    }
  }
  return { pixels, width, height };
}
