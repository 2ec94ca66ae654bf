import { isLowConfidence } from '@expense-tracker/domain';
import { describe, expect, it } from 'vitest';

import { extractReceiptText } from '../../test/receipt-page';

describe('the currency', () => {
  it.each([
    ['a code beside the total', 'Berlin\nTotal USD  9.50', 'USD'],
    ['a symbol', 'Total  £9.50', 'GBP'],
    ['a dollar sign alone', 'Total  $9.50', 'USD'],
    ['a dollar sign with a local tax rate', 'Tax 8%  0.70\nTotal  $9.50', 'USD'],
    ['Arabic beside an English abbreviation', 'مخبز النور الجديد\nTel 555\nالإجمالي  9.50', 'EGP'],
    ['a postcode', 'K1A 0B1\nTotal  $9.50', 'CAD'],
    ['a tax number', 'ABN 12 345 678 901\nTotal  $9.50', 'AUD'],
    ['a calling code', 'Tel +64 9 555 0100\nTotal  $9.50', 'NZD'],
    ['a domain', 'www.example.ch\nSumme  9.50', 'CHF'],
    ['a city', 'Dubai\nVAT 5%  0.45\nTotal  9.50', 'AED'],
    ['the language', 'Yhteensä  9,50\nKäteinen  9,50', 'EUR'],
    ['the currency of its date', 'Zagreb\n02.10.2021\nUkupno  9,50', 'HRK'],
  ])('follows from %s', (_, text, expected) => {
    expect(extractReceiptText(text)).toMatchObject({ currency: expected, isCurrencyDefaulted: false });
  });

  it('defaults to the home currency', () => {
    expect(extractReceiptText('Total  9.50')).toMatchObject({ currency: 'ZAR', isCurrencyDefaulted: true });
  });

  it.each([
    [{ homeCurrency: 'AUD' }, 'AUD'],
    [{ timeZone: 'America/Toronto' }, 'CAD'],
  ])('reads a dollar sign with %j as %s', (context, expected) => {
    expect(extractReceiptText('Total  $9.50', context).currency).toBe(expected);
  });

  it.each([
    [{}, false],
    [{ homeCurrency: 'AUD' }, true],
    [{ timeZone: 'America/Toronto' }, true],
  ])('highlights a dollar sign with %j: %s', (context, expected) => {
    expect(isLowConfidence(extractReceiptText('Total  $9.50', context).confidence.currency)).toBe(expected);
  });

  it("prefers the receipt's address to the time zone", () => {
    expect(extractReceiptText('Austin, TX 78701\nTotal  $9.50', { timeZone: 'America/Toronto' }).currency).toBe('USD');
  });
});
