import {
  type Charge,
  convertAmount,
  type DecimalSeparator,
  type ExtractionContext,
  getCurrency,
  isCurrencyCode,
  toDecimalString,
  toMinorUnits,
} from '@expense-tracker/domain';
import { memoize } from 'es-toolkit';

import { resolveCurrency, type ResolvedCurrency } from '../../readers/currencies';
import { CONFIDENCE } from '../confidence';
import { type AmountCell, isBlankCell, isZeroCell, readAmountCell } from '../formats/amount-cell';
import { findLabelCurrencies } from '../formats/document-locale';
import type { Direction } from '../statement-document';
import { readDirectionCell } from '../table/column-roles';
import { isTrueCell, type RowFields } from '../table/row-fields';
import type { TransactionRow } from '../table/transaction-rows';
import { listPhraseLabels } from '../vocabulary';
import type { ParsedRow } from './entry';

/** Returns the currency of a row, or null when neither the row nor the document names one. */
export type CurrencyReader = (row: TransactionRow) => ResolvedCurrency | null;

type NumberFormat = { decimalSeparator: DecimalSeparator | null; readCurrency: CurrencyReader; homeCurrency: string };

/** Below this, a difference is the noise of a floating-point export such as "12.300000000000001". */
const MAX_ROUNDING_ERROR = 1e-6;

/** Returns the unsigned value of `cell`, rounded to minor units. */
export function toCellMinorUnits({ value, decimalCount }: AmountCell, currency: string): bigint {
  const needsRounding = decimalCount > getCurrency(currency).minorDigits;
  return toMinorUnits(needsRounding ? convertAmount(value, '1', currency) : value, currency);
}

function selectAmountText({ amount, debit, credit }: RowFields): { text: string; direction: Direction | null } {
  if (!isZeroCell(debit)) {
    return { text: debit, direction: 'out' };
  }
  if (!isZeroCell(credit)) {
    return { text: credit, direction: 'in' };
  }
  return { text: [amount, debit, credit].find((cell) => !isBlankCell(cell)) ?? '', direction: null };
}

/** In order of precedence: the currency column, the amount's symbol, the title or heading, then the document. */
export function createCurrencyReader(
  documentCurrency: ResolvedCurrency | null,
  context: ExtractionContext,
): CurrencyReader {
  const findCellCurrencies = memoize(findLabelCurrencies);
  return ({ fields, accountCurrencies }) => {
    const accountCurrency =
      accountCurrencies.length > 0
        ? resolveCurrency(accountCurrencies, context, documentCurrency?.currency)
        : documentCurrency;
    const columnCurrencies = findCellCurrencies(fields.currency);
    const currencies =
      columnCurrencies.length > 0
        ? columnCurrencies
        : (readAmountCell(selectAmountText(fields).text)?.currencies ?? []);
    return currencies.length > 0 ? resolveCurrency(currencies, context, accountCurrency?.currency) : accountCurrency;
  };
}

/** A row with a value in both its debit and its credit column is two transactions. */
function splitTwoSidedRow(row: TransactionRow): TransactionRow[] {
  const { fields } = row;
  if (isZeroCell(fields.debit) || isZeroCell(fields.credit) || row.isMisaligned) {
    return [row];
  }
  // Without a date of its own, it holds the totals of both columns.
  return row.hasOwnDate
    ? [
        { ...row, fields: { ...fields, credit: '', balance: '' } },
        { ...row, fields: { ...fields, debit: '' } },
      ]
    : [];
}

function readFlagDirection({ isIncome }: RowFields): Direction | null {
  if (isIncome === '') {
    return null;
  }
  return isTrueCell(isIncome) ? 'in' : 'out';
}

function readCharge(cell: AmountCell | null, chargedCurrency: string): Charge | null {
  const minorUnits = cell && isCurrencyCode(chargedCurrency) ? toCellMinorUnits(cell, chargedCurrency) : 0n;
  return minorUnits > 0n ? { chargedAmount: toDecimalString(minorUnits, chargedCurrency), chargedCurrency } : null;
}

/** Reads the numbers of each row. Leaves out the rows that moved no money: declined payments and amounts of zero. */
export function parseRows(
  rows: TransactionRow[],
  { decimalSeparator, readCurrency, homeCurrency }: NumberFormat,
): ParsedRow[] {
  const readDirection = memoize(readDirectionCell);
  const readStatus = memoize(listPhraseLabels);
  return rows.flatMap(splitTwoSidedRow).flatMap((row) => {
    const { fields } = row;
    const { currency, confidence: currencyConfidence } = readCurrency(row) ?? {
      currency: homeCurrency,
      confidence: null,
    };
    const readCell = (text: string): AmountCell | null =>
      text === '' || row.isMisaligned ? null : readAmountCell(text, decimalSeparator);
    const readMinorUnits = (cell: AmountCell | null): bigint | null => cell && toCellMinorUnits(cell, currency);

    const { text, direction } = selectAmountText(fields);
    const cell = readCell(text);
    const amount = readMinorUnits(cell);
    const fee = readMinorUnits(readCell(fields.fee)) ?? 0n;
    const status = readStatus(row.hasOwnDate ? fields.status : `${fields.status} ${fields.date}`);
    if (status.has('declined') || (Number(cell?.value) === 0 && fee === 0n)) {
      return [];
    }
    const isRounded =
      Math.abs(Number(toDecimalString(amount ?? 0n, currency)) - Number(cell?.value)) > MAX_ROUNDING_ERROR;
    const isPending = status.has('pending');
    return {
      ...row,
      currency,
      currencyConfidence,
      amount: amount === 0n && isRounded ? null : amount,
      amountConfidence: isRounded || isPending ? CONFIDENCE.uncertain : CONFIDENCE.stated,
      sign: cell?.sign ?? null,
      labelledDirection: cell?.marker ?? direction ?? readDirection(fields.direction) ?? readFlagDirection(fields),
      balance: readCell(fields.balance),
      fee,
      tax: readMinorUnits(readCell(fields.tax)),
      charge: readCharge(readCell(fields.chargedAmount), fields.chargedCurrency),
      isPending,
    };
  });
}
