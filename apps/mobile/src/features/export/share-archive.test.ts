import { parseArchive, QUARTER } from '@expense-tracker/api/test/test-export';
import { createTestServer } from '@expense-tracker/api/test/test-server';
import { describe, expect, it, vi } from 'vitest';

import { createTestDevice } from '../../../test/test-device';
import { NetworkError } from '../../api/network-error';
import { PHOTO_FILE_NAME } from '../../sync/upload';
import { RejectedChangesError, shareArchive } from './share-archive';

const testServer = await createTestServer();

/** Returns the archive that reaches the share sheet. */
async function exportArchive({ fileStorage, getAccount }) {
  vi.spyOn(fileStorage, 'downloadFile').mockImplementation(async (filePath, { url, headers }) => {
    const { rawPayload } = await testServer.app.inject({ url, headers });
    fileStorage.files.set(filePath, rawPayload);
    return filePath;
  });
  let sharedBytes;
  const fileSharing = { shareFile: (_fileName, uri) => (sharedBytes = fileStorage.files.get(uri)) };
  const request = { scope: QUARTER, controller: new AbortController(), onProgress: vi.fn() };
  await shareArchive(getAccount(), { fileSharing, fileStorage }, request);
  return parseArchive(sharedBytes);
}

describe('shareArchive', () => {
  it('includes the photo of a transaction that was entered offline', async () => {
    const device = await createTestDevice(testServer);
    device.network.mode = 'losesRequests';
    const transactionId = device.createTransaction({ merchant: 'Kiosk' });
    const upload = { id: crypto.randomUUID(), kind: 'attachment', transactionId, fileName: PHOTO_FILE_NAME };
    await device.getAccount().uploadQueue.addUpload(upload, 'file:///photo.jpg');
    await device.runSync();
    device.network.mode = 'online';

    const { paths } = await exportArchive(device);

    expect(paths).toEqual(['receipts/2026-03-02 Kiosk.jpg', 'transactions.csv']);
  });

  it('fails when pending writes cannot be pushed', async () => {
    const device = await createTestDevice(testServer);
    device.network.mode = 'losesRequests';
    device.createTransaction();

    await expect(exportArchive(device)).rejects.toThrow(NetworkError);
  });

  it('fails when the server has rejected a transaction of the period', async () => {
    const device = await createTestDevice(testServer);
    device.createTransaction({ amount: '10.00', taxAmount: '11.00' });

    await expect(exportArchive(device)).rejects.toThrow(RejectedChangesError);
  });

  it("leaves no archive in the app's storage", async () => {
    const device = await createTestDevice(testServer);

    await exportArchive(device);

    expect(device.fileStorage.files.size).toBe(0);
  });
});
