import { groupBy } from 'es-toolkit';

import { type ChartPoint, compareLargestFirst, sumAmounts, type TransactionReader } from '../analytics/chart-point';
import type { Period } from '../dates/period';
import { toMinorUnits } from '../money/minor-units';
import type { IndexedTransaction } from '../transactions/indexed-transaction';

/** The transactions that a tax report or an export with receipts covers. */
export type ReportScope = Period & { tagIds?: string[] };

/** The part of a figure that was recorded in `currency`. `originalAmount` is in minor units of that currency. */
export type CurrencySubtotal = ChartPoint & { currency: string; originalAmount: bigint };

/** A sum over the transactions of `filter`, net of refunds. `subtotals` add up to `amount`, largest first. */
export type ReportFigure = ChartPoint & { transactionCount: number; subtotals: CurrencySubtotal[] };

export type TaxReport = {
  net: ChartPoint;
  income: ReportFigure;
  expenses: ReportFigure;
  /** Largest first. */
  expensesByCategory: (ReportFigure & { categoryId: string })[];
  taxCollected: ReportFigure;
  taxPaid: ReportFigure;
  expensesWithoutReceipt: ReportFigure;
  expensesWithoutTax: ReportFigure;
};

type FigureFilter = ChartPoint['filter'];

/** The fields that a figure can sum, each with its equivalent in the home currency. */
const HOME_FIELDS = { amount: 'homeMinorUnits', taxAmount: 'homeTaxMinorUnits' } as const;

type SummedField = keyof typeof HOME_FIELDS;

function buildFigure(
  transactions: readonly IndexedTransaction[],
  filter: FigureFilter,
  field: SummedField,
): ReportFigure {
  const transactionsByCurrency = groupBy(transactions, ({ currency }) => currency);
  const subtotals = Object.entries(transactionsByCurrency).map(([currency, rows]) => {
    let amount = 0n;
    let originalAmount = 0n;
    for (const row of rows) {
      const sign = row.isRefund ? -1n : 1n;
      amount += row[HOME_FIELDS[field]];
      originalAmount += sign * toMinorUnits(row[field] ?? '0', currency);
    }
    return { currency, amount, originalAmount, filter: { ...filter, currencies: [currency] } };
  });
  subtotals.sort(compareLargestFirst);
  return { amount: sumAmounts(subtotals), filter, transactionCount: transactions.length, subtotals };
}

/** Sums what was recorded. It does not offset the two tax figures, because what is owed depends on local law. */
export function buildTaxReport(reader: TransactionReader, scope: ReportScope): TaxReport {
  const queryFigure = (filter: FigureFilter, field: SummedField): ReportFigure =>
    buildFigure(reader.queryTransactions(filter), filter, field);

  const incomeFilter: FigureFilter = { ...scope, type: 'income' };
  const expenseFilter: FigureFilter = { ...scope, type: 'expense' };
  const income = queryFigure(incomeFilter, 'amount');
  const expenseRows = reader.queryTransactions(expenseFilter);
  const expenses = buildFigure(expenseRows, expenseFilter, 'amount');
  const expensesByCategory = Object.entries(groupBy(expenseRows, ({ categoryId }) => categoryId))
    .map(([categoryId, rows]) => ({
      ...buildFigure(rows, { ...expenseFilter, categoryIds: [categoryId] }, 'amount'),
      categoryId,
    }))
    .sort(compareLargestFirst);

  return {
    net: { amount: income.amount - expenses.amount, filter: scope },
    income,
    expenses,
    expensesByCategory,
    taxCollected: queryFigure({ ...incomeFilter, hasTaxAmount: true }, 'taxAmount'),
    taxPaid: queryFigure({ ...expenseFilter, hasTaxAmount: true }, 'taxAmount'),
    expensesWithoutReceipt: queryFigure({ ...expenseFilter, hasReceipt: false }, 'amount'),
    expensesWithoutTax: queryFigure({ ...expenseFilter, hasTaxAmount: false }, 'amount'),
  };
}
