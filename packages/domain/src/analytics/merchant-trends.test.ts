import { describe, expect, it } from 'vitest';

import { buildReader } from '../../test/transaction-reader';
import { calculateMerchantTrends } from './merchant-trends';

describe('calculateMerchantTrends', () => {
  it('groups the spellings of a merchant under the shortest one', () => {
    const reader = buildReader([{ merchant: 'CAFE LINDEN #12' }, { merchant: 'Café Linden' }]);

    expect(calculateMerchantTrends(reader, '2026-03')).toMatchObject([{ name: 'Café Linden', amount: 2000n }]);
  });

  it('covers exactly 12 months', () => {
    const reader = buildReader(
      ['2025-03-31', '2025-04-01', '2026-03-31', '2026-04-01'].map((date) => ({ merchant: 'Taxi', date })),
    );

    const [{ points }] = calculateMerchantTrends(reader, '2026-03');

    expect(points.map(({ amount }) => amount)).toEqual([1000n, 0n, 0n, 0n, 0n, 0n, 0n, 0n, 0n, 0n, 0n, 1000n]);
  });

  it('leaves out expenses without a merchant', () => {
    expect(calculateMerchantTrends(buildReader([{ merchant: '' }]), '2026-03')).toEqual([]);
  });
});
