import type { Period } from '../dates/period';
import { toMinorUnits } from '../money/minor-units';
import { getConversionCost } from '../transactions/charge';
import type { TransactionType } from '../transactions/transaction';
import { type ChartPoint, compareLargestFirst, type TransactionReader } from './chart-point';

export type CurrencyTotal = ChartPoint & {
  currency: string;
  /** In minor units of `currency`, net of refunds. */
  originalAmount: bigint;
  /** What the charged amounts cost compared with each day's rate, in home minor units. */
  conversionCost: bigint;
};

/** Returns the total of each currency that has transactions of `type` in `period`, largest converted amount first. */
export function calculateCurrencyTotals(
  reader: TransactionReader,
  { from, to }: Period,
  type: TransactionType,
  homeCurrency: string,
): CurrencyTotal[] {
  const totalsByCurrency = new Map<string, CurrencyTotal>();
  for (const transaction of reader.queryTransactions({ from, to, type })) {
    const { amount, currency, homeMinorUnits, isRefund } = transaction;
    let total = totalsByCurrency.get(currency);
    if (!total) {
      const filter = { from, to, type, currencies: [currency] };
      total = { currency, amount: 0n, originalAmount: 0n, conversionCost: 0n, filter };
      totalsByCurrency.set(currency, total);
    }
    const sign = isRefund ? -1n : 1n;
    // Most rows are in the home currency, and need no parsing.
    total.originalAmount += currency === homeCurrency ? homeMinorUnits : sign * toMinorUnits(amount, currency);
    total.amount += homeMinorUnits;
    total.conversionCost += getConversionCost(transaction, homeCurrency);
  }
  return [...totalsByCurrency.values()].sort(compareLargestFirst);
}
