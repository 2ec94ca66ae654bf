import { gunzipSync } from 'node:zlib';

import { buildDraftFields } from '@expense-tracker/domain/test';
import { describe, expect, it, vi } from 'vitest';

import { advanceClock } from '../../../test/test-clock';
import { AUDIO_BYTES, CSV_BYTES } from '../../../test/test-files';
import { createTestServer } from '../../../test/test-server';
import { createTestUser } from '../../../test/test-user';

const testServer = await createTestServer();

async function importThreeRows() {
  vi.spyOn(testServer.extractor, 'extract').mockResolvedValue({
    drafts: ['1.00', '2.00', '3.00'].map((amount) => buildDraftFields({ amount })),
    balanceCheck: { currency: 'EUR', openingBalance: '6.00', closingBalance: '0.00', difference: '0.00' },
  });
  const user = await createTestUser(testServer);
  const batchId = await user.submitBatch('/import-csv', CSV_BYTES, 'export.csv');
  const drafts = await user.listDrafts(batchId);
  return { user, batchId, draftIds: drafts.map(({ id }) => id) };
}

describe('GET /drafts', () => {
  it.each([
    ['2022-01-10', '1.250000000000000000'],
    ['2022-08-30', '1.000000000000000000'],
  ])('includes the nearest rate for a foreign draft of %s', async (date, expectedRate) => {
    await testServer.insertRateSnapshot({ date: '2022-01-10', rates: { EUR: '0.8' } });
    await testServer.insertRateSnapshot({ date: '2022-09-01', rates: { EUR: '1' } });
    vi.spyOn(testServer.extractor, 'extract').mockResolvedValue({
      drafts: [buildDraftFields({ currency: 'EUR', date })],
    });
    const user = await createTestUser(testServer);
    const batchId = await user.submitBatch('/import-csv', CSV_BYTES, 'export.csv');

    const { rates } = await user.getJson(`/drafts?batchId=${batchId}`);

    expect(rates).toEqual({ EUR: { [date]: expectedRate } });
  });

  it('is compressed for a client that accepts gzip', async () => {
    const { user } = await importThreeRows();

    const response = await user.sendRequest('GET', '/drafts', undefined, { 'accept-encoding': 'gzip' });

    expect(JSON.parse(gunzipSync(response.rawPayload).toString()).drafts).toHaveLength(3);
  });
});

describe('GET /batches', () => {
  it("describes a batch's open drafts", async () => {
    const { user, batchId, draftIds } = await importThreeRows();
    await user.createTransaction({ draftId: draftIds[0] });

    const { batches } = await user.getJson('/batches');

    expect(batches).toMatchObject([
      { id: batchId, source: 'csv', status: 'ready', openDraftCount: 2, firstDraft: { fields: { amount: '2.00' } } },
    ]);
  });

  it('omits a batch without an open draft', async () => {
    const { user, draftIds } = await importThreeRows();
    await user.pushMutation('discardDrafts', { draftIds });

    expect(await user.getJson('/batches')).toEqual({ batches: [] });
  });

  it('reports a batch past its deadline as failed', async () => {
    const user = await createTestUser(testServer);
    await user.uploadReceipt();
    advanceClock({ seconds: 30 });

    expect(await user.getJson('/batches')).toMatchObject({ batches: [{ status: 'failed' }] });
  });
});

describe('closing drafts', () => {
  it('keeps the file name while a draft is open', async () => {
    const { user, batchId, draftIds } = await importThreeRows();

    await user.pushMutation('discardDrafts', { draftIds: draftIds.slice(0, 2) });

    expect(await user.getBatch(batchId)).toMatchObject({ fileName: 'export.csv' });
  });

  it("erases a file's details with its last open draft", async () => {
    const { user, batchId, draftIds } = await importThreeRows();

    await user.pushMutation('discardDrafts', { draftIds });

    expect(Object.keys(await user.getBatch(batchId))).toEqual(['drafts']);
  });

  it('erases a transcript when its draft is saved', async () => {
    const user = await createTestUser(testServer);
    const [draft] = await user.listDrafts(await user.submitBatch('/transcribe', AUDIO_BYTES));

    await user.createTransaction({ draftId: draft.id });

    expect(await user.getBatch(draft.batchId)).not.toHaveProperty('transcript');
  });

  it('deletes a recording that was never transcribed', async () => {
    vi.spyOn(testServer.transcriber, 'transcribe').mockRejectedValue(new Error('Connection refused'));
    const user = await createTestUser(testServer);
    const [draft] = await user.listDrafts(await user.submitBatch('/transcribe', AUDIO_BYTES));

    await user.pushMutation('discardDrafts', { draftIds: [draft.id] });
    await testServer.runQueuedJobs();

    expect(await testServer.attachmentStorage.listFiles(user.id)).toEqual([]);
  });
});
