import { maxBy } from 'es-toolkit';

import { hasRole, isBareNumber, isContentWord, isPreposition, isSeparator, type Token } from '../tokens/token';

/** A number that may be a price, with the two tokens on each side of it, the nearer first. */
type Candidate = {
  token: Token;
  value: number;
  before: (Token | undefined)[];
  after: (Token | undefined)[];
  clauseIndex: number;
};
/** The adjacent candidates, and the last one of the message. */
type Neighbors = Record<'earlier' | 'later' | 'last', Candidate | undefined>;

const MAX_TYPICAL_COUNT = 12;
const MAX_SMALL_COUNT = 4;

function listCandidates(tokens: readonly Token[]): Candidate[] {
  let clauseIndex = 0;
  return tokens.flatMap((token, index) => {
    clauseIndex += Number(isSeparator(token));
    if (token.usage !== 'price' || !token.number) {
      return [];
    }
    const [before, after] = [
      [tokens[index - 1], tokens[index - 2]],
      [tokens[index + 1], tokens[index + 2]],
    ];
    return { token, value: token.number.value.toNumber(), before, after, clauseIndex };
  });
}

function countsPluralNoun({ value, after: [next] }: Candidate): boolean {
  return value <= MAX_TYPICAL_COUNT && isContentWord(next) && !next?.knownName && /[^su]s$/i.test(next?.text ?? '');
}

/** True for the smaller whole factor of "2 x 4.50", and for the numbers in "3x beer" and "coffee x2". */
function isFactor({ token, value, before: [previous, left], after: [next, right] }: Candidate): boolean {
  if (hasRole(next, 'times')) {
    return right?.number ? !isBareNumber(right) || right.number.value.gte(value) : !hasRole(next, 'venue');
  }
  const isSmaller = left?.number ? !isBareNumber(left) || left.number.value.gt(value) : previous?.end === token.start;
  return hasRole(previous, 'times') && !hasRole(previous, 'venue') && isSmaller;
}

/** True for a count that needs no other number as evidence: "dinner for two", "bought 3 notebooks", "one coffee". */
function isEvidentCount(candidate: Candidate): boolean {
  const { token, value, before, after } = candidate;
  if (hasRole(before[0], 'purpose') && hasRole(before[1], 'meal')) {
    return value <= MAX_SMALL_COUNT;
  }
  if (!token.number?.isSpelledOut) {
    return countsPluralNoun(candidate) && hasRole(before[0], 'expense') && !hasRole(before[0], 'transfer');
  }
  // In Chinese and Japanese, a numeral can start any word.
  const startsWord = after[0]?.start === token.end;
  return countsPluralNoun(candidate) || ((value === 1 || startsWord) && isContentWord(after[0]));
}

/** True for a count or an identifier in view of the other numbers of the message. */
function isProbableCount(candidate: Candidate, { earlier, later, last }: Neighbors): boolean {
  const {
    value,
    before: [previous],
    after: [next],
    clauseIndex,
  } = candidate;
  const sharesClause = [earlier, later].some((other) => other?.clauseIndex === clauseIndex);
  // "table for 6" and "taxi at 11", but not "3 pens for 6"
  const isSmallObject =
    hasRole(previous, 'purpose', 'venue') && value <= MAX_TYPICAL_COUNT && !(earlier && countsPluralNoun(earlier));
  // "room 204", "the 5 best"
  if (
    (sharesClause && (isSmallObject || hasRole(previous, 'label'))) ||
    (hasRole(previous, 'article') && isContentWord(next))
  ) {
    return true;
  }
  // "Capital One"
  if (value === 1 && candidate.token.number?.isSpelledOut) {
    return true;
  }
  if (!later || !isContentWord(next)) {
    return false;
  }
  // "Starbucks 2 lattes 9", but not "burger 9 fries 4" or "coffee 3 groceries 40"
  if (isContentWord(previous) && !isPreposition(previous)) {
    const previousKey = previous?.knownName?.categoryKey ?? previous?.hints[0]?.key;
    const nextKey = next?.hints.find(({ isStrong }) => isStrong)?.key;
    const isSmall = value <= MAX_SMALL_COUNT && later.value > 2 * value;
    return isSmall && countsPluralNoun(candidate) && (!nextKey || !previousKey || nextKey === previousKey);
  }
  // "2 coffees 7", but not "12 lunch 30 gas"
  const pricesComeFirst = isContentWord(last?.after[0]) && !countsPluralNoun(candidate);
  return !pricesComeFirst && (later.clauseIndex === clauseIndex || value <= MAX_TYPICAL_COUNT);
}

/** Marks the prices that are really counts. Only a number without decimals or a currency can be one. */
export function markCounts(tokens: readonly Token[]): Token[] {
  const allCandidates = listCandidates(tokens);
  const candidates = allCandidates.filter(
    (candidate) => !isBareNumber(candidate.token) || !(isFactor(candidate) || isEvidentCount(candidate)),
  );
  const likelyPrices = candidates.filter((candidate, index) => {
    const neighbors = { earlier: candidates[index - 1], later: candidates[index + 1], last: candidates.at(-1) };
    return !isBareNumber(candidate.token) || !isProbableCount(candidate, neighbors);
  });
  // When the numbers exclude each other, the largest is the price.
  const prices = likelyPrices.length > 0 ? likelyPrices : [maxBy(candidates, ({ value }) => value)];
  const priceTokens = new Set(prices.map((candidate) => candidate?.token));
  return tokens.map((token) =>
    token.usage === 'price' && !priceTokens.has(token) ? { ...token, usage: 'count' } : token,
  );
}
