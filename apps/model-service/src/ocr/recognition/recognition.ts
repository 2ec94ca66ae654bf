import { calculateMean } from '../statistics';
import type { TextRegion } from '../text-region';

/** A character or a space. `position` is a fraction of the region's width, and `confidence` is from 0 to 1. */
export type Glyph = { text: string; position: number; confidence: number };

/** `glyphs` are in logical order. */
export type Recognition = { region: TextRegion; glyphs: Glyph[] };

const MIN_RELIABLE_CONFIDENCE = 0.9;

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
