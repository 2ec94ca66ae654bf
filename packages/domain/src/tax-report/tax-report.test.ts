import { describe, expect, it } from 'vitest';

import { buildReader } from '../../test/transaction-reader';
import { buildTaxReport } from './tax-report';

const QUARTER = { from: '2026-01-01', to: '2026-03-31' };
const YEN_EXPENSE = { amount: '11000', currency: 'JPY', taxAmount: '1000', rateToHome: '0.007', amountHome: '77.00' };

function buildReport(rows, scope = QUARTER) {
  return buildTaxReport(buildReader(rows), scope);
}

describe('buildTaxReport', () => {
  it('subtracts expenses from income', () => {
    expect(buildReport([{ type: 'income', amount: '100.00' }, { amount: '30.00' }]).net.amount).toBe(7000n);
  });

  it('includes both ends of the period', () => {
    const rows = ['2025-12-31', '2026-01-01', '2026-03-31', '2026-04-01'].map((date) => ({ date }));

    expect(buildReport(rows).expenses.transactionCount).toBe(2);
  });

  it('covers only the given tag', () => {
    const report = buildReport([{ amount: '7.00', tagIds: ['business'] }, {}], { ...QUARTER, tagIds: ['business'] });

    expect(report.expenses.amount).toBe(700n);
  });

  it('separates tax collected from tax paid', () => {
    const report = buildReport([{ type: 'income', amount: '119.00', taxAmount: '19.00' }, { taxAmount: '1.00' }]);

    expect(report).toMatchObject({ taxCollected: { amount: 1900n }, taxPaid: { amount: 100n } });
  });

  it('splits tax by original currency', () => {
    expect(buildReport([{ taxAmount: '1.00' }, YEN_EXPENSE]).taxPaid.subtotals).toMatchObject([
      { currency: 'JPY', originalAmount: 1000n, amount: 700n },
      { currency: 'USD', originalAmount: 100n, amount: 100n },
    ]);
  });

  it("subtracts a refund's tax", () => {
    const refund = { ...YEN_EXPENSE, isRefund: true, amount: '2200', taxAmount: '200', amountHome: '15.40' };

    expect(buildReport([YEN_EXPENSE, refund]).taxPaid.subtotals).toMatchObject([
      { originalAmount: 800n, amount: 560n },
    ]);
  });

  it('sorts categories by amount', () => {
    const report = buildReport([{ categoryId: 'dining' }, { ...YEN_EXPENSE, categoryId: 'travel' }]);

    expect(report.expensesByCategory).toMatchObject([
      { categoryId: 'travel', amount: 7700n },
      { categoryId: 'dining', amount: 1000n },
    ]);
  });

  it.each([
    ['receipt', 0],
    ['invoice', 0],
    ['statement', 1],
    [null, 1],
  ])('with document type %s counts %i expenses without a receipt', (documentType, expectedCount) => {
    const report = buildReport([{ attachmentId: 'attachment-id', documentType }]);

    expect(report.expensesWithoutReceipt.transactionCount).toBe(expectedCount);
  });

  it.each([
    [null, 1],
    ['0.00', 0],
  ])('with tax amount %s counts %i expenses without tax', (taxAmount, expectedCount) => {
    expect(buildReport([{ taxAmount }]).expensesWithoutTax.transactionCount).toBe(expectedCount);
  });

  it('gives a subtotal the filter of exactly its transactions', () => {
    const reader = buildReader([
      { ...YEN_EXPENSE, id: 'match' },
      { ...YEN_EXPENSE, taxAmount: null },
      { ...YEN_EXPENSE, type: 'income' },
      { taxAmount: '1.00' },
    ]);

    const [{ filter }] = buildTaxReport(reader, QUARTER).taxPaid.subtotals;

    expect(reader.queryTransactions(filter)).toMatchObject([{ id: 'match' }]);
  });
});
