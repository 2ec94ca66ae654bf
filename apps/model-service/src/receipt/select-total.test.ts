import { isLowConfidence } from '@expense-tracker/domain';
import { describe, expect, it } from 'vitest';

import { extractReceiptText } from '../../test/receipt-page';

describe('the total', () => {
  it.each([
    [
      'prefers the total to the cash tendered',
      'Soup  6.50\nTea  2.00\nTotal  8.50\nCash  20.00\nChange  11.50',
      '8.50',
    ],
    ['is tendered minus change when no label is readable', 'Xq  $8.50\nZv  $20.00\nWk  $11.50\n10/25/2026', '8.50'],
    [
      'is the sum of the items when no label is readable',
      'Soup  6.50\nTea  2.00\nPie  3.25\nXq  11.75\nZv  99.99',
      '11.75',
    ],
    ['includes tax that is added after a first total', 'Total  40.00\nTax  3.30\nVisa  43.30', '43.30'],
    ['includes cash rounding', 'Total  10.02\nRounding  0.02\nTotal  10.00', '10.00'],
    [
      'includes cash rounding whose amount is unreadable',
      'Grand Total  12.48\nRounding  002\nNet Total  12.50',
      '12.50',
    ],
    ['is the net amount plus an unreadable tax', 'Soup  20.00\nNet  20.00\nVAT 19%\nXq  23.80\n02.10.2026', '23.80'],
    ['includes a tip that was given', 'Total  40.00\nTip  6.00\nVisa  46.00', '46.00'],
    ['excludes suggested tips', 'Total  40.00\n18% Tip  7.20  Total  47.20\n20% Tip  8.00  Total  48.00', '40.00'],
    ['excludes a discount that follows a first total', 'Total  50.00\nCoupon  5.00\nTotal  45.00', '45.00'],
    [
      'excludes cash back',
      'Total  46.30\nCash back  20.00\nDebit  66.30\nChange  20.00\nTotal purchase  66.30',
      '46.30',
    ],
    ['reads a euro sign as the decimal separator', 'Total  24€50', '24.50'],
    ['ignores the sum of savings', 'Total  12.00\nTotal savings  30.00', '12.00'],
    ['ignores a remaining balance', 'Total  4.50\nGift card  4.50\nCard balance  95.50', '4.50'],
    ['ignores an item named like a total', 'Colgate Total Whitening  3.49\nSoap  1.00\nBalance  4.49', '4.49'],
    ['ignores the sum row of a tax table', 'To pay  12.00\nRate  Net  VAT\nTotal  10.00  2.00', '12.00'],
    ['adds up partial totals', 'Food total  30.00\nTotal  12.00\nTotal  42.00', '42.00'],
    ['covers a payment split between two cards', 'Total  50.00\nVisa  30.00\nMastercard  20.00', '50.00'],
    ['ignores a conversion into a second currency', 'Zürich\nMwSt 8.1%\nTotal CHF  54.50\nTotal EUR  58.10', '54.50'],
    ['reads a label on the line above', 'Bread  3.00\nDeposit  30.00\nTOTAL\n3.20', '3.20'],
    ['reads a final net amount', 'Fare  80.00\nToll  5\nNet amount  85.00', '85.00'],
    ['repairs a space after the decimal separator', 'Summe  12, 90', '12.90'],
    ['repairs the letter O in a price', 'Total  1O.5O', '10.50'],
    ['restores a lost decimal point', 'Paint  7.42\nTotal  742\nCash  10.00', '7.42'],
    ['tolerates a misread label', 'Deposit  30.00\nTOTEL  12.40', '12.40'],
  ])('%s', (_, text, expected) => {
    expect(extractReceiptText(text).amount).toBe(expected);
  });
});

describe('the confidence of the total', () => {
  it('is high when the arithmetic holds', () => {
    const { confidence } = extractReceiptText('Subtotal  40.00\nTax  3.30\nTotal  43.30');

    expect(isLowConfidence(confidence.amount)).toBe(false);
  });

  it.each([
    ['two totals disagree', 'Total  43.30\nTotal  48.30'],
    ['a tip line is left for handwriting', 'Amount  43.30\nVisa  43.30\nTip\nTotal'],
    ['the payment differs in one digit', 'Total  43.30\nVisa  43.80'],
    ['subtotal and tax add up to something else', 'Subtotal  40.00\nTax  3.30\nTotal  93.30'],
  ])('is low when %s', (_, text) => {
    expect(isLowConfidence(extractReceiptText(text).confidence.amount)).toBe(true);
  });
});

describe('a refund', () => {
  it.each([
    ['a negative total', 'Shirt  -19.99\nTotal  -19.99'],
    ['a heading', '*** REFUND ***\nShirt  19.99\nTotal  19.99'],
    ['the label of the total', 'Shirt  19.99\nTotal refund  19.99\nVisa  19.99'],
  ])('is recognised by %s', (_, text) => {
    expect(extractReceiptText(text)).toMatchObject({ type: 'expense', isRefund: true, amount: '19.99' });
  });

  it.each([
    ['a refund policy', 'No refund without receipt\nTotal  19.99'],
    ['a negative payment', 'Total  19.99\nVisa  -19.99'],
    ['a dash between label and amount', 'Shirt  19.99\nTotal  -19.99\nCash  19.99'],
  ])('is not inferred from %s', (_, text) => {
    expect(extractReceiptText(text).isRefund).toBe(false);
  });
});
