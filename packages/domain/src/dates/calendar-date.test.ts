import { describe, expect, it } from 'vitest';

import { addMonths, getCalendarDate, isCalendarDate } from './calendar-date';

describe('getCalendarDate', () => {
  it.each([
    ['Pacific/Pago_Pago', '2026-03-01'],
    ['UTC', '2026-03-02'],
    ['UTC+14', '2026-03-03'],
  ])('returns the date in %s', (timeZone, expected) => {
    expect(getCalendarDate(new Date('2026-03-02T10:30:00Z'), timeZone)).toBe(expected);
  });
});

describe('isCalendarDate', () => {
  it.each([
    ['2024-02-29', true],
    ['2026-02-29', false],
    ['20260302', false],
    ['2026-03-02T00:00', false],
  ])('classifies "%s" as %s', (text, expected) => {
    expect(isCalendarDate(text)).toBe(expected);
  });
});

describe('addMonths', () => {
  it.each([
    ['2026-12', 1, '2027-01'],
    ['2026-03', -15, '2024-12'],
  ])('moves %s by %i months', (month, monthCount, expected) => {
    expect(addMonths(month, monthCount)).toBe(expected);
  });
});
