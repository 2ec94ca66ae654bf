import { describe, expect, it } from 'vitest';

import { findAmounts, inferDecimalSeparator, parseAmount } from './amounts';
import { toCurrencyAmount } from './currency-amount';

function findValues(text, options) {
  return findAmounts(text, options).map(({ value }) => value);
}

describe('findAmounts', () => {
  it.each([
    ['12.50', '12.50'],
    ['12,50', '12.50'],
    ['1,234.50', '1234.50'],
    ['1.234,50', '1234.50'],
    ['1 234,50', '1234.50'],
    ["1'234.50", '1234.50'],
    ['1,23,456.00', '123456.00'],
    ['1.234.567', '1234567'],
    ['.99', '0.99'],
    ['Rs.50', '50'],
    ['١٢٫٥', '12.5'],
    ['￥１，２００', '1200'],
    ['0.125', '0.125'],
  ])('reads %s as %s', (text, expected) => {
    expect(findValues(text)).toEqual([expected]);
  });

  it.each(['19%', '12:41', '02.10.2026', '2026-10-02', '10/02', '4111111111111111'])('skips %s', (text) => {
    expect(findAmounts(text)).toEqual([]);
  });

  it.each(['-5.00', '-$5.00', '$-5.00', '5.00-', '(5.00)', '($5.00)', '−5,00 €'])('reads %s as negative', (text) => {
    expect(findAmounts(text)[0].isNegative).toBe(true);
  });

  it.each(['Lunch - 5.00', 'Total-----5.00', '5,-'])('does not read the dash of "%s" as a sign', (text) => {
    expect(findAmounts(text)[0].isNegative).toBe(false);
  });

  it.each([
    [undefined, '1275'],
    [',', '1275'],
    ['.', '1.275'],
  ])('reads 1.275 with the decimal separator %s as %s', (decimalSeparator, expected) => {
    expect(findValues('1.275', { decimalSeparator })).toEqual([expected]);
  });

  it('separates a quantity from a price with splitsAtSpaces', () => {
    expect(findValues('2 120,00', { splitsAtSpaces: true })).toEqual(['2', '120.00']);
  });

  it('does not group an amount with the date before it', () => {
    expect(findValues('10/12 300.00')).toEqual(['300.00']);
  });

  it('reports the position of the digits', () => {
    expect(findAmounts('Total $12.50')).toMatchObject([{ start: 7, end: 12 }]);
  });
});

describe('parseAmount', () => {
  it('returns null for a cell with two numbers', () => {
    expect(parseAmount('2 x 4.20')).toBeNull();
  });
});

describe('inferDecimalSeparator', () => {
  it.each([
    [['1.234', '12,50'], ','],
    [['1,234', '12.50'], '.'],
    [['1.234.567'], ','],
    [['1.234', '02.10.2026'], null],
  ])('infers from %j the separator %s', (texts, expected) => {
    expect(inferDecimalSeparator(texts)).toBe(expected);
  });
});

describe('toCurrencyAmount', () => {
  it.each([
    ['12.5', 'USD', '12.50'],
    ['500.00', 'JPY', '500'],
    ['12.5', 'JPY', null],
  ])('converts %s %s to %s', (value, currency, expected) => {
    expect(toCurrencyAmount(value, currency)).toBe(expected);
  });
});
