import { describe, expect, it } from 'vitest';

import { getComparisonPeriod, selectPeriod, shiftPeriod } from './period-selection';

describe('shiftPeriod', () => {
  it.each([
    ['month', 1, '2026-02-01', '2026-02-28'],
    ['quarter', -1, '2025-10-01', '2025-12-31'],
    ['year', -1, '2025-01-01', '2025-12-31'],
  ])('moves a %s by %i', (unit, direction, from, to) => {
    expect(shiftPeriod(selectPeriod('2026-01-31', unit), direction)).toEqual({ unit, from, to });
  });

  it('moves a custom period by its own length', () => {
    expect(shiftPeriod({ unit: 'custom', from: '2026-03-01', to: '2026-03-10' }, -1)).toEqual({
      unit: 'custom',
      from: '2026-02-19',
      to: '2026-02-28',
    });
  });
});

describe('getComparisonPeriod', () => {
  it.each([
    ['a finished month with the whole previous one', 'month', '2026-04-02', '2026-02-01', '2026-02-28'],
    ['an unfinished month with as many days', 'month', '2026-03-09', '2026-02-01', '2026-02-09'],
    ['30 days of March with no more than February', 'month', '2026-03-30', '2026-02-01', '2026-02-28'],
    ['an unfinished year with as many days', 'year', '2026-03-09', '2025-01-01', '2025-03-09'],
  ])('compares %s', (_, unit, today, from, to) => {
    expect(getComparisonPeriod(selectPeriod('2026-03-01', unit), today)).toMatchObject({ from, to });
  });
});
