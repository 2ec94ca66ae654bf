import { describe, expect, it } from 'vitest';

import { BUNDLED_RATE_SNAPSHOT, isSnapshotStale, toRateSnapshot } from './rate-snapshot';

describe('toRateSnapshot', () => {
  it('converts a rate table', () => {
    const snapshot = toRateSnapshot({ timestamp: 1767225600, base: 'USD', rates: { EUR: 0.92 } });

    expect(snapshot).toEqual({ date: '2026-01-01', base: 'USD', rates: { EUR: '0.92', USD: '1' } });
  });

  it.each([{ EUR: 0 }, { EUR: -1 }, { EUR: NaN }, { SOL: 0.01 }])('omits %o', (rates) => {
    expect(toRateSnapshot({ timestamp: 0, base: 'USD', rates }).rates).toEqual({ USD: '1' });
  });

  it('rejects another base', () => {
    expect(() => toRateSnapshot({ timestamp: 0, base: 'EUR', rates: {} })).toThrow('received "EUR"');
  });
});

describe('isSnapshotStale', () => {
  it.each([
    ['2026-03-05', false],
    ['2026-03-06', true],
  ])('on %s is %s for the snapshot of 2026-03-02', (today, expected) => {
    expect(isSnapshotStale({ date: '2026-03-02' }, today)).toBe(expected);
  });
});

describe('BUNDLED_RATE_SNAPSHOT', () => {
  it('has a rate for every currency', () => {
    expect(Object.keys(BUNDLED_RATE_SNAPSHOT.rates)).toHaveLength(168);
  });
});
