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

// In each group, the first character stands for the others: digits and Latin, Cyrillic and Greek letters that look
// alike in either case, and the simplified, traditional and Japanese forms of a Han character.
const LOOKALIKE_GROUPS = `aаα bвβ cс eеε hнη kкκ l1iіι mмμ nν o0оο pрρ s5 tтτ xхχ yуυ zζ
  计計 总總総 额額 应應 实實実 现現 费費 税稅 对對対 预預 钓釣 领領 收収 发發発
  号號 数數 价價 单單 证證証 书書 银銀 请請 务務 优優 余餘 点點`.split(/\s+/);
const LOOKALIKE_REPLACEMENTS = new Map(
  LOOKALIKE_GROUPS.flatMap((group) => group.split('').map((lookalike) => [lookalike, group.charAt(0)])),
);
const LOOKALIKE_PATTERN = new RegExp(`[${LOOKALIKE_GROUPS.map((group) => group.slice(1)).join('')}]`, 'g');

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
