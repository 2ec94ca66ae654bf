import { createCsvWriter, toDecimalString } from '@expense-tracker/domain';
import { buildExtractionContext, buildTransaction, TEST_CATEGORIES } from '@expense-tracker/domain/test';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { extractCsv } from './extract-csv';

const CATEGORIES = [
  ...TEST_CATEGORIES,
  { id: 'transfer', key: null, name: 'Transfer', kind: 'expense' },
  { id: 'formula', key: null, name: '=Gifts, "misc"', kind: 'income' },
];
const TAGS = ['Business', 'Tokyo, 2026', '-draft', '"quoted"', '出張', '2026', 'None'].map((name) => ({
  id: name,
  name,
}));
const MISLEADING_TEXTS = [
  '',
  '=SUM(A1)',
  "'=1",
  '="1"',
  '-',
  'null',
  'Total',
  'Opening balance',
  'ATM',
  'Refund',
  'POS SHOP 1234',
  '12.50',
  '2026-01-02',
  'EUR',
  'Debit',
  'a;b;c\td',
  'line 1\r\nline 2',
  'らーめん',
  'مقهى',
  '🍕',
];

const textArbitrary = fc
  .oneof(
    fc.constantFrom(...MISLEADING_TEXTS),
    fc.string({ maxLength: 40 }),
    fc.string({ unit: 'grapheme', maxLength: 8 }),
  )
  .map((text) => text.trim());

const transactionArbitrary = fc
  .record({
    category: fc.constantFrom(...CATEGORIES),
    isRefund: fc.boolean(),
    minorUnits: fc.oneof(fc.bigInt(1n, 999_999n), fc.bigInt(1n, 10n ** 12n - 1n)),
    hasTax: fc.boolean(),
    currency: fc.constantFrom('EUR', 'USD', 'JPY', 'KWD', 'ALL', 'TRY'),
    date: fc.date({ min: new Date('1990-01-01'), max: new Date('2026-03-01'), noInvalidDate: true }),
    merchant: textArbitrary,
    note: textArbitrary,
    tagIds: fc.subarray(TAGS.map(({ id }) => id)),
  })
  .map(({ category, minorUnits, hasTax, date, ...fields }) =>
    buildTransaction({
      ...fields,
      type: category.kind,
      categoryId: category.id,
      amount: toDecimalString(minorUnits, fields.currency),
      taxAmount: hasTax ? toDecimalString(minorUnits / 6n, fields.currency) : null,
      date: date.toISOString().slice(0, 10),
    }),
  );

function importExport(transactions, categories) {
  const { header, formatRow } = createCsvWriter({
    homeCurrency: 'EUR',
    categories: CATEGORIES,
    tags: TAGS,
    getReceiptFileName: () => 'receipt.jpg',
  });
  const bytes = Buffer.from(header + transactions.map(formatRow).join(''));
  return extractCsv(bytes, buildExtractionContext({ categories })).drafts;
}

function selectEnteredFields({
  type,
  isRefund,
  amount,
  currency,
  taxAmount,
  date,
  merchant,
  categoryId,
  note,
  tagIds,
  tagNames,
  transferKind,
}) {
  return {
    type,
    isRefund,
    amount,
    currency,
    taxAmount,
    date,
    merchant: merchant ?? '',
    categoryId,
    note: note ?? '',
    tags: tagIds ?? tagNames,
    transferKind,
  };
}

describe("importing the app's own export", () => {
  it('restores every entered field', () => {
    fc.assert(
      fc.property(fc.array(transactionArbitrary, { minLength: 1, maxLength: 6 }), (transactions) => {
        expect(importExport(transactions, CATEGORIES).map(selectEnteredFields)).toEqual(
          transactions.map(selectEnteredFields),
        );
      }),
      { seed: 7, numRuns: 300 },
    );
  });

  it('restores a charged amount', () => {
    const fields = { amount: '5000.00', currency: 'USD', chargedAmount: '4512.00', chargedCurrency: 'EUR' };

    expect(importExport([buildTransaction(fields)], CATEGORIES)).toMatchObject([fields]);
  });

  it('names a category that the new account lacks', () => {
    const [draft] = importExport([buildTransaction({ categoryId: 'transfer' })], TEST_CATEGORIES);

    expect(draft.newCategoryName).toBe('Transfer');
  });
});
