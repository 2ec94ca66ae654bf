import { maxBy, median, sortBy } from 'es-toolkit';

import { countMatches, isMajority } from '../majority';
import { findSummaryLabel } from '../table/summary-label';
import { hasLabel, isDateTitle, isMoneyTitle, readTitle } from '../vocabulary';
import { type Cell, type CellLine, listTexts, measureOverlap, type Span } from './cell-line';
import { alignWithTitles, type Cluster, clusterCells } from './cluster-cells';
import type { Block } from './find-blocks';
import { isCurrencyTitle } from './read-header';

/** A `rowDate` starts a row; a `date` is a second one, such as the value date. */
export type PageColumn = Span & { title: string; kind: 'rowDate' | 'date' | 'amount' | 'balance' | 'text' };

/** Numbers are part of the descriptions when text runs across their position in more than this share of the rows. */
const MAX_CROSSING_SHARE = 0.3;

function listCells(lines: CellLine[], kind: Cell['kind']): Cell[] {
  return lines.flatMap(({ cells }) => cells.filter((cell) => cell.kind === kind));
}

function hasCell({ cells }: CellLine, kind: Cell['kind'], span?: Span): boolean {
  return cells.some((cell) => cell.kind === kind && (!span || measureOverlap(cell, span) > 0));
}

function findDateColumns({ titles, lines }: Block, textHeight: number): PageColumn[] {
  const dateTitles = titles.filter(({ text }) => isDateTitle(readTitle(text)));
  const clusters = clusterCells(listCells(lines, 'date'));
  const alignment = alignWithTitles(clusters, dateTitles, textHeight);
  const candidates = alignment.size > 0 ? [...alignment.keys()] : clusters;
  const amountLines = lines.filter((line) => hasCell(line, 'amount'));
  const main = maxBy(
    candidates,
    (cluster) => cluster.cells.length + 2 * countMatches(amountLines, (line) => hasCell(line, 'date', cluster)),
  );
  return candidates
    .filter(({ cells }) => cells.length * 3 > (main?.cells.length ?? 0))
    .map((cluster) => ({
      left: cluster.left,
      right: cluster.right,
      title: alignment.get(cluster)?.text ?? '',
      kind: cluster === main ? 'rowDate' : 'date',
    }));
}

/** Returns the lines that can be transactions: the dated ones, and the undated ones that follow them without a total. */
function listRowLines(lines: CellLine[], dateColumn: Span): CellLine[] {
  let rowPageIndex = -1;
  return lines.filter((line) => {
    if (hasCell(line, 'date', dateColumn)) {
      rowPageIndex = line.pageIndex;
    } else if (hasCell(line, 'amount') && findSummaryLabel(listTexts(line).join(' '))) {
      rowPageIndex = -1;
    }
    return line.pageIndex === rowPageIndex && hasCell(line, 'amount');
  });
}

function holdsMoney({ cells }: Cluster): boolean {
  return isMajority(cells, ({ text }) => /\D/.test(text)) || cells.some(({ text }) => /\d[.,]\d{3}/.test(text));
}

function isAmountTitle(text: string): boolean {
  const title = readTitle(text);
  const namesMoney = isMoneyTitle(title) || hasLabel(title, 'fee', 'tax') || isCurrencyTitle(text);
  return namesMoney && (title.isExact || !hasLabel(title, 'type'));
}

/** Returns the clusters of numbers, without those that are part of the descriptions. */
function findNumberClusters(rowLines: CellLine[]): Cluster[] {
  return clusterCells(listCells(rowLines, 'amount')).filter((cluster) => {
    const crossingCount = countMatches(rowLines, (line) => hasCell(line, 'text', cluster));
    return cluster.cells.length > crossingCount || crossingCount <= MAX_CROSSING_SHARE * rowLines.length;
  });
}

function findAmountColumns(titles: Cell[], rowLines: CellLine[], textHeight: number): PageColumn[] {
  const clusters = findNumberClusters(rowLines);
  const alignment = new Map(
    [...alignWithTitles(clusters, titles, textHeight)].filter(([, { text }]) => isAmountTitle(text)),
  );
  const untitledClusters = clusters.filter((cluster) => !alignment.has(cluster) && holdsMoney(cluster));
  const columns = [...alignment].map(([cluster, title]): PageColumn => {
    // One title can span two positions, such as withdrawals on its left and deposits on its right.
    const parts = [cluster, ...untitledClusters.filter((other) => measureOverlap(other, title) > 0)];
    return {
      left: Math.min(...parts.map(({ left }) => left)),
      right: Math.max(...parts.map(({ right }) => right)),
      title: title.text,
      kind: hasLabel(readTitle(title.text), 'balance') ? 'balance' : 'amount',
    };
  });
  if (columns.some(({ kind }) => kind === 'amount')) {
    return columns;
  }
  return [
    ...columns,
    ...untitledClusters.map(({ left, right }): PageColumn => ({ left, right, title: '', kind: 'amount' })),
  ];
}

/** Locates the columns of a block from its aligned dates and amounts and from its titles. Empty when it is no table. */
export function findColumns(block: Block): PageColumn[] {
  const textHeight = median(block.lines.map((line) => line.textHeight));
  const dateColumns = findDateColumns(block, textHeight);
  const rowDateColumn = dateColumns.find(({ kind }) => kind === 'rowDate');
  if (!rowDateColumn) {
    return [];
  }
  const listUnusedTitles = (columns: PageColumn[]): Cell[] =>
    block.titles.filter(({ text }) => !columns.some(({ title }) => title === text));
  const amountColumns = findAmountColumns(
    listUnusedTitles(dateColumns),
    listRowLines(block.lines, rowDateColumn),
    textHeight,
  );
  if (!amountColumns.some(({ kind }) => kind === 'amount')) {
    return [];
  }
  const otherColumns = listUnusedTitles([...dateColumns, ...amountColumns]).map(({ text, left, right }): PageColumn => {
    const title = readTitle(text);
    // A money column without a transaction can still hold a balance brought forward.
    return {
      left,
      right,
      title: text,
      kind: title.isExact && isMoneyTitle(title) && !hasLabel(title, 'type') ? 'amount' : 'text',
    };
  });
  const isDescribed = otherColumns.some(
    ({ kind, title }) => kind === 'text' && !(isDateTitle(readTitle(title)) && readTitle(title).isExact),
  );
  const descriptionColumns: PageColumn[] = isDescribed
    ? []
    : [{ left: rowDateColumn.right, right: rowDateColumn.right, title: '', kind: 'text' }];
  return sortBy([...dateColumns, ...amountColumns, ...otherColumns, ...descriptionColumns], ['left']);
}
