import { describe, expect, it } from 'vitest';

import { createRepeatSchedule, createSchedule, editSchedule, listOccurrenceDates } from './schedule';

describe('listOccurrenceDates', () => {
  it.each([
    ['weekly', ['2026-12-24', '2026-12-31', '2027-01-07']],
    ['monthly', ['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30', '2027-05-31']],
    ['monthly', ['2028-01-30', '2028-02-29', '2028-03-30']],
    ['quarterly', ['2026-08-31', '2026-11-30', '2027-02-28', '2027-05-31']],
    ['yearly', ['2028-02-29', '2029-02-28', '2030-02-28', '2031-02-28', '2032-02-29']],
  ])('repeats %s on %j', (frequency, expectedDates) => {
    const schedule = createSchedule(frequency, expectedDates[0]);

    expect(listOccurrenceDates(schedule, expectedDates.at(-1))).toEqual(expectedDates);
  });
});

describe('createRepeatSchedule', () => {
  it.each([
    ['2019-05-03', '2027-04-03'],
    ['2027-02-24', '2027-03-24'],
    ['2027-03-24', '2027-04-24'],
    ['2027-03-25', '2027-04-25'],
  ])('repeats a transaction of %s on %s', (date, expectedDate) => {
    expect(createRepeatSchedule('monthly', date, '2027-03-24').nextDate).toBe(expectedDate);
  });
});

describe('editSchedule', () => {
  const schedule = { frequency: 'monthly', nextDate: '2027-02-28', dayOfMonth: 31 };

  it('keeps day 31 when the frequency changes in February', () => {
    expect(editSchedule(schedule, 'quarterly', '2027-02-28').dayOfMonth).toBe(31);
  });

  it('takes the day of a new date', () => {
    expect(editSchedule(schedule, 'monthly', '2027-03-15').dayOfMonth).toBe(15);
  });
});
