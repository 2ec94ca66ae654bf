import { ExtractionError } from '@expense-tracker/domain';
import { clamp, sum } from 'es-toolkit';

import { calculateMedian } from '../statistics';
import { getPageAngle, rotatePoint, type TextRegion } from '../text-region';
import { orientRegions, SAMPLE_RESOLUTION } from './orient-regions';
import { getCharacterAspectRatio, getText, type Glyph, type Recognition, removeSpaces } from './recognition';
import type { RegionReader, Resolution } from './recognize-region';

/** The height of a crop and the width that it gives each character, in pixels. Time is proportional to both. */
type Quality = { height: number; characterWidth: number };

const FAST_QUALITY: Quality = { height: 32, characterWidth: 17 };
const ACCURATE_QUALITY: Quality = { height: 48, characterWidth: 20 };
const [MIN_STRETCH, MAX_STRETCH] = [0.9, 2.2];
const MIN_GLYPH_COUNT_FOR_PITCH = 4;

const HEADER_REGION_COUNT = 4;
const MIN_ACCEPTED_CONFIDENCE = 0.8;
/** Below this width in pixels, the recognizer drops narrow and repeated characters without losing confidence. */
const MIN_CHARACTER_WIDTH = 13;

/** Bounds the time for one image. It is the sum of width divided by height, and about 15,000 characters. */
const MAX_TOTAL_ELONGATION = 6000;
const EXCESS_TEXT_MESSAGE = 'This page has too much text. Scan one receipt at a time.';

/** Reads `regions` whichever way up the page is, and returns them from top to bottom. */
export async function recognizeText(readRegion: RegionReader, regions: TextRegion[]): Promise<Recognition[]> {
  if (sum(regions.map(({ width, height }) => width / height)) > MAX_TOTAL_ELONGATION) {
    throw new ExtractionError('limit_exceeded', EXCESS_TEXT_MESSAGE);
  }
  const { uprightRegions, sample } = await orientRegions(readRegion, regions);
  const resolution = fitResolution(sample, FAST_QUALITY);

  return Promise.all(
    sortRegionsFromTop(uprightRegions).map(async (region, index) => {
      const sampled = sample.find((recognition) => recognition.region === region);
      const recognition = sampled ?? (await readRegion(region, resolution));
      const fieldGlyphs = index < HEADER_REGION_COUNT ? recognition.glyphs : selectNumberGlyphs(recognition.glyphs);
      const needsHighResolution =
        fieldGlyphs.some(({ confidence }) => confidence < MIN_ACCEPTED_CONFIDENCE) ||
        (fieldGlyphs.length > 0 && isTooCondensed(recognition, sampled ? SAMPLE_RESOLUTION : resolution));
      return needsHighResolution ? rereadAtHighResolution(readRegion, recognition) : recognition;
    }),
  );
}

/** Returns the resolution at which the characters of `recognitions` are `characterWidth` pixels wide. */
function fitResolution(recognitions: Recognition[], { height, characterWidth }: Quality): Resolution {
  const measurable = recognitions.filter(({ glyphs }) => glyphs.length >= MIN_GLYPH_COUNT_FOR_PITCH);
  if (measurable.length === 0) {
    return { height, stretch: 1 };
  }
  const stretch = characterWidth / (height * calculateMedian(measurable.map(getCharacterAspectRatio)));
  return { height, stretch: clamp(stretch, MIN_STRETCH, MAX_STRETCH) };
}

/** Returns the digits and the characters next to them. */
function selectNumberGlyphs(glyphs: Glyph[]): Glyph[] {
  return glyphs.filter((_, index) => /\d/.test(getText(glyphs.slice(Math.max(0, index - 1), index + 2))));
}

function isTooCondensed(recognition: Recognition, { height, stretch }: Resolution): boolean {
  return recognition.glyphs.length > 1 && getCharacterAspectRatio(recognition) * height * stretch < MIN_CHARACTER_WIDTH;
}

/** Reads a region again at a higher resolution, and keeps the first result only when it explains more characters. */
async function rereadAtHighResolution(readRegion: RegionReader, first: Recognition): Promise<Recognition> {
  const second = await readRegion(first.region, fitResolution([first], ACCURATE_QUALITY));
  // A character counts for its result when it is more likely right than wrong.
  const sumEvidence = ({ glyphs }: Recognition): number =>
    sum(removeSpaces(glyphs).map(({ confidence }) => confidence - 0.5));
  return sumEvidence(first) > sumEvidence(second) ? first : second;
}

function sortRegionsFromTop(regions: TextRegion[]): TextRegion[] {
  const pageAngle = getPageAngle(regions);
  const getPageY = ({ center }: TextRegion): number => rotatePoint(center, -pageAngle).y;
  return regions.toSorted((first, second) => getPageY(first) - getPageY(second));
}
