import type Tesseract from 'tesseract.js';

/** Two characters are wider than this multiple of `cellWidth`. */
const MAX_CELL_WIDTH_RATIO = 1.4;

/** Treats kana as equal when they differ only in size or voicing mark: ヘ, ベ and ペ. */
const kanaCollator = new Intl.Collator('ja', { sensitivity: 'base' });

/** Corrects two systematic errors of Tesseract's Japanese model. `cellWidth` is that of one character, in pixels. */
export function correctJapaneseWords(words: Tesseract.Word[], cellWidth: number): Tesseract.Word[] {
  const symbols = words.flatMap((word) => word.symbols);
  // When the model cannot decide between two variants of a kana, it returns both for one cell.
  const duplicates = symbols.flatMap((symbol, index) => {
    const previous = symbols[index - 1];
    if (!previous || !isSameCell(previous, symbol, cellWidth)) {
      return [];
    }
    return symbol.confidence > previous.confidence ? [previous] : [symbol];
  });
  return words.map((word) => ({
    ...word,
    symbols: word.symbols
      .filter((symbol) => !duplicates.includes(symbol))
      // Japanese fonts draw the backslash as a yen sign, so the model returns one for the other.
      .map((symbol) => ({ ...symbol, text: symbol.text.replace('\\', '¥') })),
  }));
}

function isSameCell(first: Tesseract.Symbol, second: Tesseract.Symbol, cellWidth: number): boolean {
  const isVariant = first.text !== second.text && kanaCollator.compare(first.text, second.text) === 0;
  return isVariant && second.bbox.x1 - first.bbox.x0 <= MAX_CELL_WIDTH_RATIO * cellWidth;
}
