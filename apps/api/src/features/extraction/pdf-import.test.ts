import { randomUUID } from 'node:crypto';

import { ExtractionError, MAX_IMAGE_BYTES, MAX_PDF_BYTES } from '@expense-tracker/domain';
import { buildDraftFields } from '@expense-tracker/domain/test';
import { describe, expect, it, vi } from 'vitest';

import { advanceClock } from '../../../test/test-clock';
import { buildImage, CSV_BYTES, PDF_BYTES } from '../../../test/test-files';
import { createTestServer } from '../../../test/test-server';
import { createTestUser } from '../../../test/test-user';
import { runAsUser } from '../../database/scope';
import { findBatch } from '../drafts/batch-repository';

const testServer = await createTestServer();

const BALANCE_CHECK = { currency: 'EUR', openingBalance: '100.00', closingBalance: '76.20', difference: '0.00' };

async function importStatement() {
  vi.spyOn(testServer.extractor, 'extract').mockResolvedValue({
    drafts: [buildDraftFields()],
    documentType: 'statement',
    balanceCheck: BALANCE_CHECK,
    thumbnailBase64: Buffer.from('thumbnail').toString('base64'),
  });
  const user = await createTestUser(testServer);
  const batch = await user.getBatch(await user.submitBatch('/extract', PDF_BYTES, 'März.pdf'));
  return { user, batch, draft: batch.drafts[0] };
}

async function retryWithPassword(password) {
  const extract = vi
    .spyOn(testServer.extractor, 'extract')
    .mockRejectedValueOnce(new ExtractionError('password_required', 'Protected'));
  const user = await createTestUser(testServer);
  const batchId = await user.submitBatch('/extract', PDF_BYTES);
  await user.sendRequest('POST', `/extract/retry?batchId=${batchId}`, { password });
  return { user, batchId, extract };
}

describe('POST /extract with a file', () => {
  it("returns a statement's details with its drafts", async () => {
    const { batch } = await importStatement();

    expect(batch).toMatchObject({
      drafts: [{ source: 'pdf', status: 'ready', documentType: 'statement' }],
      fileName: 'März.pdf',
      balanceCheck: BALANCE_CHECK,
    });
  });

  it.each([
    ['an image named scan.pdf', 'scan.pdf', buildImage, 'receipt'],
    ['a PDF named photo.jpg', 'photo.jpg', () => PDF_BYTES, 'pdf'],
    ['a PDF with a blank line before its header', 'a.pdf', () => Buffer.from('\r\n%PDF-1.4'), 'pdf'],
  ])('recognises %s by its content', async (_, fileName, buildBytes, expectedSource) => {
    const user = await createTestUser(testServer);

    const batchId = await user.submitBatch('/extract', await buildBytes(), fileName);

    expect(await user.listDrafts(batchId)).toMatchObject([{ source: expectedSource }]);
  });

  it.each([
    ['This file is empty', 415, 'a.pdf', () => Buffer.alloc(0)],
    ["This file is named like a PDF but isn't one", 415, 'a.PDF', () => CSV_BYTES],
    ['Use a PDF, or a JPEG, PNG or WebP image', 415, 'a.csv', () => CSV_BYTES],
    ['This file is larger than the limit of 10 MB', 413, 'a.pdf', () => Buffer.concat([PDF_BYTES], MAX_PDF_BYTES + 1)],
    [
      'This file is larger than the limit of 10 MB for a PDF or 15 MB for an image',
      413,
      'a.pdf',
      () => Buffer.concat([PDF_BYTES], MAX_IMAGE_BYTES + 1),
    ],
  ])('refuses with "%s"', async (expectedMessage, expectedStatus, fileName, buildBytes) => {
    const user = await createTestUser(testServer);

    const response = await user.uploadFile(`/extract?batchId=${randomUUID()}`, buildBytes(), { fileName });

    expect([response.statusCode, response.json().message]).toEqual([expectedStatus, expectedMessage]);
  });
});

describe("a PDF's thumbnail", () => {
  it('is served as a JPEG', async () => {
    const { user, draft } = await importStatement();

    const response = await user.sendRequest('GET', `/attachments/${draft.attachmentId}/thumbnail`);

    expect([response.headers['content-type'], response.body]).toEqual(['image/jpeg', 'thumbnail']);
  });

  it('is hidden from another user', async () => {
    const { draft } = await importStatement();
    const otherUser = await createTestUser(testServer);

    const response = await otherUser.sendRequest('GET', `/attachments/${draft.attachmentId}/thumbnail`);

    expect(response.statusCode).toBe(404);
  });

  it('is deleted with the PDF', async () => {
    const { user, draft } = await importStatement();

    await user.pushMutation('discardDrafts', { draftIds: [draft.id] });
    await testServer.runQueuedJobs();

    expect(await testServer.attachmentStorage.listFiles(user.id)).toEqual([]);
  });

  it('is not deleted as an orphaned file', async () => {
    const { user } = await importStatement();
    advanceClock({ hours: 2 });

    await testServer.runScheduledJob('delete-orphaned-files');

    expect(await testServer.attachmentStorage.listFiles(user.id)).toHaveLength(2);
  });
});

describe('a retry with a password', () => {
  it('passes the password to the extractor unchanged', async () => {
    const { extract } = await retryWithPassword(' pdf secret ');

    expect(extract.mock.lastCall[0].options).toEqual({ password: ' pdf secret ' });
  });

  it('finishes without a job', async () => {
    const { user, batchId } = await retryWithPassword('pdf-secret');

    expect(await user.listDrafts(batchId)).toMatchObject([{ status: 'ready' }]);
  });

  it('does not store the password', async () => {
    const { user, batchId } = await retryWithPassword('pdf-secret');

    const batch = await runAsUser(testServer.database, user.id, (scope) => findBatch(scope, batchId));

    expect(JSON.stringify(batch)).not.toContain('pdf-secret');
  });

  it('does not log the password', async () => {
    await retryWithPassword('pdf-secret');

    expect(testServer.logLines.join()).not.toContain('pdf-secret');
  });
});
