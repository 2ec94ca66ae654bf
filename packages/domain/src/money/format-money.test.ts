import { describe, expect, it } from 'vitest';

import { formatMoney, formatMoneyParts } from './format-money';

describe('formatMoney', () => {
  it.each([
    [123450n, 'USD', 'en-US', '$1,234.50'],
    [-5n, 'EUR', 'en-US', '−€0.05'],
    [123450n, 'EUR', 'de-DE', '1.234,50\u00a0€'],
    [125000000n, 'VND', 'en-US', '₫125,000,000'],
    [1275n, 'KWD', 'en-US', 'KWD\u00a01.275'],
    [1234567800n, 'INR', 'en-IN', '₹1,23,45,678.00'],
    [900719925474099301n, 'USD', 'en-US', '$9,007,199,254,740,993.01'],
  ])('formats %s %s in %s', (minorUnits, currency, locale, expected) => {
    expect(formatMoney(minorUnits, currency, { locale })).toBe(expected);
  });

  it.each([
    [100n, '+$1.00'],
    [0n, '$0.00'],
  ])('formats %s with showPlusSign', (minorUnits, expected) => {
    expect(formatMoney(minorUnits, 'USD', { locale: 'en-US', showPlusSign: true })).toBe(expected);
  });

  it('writes the ISO code on request', () => {
    expect(formatMoney(2400n, 'JPY', { locale: 'en-US', currencyDisplay: 'code' })).toBe('JPY\u00a02,400');
  });
});

describe('formatMoneyParts', () => {
  it('separates the decimals from a trailing symbol', () => {
    expect(formatMoneyParts(-123450n, 'EUR', { locale: 'de-DE' })).toEqual({
      integerPart: '−1.234',
      fractionPart: ',50',
      suffix: '\u00a0€',
    });
  });
});
