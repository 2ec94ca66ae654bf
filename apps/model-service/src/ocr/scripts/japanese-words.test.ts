import { describe, expect, it } from 'vitest';

import { correctJapaneseWords } from './japanese-words';

function correctText(line, symbolWidth) {
  const symbols = [...line].map((text, index) => ({
    text,
    confidence: 99 - index,
    bbox: { x0: index * symbolWidth, x1: (index + 1) * symbolWidth },
  }));
  const [word] = correctJapaneseWords([{ symbols }], 48);
  return word.symbols.map(({ text }) => text).join('');
}

describe('correctJapaneseWords', () => {
  it('keeps the more confident of two variants in one cell', () => {
    expect(correctText('ベペ', 24)).toBe('ベ');
  });

  it('keeps variants in separate cells', () => {
    expect(correctText('すず', 48)).toBe('すず');
  });

  it('replaces a backslash with a yen sign', () => {
    expect(correctText('\\100', 24)).toBe('¥100');
  });
});
