import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';

import { buildTransaction, TEST_CATEGORIES } from '../../test';
import { createCsvWriter } from './csv-writer';

const TAGS = [
  { id: 'business', name: 'Business' },
  { id: 'trip', name: 'Tokyo, 2026' },
];

function createTestWriter(options = {}) {
  return createCsvWriter({ homeCurrency: 'EUR', categories: TEST_CATEGORIES, tags: TAGS, ...options });
}

function exportCells(overrides, options) {
  const { header, formatRow } = createTestWriter(options);
  return Papa.parse(header + formatRow(buildTransaction(overrides)), { header: true }).data[0];
}

describe('createCsvWriter', () => {
  it('starts the header with a byte order mark', () => {
    expect(createTestWriter().header).toBe(
      '\ufeffDate,Type,Refund,Merchant,Category,Amount,Currency,Tax,Home amount,Home currency,Home tax,Exchange rate,Charged amount,Charged currency,Tags,Note\r\n',
    );
  });

  it('writes a foreign expense with its home values', () => {
    const transaction = buildTransaction({
      merchant: 'らーめん一番',
      categoryId: 'dining',
      amount: '1100',
      currency: 'JPY',
      taxAmount: '100',
      amountHome: '6.82',
      rateToHome: '0.006200000000000000',
      tagIds: ['business'],
      note: 'غداء',
    });

    expect(createTestWriter().formatRow(transaction)).toBe(
      '2026-03-02,Expense,No,らーめん一番,Dining,1100,JPY,100,6.82,EUR,0.62,0.0062,,,Business,غداء\r\n',
    );
  });

  it('keeps the integer zeros of a rate', () => {
    expect(exportCells({ rateToHome: '100.000000000000000000' })['Exchange rate']).toBe('100');
  });

  it('writes a charged amount with its currency', () => {
    expect(exportCells({ chargedAmount: '9.40', chargedCurrency: 'EUR' })).toMatchObject({
      'Charged amount': '9.40',
      'Charged currency': 'EUR',
    });
  });

  it('marks a refund', () => {
    expect(exportCells({ isRefund: true })).toMatchObject({ Type: 'Expense', Refund: 'Yes', Amount: '10.00' });
  });

  it('leaves the tax cells empty without tax', () => {
    expect(exportCells({ taxAmount: null })).toMatchObject({ Tax: '', 'Home tax': '' });
  });

  it.each([
    ['=SUM(A1)', "'=SUM(A1)"],
    ['+49 Shop', "'+49 Shop"],
    ['-1+1', "'-1+1"],
    ['@home', "'@home"],
    ['=1+1\nsecond line', "'=1+1\nsecond line"],
  ])('keeps %j as text', (merchant, expected) => {
    expect(exportCells({ merchant }).Merchant).toBe(expected);
  });

  it('keeps a note with CSV syntax in one cell', () => {
    expect(exportCells({ note: 'a, "b"\nc' }).Note).toBe('a, "b"\nc');
  });

  it('quotes a tag name that contains a comma', () => {
    expect(exportCells({ tagIds: ['business', 'trip'] }).Tags).toBe('Business,"Tokyo, 2026"');
  });

  it('adds the receipt file name on request', () => {
    const cells = exportCells({}, { getReceiptFileName: ({ date }) => `${date}.jpg` });

    expect(cells['Receipt file']).toBe('2026-03-02.jpg');
  });
});
