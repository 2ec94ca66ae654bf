import { sortBy, sumBy, uniq } from 'es-toolkit';
import { distance } from 'fastest-levenshtein';

import { hasOverlap } from '../readers/text-span';
import { hasRole } from '../sentence/tokens/token';
import { UNKNOWN_WORD } from './phrase-list';
import { joinWords, type SpokenToken } from './spoken-tokens';
import type { RecognizedWord } from './vosk';

const MIN_RELIABLE_CONFIDENCE = 0.75;
const MAX_NAME_EDIT_SHARE = 0.5;

/** True when `others` take up more than half of the time of `word`. */
function isCovered(word: RecognizedWord, others: RecognizedWord[]): boolean {
  const seconds = sumBy(others, ({ start, end }) => Math.max(0, Math.min(end, word.end) - Math.max(start, word.start)));
  return seconds > (word.end - word.start) / 2;
}

export function isReliableWord({ conf }: RecognizedWord): boolean {
  return conf >= MIN_RELIABLE_CONFIDENCE;
}

/** True for a merchant of the user where the open decoding has similar words: "blue bottle" for "blue model". */
function isMisrecognizedMerchant(token: SpokenToken, openWords: RecognizedWord[]): boolean {
  const openText = joinWords(openWords.filter((word) => isCovered(word, token.words)));
  return token.knownName?.isSaved === true && distance(openText, token.text) <= MAX_NAME_EDIT_SHARE * token.text.length;
}

/** A decoding that loses an amount usually loses the verb before it too: "payday the" for "paid eighty". */
function isVerbOfMissedAmount(
  token: SpokenToken,
  next: SpokenToken | undefined,
  missedAmounts: SpokenToken[],
): boolean {
  return hasRole(token, 'expense') && next !== undefined && missedAmounts.includes(next);
}

/**
 * Combines decodings by time. In order of precedence: the `amounts`, the user's merchants, the reliable words of the
 * open decoding, the reliable words of the biased decoding, then the remaining words of the open decoding.
 */
export function mergeDecodings(
  amounts: SpokenToken[],
  openTokens: SpokenToken[],
  biasedTokens: SpokenToken[],
): RecognizedWord[] {
  const listWords = (tokens: SpokenToken[]): RecognizedWord[] => uniq(tokens.flatMap(({ words }) => words));
  const openWords = listWords(openTokens.filter(({ number }) => !number));
  const biasedWords = listWords(biasedTokens.filter(({ number }) => !number));
  const missedAmounts = amounts.filter(
    (amount) => !openTokens.some((token) => token.number && hasOverlap(token, amount)),
  );
  const corrections = biasedTokens.filter(
    (token, index) =>
      isMisrecognizedMerchant(token, openWords) || isVerbOfMissedAmount(token, biasedTokens[index + 1], missedAmounts),
  );
  const wordListsByPrecedence = [
    listWords(corrections),
    openWords.filter(isReliableWord),
    biasedWords.filter((word) => word.word !== UNKNOWN_WORD && isReliableWord(word)),
    openWords,
  ];
  const mergedWords = listWords(amounts);
  for (const words of wordListsByPrecedence) {
    mergedWords.push(...words.filter((word) => !isCovered(word, mergedWords)));
  }
  return sortBy(mergedWords, ['start']);
}
