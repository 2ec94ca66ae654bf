import { maxBy } from 'es-toolkit';

import type { TitleLabel } from '../../lexicon/statement/statement-lexicon';
import { isZeroCell, readAmountCell } from '../formats/amount-cell';
import { countMatches, isMajority } from '../majority';
import { getTitleDirection, hasLabel, type Title } from '../vocabulary';
import { type Column, sortByRank } from './column-profile';

type MoneyRole = 'amount' | 'debit' | 'credit' | 'balance' | 'fee' | 'net' | 'tax';

/** Has either `amount`, or one or both of `debit` and `credit`, or none of them when the table lists no amounts. */
export type MoneyColumns = Partial<Record<MoneyRole, Column>>;

/** Labels that say nothing against amounts: "Transaction", "In local currency". */
const NEUTRAL_LABELS: TitleLabel[] = ['description', 'currency', 'secondary'];
const BALANCE_SAMPLE_SIZE = 50;
const MAX_ROUNDING_ERROR = 0.0001;
const MIN_EXCLUSIVE_SHARE = 0.7;
const MIN_REFERENCE_LENGTH = 8;

function getTitleRole(title: Title): MoneyRole | 'payment' | undefined {
  if (hasLabel(title, 'summary') || (hasLabel(title, 'identifier') && !hasLabel(title, 'amount'))) {
    return undefined;
  }
  const direction = getTitleDirection(title);
  const specificRole = (['balance', 'fee', 'tax', 'net'] as const).find((role) => hasLabel(title, role));
  // "Amount (after fees)" and "Amount incl. tax" are amounts, unlike "Fee amount".
  if (specificRole && !(specificRole !== 'balance' && hasLabel(title, 'inclusion'))) {
    return specificRole;
  }
  if (direction) {
    return direction === 'out' ? 'debit' : 'credit';
  }
  if (hasLabel(title, 'amount', 'debit')) {
    return 'amount';
  }
  return hasLabel(title, 'payment') ? 'payment' : undefined;
}

function hasFormattedNumbers({ sample }: Column): boolean {
  return sample.some((cell) => /\P{Nd}/u.test(cell));
}

/** True for account numbers, references and row numbers. */
function holdsIdentifiers(column: Column): boolean {
  const { sample } = column;
  const isSequence =
    sample.length > 2 && sample.slice(1).every((cell, index) => Math.abs(Number(cell) - Number(sample[index])) <= 1);
  return (
    !hasFormattedNumbers(column) &&
    (isSequence || isMajority(sample, (cell) => cell.length >= MIN_REFERENCE_LENGTH || /^0\d/.test(cell)))
  );
}

function readNumber(cell = ''): number {
  const amount = readAmountCell(cell);
  return amount ? Number(amount.value) * (amount.sign === '-' || amount.marker === 'out' ? -1 : 1) : Number.NaN;
}

/** True when `column` changes from row to row by the value in one of `others`, whichever way the rows are sorted. */
function isRunningBalance(column: Column, others: Column[]): boolean {
  const balances = column.cells.slice(0, BALANCE_SAMPLE_SIZE).map(readNumber);
  const steps = balances
    .map((balance, index) => ({ index, change: Math.abs(balance - (balances[index - 1] ?? Number.NaN)) }))
    .filter(({ change }) => change > 0);
  return isMajority(steps, ({ index, change }) =>
    others
      .flatMap(({ cells }) => [cells[index], cells[index - 1]])
      .some((cell) => Math.abs(Math.abs(readNumber(cell)) - change) < MAX_ROUNDING_ERROR),
  );
}

function countValues({ cells }: Column): number {
  return countMatches(cells, (cell) => !isZeroCell(cell));
}

/** True when each row has its value in only one of the two columns, apart from a few totals. */
function areExclusive(first: Column, second: Column): boolean {
  const sharedCount = countMatches(
    first.cells,
    (cell, index) => !isZeroCell(cell) && !isZeroCell(second.cells[index] ?? ''),
  );
  const smallerCount = Math.min(countValues(first), countValues(second));
  return first !== second && smallerCount > 0 && smallerCount - sharedCount >= MIN_EXCLUSIVE_SHARE * smallerCount;
}

function hasOtherCurrency({ currencies }: Column, other: Column): boolean {
  return currencies.length > 0 && currencies.join() !== other.currencies.join();
}

/** Returns the columns that take the place of `amount` in the rows of another currency: "CAD" and "USD". */
export function findOtherCurrencyColumns(amount: Column, columns: Column[]): Column[] {
  return columns.filter(
    (column) =>
      column.content === 'number' &&
      (getTitleRole(column.title) ?? 'amount') === 'amount' &&
      hasOtherCurrency(column, amount) &&
      areExclusive(amount, column),
  );
}

function selectUntitledAmounts(columns: Column[]): MoneyColumns {
  const formattedColumns = columns.filter(hasFormattedNumbers);
  const candidates = formattedColumns.length > 0 ? formattedColumns : columns;
  const fullest = maxBy(candidates, countValues);
  const counterpart =
    fullest && candidates.find((column) => areExclusive(fullest, column) && !hasOtherCurrency(column, fullest));
  // Most rows of an account are money out. Running balances correct this assumption.
  return counterpart ? { debit: fullest, credit: counterpart } : { amount: fullest };
}

/** Assigns the numeric columns by their titles, and those without a known title by their values. */
export function selectMoneyColumns(columns: Column[]): MoneyColumns {
  const numeric = sortByRank(columns.filter(({ content }) => content === 'number' || content === 'empty'));
  const findByRole = (role: MoneyRole | 'payment'): Column | undefined =>
    numeric.find(({ title, content }) => getTitleRole(title) === role && (content === 'number' || title.isExact));
  const untitled = numeric.filter(
    (column) =>
      column.content === 'number' &&
      [...column.title.labels].every((label) => NEUTRAL_LABELS.includes(label)) &&
      !holdsIdentifiers(column),
  );

  const holdsBalances = (column: Column): boolean =>
    isRunningBalance(
      column,
      numeric.filter((other) => other !== column),
    );
  // Beside debit and credit columns, even "Amount" can be the balance.
  const spareAmounts = findByRole('debit') && findByRole('credit') ? [findByRole('amount') ?? []].flat() : [];
  const balance = findByRole('balance') ?? [...spareAmounts, ...untitled].findLast(holdsBalances);
  const candidates = untitled.filter((column) => !holdsBalances(column));
  const others = { balance, fee: findByRole('fee'), tax: findByRole('tax') };

  const debit = findByRole('debit') ?? findByRole('payment');
  const credit = findByRole('credit') ?? (findByRole('debit') && findByRole('payment'));
  const amount = findByRole('amount');
  if (debit && credit && countValues(debit) + countValues(credit) > 0) {
    return { ...others, debit, credit };
  }
  if (amount?.content === 'number') {
    return credit && areExclusive(amount, credit)
      ? { ...others, debit: amount, credit }
      : { ...others, amount, net: findByRole('net') };
  }
  const single = [debit, credit].find((column) => column?.content === 'number');
  if (single) {
    const counterpart = candidates.find((column) => areExclusive(single, column));
    return { ...others, debit: debit ?? counterpart, credit: credit ?? counterpart };
  }
  const net = findByRole('net');
  return { ...others, ...(net ? { amount: net } : selectUntitledAmounts(candidates)) };
}
