import { randomUUID } from 'node:crypto';

import { createTestServer } from '@expense-tracker/api/test/test-server';
import { generateEmail } from '@expense-tracker/api/test/test-user';
import { calculateTotals, getBudgetLevel, toMinorUnits } from '@expense-tracker/domain';
import { describe, expect, it } from 'vitest';

import { buildNewTransaction, createTestDevice } from '../../test/test-device';
import { editTransaction } from './edit-transaction';

const testServer = await createTestServer();
await testServer.insertRateSnapshot({ date: '2026-03-02', rates: { EUR: '0.92', VND: '25000' } });

async function createOfflineDevice() {
  const device = await createTestDevice(testServer);
  device.network.mode = 'losesRequests';
  return device;
}

async function reconnectDevice(device) {
  device.network.mode = 'online';
  await device.runSync();
}

function getCategoryId(device, key) {
  return device.getView().categories.find((category) => category.key === key).id;
}

/** Queues a transaction that the server refuses with a 401, because the session was revoked. */
async function queueWriteAfterRevocation() {
  const device = await createTestDevice(testServer);
  await device.getAccount().api.requestJson('POST', '/auth/sign-out');
  const id = device.createTransaction();
  await device.runSync();
  return { device, id };
}

describe('a queued write', () => {
  it('marks the transaction that a draft is attached to as pending', async () => {
    const device = await createTestDevice(testServer);
    const transactionId = device.createTransaction();
    await device.runSync();
    device.network.mode = 'losesRequests';

    device
      .getAccount()
      .syncClient.enqueueMutations({ type: 'attachDraft', payload: { transactionId, draftId: randomUUID() } });

    expect(device.getView().findTransaction(transactionId).isPending).toBe(true);
  });

  it('is visible as pending while offline', async () => {
    const device = await createOfflineDevice();

    const id = device.createTransaction();

    expect(device.getView().findTransaction(id)).toMatchObject({ amountHome: '10.00', isPending: true });
  });

  it('survives a restart', async () => {
    const device = await createOfflineDevice();
    const id = device.createTransaction();

    device.restartApp();

    expect(device.getView().findTransaction(id)).toMatchObject({ isPending: true });
  });

  it('is retried without a further trigger', async () => {
    const device = await createOfflineDevice();
    device.createTransaction();
    await device.runSync();

    device.network.mode = 'online';

    await expect.poll(() => device.getView().queueEntries).toEqual([]);
  });

  it("takes the server's rate once it has synced", async () => {
    const device = await createOfflineDevice();
    const id = device.createTransaction({ amount: '92.00', currency: 'EUR' });

    await reconnectDevice(device);

    expect(device.getView().findTransaction(id)).toMatchObject({ amountHome: '100.00', isRateEstimated: false });
  });

  it('is delivered after a 401 when the same user signs in again', async () => {
    const { device, id } = await queueWriteAfterRevocation();

    await device.signInAs(device.email);

    const otherDevice = await createTestDevice(testServer, { email: device.email });
    expect(otherDevice.getView().findTransaction(id)).toBeDefined();
  });

  it('never reaches another account', async () => {
    const { device } = await queueWriteAfterRevocation();

    await device.signInAs(generateEmail());

    expect(device.getView().queryTransactions({})).toEqual([]);
  });

  it('reassigns the transactions of a deleted category while offline', async () => {
    const device = await createTestDevice(testServer);
    const [diningId, groceriesId] = ['dining', 'groceries'].map((key) => getCategoryId(device, key));
    const id = device.createTransaction({ categoryId: diningId });
    await device.runSync();
    device.network.mode = 'losesRequests';

    device.enqueueMutation('deleteCategory', { id: diningId, replacementId: groceriesId });

    expect(device.getView().findTransaction(id).categoryId).toBe(groceriesId);
  });
});

describe('a rejected write', () => {
  it('stays visible with its reason', async () => {
    const device = await createTestDevice(testServer);
    const id = device.createTransaction({ date: '2999-01-01' });

    await device.runSync();

    expect(device.getView().findTransaction(id).rejections).toMatchObject([
      { error: "The date can't be later than tomorrow" },
    ]);
  });

  it('leaves the queue once it has been edited', async () => {
    const device = await createTestDevice(testServer);
    const id = device.createTransaction({ date: '2999-01-01' });
    await device.runSync();

    editTransaction(device.getAccount().syncClient, device.getView().findTransaction(id), buildNewTransaction());
    await device.runSync();

    expect(device.getView().queueEntries).toEqual([]);
  });

  it('syncs once it has been edited', async () => {
    const device = await createTestDevice(testServer);
    const id = device.createTransaction({ date: '2999-01-01' });
    await device.runSync();

    editTransaction(device.getAccount().syncClient, device.getView().findTransaction(id), buildNewTransaction());
    await device.runSync();

    expect(device.getView().findTransaction(id)).toMatchObject({ date: '2026-03-02' });
  });

  it('does not hold back the other rows of its import', async () => {
    const device = await createTestDevice(testServer);
    const transactions = [buildNewTransaction(), buildNewTransaction({ date: '2999-01-01' }), buildNewTransaction()];

    device.enqueueMutation('createTransactions', { transactions });
    await device.runSync();

    const otherDevice = await createTestDevice(testServer, { email: device.email });
    expect(otherDevice.getView().queryTransactions({})).toHaveLength(2);
  });
});

describe('two devices', () => {
  it('do not bring back a row that one deleted while the other edited it', async () => {
    const firstDevice = await createTestDevice(testServer);
    const id = firstDevice.createTransaction();
    await firstDevice.runSync();
    const secondDevice = await createTestDevice(testServer, { email: firstDevice.email });
    firstDevice.enqueueMutation('deleteTransaction', { id });
    await firstDevice.runSync();

    secondDevice.enqueueMutation('updateTransaction', { id, note: 'Edited' });
    await secondDevice.runSync();
    await firstDevice.runSync();

    expect([firstDevice, secondDevice].map((device) => device.getView().queryTransactions({}))).toEqual([[], []]);
  });

  it('show the same date at UTC−11 as at UTC+14', async () => {
    const westernDevice = await createTestDevice(testServer, { timeZone: 'Pacific/Pago_Pago' });
    const id = westernDevice.createTransaction({ date: '2026-03-01' });
    await westernDevice.runSync();

    const easternDevice = await createTestDevice(testServer, {
      email: westernDevice.email,
      timeZone: 'Pacific/Kiritimati',
    });

    expect([westernDevice, easternDevice].map((device) => device.getView().findTransaction(id).date)).toEqual([
      '2026-03-01',
      '2026-03-01',
    ]);
  });
});

describe('the replica view', () => {
  it('totals VND 500,000 as USD 20', async () => {
    const device = await createTestDevice(testServer);
    device.enqueueMutation('setBudget', { id: randomUUID(), categoryId: null, monthlyAmount: '22', currency: 'USD' });
    device.createTransaction({ amount: '500000', currency: 'VND' });
    await device.runSync();

    const { getMonthTransactions } = device.getView();
    const { expenses } = calculateTotals(getMonthTransactions('2026-03'));

    expect(expenses).toBe(2000n);
  });

  it('counts VND 500,000 toward a USD budget', async () => {
    const device = await createTestDevice(testServer);
    device.enqueueMutation('setBudget', { id: randomUUID(), categoryId: null, monthlyAmount: '22', currency: 'USD' });
    device.createTransaction({ amount: '500000', currency: 'VND' });
    await device.runSync();

    const { budgets, getMonthTransactions } = device.getView();
    const { expenses } = calculateTotals(getMonthTransactions('2026-03'));

    expect(getBudgetLevel(expenses, toMinorUnits(budgets[0].monthlyAmount, 'USD'))).toBe('warning');
  });

  it('follows a home currency change', async () => {
    const device = await createTestDevice(testServer);
    const id = device.createTransaction({ amount: '100.00' });
    await device.runSync();

    await device.getAccount().api.requestJson('PATCH', '/profile', { homeCurrency: 'EUR' });
    await device.runSync();

    expect(device.getView().findTransaction(id).homeMinorUnits).toBe(9200n);
  });

  it('receives changes that span several pages', async () => {
    const device = await createTestDevice(testServer);
    for (const rowCount of [1000, 1000, 1]) {
      const transactions = Array.from({ length: rowCount }, () => buildNewTransaction());
      device.enqueueMutation('createTransactions', { transactions });
    }

    await device.runSync();

    expect(device.getView().getMonthTransactions('2026-03')).toHaveLength(2001);
  });

  it('is kept by a sync without changes', async () => {
    const device = await createTestDevice(testServer);
    const view = device.getView();

    await device.runSync();

    expect(device.getView()).toBe(view);
  });
});
