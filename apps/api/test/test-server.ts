import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runOnce } from 'graphile-worker';
import { afterAll, inject } from 'vitest';

import { registerDevRoutes } from '../dev/dev-routes';
import { createFakeAssistant } from '../dev/fake-assistant';
import { createFakeExtractor } from '../dev/fake-extractor';
import { createFakeMailer } from '../dev/fake-mailer';
import { createFakePurchaseVerifier } from '../dev/fake-purchase-verifier';
import { createFakeRateSource } from '../dev/fake-rate-source';
import { createFakeTranscriber } from '../dev/fake-transcriber';
import { createApp } from '../src/app';
import { createDatabase, createPool } from '../src/database/database';
import { runAsSystem } from '../src/database/scope';
import { createDiskAttachmentStorage } from '../src/features/attachments/attachment-storage';
import { insertRateSnapshot } from '../src/features/rates/rate-repository';
import { createJobLogger } from '../src/jobs/job-logger';
import { startWorker } from '../src/jobs/start-worker';
import { createTaskList } from '../src/jobs/task-list';
import { createLogger } from '../src/logger';
import { createTestDatabase } from './test-database';

/**
 * Builds the real API on its own database, with fakes for outside services, and removes it after the file's tests.
 * Call it at the top level of a test file. Jobs run only on `runQueuedJobs` or after `startWorker`.
 */
export async function createTestServer(overrides = {}) {
  const testDatabase = await createTestDatabase(inject('templateDatabaseName'));
  const attachmentDirectory = await mkdtemp(path.join(tmpdir(), 'expense-tracker-'));
  const logLines = [];
  const logger = createLogger('info', { write: (line) => logLines.push(line) });
  const pool = createPool(testDatabase.url, logger);
  const dependencies = {
    assistant: createFakeAssistant(),
    attachmentStorage: createDiskAttachmentStorage(attachmentDirectory),
    database: createDatabase(pool),
    extractor: createFakeExtractor(),
    logger,
    mailer: createFakeMailer(),
    purchaseVerifiers: { 'app-store': createFakePurchaseVerifier() },
    rateSource: createFakeRateSource(),
    relyingParty: { domain: 'example.com', origins: ['https://example.com'] },
    signingKey: 'signing-key-of-the-test-server-only',
    transcriber: createFakeTranscriber(),
    ...overrides,
  };
  const app = await createApp(dependencies);
  registerDevRoutes(app, dependencies.database, dependencies.mailer);
  const taskList = createTaskList(dependencies);
  let worker;

  afterAll(async () => {
    app.server.closeAllConnections();
    await app.close();
    await worker?.stop();
    await pool.end();
    await testDatabase.dropDatabase();
    await rm(attachmentDirectory, { recursive: true });
  });

  return {
    ...dependencies,
    app,
    attachmentDirectory,
    databaseUrl: testDatabase.url,
    logLines,
    /** Serves the API on a free loopback port and returns its URL. */
    startListening: () => app.listen({ host: '127.0.0.1', port: 0 }),
    async startWorker() {
      worker = await startWorker(dependencies, testDatabase.url);
    },
    runQueuedJobs: () => runOnce({ pgPool: pool, taskList, logger: createJobLogger(logger), noHandleSignals: true }),
    runScheduledJob: (name) => taskList[name]({}),
    insertRateSnapshot: ({ date, rates }) =>
      runAsSystem(dependencies.database, (scope) =>
        insertRateSnapshot(scope, { date, base: 'USD', rates: { USD: '1', ...rates } }),
      ),
  };
}
