import type { Point } from './text-region';

/** The detector's output: for each pixel, the probability that it lies in the core of a line of text. */
export type ProbabilityMap = { probabilities: Float32Array; width: number; height: number };

const MIN_PIXEL_PROBABILITY = 0.3;
const MIN_MEAN_PROBABILITY = 0.5;
const MIN_PIXEL_COUNT = 8;

/** Returns the boundary pixels of each 4-connected component of text pixels. */
export function findComponentOutlines({ probabilities, width }: ProbabilityMap): Point[][] {
  const isText = (index: number): boolean => (probabilities[index] ?? 0) >= MIN_PIXEL_PROBABILITY;
  const visited = new Uint8Array(probabilities.length);
  const outlines: Point[][] = [];

  for (let seedIndex = 0; seedIndex < probabilities.length; seedIndex++) {
    if (visited[seedIndex] || !isText(seedIndex)) {
      continue;
    }
    visited[seedIndex] = 1;
    const queue = [seedIndex];
    const outline: Point[] = [];
    let probabilitySum = 0;
    for (const index of queue) {
      const x = index % width;
      const neighbors = [index - width, index + width, x > 0 ? index - 1 : -1, x < width - 1 ? index + 1 : -1];
      const textNeighbors = neighbors.filter(isText);
      if (textNeighbors.length < neighbors.length) {
        outline.push({ x, y: Math.floor(index / width) });
      }
      for (const neighbor of textNeighbors) {
        if (!visited[neighbor]) {
          visited[neighbor] = 1;
          queue.push(neighbor);
        }
      }
      probabilitySum += probabilities[index] ?? 0;
    }
    if (queue.length >= MIN_PIXEL_COUNT && probabilitySum / queue.length >= MIN_MEAN_PROBABILITY) {
      outlines.push(outline);
    }
  }
  return outlines;
}
