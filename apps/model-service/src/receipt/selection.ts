import type { TextSegment } from '../layout/text-page';

/** The value chosen for one field, with the text that it was read from. */
export type Selection<Value> = { value: Value; confidence: number; segments: TextSegment[] };

/** Review highlights `uncertain` and `weak`. */
export const CONFIDENCE = { confirmed: 0.97, likely: 0.85, uncertain: 0.6, weak: 0.3 };

/** Returns the weighted sum of `features`, each of which is a flag or a strength from 0 to 1. */
export function scoreFeatures<Name extends string>(
  features: Record<Name, boolean | number>,
  weights: Record<Name, number>,
): number {
  const names = Object.keys(weights) as Name[];
  return names.reduce((score, name) => score + Number(features[name]) * weights[name], 0);
}

/** Sorts by descending score. Candidates with equal scores keep their order. */
export function rankCandidates<Candidate extends { score: number }>(candidates: Candidate[]): Candidate[] {
  return candidates.toSorted((first, second) => second.score - first.score);
}

/** `Map.groupBy`, which Node 20 lacks. */
export function groupItems<Item>(items: readonly Item[], getKey: (item: Item) => unknown): [Item, ...Item[]][] {
  const groups = new Map<unknown, [Item, ...Item[]]>();
  for (const item of items) {
    const group = groups.get(getKey(item));
    if (group) {
      group.push(item);
    } else {
      groups.set(getKey(item), [item]);
    }
  }
  return [...groups.values()];
}
