import { calculateMean, calculateMedian } from '../statistics';
import type { TextRegion } from '../text-region';

/** A character or a space. `position` is a fraction of the region's width, and `confidence` is from 0 to 1. */
export type Glyph = { text: string; position: number; confidence: number };

/** `glyphs` are in logical order. */
export type Recognition = { region: TextRegion; glyphs: Glyph[] };

const MIN_RELIABLE_CONFIDENCE = 0.9;
/** A greater multiple of the median distance between characters is a gap between words. */
const MAX_WORD_DISTANCE_RATIO = 1.75;

export function getText(glyphs: Glyph[]): string {
  return glyphs
    .map(({ text }) => text)
    .join('')
    .replace(/\s+/g, ' ')
    .trim();
}

export function removeSpaces(glyphs: Glyph[]): Glyph[] {
  return glyphs.filter(({ text }) => text !== ' ');
}

export function getMeanConfidence(glyphs: Glyph[]): number {
  return calculateMean(removeSpaces(glyphs).map(({ confidence }) => confidence));
}

export function isReliable({ confidence }: Glyph): boolean {
  return confidence >= MIN_RELIABLE_CONFIDENCE;
}

/** Returns the mean distance between the characters of a word as a fraction of the width, or 0 for one character. */
export function calculatePitch(glyphs: Glyph[]): number {
  const positions = removeSpaces(glyphs).map(({ position }) => position);
  const distances = positions.slice(1).map((position, index) => position - (positions[index] ?? 0));
  const maxDistance = MAX_WORD_DISTANCE_RATIO * calculateMedian(distances);
  return calculateMean(distances.filter((distance) => distance <= maxDistance));
}

export function getCharacterAspectRatio({ region, glyphs }: Recognition): number {
  return (calculatePitch(glyphs) * region.width) / region.height;
}
