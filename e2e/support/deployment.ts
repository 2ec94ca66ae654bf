import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createTestDatabase } from '@expense-tracker/api/test/test-database';
import { startSmtpServer } from '@expense-tracker/api/test/test-smtp-server';
import { afterAll, vi } from 'vitest';

import { createPool } from '../../apps/api/src/database/database';
import { createLogger } from '../../apps/api/src/logger';
import { createServerProcess } from './server-process';

const WAIT_TIMEOUT_MS = 45_000;

/** Serves the same daily rates for every date: one USD is EUR 0.92. */
async function startRateFeed() {
  const server = createServer((_request, response) => response.end('{"date":"2026-03-02","usd":{"eur":0.92}}'));
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  return `http://127.0.0.1:${server.address().port}/{date}`;
}

/**
 * Provides what the production processes need: an empty database, an attachment directory, and an SMTP server and a
 * rate feed on loopback. Call it at the top level of a test file. Everything is removed after the file's tests.
 */
export async function createDeployment() {
  const database = await createTestDatabase();
  const pool = createPool(database.url, createLogger('silent'));
  const attachmentDirectory = await mkdtemp(path.join(tmpdir(), 'expense-tracker-'));
  const smtpServer = await startSmtpServer();
  const rateFeedUrl = await startRateFeed();
  const sharedSettings = {
    DATABASE_URL: database.url,
    SIGNING_KEY: randomUUID(),
    ATTACHMENT_DIRECTORY: attachmentDirectory,
    MODEL_SERVICE_TOKEN: randomUUID(),
    SMTP_URL: `smtp://mailer:password@127.0.0.1:${smtpServer.port}`,
    MAIL_FROM: 'app@example.com',
    RATE_FEED_URL: rateFeedUrl,
    RATE_HISTORY_URL: rateFeedUrl,
  };
  const servers = [];

  function killServers() {
    return Promise.all(servers.map((server) => server.stopProcess('SIGKILL')));
  }

  afterAll(async () => {
    await killServers();
    await smtpServer.closeServer();
    await pool.end();
    await database.dropDatabase();
    await rm(attachmentDirectory, { recursive: true });
  });

  function waitForRows(query, rowCount = 1) {
    return vi.waitUntil(async () => (await pool.query(query)).rowCount >= rowCount, WAIT_TIMEOUT_MS);
  }

  return {
    attachmentDirectory,
    receivedMails: smtpServer.receivedMails,
    settings: sharedSettings,
    runQuery: (query) => pool.query(query),
    async startServer(kind, settings = {}) {
      const server = createServerProcess(kind, { ...sharedSettings, PGAPPNAME: kind, ...settings });
      servers.push(server);
      try {
        await server.startProcess();
      } catch (error) {
        // Vitest does not run afterAll when the top level of a test file throws.
        await killServers();
        throw error;
      }
      return server;
    },
    waitForRunningExtractions: (count) =>
      waitForRows("select from drafts where status = 'processing' and queued_at is null", count),
    /** Holds the push of `sendPush` between writing its rows and its commit, while `causeFault` runs. */
    async interruptPush(sendPush, causeFault) {
      const client = await pool.connect();
      await client.query('begin; lock table mutation_results in exclusive mode');
      const outcomes = Promise.allSettled([sendPush()]);
      try {
        await waitForRows(`select from pg_stat_activity where ${client.processID} = any(pg_blocking_pids(pid))`);
        await causeFault();
      } finally {
        await client.query('rollback');
        client.release();
      }
      const [outcome] = await outcomes;
      return outcome;
    },
  };
}
