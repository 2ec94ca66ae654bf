import { ApiError, ExtractionError, MAX_IMAGE_BYTES } from '@expense-tracker/domain';
import { buildDraftFields, buildExtractionContext } from '@expense-tracker/domain/test';
import { describe, expect, it, vi } from 'vitest';

import { createApp } from './app';

const TOKEN = '0123456789abcdef0123456789abcdef';
const REQUEST = { input: { kind: 'image', base64: 'AAAA' }, context: buildExtractionContext() };

async function createTestApp({ speechPool = null } = {}) {
  const runTask = vi.fn().mockResolvedValue({ drafts: [buildDraftFields({ amount: '23.80' })] });
  const app = await createApp({ token: TOKEN, logLevel: 'silent', pool: { runTask }, speechPool });
  const postExtraction = (payload, headers = { authorization: `Bearer ${TOKEN}` }) =>
    app.inject({ method: 'POST', url: '/extract', headers, payload });
  return { app, runTask, postExtraction };
}

function buildImageRequest(byteCount) {
  return { ...REQUEST, input: { kind: 'image', base64: Buffer.alloc(byteCount).toString('base64') } };
}

describe('GET /health', () => {
  it('needs no token', async () => {
    const { app } = await createTestApp();

    expect((await app.inject('/health')).statusCode).toBe(200);
  });
});

describe('POST /extract', () => {
  it('returns the drafts', async () => {
    const { postExtraction } = await createTestApp();

    expect((await postExtraction(REQUEST)).json()).toMatchObject({ drafts: [{ amount: '23.80' }] });
  });

  it('parses a message while the pool is busy', async () => {
    const { postExtraction, runTask } = await createTestApp();
    runTask.mockReturnValue(new Promise(() => undefined));

    const response = await postExtraction({ ...REQUEST, input: { kind: 'text', text: 'coffee 3.50' } });

    expect(response.json()).toMatchObject({ drafts: [{ amount: '3.50' }] });
  });

  it('passes a file to the pool unchanged', async () => {
    const input = { kind: 'pdf', base64: 'AAAA', options: { password: '1234', dateOrder: 'dayFirst' } };
    const { postExtraction, runTask } = await createTestApp();

    await postExtraction({ ...REQUEST, input });

    expect(runTask).toHaveBeenCalledWith('extractDrafts', { ...REQUEST, input });
  });

  it.each([
    ['no token', {}, 'missing authorization header'],
    ['a wrong token', { authorization: `Bearer ${'x'.repeat(32)}` }, 'invalid authorization header'],
  ])('responds with 401 to %s', async (_description, headers, message) => {
    const { postExtraction } = await createTestApp();

    const response = await postExtraction(REQUEST, headers);

    expect([response.statusCode, response.json()]).toEqual([401, { code: 'unauthorized', message }]);
  });

  it.each([
    ['no context', { input: REQUEST.input }],
    ['an unknown kind', { ...REQUEST, input: { kind: 'fax', base64: 'AAAA' } }],
    ['an image without bytes', { ...REQUEST, input: { kind: 'image' } }],
    ['an impossible date', { ...REQUEST, context: buildExtractionContext({ today: '2026-02-30' }) }],
  ])('responds with 400 to %s', async (_description, payload) => {
    const { postExtraction } = await createTestApp();

    const response = await postExtraction(payload);

    expect([response.statusCode, response.json().code]).toEqual([400, 'invalid_request']);
  });

  it.each([
    [200, MAX_IMAGE_BYTES],
    [413, 2 * MAX_IMAGE_BYTES],
  ])('responds with %i to an image of %i bytes', async (expectedStatus, byteCount) => {
    const { postExtraction } = await createTestApp();

    expect((await postExtraction(buildImageRequest(byteCount))).statusCode).toBe(expectedStatus);
  });

  it.each([
    [422, new ExtractionError('unreadable', 'No total'), { code: 'unreadable', message: 'No total' }],
    [429, new ApiError('rate_limited', 'queue is full'), { code: 'rate_limited', message: 'queue is full' }],
    [500, new TypeError('private detail'), { code: 'internal_error', message: 'internal server error' }],
  ])('responds with %i when the task fails with %s', async (expectedStatus, error, expectedBody) => {
    const { postExtraction, runTask } = await createTestApp();
    runTask.mockRejectedValue(error);

    const response = await postExtraction(REQUEST);

    expect([response.statusCode, response.json()]).toEqual([expectedStatus, expectedBody]);
  });
});

describe('POST /transcribe', () => {
  const request = {
    method: 'POST',
    url: '/transcribe',
    headers: { authorization: `Bearer ${TOKEN}` },
    payload: { audioBase64: 'AAAA', context: REQUEST.context },
  };

  it('returns the transcription of the speech pool', async () => {
    const runTask = vi.fn().mockResolvedValue({ text: 'Lunch 12 dollars', amountConfidence: 0.95 });
    const { app } = await createTestApp({ speechPool: { runTask } });

    expect((await app.inject(request)).json()).toEqual({ text: 'Lunch 12 dollars', amountConfidence: 0.95 });
  });

  it('fails without a speech model', async () => {
    const { app } = await createTestApp();

    expect((await app.inject(request)).json()).toEqual({
      code: 'transcription_failed',
      message: "Couldn't transcribe",
    });
  });

  it('responds with 401 to no token', async () => {
    const { app } = await createTestApp();

    expect((await app.inject({ ...request, headers: {} })).statusCode).toBe(401);
  });

  it('responds with 400 to no audio', async () => {
    const { app } = await createTestApp();

    expect((await app.inject({ ...request, payload: { context: REQUEST.context } })).statusCode).toBe(400);
  });
});
