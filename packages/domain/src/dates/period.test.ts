import { describe, expect, it } from 'vitest';

import { getPeriod, listTrailingMonths } from './period';

describe('getPeriod', () => {
  it.each([
    ['month', '2024-02-01', '2024-02-29'],
    ['quarter', '2024-01-01', '2024-03-31'],
    ['year', '2024-01-01', '2024-12-31'],
  ])('returns the %s that contains the date', (unit, from, to) => {
    expect(getPeriod('2024-02-10', unit)).toEqual({ from, to });
  });
});

describe('listTrailingMonths', () => {
  it('crosses a year boundary', () => {
    expect(listTrailingMonths('2026-02', 3)).toEqual(['2025-12', '2026-01', '2026-02']);
  });
});
