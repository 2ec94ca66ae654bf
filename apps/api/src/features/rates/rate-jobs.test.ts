import { addDays, getCalendarDate, toDateTime } from '@expense-tracker/domain';
import { describe, expect, it, vi } from 'vitest';

import { createFakeRateSource } from '../../../dev/fake-rate-source';
import { advanceClock } from '../../../test/test-clock';
import { createTestServer } from '../../../test/test-server';
import { createTestUser } from '../../../test/test-user';

const testServer = await createTestServer({ rateSource: createFakeRateSource({ EUR: 0.92 }) });

function buildRateTable(date, rates) {
  return { base: 'USD', timestamp: toDateTime(date).toSeconds(), rates };
}

async function createEuroExpense(date) {
  const user = await createTestUser(testServer);
  const { id } = await user.createTransaction({ amount: '92.00', currency: 'EUR', date });
  return { reloadExpense: () => user.findTransaction(id) };
}

describe('rates-sync', () => {
  it('stores the latest snapshot', async () => {
    const user = await createTestUser(testServer);

    await testServer.runScheduledJob('rates-sync');

    expect(await user.getJson('/rates/latest')).toMatchObject({ base: 'USD', rates: { EUR: '0.92' } });
  });

  it.each([
    ['fails', () => Promise.reject(new Error('Connection refused'))],
    ['has no valid rate', () => buildRateTable(getCalendarDate(new Date()), { EUR: 0, JPY: -1 })],
    ['is dated in the future', () => buildRateTable('2999-01-01', { EUR: 0.5 })],
  ])('keeps the last snapshot when the source %s', async (_, fetchLatestRates) => {
    const user = await createTestUser(testServer);
    const lastSnapshot = await user.getJson('/rates/latest');
    vi.spyOn(testServer.rateSource, 'fetchLatestRates').mockImplementation(fetchLatestRates);
    advanceClock({ days: 10 });

    await expect(testServer.runScheduledJob('rates-sync')).rejects.toThrow();

    expect(await user.getJson('/rates/latest')).toEqual(lastSnapshot);
  });

  it('corrects a transaction dated tomorrow once its rates are published', async () => {
    const tomorrow = addDays(getCalendarDate(new Date(), 'utc'), 1);
    const { reloadExpense } = await createEuroExpense(tomorrow);
    await testServer.runQueuedJobs();
    advanceClock({ days: 1 });

    await testServer.runScheduledJob('rates-sync');
    await testServer.runQueuedJobs();

    expect(await reloadExpense()).toMatchObject({ rateDate: tomorrow, isRateEstimated: false });
  });
});

describe('rates-backfill', () => {
  it("corrects an estimated transaction with its date's rates", async () => {
    const { reloadExpense } = await createEuroExpense('2025-05-05');

    await testServer.runQueuedJobs();

    expect(await reloadExpense()).toMatchObject({
      amountHome: '100.00',
      rateDate: '2025-05-05',
      isRateEstimated: false,
    });
  });

  it("accepts Friday's rates as final for a Sunday", async () => {
    vi.spyOn(testServer.rateSource, 'fetchRates').mockResolvedValue(buildRateTable('2020-05-08', { EUR: 0.8 }));
    const { reloadExpense } = await createEuroExpense('2020-05-10');

    await testServer.runQueuedJobs();

    expect(await reloadExpense()).toMatchObject({
      amountHome: '115.00',
      rateDate: '2020-05-08',
      isRateEstimated: false,
    });
  });

  it.each([
    ['has no rates for the date', '2021-02-01', null],
    ['lacks the currency', '2021-03-01', buildRateTable('2021-03-01', { JPY: 110 })],
  ])('leaves the rate estimated when the source %s', async (_, date, rateTable) => {
    vi.spyOn(testServer.rateSource, 'fetchRates').mockResolvedValue(rateTable);
    const { reloadExpense } = await createEuroExpense(date);

    await testServer.runQueuedJobs();

    expect(await reloadExpense()).toMatchObject({ isRateEstimated: true });
  });
});
