import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createTestServer } from '../../../test/test-server';
import { buildTransactionPayload, createTestUser } from '../../../test/test-user';

const testServer = await createTestServer();

function buildCreation(overrides = {}) {
  return { id: randomUUID(), type: 'createTransaction', payload: buildTransactionPayload(overrides) };
}

describe('POST /sync/push', () => {
  it('applies a repeated mutation id once', async () => {
    const user = await createTestUser(testServer);
    const { id } = await user.createTransaction();
    const firstEdit = { id: randomUUID(), type: 'updateTransaction', payload: { id, note: 'First' } };
    await user.pushMutations([firstEdit, { type: 'updateTransaction', payload: { id, note: 'Second' } }]);

    await user.pushMutations([firstEdit]);

    expect(await user.findTransaction(id)).toMatchObject({ note: 'Second' });
  });

  it('repeats the first result of a rejected mutation', async () => {
    const user = await createTestUser(testServer);
    const mutation = buildCreation({ amount: '10.123' });
    await user.pushMutations([mutation]);

    const results = await user.pushMutations([{ ...buildCreation(), id: mutation.id }]);

    expect(results).toEqual([{ id: mutation.id, status: 'rejected', error: 'USD has at most 2 decimals' }]);
  });

  it.each([
    ['an invalid field', buildCreation({ amount: '0' })],
    ['a field of the wrong type', buildCreation({ amount: { value: 1 }, taxAmount: [], date: {} })],
    ['a SQL data error', buildCreation({ note: 'a\u0000b' })],
    ['no payload', { type: 'createTransaction' }],
    ['a null payload', { type: 'updateTransaction', payload: null }],
    ['an unknown type', { type: 'constructor', payload: {} }],
  ])('applies the mutations around one with %s', async (_, invalidMutation) => {
    const user = await createTestUser(testServer);

    const results = await user.pushMutations([buildCreation(), invalidMutation, buildCreation()]);

    expect(results.map(({ status }) => status)).toEqual(['applied', 'rejected', 'applied']);
  });

  it('refuses more than 500 mutations', async () => {
    const user = await createTestUser(testServer);

    const response = await user.sendRequest('POST', '/sync/push', {
      mutations: Array.from({ length: 501 }, () => buildCreation()),
    });

    expect(response.json()).toEqual({
      code: 'too_large',
      message: 'A push can have at most 500 mutations, received 501',
    });
  });

  it('refuses more than 1,000 rows', async () => {
    const user = await createTestUser(testServer);
    const payload = { transactions: Array.from({ length: 1001 }, () => buildTransactionPayload()) };

    const response = await user.sendRequest('POST', '/sync/push', {
      mutations: [{ id: randomUUID(), type: 'createTransactions', payload }],
    });

    expect(response.json()).toEqual({ code: 'too_large', message: 'A push can have at most 1000 rows, received 1001' });
  });
});
