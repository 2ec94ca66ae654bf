import { describe, expect, it } from 'vitest';

import { buildIndexedTransaction } from '../../test';
import { calculateEffectiveTaxRate, calculateSavingsRate, calculateTotals } from './totals';

function calculateEuroTotals(rows) {
  return calculateTotals(rows.map((fields) => buildIndexedTransaction(fields, 'EUR')));
}

describe('calculateTotals', () => {
  it('subtracts a refund from the totals of its own type', () => {
    const totals = calculateEuroTotals([
      { amount: '119.00', taxAmount: '19.00' },
      { amount: '23.80', taxAmount: '3.80', isRefund: true },
    ]);

    expect(totals).toEqual({ income: 0n, expenses: 9520n, net: -9520n, expenseTax: 1520n });
  });
});

describe('calculateSavingsRate', () => {
  it('is the share of income that was not spent', () => {
    const totals = calculateEuroTotals([{ type: 'income', amount: '1000.00' }, { amount: '750.00' }]);

    expect(calculateSavingsRate(totals)).toBe(25);
  });

  it('is null without income', () => {
    expect(calculateSavingsRate(calculateEuroTotals([{ amount: '750.00' }]))).toBeNull();
  });
});

describe('calculateEffectiveTaxRate', () => {
  it("converts each row's tax at its own rate", () => {
    const totals = calculateEuroTotals([
      { amount: '11000', currency: 'JPY', taxAmount: '1000', rateToHome: '0.006133333333333333', amountHome: '67.47' },
      { amount: '119.00', taxAmount: '19.00' },
    ]);

    expect(calculateEffectiveTaxRate(totals).toFixed(1)).toBe('13.5');
  });

  it('is null without expenses', () => {
    expect(calculateEffectiveTaxRate(calculateEuroTotals([]))).toBeNull();
  });
});
