import { EXAMPLE_QUESTIONS } from '@expense-tracker/domain';
import { expect, it } from 'vitest';

import { interpretTestQuestion } from '../../test/ask-test-question';

it.each([
  ['an obligation', 'Should I sell my shares?'],
  ['a possibility', 'Can I afford a new bike?'],
  ['a possibility with a period', 'Can I buy a bike this month?'],
  ['a hypothesis', 'What if I stopped going to Aldi?'],
  ['a method', 'How can I spend less on food?'],
  ['an infinitive question', 'Show me how to budget'],
  ['an intention', 'I need to spend less'],
  ['a request for help', 'Help me with my budget'],
  ['a request for a plan', 'Make me a monthly budget'],
  ['a request for tips', 'Any tips for last month?'],
  ['a degree', 'Am I spending too much on food?'],
  ['a verdict on the past', 'Was my last purchase a mistake?'],
  ['a request for a standard', "What's a good savings rate?"],
  ['an unknown adjective', 'Is my rent outrageous?'],
  ['a conditional', 'How would you split my paycheck?'],
  ['a request for an opinion', "What's your take on my spending this month?"],
  ['a question after a statement', 'I spent 900 last month, what do I cut?'],
  ['a command', 'Fix my spending'],
  ['a finance topic', 'Gold or bonds?'],
  ['a money question that is not about the history', 'How does compound interest work?'],
])('refuses %s with the disclaimer: "%s"', (_, question) => {
  expect(interpretTestQuestion(question).reply).toMatchObject({
    kind: 'refusal',
    text: expect.stringContaining('Informational only, not financial advice'),
  });
});

it.each([
  ...EXAMPLE_QUESTIONS,
  'How much did I spend on tips?',
  'How much did I spend on legal advice?',
  'What did I pay on my mortgage?',
  'Is my coffee spending going up?',
  'Could you add up my groceries?',
  'I would like to see my transactions',
  'How much can I spend this month?',
  'When did I last get gas?',
  'Pizza spending',
])('reads "%s" as a query', (question) => {
  expect(interpretTestQuestion(question)).toHaveProperty('query');
});

it('does not read the name of a merchant as a verdict', () => {
  const merchants = [{ name: 'Best Buy', key: 'bestbuy' }];

  expect(interpretTestQuestion('Did I shop at Best Buy?', { merchants })).toHaveProperty('query');
});

it.each(['What is my balance?', 'How do I add an expense?'])('does not refuse "%s" as advice', (question) => {
  expect(interpretTestQuestion(question).reply.kind).toBe('clarification');
});
