import { clamp } from 'es-toolkit';
import type Tesseract from 'tesseract.js';

import { cropRegion } from '../crop-region';
import { type GrayImage, padImage } from '../gray-image';
import type { TesseractPool } from '../models/tesseract';
import type { TesseractLanguage } from '../models/tesseract-worker';
import { getCharacterAspectRatio, getText, type Recognition } from '../recognition/recognition';
import { calculateMedian } from '../statistics';
import type { TextRegion } from '../text-region';
import { correctJapaneseWords } from './japanese-words';
import { splitIntoTokens, type Token } from './token';

export type TokenReader = (region: TextRegion, language: TesseractLanguage) => Promise<Token[]>;

const CROP_HEIGHT = 48;
const [MIN_CROP_WIDTH, MAX_CROP_WIDTH] = [16, 2400];
const NORMAL_DIGIT_ASPECT_RATIO = 0.38;
const MAX_STRETCH = 1.7;
const MARGIN = 6;
const WHITE = 255;
/** These fractions of a crop's pixels are darker than its ink and its paper. */
const [INK_QUANTILE, PAPER_QUANTILE] = [0.02, 0.7];
/** Limits the amplification of noise in a crop without ink. */
const MIN_CONTRAST = 30;

/** Returns a reader that caches its results, because selecting the script has already read some of the regions. */
export function createTokenReader(
  tesseract: TesseractPool,
  image: GrayImage,
  recognitions: Recognition[],
): TokenReader {
  const stretch = calculateStretch(recognitions);
  const cache = new Map<string, Promise<Token[]>>();

  async function readTokens(region: TextRegion, language: TesseractLanguage): Promise<Token[]> {
    const width = clamp(
      Math.round((stretch * CROP_HEIGHT * region.width) / region.height),
      MIN_CROP_WIDTH,
      MAX_CROP_WIDTH,
    );
    const crop = stretchContrast(cropRegion(image, region, width, CROP_HEIGHT));
    const line = padImage(crop, { left: MARGIN, top: MARGIN, right: MARGIN, bottom: MARGIN }, WHITE);
    const words = await tesseract.recognizeLine(line, language);
    const correctedWords = language === 'jpn' ? correctJapaneseWords(words, stretch * CROP_HEIGHT) : words;
    return correctedWords.flatMap((word) => splitWord(word, width));
  }

  return (region, language) => {
    const key = `${language} ${region.center.x} ${region.center.y}`;
    const tokens = cache.get(key) ?? readTokens(region, language);
    cache.set(key, tokens);
    return tokens;
  };
}

/** Tesseract was trained on book fonts, so a condensed font is widened. PaddleOCR's digits show its proportions. */
function calculateStretch(recognitions: Recognition[]): number {
  const numbers = recognitions.filter(({ glyphs }) => /[\d.,]{4}/.test(getText(glyphs)));
  const digitAspectRatio = calculateMedian(numbers.map(getCharacterAspectRatio)) || NORMAL_DIGIT_ASPECT_RATIO;
  return clamp(NORMAL_DIGIT_ASPECT_RATIO / digitAspectRatio, 1, MAX_STRETCH);
}

/** Makes the ink black and the paper white, also in a shadow or on faded paper. */
function stretchContrast(image: GrayImage): GrayImage {
  const sortedPixels = image.pixels.toSorted();
  const ink = sortedPixels[Math.floor(INK_QUANTILE * sortedPixels.length)] ?? 0;
  const paper = sortedPixels[Math.floor(PAPER_QUANTILE * sortedPixels.length)] ?? WHITE;
  const gain = WHITE / Math.max(MIN_CONTRAST, paper - ink);
  return { ...image, pixels: image.pixels.map((value) => clamp(WHITE - (paper - value) * gain, 0, WHITE)) };
}

function splitWord({ symbols, confidence }: Tesseract.Word, cropWidth: number): Token[] {
  return splitIntoTokens(
    symbols.map(({ text, bbox }) => ({
      text,
      left: (bbox.x0 - MARGIN) / cropWidth,
      right: (bbox.x1 - MARGIN) / cropWidth,
      confidence: confidence / 100,
    })),
  );
}
