import { maxBy, median, sortBy } from 'es-toolkit';

import { type Cell, measureOverlap, type Span } from './cell-line';

/** Cells that are printed under each other. The span is that of a typical member. */
export type Cluster = Span & { cells: Cell[] };

type Alignment = { score: number; pairs: [Cluster, Cell][] };

/** A column lies within this many text heights of its title. */
const MAX_TITLE_DISTANCE = 12;

/**
 * Groups cells into columns, from left to right. Whatever its alignment, every cell of a column overlaps the narrowest
 * one, so a wide cell cannot chain two columns together.
 */
export function clusterCells(cells: Cell[]): Cluster[] {
  const groups: { narrowest: Cell; cells: Cell[] }[] = [];
  for (const cell of sortBy(cells, [({ left, right }) => right - left])) {
    const group = maxBy(
      groups.filter(({ narrowest }) => measureOverlap(narrowest, cell) > 0),
      (candidate) => candidate.cells.length,
    );
    if (group) {
      group.cells.push(cell);
    } else {
      groups.push({ narrowest: cell, cells: [cell] });
    }
  }
  const clusters = groups.map((group) => ({
    left: median(group.cells.map(({ left }) => left)),
    right: median(group.cells.map(({ right }) => right)),
    cells: group.cells,
  }));
  return sortBy(clusters, ['left']);
}

function scorePair(cluster: Cluster, title: Cell, textHeight: number): number {
  const [leftOffset, rightOffset] = [cluster.left - title.left, cluster.right - title.right];
  const distance = Math.min(Math.abs(leftOffset), Math.abs(rightOffset), Math.abs(leftOffset + rightOffset) / 2);
  const closeness = 1 - distance / (MAX_TITLE_DISTANCE * textHeight);
  // Right-aligned numbers often lie beyond a left-aligned title, but hardly ever before their title.
  const sideFactor = cluster.right <= title.left ? 0.3 : 1;
  return closeness * sideFactor * (1 + Math.log10(cluster.cells.length));
}

/** Pairs clusters with titles so that both keep their order and the pairs are as close as possible. */
export function alignWithTitles(clusters: Cluster[], titles: Cell[], textHeight: number): Map<Cluster, Cell> {
  const empty: Alignment = { score: 0, pairs: [] };
  // alignments[index] is the best alignment of the clusters so far with the titles up to that index.
  let alignments: Alignment[] = [];
  for (const cluster of clusters) {
    const extended: Alignment[] = [];
    for (const [index, title] of titles.entries()) {
      const { score, pairs } = alignments[index - 1] ?? empty;
      const paired: Alignment = {
        score: score + scorePair(cluster, title, textHeight),
        pairs: [...pairs, [cluster, title]],
      };
      extended.push(
        maxBy([alignments[index] ?? empty, extended[index - 1] ?? empty, paired], (option) => option.score),
      );
    }
    alignments = extended;
  }
  return new Map(alignments.at(-1)?.pairs);
}
