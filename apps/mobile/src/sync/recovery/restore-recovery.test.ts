import { randomUUID } from 'node:crypto';

import { backUpDatabase } from '@expense-tracker/api/test/test-backup';
import { setToday } from '@expense-tracker/api/test/test-rules';
import { createTestServer } from '@expense-tracker/api/test/test-server';
import { buildRecurringRule } from '@expense-tracker/domain/test';
import { describe, expect, it } from 'vitest';

import { buildNewTransaction, createTestDevice } from '../../../test/test-device';

const testServer = await createTestServer();

function createCategory(device, name) {
  const id = randomUUID();
  device.enqueueMutation('createCategory', { ...findDefaultCategory(device.getView(), 'dining'), id, name });
  return id;
}

function findDefaultCategory({ categories }, key) {
  return categories.find((category) => category.key === key);
}

/** Signs in again, as a restore requires, and returns all of the server's rows after the sync. */
async function reconnectDevice(device) {
  device.network.mode = 'online';
  await device.signInAs(device.email);
  return device.getAccount().api.requestJson('GET', '/sync/pull');
}

/** Returns a device with one transaction, `id`, and a function that syncs it and then restores the backup of now. */
async function createBackedUpDevice() {
  const device = await createTestDevice(testServer);
  const id = device.createTransaction({ note: 'In the backup' });
  await device.runSync();
  const restoreDatabase = await backUpDatabase(testServer);
  async function restoreBackup() {
    await device.runSync();
    await restoreDatabase();
  }
  return { device, id, restoreBackup };
}

describe('after a restore from an older backup, a device', () => {
  it('uploads a transaction that the server lacks, with its category, tag and timestamps', async () => {
    const { device, restoreBackup } = await createBackedUpDevice();
    const tag = { id: randomUUID(), name: 'Lisbon' };
    device.enqueueMutation('createTag', tag);
    const id = device.createTransaction({ categoryId: createCategory(device, 'Pets'), tagIds: [tag.id] });
    await restoreBackup();
    const { categoryId, createdAt, updatedAt } = device.getView().findTransaction(id);

    const { transactions } = await reconnectDevice(device);

    expect(transactions).toContainEqual(
      expect.objectContaining({ id, categoryId, tagIds: [tag.id], createdAt, updatedAt }),
    );
  });

  it('uploads a budget that the server lacks', async () => {
    const { device, restoreBackup } = await createBackedUpDevice();
    device.enqueueMutation('setBudget', { id: randomUUID(), categoryId: null, monthlyAmount: '900', currency: 'USD' });
    await restoreBackup();

    expect(await reconnectDevice(device)).toMatchObject({ budgets: [{ monthlyAmount: '900.00' }] });
  });

  it('repeats a later edit', async () => {
    const { device, id, restoreBackup } = await createBackedUpDevice();
    device.enqueueMutation('updateTransaction', { id, note: 'Edited' });
    await restoreBackup();

    expect(await reconnectDevice(device)).toMatchObject({ transactions: [{ note: 'Edited' }] });
  });

  it('repeats a later deletion', async () => {
    const { device, id, restoreBackup } = await createBackedUpDevice();
    device.enqueueMutation('deleteTransaction', { id });
    await restoreBackup();

    expect(await reconnectDevice(device)).toMatchObject({ transactions: [] });
  });

  it('repeats a later home currency change', async () => {
    const { device, restoreBackup } = await createBackedUpDevice();
    await device.getAccount().api.requestJson('PATCH', '/profile', { homeCurrency: 'EUR' });
    await restoreBackup();

    expect(await reconnectDevice(device)).toMatchObject({ profile: { homeCurrency: 'EUR' } });
  });

  it('delivers a queued edit of a transaction that the server lacks', async () => {
    const { device, restoreBackup } = await createBackedUpDevice();
    const id = device.createTransaction();
    await restoreBackup();
    device.network.mode = 'losesRequests';
    device.enqueueMutation('updateTransaction', { id, note: 'Queued' });

    const { transactions } = await reconnectDevice(device);

    expect(transactions).toContainEqual(expect.objectContaining({ id, note: 'Queued' }));
  });

  it('delivers a queued save of a draft that the server lacks', async () => {
    const { device, restoreBackup } = await createBackedUpDevice();
    await restoreBackup();
    device.network.mode = 'losesRequests';
    const id = device.createTransaction({ draftId: randomUUID() });

    const { transactions } = await reconnectDevice(device);

    expect(transactions).toContainEqual(expect.objectContaining({ id }));
  });

  it('uploads more transactions than fit into one push', async () => {
    const { device, restoreBackup } = await createBackedUpDevice();
    device.enqueueMutation('createTransactions', {
      transactions: Array.from({ length: 1000 }, () => buildNewTransaction()),
    });
    device.createTransaction();
    await restoreBackup();

    const { transactions } = await reconnectDevice(device);

    expect(transactions).toHaveLength(1002);
  });

  it('uploads a scan again that awaited review', async () => {
    const { device, restoreBackup } = await createBackedUpDevice();
    const id = randomUUID();
    await device.getAccount().uploadQueue.addUpload({ id, kind: 'receipt', fileName: 'receipt.jpg' }, 'uri');
    await device.getAccount().uploadQueue.runUploads();
    await restoreBackup();

    await reconnectDevice(device);

    await expect
      .poll(() => device.getAccount().api.requestJson('GET', '/batches'))
      .toMatchObject({ batches: [{ id }] });
  });

  it('does not double an occurrence that its rule has created again', async () => {
    setToday('2026-01-15');
    const device = await createTestDevice(testServer);
    device.enqueueMutation('createRecurringRule', buildRecurringRule({ nextDate: '2026-02-01' }));
    await device.runSync();
    const restoreDatabase = await backUpDatabase(testServer);
    setToday('2026-02-01');
    await testServer.runScheduledJob('recurring-rules');
    await device.runSync();
    await restoreDatabase();
    await testServer.runScheduledJob('recurring-rules');

    expect(await reconnectDevice(device)).toMatchObject({ transactions: [{ date: '2026-02-01' }] });
  });

  it('uploads a recurring rule that the server lacks', async () => {
    setToday('2026-03-15');
    const { device, restoreBackup } = await createBackedUpDevice();
    device.enqueueMutation('createRecurringRule', buildRecurringRule({ nextDate: '2026-04-01' }));
    await restoreBackup();

    expect(await reconnectDevice(device)).toMatchObject({ recurringRules: [{ nextDate: '2026-04-01' }] });
  });
});

describe('after a restore, a device with an older replica', () => {
  it.each([
    ['first', (devices) => devices],
    ['second', (devices) => devices.toReversed()],
  ])("does not undo another device's edit when it reconnects %s", async (_order, orderDevices) => {
    const { device, restoreBackup } = await createBackedUpDevice();
    const id = device.createTransaction({ note: 'Older' });
    await device.runSync();
    const olderDevice = await createTestDevice(testServer, { email: device.email });
    device.enqueueMutation('updateTransaction', { id, note: 'Newer' });
    await restoreBackup();
    const [firstDevice, secondDevice] = orderDevices([olderDevice, device]);

    await reconnectDevice(firstDevice);
    const { transactions } = await reconnectDevice(secondDevice);

    expect(transactions).toContainEqual(expect.objectContaining({ id, note: 'Newer' }));
  });

  it('does not upload a transaction that was deleted before the backup', async () => {
    const { device: olderDevice, id } = await createBackedUpDevice();
    const device = await createTestDevice(testServer, { email: olderDevice.email });
    device.enqueueMutation('deleteTransaction', { id });
    await device.runSync();
    const restoreDatabase = await backUpDatabase(testServer);
    await restoreDatabase();

    expect(await reconnectDevice(olderDevice)).toMatchObject({ transactions: [] });
  });
});

describe('when an address signs in to a new profile', () => {
  it('its data is uploaded if the backup is older than its account', async () => {
    const restoreDatabase = await backUpDatabase(testServer);
    const device = await createTestDevice(testServer);
    const categoryId = findDefaultCategory(device.getView(), 'dining').id;
    device.enqueueMutation('updateCategory', { id: categoryId, name: 'Eating out' });
    device.createTransaction({ categoryId });
    await device.runSync();
    await restoreDatabase();

    const serverRows = await reconnectDevice(device);

    expect(findDefaultCategory(serverRows, 'dining')).toMatchObject({
      id: serverRows.transactions[0].categoryId,
      name: 'Eating out',
    });
  });

  it('its data is not uploaded if its account was deleted', async () => {
    const { device } = await createBackedUpDevice();
    await device.getAccount().api.requestJson('POST', '/delete-account', { confirmation: 'DELETE' });

    await device.signInAs(device.email);

    expect(device.getView().queryTransactions({})).toEqual([]);
  });
});
