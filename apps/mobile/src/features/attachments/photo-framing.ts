import type { ImagePoint } from '@expense-tracker/domain';
import { clamp } from 'es-toolkit';

export type Size = { width: number; height: number };

/** The position and size of a photo relative to the frame that crops it. */
type PhotoLayout = Size & { left: number; top: number };

// The outlined regions take at most this share of the frame's height.
const REGION_HEIGHT_SHARE = 0.86;
// A photo narrower than this share of the frame is no longer legible.
const MIN_WIDTH_SHARE = 0.6;

/** Shows as many `regions`, most important first, as fit legibly; without regions, the top of the photo. */
export function calculatePhotoLayout(aspectRatio: number, frame: Size, regions: ImagePoint[][]): PhotoLayout {
  const positions = regions.flat().map(({ y }) => y);
  const start = positions.length > 0 ? Math.min(...positions) : 0;
  const end = positions.length > 0 ? Math.max(...positions) : 0;
  const width = Math.min(frame.width, (frame.height * REGION_HEIGHT_SHARE * aspectRatio) / (end - start));
  if (width < frame.width * MIN_WIDTH_SHARE && regions.length > 1) {
    return calculatePhotoLayout(aspectRatio, frame, regions.slice(0, -1));
  }

  const height = width / aspectRatio;
  const centeredTop = frame.height / 2 - (height * (start + end)) / 2;
  const top = height < frame.height ? (frame.height - height) / 2 : clamp(centeredTop, frame.height - height, 0);
  return { width, height, left: (frame.width - width) / 2, top };
}
