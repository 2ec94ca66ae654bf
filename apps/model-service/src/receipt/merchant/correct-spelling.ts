import { getMerchantKey } from '@expense-tracker/domain';
import { distance } from 'fastest-levenshtein';

import type { DocumentLine } from '../document-line';

const LONG_WORD_PATTERN = /\p{L}{5,}/gu;
const MAX_EDIT_SHARE = 0.25;
const MIN_CONFIRMING_LINE_COUNT = 2;

/** A stylised logo is often misread, so a word that is printed once gives way to a similar word on several lines. */
export function correctSpelling(name: string, lines: readonly DocumentLine[]): string {
  const lineKeys = lines.map(({ text }) => getMerchantKey(text));
  const printedWords = lines.flatMap(({ text }) => text.match(LONG_WORD_PATTERN) ?? []);
  const isConfirmed = (word: string): boolean =>
    lineKeys.filter((lineKey) => lineKey.includes(getMerchantKey(word))).length >= MIN_CONFIRMING_LINE_COUNT;

  return name.replace(LONG_WORD_PATTERN, (word) => {
    const isSimilar = (other: string): boolean =>
      distance(word.toLowerCase(), other.toLowerCase()) <= MAX_EDIT_SHARE * word.length &&
      // An ending is no misreading: "Bakery", "Baker".
      !word.toLowerCase().includes(other.toLowerCase());
    const correction = isConfirmed(word) ? undefined : printedWords.filter(isSimilar).find(isConfirmed);
    return correction ?? word;
  });
}
