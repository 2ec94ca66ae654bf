import { describe, expect, it } from 'vitest';

import { importCsv, STATEMENT_CONTEXT } from '../../../test/statements/statement-helpers';
import { cleanDescription } from './clean-description';

function importRow(description, amount, context) {
  return importCsv(
    `Date,Description,Amount\n2026-09-01,IKEA 0042,-80.00\n2026-09-01,Elm,-8.00\n2026-09-02,${description},${amount}`,
    {},
    context,
  ).drafts[2];
}

function importCategory(category) {
  return importCsv(`Date,Payee,Category,Amount\n2026-09-01,Lidl,${category},-8.00`).drafts[0];
}

describe('cleanDescription', () => {
  it.each([
    ['POS 03/14 SQ *HARBOUR BEANS #12 OAKLAND CA', 'Harbour Beans'],
    ['CARD PAYMENT TO ELM BOOKS LONDON GBR', 'Elm Books'],
    ['PAYPAL *SPOTIFY 35314369001', 'Spotify'],
    ['NETFLIX.COM', 'Netflix'],
    ['PRLV SEPA CHENE HABITAT', 'Chene Habitat'],
    ['UPI/DR/412345678901/OAK STORES/oak@okbank', 'Oak Stores'],
    ['Fast payment\nTRANSFER 8373579\nTO: Oak Holdings', 'Oak Holdings'],
    ['Card transaction of 12.50 EUR issued by Elm Books', 'Elm Books'],
    ['ACME CORP PPD ID: 1234567', 'Acme Corp'],
    ['BANK OF IRELAND', 'Bank Of Ireland'],
    ['Studio 54', 'Studio 54'],
    ['DIRECT DEBIT', 'Direct Debit'],
    ['ｻｸﾗｼｮﾃﾝ', 'サクラショテン'],
    ['000123', null],
  ])('reduces %j to %j', (description, expected) => {
    expect(cleanDescription(description)).toBe(expected);
  });
});

describe('merchant', () => {
  it('leaves the full description in the note', () => {
    expect(importRow('POS ELM BOOKS 4471', '-9.00')).toMatchObject({
      merchant: 'Elm Books',
      note: 'POS ELM BOOKS 4471',
    });
  });

  it("follows the user's history", () => {
    const context = { ...STATEMENT_CONTEXT, merchants: [{ name: 'Café Linden', categoryId: 'office' }] };

    expect(importRow('CAFE LINDEN 4471', '-9.00', context)).toMatchObject({
      merchant: 'Café Linden',
      categoryId: 'office',
    });
  });
});

describe('transfers', () => {
  it.each([
    ['Credit card repayment', '-400.00', 'cardRepayment'],
    ['Transfer to savings', '-400.00', 'ownAccount'],
    ['Exchanged to USD', '-400.00', 'currencyExchange'],
    ['Bargeldauszahlung', '-400.00', 'cashWithdrawal'],
    ['ATM fee', '-2.00', undefined],
    ['Transfer to Sam Lee', '-400.00', undefined],
  ])('marks "%s" of %s as %s', (description, amount, expected) => {
    expect(importRow(description, amount).transferKind).toBe(expected);
  });
});

describe('money in', () => {
  it.each([
    ['Refund Oak Shoes', '30.00', { type: 'expense', isRefund: true }],
    ['IKEA 0042', '30.00', { type: 'expense', isRefund: true, categoryId: 'shopping' }],
    ['IKEA 0042', '2400.00', { type: 'income', isRefund: false }],
    ['Tax refund', '30.00', { type: 'income', isRefund: false }],
    ['Acme payroll', '2400.00', { type: 'income', isRefund: false, categoryId: 'salary' }],
  ])('reads "%s" of %s as %j', (description, amount, expected) => {
    expect(importRow(description, amount)).toMatchObject(expected);
  });
});

describe("the file's category", () => {
  it('outranks the suggestion', () => {
    expect(importCategory('OFFICE').categoryId).toBe('office');
  });

  it('is offered as new when the user lacks it', () => {
    expect(importCategory('Pets').newCategoryName).toBe('Pets');
  });

  it('is ignored when it is a placeholder', () => {
    expect(importCategory('Uncategorized')).not.toHaveProperty('newCategoryName');
  });
});
