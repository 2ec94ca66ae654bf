import { groupBy, mapValues } from 'es-toolkit';

import { formatDurations, formatShare } from './statistics';

/** Scores each of `labels` with `isRight`, then prints the accuracy by language and the timing. */
export function evaluateMessages<Label extends { language: string }>(
  labels: Label[],
  criterion: string,
  isRight: (label: Label) => boolean,
): void {
  const results = labels.map((label) => {
    const startTime = performance.now();
    return { language: label.language, outcome: isRight(label), durationMs: performance.now() - startTime };
  });
  const groups = { all: results, ...groupBy(results, ({ language }) => language) };
  console.table(mapValues(groups, (group) => ({ [criterion]: formatShare(group.map(({ outcome }) => outcome)) })));
  console.log(`Time for each message: ${formatDurations(results.map(({ durationMs }) => durationMs))}`);
}
