import { createCsvWriter, type CsvWriterOptions, type Transaction } from '@expense-tracker/domain';
import { chunk, delay } from 'es-toolkit';

const ROWS_PER_CHUNK = 1000;

/** Yields to the event loop between chunks, so that the screen responds while a long history is formatted. */
export async function formatCsv(transactions: readonly Transaction[], options: CsvWriterOptions): Promise<string> {
  const { header, formatRow } = createCsvWriter(options);
  const parts = [header];
  for (const rows of chunk(transactions, ROWS_PER_CHUNK)) {
    await delay(0);
    parts.push(rows.map(formatRow).join(''));
  }
  return parts.join('');
}
