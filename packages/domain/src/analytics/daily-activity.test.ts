import { describe, expect, it } from 'vitest';

import { buildReader } from '../../test/transaction-reader';
import { getCalendarDate } from '../dates/calendar-date';
import { calculateDailyActivity } from './daily-activity';

describe('calculateDailyActivity', () => {
  it.each([
    ['America/New_York', '2026-03-09T04:30:00Z', '2025-12-10', '2026-03-09'],
    ['Europe/Berlin', '2026-10-25T22:30:00Z', '2026-07-28', '2026-10-25'],
    ['America/Santiago', '2026-09-07T03:30:00Z', '2026-06-10', '2026-09-07'],
  ])('covers 90 distinct days across a daylight-saving change in %s', (timeZone, instant, first, last) => {
    const today = getCalendarDate(new Date(instant), timeZone);

    const dates = calculateDailyActivity(buildReader([]), today).map(({ date }) => date);

    expect([dates.length, new Set(dates).size, dates[0], dates.at(-1)]).toEqual([90, 90, first, last]);
  });

  it('keeps ordinary days apart beside an outlier', () => {
    const reader = buildReader(
      ['5.00', '20.00', '60.00', '900000.00'].map((amount, index) => ({ amount, date: `2026-03-2${index + 1}` })),
    );

    const levels = calculateDailyActivity(reader, '2026-03-24').map(({ level }) => level);

    expect(levels.slice(-5)).toEqual([0, 1, 2, 3, 4]);
  });

  it('marks a day that has only a refund as active', () => {
    const reader = buildReader([{ amount: '30.00', date: '2026-03-24', isRefund: true }]);

    expect(calculateDailyActivity(reader, '2026-03-24').at(-1)).toMatchObject({ amount: -3000n, level: 1 });
  });
});
