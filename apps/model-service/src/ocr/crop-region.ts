import type { GrayImage } from './gray-image';
import { clampValue } from './statistics';
import type { TextRegion } from './text-region';

const MAX_SAMPLES_PER_AXIS = 3;

/** Resamples `region` into an upright, straight image of `width` by `height` pixels. */
export function cropRegion(image: GrayImage, region: TextRegion, width: number, height: number): GrayImage {
  // A bilinear sample covers two source pixels. A greater reduction needs several, or it would skip thin strokes.
  const samplesPerAxis = Math.min(MAX_SAMPLES_PER_AXIS, Math.ceil(region.height / height / 2));
  const [columnCount, rowCount] = [width * samplesPerAxis, height * samplesPerAxis];
  const [cosine, sine] = [Math.cos(region.angle), Math.sin(region.angle)];
  const sampleWeight = 1 / samplesPerAxis ** 2;
  const sums = new Float32Array(width * height);
  for (let row = 0; row < rowCount; row++) {
    const rowOffset = ((row + 0.5) / rowCount - 0.5) * region.height;
    const rowStartIndex = Math.floor(row / samplesPerAxis) * width;
    for (let column = 0; column < columnCount; column++) {
      const offsetX = ((column + 0.5) / columnCount - 0.5) * region.width;
      const offsetY = rowOffset + region.curvature * offsetX * offsetX;
      const x = region.center.x + offsetX * cosine - offsetY * sine;
      const y = region.center.y + offsetX * sine + offsetY * cosine;
      const index = rowStartIndex + Math.floor(column / samplesPerAxis);
      sums[index] = (sums[index] ?? 0) + sampleWeight * interpolatePixel(image, x - 0.5, y - 0.5);
    }
  }
  return { pixels: new Uint8Array(sums), width, height };
}

/** Interpolates bilinearly; a position outside the image takes the value of the nearest edge. */
function interpolatePixel({ pixels, width, height }: GrayImage, x: number, y: number): number {
  const clampedX = clampValue(x, 0, width - 1);
  const clampedY = clampValue(y, 0, height - 1);
  const column = Math.floor(clampedX);
  const row = Math.floor(clampedY);
  const rightWeight = clampedX - column;
  const index = row * width + column;
  const upper = (pixels[index] ?? 0) * (1 - rightWeight) + (pixels[index + 1] ?? 0) * rightWeight;
  const lower = (pixels[index + width] ?? 0) * (1 - rightWeight) + (pixels[index + width + 1] ?? 0) * rightWeight;
  return Math.round(upper + (lower - upper) * (clampedY - row));
}
