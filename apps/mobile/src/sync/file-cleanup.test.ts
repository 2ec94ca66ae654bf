import { randomUUID } from 'node:crypto';

import { createTestServer } from '@expense-tracker/api/test/test-server';
import { describe, expect, it } from 'vitest';

import { createTestDevice } from '../../test/test-device';

const testServer = await createTestServer();

async function uploadFile(device, request) {
  const id = randomUUID();
  await device.getAccount().uploadQueue.addUpload({ fileName: 'receipt.jpg', ...request, id }, 'file:///source');
  await device.runSync();
  await device.getAccount().uploadQueue.runUploads();
  await device.runSync();
  await device.getAccount().uploadQueue.runUploads();
  return id;
}

async function downloadAttachment(device, variant) {
  const transactionId = device.createTransaction();
  const attachmentId = await uploadFile(device, { kind: 'attachment', transactionId });
  await device.getAccount().downloadCache.loadFile({ attachmentId, transactionId }, variant);
  return transactionId;
}

function listFileNames(device) {
  return [...device.fileStorage.files.keys()].map((filePath) => filePath.split('/').at(-1));
}

describe("the device's files", () => {
  it('lose only the upload whose batch was discarded on another device', async () => {
    const device = await createTestDevice(testServer);
    const otherDevice = await createTestDevice(testServer, { email: device.email });
    await uploadFile(device, { kind: 'receipt', fileName: 'open.jpg' });
    const batchId = await uploadFile(device, { kind: 'receipt', fileName: 'discarded.jpg' });
    const { drafts } = await otherDevice.getAccount().api.requestJson('GET', `/drafts?batchId=${batchId}`);

    otherDevice.enqueueMutation('discardDrafts', { draftIds: [drafts[0].id] });
    await otherDevice.runSync();
    await device.runSync();

    await expect.poll(() => listFileNames(device)).toEqual(['open.jpg']);
  });

  it('lose only the download whose transaction was deleted', async () => {
    const device = await createTestDevice(testServer);
    await downloadAttachment(device, 'photo');
    const transactionId = await downloadAttachment(device, 'pdf');

    device.enqueueMutation('deleteTransaction', { id: transactionId });
    await device.runSync();

    await expect.poll(() => listFileNames(device)).toEqual(['receipt.jpg']);
  });

  it.each(['voice', 'csv'])('lose a %s upload as soon as the server has it', async (kind) => {
    const device = await createTestDevice(testServer);

    await uploadFile(device, { kind });

    expect(listFileNames(device)).toEqual([]);
  });
});
