import type { IndexedTransaction } from '@expense-tracker/domain';
import { groupBy, sumBy } from 'es-toolkit';

import { GENERATED_HISTORY } from './generated-history';

// The expected figures use plain predicates and sums, so that they share no code with the assistant.

type Rows = IndexedTransaction[];

const PERIODS: [phrase: string, from: string, to: string][] = [
  ['last month', '2027-02-01', '2027-02-28'],
  ['this year', '2027-01-01', '2027-12-31'],
  ['in November', '2026-11-01', '2026-11-30'],
  ['in Q2 2026', '2026-04-01', '2026-06-30'],
  ['in the past 90 days', '2026-12-25', '2027-03-24'],
  ['since October 15', '2026-10-15', '2027-03-24'],
  ['between May and August', '2026-05-01', '2026-08-31'],
];

const CONDITIONS: [phrase: string, isMatch: (row: IndexedTransaction) => boolean][] = [
  ['on food', ({ categoryId }) => categoryId === 'groceries' || categoryId === 'dining'],
  ['at restaurants', ({ categoryId }) => categoryId === 'dining'],
  ['on coffee', ({ note }) => note === 'Coffee'],
  ['at Amazon', ({ merchant }) => merchant === 'Amazon'],
  ['at mcdonalds or Costco', ({ merchant }) => merchant === "McDonald's" || merchant === 'Costco'],
  ['for business', ({ tagIds }) => tagIds.includes('business')],
  ['excluding rent', ({ note }) => note !== 'Rent'],
  ['on weekends', ({ date }) => [0, 6].includes(new Date(date).getUTCDay())],
  ['on purchases over $50', ({ amountHome }) => Number(amountHome) > 50],
];

function formatCents(cents: number): string {
  return (Math.round(cents) / 100).toLocaleString('en-US', { style: 'currency', currency: 'USD' });
}

function sumCents(rows: Rows, field: 'amountHome' | 'taxAmount' = 'amountHome'): number {
  return sumBy(rows, (row) => Math.round(Number(row[field]) * 100) * (row.isRefund ? -1 : 1));
}

const TEMPLATES: [start: string, getFigure: (expenses: Rows, purchases: Rows) => string][] = [
  ['How much did I spend', (expenses) => formatCents(sumCents(expenses))],
  ['How much tax did I pay', (expenses) => formatCents(sumCents(expenses, 'taxAmount'))],
  ['How many payments did I make', (_, purchases) => String(purchases.length)],
  ['What was my average expense', (_, purchases) => formatCents(sumCents(purchases) / purchases.length)],
  ['What was my biggest expense', (_, purchases) => formatCents(Math.max(...purchases.map((row) => sumCents([row]))))],
  ['What was my latest expense', (_, purchases) => formatCents(sumCents(purchases.slice(-1)))],
  [
    'Which merchant did I pay the most',
    (expenses) =>
      formatCents(Math.max(...Object.values(groupBy(expenses, (row) => row.merchant)).map((rows) => sumCents(rows)))),
  ],
];

/** Combines each template with each condition and period. */
export function generateQuestions(): { question: string; expectedFigure: string }[] {
  return PERIODS.flatMap(([period, from, to]) =>
    CONDITIONS.flatMap(([condition, isMatch]) => {
      const expenses = GENERATED_HISTORY.filter(
        (row) => row.type === 'expense' && row.date >= from && row.date <= to && isMatch(row),
      );
      const purchases = expenses.filter(({ isRefund }) => !isRefund);
      return TEMPLATES.map(([start, getFigure]) => ({
        question: `${start} ${condition} ${period}?`,
        expectedFigure: getFigure(expenses, purchases),
      }));
    }),
  );
}
