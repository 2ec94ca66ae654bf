import { ExtractionError, unescapeFormula } from '@expense-tracker/domain';
import { CsvError, type Options, parse } from 'csv-parse/sync';
import { maxBy, sumBy } from 'es-toolkit';

import { readAmountCell } from '../statement/formats/amount-cell';
import { isDateCell } from '../statement/formats/date-cell';
import { countMatches } from '../statement/majority';
import { readTitle } from '../statement/vocabulary';

export type CsvRecord = { cells: string[]; lineNumber: number };

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 16_384;
const MAX_COLUMN_COUNT = 200;
const MAX_CELL_LENGTH = 2000;
const CONTROL_CHARACTER_PATTERN = /(?![\t\n\r])[\p{Cc}\p{Cs}]/gu;
const PARSER_OPTIONS: Options = {
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  skip_empty_lines: true,
  record_delimiter: ['\r\n', '\n', '\r'],
};

/** Removes the two wrappers that keep a cell as text in a spreadsheet: ="0012" and a leading apostrophe. */
function unwrapCell(cell: string): string {
  return unescapeFormula(
    cell
      .slice(0, MAX_CELL_LENGTH)
      .replace(CONTROL_CHARACTER_PATTERN, '')
      .trim()
      .replace(/^="(.*)"$/, '$1'),
  );
}

/** Counts the records that `delimiter` splits into a date and an amount, or into column titles. */
function scoreDelimiter(sample: string, delimiter: string): number {
  const records = parse(sample, { ...PARSER_OPTIONS, delimiter, skip_records_with_error: true });
  return sumBy(records, (record) => {
    const cells = record.map(unwrapCell);
    if (cells.length > 1 && cells.some(isDateCell)) {
      return cells.some((cell) => readAmountCell(cell)) ? 2 : 1;
    }
    return countMatches(cells, (cell) => readTitle(cell).isExact) > 1 ? 2 : 0;
  });
}

/** Returns the first `maxCount` records that are not empty, with trimmed cells. */
export function parseRecords(text: string, maxCount: number): CsvRecord[] {
  const delimiter = maxBy(DELIMITERS, (candidate) => scoreDelimiter(text.slice(0, SAMPLE_LENGTH), candidate));
  const records: CsvRecord[] = [];
  try {
    parse(text, {
      ...PARSER_OPTIONS,
      delimiter,
      skip_records_with_empty_values: true,
      to: maxCount,
      on_record: (record, { lines }) => {
        records.push({ cells: record.slice(0, MAX_COLUMN_COUNT).map(unwrapCell), lineNumber: lines });
        return record;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) {
      throw error;
    }
    const lineNumber = (records.at(-1)?.lineNumber ?? 0) + 1;
    const message = `A quotation mark on line ${lineNumber} is never closed. Correct it or export the file again.`;
    throw new ExtractionError('invalid_file', message);
  }
  return records;
}
