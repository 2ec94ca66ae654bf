import { describe, expect, it } from 'vitest';

import { getText } from '../recognition/recognition';
import { mergeTokens } from './merge-tokens';
import { SCRIPTS } from './scripts';
import { splitIntoTokens } from './token';

/** Both texts describe one monospaced line, so characters with the same index have the same position. */
function mergeTexts(paddleText, tesseractText, language) {
  const { length } = paddleText;
  const region = { width: 10 * length, height: 20 };
  const glyphs = [...paddleText].map((text, index) => ({ text, position: (index + 0.5) / length, confidence: 0.98 }));
  const tokens = splitIntoTokens(
    [...tesseractText].map((text, index) => ({
      text,
      left: index / length,
      right: (index + 1) / length,
      confidence: 0.8,
    })),
  );
  const script = SCRIPTS.find((candidate) => candidate.language === language);
  return getText(mergeTokens({ region, glyphs }, tokens, script).glyphs);
}

describe('mergeTokens', () => {
  it("prefers PaddleOCR's amount", () => {
    expect(mergeTexts('   9,000', '합계 8,000', 'kor')).toBe('합계 9,000');
  });

  it("prefers PaddleOCR's Latin word", () => {
    expect(mergeTexts('      DENSO', 'Щетка ОЕМЗО', 'bul')).toBe('Щетка DENSO');
  });

  it("prefers Tesseract's word to its Latin homoglyph", () => {
    expect(mergeTexts('CYMMA', 'СУММА', 'bul')).toBe('СУММА');
  });

  it("keeps PaddleOCR's line when Tesseract finds no word", () => {
    expect(mergeTexts('a1 x', '41 %', 'kor')).toBe('a1 x');
  });
});
