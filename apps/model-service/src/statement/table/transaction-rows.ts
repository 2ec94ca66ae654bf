import { memoize } from 'es-toolkit';

import type { PhraseLabel } from '../../lexicon/statement/statement-lexicon';
import { isBlankCell, isZeroCell } from '../formats/amount-cell';
import { isDateCell } from '../formats/date-cell';
import { countMatches } from '../majority';
import type { StatementDocument, StatementTable, TableRow } from '../statement-document';
import { getTitleDirection, listPhraseLabels, readTitle } from '../vocabulary';
import { assignColumnRoles, type ColumnRoles } from './column-roles';
import { findPrintedBalances, type PrintedBalance } from './printed-balances';
import { removeRepeatedTables } from './repeated-tables';
import { getRowText, readRowFields, type RowFields } from './row-fields';
import { applyCaption, type RowScope } from './row-scope';
import { findSummaryLabel, type SummaryLabel } from './summary-label';

export type TransactionRow = RowScope &
  Pick<TableRow, 'cells' | 'location' | 'isMisaligned'> & {
    fields: RowFields;
    roles: ColumnRoles;
    /** The labels of the phrases in the row's text and category. */
    phrases: Set<PhraseLabel>;
    /** False when the date is missing, or is that of the row above. */
    hasOwnDate: boolean;
  };

export type TableContent = {
  rows: TransactionRow[];
  balances: PrintedBalance[];
  /** The labels of the balance and total rows, which can date the period: "Balance on 31/12/2025". */
  summaryTexts: string[];
};

type ReaderState = Omit<TableContent, 'rows'> & { scope: RowScope; previousDate: string };

/** A table with this share of empty date cells writes each date only once. */
export const MIN_OMITTED_DATE_SHARE = 0.25;
// Longer than a currency code or a marker.
const WORD_PATTERN = /\p{L}{4}|\p{Lo}|\p{L}[ /]\p{L}/u;

function applySummaryRow(state: ReaderState, label: SummaryLabel, text: string, row: TransactionRow): void {
  const { balance, amount, credit, debit } = row.fields;
  const cell = [balance, amount, credit, debit && `-${debit}`].find((candidate) => !isBlankCell(candidate));
  state.balances.push(...findPrintedBalances(cell === undefined ? row.cells : [text.replace(/\d/g, ''), cell]));
  state.summaryTexts.push(text);
  if (label === 'opening') {
    state.scope = { ...state.scope, accountIndex: state.scope.accountIndex + 1 };
  } else if (label === 'total') {
    // A total ends its section, but a dated one heads the rows that it sums: "3 May  Total money in".
    const direction = row.hasOwnDate ? getTitleDirection(readTitle(text)) : null;
    state.scope = { ...state.scope, section: { kind: direction ?? 'mixed' } };
  }
}

function findRowSummaryLabel(
  { fields, roles, phrases, hasOwnDate }: TransactionRow,
  text: string,
): SummaryLabel | null {
  const hasAmount = ![fields.amount, fields.debit, fields.credit].every(isZeroCell);
  // A tracker, which has categories but no balances, records a starting balance as a transaction.
  const isTrackerRow = hasOwnDate && hasAmount && roles.category.length > 0 && roles.balance.length === 0;
  const hasLabel = phrases.has('opening') || phrases.has('closing') || phrases.has('total');
  return hasLabel && !isTrackerRow
    ? findSummaryLabel(text, { hasDate: hasOwnDate, hasAmount, hasBalance: fields.balance !== '' })
    : null;
}

function findTitleCurrencies({ amount, debit, credit, balance }: ColumnRoles, cells: string[]): string[] | undefined {
  const filledAmounts = amount.filter(({ index }) => amount.length === 1 || !isZeroCell(cells[index] ?? ''));
  return [...filledAmounts, ...debit, ...credit, ...balance].find(({ currencies }) => currencies.length > 0)
    ?.currencies;
}

function omitsRepeatedDates({ date }: ColumnRoles, source: StatementDocument['source']): boolean {
  const cells = date[0]?.cells ?? [];
  const omittedCount = countMatches(cells.slice(0, -1), (cell) => cell === '');
  return source !== 'csv' || (omittedCount > 1 && omittedCount >= MIN_OMITTED_DATE_SHARE * cells.length);
}

function readTable(
  state: ReaderState,
  table: StatementTable,
  source: StatementDocument['source'],
  timeZone: string,
): TransactionRow[] {
  const roles = assignColumnRoles(table);
  if (!roles) {
    state.balances.push(...table.rows.flatMap(({ cells }) => findPrintedBalances(cells)));
    return [];
  }

  const inheritsDates = omitsRepeatedDates(roles, source);
  const isDate = memoize(isDateCell);
  const rows: TransactionRow[] = [];
  state.scope = { ...state.scope, section: { kind: 'mixed' } };

  for (const { captions, ...tableRow } of table.rows) {
    state.scope = captions.reduce(applyCaption, state.scope);
    const fields = readRowFields(tableRow.cells, roles, timeZone);
    const hasOwnDate = isDate(fields.date);
    const text =
      (hasOwnDate && getRowText(fields)) || tableRow.cells.filter((cell) => WORD_PATTERN.test(cell)).join(' ');
    const phrases = listPhraseLabels(`${text}\n${fields.category}`);
    const row = { ...tableRow, ...state.scope, fields, roles, phrases, hasOwnDate };
    const titleCurrencies = findTitleCurrencies(roles, tableRow.cells);
    // A heading can narrow a title's "$" to one dollar.
    if (titleCurrencies && !row.accountCurrencies.some((currency) => titleCurrencies.includes(currency))) {
      row.accountCurrencies = titleCurrencies;
    }
    if (hasOwnDate) {
      state.previousDate = fields.date;
    } else if (fields.date === '' && inheritsDates) {
      fields.date = state.previousDate;
    }

    const summaryLabel = findRowSummaryLabel(row, text);
    const hasAmount = /\p{Nd}/u.test(fields.amount + fields.debit + fields.credit);
    if (summaryLabel) {
      applySummaryRow(state, summaryLabel, text, row);
    } else if (row.section.kind !== 'ignored' && (hasAmount || (hasOwnDate && text !== ''))) {
      rows.push(row);
    }
  }
  return rows;
}

/** Separates the transactions of all tables from the balances and totals among and around them. */
export function readTables({ tables, textLines, source }: StatementDocument, timeZone: string): TableContent {
  const state: ReaderState = {
    balances: textLines.flatMap(findPrintedBalances),
    summaryTexts: [],
    scope: { section: { kind: 'mixed' }, accountIndex: 0, accountCurrencies: [] },
    previousDate: '',
  };
  const tableRows = tables.map((table) => readTable(state, table, source, timeZone));
  const rows = (source === 'csv' ? tableRows : removeRepeatedTables(tableRows)).flat();
  return { rows, balances: state.balances, summaryTexts: state.summaryTexts };
}
