import { isCurrencyCode } from '@expense-tracker/domain';

import { isBlankCell, readAmountCell } from '../formats/amount-cell';
import { convertNumericDate, isDateCell } from '../formats/date-cell';
import { findLabelCurrencies } from '../formats/document-locale';
import { countMatches } from '../majority';
import type { StatementTable } from '../statement-document';
import { hasLabel, isDateTitle, isMoneyTitle, readTitle, type Title } from '../vocabulary';

export type Column = {
  index: number;
  title: Title;
  /** The currencies that the title can mean; empty when it names none. */
  currencies: string[];
  content: 'empty' | 'date' | 'number' | 'currency' | 'text';
  /** The cell of every row. */
  cells: string[];
  /** The first cells that are not blank. */
  sample: string[];
};

const SAMPLE_SIZE = 200;
// The share of the sample that must have a content type, with and without a title that announces it.
const MIN_TITLED_SHARE = 0.2;
const MIN_UNTITLED_SHARE = 0.6;

function detectContent(title: Title, sample: string[]): Column['content'] {
  const hasShare = (isTitled: boolean, predicate: (cell: string) => boolean): boolean =>
    countMatches(sample, predicate) >= sample.length * (isTitled ? MIN_TITLED_SHARE : MIN_UNTITLED_SHARE);
  if (sample.length === 0) {
    return 'empty';
  }
  if (title.isExact && hasLabel(title, 'merchant', 'note', 'category', 'tags')) {
    return 'text';
  }
  const announcesDates = isDateTitle(title) && !isMoneyTitle(title) && !hasLabel(title, 'identifier');
  if (hasShare(announcesDates, (cell) => isDateCell(announcesDates ? convertNumericDate(cell, 'UTC') : cell))) {
    // "20260930" is a number under an amount or reference title.
    const isNumber = !isDateTitle(title) && title.labels.size > 0 && sample.every((cell) => /^\d+$/.test(cell));
    return isNumber ? 'number' : 'date';
  }
  if (hasShare(isMoneyTitle(title), (cell) => readAmountCell(cell) !== null)) {
    return 'number';
  }
  return hasShare(false, isCurrencyCode) || hasLabel(title, 'currency') ? 'currency' : 'text';
}

export function profileColumns({ titles, rows }: StatementTable): Column[] {
  return titles.map((text, index) => {
    const title = readTitle(text);
    const cells = rows.map((row) => row.cells[index] ?? '');
    const sample = cells.filter((cell) => !isBlankCell(cell)).slice(0, SAMPLE_SIZE);
    return {
      index,
      title,
      currencies: findLabelCurrencies(text),
      content: detectContent(title, sample),
      cells,
      sample,
    };
  });
}

function rankColumn({ title, content }: Column): number {
  return (content === 'empty' ? 4 : 0) + (hasLabel(title, 'secondary') ? 2 : 0) + (title.isExact ? 0 : 1);
}

/** Orders rivals for one role: "Amount" before "Amount paid" before "Original amount", then the fuller column first. */
export function sortByRank(columns: Column[]): Column[] {
  return columns.toSorted(
    (first, second) => rankColumn(first) - rankColumn(second) || second.sample.length - first.sample.length,
  );
}
