import { buildTextReply } from '@expense-tracker/domain';
import { range } from 'es-toolkit';
import { afterEach, expect, it, vi } from 'vitest';

import { createTestServer } from '../../../test/test-server';
import { buildTransactionPayload, createTestUser } from '../../../test/test-user';
import { createModelServiceAssistant } from './assistant';

const testServer = await createTestServer();
const MARCH_QUERY = { metric: 'total', filter: { from: '2026-03-01', to: '2026-03-31', type: 'expense' } };

afterEach(() => vi.restoreAllMocks());

function stubInterpretation(interpretation) {
  return vi.spyOn(testServer.assistant, 'interpretQuestion').mockResolvedValue(interpretation);
}

function askQuestion(user, question = 'What did I spend?') {
  return user.sendRequest('POST', '/ask', { question });
}

it('answers from the sum of the matching transactions', async () => {
  const user = await createTestUser(testServer);
  await user.createTransaction({ amount: '120.00', date: '2026-03-31' });
  await user.createTransaction({ amount: '5.00', date: '2026-04-01' });
  stubInterpretation({ query: MARCH_QUERY });

  const response = await askQuestion(user);

  expect(response.json()).toMatchObject({
    kind: 'answer',
    figure: 'USD 120.00',
    periodFrom: '2026-03-01',
    periodTo: '2026-03-31',
    filter: MARCH_QUERY.filter,
  });
});

it("does not count another user's transactions", async () => {
  const otherUser = await createTestUser(testServer);
  await otherUser.createTransaction({ date: '2026-03-02' });
  stubInterpretation({ query: MARCH_QUERY });

  const response = await askQuestion(await createTestUser(testServer));

  expect(response.json().transactionCount).toBe(0);
});

it('lists the thread in order', async () => {
  const user = await createTestUser(testServer);
  stubInterpretation({ reply: buildTextReply('refusal', 'No advice', []) });
  await askQuestion(user, 'First');
  await askQuestion(user, 'Second');

  const { messages } = await user.getJson('/assistant/messages');

  expect(messages.map(({ text }) => text)).toEqual(['First', 'No advice', 'Second', 'No advice']);
});

it('lets a free user clear the thread', async () => {
  const user = await createTestUser(testServer);
  await askQuestion(user);
  await user.expireTrial();

  await user.sendRequest('DELETE', '/assistant/messages');

  expect(await user.getJson('/assistant/messages')).toEqual({ messages: [] });
});

it('passes the previous query to the next question', async () => {
  const user = await createTestUser(testServer);
  const interpretQuestion = stubInterpretation({ query: MARCH_QUERY });
  await askQuestion(user);

  await askQuestion(user, 'And in January?');

  expect(interpretQuestion.mock.lastCall[1].previousQuery).toEqual(MARCH_QUERY);
});

it('passes all of 2,100 merchants', async () => {
  const user = await createTestUser(testServer);
  for (const start of [0, 700, 1400]) {
    const transactions = range(start, start + 700).map((index) =>
      buildTransactionPayload({ merchant: `${index} Shop` }),
    );
    await user.pushMutation('createTransactions', { transactions });
  }
  const interpretQuestion = stubInterpretation({ query: MARCH_QUERY });

  await askQuestion(user);

  expect(interpretQuestion.mock.lastCall[1].merchants).toHaveLength(2100);
});

it.each([
  ['an unknown condition', { cardNames: ['visa'] }],
  ['an unknown operator', { amountConditions: [{ operator: '<>', amount: '5' }] }],
])('does not run a query with %s', async (_, filter) => {
  stubInterpretation({ query: { metric: 'total', filter } });

  expect(await askQuestion(await createTestUser(testServer))).toMatchObject({ statusCode: 500 });
});

it.each(['  ', 'a\0b'])('rejects the question %j', async (question) => {
  expect(await askQuestion(await createTestUser(testServer), question)).toMatchObject({ statusCode: 400 });
});

it('reports a failure of the model service as unavailable', async () => {
  const assistant = createModelServiceAssistant({ postJson: () => Promise.reject(new TypeError('fetch failed')) });

  await expect(assistant.interpretQuestion('What did I spend?', {})).rejects.toMatchObject({ code: 'unavailable' });
});
