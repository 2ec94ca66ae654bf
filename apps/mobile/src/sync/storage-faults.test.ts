import { backUpDatabase } from '@expense-tracker/api/test/test-backup';
import { createTestServer } from '@expense-tracker/api/test/test-server';
import { describe, expect, it, vi } from 'vitest';

import { buildNewTransaction, createTestDevice } from '../../test/test-device';

const testServer = await createTestServer();

function getStorage(device, kind) {
  return device.storageProvider.openStorage(`${device.getAccount().storageId}.${kind}`);
}

function listNotes(device) {
  const transactions = device.getView().queryTransactions({});
  return transactions.map(({ note }) => note).sort();
}

/** Runs `task` in an app that is killed after `writeCount` storage writes. Returns whether `task` needed more. */
async function runUntilKilled(device, storages, writeCount, task) {
  let attemptCount = 0;
  function interceptWrites(storage, method) {
    const write = storage[method];
    return vi.spyOn(storage, method).mockImplementation((key, value) => {
      attemptCount += 1;
      if (attemptCount > writeCount) {
        throw new Error('The process has ended');
      }
      write(key, value);
    });
  }
  const spies = storages.flatMap((storage) => [interceptWrites(storage, 'set'), interceptWrites(storage, 'remove')]);
  await task();
  spies.forEach((spy) => spy.mockRestore());
  device.restartApp();
  return attemptCount > writeCount;
}

/** `prepareSync(device)` returns the task to interrupt. Returns the state after each possible kill and one more sync. */
async function listOutcomesOfEachKill(prepareSync) {
  const outcomes = [];
  for (let wasKilled = true; wasKilled;) {
    const device = await createTestDevice(testServer);
    const storages = [getStorage(device, 'replica'), getStorage(device, 'mutations')];
    wasKilled = await runUntilKilled(device, storages, outcomes.length, await prepareSync(device));
    await device.runSync();
    const { transactions } = await device.getAccount().api.requestJson('GET', '/sync/pull');
    const serverNotes = transactions.map(({ note }) => note).sort();
    outcomes.push({ deviceNotes: listNotes(device), serverNotes, queueEntries: device.getView().queueEntries });
  }
  return outcomes;
}

function expectNotesInEachOutcome(outcomes, notes) {
  expect(outcomes.length).toBeGreaterThan(5);
  expect(outcomes).toEqual(outcomes.map(() => ({ deviceNotes: notes, serverNotes: notes, queueEntries: [] })));
}

describe('an app that is killed between any two storage writes', () => {
  it('completes a sync at its next start', async () => {
    const outcomes = await listOutcomesOfEachKill(async (device) => {
      const [movedId, deletedId] = [device.createTransaction(), device.createTransaction()];
      await device.runSync();
      device.network.mode = 'losesRequests';
      device.enqueueMutation('createTransactions', { transactions: [buildNewTransaction({ note: 'Imported' })] });
      device.enqueueMutation('updateTransaction', { id: movedId, date: '2026-02-01', note: 'Moved' });
      device.enqueueMutation('deleteTransaction', { id: deletedId });
      await device.runSync();
      device.network.mode = 'online';
      return device.runSync;
    });

    expectNotesInEachOutcome(outcomes, ['Imported', 'Moved']);
  });

  it('completes the recovery from a database restore at its next start', async () => {
    const outcomes = await listOutcomesOfEachKill(async (device) => {
      const restoreDatabase = await backUpDatabase(testServer);
      const id = device.createTransaction();
      await device.runSync();
      await restoreDatabase();
      device.enqueueMutation('updateTransaction', { id, note: 'Recovered' });
      await device.runSync();
      return () => device.signInAs(device.email);
    });

    expectNotesInEachOutcome(outcomes, ['Recovered']);
  });
});

describe('a corrupt replica', () => {
  async function createCorruptDevice(keyPart, value) {
    const device = await createTestDevice(testServer);
    device.createTransaction({ note: 'Synced' });
    await device.runSync();
    device.network.mode = 'losesRequests';
    device.createTransaction({ note: 'Queued' });
    await device.runSync();

    const storage = getStorage(device, 'replica');
    for (const key of storage.getAllKeys().filter((name) => name.includes(keyPart))) {
      storage.remove(key);
      if (value !== undefined) {
        storage.set(key, value);
      }
    }
    device.restartApp();
    device.network.mode = 'online';
    return device;
  }

  it.each([
    ['its head is truncated', 'head', '{"gen'],
    ['its head has an unknown format', 'head', '{}'],
    ['a month is truncated', 'month/', '[{"id'],
    ['a month is missing', 'month/', undefined],
  ])('is downloaded again, with the queue kept, when %s', async (_description, keyPart, value) => {
    const device = await createCorruptDevice(keyPart, value);

    await device.runSync();

    expect(listNotes(device)).toEqual(['Queued', 'Synced']);
  });

  it('is downloaded again as soon as a screen reads the corrupt month', async () => {
    const device = await createCorruptDevice('month/', '[{"id');

    await expect.poll(() => listNotes(device)).toEqual(['Queued', 'Synced']);
  });
});
