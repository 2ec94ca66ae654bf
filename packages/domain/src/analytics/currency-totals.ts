import type { Period } from '../dates/period';
import { toMinorUnits } from '../money/minor-units';
import type { TransactionType } from '../transactions/transaction';
import { type ChartPoint, compareLargestFirst, type TransactionReader } from './chart-point';

/** `originalAmount` is in minor units of `currency`, net of refunds. */
export type CurrencyTotal = ChartPoint & { currency: string; originalAmount: bigint };

/** Returns the total of each currency that has transactions of `type` in `period`, largest converted amount first. */
export function calculateCurrencyTotals(
  reader: TransactionReader,
  { from, to }: Period,
  type: TransactionType,
  homeCurrency: string,
): CurrencyTotal[] {
  const totalsByCurrency = new Map<string, CurrencyTotal>();
  for (const { amount, currency, homeMinorUnits, isRefund } of reader.queryTransactions({ from, to, type })) {
    let total = totalsByCurrency.get(currency);
    if (!total) {
      total = { currency, amount: 0n, originalAmount: 0n, filter: { from, to, type, currencies: [currency] } };
      totalsByCurrency.set(currency, total);
    }
    const sign = isRefund ? -1n : 1n;
    // Most rows are in the home currency, and need no parsing.
    total.originalAmount += currency === homeCurrency ? homeMinorUnits : sign * toMinorUnits(amount, currency);
    total.amount += homeMinorUnits;
  }
  return [...totalsByCurrency.values()].sort(compareLargestFirst);
}
