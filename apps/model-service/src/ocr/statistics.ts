import { sum } from 'es-toolkit';

/** Returns 0 for no values. */
export function calculateMean(values: number[]): number {
  return sum(values) / Math.max(1, values.length);
}

/** Returns the upper median, or 0 for no values. */
export function calculateMedian(values: number[]): number {
  return values.toSorted((first, second) => first - second)[Math.floor(values.length / 2)] ?? 0;
}

/** Returns at most `sampleSize` items at equal distances. */
export function sampleEvenly<Item>(items: Item[], sampleSize: number): Item[] {
  return items.filter((_, index) => (index * sampleSize) % items.length < sampleSize);
}
