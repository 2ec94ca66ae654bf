import { getMerchantKey } from '@expense-tracker/domain';
import { buildIndexedTransaction, TEST_CATEGORIES } from '@expense-tracker/domain/test';
import { calculateReferenceAggregates } from '@expense-tracker/domain/test/reference-aggregates';

import { interpretQuestion } from '../src/assistant/interpret-question';
import { writeAnswer } from '../src/assistant/write-answer';

const MERCHANT_NAMES = ['Aldi', 'Uber', 'Uber Eats', "Trader Joe's", 'Whole Foods Market', '7-Eleven', 'Total'];

/** Today is Wednesday, 24 March 2027. */
const CONTEXT = {
  today: '2027-03-24',
  timeZone: 'UTC',
  locale: 'en-US',
  homeCurrency: 'USD',
  categories: TEST_CATEGORIES,
  tags: [{ id: 'business', name: 'Business' }],
  merchants: MERCHANT_NAMES.map((name) => ({ name, key: getMerchantKey(name) })),
  firstDate: '2026-01-10',
  previousQuery: null,
};

export function interpretTestQuestion(question, contextOverrides = {}) {
  return interpretQuestion(question, { ...CONTEXT, ...contextOverrides });
}

/** Replies to `question` from `rows`, which are overrides of `buildTransaction`. */
export function askTestQuestion(question, rows, budgets = []) {
  const { query, reply } = interpretTestQuestion(question);
  const history = rows.map((row) => buildIndexedTransaction(row));
  return reply ?? writeAnswer(question, { ...calculateReferenceAggregates(history, query, CONTEXT), budgets });
}
