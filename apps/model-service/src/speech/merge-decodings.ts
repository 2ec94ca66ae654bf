import { sortBy, sumBy } from 'es-toolkit';

import type { RecognizedWord } from './vosk';

/** What a phrase list outputs for speech that matches none of its words. */
export const UNKNOWN_WORD = '[unk]';

const MIN_OPEN_CONFIDENCE = 0.75;
const MIN_BIASED_CONFIDENCE = 0.9;

/** True when `others` take up more than half of the time of `word`. */
function isCovered(word: RecognizedWord, others: RecognizedWord[]): boolean {
  const seconds = sumBy(others, ({ start, end }) => Math.max(0, Math.min(end, word.end) - Math.max(start, word.start)));
  return seconds > (word.end - word.start) / 2;
}

export function isReliableWord({ conf }: RecognizedWord): boolean {
  return conf >= MIN_OPEN_CONFIDENCE;
}

/**
 * Combines decodings by time. In order of precedence: the words of the amounts, the reliable words of the open
 * decoding, the reliable words of the biased decoding, then the remaining words of the open decoding.
 */
export function mergeDecodings(
  amountWords: RecognizedWord[],
  openWords: RecognizedWord[],
  biasedWords: RecognizedWord[],
): RecognizedWord[] {
  const layers = [
    openWords.filter(isReliableWord),
    biasedWords.filter(({ word, conf }) => word !== UNKNOWN_WORD && conf >= MIN_BIASED_CONFIDENCE),
    openWords,
  ];
  const words = layers.reduce(
    (kept, layer) => [...kept, ...layer.filter((word) => !isCovered(word, kept))],
    amountWords,
  );
  return sortBy(words, ['start']);
}
