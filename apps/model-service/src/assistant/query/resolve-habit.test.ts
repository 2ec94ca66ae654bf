import { expect, it } from 'vitest';

import { askTestQuestion } from '../../../test/ask-test-question';

const ROWS = [
  { date: '2027-01-01', amount: '900.00', merchant: 'Oak Homes', categoryId: 'housing', note: 'Rent' },
  { date: '2027-02-01', amount: '950.00', merchant: 'Oak Homes', categoryId: 'housing', note: 'Rent' },
  { date: '2027-02-02', amount: '2800.00', merchant: 'Acme', categoryId: 'salary', type: 'income' },
  { date: '2027-02-06', amount: '100.00', merchant: 'Aldi', categoryId: 'groceries' },
  { date: '2027-02-07', amount: '40.00', merchant: 'Aldi', categoryId: 'groceries' },
];

it.each(['How much is rent?', 'What do I pay for rent?', 'How much was the rent?'])(
  'answers "%s" with the latest payment',
  (question) => {
    expect(askTestQuestion(question, ROWS).figure).toBe('$950.00');
  },
);

it.each([
  ['What do I spend on groceries?', '$10.00'],
  ['What is my average spending on groceries?', '$10.00'],
  ['How much do I make?', '$200.00'],
])('answers "%s" with the average of the 14 complete months', (question, expected) => {
  expect(askTestQuestion(question, ROWS).figure).toBe(expected);
});

it.each(['How much rent have I paid?', 'What is my rent total?'])('answers "%s" with the total', (question) => {
  expect(askTestQuestion(question, ROWS).figure).toBe('$1,850.00');
});

it('averages weekend spending per weekend', () => {
  expect(askTestQuestion('What did I usually spend on weekends last month?', ROWS).figure).toBe('$35.00');
});

it.each(['What do I usually spend at Aldi?', 'What does a grocery run usually cost?'])(
  'answers "%s" per transaction',
  (question) => {
    expect(askTestQuestion(question, ROWS).figure).toBe('$70.00');
  },
);

it('suggests a unit for an average within one month', () => {
  expect(askTestQuestion('My average spending last month?', ROWS).suggestions).toEqual([
    'My average spending last month per day?',
    'My average spending last month per transaction?',
  ]);
});
