import { isEqual, orderBy, sumBy } from 'es-toolkit';

import { hasOverlap } from '../readers/text-span';
import type { SpokenToken } from './spoken-tokens';

// A phrase list turns any speech into its own words, so replacing words of the open decoding takes several votes.
const MIN_SUPPORT = 2;
const MIN_SUPPORT_AGAINST_CERTAIN_WORDS = 3;
const PARTIAL_SUPPORT = 0.5;
const CERTAIN_WORD_CONFIDENCE = 0.95;

function listAmounts(tokens: SpokenToken[]): SpokenToken[] {
  return tokens.filter(({ number }) => number);
}

function getValueAndCurrency({ number }: SpokenToken): { value?: string; currency?: string } {
  return { value: number?.value.toFixed(), currency: number?.currencies?.[0] };
}

export function haveSameAmounts(first: SpokenToken[], second: SpokenToken[]): boolean {
  return isEqual(listAmounts(first).map(getValueAndCurrency), listAmounts(second).map(getValueAndCurrency));
}

/** Misheard speech often gives a number without a currency, or two numbers in a row, so these count less. */
function calculateSupport(amount: SpokenToken, allAmounts: SpokenToken[]): number {
  const { value, currency } = getValueAndCurrency(amount);
  const isWellFormed = currency !== undefined && !amount.number?.isAmbiguous;
  const readings = allAmounts.filter((other) => hasOverlap(amount, other)).map(getValueAndCurrency);
  return sumBy(
    readings.filter((reading) => reading.value === value),
    (reading) => (isWellFormed && reading.currency === currency ? 1 : PARTIAL_SUPPORT),
  );
}

function getMinSupport(amount: SpokenToken, openTokens: SpokenToken[]): number {
  const isReplaceable = openTokens.some(
    (token) =>
      hasOverlap(token, amount) &&
      (token.number !== undefined || token.words.some(({ conf }) => conf < CERTAIN_WORD_CONFIDENCE)),
  );
  return isReplaceable ? MIN_SUPPORT : MIN_SUPPORT_AGAINST_CERTAIN_WORDS;
}

/** Returns, for each time at which a number was heard, the reading that most decodings support. */
export function voteOnAmounts(openTokens: SpokenToken[], biasedDecodings: SpokenToken[][]): SpokenToken[] {
  const [openAmounts, biasedAmounts] = [listAmounts(openTokens), biasedDecodings.flatMap(listAmounts)];
  const getSupport = (amount: SpokenToken): number => calculateSupport(amount, [...openAmounts, ...biasedAmounts]);
  const alternatives = biasedAmounts.filter((amount) => getSupport(amount) >= getMinSupport(amount, openTokens));
  const selectedAmounts: SpokenToken[] = [];
  for (const amount of orderBy([...openAmounts, ...alternatives], [getSupport], ['desc'])) {
    if (!selectedAmounts.some((selected) => hasOverlap(selected, amount))) {
      selectedAmounts.push(amount);
    }
  }
  return selectedAmounts;
}
