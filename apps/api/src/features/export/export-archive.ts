import { Readable } from 'node:stream';

import { createCsvWriter, type Transaction } from '@expense-tracker/domain';
import { makeZip } from 'client-zip';
import { chunk, sumBy } from 'es-toolkit';

import { runAsUser, type UserScope } from '../../database/scope';
import type { Dependencies } from '../../dependencies';
import { listCategories } from '../categories/category-repository';
import { getProfile } from '../profile/profile-repository';
import { listTags } from '../tags/tag-repository';
import { findTransactions } from '../transactions/transaction-queries';
import type { ExportManifest } from './export-queries';
import { createReceiptPathGenerator } from './receipt-paths';

type ArchiveDependencies = Pick<Dependencies, 'attachmentStorage' | 'database' | 'logger'>;

type ArchiveEntry = { name: string; input: Buffer } | { name: string; input: AsyncIterable<string> };

/** The text of the column "Receipt file", by attachment id. */
type ReceiptCells = Map<Transaction['attachmentId'], string>;

const CSV_FILE_NAME = 'transactions.csv';
const MISSING_FILE_CELL = 'File missing';
const CSV_PAGE_ROWS = 500;
const TYPICAL_CSV_ROW_BYTES = 100;

export function estimateArchiveBytes({ receipts, transactionIds }: ExportManifest): number {
  return sumBy(receipts, ({ sizeBytes }) => sizeBytes) + transactionIds.length * TYPICAL_CSV_ROW_BYTES;
}

/** Returns null for a missing file. Any other error aborts the export, because a retry may succeed. */
async function readReceipt(
  { attachmentStorage, logger }: ArchiveDependencies,
  storageKey: string,
): Promise<Buffer | null> {
  try {
    return await attachmentStorage.readFile(storageKey);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ENOENT') {
      throw error;
    }
    logger.warn('Export skipped an attachment whose file is missing');
    return null;
  }
}

/** Reads the home currency and names from the same snapshot as the rows, because they can change between pages. */
async function formatCsvPage(
  scope: UserScope,
  ids: string[],
  receiptCells: ReceiptCells,
): Promise<{ header: string; rows: string }> {
  const { homeCurrency } = await getProfile(scope);
  const { header, formatRow } = createCsvWriter({
    homeCurrency,
    categories: await listCategories(scope),
    tags: await listTags(scope),
    getReceiptFileName: ({ attachmentId }) => receiptCells.get(attachmentId) ?? null,
  });
  const transactions = await findTransactions(scope, ids);
  const rowsById = new Map(transactions.map((transaction) => [transaction.id, formatRow(transaction)]));
  return { header, rows: ids.map((id) => rowsById.get(id) ?? '').join('') };
}

/** Each page has its own SQL transaction, so that a slow download holds no database connection. */
async function* generateCsv(
  { database }: ArchiveDependencies,
  userId: string,
  transactionIds: string[],
  receiptCells: ReceiptCells,
): AsyncGenerator<string> {
  const [firstIds = [], ...remainingPages] = chunk(transactionIds, CSV_PAGE_ROWS);
  const firstPage = await runAsUser(database, userId, (scope) => formatCsvPage(scope, firstIds, receiptCells));
  yield firstPage.header + firstPage.rows;

  for (const ids of remainingPages) {
    const { rows } = await runAsUser(database, userId, (scope) => formatCsvPage(scope, ids, receiptCells));
    // A page is empty when its rows were deleted meanwhile. client-zip would end the file at an empty string.
    if (rows !== '') {
      yield rows;
    }
  }
}

/** The CSV comes last, so that it refers only to files that the archive really contains. */
async function* generateEntries(
  dependencies: ArchiveDependencies,
  userId: string,
  { receipts, transactionIds }: ExportManifest,
): AsyncGenerator<ArchiveEntry> {
  const generatePath = createReceiptPathGenerator();
  const receiptCells: ReceiptCells = new Map();
  for (const receipt of receipts) {
    const bytes = await readReceipt(dependencies, receipt.storageKey);
    if (bytes === null) {
      receiptCells.set(receipt.id, MISSING_FILE_CELL);
    } else {
      const path = generatePath(receipt);
      receiptCells.set(receipt.id, path);
      yield { name: path, input: bytes };
    }
  }
  yield { name: CSV_FILE_NAME, input: generateCsv(dependencies, userId, transactionIds, receiptCells) };
}

/** Streams a ZIP. A file or a page of rows is read only when the consumer has taken the previous one. */
export function createArchiveStream(
  dependencies: ArchiveDependencies,
  userId: string,
  manifest: ExportManifest,
): Readable {
  return Readable.from(makeZip(generateEntries(dependencies, userId, manifest)), { objectMode: false });
}
