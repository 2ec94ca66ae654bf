import { sum } from 'es-toolkit';

import { getText, type Glyph, isReliable, type Recognition, removeSpaces } from '../recognition/recognition';

/** What PaddleOCR's result suggests about the script of a page. */
export type ScriptFamily = 'latin' | 'han' | 'cyrillic' | 'greek' | 'other';

const MIN_HAN_COUNT = 8;
const MIN_HAN_SHARE = 0.15;
const MAX_UNREAD_WIDTH_SHARE = 0.22;
const MAX_UNRELIABLE_LETTER_SHARE = 0.24;
const MIN_READ_CONFIDENCE = 0.6;

/** Letters that PaddleOCR substitutes for Cyrillic and Greek ones: "CyMMa" for "Сумма", "EYNOAO" for "ΣΥΝΟΛΟ". */
const HOMOGLYPH_WORD_PATTERN = /^[ABCEHIJKMNOPTWXYZabcenopruxy∑△\p{sc=Greek}\p{sc=Cyrillic}]+$/u;
const CYRILLIC_HOMOGLYPH_PATTERN = /[CWbcy]/;
const GREEK_HOMOGLYPH_PATTERN = /[IYZ∑△\p{sc=Greek}]/u;
const MIN_WORD_LENGTH = 4;
const MIN_HOMOGLYPH_WORD_COUNT = 4;
const MIN_HOMOGLYPH_WORD_SHARE = 0.14;

export function classifyScriptFamily(recognitions: Recognition[]): ScriptFamily {
  const letters = recognitions.flatMap(({ glyphs }) => glyphs).filter(isLetter);
  const hanCount = letters.filter((letter) => isReliable(letter) && /\p{sc=Han}/u.test(letter.text)).length;
  if (hanCount >= Math.max(MIN_HAN_COUNT, MIN_HAN_SHARE * letters.length)) {
    return 'han';
  }
  const totalWidth = sum(recognitions.map(({ region }) => region.width / region.height));
  if (sum(recognitions.map(measureUnreadWidth)) > MAX_UNREAD_WIDTH_SHARE * totalWidth) {
    return 'other';
  }
  const words = recognitions.flatMap(({ glyphs }) => splitWords(glyphs));
  const homoglyphWords = words.filter(isHomoglyphWord);
  if (homoglyphWords.length >= Math.max(MIN_HOMOGLYPH_WORD_COUNT, MIN_HOMOGLYPH_WORD_SHARE * words.length)) {
    const countLetters = (pattern: RegExp): number =>
      homoglyphWords.flat().filter(({ text }) => pattern.test(text)).length;
    return countLetters(GREEK_HOMOGLYPH_PATTERN) > countLetters(CYRILLIC_HOMOGLYPH_PATTERN) ? 'greek' : 'cyrillic';
  }
  const unreliableCount = letters.filter((letter) => !isReliable(letter)).length;
  return unreliableCount > MAX_UNRELIABLE_LETTER_SHARE * letters.length ? 'other' : 'latin';
}

export function hasHomoglyphWord({ glyphs }: Recognition): boolean {
  return splitWords(glyphs).some(isHomoglyphWord);
}

function isHomoglyphWord(word: Glyph[]): boolean {
  return HOMOGLYPH_WORD_PATTERN.test(getText(word)) && !word.every(isReliable);
}

function splitWords(glyphs: Glyph[]): Glyph[][] {
  const words: Glyph[][] = [[]];
  for (const glyph of glyphs) {
    if (isLetter(glyph)) {
      words.at(-1)?.push(glyph);
    } else {
      words.push([]);
    }
  }
  return words.filter((word) => word.length >= MIN_WORD_LENGTH);
}

function isLetter({ text }: Glyph): boolean {
  return /[\p{L}∑△]/u.test(text);
}

/** Returns the width of a region in which no character was read, in multiples of its height. */
export function measureUnreadWidth({ region, glyphs }: Recognition): number {
  const readGlyphs = removeSpaces(glyphs).filter(({ confidence }) => confidence >= MIN_READ_CONFIDENCE);
  const positions = [...readGlyphs.map(({ position }) => position), 1];
  const gaps = positions.map((position, index) => position - (positions[index - 1] ?? 0));
  return sum(gaps.map((gap) => Math.max(0, (gap * region.width) / region.height - 1)));
}
