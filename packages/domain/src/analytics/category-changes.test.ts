import { describe, expect, it } from 'vitest';

import { buildReader } from '../../test/transaction-reader';
import { getMonthPeriod } from '../dates/period';
import { calculateCategoryChanges } from './category-changes';

const FEBRUARY_EXPENSE = { amount: '100.00', date: '2026-02-10' };
const MARCH_EXPENSE = { amount: '128.00', date: '2026-03-10' };

describe('calculateCategoryChanges', () => {
  it.each([
    ['both periods', [FEBRUARY_EXPENSE, MARCH_EXPENSE], { amount: 12800n, difference: 2800n, percentChange: 28 }],
    ['only the current period', [MARCH_EXPENSE], { amount: 12800n, difference: 12800n, percentChange: null }],
    ['only the previous period', [FEBRUARY_EXPENSE], { amount: 0n, difference: -10000n, percentChange: -100 }],
  ])('compares a category with expenses in %s', (_, rows, expected) => {
    const changes = calculateCategoryChanges(buildReader(rows), getMonthPeriod('2026-03'), getMonthPeriod('2026-02'));

    expect(changes).toMatchObject([expected]);
  });
});
