import { expect, it } from 'vitest';

import { askTestQuestion, interpretTestQuestion } from '../../test/ask-test-question';

const ROWS = [
  { date: '2027-01-12', amount: '50.00', merchant: 'Aldi', categoryId: 'groceries' },
  { date: '2027-02-01', amount: '1000.00', merchant: 'Acme', categoryId: 'salary', type: 'income' },
  { date: '2027-02-03', amount: '100.00', merchant: 'Aldi', categoryId: 'groceries', id: 'largest-id' },
  { date: '2027-02-05', amount: '10.00', merchant: 'Aldi', categoryId: 'groceries', isRefund: true },
  { date: '2027-02-10', amount: '30.00', merchant: 'Uber Eats', categoryId: 'dining', taxAmount: '7.00' },
  { date: '2027-02-20', amount: '20.00', merchant: 'Uber', categoryId: 'transport' },
];

it.each([
  [
    'Food last month',
    'You spent $120.00 on Groceries and Dining in February 2027: $90.00 on Groceries and $30.00 on Dining.',
  ],
  ['Travel last month', 'You spent $0.00 on Travel in February 2027. No transactions matched.'],
  ['How many purchases last month?', 'You had 3 expenses in February 2027, for $150.00 in total.'],
  ['Average expense last month', 'Your average expense in February 2027 was $50.00: $150.00 in 3 transactions.'],
  ['Average daily spend last month', 'You spent $5.00 a day on average in February 2027: $140.00 over 28 days.'],
  ['Biggest expense last month', 'Your largest expense in February 2027 was $100.00 at Aldi on Feb 3, 2027.'],
  [
    'Second biggest expense last month',
    'Your second largest expense in February 2027 was $30.00 at Uber Eats on Feb 10, 2027.',
  ],
  [
    'Third biggest category last month',
    'The category with the third highest spending in February 2027 was Transport ($20.00).',
  ],
  ['Fifth biggest expense last month', 'There are only 3 to rank.'],
  ['Spending at Aldi and Tesco', 'Nothing matched “tesco” in your merchants.'],
  ['My last purchase this year', 'Your latest expense in 2027 was $20.00 at Uber on Feb 20, 2027.'],
  ['Income last month', 'You received $1,000.00 in February 2027.'],
  ['Refunds last month', 'You got back $10.00 in February 2027.'],
  ['Net last month', 'Your net was $860.00 in February 2027: you received $1,000.00 and spent $140.00.'],
  ['Savings rate this year', 'Your savings rate was 81% in 2027: you received $1,000.00 and spent $190.00.'],
  ['Savings rate in January', 'There is no rate to work out, because you have no income in January 2027.'],
  ['Tax last month', 'Your expenses included $7.00 of tax in February 2027.'],
  ['Tax rate last month', 'Tax made up 5% of your spending in February 2027: $7.00 of $140.00.'],
  ['Spending on pizza', 'Nothing matched “pizza” in your merchants, notes, categories or tags.'],
])('answers "%s"', (question, expected) => {
  expect(askTestQuestion(question, ROWS).text).toBe(expected);
});

it.each([
  ['February vs January', '$140.00 in February 2027, compared with $50.00 in January 2027. That is $90.00 (180%) more'],
  ['How many payments did I make last month?', 'You had 3 expenses'],
  ['What did I spend in January and in March?', '$50.00 in January 2027, compared with $0.00 in March 2027'],
  ['February vs January', 'Groceries (up $40.00), Dining (up $30.00) and Transport (up $20.00)'],
  ['January vs February', 'The largest differences: Groceries ($40.00 less)'],
  ['Top merchants last month', 'was Aldi ($90.00).\nNext came Uber Eats ($30.00) and Uber ($20.00)'],
  ['Spending by month this year', 'January 2027 ($50.00), February 2027 ($140.00) and March 2027 ($0.00)'],
  ['What share of my income went on food last month?', 'That is 12% of the $1,000.00 that you received'],
])('answers "%s" with "%s"', (question, expected) => {
  expect(askTestQuestion(question, ROWS).text).toContain(expected);
});

it('states by how much a budget is exceeded', () => {
  const budgets = [{ id: 'budget-id', categoryId: 'groceries', monthlyAmount: '75.00', currency: 'USD' }];

  expect(askTestQuestion('Was I over budget last month?', ROWS, budgets).text).toBe(
    'You spent $90.00 (120%) of your $75.00 Groceries budget in February 2027: $15.00 over.',
  );
});

it('links the largest expense to that transaction alone', () => {
  expect(askTestQuestion('My biggest expense', ROWS).filter.ids).toEqual(['largest-id']);
});

it('links a ranking to the transactions of its first group', () => {
  expect(askTestQuestion('Top merchants last month', ROWS)).toMatchObject({
    filter: { merchantKeys: ['aldi'] },
    transactionCount: 2,
  });
});

it('suggests the category of an unmatched word', () => {
  expect(askTestQuestion('Pizza last month', ROWS).suggestions[0]).toBe('What did I spend on Dining in February 2027?');
});

it.each(['Spending last month', 'Food this week', 'Tax in the last 90 days', 'My biggest expense'])(
  'understands its own suggestions after "%s"',
  (question) => {
    const previousQuery = interpretTestQuestion(question).query;
    const { suggestions } = askTestQuestion(question, ROWS);

    expect(suggestions.filter((suggestion) => interpretTestQuestion(suggestion, { previousQuery }).reply)).toEqual([]);
  },
);
