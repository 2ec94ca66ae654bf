import { describe, expect, it } from 'vitest';

import { createTestServer } from '../../../test/test-server';
import { buildTransactionPayload, createTestUser } from '../../../test/test-user';

const testServer = await createTestServer();
await testServer.insertRateSnapshot({ date: '2026-03-02', rates: { EUR: '0.92', GBP: '0.8', JPY: '150' } });

const PAYMENT = { type: 'income', amount: '5000', currency: 'USD', chargedAmount: '4512', chargedCurrency: 'EUR' };

async function createPayment(overrides = {}) {
  const user = await createTestUser(testServer, { homeCurrency: 'EUR' });
  const { id } = await user.createTransaction({ ...PAYMENT, ...overrides });
  return {
    getPayment: () => user.findTransaction(id),
    updatePayment: (changes) => user.pushMutation('updateTransaction', { id, ...changes }),
    setHomeCurrency: (homeCurrency) => user.sendRequest('PATCH', '/profile', { homeCurrency }),
  };
}

describe('a charged amount', () => {
  it("becomes amountHome beside the day's rate", async () => {
    const { getPayment } = await createPayment();

    expect(await getPayment()).toMatchObject({ amountHome: '4512.00', rateToHome: '0.920000000000000000' });
  });

  it.each([
    ['GBP', '3923.48'],
    ['USD', '5000.00'],
  ])('gives the home currency %s the amount %s', async (homeCurrency, amountHome) => {
    const { getPayment, setHomeCurrency } = await createPayment();

    await setHomeCurrency(homeCurrency);

    expect(await getPayment()).toMatchObject({ amountHome });
  });

  it.each(['JPY', 'USD'])('survives a round trip through the home currency %s', async (homeCurrency) => {
    const { getPayment, setHomeCurrency, updatePayment } = await createPayment();

    await setHomeCurrency(homeCurrency);
    await updatePayment({ note: 'Invoice 14' });
    await setHomeCurrency('EUR');

    expect(await getPayment()).toMatchObject({ amountHome: '4512.00' });
  });

  it('survives the correction of an estimated rate', async () => {
    const { getPayment } = await createPayment({ date: '2026-03-05' });

    await testServer.runQueuedJobs();

    expect(await getPayment()).toMatchObject({ amountHome: '4512.00', isRateEstimated: false });
  });

  it.each([{ date: '2026-03-03' }, { amount: '5000', currency: 'USD', taxAmount: '500' }])(
    'is kept by the edit %j',
    async (changes) => {
      const { getPayment, updatePayment } = await createPayment();

      await updatePayment(changes);

      expect(await getPayment()).toMatchObject({ amountHome: '4512.00' });
    },
  );

  it.each([
    [{ amount: '500' }, '460.00'],
    [{ currency: 'GBP' }, '5750.00'],
    [{ currency: 'EUR', chargedAmount: '4512', chargedCurrency: 'EUR' }, '5000.00'],
    [{ chargedAmount: null }, '4600.00'],
  ])('is removed by the edit %j', async (changes, amountHome) => {
    const { getPayment, updatePayment } = await createPayment();

    await updatePayment(changes);

    expect(await getPayment()).toMatchObject({ amountHome, chargedAmount: null, chargedCurrency: null });
  });

  it.each([
    [{ chargedAmount: '0' }, 'Enter an amount above zero'],
    [{ chargedAmount: '45.123' }, 'EUR has at most 2 decimals'],
    [{ chargedCurrency: null }, 'Choose a currency'],
    [{ chargedCurrency: 'ABC' }, 'Choose a currency from the list'],
  ])('is rejected with %j', async (overrides, error) => {
    const user = await createTestUser(testServer, { homeCurrency: 'EUR' });

    const result = await user.pushMutation('createTransaction', buildTransactionPayload({ ...PAYMENT, ...overrides }));

    expect(result).toMatchObject({ status: 'rejected', error });
  });
});
