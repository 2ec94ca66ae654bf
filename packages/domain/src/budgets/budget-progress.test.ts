import { describe, expect, it } from 'vitest';

import { buildReader } from '../../test/transaction-reader';
import { calculateBudgetProgress } from './budget-progress';

function calculateMarchProgress(rows, { today = '2026-03-24', categoryId = null } = {}) {
  const budget = { id: 'budget-id', categoryId, monthlyAmount: '500.00', currency: 'USD' };
  return calculateBudgetProgress(buildReader(rows), budget, '2026-03', today);
}

describe('calculateBudgetProgress', () => {
  it('gives a refund back to the budget', () => {
    const progress = calculateMarchProgress([{ amount: '520.00' }, { amount: '120.00', isRefund: true }]);

    expect(progress).toMatchObject({ remaining: 10000n, spentPercent: 80, level: 'normal' });
  });

  it('is at 0% when refunds exceed expenses', () => {
    expect(calculateMarchProgress([{ amount: '20.00', isRefund: true }]).spentPercent).toBe(0);
  });

  it("counts only the expenses of the budget's category", () => {
    const rows = [{ amount: '30.00', categoryId: 'dining' }, { amount: '99.00' }];

    expect(calculateMarchProgress(rows, { categoryId: 'dining' }).spent.amount).toBe(3000n);
  });

  it.each([
    ['2026-03-01', 31, 967n],
    ['2026-03-25', 7, 4285n],
    ['2026-03-31', 1, 30000n],
  ])('on %s spreads the rest over %i days', (today, remainingDayCount, dailyAllowance) => {
    expect(calculateMarchProgress([{ amount: '200.00' }], { today }).pace).toMatchObject({
      remainingDayCount,
      dailyAllowance,
    });
  });

  it('allows nothing more once the budget is exceeded', () => {
    expect(calculateMarchProgress([{ amount: '600.00' }]).pace.dailyAllowance).toBe(0n);
  });

  it('has no pace in a past month', () => {
    expect(calculateMarchProgress([], { today: '2026-04-01' }).pace).toBeNull();
  });
});
