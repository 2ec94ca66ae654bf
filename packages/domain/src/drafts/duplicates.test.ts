import { describe, expect, it } from 'vitest';

import { buildDraftFields, buildIndexedTransaction } from '../../test';
import { isDateInPeriod } from '../dates/period';
import { matchDuplicates, scaleTaxAmount } from './duplicates';

const PURCHASE = { amount: '100.00', currency: 'USD', date: '2026-06-10', merchant: 'Harbor Deli' };
const STATEMENT = { source: 'pdf', documentType: 'statement' };
const INVOICE = { source: 'pdf', documentType: 'invoice' };

/** Returns the reason for each draft, or null. One EUR is USD 1.25. */
function listReasons(draftOverrides, savedOverrides, batch = STATEMENT) {
  const drafts = draftOverrides.map((overrides, id) => ({
    ...batch,
    id,
    fields: buildDraftFields({ ...PURCHASE, ...overrides }),
  }));
  const transactions = savedOverrides.map((overrides) => buildIndexedTransaction({ ...PURCHASE, ...overrides }));
  const matches = matchDuplicates(drafts, {
    queryTransactions: (period) => transactions.filter(({ date }) => isDateInPeriod(date, period)),
    getRateToHome: ({ currency }) => (currency === 'EUR' ? '1.25' : '1'),
  });
  return drafts.map(({ id }) => matches.get(id)?.reason ?? null);
}

describe('matchDuplicates', () => {
  it.each([
    ['the same purchase', {}, 'sameDate'],
    ['the purchase under another name', { merchant: 'Lunch' }, 'sameDate'],
    ['a purchase 4 days earlier', { date: '2026-06-06' }, 'nearbyDate'],
    ['a purchase 5 days earlier', { date: '2026-06-05' }, null],
    ['an amount one cent higher', { amount: '100.01' }, null],
    ['a refund of the amount', { isRefund: true }, null],
    ['income of the amount', { type: 'income' }, null],
    ['a foreign amount 5% lower', { currency: 'EUR', amount: '76.00', rateToHome: '1.25' }, 'otherCurrency'],
    ['a foreign amount 5% higher', { currency: 'EUR', amount: '84.00', rateToHome: '1.25' }, 'otherCurrency'],
    ['a foreign amount 6% lower', { currency: 'EUR', amount: '75.20', rateToHome: '1.25' }, null],
    ['an invoice 90 days earlier', { ...INVOICE, date: '2026-03-12' }, 'invoicePayment'],
    ['an invoice 91 days earlier', { ...INVOICE, date: '2026-03-11' }, null],
    ['an invoice issued a month later', { ...INVOICE, date: '2026-07-10' }, null],
    ["another company's earlier invoice", { ...INVOICE, date: '2026-05-10', merchant: 'Cloud Hosting' }, null],
    ['the last row of the previous statement', { ...STATEMENT, date: '2026-06-09' }, null],
  ])('compares a statement row with %s', (_, saved, expectedReason) => {
    expect(listReasons([{}], [saved])).toEqual([expectedReason]);
  });

  it("matches a charged amount that is far from the day's rate", () => {
    const saved = {
      currency: 'EUR',
      amount: '70.00',
      rateToHome: '1.25',
      chargedAmount: '100.00',
      amountHome: '100.00',
    };

    expect(listReasons([{}], [saved])).toEqual(['otherCurrency']);
  });

  it('matches an invoice to its later payment', () => {
    const payment = { ...STATEMENT, date: '2026-07-20', merchant: 'ACH HARBOR' };

    expect(listReasons([{}], [payment], INVOICE)).toEqual(['invoicePayment']);
  });

  it("does not match an invoice to last month's invoice", () => {
    expect(listReasons([{}], [{ ...INVOICE, date: '2026-05-10' }], INVOICE)).toEqual([null]);
  });

  it('converts a foreign receipt to compare it with a card charge', () => {
    const receipt = { source: 'receipt', documentType: 'receipt' };

    expect(listReasons([{ currency: 'EUR', amount: '78.00' }], [STATEMENT], receipt)).toEqual(['otherCurrency']);
  });

  it("does not match a message to yesterday's manual entry", () => {
    expect(listReasons([{}], [{ date: '2026-06-09' }], { source: 'chat', documentType: null })).toEqual([null]);
  });

  it('matches one of two identical purchases to one transaction', () => {
    expect(listReasons([{}, {}], [{}])).toEqual(['sameDate', null]);
  });

  it('prefers the row with the closest date', () => {
    expect(listReasons([{ date: '2026-06-13' }, { date: '2026-06-11' }], [{}])).toEqual([null, 'nearbyDate']);
  });

  it('prefers the row with a similar merchant', () => {
    expect(listReasons([{ merchant: 'City Books' }, { date: '2026-06-12' }], [{}])).toEqual([null, 'nearbyDate']);
  });

  it('matches each of 5,000 identical rows that are imported again', () => {
    const reasons = listReasons(Array(5000).fill({}), Array(5000).fill(STATEMENT));

    expect(new Set(reasons)).toEqual(new Set(['sameDate']));
  });
});

describe('scaleTaxAmount', () => {
  it.each([
    [{ amount: '23.80', currency: 'EUR' }, '3.80'],
    [{ amount: '26.10', currency: 'USD' }, '4.17'],
    [{ amount: '3900', currency: 'JPY' }, '623'],
  ])('gives %o the tax %s', (transaction, expectedTax) => {
    expect(scaleTaxAmount({ amount: '23.80', taxAmount: '3.80' }, transaction)).toBe(expectedTax);
  });
});
