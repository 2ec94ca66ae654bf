import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';

import { buildDraftFields } from '@expense-tracker/domain/test';
import { afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';

import { advanceClock } from '../../../test/test-clock';
import { createTestServer } from '../../../test/test-server';
import { createTestUser } from '../../../test/test-user';
import { runAsSystem } from '../../database/scope';
import { startWorker } from '../../jobs/start-worker';
import { enqueueRateBackfills } from '../rates/rate-jobs';
import { postponeQueuedDeadlines } from './extraction-deadline';

const POLL_OPTIONS = { timeout: 20_000 };

const testServer = await createTestServer();

afterEach(testServer.runQueuedJobs);

async function advanceClockWithBusyWorker(seconds) {
  for (let elapsedSeconds = 0; elapsedSeconds < seconds; elapsedSeconds += 20) {
    advanceClock({ seconds: 20 });
    await runAsSystem(testServer.database, postponeQueuedDeadlines);
  }
}

/** Runs the queued job, and returns the user's drafts as they were after `duringModelCall`. */
async function listDraftsDuringModelCall(user, duringModelCall) {
  let drafts;
  vi.spyOn(testServer.extractor, 'extract').mockImplementation(async () => {
    await duringModelCall();
    drafts = await user.listDrafts();
    return { drafts: [buildDraftFields()] };
  });
  await testServer.runQueuedJobs();
  return drafts;
}

async function createUserWithQueuedScans(scanCount, options?) {
  const user = await createTestUser(testServer, options);
  await Promise.all(Array.from({ length: scanCount }, user.uploadReceipt));
  return user;
}

describe('a queued draft', () => {
  it('does not time out behind other drafts', async () => {
    const user = await createUserWithQueuedScans(1);
    await advanceClockWithBusyWorker(120);

    await testServer.runQueuedJobs();

    expect(await user.listDrafts()).toMatchObject([{ status: 'ready' }]);
  });

  it('times out when its job has not started after ten minutes', async () => {
    const user = await createUserWithQueuedScans(1);

    await advanceClockWithBusyWorker(640);

    expect(await user.listDrafts()).toMatchObject([{ status: 'failed', errorCode: 'timeout' }]);
  });
});

describe('a running extraction', () => {
  it('has the full 30 seconds after its wait in the queue', async () => {
    const user = await createUserWithQueuedScans(1);
    advanceClock({ seconds: 20 });

    const drafts = await listDraftsDuringModelCall(user, () => advanceClock({ seconds: 29 }));

    expect(drafts).toMatchObject([{ status: 'processing' }]);
  });

  it('times out although workers are running', async () => {
    const user = await createUserWithQueuedScans(1);

    const drafts = await listDraftsDuringModelCall(user, () => advanceClockWithBusyWorker(40));

    expect(drafts).toMatchObject([{ status: 'failed', errorCode: 'timeout' }]);
  });
});

describe('the order of jobs', () => {
  it("puts another user's scan ahead of the rest of a batch", async () => {
    const extract = vi.spyOn(testServer.extractor, 'extract');
    await createUserWithQueuedScans(3, { homeCurrency: 'USD' });
    await createUserWithQueuedScans(1, { homeCurrency: 'EUR' });

    await testServer.runQueuedJobs();

    expect(extract.mock.calls.map(([, context]) => context.homeCurrency)).toEqual(['USD', 'EUR', 'USD', 'USD']);
  });

  it("puts a chat message ahead of the rest of its user's scans", async () => {
    const extract = vi.spyOn(testServer.extractor, 'extract');
    const user = await createUserWithQueuedScans(3);
    await user.sendRequest('POST', `/extract?batchId=${randomUUID()}`, { text: 'Lunch 12' });

    await testServer.runQueuedJobs();

    expect(extract.mock.calls.map(([input]) => input.kind)).toEqual(['image', 'text', 'image', 'image']);
  });

  it('runs a scan while rate backfills wait for the feed', async () => {
    const feed = new EventEmitter();
    const feedResponse = once(feed, 'response').then(() => null);
    const fetchRates = vi.spyOn(testServer.rateSource, 'fetchRates').mockReturnValue(feedResponse);
    await enqueueRateBackfills(testServer.database, ['2020-01-01', '2020-01-02', '2020-01-03', '2020-01-04']);
    const worker = await startWorker(testServer, testServer.databaseUrl);
    onTestFinished(async () => {
      feed.emit('response');
      await worker.stop();
    });
    await vi.waitUntil(() => fetchRates.mock.calls.length === 4, POLL_OPTIONS);

    const user = await createUserWithQueuedScans(1);

    await expect.poll(() => user.listDrafts(), POLL_OPTIONS).toMatchObject([{ status: 'ready' }]);
  });
});
