import { describe, expect, it } from 'vitest';

import { CURRENCIES, getCurrency } from './currencies';

describe('currencies', () => {
  it('lists 168 distinct codes', () => {
    expect(new Set(CURRENCIES.map(({ code }) => code)).size).toBe(168);
  });

  it.each([
    ['USD', 2],
    ['JPY', 0],
    ['KWD', 3],
    ['HUF', 2],
  ])('gives %s %i minor digits', (code, expected) => {
    expect(getCurrency(code).minorDigits).toBe(expected);
  });

  it('throws for an unknown code', () => {
    expect(() => getCurrency('SOL')).toThrow('received "SOL"');
  });
});
