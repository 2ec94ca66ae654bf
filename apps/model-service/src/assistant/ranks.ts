import { hasRole, type Term } from './terms/term';

const ORDINAL_WORDS = ['first', 'second', 'third', 'fourth', 'fifth'];

/** An ordinal that precedes no superlative is an ordinary word: "second hand". */
export function resolveOrdinals(terms: readonly Term[]): Term[] {
  return terms.map((term, index) => {
    const next = terms[index + 1]?.text === 'to' ? terms[index + 2] : terms[index + 1];
    const isRank = hasRole(next, 'largest', 'smallest', 'most', 'least', 'latest', 'earliest');
    return hasRole(term, 'ordinal') && !isRank
      ? { ...term, roles: [], topic: { field: 'keywords', values: [term.text] } }
      : term;
  });
}

/** Returns 2 for "the second largest" and for "the 2nd largest". */
export function findRank(terms: readonly Term[]): number | undefined {
  const ordinal = terms.find((term) => hasRole(term, 'ordinal'));
  return ordinal && (ORDINAL_WORDS.indexOf(ordinal.text) + 1 || Number.parseInt(ordinal.text));
}

/** Returns only the entry at the 1-based `rank`, or the whole `ranking` without one. */
export function selectRanked<Entry>(ranking: Entry[], rank: number | undefined): Entry[] {
  return rank === undefined ? ranking : ranking.slice(rank - 1, rank);
}

/** Returns "second largest" for the `superlative` "largest" and the `rank` 2. */
export function describeRank(superlative: string, rank: number | undefined): string {
  return rank === undefined ? superlative : `${ORDINAL_WORDS[rank - 1] ?? `${rank}th`} ${superlative}`;
}

export function describeMissingRank(entryCount: number): string {
  return `There ${entryCount === 1 ? 'is' : 'are'} only ${entryCount} to rank.`;
}
