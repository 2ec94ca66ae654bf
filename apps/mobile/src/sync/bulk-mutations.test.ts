import { randomUUID } from 'node:crypto';

import { createTestServer } from '@expense-tracker/api/test/test-server';
import { describe, expect, it } from 'vitest';

import { createTestDevice } from '../../test/test-device';
import { categorizeTransactions, deleteTransactions, tagTransactions } from './bulk-mutations';

const testServer = await createTestServer();

async function createDeviceWithTransaction() {
  const device = await createTestDevice(testServer);
  const id = device.createTransaction();
  await device.runSync();
  device.network.mode = 'losesRequests';
  return {
    device,
    id,
    syncClient: device.getAccount().syncClient,
    transactions: device.getView().queryTransactions({}),
  };
}

function findCategory(device, key) {
  return device.getView().categories.find((category) => category.key === key);
}

function addNewTag(device, name) {
  const id = randomUUID();
  device.enqueueMutation('createTag', { id, name });
  const transactions = device.getView().queryTransactions({});
  tagTransactions(device.getAccount().syncClient, transactions, { addedTagIds: [id], removedTagIds: [] });
  return id;
}

describe('bulk mutations', () => {
  it('keeps the tags that two devices added to the same rows', async () => {
    const { device, id } = await createDeviceWithTransaction();
    const otherDevice = await createTestDevice(testServer, { email: device.email });
    const tagIds = [addNewTag(device, 'Lisbon'), addNewTag(otherDevice, 'Client')];

    await otherDevice.runSync();
    device.network.mode = 'online';
    await device.runSync();

    expect(device.getView().findTransaction(id).tagIds).toEqual(tagIds.sort());
  });

  it('shows a queued bulk edit under a later edit of another field', async () => {
    const { device, id, syncClient, transactions } = await createDeviceWithTransaction();
    const travel = findCategory(device, 'travel');

    categorizeTransactions(syncClient, transactions, travel);
    device.enqueueMutation('updateTransaction', { id, note: 'Flight' });

    expect(device.getView().findTransaction(id)).toMatchObject({ categoryId: travel.id, note: 'Flight' });
  });

  it('lets a later edit of the category replace a queued bulk edit', async () => {
    const { device, id, syncClient, transactions } = await createDeviceWithTransaction();
    const dining = findCategory(device, 'dining');

    categorizeTransactions(syncClient, transactions, findCategory(device, 'travel'));
    device.enqueueMutation('updateTransaction', { id, type: 'expense', categoryId: dining.id });

    expect(device.getView().findTransaction(id).categoryId).toBe(dining.id);
  });

  it('hides rows that were deleted offline, also after a restart', async () => {
    const { device, syncClient, transactions } = await createDeviceWithTransaction();

    deleteTransactions(syncClient, transactions);
    device.restartApp();

    expect(device.getView().queryTransactions({})).toEqual([]);
  });
});
