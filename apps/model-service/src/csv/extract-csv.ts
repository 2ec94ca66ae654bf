import {
  BYTES_PER_MEGABYTE,
  type ExtractionContext,
  ExtractionError,
  type ExtractionOptions,
  type ExtractionResult,
  MAX_CSV_BYTES,
  MAX_CSV_ROWS,
} from '@expense-tracker/domain';
import chardet from 'chardet';
import iconv from 'iconv-lite';

import { interpretStatement } from '../statement/interpret-statement';
import { readTables } from '../statement/table/transaction-rows';
import { parseRecords } from './parse-records';
import { splitTables } from './split-tables';

/** Leaves room for the titles, headers and totals around MAX_CSV_ROWS transactions. */
const MAX_RECORD_COUNT = MAX_CSV_ROWS + 1000;

/** Workbooks, archives and images have a zero byte within this many. */
const FILE_SIGNATURE_LENGTH = 16;

/** Detection takes seconds on a large file, so it reads only this far to each side of the first non-ASCII byte. */
const ENCODING_SAMPLE_BYTES = 65_536;

const TOO_LARGE_MESSAGE = `This file is larger than the limit of ${MAX_CSV_BYTES / BYTES_PER_MEGABYTE} MB.`;
const TOO_MANY_ROWS_MESSAGE = `This file has more than ${MAX_CSV_ROWS.toLocaleString('en')} rows. Export a shorter period.`;
const NOT_TEXT_MESSAGE = "This isn't a CSV file. If it's a spreadsheet, save it as CSV first.";
const NO_TABLE_MESSAGE = 'No transactions found. The file needs a column of dates and a column of amounts.';

function decodeText(bytes: Uint8Array): string {
  const index = bytes.findIndex((byte) => byte > 0x7f);
  const sample = bytes.subarray(Math.max(index - ENCODING_SAMPLE_BYTES, 0), index + ENCODING_SAMPLE_BYTES);
  try {
    return iconv.decode(Buffer.from(bytes), String(chardet.detect(sample)));
  } catch (error) {
    throw new ExtractionError('invalid_file', NOT_TEXT_MESSAGE, { cause: error });
  }
}

/** Reads the CSV export of a bank, another tracker or this app. Every failure is an `ExtractionError`. */
export function extractCsv(
  bytes: Uint8Array,
  context: ExtractionContext,
  options: ExtractionOptions = {},
): ExtractionResult {
  if (bytes.length > MAX_CSV_BYTES) {
    throw new ExtractionError('limit_exceeded', TOO_LARGE_MESSAGE);
  }
  const text = decodeText(bytes);
  if (text.trim() === '') {
    throw new ExtractionError('invalid_file', 'This file is empty.');
  }
  if (text.slice(0, FILE_SIGNATURE_LENGTH).includes('\0') || text.startsWith('%PDF')) {
    throw new ExtractionError('invalid_file', NOT_TEXT_MESSAGE);
  }
  const records = parseRecords(text, MAX_RECORD_COUNT + 1);
  if (records.length > MAX_RECORD_COUNT) {
    throw new ExtractionError('limit_exceeded', TOO_MANY_ROWS_MESSAGE);
  }

  const document = splitTables(records);
  const content = readTables(document, context.timeZone);
  if (content.rows.length > MAX_CSV_ROWS) {
    throw new ExtractionError('limit_exceeded', TOO_MANY_ROWS_MESSAGE);
  }
  const result = interpretStatement(document, content, context, options);
  if (result.drafts.length === 0) {
    throw new ExtractionError('unreadable', NO_TABLE_MESSAGE);
  }
  return result;
}
