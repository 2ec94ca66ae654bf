import { ExtractionError } from '@expense-tracker/domain';
import { describe, expect, it, vi } from 'vitest';

import { advanceClock } from '../../../test/test-clock';
import { CSV_BYTES, PDF_BYTES } from '../../../test/test-files';
import { createTestServer } from '../../../test/test-server';
import { createTestUser } from '../../../test/test-user';

const testServer = await createTestServer();

const DATE_ORDER_ERROR = new ExtractionError('ambiguous_date_order', 'Which comes first?');

async function createFreeUser() {
  const user = await createTestUser(testServer);
  await user.expireTrial();
  return user;
}

async function retryImport(user, batchId, options?) {
  const response = await user.sendRequest('POST', `/import-csv/retry?batchId=${batchId}`, options);
  await testServer.runQueuedJobs();
  return response;
}

describe('POST /import-csv', () => {
  it('gives a free user drafts without an attachment', async () => {
    const user = await createFreeUser();

    const batchId = await user.submitBatch('/import-csv', CSV_BYTES, 'export.csv');

    expect(await user.getBatch(batchId)).toMatchObject({
      drafts: [{ source: 'csv', status: 'ready', attachmentId: null }],
      fileName: 'export.csv',
    });
  });

  it('deletes the file once it has been read', async () => {
    const user = await createFreeUser();

    await user.submitBatch('/import-csv', CSV_BYTES);

    expect(await testServer.attachmentStorage.listFiles(user.id)).toEqual([]);
  });
});

describe('POST /import-csv/retry', () => {
  it("reads a free user's file again hours later", async () => {
    vi.spyOn(testServer.extractor, 'extract').mockRejectedValueOnce(DATE_ORDER_ERROR);
    const user = await createFreeUser();
    const batchId = await user.submitBatch('/import-csv', CSV_BYTES);
    advanceClock({ hours: 2 });
    await testServer.runScheduledJob('delete-orphaned-files');

    await retryImport(user, batchId, { dateOrder: 'dayFirst' });

    expect(await user.listDrafts(batchId)).toMatchObject([{ status: 'ready' }]);
  });

  it('passes the answers of all retries to the extractor', async () => {
    const extract = vi.spyOn(testServer.extractor, 'extract').mockRejectedValue(DATE_ORDER_ERROR);
    const user = await createFreeUser();
    const batchId = await user.submitBatch('/import-csv', CSV_BYTES);
    await retryImport(user, batchId, { dateOrder: 'dayFirst' });

    await retryImport(user, batchId, { decimalSeparator: ',' });

    expect(extract.mock.lastCall[0]).toEqual({
      kind: 'csv',
      bytes: CSV_BYTES,
      options: { dateOrder: 'dayFirst', decimalSeparator: ',' },
    });
  });

  it('rejects an unknown answer', async () => {
    const user = await createFreeUser();
    const batchId = await user.submitBatch('/import-csv', CSV_BYTES);

    const response = await retryImport(user, batchId, { dateOrder: 'yearFirst' });

    expect(response.statusCode).toBe(400);
  });

  it('does not extract a PDF for a free user', async () => {
    const extract = vi.spyOn(testServer.extractor, 'extract').mockRejectedValue(DATE_ORDER_ERROR);
    const user = await createTestUser(testServer);
    const batchId = await user.submitBatch('/extract', PDF_BYTES);
    await user.expireTrial();

    await retryImport(user, batchId);

    expect(extract).toHaveBeenCalledOnce();
  });
});
