import { describe, expect, it } from 'vitest';

import { buildTransaction } from '../../test';
import { getBulkEditChanges } from './bulk-edit';

describe('getBulkEditChanges', () => {
  it.each([
    { addedTagIds: ['a'], removedTagIds: [], expected: ['a', 'b', 'c'] },
    { addedTagIds: ['b'], removedTagIds: [], expected: ['b', 'c'] },
    { addedTagIds: [], removedTagIds: ['b'], expected: ['c'] },
  ])('turns the tags b, c into $expected for +$addedTagIds −$removedTagIds', ({ expected, ...payload }) => {
    const transaction = buildTransaction({ tagIds: ['b', 'c'] });

    expect(getBulkEditChanges(transaction, { type: 'tagTransactions', payload })).toEqual({ tagIds: expected });
  });

  it('gives income no expense category', () => {
    const edit = { type: 'categorizeTransactions', payload: { type: 'expense', categoryId: 'dining' } };

    expect(getBulkEditChanges(buildTransaction({ type: 'income' }), edit)).toEqual({});
  });
});
