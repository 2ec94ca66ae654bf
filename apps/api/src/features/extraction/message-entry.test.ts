import { randomUUID } from 'node:crypto';

import { ExtractionError, MAX_AUDIO_BYTES } from '@expense-tracker/domain';
import { describe, expect, it, vi } from 'vitest';

import { startMockHttpServer } from '../../../test/mock-http-server';
import { AUDIO_BYTES } from '../../../test/test-files';
import { createTestServer } from '../../../test/test-server';
import { createTestUser } from '../../../test/test-user';
import { createModelServiceClient } from '../../model-service-client';
import { createModelServiceTranscriber } from './transcriber';

const testServer = await createTestServer();

/** Routes transcription through the production client to a mock of the model service. */
async function mockModelService(handleRequest) {
  const client = createModelServiceClient(await startMockHttpServer(handleRequest), 'token');
  const { transcribe } = createModelServiceTranscriber(client);
  return vi.spyOn(testServer.transcriber, 'transcribe').mockImplementation(transcribe);
}

async function submitRecording() {
  const user = await createTestUser(testServer);
  const batchId = await user.submitBatch('/transcribe', AUDIO_BYTES);
  return { user, batchId, batch: await user.getBatch(batchId) };
}

describe('POST /extract with text', () => {
  it.each([
    [' coffee 4.50 ☕\n', 'coffee 4.50 ☕'],
    ['taxi\0 12\ud83d', 'taxi 12'],
  ])('passes %j to the extractor as %j', async (text, expectedText) => {
    const extract = vi.spyOn(testServer.extractor, 'extract');
    const user = await createTestUser(testServer);

    await user.submitBatch('/extract', { text });

    expect(extract.mock.lastCall[0]).toEqual({ kind: 'text', text: expectedText });
  });

  it.each([
    ['a message', undefined, 'chat'],
    ['a corrected transcript', 'voice', 'voice'],
  ])('records the source of %s', async (_, source, expectedSource) => {
    const user = await createTestUser(testServer);

    const batchId = await user.submitBatch('/extract', { text: 'coffee 4.50', source });

    expect(await user.listDrafts(batchId)).toMatchObject([{ status: 'ready', source: expectedSource }]);
  });

  it.each([
    ['Type a message', '  '],
    ['Use at most 1000 characters', 'a'.repeat(1001)],
  ])('refuses with "%s"', async (expectedMessage, text) => {
    const user = await createTestUser(testServer);

    const response = await user.sendRequest('POST', `/extract?batchId=${randomUUID()}`, { text });

    expect(response.json().message).toBe(expectedMessage);
  });
});

describe('POST /transcribe', () => {
  it('returns the transcript with its drafts', async () => {
    await mockModelService(() => ({ text: 'twelve euros for lunch', amountConfidence: 1 }));

    const { batch } = await submitRecording();

    expect(batch).toMatchObject({
      transcript: 'twelve euros for lunch',
      drafts: [{ source: 'voice', status: 'ready', attachmentId: null }],
    });
  });

  it('returns a transcript in which no amount was found', async () => {
    await mockModelService(() => ({ text: 'lunch', amountConfidence: 1 }));
    vi.spyOn(testServer.extractor, 'extract').mockRejectedValue(new ExtractionError('no_amount', 'No amount'));

    const { batch } = await submitRecording();

    expect(batch).toMatchObject({ transcript: 'lunch', drafts: [{ errorCode: 'no_amount' }] });
  });

  it("caps the amount's confidence at that of the transcription", async () => {
    await mockModelService(() => ({ text: 'fifty euros', amountConfidence: 0.5 }));

    const { batch } = await submitRecording();

    expect(batch.drafts[0].fields.confidence).toMatchObject({ amount: 0.5, currency: 1 });
  });

  it('deletes the recording once it is transcribed', async () => {
    const { user } = await submitRecording();

    expect(await testServer.attachmentStorage.listFiles(user.id)).toEqual([]);
  });

  it('parses the stored transcript on a retry', async () => {
    vi.spyOn(testServer.extractor, 'extract').mockRejectedValueOnce(new Error('Connection refused'));
    const { user, batchId } = await submitRecording();

    await user.sendRequest('POST', `/extract/retry?batchId=${batchId}`);
    await testServer.runQueuedJobs();

    expect(await user.listDrafts(batchId)).toMatchObject([{ status: 'ready' }]);
  });

  it.each([
    [500, {}, "Couldn't transcribe"],
    [422, { code: 'invalid_file', message: 'Not audio' }, "Couldn't transcribe"],
    [422, { code: 'limit_exceeded', message: 'Longer than 60 seconds' }, 'Longer than 60 seconds'],
  ])("reports the model service's %i %j as %j", async (status, body, expectedError) => {
    await mockModelService((_request, reply) => reply.status(status).send(body));

    const { batch } = await submitRecording();

    expect(batch.drafts).toMatchObject([{ status: 'failed', error: expectedError }]);
  });

  it('refuses a recording past the size limit', async () => {
    const user = await createTestUser(testServer);

    const response = await user.uploadFile(`/transcribe?batchId=${randomUUID()}`, Buffer.alloc(MAX_AUDIO_BYTES + 1));

    expect(response.json()).toEqual({ code: 'too_large', message: 'This file is larger than the limit of 5 MB' });
  });
});

it.each(['/extract', '/extract/retry', '/transcribe'])('answers a free user with 402 on POST %s', async (route) => {
  const user = await createTestUser(testServer);
  await user.expireTrial();

  const response = await user.sendRequest('POST', `${route}?batchId=${randomUUID()}`, { text: 'coffee 4.50' });

  expect(response.statusCode).toBe(402);
});
