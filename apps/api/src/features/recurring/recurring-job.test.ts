import { describe, expect, it } from 'vitest';

import { createUserWithRule, listTransactionValues } from '../../../test/test-rules';
import { createTestServer } from '../../../test/test-server';

const testServer = await createTestServer();

describe('the job recurring-rules', () => {
  it('creates nothing before the next date', async () => {
    const { user, runWorker } = await createUserWithRule(testServer);

    await runWorker('2026-01-31');

    expect(await listTransactionValues(user, 'date')).toEqual([]);
  });

  it("copies the rule's fields on the next date", async () => {
    const fields = { merchant: 'Studio', amount: '119.00', taxAmount: '19.00', note: 'Desk 4' };
    const { user, rule, runWorker } = await createUserWithRule(testServer, fields);

    await runWorker('2026-02-01');

    expect(await user.pullChanges()).toMatchObject({
      transactions: [{ ...fields, date: '2026-02-01', recurringRuleId: rule.id }],
    });
  });

  it('creates an occurrence once with concurrent workers', async () => {
    const { user, runWorker } = await createUserWithRule(testServer);

    await Promise.all([runWorker('2026-02-01'), runWorker('2026-02-01'), runWorker('2026-02-01')]);

    expect(await listTransactionValues(user, 'date')).toEqual(['2026-02-01']);
  });

  it('creates each date that it missed during downtime', async () => {
    const { user, runWorker } = await createUserWithRule(testServer, { frequency: 'weekly' });

    await runWorker('2026-02-20');

    expect(await listTransactionValues(user, 'date')).toEqual(['2026-02-01', '2026-02-08', '2026-02-15']);
  });

  it('returns to day 31 after February', async () => {
    const { user, runWorker } = await createUserWithRule(testServer, { nextDate: '2026-01-31' });

    await runWorker('2026-02-01');
    await runWorker('2026-03-31');

    expect(await listTransactionValues(user, 'date')).toEqual(['2026-01-31', '2026-02-28', '2026-03-31']);
  });

  it('converts each occurrence at the rate of its date', async () => {
    await testServer.insertRateSnapshot({ date: '2026-02-01', rates: { EUR: '0.92' } });
    await testServer.insertRateSnapshot({ date: '2026-03-01', rates: { EUR: '0.8' } });
    const { user, runWorker } = await createUserWithRule(testServer, { amount: '92.00', currency: 'EUR' });

    await runWorker('2026-03-05');

    expect(await listTransactionValues(user, 'amountHome')).toEqual(['100.00', '115.00']);
  });

  it('does not restore a deleted occurrence', async () => {
    const { user, runWorker } = await createUserWithRule(testServer);
    await runWorker('2026-02-01');
    await user.pushMutation('deleteTransactions', { transactionIds: await listTransactionValues(user, 'id') });

    await runWorker('2026-03-01');

    expect(await listTransactionValues(user, 'date')).toEqual(['2026-03-01']);
  });

  it.each([
    ['Pacific/Auckland', ['2026-02-01']],
    ['Europe/Berlin', []],
    ['Unknown/Zone', []],
  ])('follows the time zone %s of the latest sync', async (timeZone, expectedDates) => {
    const { user, runWorker } = await createUserWithRule(testServer);
    await user.sendRequest('GET', '/sync/pull', undefined, { 'x-time-zone': timeZone });

    await runWorker('2026-01-31');

    expect(await listTransactionValues(user, 'date')).toEqual(expectedDates);
  });

  it('sends the new next date with the following pull', async () => {
    const { user, runWorker } = await createUserWithRule(testServer);
    const { cursor } = await user.pullChanges();

    await runWorker('2026-02-01');

    expect(await user.pullChanges(cursor)).toMatchObject({ recurringRules: [{ nextDate: '2026-03-01' }] });
  });
});
