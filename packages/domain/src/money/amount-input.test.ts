import { describe, expect, it } from 'vitest';

import { parseAmountInput } from './amount-input';

describe('parseAmountInput', () => {
  it.each([
    ['12,50', ',', '12.50'],
    ['12.50', ',', '12.50'],
    ['12,50', '.', '12.50'],
    ['1.234', ',', '1234'],
    ['1.275', '.', '1.275'],
    ['0.275', ',', '0.275'],
    ['1.234,56', '.', '1234.56'],
    ['12,34,567.80', '.', '1234567.80'],
    ["1'234.50", '.', '1234.50'],
    [' 1 234,5 ', ',', '1234.5'],
    ['.5', '.', '0.5'],
    ['007.', '.', '7'],
    ['١٢٫٥', '.', '12.5'],
  ])('parses "%s" with the decimal separator "%s"', (input, decimalSeparator, expected) => {
    expect(parseAmountInput(input, decimalSeparator)).toBe(expected);
  });

  it.each(['', '.', 'abc', '-5', '1.2.3', '1e5'])('returns null for "%s"', (input) => {
    expect(parseAmountInput(input, '.')).toBeNull();
  });
});
