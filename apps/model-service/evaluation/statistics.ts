/** Formats the share of true `outcomes`: "75.0% (3/4)". */
export function formatShare(outcomes: readonly boolean[]): string {
  const count = outcomes.filter(Boolean).length;
  return outcomes.length === 0 ? '—' : `${((100 * count) / outcomes.length).toFixed(1)}% (${count}/${outcomes.length})`;
}

export function formatDurations(durationsMs: readonly number[]): string {
  const sorted = durationsMs.toSorted((first, second) => first - second);
  const getPercentile = (share: number): number => Math.round(sorted[Math.ceil(share * sorted.length) - 1] ?? 0);
  return `median ${getPercentile(0.5)} ms, 95th percentile ${getPercentile(0.95)} ms, maximum ${getPercentile(1)} ms`;
}
