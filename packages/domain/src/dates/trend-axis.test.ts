import { describe, expect, it } from 'vitest';

import { selectPeriod } from './period-selection';
import { getTrendAxis } from './trend-axis';

const TODAY = '2026-03-24';

describe('getTrendAxis', () => {
  it.each([
    ['the current month', selectPeriod(TODAY, 'month'), '2025-10-01', '2026-03-31'],
    ['the current year', selectPeriod(TODAY, 'year'), '2025-04-01', '2026-03-31'],
    ['a past year', selectPeriod('2025-06-01', 'year'), '2025-01-01', '2025-12-31'],
  ])('spans the months that lead up to the end of %s', (_, selection, from, to) => {
    const { periods } = getTrendAxis(selection, TODAY);

    expect([periods[0].from, periods.at(-1).to]).toEqual([from, to]);
  });

  it.each([
    ['2026-03-24', 1, 'day'],
    ['2026-03-01', 4, 'week'],
    ['2025-09-15', 7, 'month'],
    ['2024-02-01', 9, 'quarter'],
    ['2020-06-01', 7, 'year'],
  ])('splits a custom period from %s into %i of unit %s', (from, periodCount, unit) => {
    const axis = getTrendAxis({ unit: 'custom', from, to: TODAY }, TODAY);

    expect([axis.periods.length, axis.unit]).toEqual([periodCount, unit]);
  });

  it('stays within a custom period', () => {
    const { periods } = getTrendAxis({ unit: 'custom', from: '2025-12-15', to: TODAY }, TODAY);

    expect([periods[0], periods.at(-1)]).toEqual([
      { from: '2025-12-15', to: '2025-12-31' },
      { from: '2026-03-01', to: '2026-03-24' },
    ]);
  });
});
