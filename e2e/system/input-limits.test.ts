import { randomUUID } from 'node:crypto';

import { sum } from 'es-toolkit';
import { describe, expect, it, vi } from 'vitest';

import { generatePdf, scanPage } from '../../apps/model-service/test/generate-pdf';
import { createDeployment } from '../support/deployment';
import { buildCreateMutation, createHttpUser } from '../support/http-user';
import { buildExpandingPdf, buildHugeImage, buildPaddedFile } from '../support/oversized-files';

const MAX_MEMORY_GROWTH_MEGABYTES = 512;
const TIME_LIMIT_MS = 60_000;

const deployment = await createDeployment();
const modelService = await deployment.startServer('modelService');
const [api, worker] = await Promise.all(
  ['api', 'worker'].map((kind) => deployment.startServer(kind, { MODEL_SERVICE_URL: modelService.url })),
);
const user = await createHttpUser(deployment, [api]);

async function measureTotalMegabytes() {
  return sum(await Promise.all([api, worker, modelService].map((server) => server.measureResidentMegabytes())));
}

/** Returns the result of `task`. Throws when it passes the time limit, or the servers' memory grows past the cap. */
async function runWithResourceCaps(task) {
  const maxMegabytes = (await measureTotalMegabytes()) + MAX_MEMORY_GROWTH_MEGABYTES;
  let isSettled = false;
  async function checkMemory() {
    expect(await measureTotalMegabytes()).toBeLessThan(maxMegabytes);
    return isSettled;
  }
  const [result] = await Promise.all([
    task().finally(() => (isSettled = true)),
    vi.waitUntil(checkMemory, { timeout: TIME_LIMIT_MS, interval: 100 }),
  ]);
  return result;
}

function buildImportPush(rowCount) {
  const transactions = Array.from({ length: rowCount }, () => buildCreateMutation().payload);
  return { mutations: [{ id: randomUUID(), type: 'createTransactions', payload: { transactions } }] };
}

async function buildScannedPdf(pageCount) {
  return generatePdf(Array(pageCount).fill(await scanPage([{ text: 'Total 12.00', x: 40, y: 100 }])));
}

describe('the API', () => {
  it.each([
    ['a PDF', '10 MB', '/extract', () => buildPaddedFile('%PDF-1.7', 10)],
    ['an image', '15 MB', '/extract', () => buildPaddedFile([0xff, 0xd8, 0xff], 15)],
    ['an image', '64 megapixels', '/extract', buildHugeImage],
    ['a recording', '5 MB', '/transcribe', () => buildPaddedFile('RIFF', 5)],
    ['a CSV file', '10 MB', '/import-csv', () => buildPaddedFile('Date,Amount', 10)],
    ['a message', '1000 characters', '/extract', () => ({ text: 'a'.repeat(1001) })],
    ['a question', '1000 characters', '/ask', () => ({ question: 'a'.repeat(1001) })],
    ['a push', '500 mutations', '/sync/push', () => ({ mutations: Array(501).fill(buildCreateMutation()) })],
    ['a push', '1000 rows', '/sync/push', () => buildImportPush(1001)],
  ])('refuses %s past %s', async (_description, limit, route, buildContent) => {
    const content = await buildContent();

    const error = await runWithResourceCaps(() =>
      user.requestJson('POST', `${route}?batchId=${randomUUID()}`, content),
    );

    expect(error).toEqual({ code: 'too_large', message: expect.stringContaining(limit) });
  });
});

describe('the model service', () => {
  it.each([
    ['a PDF of 101 pages', 'The limit is 100', '/extract', () => generatePdf(Array(101).fill([]))],
    ['a PDF of 9 scanned pages', 'more than 8 scanned pages', '/extract', () => buildScannedPdf(9)],
    ['a PDF that inflates to 4 GB', 'unpacks to more data than can be read', '/extract', buildExpandingPdf],
    [
      'a CSV file of 20,001 rows',
      '20,000',
      '/import-csv',
      () => Buffer.from(`Date,Payee,Amount\n${'2026-03-02,Oak,-1.00\n'.repeat(20_001)}`),
    ],
    ['a CSV file of two million rows', '20,000', '/import-csv', () => Buffer.from('1,2\n'.repeat(2_000_000))],
  ])('refuses %s', async (_description, expectedMessage, route, buildContent) => {
    const content = await buildContent();

    const drafts = await runWithResourceCaps(() => user.extractDrafts(route, content));

    expect(drafts).toMatchObject([{ errorCode: 'limit_exceeded', error: expect.stringContaining(expectedMessage) }]);
  });
});
