import { describe, expect, it } from 'vitest';

import { createFormatters } from '../../ui/formatters';
import { formatCompactMoney, formatPeriod } from './chart-formats';

const TODAY = '2027-03-24';

describe('formatCompactMoney', () => {
  it.each([
    [4250n, 'USD', 'en-US', '$43'],
    [460000n, 'EUR', 'en-US', '€4.6k'],
    [460000n, 'EUR', 'de-DE', '4,6k\u00a0€'],
    [-460000n, 'EUR', 'en-US', '−€4.6k'],
    [99960000n, 'USD', 'en-US', '$1M'],
    [125000000n, 'VND', 'en-US', '₫125M'],
    [460000n, 'CHF', 'en-US', '4.6k'],
  ])('abbreviates %s minor units of %s in %s as %s', (minorUnits, currency, locale, expected) => {
    expect(formatCompactMoney(createFormatters(locale, TODAY), minorUnits, currency)).toBe(expected);
  });
});

describe('formatPeriod', () => {
  it.each([
    ['2027-02-01', '2027-02-28', 'February'],
    ['2026-10-01', '2026-12-31', 'Q4 2026'],
    ['2026-01-01', '2026-12-31', '2026'],
    ['2027-02-01', '2027-02-24', 'Feb 1 – Feb 24'],
    ['2026-12-01', '2026-12-09', 'Dec 1 – Dec 9, 2026'],
    ['2027-02-01', '2027-02-01', 'Feb 1'],
  ])('names %s to %s as "%s"', (from, to, expected) => {
    expect(formatPeriod(createFormatters('en-US', TODAY), { from, to })).toBe(expected);
  });
});
