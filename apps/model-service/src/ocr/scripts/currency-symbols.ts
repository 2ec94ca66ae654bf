import { calculatePitch, type Glyph, isReliable, type Recognition, removeSpaces } from '../recognition/recognition';
import type { TokenReader } from './tesseract-tokens';

type Edge = { position: number; minGap: number };

/** Enough to identify the currency; each region adds about 30 ms. */
const MAX_REGION_COUNT = 4;
const MIN_SYMBOL_CONFIDENCE = 0.4;
// In pitches from an amount's outer digit. PaddleOCR places a character left of its centre.
const LEFT_EDGE: Edge = { position: 0, minGap: 1.1 };
const RIGHT_EDGE: Edge = { position: 1, minGap: 1.6 };
const MIN_GAP_BETWEEN_GLYPHS = 2.7;

const AMOUNT_PATTERN = /\d[\d.,]*[.,]\d\d(?![\d.,])/g;
const SYMBOL_PATTERN = /^[€£]$/;
const HOMOGLYPH_PATTERN = /^[ECFLecft¢∈]$/;

/** PaddleOCR's alphabet lacks € and £. Asks Tesseract about the shortest regions with a gap for one beside an amount. */
export async function recoverCurrencySymbols(
  readTokens: TokenReader,
  recognitions: Recognition[],
): Promise<Recognition[]> {
  const candidates = recognitions
    .filter(hasGapForSymbol)
    .sort((first, second) => first.glyphs.length - second.glyphs.length)
    .slice(0, MAX_REGION_COUNT);
  return Promise.all(
    recognitions.map(async (recognition) =>
      candidates.includes(recognition) ? insertSymbols(readTokens, recognition) : recognition,
    ),
  );
}

function hasGapForSymbol({ glyphs }: Recognition): boolean {
  const pitch = calculatePitch(glyphs);
  const text = glyphs.map((glyph) => glyph.text.charAt(0)).join('');
  return [...text.matchAll(AMOUNT_PATTERN)].some(
    ({ 0: amount, index }) =>
      hasOutwardGap(glyphs.slice(0, index + 1).reverse(), LEFT_EDGE, pitch) ||
      hasOutwardGap(glyphs.slice(index + amount.length - 1), RIGHT_EDGE, pitch),
  );
}

/** `glyphs` run from an amount's outer digit towards the region's `edge`. */
function hasOutwardGap(glyphs: Glyph[], edge: Edge, pitch: number): boolean {
  const [digit, neighbor, secondNeighbor] = removeSpaces(glyphs);
  const distance = Math.abs((neighbor?.position ?? edge.position) - (digit?.position ?? 0)) / pitch;
  if (!neighbor) {
    return distance >= edge.minGap;
  }
  const isLoneHomoglyph = HOMOGLYPH_PATTERN.test(neighbor.text) && !/\p{L}/u.test(secondNeighbor?.text ?? '');
  return isLoneHomoglyph || distance >= MIN_GAP_BETWEEN_GLYPHS;
}

async function insertSymbols(readTokens: TokenReader, { region, glyphs }: Recognition): Promise<Recognition> {
  const tokens = await readTokens(region, 'eng');
  const findCoveredGlyphs = ({ left, right }: { left: number; right: number }): Glyph[] =>
    removeSpaces(glyphs).filter(({ position }) => position > left && position < right);
  const symbols = tokens
    .filter(({ text, confidence }) => SYMBOL_PATTERN.test(text) && confidence >= MIN_SYMBOL_CONFIDENCE)
    .filter((symbol) =>
      findCoveredGlyphs(symbol).every(
        (glyph) => HOMOGLYPH_PATTERN.test(glyph.text) || !(isReliable(glyph) || /\d/.test(glyph.text)),
      ),
    );
  const replacedGlyphs = symbols.flatMap(findCoveredGlyphs);
  const mergedGlyphs = [
    ...glyphs.filter((glyph) => !replacedGlyphs.includes(glyph)),
    ...symbols.map(({ text, left, right, confidence }) => ({ text, position: (left + right) / 2, confidence })),
  ];
  return { region, glyphs: mergedGlyphs.sort((first, second) => first.position - second.position) };
}
