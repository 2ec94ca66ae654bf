import type { GrayImage } from './gray-image';
import { rotatePoint, type TextRegion } from './text-region';

/** Resamples `region` into an upright image of `width` by `height` pixels. */
export function cropRegion(image: GrayImage, region: TextRegion, width: number, height: number): GrayImage {
  const columnStep = rotatePoint({ x: region.width / width, y: 0 }, region.angle);
  const rowStep = rotatePoint({ x: 0, y: region.height / height }, region.angle);
  const pixels = new Uint8Array(width * height);
  for (let row = 0; row < height; row++) {
    const rowOffset = row + 0.5 - height / 2;
    for (let column = 0; column < width; column++) {
      const columnOffset = column + 0.5 - width / 2;
      const x = region.center.x + columnOffset * columnStep.x + rowOffset * rowStep.x;
      const y = region.center.y + columnOffset * columnStep.y + rowOffset * rowStep.y;
      pixels[row * width + column] = interpolatePixel(image, x - 0.5, y - 0.5);
    }
  }
  return { pixels, width, height };
}

/** Interpolates bilinearly; a position outside the image takes the value of the nearest edge. */
function interpolatePixel({ pixels, width, height }: GrayImage, x: number, y: number): number {
  const clampedX = Math.max(0, Math.min(width - 1, x));
  const clampedY = Math.max(0, Math.min(height - 1, y));
  const column = Math.floor(clampedX);
  const row = Math.floor(clampedY);
  const rightWeight = clampedX - column;
  const index = row * width + column;
  const upper = (pixels[index] ?? 0) * (1 - rightWeight) + (pixels[index + 1] ?? 0) * rightWeight;
  const lower = (pixels[index + width] ?? 0) * (1 - rightWeight) + (pixels[index + width + 1] ?? 0) * rightWeight;
  return Math.round(upper + (lower - upper) * (clampedY - row));
}
