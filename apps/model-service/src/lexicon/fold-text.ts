import { normalizeText } from '@expense-tracker/domain';

/** The letters and digits of a text without case, accents, spaces or punctuation. */
export type FoldedText = {
  characters: string;
  /** The indexes of `characters` at which a word starts, and its length. */
  boundaries: Set<number>;
  /** For each character, the range of the original text that it came from. */
  sourceStarts: number[];
  sourceEnds: number[];
};

// These scripts have no spaces or attach particles to words, so each character counts as a word.
const UNSPACED_LETTER = String.raw`[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}ー\p{sc=Hangul}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}]`;
const LETTERS = String.raw`(?:(?!${UNSPACED_LETTER})[\p{L}\p{M}])+`;
// A 0, 1 or 5 between letters belongs to the word: "T0TAL".
const WORD_PATTERN = new RegExp(String.raw`${UNSPACED_LETTER}[ﾞﾟ]?|${LETTERS}(?:[015]${LETTERS})*|\p{Nd}+`, 'gu');

// Each key stands for the digits and the Latin, Cyrillic and Greek letters that OCR confuses with it in either case.
const LOOKALIKES = {
  a: 'аα',
  b: 'вβ',
  c: 'с',
  e: 'еε',
  h: 'нη',
  k: 'кκ',
  l: '1iіι',
  m: 'мμ',
  n: 'ν',
  o: '0оο',
  p: 'рρ',
  s: '5',
  t: 'тτ',
  x: 'хχ',
  y: 'уυ',
  z: 'ζ',
};
const LOOKALIKE_REPLACEMENTS = new Map(
  Object.entries(LOOKALIKES).flatMap(([letter, lookalikes]) =>
    lookalikes.split('').map((lookalike) => [lookalike, letter]),
  ),
);
const LOOKALIKE_PATTERN = new RegExp(`[${Object.values(LOOKALIKES).join('')}]`, 'g');

function replaceLookalikes(word: string): string {
  return /^\d/.test(word)
    ? word
    : word.replace(LOOKALIKE_PATTERN, (letter) => LOOKALIKE_REPLACEMENTS.get(letter) ?? letter);
}

export function foldText(text: string, mergesLookalikes: boolean): FoldedText {
  const folded: FoldedText = { characters: '', boundaries: new Set([0]), sourceStarts: [], sourceEnds: [] };
  for (const { 0: source, index } of text.matchAll(WORD_PATTERN)) {
    const word = mergesLookalikes ? replaceLookalikes(normalizeText(source)) : normalizeText(source);
    for (let offset = 0; offset < word.length; offset += 1) {
      // Normalization can change a word's length: "ß" becomes "ss".
      const sourceStart = index + Math.min(offset, source.length - 1);
      folded.sourceStarts.push(sourceStart);
      folded.sourceEnds.push(offset === word.length - 1 ? index + source.length : sourceStart + 1);
    }
    folded.characters += word;
    folded.boundaries.add(folded.characters.length);
  }
  return folded;
}
