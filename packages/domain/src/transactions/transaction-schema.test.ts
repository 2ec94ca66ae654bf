import { describe, expect, it } from 'vitest';

import { createTransactionSchema } from './transaction-schema';

const schema = createTransactionSchema('2026-03-02');
const REQUIRED_FIELDS = { type: 'expense', amount: '10.00', currency: 'USD', date: '2026-03-02' };

describe('createTransactionSchema', () => {
  it('fills in the optional fields', () => {
    expect(schema.validateSync(REQUIRED_FIELDS)).toEqual({
      ...REQUIRED_FIELDS,
      isRefund: false,
      taxAmount: null,
      chargedAmount: null,
      chargedCurrency: null,
      merchant: '',
      categoryId: null,
      tagIds: [],
      note: '',
    });
  });

  it.each([
    { amount: '1.275', currency: 'KWD' },
    { amount: '999999999999.99' },
    { date: '2026-03-03' },
    { taxAmount: '10.00' },
    { taxAmount: '0' },
    { merchant: null },
  ])('accepts %o', (fields) => {
    expect(schema.isValidSync({ ...REQUIRED_FIELDS, ...fields })).toBe(true);
  });

  it.each([
    [{ amount: undefined }, 'Enter an amount'],
    [{ amount: '0.00' }, 'Enter an amount above zero'],
    [{ amount: '-5' }, "The amount can't be negative"],
    [{ amount: 'ten', taxAmount: '1' }, 'Enter a number'],
    [{ amount: '10.123' }, 'USD has at most 2 decimals'],
    [{ amount: '10.5', currency: 'JPY' }, 'JPY has no decimals'],
    [{ amount: '1000000000000' }, 'Use at most 12 digits'],
    [{ currency: 'BTC' }, 'Choose a currency from the list'],
    [{ date: '2026-03-04' }, "The date can't be later than tomorrow"],
    [{ date: '2026-02-30' }, 'Choose a valid date'],
    [{ taxAmount: '10.01' }, "Tax can't be more than the amount"],
    [{ merchant: 'x'.repeat(81) }, 'Use at most 80 characters'],
    [{ note: 'x'.repeat(501) }, 'Use at most 500 characters'],
    [{ type: 'transfer' }, 'Choose expense or income'],
  ])('rejects %o', (fields, expectedMessage) => {
    expect(() => schema.validateSync({ ...REQUIRED_FIELDS, ...fields })).toThrow(expectedMessage);
  });
});
