import { describe, expect, it } from 'vitest';

import { buildReader } from '../../test/transaction-reader';
import { calculateSpendingGroups } from './spending';

const MARCH = { from: '2026-03-01', to: '2026-03-31' };

describe('calculateSpendingGroups', () => {
  it('lists the largest group first', () => {
    const reader = buildReader([
      { categoryId: 'dining', amount: '9.00' },
      { categoryId: 'travel', amount: '80.00' },
    ]);

    expect(calculateSpendingGroups(reader, MARCH, 'category').map(({ key }) => key)).toEqual(['travel', 'dining']);
  });

  it('subtracts a refund from its category', () => {
    const reader = buildReader([{ amount: '80.00' }, { amount: '30.00', isRefund: true }]);

    expect(calculateSpendingGroups(reader, MARCH, 'category')).toMatchObject([{ amount: 5000n }]);
  });

  it('leaves out income', () => {
    expect(calculateSpendingGroups(buildReader([{ type: 'income' }]), MARCH, 'category')).toEqual([]);
  });

  it('counts an expense in full toward each of its tags', () => {
    const reader = buildReader([{ amount: '40.00', tagIds: ['business', 'trip'] }]);

    expect(calculateSpendingGroups(reader, MARCH, 'tag')).toMatchObject([
      { key: 'business', amount: 4000n },
      { key: 'trip', amount: 4000n },
    ]);
  });
});
