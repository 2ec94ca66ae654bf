import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { toDecimalString, toMinorUnits } from './minor-units';

describe('toMinorUnits', () => {
  it.each([
    ['12.5', 'USD', 1250n],
    ['1.275', 'KWD', 1275n],
    ['500.000', 'JPY', 500n],
    ['-0.05', 'EUR', -5n],
    ['9007199254740993.01', 'USD', 900719925474099301n],
  ])('converts %s %s', (amount, currency, expected) => {
    expect(toMinorUnits(amount, currency)).toBe(expected);
  });

  it.each(['10.123', '1e3', '12,50', ''])('rejects "%s" in USD', (amount) => {
    expect(() => toMinorUnits(amount, 'USD')).toThrow(RangeError);
  });

  it('inverts toDecimalString', () => {
    fc.assert(
      fc.property(fc.bigInt(), fc.constantFrom('USD', 'JPY', 'KWD'), (minorUnits, currency) => {
        expect(toMinorUnits(toDecimalString(minorUnits, currency), currency)).toBe(minorUnits);
      }),
      { seed: 1 },
    );
  });
});
