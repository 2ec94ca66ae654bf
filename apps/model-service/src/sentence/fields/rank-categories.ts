import { type CategoryKey, DEFAULT_CATEGORIES, type TransactionType } from '@expense-tracker/domain';

import { getGovernor, hasRole, type Token } from '../tokens/token';

export type CategoryVote = {
  key: CategoryKey;
  kind: TransactionType;
  weight: number;
  isStrong: boolean;
  index: number;
};

const WEIGHTS = {
  strongWord: 4,
  brand: 3.2,
  weakWord: 2,
  /** A general retailer sells things of many categories: "printer ink from Amazon" is Office. */
  retailer: 1.8,
};
const FACTORS = {
  /** "lunch at the office" */
  venue: 0.75,
  /** "hotel breakfast" */
  modifier: 0.6,
  /** "got paid", "tip" */
  functionWord: 0.4,
  misspelling: 0.4,
  /** "taxi to the hotel" */
  circumstance: 0.3,
};

const KINDS = new Map(DEFAULT_CATEGORIES.map(({ key, kind }) => [key, kind]));

function isModifier(token: Token | undefined, next: Token | undefined): boolean {
  const [key, nextKey] = [token?.hints[0]?.key, next?.hints[0]?.key];
  return !token?.knownName && nextKey !== undefined && nextKey !== key;
}

function getFactor(tokens: readonly Token[], index: number): number {
  const token = tokens[index];
  // A preposition governs both words of a compound.
  const governor = getGovernor(tokens, tokens[index - 1]?.hints.length ? index - 1 : index);
  // "on the train", but not "on groceries"
  const isSetting = hasRole(governor, 'platform') && hasRole(tokens[index - 1], 'article');
  const conditions: [boolean | undefined, number][] = [
    [hasRole(governor, 'venue', 'location') || hasRole(tokens[index + 1], 'venueSuffix'), FACTORS.venue],
    [hasRole(governor, 'destination', 'companion') || isSetting, FACTORS.circumstance],
    [isModifier(token, tokens[index + 1]), FACTORS.modifier],
    [hasRole(token, 'income', 'tax', 'surcharge', 'unit'), FACTORS.functionWord],
    [token?.isMisspelled, FACTORS.misspelling],
  ];
  return conditions.reduce((product, [applies, factor]) => (applies ? product * factor : product), 1);
}

function listVotes({ hints, knownName }: Token): Pick<CategoryVote, 'key' | 'weight' | 'isStrong'>[] {
  const key = knownName?.categoryKey;
  if (key) {
    return [{ key, isStrong: true, weight: key === 'shopping' ? WEIGHTS.retailer : WEIGHTS.brand }];
  }
  return hints.map((hint) => ({ ...hint, weight: hint.isStrong ? WEIGHTS.strongWord : WEIGHTS.weakWord }));
}

/** Returns the default categories that `tokens` suggest, the most likely first. Of equal votes, the earlier wins. */
export function rankCategories(tokens: readonly Token[]): CategoryVote[] {
  const votes = tokens.flatMap((token, index) =>
    listVotes(token).map((vote) => ({
      ...vote,
      kind: KINDS.get(vote.key) ?? 'expense',
      weight: vote.weight * getFactor(tokens, index),
      index,
    })),
  );
  return votes.sort((first, second) => second.weight - first.weight);
}
