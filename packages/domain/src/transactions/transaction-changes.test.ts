import { describe, expect, it } from 'vitest';

import { buildTransaction } from '../../test';
import { getChangedFields } from './transaction-changes';

describe('getChangedFields', () => {
  it.each([
    [{ tagIds: [] }, {}],
    [{ note: 'Lunch' }, { note: 'Lunch' }],
    [
      { amount: '12.00' },
      { amount: '12.00', currency: 'USD', taxAmount: null, chargedAmount: null, chargedCurrency: null },
    ],
    [{ categoryId: 'dining' }, { type: 'expense', categoryId: 'dining' }],
  ])('for the edit %o returns %o', (edit, expected) => {
    const stored = buildTransaction();

    expect(getChangedFields(stored, { ...stored, ...edit })).toEqual(expected);
  });
});
