import { describe, expect, it } from 'vitest';

import { convertAmount, getExchangeRate } from './conversion';

const SNAPSHOTS = [
  { date: '2026-03-02', base: 'USD', rates: { USD: '1', EUR: '0.92', IRR: '1375000', KWD: '0.308' } },
  { date: '2026-03-06', base: 'USD', rates: { USD: '1', EUR: '0.8' } },
];

describe('getExchangeRate', () => {
  it('divides the home rate by the rate of the currency', () => {
    const rate = getExchangeRate(SNAPSHOTS, { currency: 'EUR', homeCurrency: 'USD', date: '2026-03-02' });

    expect(rate).toEqual({ rateToHome: '1.086956521739130435', rateDate: '2026-03-02', isRateEstimated: false });
  });

  it.each([
    ['the closest earlier snapshot', '2026-03-05', '2026-03-02'],
    ['the latest snapshot', '2026-04-01', '2026-03-06'],
    ['the closest later snapshot when none is earlier', '2025-01-01', '2026-03-02'],
  ])('estimates from %s', (_, date, rateDate) => {
    const rate = getExchangeRate(SNAPSHOTS, { currency: 'EUR', homeCurrency: 'USD', date });

    expect(rate).toMatchObject({ rateDate, isRateEstimated: true });
  });

  it('skips a snapshot that lacks the currency', () => {
    const rate = getExchangeRate(SNAPSHOTS, { currency: 'IRR', homeCurrency: 'KWD', date: '2026-03-06' });

    expect(rate).toMatchObject({ rateToHome: '0.000000224000000000', rateDate: '2026-03-02' });
  });

  it('needs no snapshot for the home currency', () => {
    const rate = getExchangeRate([], { currency: 'EUR', homeCurrency: 'EUR', date: '2026-03-02' });

    expect(rate).toEqual({ rateToHome: '1.000000000000000000', rateDate: '2026-03-02', isRateEstimated: false });
  });

  it('throws when no snapshot has the currency', () => {
    expect(() => getExchangeRate(SNAPSHOTS, { currency: 'JPY', homeCurrency: 'USD', date: '2026-03-02' })).toThrow(
      'currency JPY',
    );
  });
});

describe('convertAmount', () => {
  it.each([
    ['92.00', '1.086956521739130435', 'USD', '100.00'],
    ['2.01', '0.5', 'USD', '1.01'],
    ['0.01', '150', 'JPY', '2'],
    ['100000000', '0.000000224', 'KWD', '22.400'],
    ['1', '0.00004', 'USD', '0.00'],
  ])('converts %s at %s to %s', (amount, rateToHome, homeCurrency, expected) => {
    expect(convertAmount(amount, rateToHome, homeCurrency)).toBe(expected);
  });
});
