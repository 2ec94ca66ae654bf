import { buildIndexedTransaction } from '@expense-tracker/domain/test';
import { describe, expect, it } from 'vitest';

import { buildListItems } from './list-items';

const transactions = [
  buildIndexedTransaction({ id: 'lunch', date: '2026-03-03', amount: '12.00' }),
  buildIndexedTransaction({ id: 'refund', date: '2026-03-03', amount: '2.00', isRefund: true }),
  buildIndexedTransaction({ id: 'salary', date: '2026-03-01', amount: '100.00', type: 'income' }),
];

describe('buildListItems', () => {
  it('starts each day with its net amount', () => {
    expect(buildListItems(transactions, 10)).toMatchObject([
      { date: '2026-03-03', net: -1000n },
      { key: 'lunch' },
      { key: 'refund' },
      { date: '2026-03-01', net: 10000n },
      { key: 'salary' },
    ]);
  });

  it('ends a page with a whole day', () => {
    expect(buildListItems(transactions, 1).map(({ key }) => key)).toEqual(['2026-03-03', 'lunch', 'refund']);
  });
});
