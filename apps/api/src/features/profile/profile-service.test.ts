import { describe, expect, it } from 'vitest';

import { advanceClock } from '../../../test/test-clock';
import { createTestServer } from '../../../test/test-server';
import { createTestUser } from '../../../test/test-user';

const testServer = await createTestServer();
await testServer.insertRateSnapshot({ date: '2026-03-02', rates: { EUR: '0.92', JPY: '150' } });
await testServer.insertRateSnapshot({ date: '2026-06-01', rates: { EUR: '0.8', JPY: '160' } });

describe('GET /profile', () => {
  it('reports the free plan after 15 days', async () => {
    const user = await createTestUser(testServer);
    advanceClock({ days: 15 });

    expect(await user.getJson('/profile')).toMatchObject({ plan: 'free' });
  });
});

describe('PATCH /profile', () => {
  it("stores onboarding's budget once when the request is repeated", async () => {
    const user = await createTestUser(testServer);
    const update = { homeCurrency: 'JPY', budget: { monthlyAmount: '250001', currency: 'JPY' } };

    await user.sendRequest('PATCH', '/profile', update);
    await user.sendRequest('PATCH', '/profile', update);

    const { budgets } = await user.pullChanges();
    expect(budgets).toMatchObject([{ categoryId: null, monthlyAmount: '250001', currency: 'JPY' }]);
  });

  it("converts each transaction to a new home currency at its own date's rate", async () => {
    const user = await createTestUser(testServer);
    const march = await user.createTransaction({ amount: '100.00', date: '2026-03-02' });
    const june = await user.createTransaction({ amount: '100.00', date: '2026-06-01' });

    await user.sendRequest('PATCH', '/profile', { homeCurrency: 'EUR' });

    expect(await user.findTransaction(march.id)).toMatchObject({ amountHome: '92.00' });
    expect(await user.findTransaction(june.id)).toMatchObject({ amountHome: '80.00' });
  });

  it.each(['EUR', 'USD'])('restores a %s transaction after a change from EUR to JPY to EUR', async (currency) => {
    const user = await createTestUser(testServer, { homeCurrency: 'EUR' });
    const transaction = await user.createTransaction({ amount: '12.34', currency });

    await user.sendRequest('PATCH', '/profile', { homeCurrency: 'JPY' });
    await user.sendRequest('PATCH', '/profile', { homeCurrency: 'EUR' });

    expect(await user.findTransaction(transaction.id)).toEqual(transaction);
  });

  it.each([
    ['HRK', 'This currency is no longer in use'],
    ['BTC', 'Choose a currency from the list'],
  ])('rejects the home currency %s', async (homeCurrency, expectedMessage) => {
    const user = await createTestUser(testServer);

    const response = await user.sendRequest('PATCH', '/profile', { homeCurrency });

    expect(response.json()).toEqual({ code: 'invalid_request', message: expectedMessage });
  });
});
