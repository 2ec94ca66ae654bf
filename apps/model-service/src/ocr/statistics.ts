export function calculateSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns 0 for no values. */
export function calculateMean(values: number[]): number {
  return calculateSum(values) / Math.max(1, values.length);
}

/** Returns the upper median, or 0 for no values. */
export function calculateMedian(values: number[]): number {
  return values.toSorted((first, second) => first - second)[Math.floor(values.length / 2)] ?? 0;
}

export function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.max(minimum, Math.min(maximum, value));
}

/** Returns at most `sampleSize` items at equal distances. */
export function sampleEvenly<Item>(items: Item[], sampleSize: number): Item[] {
  return items.filter((_, index) => (index * sampleSize) % items.length < sampleSize);
}
