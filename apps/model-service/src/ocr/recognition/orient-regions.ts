import { sampleEvenly } from '../statistics';
import type { TextRegion } from '../text-region';
import { getMeanConfidence, isReliable, type Recognition, removeSpaces } from './recognition';
import type { RegionReader, Resolution } from './recognize-region';

/** `sample` holds the results for some of `uprightRegions`. */
type Orientation = { uprightRegions: TextRegion[]; sample: Recognition[] };

export const SAMPLE_RESOLUTION: Resolution = { height: 32, stretch: 1.5 };

const SAMPLE_SIZE = 8;
const MIN_SAMPLE_ELONGATION = 2.5;
/** Upside-down text stays below this, so a sample that reaches it is not tried the other way up. */
const MIN_UPRIGHT_CONFIDENCE = 0.88;

/** Detection finds the axis of the text. Reading a sample both ways up finds its direction. */
export async function orientRegions(readRegion: RegionReader, regions: TextRegion[]): Promise<Orientation> {
  const detected = await readSample(readRegion, regions);
  if (getMeanConfidence(detected.sample.flatMap(({ glyphs }) => glyphs)) >= MIN_UPRIGHT_CONFIDENCE) {
    return detected;
  }
  const flipped = await readSample(readRegion, regions.map(flipRegion));
  return countReliableGlyphs(flipped.sample) > countReliableGlyphs(detected.sample) ? flipped : detected;
}

async function readSample(readRegion: RegionReader, uprightRegions: TextRegion[]): Promise<Orientation> {
  const lines = uprightRegions.filter(({ width, height }) => width >= MIN_SAMPLE_ELONGATION * height);
  const sample = await Promise.all(sampleEvenly(lines, SAMPLE_SIZE).map((line) => readRegion(line, SAMPLE_RESOLUTION)));
  return { uprightRegions, sample };
}

function countReliableGlyphs(recognitions: Recognition[]): number {
  return recognitions.flatMap(({ glyphs }) => removeSpaces(glyphs)).filter(isReliable).length;
}

function flipRegion(region: TextRegion): TextRegion {
  return { ...region, angle: region.angle + Math.PI, curvature: -region.curvature };
}
