import { buildTaxReport, filterTransactions, indexTransaction, toMinorUnits } from '@expense-tracker/domain';
import { describe, expect, it } from 'vitest';

import { createTransactionWithPhoto, downloadArchive, QUARTER } from '../../../test/test-export';
import { createTestServer } from '../../../test/test-server';
import { createTestUser } from '../../../test/test-user';

const testServer = await createTestServer();
await testServer.insertRateSnapshot({ date: '2026-03-02', rates: { EUR: '0.92', JPY: '150', KWD: '0.307' } });
const user = await createTestUser(testServer, { homeCurrency: 'EUR' });
const travelId = await user.getCategoryId('travel');

const TRANSACTIONS = [
  { type: 'income', amount: '1190.00', taxAmount: '190.00' },
  { type: 'income', amount: '119.00', taxAmount: '19.00', isRefund: true },
  { type: 'income', amount: '5000.00', currency: 'USD', taxAmount: '333.33' },
  {
    type: 'income',
    amount: '5000.00',
    currency: 'USD',
    taxAmount: '500.00',
    chargedAmount: '4512.00',
    chargedCurrency: 'EUR',
  },
  { amount: '11000', currency: 'JPY', taxAmount: '1000', categoryId: travelId },
  { amount: '2200', currency: 'JPY', taxAmount: '200', categoryId: travelId, isRefund: true },
  { amount: '12.345', currency: 'KWD', taxAmount: '0.588', categoryId: travelId },
  { amount: '9.99', currency: 'USD' },
  { amount: '4.50', isRefund: true },
];
for (const fields of TRANSACTIONS) {
  await user.createTransaction(fields);
}
await createTransactionWithPhoto(user, { amount: '23.80', taxAmount: '3.80' });

const { transactions, ...catalog } = await user.pullChanges();
const indexedRows = transactions.map((transaction) => indexTransaction(transaction, 'EUR'));
const reader = { queryTransactions: (filter) => filterTransactions(indexedRows, filter, catalog) };
const report = buildTaxReport(reader, QUARTER);
const travelFigure = report.expensesByCategory.find(({ categoryId }) => categoryId === travelId);

const { rows } = await downloadArchive(user);
const incomeRows = rows.filter((row) => row.Type === 'Income');
const expenseRows = rows.filter((row) => row.Type === 'Expense');

function sumColumn(csvRows, column, currency) {
  const values = csvRows.map((row) => toMinorUnits(row[column] || '0', currency) * (row.Refund === 'Yes' ? -1n : 1n));
  return values.reduce((sum, value) => sum + value, 0n);
}

const AMOUNT_COLUMNS = { original: 'Amount', home: 'Home amount' };
const TAX_COLUMNS = { original: 'Tax', home: 'Home tax' };

it('exports every transaction of the report', () => {
  expect(rows).toHaveLength(10);
});

describe.each([
  ['income', report.income, incomeRows, AMOUNT_COLUMNS],
  ['expenses', report.expenses, expenseRows, AMOUNT_COLUMNS],
  ['tax collected', report.taxCollected, incomeRows, TAX_COLUMNS],
  ['tax paid', report.taxPaid, expenseRows, TAX_COLUMNS],
  ['a category', travelFigure, expenseRows.filter((row) => row.Category === 'Travel'), AMOUNT_COLUMNS],
  ['no receipt', report.expensesWithoutReceipt, expenseRows.filter((row) => !row['Receipt file']), AMOUNT_COLUMNS],
  ['no tax amount', report.expensesWithoutTax, expenseRows.filter((row) => !row.Tax), AMOUNT_COLUMNS],
])('the tax report figure for %s', (_name, figure, csvRows, columns) => {
  it('equals the sum of the CSV in the home currency', () => {
    expect(figure.amount).toBe(sumColumn(csvRows, columns.home, 'EUR'));
  });

  it.each(figure.subtotals)('equals the sum of the CSV in $currency', ({ currency, originalAmount }) => {
    const currencyRows = csvRows.filter((row) => row.Currency === currency);

    expect(originalAmount).toBe(sumColumn(currencyRows, columns.original, currency));
  });
});
