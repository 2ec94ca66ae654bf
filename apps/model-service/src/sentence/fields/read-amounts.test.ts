import { describe, expect, it } from 'vitest';

import { parseDraft } from '../../../test/parse-test-message';

describe('tax', () => {
  it.each([
    'toner 120 including 20 VAT',
    'toner 120, tax was 20',
    'toner 120, 20 of that was tax',
    'toner 120 incl. 20% VAT',
    'toner 100 plus 20 VAT',
    'toner 100 + 20% VAT',
    'VAT 20, total 120',
    'Toner 100 zzgl. 20 MwSt',
    'encre 120 dont 20 de TVA',
  ])('reads "%s" as 120 with a tax of 20', (message) => {
    expect(parseDraft(message)).toMatchObject({ amount: '120.00', taxAmount: '20.00' });
  });

  it('reads a tax without another amount as the payment', () => {
    expect(parseDraft('tax 200')).toMatchObject({ amount: '200.00', taxAmount: null, category: 'Taxes' });
  });
});

describe('the total paid', () => {
  it.each([
    ['dinner 60 plus 10 tip', '70.00'],
    ['dinner 60, tip 10', '70.00'],
    ['dinner 60 + 15% tip', '69.00'],
    ['dinner 60 including 10 tip', '60.00'],
    ['dinner 60, tip 10, total 70', '70.00'],
    ['dinner 90, my share 30', '30.00'],
    ['my half of the 90 euro dinner was 45', '45.00'],
    ['lunch 14, sorry 15', '15.00'],
    ['3 coffees at 4.50 each', '13.50'],
    ['2 x 4.50 coffee', '9.00'],
    ['coffee 4.50 x 2', '9.00'],
    ['3x beer 15', '15.00'],
    ['hotel 3 nights at 80 per night', '240.00'],
    ['gym 30/month', '30.00'],
  ])('of "%s" is %s', (message, expected) => {
    expect(parseDraft(message).amount).toBe(expected);
  });
});

it('has low confidence in the amount of a split bill', () => {
  expect(parseDraft('dinner 120 split 4 ways').confidence.amount).toBe(0.6);
});
