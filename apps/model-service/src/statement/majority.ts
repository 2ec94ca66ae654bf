export function countMatches<Item>(items: readonly Item[], predicate: (item: Item, index: number) => boolean): number {
  return items.filter(predicate).length;
}

/** True when more than half of `items` satisfy `predicate`, so false for an empty list. */
export function isMajority<Item>(items: readonly Item[], predicate: (item: Item, index: number) => boolean): boolean {
  return countMatches(items, predicate) * 2 > items.length;
}

/** Returns the most frequent value; of equally frequent values, the one that occurs first. */
export function findMostFrequent<Value>(values: readonly Value[]): Value | undefined {
  const counts = new Map<Value, number>();
  values.forEach((value) => counts.set(value, (counts.get(value) ?? 0) + 1));
  return [...counts].sort(([, firstCount], [, secondCount]) => secondCount - firstCount)[0]?.[0];
}
