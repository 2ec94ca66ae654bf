import type { Period } from '../dates/period';
import type { ChartPoint, TransactionReader } from './chart-point';
import { calculateTotals, type PeriodTotals } from './totals';

export type CashFlowSummary = { totals: PeriodTotals; income: ChartPoint; expenses: ChartPoint; net: ChartPoint };

export function summarizeCashFlow(reader: TransactionReader, { from, to }: Period): CashFlowSummary {
  const totals = calculateTotals(reader.queryTransactions({ from, to }));
  return {
    totals,
    income: { amount: totals.income, filter: { from, to, type: 'income' } },
    expenses: { amount: totals.expenses, filter: { from, to, type: 'expense' } },
    net: { amount: totals.net, filter: { from, to } },
  };
}
