import type { Candidate } from '../models/recognizer';
import { calculatePitch, type Glyph } from './recognition';

// The recognizer was trained mostly on Chinese and seldom ranks a space first. A space is therefore also accepted when
// it is fairly probable, or when its probability and the distance between the characters (in pitches) both suggest it.
const SPACE_CRITERIA = [
  { minProbability: 0.3, minDistance: 0 },
  { minProbability: 0.02, minDistance: 1.5 },
  { minProbability: 0, minDistance: 2.6 },
];
// A space must not split an amount, and a monospaced font leaves much room around a separator.
const NUMBER_PAIRS = [
  { pattern: /\d\d/, maxDistance: 1.4 },
  { pattern: /\d[.,]|[.,]\d/, maxDistance: 2 },
];

/** Greedy CTC decoding: takes the best candidate of each time step, and drops blanks and repetitions. */
export function decodeGlyphs(steps: Candidate[][]): Glyph[] {
  const characters: (Glyph & { spaceProbability: number })[] = [];
  let spaceProbability = 0;
  for (const [index, candidates] of steps.entries()) {
    const { text = '', probability = 0 } = candidates[0] ?? {};
    const previous = characters.at(-1);
    if (text.trim() === '') {
      const space = candidates.find((candidate) => candidate.text === ' ');
      spaceProbability = Math.max(spaceProbability, space?.probability ?? 0);
    } else if (previous && text === steps[index - 1]?.[0]?.text) {
      previous.confidence = Math.max(previous.confidence, probability);
    } else {
      const position = (index + 0.5) / steps.length;
      characters.push({ text: text.normalize('NFKC'), position, confidence: probability, spaceProbability });
      spaceProbability = 0;
    }
  }

  const pitch = calculatePitch(characters);
  return characters.flatMap(({ spaceProbability: probability, ...glyph }, index) => {
    const previous = characters[index - 1];
    if (previous && hasSpaceBetween(previous, glyph, probability, pitch)) {
      return [{ text: ' ', position: (previous.position + glyph.position) / 2, confidence: 1 }, glyph];
    }
    return [glyph];
  });
}

function hasSpaceBetween(left: Glyph, right: Glyph, spaceProbability: number, pitch: number): boolean {
  const distance = (right.position - left.position) / pitch;
  const pair = left.text + right.text;
  if (NUMBER_PAIRS.some(({ pattern, maxDistance }) => pattern.test(pair) && distance <= maxDistance)) {
    return false;
  }
  return SPACE_CRITERIA.some(
    ({ minProbability, minDistance }) => spaceProbability >= minProbability && distance > minDistance,
  );
}
