import { describe, expect, it } from 'vitest';

import { buildReader } from '../../test/transaction-reader';
import { getMonthPeriod } from '../dates/period';
import { calculateCurrencyTotals } from './currency-totals';

describe('calculateCurrencyTotals', () => {
  it('sums the original amounts of each currency net of refunds', () => {
    const reader = buildReader([
      { amount: '5.00' },
      { amount: '15000', currency: 'JPY', amountHome: '100.00' },
      { amount: '3000', currency: 'JPY', amountHome: '21.00', isRefund: true },
    ]);

    expect(calculateCurrencyTotals(reader, getMonthPeriod('2026-03'), 'expense', 'USD')).toMatchObject([
      { currency: 'JPY', originalAmount: 12000n, amount: 7900n },
      { currency: 'USD', originalAmount: 500n, amount: 500n },
    ]);
  });
});
