import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { createFormatters } from './formatters';

describe('createFormatters', () => {
  it.each(['Pacific/Pago_Pago', 'Pacific/Kiritimati'])('formats the same calendar date in %s', (timeZone) => {
    vi.stubEnv('TZ', timeZone);
    onTestFinished(() => vi.unstubAllEnvs());

    expect(createFormatters('en-GB', '2026-03-24').formatDate('2026-03-01')).toBe('1 March');
  });

  it.each([
    ['2026-03-24', 'Today'],
    ['2026-03-23', 'Yesterday'],
    ['2025-12-31', '31 December 2025'],
  ])('formats %s relative to today', (date, expected) => {
    expect(createFormatters('en-GB', '2026-03-24').formatRelativeDate(date)).toBe(expected);
  });

  it.each([
    ['en-US', '.'],
    ['de-DE', ','],
    ['de-CH', '.'],
    ['ar-EG', '.'],
  ])('uses the decimal separator of %s', (locale, expected) => {
    expect(createFormatters(locale, '2026-03-24').decimalSeparator).toBe(expected);
  });

  it.each([
    [25, '25%'],
    [-12.4, '−12%'],
    [null, '—'],
  ])('formats the percentage %s', (percent, expected) => {
    expect(createFormatters('en-US', '2026-03-24').formatPercent(percent)).toBe(expected);
  });
});
