import { takeWhile } from 'es-toolkit';

import type { TitleLabel } from '../../lexicon/statement/statement-lexicon';
import { findLabelCurrencies } from '../formats/document-locale';
import { countMatches } from '../majority';
import { findTitleWords, hasLabel, isDateTitle, isMoneyTitle, readTitle } from '../vocabulary';
import { type Cell, type CellLine, joinCells, measureLineGap, measureOverlap, sliceCell } from './cell-line';

const MAX_TITLE_LENGTH = 50;
const MIN_EXACT_TITLE_COUNT = 3;
const MAX_HEADER_LINE_COUNT = 4;
const MAX_HEADER_LINE_GAP = 0.9;

// Titles that are neighbours, and never the words of one title.
const ADJACENT_TITLES: [TitleLabel, TitleLabel][] = [
  ['date', 'description'],
  ['valueDate', 'description'],
  ['description', 'debit'],
  ['description', 'credit'],
  ['description', 'amount'],
  ['debit', 'credit'],
  ['credit', 'debit'],
  ['debit', 'balance'],
  ['credit', 'balance'],
  ['amount', 'balance'],
];

function splitAdjacentTitles(cell: Cell): Cell[] {
  const words = findTitleWords(cell.text);
  const second = words.find((word, index) => {
    const first = words[index - 1];
    return (
      first &&
      cell.text.slice(first.end, word.start) === ' ' &&
      ADJACENT_TITLES.some(([left, right]) => first.labels.includes(left) && word.labels.includes(right))
    );
  });
  return second
    ? [
        sliceCell(cell, 0, second.start - 1, 'text'),
        ...splitAdjacentTitles(sliceCell(cell, second.start, cell.text.length, 'text')),
      ]
    : [cell];
}

export function isCurrencyTitle(text: string): boolean {
  return text.length <= '(in EUR)'.length && findLabelCurrencies(text).length > 0;
}

function canBeTitle({ kind, text }: Cell): boolean {
  return kind === 'text' && text.length <= MAX_TITLE_LENGTH && !/\d{2}|: ?\S/.test(text);
}

/** Removes the text that is printed to the right of an unmistakable header. */
function removeSidebar(line: CellLine): CellLine {
  const cells = takeWhile(line.cells, canBeTitle);
  const hasSidebar = cells.length >= MIN_EXACT_TITLE_COUNT && cells.length < line.cells.length;
  return hasSidebar && countMatches(cells, ({ text }) => readTitle(text).isExact) >= MIN_EXACT_TITLE_COUNT
    ? { ...line, cells }
    : line;
}

function isTitleLine({ cells }: CellLine): boolean {
  if (!cells.every(canBeTitle)) {
    return false;
  }
  const texts = cells.flatMap(splitAdjacentTitles).map(({ text }) => text);
  if (texts.length > 1) {
    return countMatches(texts, (text) => readTitle(text).labels.size > 0 || isCurrencyTitle(text)) * 2 >= texts.length;
  }
  // Any other single title is a heading: "Deposits".
  const [text = ''] = texts;
  const title = readTitle(text);
  return (
    isCurrencyTitle(text) ||
    (text.split(' ').length <= 2 && isDateTitle(title)) ||
    (title.isExact && hasLabel(title, 'amount', 'balance'))
  );
}

/** Joins the words that are stacked in one column of a header. A word above two titles belongs to both. */
function stackTitles(lines: CellLine[]): Cell[] {
  let titles: Cell[] = [];
  for (const line of lines) {
    const cells = line.cells.flatMap(splitAdjacentTitles);
    const stacked = cells.map((cell) => {
      const upper = titles.find((title) => measureOverlap(title, cell) > 0);
      if (!upper) {
        return cell;
      }
      const isShared = countMatches(cells, (other) => measureOverlap(upper, other) > 0) > 1;
      return isShared ? { ...cell, text: `${upper.text} ${cell.text}` } : joinCells(upper, cell, 'text');
    });
    titles = [...titles.filter((title) => cells.every((cell) => measureOverlap(title, cell) <= 0)), ...stacked];
  }
  return titles.sort((first, second) => first.left - second.left);
}

function isTransactionHeader(cells: Cell[]): boolean {
  const titles = cells.map(({ text }) => readTitle(text));
  const isDescribed = titles.some((title) => hasLabel(title, 'description', 'merchant'));
  const hasDate = titles.some(isDateTitle);
  const hasMoney = titles.some((title) => isMoneyTitle(title) && !isDateTitle(title));
  const isSummary = titles.some((title) => hasLabel(title, 'summary')) && !(isDescribed && hasDate);
  return (
    titles.length > 1 &&
    !isSummary &&
    (hasDate ? hasMoney || (isDescribed && titles.length > 2) : hasMoney && isDescribed)
  );
}

/** Returns the titles of the header that starts at `lines[start]`, or null when none does. */
export function readHeader(lines: CellLine[], start: number): { titles: Cell[]; lineCount: number } | null {
  const headerLines: CellLine[] = [];
  for (const printedLine of lines.slice(start, start + MAX_HEADER_LINE_COUNT)) {
    const line = removeSidebar(printedLine);
    const previous = headerLines.at(-1);
    if (!isTitleLine(line) || (previous && measureLineGap(previous, line) > MAX_HEADER_LINE_GAP)) {
      break;
    }
    headerLines.push(line);
  }
  const titles = stackTitles(headerLines);
  return isTransactionHeader(titles) ? { titles, lineCount: headerLines.length } : null;
}
