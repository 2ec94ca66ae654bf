import { randomUUID } from 'node:crypto';

import { createTestServer } from '@expense-tracker/api/test/test-server';
import { describe, expect, it } from 'vitest';

import { createTestDevice } from '../../test/test-device';
import { PHOTO_FILE_NAME } from './upload';

const testServer = await createTestServer();

async function addUpload(device, request) {
  const id = randomUUID();
  await device.getAccount().uploadQueue.addUpload({ ...request, id, fileName: PHOTO_FILE_NAME }, 'file:///photo.jpg');
  await device.getAccount().uploadQueue.runUploads();
  return id;
}

function listUploads(device) {
  return device.getAccount().uploadQueue.state.getState().uploads;
}

async function attachPhotoOffline() {
  const device = await createTestDevice(testServer);
  device.network.mode = 'losesRequests';
  const transactionId = device.createTransaction();
  return { device, transactionId, attachmentId: await addUpload(device, { kind: 'attachment', transactionId }) };
}

describe('a receipt upload', () => {
  it.each(['losesRequests', 'losesResponses'])('makes one draft after a restart when the network %s', async (mode) => {
    const device = await createTestDevice(testServer);
    device.network.mode = mode;
    const batchId = await addUpload(device, { kind: 'receipt' });

    device.restartApp();
    device.network.mode = 'online';
    await device.getAccount().uploadQueue.runUploads();

    expect(await device.getAccount().api.requestJson('GET', '/drafts')).toMatchObject({ drafts: [{ batchId }] });
  });

  it('records why the server rejects it', async () => {
    const device = await createTestDevice(testServer);
    await testServer.app.inject({ method: 'POST', url: '/dev/expire-trial', body: { email: device.email } });

    await addUpload(device, { kind: 'receipt' });

    expect(listUploads(device)).toMatchObject([{ status: 'rejected', error: 'This feature needs Pro' }]);
  });

  it('keeps its file when the server rejects it', async () => {
    const device = await createTestDevice(testServer);
    await testServer.app.inject({ method: 'POST', url: '/dev/expire-trial', body: { email: device.email } });

    await addUpload(device, { kind: 'receipt' });

    expect(device.fileStorage.files.size).toBe(1);
  });
});

describe('an upload whose file is missing', () => {
  async function loseQueuedFile() {
    const device = await createTestDevice(testServer);
    device.network.mode = 'losesRequests';
    await addUpload(device, { kind: 'receipt' });
    device.fileStorage.files.clear();
    device.network.mode = 'online';
    return device;
  }

  it('is rejected with the reason', async () => {
    const device = await loseQueuedFile();

    await device.getAccount().uploadQueue.runUploads();

    expect(listUploads(device)).toMatchObject([{ status: 'rejected', error: 'This file is no longer on your phone.' }]);
  });

  it('does not block a later upload', async () => {
    const device = await loseQueuedFile();

    const id = await addUpload(device, { kind: 'receipt' });

    expect(listUploads(device)).toContainEqual(expect.objectContaining({ id, status: 'uploaded' }));
  });
});

describe('a photo attached offline', () => {
  it('reaches its transaction after reconnecting', async () => {
    const { device, transactionId, attachmentId } = await attachPhotoOffline();

    device.network.mode = 'online';
    await device.runSync();

    await expect.poll(() => listUploads(device)).toEqual([]);
    expect(device.getView().findTransaction(transactionId)).toMatchObject({ attachmentId });
  });

  it('is deleted with its transaction', async () => {
    const { device, transactionId } = await attachPhotoOffline();

    device.enqueueMutation('deleteTransaction', { id: transactionId });
    await device.getAccount().uploadQueue.runUploads();

    expect(device.fileStorage.files.size).toBe(0);
  });
});
