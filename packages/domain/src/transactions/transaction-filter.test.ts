import { describe, expect, it } from 'vitest';

import { buildIndexedTransaction, TEST_CATEGORIES } from '../../test';
import { filterTransactions } from './transaction-filter';

const CATALOG = { categories: TEST_CATEGORIES, tags: [{ id: 'business', name: 'Business' }] };
const TRANSACTIONS = [
  { id: 'cafe', merchant: 'Café Linden', amount: '23.80', categoryId: 'dining', date: '2026-03-01' },
  { id: 'hotel', note: 'Two nights', amount: '34565', currency: 'JPY', amountHome: '212.00', tagIds: ['business'] },
  { id: 'salary', type: 'income', amount: '1250.00', categoryId: 'salary', date: '2026-03-03' },
].map((fields) => buildIndexedTransaction(fields));

describe('filterTransactions', () => {
  it.each([
    [{ categoryIds: [], searchText: ' ' }, ['cafe', 'hotel', 'salary']],
    [{ from: '2026-03-02', to: '2026-03-02' }, ['hotel']],
    [{ type: 'income' }, ['salary']],
    [{ categoryIds: ['dining', 'salary'] }, ['cafe', 'salary']],
    [{ tagIds: ['business'] }, ['hotel']],
    [{ currencies: ['JPY'] }, ['hotel']],
    [{ merchantKeys: ['cafelinden'] }, ['cafe']],
    [{ searchText: 'LINDEN cafe' }, ['cafe']],
    [{ searchText: 'nights' }, ['hotel']],
    [{ searchText: 'dining' }, ['cafe']],
    [{ searchText: 'busi' }, ['hotel']],
    [{ searchText: '23,80' }, ['cafe']],
    [{ searchText: '$1,250' }, ['salary']],
    [{ searchText: '212' }, ['hotel']],
    [{ searchText: 'linden', type: 'income' }, []],
  ])('with %j selects %j', (filter, expectedIds) => {
    expect(filterTransactions(TRANSACTIONS, filter, CATALOG).map(({ id }) => id)).toEqual(expectedIds);
  });
});
