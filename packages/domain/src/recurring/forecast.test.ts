import { describe, expect, it } from 'vitest';

import { buildRecurringRule } from '../../test';
import { calculateMonthlyTotal, convertRule, listUpcomingOccurrences } from './forecast';

const RATE_SNAPSHOT = { date: '2027-03-24', base: 'USD', rates: { USD: '1', EUR: '0.92' } };

function buildConvertedRule(overrides) {
  return convertRule(buildRecurringRule(overrides), 'USD', RATE_SNAPSHOT);
}

describe('calculateMonthlyTotal', () => {
  it.each([
    [{ frequency: 'weekly', amount: '10.00' }, 4333n],
    [{ frequency: 'quarterly', amount: '200.00' }, 6667n],
    [{ frequency: 'yearly', amount: '120.00' }, 1000n],
    [{ amount: '92.00', currency: 'EUR' }, 10000n],
    [{ amount: '5.00', isRefund: true }, -500n],
    [{ isPaused: true }, 0n],
    [{ type: 'income' }, 0n],
  ])('counts %j as expenses of %s', (overrides, expected) => {
    expect(calculateMonthlyTotal([buildConvertedRule(overrides)], 'expense')).toBe(expected);
  });
});

describe('listUpcomingOccurrences', () => {
  it("orders the month's remaining dates of the active rules", () => {
    const rules = [
      { nextDate: '2027-03-28' },
      { nextDate: '2027-03-24', frequency: 'weekly' },
      { nextDate: '2027-03-26', isPaused: true },
      { nextDate: '2027-04-01' },
    ].map(buildConvertedRule);

    const dates = listUpcomingOccurrences(rules, '2027-03').map(({ date }) => date);

    expect(dates).toEqual(['2027-03-24', '2027-03-28', '2027-03-31']);
  });
});
