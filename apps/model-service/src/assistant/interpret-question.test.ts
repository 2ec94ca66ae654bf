import { assistantQuerySchema } from '@expense-tracker/domain';
import { TEST_CATEGORIES } from '@expense-tracker/domain/test';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { askTestQuestion, interpretTestQuestion } from '../../test/ask-test-question';
import { QUESTION_PHRASES } from '../lexicon/assistant/question-phrases';
import { splitKeywords } from '../lexicon/keyword-list';

const JANUARY = { from: '2027-01-01', to: '2027-01-31' };
const FEBRUARY = { from: '2027-02-01', to: '2027-02-28' };

describe('conditions', () => {
  it.each([
    ['on food', { categoryIds: ['groceries', 'dining'] }],
    ['on grocries', { categoryIds: ['groceries'] }],
    ['on coffee', { keywords: ['coffee'] }],
    ['on dog food', { keywords: ['dog food'] }],
    ['on property tax', { keywords: ['property tax'] }],
    ['at Uber', { merchantKeys: ['uber'] }],
    ['at uber eats and trader joes', { merchantKeys: ['ubereats', 'traderjoes'] }],
    ['at Whole Foods', { merchantKeys: ['wholefoodsmarket'] }],
    ['at 7-Eleven', { merchantKeys: ['7eleven'] }],
    ['at Total', { merchantKeys: ['total'] }],
    ['in total', {}],
    ['on business travel', { tagIds: ['business'], categoryIds: ['travel'] }],
    ['on second hand books', { keywords: ['second hand books'] }],
    ['without a receipt', { hasReceipt: false }],
    ['in yen', { currencies: ['JPY'] }],
    ['on weekends', { weekdays: [6, 7] }],
    ['excluding housing and Uber', { excludedCategoryIds: ['housing'], excludedMerchantKeys: ['uber'] }],
    ['on purchases over $50', { amountConditions: [{ operator: '>', amount: '50' }] }],
  ])('reads "%s"', (phrase, expected) => {
    expect(interpretTestQuestion(`How much did I spend ${phrase}?`).query.filter).toEqual({
      type: 'expense',
      ...expected,
    });
  });

  it("prefers the user's own Food category", () => {
    const categories = [...TEST_CATEGORIES, { id: 'own-food', key: null, name: 'Food', kind: 'expense' }];

    expect(interpretTestQuestion('Spending on food', { categories }).query.filter.categoryIds).toEqual(['own-food']);
  });

  it('does not filter by an amount that the total is compared with', () => {
    expect(interpretTestQuestion('Did I spend over 500 last month?').query.filter).toEqual({
      ...FEBRUARY,
      type: 'expense',
    });
  });
});

it('compares an unfinished month with as many days of the previous one', () => {
  expect(interpretTestQuestion('This month vs last month').query).toMatchObject({
    filter: { from: '2027-03-01', to: '2027-03-24' },
    baselineFilter: { from: '2027-02-01', to: '2027-02-24' },
  });
});

it.each([
  'What caused my spending to rise in February?',
  'Did my spending drop in February?',
  'What changed between January and February?',
  'How did my spending change from January to February?',
])('compares February with January for "%s"', (question) => {
  expect(interpretTestQuestion(question).query).toMatchObject({ filter: FEBRUARY, baselineFilter: JANUARY });
});

it('does not group for "by" before a merchant', () => {
  expect(interpretTestQuestion('What was I charged by Uber?').query.groupBy).toBeUndefined();
});

it('selects one transaction for "which of" with a singular verb', () => {
  expect(interpretTestQuestion('Which of my purchases was the largest?').query.limit).toBe(1);
});

it('leaves the unfinished month out of the cheapest months', () => {
  expect(interpretTestQuestion('My cheapest month this year').query.filter.to).toBe('2027-02-28');
});

it.each([
  ['My top category', 'And the smallest?', { groupBy: 'category', order: 'ascending' }],
  ['Spending by week', 'Which was the highest?', { groupBy: 'week', order: 'descending' }],
  ['My last purchase at Aldi', 'How much was it?', { metric: 'latest', limit: 1 }],
  ['My biggest purchase', 'When was that?', { metric: 'largest', limit: 1 }],
  ['Dining in January', 'And the month after?', { filter: FEBRUARY }],
  ['Aldi last month', 'What was the largest purchase?', { metric: 'largest', filter: { merchantKeys: ['aldi'] } }],
  ['How many Uber rides?', 'And how much did I spend?', { metric: 'total', filter: { merchantKeys: ['uber'] } }],
  ['Dining last month', 'Which restaurants?', { groupBy: 'merchant', filter: FEBRUARY }],
  ['Income last month', 'So what did I save?', { metric: 'net', filter: FEBRUARY }],
  ['Groceries last year', 'Monthly average?', { averageUnit: 'month', filter: { categoryIds: ['groceries'] } }],
])('after "%s", reads "%s"', (previousQuestion, question, expected) => {
  const previousQuery = interpretTestQuestion(previousQuestion).query;

  expect(interpretTestQuestion(question, { previousQuery }).query).toMatchObject(expected);
});

describe('after a question about groceries in February', () => {
  const previousQuery = { metric: 'total', filter: { ...FEBRUARY, type: 'expense', categoryIds: ['groceries'] } };

  it.each([
    ['And in January?', { ...previousQuery.filter, ...JANUARY }],
    ['And the month before?', { ...previousQuery.filter, ...JANUARY }],
    ['And the previous month?', { ...previousQuery.filter, ...JANUARY }],
    ['Compare that to December', previousQuery.filter],
    ['No, I meant January', { ...previousQuery.filter, ...JANUARY }],
    ['How many times?', { ...previousQuery.filter, isRefund: false }],
    ['Show me the transactions', previousQuery.filter],
    ['Show all transactions', {}],
    ['Plus dining', { ...previousQuery.filter, categoryIds: ['groceries', 'dining'] }],
    ['Including dining', { ...previousQuery.filter, categoryIds: ['groceries', 'dining'] }],
    ['OK, and January?', { ...previousQuery.filter, ...JANUARY }],
    ['And overall?', { ...FEBRUARY, type: 'expense' }],
    ['What about Uber?', { ...FEBRUARY, type: 'expense', merchantKeys: ['uber'] }],
    ['How much of that was at Aldi?', { ...previousQuery.filter, merchantKeys: ['aldi'] }],
    ['And how much did I earn?', { ...FEBRUARY, type: 'income' }],
    ['What did I spend in January?', { ...JANUARY, type: 'expense' }],
  ])('reads "%s"', (question, expected) => {
    expect(interpretTestQuestion(question, { previousQuery }).query.filter).toEqual(expected);
  });
});

it.each([
  'What did I put on my Visa?',
  'What did I spend at New Look?',
  'What did I spend the other day?',
  'What did I spend over spring break?',
  'What did I pay by check?',
  'What did I spend on February 30?',
  'What did I spend in 2026 except December?',
  'What did I spend on groceries and Uber?',
  'How many purchases were over 50 euros?',
  'How many purchases were under 5 or over 50?',
  'How many merchants did I use?',
  'Which new merchants did I use?',
  'Biggest purchase in each category',
  'What will I spend next month?',
  'And in January?',
  'Hello',
])('asks for clarification of "%s"', (question) => {
  expect(interpretTestQuestion(question).reply.kind).toBe('clarification');
});

it.each([
  ['I was hoping you could tell me what I spent in January', { ...JANUARY, type: 'expense' }],
  ['How much money did I get last month?', { ...FEBRUARY, type: 'income' }],
  ['What is my current spending?', { from: '2027-03-01', to: '2027-03-31', type: 'expense' }],
  ['How many Ubers did I take?', { merchantKeys: ['uber'] }],
  ['My expenses of the year', { from: '2027-01-01', to: '2027-12-31', type: 'expense' }],
  ['What did my trips to Aldi cost?', { type: 'expense', merchantKeys: ['aldi'] }],
])('reads the filter of "%s"', (question, expected) => {
  expect(interpretTestQuestion(question).query.filter).toEqual(expected);
});

describe('any sequence of known phrases', () => {
  const values = [
    'food',
    'Aldi',
    'salary',
    'coffee',
    'last month',
    '2026',
    'May 31',
    'the 31st',
    '0',
    '5',
    '$20',
    'weekends',
  ];
  const phrases = Object.values(QUESTION_PHRASES).flatMap((list) => splitKeywords(list).slice(0, 2));
  const questions = fc
    .array(fc.oneof(fc.constantFrom(...values), fc.constantFrom(...phrases)), { minLength: 1, maxLength: 5 })
    .map((words) => words.join(' '));
  const parameters = { seed: 8, numRuns: 400 };

  it('gives a valid query or none', () => {
    fc.assert(
      fc.property(questions, (question) => {
        const { query } = interpretTestQuestion(question);
        return query === undefined || assistantQuerySchema.isValidSync(query);
      }),
      parameters,
    );
  });

  it('gives a reply without a missing value', () => {
    const rows = [{ date: '2027-02-06', merchant: 'Aldi', categoryId: 'groceries', note: 'Coffee' }];

    fc.assert(
      fc.property(questions, (question) => !/undefined|null|NaN|Infinity/.test(askTestQuestion(question, rows).text)),
      parameters,
    );
  });
});
