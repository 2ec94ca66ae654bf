import { clamp } from 'es-toolkit';

import { cropRegion } from '../crop-region';
import { type GrayImage, padImage } from '../gray-image';
import type { Recognizer } from '../models/recognizer';
import type { TextRegion } from '../text-region';
import { decodeGlyphs } from './decode-glyphs';
import type { Recognition } from './recognition';

/** `stretch` multiplies the crop's width, so that a condensed font gets enough time steps for each character. */
export type Resolution = { height: number; stretch: number };

export type RegionReader = (region: TextRegion, resolution: Resolution) => Promise<Recognition>;

const PIXELS_PER_TIME_STEP = 8;
const MIN_STEP_COUNT = 3;
const MAX_STEP_COUNT = 400;
/** A region has a margin, which would take resolution from the characters. */
const CROP_HEIGHT_RATIO = 0.88;
/** Training crops ended in gray padding. Without any, the recognizer drops the last characters of a short amount. */
const PADDING_WIDTH = 16;
const PADDING_GRAY = 128;

export function createRegionReader(recognizer: Recognizer, image: GrayImage): RegionReader {
  return async (region, { height, stretch }) => {
    const stepCount = Math.round((stretch * height * region.width) / region.height / PIXELS_PER_TIME_STEP);
    const width = clamp(stepCount, MIN_STEP_COUNT, MAX_STEP_COUNT) * PIXELS_PER_TIME_STEP;
    const crop = cropRegion(image, { ...region, height: CROP_HEIGHT_RATIO * region.height }, width, height);
    const steps = await recognizer.runInference(padImage(crop, { right: PADDING_WIDTH }, PADDING_GRAY));
    const positionScale = (width + PADDING_WIDTH) / width;
    return {
      region,
      glyphs: decodeGlyphs(steps).map((glyph) => ({ ...glyph, position: glyph.position * positionScale })),
    };
  };
}
