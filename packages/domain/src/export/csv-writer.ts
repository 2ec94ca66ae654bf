import Papa from 'papaparse';

import type { NamedEntity } from '../catalog/name-key';
import { convertAmount } from '../rates/conversion';
import type { Transaction } from '../transactions/transaction';
import { CHARGE_COLUMN_TITLES, formatTagList, FORMULA_PATTERN } from './csv-cells';

export type CsvWriterOptions = {
  homeCurrency: string;
  categories: readonly NamedEntity[];
  tags: readonly NamedEntity[];
  /** Adds the column "Receipt file". Returns null for a transaction without a document. */
  getReceiptFileName?: (transaction: Transaction) => string | null;
};

/** A file is `header` followed by the rows, encoded as UTF-8. Each part ends with its line break. */
export type CsvWriter = { header: string; formatRow: (transaction: Transaction) => string };

type Column = [title: string, getCell: (transaction: Transaction) => string | null | undefined];

// Without it, Excel decodes the file in the system's legacy code page.
const BYTE_ORDER_MARK = '\ufeff';
const LINE_BREAK = '\r\n';

function formatRecord(cells: string[]): string {
  return Papa.unparse([cells], { escapeFormulae: FORMULA_PATTERN }) + LINE_BREAK;
}

/** Converts "1.250000" to "1.25" and "10.000000" to "10". */
function trimTrailingZeros(decimal: string): string {
  return decimal.includes('.') ? decimal.replace(/\.?0+$/, '') : decimal;
}

function createColumns({ homeCurrency, categories, tags, getReceiptFileName }: CsvWriterOptions): Column[] {
  const categoryNames = new Map(categories.map(({ id, name }) => [id, name]));
  const tagNames = new Map(tags.map(({ id, name }) => [id, name]));
  const columns: Column[] = [
    ['Date', ({ date }) => date],
    ['Type', ({ type }) => (type === 'income' ? 'Income' : 'Expense')],
    ['Refund', ({ isRefund }) => (isRefund ? 'Yes' : 'No')],
    ['Merchant', ({ merchant }) => merchant],
    ['Category', ({ categoryId }) => categoryNames.get(categoryId)],
    ['Amount', ({ amount }) => amount],
    ['Currency', ({ currency }) => currency],
    ['Tax', ({ taxAmount }) => taxAmount],
    ['Home amount', ({ amountHome }) => amountHome],
    ['Home currency', () => homeCurrency],
    ['Home tax', ({ taxAmount, rateToHome }) => taxAmount && convertAmount(taxAmount, rateToHome, homeCurrency)],
    ['Exchange rate', ({ rateToHome }) => trimTrailingZeros(rateToHome)],
    [CHARGE_COLUMN_TITLES.chargedAmount, ({ chargedAmount }) => chargedAmount],
    [CHARGE_COLUMN_TITLES.chargedCurrency, ({ chargedCurrency }) => chargedCurrency],
    ['Tags', ({ tagIds }) => formatTagList(tagIds.flatMap((tagId) => tagNames.get(tagId) ?? []))],
    ['Note', ({ note }) => note],
  ];
  return getReceiptFileName ? [...columns, ['Receipt file', getReceiptFileName]] : columns;
}

/** Creates the writer of every CSV export. It formats one row at a time, so that a caller can stream the file. */
export function createCsvWriter(options: CsvWriterOptions): CsvWriter {
  const columns = createColumns(options);
  return {
    header: BYTE_ORDER_MARK + formatRecord(columns.map(([title]) => title)),
    formatRow: (transaction) => formatRecord(columns.map(([, getCell]) => getCell(transaction) ?? '')),
  };
}
