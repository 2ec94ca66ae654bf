import { readAmountCell } from '../statement/formats/amount-cell';
import { isDateCell } from '../statement/formats/date-cell';
import { findMostFrequent } from '../statement/majority';
import type { StatementDocument, StatementTable, TableRow, TextCells } from '../statement/statement-document';
import { hasLabel, isDateTitle, isMoneyTitle, listPhraseLabels, readTitle } from '../statement/vocabulary';
import type { CsvRecord } from './parse-records';

/** A header, or the first row of a file without one, lies within this many records. */
const MAX_PREAMBLE_RECORD_COUNT = 100;
const NUMBER_PATTERN = /^\P{L}*\p{Nd}\P{L}*$|\p{Nd}[.,/-]\p{Nd}/u;

function listFilledCells({ cells }: CsvRecord): TextCells {
  return cells.filter((cell) => cell !== '');
}

function hasNumber({ cells }: CsvRecord): boolean {
  return cells.some((cell) => NUMBER_PATTERN.test(cell.slice(0, 40)));
}

/** The header of a summary can also name a date and an amount, but it has an opening balance or a due date. */
function isHeader(record: CsvRecord): boolean {
  if (hasNumber(record)) {
    return false;
  }
  const titles = record.cells.map(readTitle);
  const dateTitle = titles.find(isDateTitle);
  const isDescribed = titles.some((title) => title.isExact && hasLabel(title, 'description', 'note', 'category'));
  const isSummary =
    !isDescribed &&
    (titles.some((title) => hasLabel(title, 'summary')) || listPhraseLabels(record.cells.join('\n')).has('opening'));
  return (
    dateTitle !== undefined &&
    !isSummary &&
    (isDescribed || titles.some((title) => title !== dateTitle && isMoneyTitle(title)))
  );
}

function isTransaction({ cells }: CsvRecord): boolean {
  const dateIndex = cells.findIndex(isDateCell);
  return dateIndex >= 0 && cells.some((cell, index) => index !== dateIndex && readAmountCell(cell) !== null);
}

function buildTable(header: string[], records: CsvRecord[], preamble: TextCells[]): StatementTable {
  const typicalCellCount = findMostFrequent(
    [header, ...records.map(({ cells }) => cells)].map(({ length }) => length).filter((length) => length > 1),
  );
  const columnCount = Math.max(header.length, typicalCellCount ?? 0);
  const rows: TableRow[] = [];
  let captions = [...preamble];
  for (const record of records) {
    const { cells, lineNumber } = record;
    if (listFilledCells(record).length === 1) {
      captions.push(listFilledCells(record));
    } else {
      // A delimiter inside an unquoted cell shifts the numbers after it beyond the last column.
      const isMisaligned = cells.slice(columnCount).some((cell) => /\d/.test(cell));
      rows.push({ cells, location: `line ${lineNumber}`, captions, isMisaligned });
      captions = [];
    }
  }
  return { titles: Array.from({ length: columnCount }, (_, index) => header[index] ?? ''), rows };
}

/** Without a known header, the table starts at the first transaction of the usual width, or at the titles above it. */
function findTableStart(records: CsvRecord[]): number {
  const transactions = records.slice(0, MAX_PREAMBLE_RECORD_COUNT).filter(isTransaction);
  const cellCount = findMostFrequent(transactions.map(({ cells }) => cells.length)) ?? 0;
  const first = transactions.find(({ cells }) => cells.length >= Math.min(cellCount, 3));
  if (!first) {
    return records.length;
  }
  const index = records.indexOf(first);
  const previous = records[index - 1];
  return previous && !hasNumber(previous) && listFilledCells(previous).length > 1 ? index - 1 : index;
}

/** Splits the records of a file into its tables, each under its own header, and the lines around them. */
export function splitTables(records: CsvRecord[]): StatementDocument {
  const headerIndex = records.slice(0, MAX_PREAMBLE_RECORD_COUNT).findIndex(isHeader);
  const startIndex = headerIndex >= 0 ? headerIndex : findTableStart(records);
  const preamble = records.slice(0, Math.min(startIndex, MAX_PREAMBLE_RECORD_COUNT)).map(listFilledCells);

  const blocks: { header: string[]; records: CsvRecord[] }[] = [];
  for (const record of records.slice(startIndex)) {
    const block = blocks.at(-1);
    if (!block) {
      blocks.push(hasNumber(record) ? { header: [], records: [record] } : { header: record.cells, records: [] });
    } else if (!isHeader(record)) {
      block.records.push(record);
    } else if (block.header.join() !== record.cells.join()) {
      // The same header again, as on each page of a report, continues its table.
      blocks.push({ header: record.cells, records: [] });
    }
  }
  const remarks = blocks.flatMap((block) => block.records.map(listFilledCells)).filter(({ length }) => length === 1);
  return {
    source: 'csv',
    tables: blocks.map((block, index) => buildTable(block.header, block.records, index === 0 ? preamble : [])),
    textLines: [...preamble, ...remarks],
  };
}
