import type { ExtractionContext } from '@expense-tracker/domain';
import { orderBy, sumBy } from 'es-toolkit';

import { hasOverlap } from '../readers/text-span';
import { tokenizeMessage } from '../sentence/tokens/tokenize';
import type { RecognizedWord } from './vosk';

/** A number of one decoding. `start` and `end` are in seconds. */
export type SpokenAmount = {
  value: string;
  currency: string | null;
  isAmbiguous: boolean;
  words: RecognizedWord[];
  start: number;
  end: number;
};

/** Two decodings must agree before they replace words of the open decoding. */
const MIN_SUPPORT = 2;
const PARTIAL_SUPPORT = 0.5;
const CERTAIN_WORD_CONFIDENCE = 0.95;

export function joinWords(words: readonly RecognizedWord[]): string {
  return words.map(({ word }) => word).join(' ');
}

export function findSpokenAmounts(words: RecognizedWord[], context: ExtractionContext): SpokenAmount[] {
  const text = joinWords(words);
  const wordIndexes = words.flatMap(({ word }, index) => Array<number>(word.length + 1).fill(index));
  return tokenizeMessage(text, 'en', context).flatMap(({ number, start, end }) => {
    const amountWords = words.slice(wordIndexes[start], (wordIndexes[end] ?? 0) + 1);
    const [first, last] = [amountWords[0], amountWords.at(-1)];
    if (!number || !first || !last) {
      return [];
    }
    const { value, currencies, isAmbiguous } = number;
    const currency = currencies?.[0] ?? null;
    return { value: value.toFixed(), currency, isAmbiguous, words: amountWords, start: first.start, end: last.end };
  });
}

function isSameAmount(first: SpokenAmount, second: SpokenAmount | undefined): boolean {
  return first.value === second?.value && first.currency === second.currency;
}

export function areSameAmounts(first: SpokenAmount[], second: SpokenAmount[]): boolean {
  return first.length === second.length && first.every((amount, index) => isSameAmount(amount, second[index]));
}

/** A number without a currency is often a fragment of a misheard amount, so it gives less support. */
function calculateSupport(amount: SpokenAmount, allAmounts: SpokenAmount[]): number {
  const matches = allAmounts.filter((other) => hasOverlap(amount, other) && other.value === amount.value);
  return sumBy(matches, (other) => (other.currency && isSameAmount(amount, other) ? 1 : PARTIAL_SUPPORT));
}

/** A phrase list turns any speech into its own words, so its amount needs a number or doubt in the open decoding. */
function isPlausible(amount: SpokenAmount, openWords: RecognizedWord[], openAmounts: SpokenAmount[]): boolean {
  const hasDoubt = openWords.some((word) => hasOverlap(word, amount) && word.conf < CERTAIN_WORD_CONFIDENCE);
  return openAmounts.some((other) => hasOverlap(amount, other)) || (amount.currency !== null && hasDoubt);
}

/** Returns, for each time at which a number was heard, the reading that most decodings support. */
export function voteOnAmounts(
  openWords: RecognizedWord[],
  openAmounts: SpokenAmount[],
  biasedAmounts: SpokenAmount[],
): SpokenAmount[] {
  const getSupport = (amount: SpokenAmount): number => calculateSupport(amount, [...openAmounts, ...biasedAmounts]);
  const challengers = biasedAmounts.filter(
    (amount) => getSupport(amount) >= MIN_SUPPORT && isPlausible(amount, openWords, openAmounts),
  );
  const winners: SpokenAmount[] = [];
  for (const amount of orderBy([...openAmounts, ...challengers], [getSupport], ['desc'])) {
    if (!winners.some((winner) => hasOverlap(winner, amount))) {
      winners.push(amount);
    }
  }
  return winners;
}
