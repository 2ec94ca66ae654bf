import { isCalendarDate, isCurrencyCode } from '@expense-tracker/domain';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { findAmounts } from './amounts';
import { findCurrencies } from './currencies';
import { findDates } from './dates';

const fragment = fc.oneof(
  fc.nat(2600).map(String),
  fc.nat(31).map(String),
  fc.constantFrom(...' .,/-:$€年月'),
  fc.constantFrom('Oct', 'USD', 'kr', '令和'),
  fc.string({ unit: 'binary', maxLength: 3 }),
);
const arbitraryText = fc.array(fragment, { size: 'medium' }).map((fragments) => fragments.join(''));

function assertForAnyText(checkText) {
  fc.assert(fc.property(arbitraryText, checkText), { seed: 1, numRuns: 300 });
}

describe('the readers on arbitrary text', () => {
  it('return amounts as decimal strings', () => {
    assertForAnyText((text) => {
      expect(findAmounts(text).filter(({ value }) => !/^\d{1,12}(?:\.\d+)?$/.test(value))).toEqual([]);
    });
  });

  it('return valid dates', () => {
    assertForAnyText((text) => {
      const dates = findDates(text, { latestYearlessDate: '2026-10-02' });

      expect(dates.filter(({ date }) => !isCalendarDate(date))).toEqual([]);
    });
  });

  it('return supported currencies', () => {
    assertForAnyText((text) => {
      expect(findCurrencies(text).filter(({ currencies }) => !currencies.every(isCurrencyCode))).toEqual([]);
    });
  });
});
