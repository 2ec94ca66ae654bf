import { randomUUID } from 'node:crypto';

import { MAX_IMAGE_BYTES } from '@expense-tracker/domain';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { advanceClock } from '../../../test/test-clock';
import { buildImage, createBlankImage, hasStoredFile } from '../../../test/test-files';
import { createTestServer } from '../../../test/test-server';
import { createTestUser } from '../../../test/test-user';
import { writeAsUser } from '../../database/scope';
import { insertAttachment } from './attachment-repository';

const testServer = await createTestServer();

async function uploadPhoto(bytes?) {
  const user = await createTestUser(testServer);
  await user.expireTrial();
  const { id: transactionId } = await user.createTransaction();
  const attachmentId = randomUUID();
  const response = await user.uploadFile(
    `/attachments/${attachmentId}?transactionId=${transactionId}`,
    bytes ?? (await buildImage()),
  );
  return { user, transactionId, attachmentId, response };
}

async function downloadMetadata({ user, attachmentId }) {
  const response = await user.sendRequest('GET', `/attachments/${attachmentId}`);
  return sharp(response.rawPayload).metadata();
}

describe('POST /attachments/:id', () => {
  it("refuses a photo past the user's 5 GB", async () => {
    const { user, transactionId } = await uploadPhoto();
    const attachment = { kind: 'pdf', storageKey: 'unused', sizeBytes: 1024 ** 3 };
    for (let gigabytes = 0; gigabytes < 5; gigabytes += 1) {
      await writeAsUser(testServer.database, user.id, (scope) =>
        insertAttachment(scope, { ...attachment, id: randomUUID() }),
      );
    }

    const response = await user.uploadFile(
      `/attachments/${randomUUID()}?transactionId=${transactionId}`,
      await buildImage(),
    );

    expect(response.json()).toEqual({ code: 'too_large', message: 'Your attachments have reached the limit of 5 GB' });
  });

  it("attaches a free user's photo to a transaction", async () => {
    const { user, transactionId, attachmentId } = await uploadPhoto();

    expect(await user.findTransaction(transactionId)).toMatchObject({ attachmentId, documentType: 'receipt' });
  });

  it('removes EXIF data', async () => {
    const upload = await uploadPhoto(
      await createBlankImage()
        .withExif({ IFD3: { GPSLatitudeRef: 'N' } })
        .jpeg()
        .toBuffer(),
    );

    expect(await downloadMetadata(upload)).not.toHaveProperty('exif');
  });

  it('applies the EXIF orientation', async () => {
    const upload = await uploadPhoto(
      await createBlankImage({ width: 40, height: 60 }).withMetadata({ orientation: 6 }).jpeg().toBuffer(),
    );

    expect(await downloadMetadata(upload)).toMatchObject({ width: 60, height: 40 });
  });

  it.each([
    ['This file is empty', 415, () => Buffer.alloc(0)],
    ['Use a JPEG, PNG or WebP image', 415, () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>')],
    ["This image is damaged and can't be opened", 415, async () => (await buildImage()).subarray(0, 30)],
    ['This file is larger than the limit of 15 MB', 413, () => Buffer.alloc(MAX_IMAGE_BYTES + 1)],
    [
      'This image is larger than the limit of 64 megapixels',
      413,
      () => createBlankImage({ width: 8001, height: 8000 }).jpeg({ optimizeCoding: false }).toBuffer(),
    ],
  ])('refuses with "%s"', async (expectedMessage, expectedStatus, buildBytes) => {
    const { response } = await uploadPhoto(await buildBytes());

    expect([response.statusCode, response.json().message]).toEqual([expectedStatus, expectedMessage]);
  });
});

describe('GET /attachments/:id', () => {
  it("answers 404 for another user's attachment", async () => {
    const { attachmentId } = await uploadPhoto();
    const otherUser = await createTestUser(testServer);

    const response = await otherUser.sendRequest('GET', `/attachments/${attachmentId}`);

    expect(response.statusCode).toBe(404);
  });
});

describe('file deletion', () => {
  it('deletes the file of a deleted transaction', async () => {
    const { user, transactionId, attachmentId } = await uploadPhoto();

    await user.pushMutation('deleteTransaction', { id: transactionId });
    await testServer.runQueuedJobs();

    expect(hasStoredFile(testServer, user.id, attachmentId)).toBe(false);
  });

  it('deletes only the files that no row references', async () => {
    const { user, attachmentId } = await uploadPhoto();
    await testServer.attachmentStorage.writeFile(`${user.id}/${randomUUID()}`, await buildImage());
    advanceClock({ hours: 2 });

    await testServer.runScheduledJob('delete-orphaned-files');

    expect(await testServer.attachmentStorage.listFiles(user.id)).toMatchObject([
      { storageKey: `${user.id}/${attachmentId}` },
    ]);
  });
});
