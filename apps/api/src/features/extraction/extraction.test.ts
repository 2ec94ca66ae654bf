import { randomUUID } from 'node:crypto';

import { ExtractionError } from '@expense-tracker/domain';
import { buildDraftFields } from '@expense-tracker/domain/test';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { startMockHttpServer } from '../../../test/mock-http-server';
import { advanceClock } from '../../../test/test-clock';
import { buildImage } from '../../../test/test-files';
import { createTestServer } from '../../../test/test-server';
import { createTestUser } from '../../../test/test-user';
import { createModelServiceClient } from '../../model-service-client';
import { createModelServiceExtractor } from './extractor';

const testServer = await createTestServer();

// A job left in the queue would call the next test's extractor.
afterEach(testServer.runQueuedJobs);

/** Routes extraction through the production client to a mock of the model service. */
async function mockModelService(handleRequest) {
  const client = createModelServiceClient(await startMockHttpServer(handleRequest), 'token');
  vi.spyOn(testServer.extractor, 'extract').mockImplementation(createModelServiceExtractor(client).extract);
}

async function extractReceipt(user) {
  const batchId = await user.uploadReceipt();
  await testServer.runQueuedJobs();
  return user.listDrafts(batchId);
}

describe('POST /extract', () => {
  it('returns before the model is called', async () => {
    const user = await createTestUser(testServer);

    const batchId = await user.uploadReceipt();

    expect(await user.listDrafts(batchId)).toMatchObject([{ status: 'processing', fields: null }]);
  });

  it('creates nothing for a repeated batchId', async () => {
    const user = await createTestUser(testServer);
    const batchId = await user.uploadReceipt();

    const response = await user.uploadFile(`/extract?batchId=${batchId}`, await buildImage());

    expect(response.statusCode).toBe(202);
    expect(await testServer.attachmentStorage.listFiles(user.id)).toHaveLength(1);
  });

  it('answers a free user with 402 before any model call', async () => {
    const extract = vi.spyOn(testServer.extractor, 'extract');
    const user = await createTestUser(testServer);
    await user.expireTrial();

    const response = await user.uploadFile(`/extract?batchId=${randomUUID()}`, await buildImage());
    await testServer.runQueuedJobs();

    expect(response.statusCode).toBe(402);
    expect(extract).not.toHaveBeenCalled();
  });
});

describe('the extract job', () => {
  it("makes one ready draft for each of the model service's results", async () => {
    await mockModelService(() => ({
      drafts: [buildDraftFields({ amount: '23.80' }), buildDraftFields({ amount: '5.00' })],
    }));
    const user = await createTestUser(testServer);

    expect(await extractReceipt(user)).toMatchObject([
      { status: 'ready', fields: { amount: '23.80' } },
      { status: 'ready', fields: { amount: '5.00' } },
    ]);
  });

  it('creates no transaction', async () => {
    const user = await createTestUser(testServer);

    await extractReceipt(user);

    expect(await user.pullChanges()).toMatchObject({ transactions: [] });
  });

  it("passes the device's settings to the extractor", async () => {
    const extract = vi.spyOn(testServer.extractor, 'extract');
    const user = await createTestUser(testServer);
    const headers = { 'x-time-zone': 'Europe/Zurich', 'accept-language': 'de-CH,de;q=0.9' };
    await user.uploadFile(`/extract?batchId=${randomUUID()}`, await buildImage(), { headers });

    await testServer.runQueuedJobs();

    expect(extract.mock.lastCall[1]).toMatchObject({ timeZone: 'Europe/Zurich', locale: 'de-CH' });
  });

  it('passes the category last saved for each merchant to the extractor', async () => {
    const extract = vi.spyOn(testServer.extractor, 'extract');
    const user = await createTestUser(testServer);
    const categoryId = await user.getCategoryId('office');
    await user.createTransaction({ merchant: 'CAFE LINDEN' });
    await user.createTransaction({ merchant: 'Café Linden', categoryId });

    await extractReceipt(user);

    expect(extract.mock.lastCall[1].merchants).toEqual([{ name: 'Café Linden', categoryId }]);
  });

  it.each([429, 500, 503])('fails the draft when the model service answers %i', async (status) => {
    await mockModelService((_request, reply) => reply.status(status).send());
    const user = await createTestUser(testServer);

    expect(await extractReceipt(user)).toMatchObject([{ status: 'failed', errorCode: 'unavailable' }]);
  });

  it("fails the draft with the model service's reason", async () => {
    await mockModelService((_request, reply) =>
      reply.status(422).send({ code: 'unreadable', message: "Couldn't read this document" }),
    );
    const user = await createTestUser(testServer);

    expect(await extractReceipt(user)).toMatchObject([{ status: 'failed', error: "Couldn't read this document" }]);
  });

  it('abandons a model call at the deadline', async () => {
    const timeoutController = new AbortController();
    vi.spyOn(AbortSignal, 'timeout').mockReturnValue(timeoutController.signal);
    await mockModelService(() => new Promise(() => timeoutController.abort()));
    const user = await createTestUser(testServer);
    const batchId = await user.uploadReceipt();

    await testServer.runQueuedJobs();

    expect(await user.listDrafts(batchId)).toMatchObject([{ status: 'failed', errorCode: 'timeout' }]);
  });

  it('reports a timeout after 30 seconds when no worker runs the job', async () => {
    const user = await createTestUser(testServer);
    const batchId = await user.uploadReceipt();

    advanceClock({ seconds: 30 });

    expect(await user.listDrafts(batchId)).toMatchObject([{ status: 'failed', errorCode: 'timeout' }]);
  });

  it('does not reopen a draft that was discarded during the model call', async () => {
    const user = await createTestUser(testServer);
    vi.spyOn(testServer.extractor, 'extract').mockImplementation(async () => {
      const [draft] = await user.listDrafts();
      await user.pushMutation('discardDrafts', { draftIds: [draft.id] });
      return { drafts: [buildDraftFields()] };
    });

    expect(await extractReceipt(user)).toMatchObject([{ status: 'discarded', fields: null }]);
  });
});

describe('POST /extract/retry', () => {
  it('extracts a failed draft again', async () => {
    vi.spyOn(testServer.extractor, 'extract').mockRejectedValueOnce(new ExtractionError('unreadable', 'Unreadable'));
    const user = await createTestUser(testServer);
    const [{ batchId }] = await extractReceipt(user);

    await user.sendRequest('POST', `/extract/retry?batchId=${batchId}`);
    await testServer.runQueuedJobs();

    expect(await user.listDrafts(batchId)).toMatchObject([{ status: 'ready', error: null }]);
  });

  it("answers 404 for another user's batch", async () => {
    const owner = await createTestUser(testServer);
    const otherUser = await createTestUser(testServer);

    const response = await otherUser.sendRequest('POST', `/extract/retry?batchId=${await owner.uploadReceipt()}`);

    expect(response.statusCode).toBe(404);
  });
});
