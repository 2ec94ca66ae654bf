import type { ExtractionContext } from '@expense-tracker/domain';

import type { Token } from '../sentence/tokens/token';
import { tokenizeMessage } from '../sentence/tokens/tokenize';
import type { RecognizedWord } from './vosk';

/** A token of one decoding. Its `start` and `end` are in seconds. */
export type SpokenToken = Token & { words: RecognizedWord[] };

export function joinWords(words: readonly RecognizedWord[]): string {
  return words.map(({ word }) => word).join(' ');
}

export function tokenizeSpeech(words: RecognizedWord[], context: ExtractionContext): SpokenToken[] {
  const wordIndexByOffset = words.flatMap(({ word }, index) => Array<number>(word.length + 1).fill(index));
  return tokenizeMessage(joinWords(words), 'en', context).map((token) => {
    const tokenWords = words.slice(wordIndexByOffset[token.start], (wordIndexByOffset[token.end] ?? 0) + 1);
    return { ...token, words: tokenWords, start: tokenWords[0]?.start ?? 0, end: tokenWords.at(-1)?.end ?? 0 };
  });
}
