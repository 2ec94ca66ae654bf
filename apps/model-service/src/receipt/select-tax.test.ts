import { describe, expect, it } from 'vitest';

import { extractReceiptText } from '../../test/receipt-page';

describe('the tax', () => {
  it.each([
    ['is read from its line', 'Subtotal  40.00\nTax  3.30\nTotal  43.30', '3.30'],
    ['adds different taxes', 'Subtotal  40.00\nGST  2.00\nPST  2.80\nTotal  44.80', '4.80'],
    ['adds equal taxes with different names', 'CGST  6.90\nSGST  6.90\nTotal  300.00', '13.80'],
    ['counts a tax printed twice once', 'VAT  2.00\nTotal  15.00\nVisa  15.00\nVAT  2.00', '2.00'],
    ['adds the tax of each night', 'Room  100.00\nTax  9.00\nRoom  100.00\nTax  9.00\nTotal  218.00', '18.00'],
    ['does not add a printed sum to its parts', 'VAT A  1.20\nVAT B  0.45\nTotal VAT  1.65\nTotal  20.00', '1.65'],
    [
      'adds the rows of a table',
      'Summe  22,60\nMwSt  Netto  Brutto\nA 7%  0,70  10,00  10,70\nB 19%  1,90  10,00  11,90',
      '2.60',
    ],
    ['is not the rate column of a table', 'Totalt  250,00\nMoms%  Moms  Netto\n25,00  50,00  200,00', '50.00'],
    ['is not the taxed amount', 'Total  119,00\nMwSt 19% von  100,00  19,00', '19.00'],
    ['is read from "total includes"', 'Total  22.00\nTotal includes GST of  2.00', '2.00'],
    ['is found by its rate when the label is unreadable', 'Berlin\nSumme  23,80\nXq  20,00\nZv  3,80', '3.80'],
    ['adds taxes of a few cents', 'Madrid\nTotal  0,80\nIVA\n10%  0,45  0,04\n21%  0,26  0,05', '0.09'],
    ['is not a service charge', 'Subtotal  50.00\nService charge 10%  5.00\nTotal  55.00', null],
    ['is not a tax number', 'VAT No 123 4567 89\nTotal  500.00', null],
    ['never exceeds the total', 'Tax  90.00\nTotal  10.00\nVisa  10.00', null],
  ])('%s', (_, text, expected) => {
    expect(extractReceiptText(text).taxAmount).toBe(expected);
  });
});
