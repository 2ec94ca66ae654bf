import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { buildReader } from '../../test/transaction-reader';
import {
  addDays,
  calculateBudgetSpending,
  calculateCategoryChanges,
  calculateCurrencyTotals,
  calculateDailyActivity,
  calculateMerchantTrends,
  calculateSpendingGroups,
  calculateSpendingSeries,
  getComparisonPeriod,
  getTrendAxis,
  mergeCategorySeries,
  selectPeriod,
  summarizeCashFlow,
  toDecimalString,
  toMinorUnits,
} from '..';

const TODAY = '2026-03-24';

const dateArbitrary = fc
  .oneof(fc.integer({ min: -40, max: 1 }), fc.integer({ min: -500, max: 1 }))
  .map((dayCount) => addDays(TODAY, dayCount));
const rowArbitrary = fc.record({
  type: fc.constantFrom('expense', 'income'),
  isRefund: fc.boolean(),
  amountHome: fc.bigInt(0n, 10n ** 16n).map((minorUnits) => toDecimalString(minorUnits, 'USD')),
  currency: fc.constantFrom('USD', 'EUR', 'JPY'),
  date: dateArbitrary,
  merchant: fc.constantFrom('', 'Café Linden', 'CAFE LINDEN #12', 'らーめん 一番'),
  categoryId: fc.constantFrom('groceries', 'dining', 'other'),
  tagIds: fc.subarray(['business', 'family']),
});
const selectionArbitrary = fc.oneof(
  fc.tuple(dateArbitrary, fc.constantFrom('month', 'quarter', 'year')).map(([date, unit]) => selectPeriod(date, unit)),
  fc.tuple(dateArbitrary, fc.nat(1500)).map(([to, dayCount]) => ({ unit: 'custom', from: addDays(to, -dayCount), to })),
);

function calculateCategorySeries(reader, selection) {
  return calculateSpendingSeries(reader, getTrendAxis(selection, TODAY).periods, 'category');
}

const CHARTS = {
  'cash flow': (reader, selection) =>
    [selection, ...getTrendAxis(selection, TODAY).periods]
      .map((period) => summarizeCashFlow(reader, period))
      .flatMap(({ income, expenses, net }) => [income, expenses, net]),
  'category trend': (reader, selection) => calculateCategorySeries(reader, selection).flatMap(({ points }) => points),
  'merged category': (reader, selection) => mergeCategorySeries(calculateCategorySeries(reader, selection).slice(1)),
  'category change': (reader, selection) =>
    calculateCategoryChanges(reader, selection, getComparisonPeriod(selection, TODAY)),
  'category share': (reader, selection) => calculateSpendingGroups(reader, selection, 'category'),
  'daily activity': (reader) => calculateDailyActivity(reader, TODAY),
  merchant: (reader) => calculateMerchantTrends(reader, '2026-03').flatMap((trend) => [trend, ...trend.points]),
  tag: (reader, selection) => calculateSpendingGroups(reader, selection, 'tag'),
  currency: (reader, selection) =>
    ['income', 'expense'].flatMap((type) => calculateCurrencyTotals(reader, selection, type, 'USD')),
  budget: (reader) => [null, 'dining'].map((categoryId) => calculateBudgetSpending(reader, categoryId, '2026-03')),
};

/** Adds up the list's own rows from their stored fields, without any aggregate under test. */
function calculateListTotal(reader, filter) {
  const positiveType = filter.type ?? 'income';
  return reader.queryTransactions(filter).reduce((total, { type, isRefund, amountHome }) => {
    const sign = (type === positiveType) === isRefund ? -1n : 1n;
    return total + sign * toMinorUnits(amountHome, 'USD');
  }, 0n);
}

describe('ChartPoint', () => {
  it.each(Object.entries(CHARTS))('of the %s chart equals the total of the list that it opens', (_, listPoints) => {
    const rowsArbitrary = fc.array(rowArbitrary, { maxLength: 60, size: 'max' });
    fc.assert(
      fc.property(rowsArbitrary, selectionArbitrary, (rows, selection) => {
        const reader = buildReader(rows);

        const points = listPoints(reader, selection);

        expect(points.map(({ amount }) => amount)).toEqual(
          points.map(({ filter }) => calculateListTotal(reader, filter)),
        );
      }),
      { seed: 1, numRuns: 40 },
    );
  });
});
