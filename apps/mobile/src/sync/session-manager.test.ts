import { randomUUID } from 'node:crypto';

import { advanceClock } from '@expense-tracker/api/test/test-clock';
import { createTestServer } from '@expense-tracker/api/test/test-server';
import { generateEmail } from '@expense-tracker/api/test/test-user';
import { describe, expect, it, vi } from 'vitest';

import { createTestDevice } from '../../test/test-device';
import { createSessionStorage } from './session-storage';

const testServer = await createTestServer();

function countLocalItems({ fileStorage, storageProvider }) {
  return fileStorage.files.size + storageProvider.countKeys();
}

function readToken({ storageProvider }) {
  return createSessionStorage(storageProvider).readSession().token;
}

async function interruptLocalDeletion(device) {
  device.network.mode = 'losesRequests';
  await device.getAccount().uploadQueue.addUpload({ id: randomUUID(), kind: 'receipt', fileName: 'a.jpg' }, 'uri');
  vi.spyOn(device.fileStorage, 'deleteDirectory').mockRejectedValueOnce(new Error('Process ended'));
  await Promise.allSettled([device.getSessionManager().clearSession()]);
}

describe('session renewal', () => {
  it('keeps a regular user signed in past the 90-day lifetime', async () => {
    const device = await createTestDevice(testServer);
    const firstToken = readToken(device);
    advanceClock({ days: 60 });
    await device.runSync();
    await vi.waitUntil(() => readToken(device) !== firstToken, { timeout: 30_000 });

    advanceClock({ days: 60 });

    expect(await device.runSync()).toBe(true);
  });
});

describe('deletion of local data', () => {
  it('is completed at the next start, without a connection', async () => {
    const device = await createTestDevice(testServer);
    await interruptLocalDeletion(device);

    device.restartApp();

    await expect.poll(() => countLocalItems(device)).toBe(0);
  });

  it('is completed before another account signs in', async () => {
    const device = await createTestDevice(testServer);
    await interruptLocalDeletion(device);
    device.network.mode = 'online';

    await device.signInAs(generateEmail());

    expect(device.fileStorage.files.size).toBe(0);
  });

  it('aborts a download in progress', async () => {
    const device = await createTestDevice(testServer);
    vi.spyOn(device.fileStorage, 'downloadFile').mockImplementation(async (_filePath, { signal }) => {
      await device.getSessionManager().clearSession();
      signal.throwIfAborted();
    });

    const download = device.getAccount().api.downloadFile('/attachments/id', 'receipt.jpg');

    await expect(download).rejects.toMatchObject({ cause: { name: 'AbortError' } });
  });

  it('clears a second phone, queued writes included', async () => {
    const firstPhone = await createTestDevice(testServer);
    const secondPhone = await createTestDevice(testServer, { email: firstPhone.email });
    await firstPhone.getAccount().api.requestJson('POST', '/delete-account', { confirmation: 'DELETE' });

    secondPhone.createTransaction();

    await expect.poll(() => countLocalItems(secondPhone)).toBe(0);
  });

  it("keeps the queue of another account's expired session", async () => {
    const device = await createTestDevice(testServer);
    await device.getAccount().api.requestJson('POST', '/auth/sign-out');
    const transactionId = device.createTransaction();
    await device.runSync();
    await device.signInAs(generateEmail());

    await device.getSessionManager().clearSession();

    await device.signInAs(device.email);
    expect(device.getView().findTransaction(transactionId)).toMatchObject({ amount: '10.00' });
  });
});
