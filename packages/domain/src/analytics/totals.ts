import type { IndexedTransaction } from '../transactions/indexed-transaction';

/** Sums of rounded rows in home minor units, net of refunds. */
export type PeriodTotals = { income: bigint; expenses: bigint; net: bigint; expenseTax: bigint };

export function calculateTotals(transactions: readonly IndexedTransaction[]): PeriodTotals {
  let income = 0n;
  let expenses = 0n;
  let expenseTax = 0n;
  for (const transaction of transactions) {
    if (transaction.type === 'income') {
      income += transaction.homeMinorUnits;
    } else {
      expenses += transaction.homeMinorUnits;
      expenseTax += transaction.homeTaxMinorUnits;
    }
  }
  return { income, expenses, net: income - expenses, expenseTax };
}

/** Returns `part` as a percentage of `whole`, or null when `whole` is not positive. */
export function calculatePercentage(part: bigint, whole: bigint): number | null {
  return whole > 0n ? Number(part * 100n) / Number(whole) : null;
}

/** Returns the savings rate in percent, or null without income. */
export function calculateSavingsRate({ net, income }: PeriodTotals): number | null {
  return calculatePercentage(net, income);
}

/** Returns the share of tax in expenses in percent, or null without expenses. */
export function calculateEffectiveTaxRate({ expenseTax, expenses }: PeriodTotals): number | null {
  return calculatePercentage(expenseTax, expenses);
}
