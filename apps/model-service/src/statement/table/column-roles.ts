import { type Charge, CHARGE_COLUMN_TITLES } from '@expense-tracker/domain';
import { difference, maxBy, minBy, sortBy } from 'es-toolkit';

import type { TitleLabel } from '../../lexicon/statement/statement-lexicon';
import { readMarker } from '../formats/amount-cell';
import { countMatches } from '../majority';
import type { Direction, StatementTable } from '../statement-document';
import { getTitleDirection, hasLabel, isDateTitle, readTitle } from '../vocabulary';
import { type Column, profileColumns, sortByRank } from './column-profile';
import { findOtherCurrencyColumns, type MoneyColumns, selectMoneyColumns } from './money-columns';
import { selectTextColumns, type TextRole } from './text-columns';

export type ColumnRole =
  | keyof MoneyColumns
  | TextRole
  | keyof Charge
  | 'date'
  | 'currency'
  | 'direction'
  | 'paidFrom'
  | 'paidInto'
  | 'isIncome'
  | 'isRefund'
  | 'isTransfer';

/** The columns of each role, the preferred one first. */
export type ColumnRoles = Record<ColumnRole, Column[]>;

const CHARACTER_DIRECTIONS: Partial<Record<string, Direction>> = { '+': 'in', '-': 'out', i: 'in', I: 'in' };
const BOOLEAN_PATTERN = /^(?:true|false|yes|no|y|n|0|1)$/i;
const DIRECTION_SAMPLE_SIZE = 200;

/** Reads a cell that is nothing but a direction: "Debit", "Income", "CR", "+" or "I" for income. */
export function readDirectionCell(cell: string): Direction | null {
  const title = readTitle(cell);
  return (
    (cell.length === 1 ? CHARACTER_DIRECTIONS[cell] : null) ??
    readMarker(cell) ??
    (title.isExact ? getTitleDirection(title) : null)
  );
}

/** Prefers the date of the purchase, then the booking date, then any other but the value date. */
function rankDateColumn({ title }: Column): number {
  if (hasLabel(title, 'valueDate', 'summary')) {
    return 4;
  }
  if (!isDateTitle(title)) {
    return 3;
  }
  if (hasLabel(title, 'secondary')) {
    return 2;
  }
  return hasLabel(title, 'transactionDate') ? 0 : 1;
}

function selectDirectionColumn(columns: Column[]): Column | undefined {
  const measureShare = ({ cells }: Column): number => {
    const values = cells.filter((cell) => cell !== '').slice(0, DIRECTION_SAMPLE_SIZE);
    // A column of nothing but dashes is empty.
    return values.every((cell) => cell === '-')
      ? 0
      : countMatches(values, (cell) => readDirectionCell(cell) !== null) / values.length;
  };
  const candidates = columns.filter(({ title, content }) => {
    const allowsDirections =
      title.labels.size === 0 ||
      hasLabel(title, 'type', 'description') ||
      (hasLabel(title, 'debit') && hasLabel(title, 'credit'));
    return content !== 'number' && allowsDirections && !hasLabel(title, 'account', 'payment');
  });
  const column = maxBy(candidates, measureShare);
  return column && measureShare(column) >= 0.5 ? column : undefined;
}

/** Of two currency columns with equal titles, the one that follows the amount describes it. */
function selectCurrencyColumn(columns: Column[], amount: Column | undefined): Column | undefined {
  const candidates = sortByRank(
    columns.filter(({ content, title }) => content === 'currency' && !hasLabel(title, 'secondary')),
  );
  const titled = candidates.filter(
    ({ title }) => hasLabel(title, 'currency') && title.isExact === candidates[0]?.title.isExact,
  );
  const rivals = titled.length > 0 ? titled : candidates.filter(({ title }) => !hasLabel(title, 'merchant', 'payer'));
  const column = minBy(rivals, ({ index }) => Math.abs(index - (amount?.index ?? 0) - 0.5));
  const previous = column && columns[column.index - 1];
  const describesForeignAmount =
    previous && previous !== amount && hasLabel(previous.title, 'secondary') && previous.content === 'number';
  return describesForeignAmount ? undefined : column;
}

function toList(column: Column | undefined): Column[] {
  return column ? [column] : [];
}

/** Decides what each column holds from its title and its cells. Returns null for a table without dates or amounts. */
export function assignColumnRoles(table: StatementTable): ColumnRoles | null {
  const allColumns = profileColumns(table);
  const findFlag = (label: TitleLabel): Column[] =>
    allColumns.filter(
      ({ title, sample }) =>
        title.isExact &&
        hasLabel(title, label) &&
        sample.length > 0 &&
        sample.every((cell) => BOOLEAN_PATTERN.test(cell)),
    );
  const isIncome = findFlag('credit').filter(({ content }) => content === 'text');
  const isRefund = findFlag('refund');
  // Without the refund flag of this app's export, "Charged amount" is a bank's title for the row's amount.
  const findExportColumn = (title: string): Column[] =>
    allColumns.filter(({ index }) => isRefund.length > 0 && table.titles[index] === title);
  const chargedAmount = findExportColumn(CHARGE_COLUMN_TITLES.chargedAmount);
  const chargedCurrency = findExportColumn(CHARGE_COLUMN_TITLES.chargedCurrency);
  const columns = difference(allColumns, [...isIncome, ...chargedAmount, ...chargedCurrency]);

  // One date in every row is that of the statement.
  const date = sortBy(
    columns.filter(({ content }) => content === 'date'),
    [({ sample }) => Number(sample.length > 2 && new Set(sample).size === 1), rankDateColumn],
  );
  const money = selectMoneyColumns(columns);
  const mainAmount = money.amount ?? money.debit ?? money.credit;
  if (date.length === 0 || !mainAmount) {
    return null;
  }
  // Some trackers name the account in either an "Expense" or an "Income" column.
  const findAccountColumns = (direction: Direction): Column[] =>
    columns.filter(({ title, content }) => content === 'text' && getTitleDirection(title) === direction);
  const direction = money.amount && selectDirectionColumn(columns);
  return {
    ...selectTextColumns(
      columns.filter((column) => ['text', 'empty'].includes(column.content) && column !== direction),
    ),
    date,
    amount: money.amount ? [money.amount, ...findOtherCurrencyColumns(money.amount, columns)] : [],
    debit: toList(money.debit),
    credit: toList(money.credit),
    balance: toList(money.balance),
    fee: toList(money.fee),
    net: toList(money.net),
    tax: toList(money.tax),
    currency: toList(selectCurrencyColumn(allColumns, mainAmount)),
    chargedAmount,
    chargedCurrency,
    direction: toList(direction),
    paidFrom: findAccountColumns('out'),
    paidInto: findAccountColumns('in'),
    isIncome,
    isRefund,
    isTransfer: findFlag('transfer'),
  };
}
