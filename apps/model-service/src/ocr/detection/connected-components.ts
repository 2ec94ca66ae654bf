import type { Point } from '../text-region';

/** The detector's output: for each pixel, the probability that it lies in the core of a line of text. */
type ProbabilityMap = { probabilities: Float32Array; width: number };

const MIN_PIXEL_PROBABILITY = 0.4;
const MIN_MEAN_PROBABILITY = 0.55;
const MIN_PIXEL_COUNT = 6;

/** Returns the boundary pixels of each 4-connected component of text pixels. */
export function findComponentOutlines(map: ProbabilityMap): Point[][] {
  const visited = new Uint8Array(map.probabilities.length);
  const outlines: Point[][] = [];
  for (let index = 0; index < visited.length; index++) {
    const outline = !visited[index] && isTextPixel(map, index) ? fillComponent(map, index, visited) : null;
    if (outline) {
      outlines.push(outline);
    }
  }
  return outlines;
}

/** Marks the component of `seedIndex` as visited. Returns its outline, or null when it is too small or improbable. */
function fillComponent(map: ProbabilityMap, seedIndex: number, visited: Uint8Array): Point[] | null {
  const { probabilities, width } = map;
  const queue = [seedIndex];
  const outline: Point[] = [];
  let probabilitySum = 0;
  visited[seedIndex] = 1;
  for (const index of queue) {
    const x = index % width;
    let isBoundary = false;
    for (const neighbor of [index - width, index + width, x > 0 ? index - 1 : -1, x < width - 1 ? index + 1 : -1]) {
      if (!isTextPixel(map, neighbor)) {
        isBoundary = true;
      } else if (!visited[neighbor]) {
        visited[neighbor] = 1;
        queue.push(neighbor);
      }
    }
    if (isBoundary) {
      outline.push({ x, y: Math.floor(index / width) });
    }
    probabilitySum += probabilities[index] ?? 0;
  }
  return queue.length >= MIN_PIXEL_COUNT && probabilitySum / queue.length >= MIN_MEAN_PROBABILITY ? outline : null;
}

function isTextPixel({ probabilities }: ProbabilityMap, index: number): boolean {
  return index >= 0 && (probabilities[index] ?? 0) >= MIN_PIXEL_PROBABILITY;
}
