import { once } from 'node:events';
import { setImmediate } from 'node:timers/promises';

import { buildDraftFields } from '@expense-tracker/domain/test';
import { describe, expect, it, vi } from 'vitest';

import { createTransactionWithPhoto, downloadArchive, QUARTER } from '../../../test/test-export';
import { PDF_BYTES } from '../../../test/test-files';
import { createTestServer } from '../../../test/test-server';
import { buildTransactionPayload, createTestUser } from '../../../test/test-user';
import { createArchiveStream } from './export-archive';

const testServer = await createTestServer();

/** Imports one PDF and saves a transaction from it for each of `rows`. */
async function createUserWithPdf(documentType, rows = [{}]) {
  vi.spyOn(testServer.extractor, 'extract').mockResolvedValue({
    drafts: rows.map(() => buildDraftFields()),
    documentType,
  });
  const user = await createTestUser(testServer);
  const drafts = await user.listDrafts(await user.submitBatch('/extract', PDF_BYTES));
  for (const [index, row] of rows.entries()) {
    await user.createTransaction({ ...row, draftId: drafts[index].id });
  }
  return user;
}

describe('GET /export', () => {
  it('contains the stored file at the path in its row', async () => {
    const user = await createTestUser(testServer);
    const attachmentId = await createTransactionWithPhoto(user, { merchant: 'ラーメン/一蘭' });
    const { rawPayload: expectedBytes } = await user.sendRequest('GET', `/attachments/${attachmentId}`);

    const { files, rows } = await downloadArchive(user);

    expect(Buffer.from(files[rows[0]['Receipt file']])).toEqual(expectedBytes);
  });

  it('serves a free user', async () => {
    const user = await createTestUser(testServer);
    await createTransactionWithPhoto(user, { merchant: 'Café Linden' });
    await user.expireTrial();

    const { paths } = await downloadArchive(user);

    expect(paths).toEqual(['receipts/2026-03-02 Café Linden.jpg', 'transactions.csv']);
  });

  it('refers the rows of a shared invoice to one file', async () => {
    const user = await createUserWithPdf('invoice', [
      { merchant: 'Later', date: '2026-03-05' },
      { merchant: 'Earlier', date: '2026-03-01' },
    ]);

    expect(await downloadArchive(user)).toMatchObject({
      paths: ['receipts/2026-03-01 Earlier.pdf', 'transactions.csv'],
      rows: [
        { Merchant: 'Earlier', 'Receipt file': 'receipts/2026-03-01 Earlier.pdf' },
        { Merchant: 'Later', 'Receipt file': 'receipts/2026-03-01 Earlier.pdf' },
      ],
    });
  });

  it.each(['statement', undefined])('omits a PDF of document type %s', async (documentType) => {
    const user = await createUserWithPdf(documentType);

    expect(await downloadArchive(user)).toMatchObject({ paths: ['transactions.csv'], rows: [{ 'Receipt file': '' }] });
  });

  it('marks only the row whose file is missing', async () => {
    const user = await createTestUser(testServer);
    const attachmentId = await createTransactionWithPhoto(user, { date: '2026-03-01' });
    await createTransactionWithPhoto(user, { date: '2026-03-02' });
    await testServer.attachmentStorage.deleteFiles([`${user.id}/${attachmentId}`]);

    const { rows } = await downloadArchive(user);

    expect(rows.map((row) => row['Receipt file'])).toEqual(['File missing', 'receipts/2026-03-02.jpg']);
  });

  it('breaks the connection when the storage fails partway', async () => {
    const user = await createTestUser(testServer);
    await createTransactionWithPhoto(user);
    await createTransactionWithPhoto(user);
    let rejectRead;
    vi.spyOn(testServer.attachmentStorage, 'readFile')
      .mockResolvedValueOnce(PDF_BYTES)
      .mockReturnValueOnce(new Promise((_resolve, reject) => (rejectRead = reject)));
    const url = `${await testServer.startListening()}/export?${new URLSearchParams(QUARTER)}`;
    const response = await fetch(url, { headers: { authorization: `Bearer ${user.token}` } });

    rejectRead(new Error('EIO'));

    await expect(response.arrayBuffer()).rejects.toThrow('terminated');
  });

  it('omits what lies outside the period', async () => {
    const user = await createTestUser(testServer);
    await createTransactionWithPhoto(user, { date: '2026-04-01' });

    expect(await downloadArchive(user)).toMatchObject({ paths: ['transactions.csv'], rows: [] });
  });

  it('omits what lacks the tag', async () => {
    const user = await createTestUser(testServer);
    const tagId = crypto.randomUUID();
    await user.pushMutation('createTag', { id: tagId, name: 'Client' });
    await user.createTransaction({ tagIds: [tagId] });
    await createTransactionWithPhoto(user);

    const archive = await downloadArchive(user, { ...QUARTER, tagId });

    expect(archive).toMatchObject({ paths: ['transactions.csv'], rows: [{ Tags: 'Client' }] });
  });

  it("omits another user's data", async () => {
    await createTransactionWithPhoto(await createTestUser(testServer));

    const archive = await downloadArchive(await createTestUser(testServer));

    expect(archive).toMatchObject({ paths: ['transactions.csv'], rows: [] });
  });

  it('writes each row of several pages once', async () => {
    const user = await createTestUser(testServer);
    const transactions = Array.from({ length: 501 }, () => buildTransactionPayload());
    await user.pushMutation('createTransactions', { transactions });

    const { rows } = await downloadArchive(user);

    expect(rows).toHaveLength(501);
  });

  it.each([
    'from=2026-01-01',
    'from=2026-02-30&to=2026-03-31',
    'from=2026-01-01&to=2026-03-31&tagId=Business',
    'from=2026-01-01&to=2026-03-31&tag=Business',
  ])('rejects the query %s', async (query) => {
    const user = await createTestUser(testServer);

    expect(await user.sendRequest('GET', `/export?${query}`)).toMatchObject({ statusCode: 400 });
  });
});

describe('GET /export/estimate', () => {
  it('adds the size of each file to that of a typical row', async () => {
    const user = await createUserWithPdf('invoice');

    expect(await user.getJson(`/export/estimate?${new URLSearchParams(QUARTER)}`)).toEqual({ sizeBytes: 108 });
  });
});

describe('createArchiveStream', () => {
  it('stops reading files while the consumer is paused', async () => {
    const readFile = vi.fn().mockResolvedValue(Buffer.alloc(200_000));
    const receipts = Array(100).fill({ kind: 'image', date: '2026-03-02', merchant: '' });
    const stream = createArchiveStream({ attachmentStorage: { readFile } }, 'user-id', {
      receipts,
      transactionIds: [],
    });

    await once(stream, 'readable');
    await setImmediate();

    expect(readFile).toHaveBeenCalledOnce();
  });
});
