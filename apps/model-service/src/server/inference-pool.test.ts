import { spawn } from 'node:child_process';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

import { ApiError, ExtractionError } from '@expense-tracker/domain';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { startInferencePool } from './inference-pool';

const TIMEOUT_MS = 50_000;

async function startTestPool() {
  const workerUrl = new URL('../../test/fake-inference-worker.ts', import.meta.url);
  const pool = await startInferencePool({ workerUrl, workerCount: 1, maxQueueSize: 1, timeoutMs: TIMEOUT_MS });
  onTestFinished(() => pool.close());
  return pool;
}

/** Fires the timer of a blocked task at once. Fake timers would also stop those with which workerpool kills it. */
function runTaskPastTimeout(pool) {
  const setTimeoutSpy = vi.spyOn(globalThis, 'setTimeout');
  const task = pool.runTask('blockEventLoop');
  const [handleTimeout] = setTimeoutSpy.mock.calls.find(([, delayMs]) => delayMs === TIMEOUT_MS);
  setTimeoutSpy.mockRestore();
  handleTimeout();
  return task.catch((error) => error);
}

describe('startInferencePool', () => {
  it('runs a task in another process', async () => {
    const pool = await startTestPool();

    expect(await pool.runTask('getPid')).not.toBe(process.pid);
  });

  it.each([
    ['throwExtractionError', new ExtractionError('unreadable', "Couldn't read this document")],
    ['throwApiError', new ApiError('invalid_request', 'input.kind "fax" is not supported')],
  ])('restores the class of the error from %s', async (taskName, expectedError) => {
    const pool = await startTestPool();

    await expect(pool.runTask(taskName)).rejects.toStrictEqual(expectedError);
  });

  it('rejects a task when the queue is full', async () => {
    const pool = await startTestPool();

    const results = await Promise.allSettled([pool.runTask('getPid'), pool.runTask('getPid'), pool.runTask('getPid')]);

    expect(results).toMatchObject([
      { status: 'fulfilled' },
      { status: 'fulfilled' },
      { reason: { code: 'rate_limited' } },
    ]);
  });

  it('rejects a task that exceeds the timeout', async () => {
    const pool = await startTestPool();

    expect(await runTaskPastTimeout(pool)).toStrictEqual(new ExtractionError('timeout', 'Reading this took too long'));
  });

  it('kills the process of a task that exceeds the timeout', async () => {
    const pool = await startTestPool();
    const pid = await pool.runTask('getPid');

    await runTaskPastTimeout(pool);

    await vi.waitFor(() => expect(() => process.kill(pid, 0)).toThrow('ESRCH'), TIMEOUT_MS);
  });

  it('runs the next task after a timeout', async () => {
    const pool = await startTestPool();

    await runTaskPastTimeout(pool);

    expect(await pool.runTask('getPid')).toBeTypeOf('number');
  });

  it('runs a queued task after the process has crashed', async () => {
    const pool = await startTestPool();

    const results = await Promise.allSettled([pool.runTask('exitProcess'), pool.runTask('getPid')]);

    expect(results).toMatchObject([{ status: 'rejected' }, { status: 'fulfilled' }]);
  });

  it('ends a blocked worker whose parent was killed', async () => {
    const scriptPath = fileURLToPath(new URL('../../test/orphan-inference-worker.ts', import.meta.url));

    const parent = spawn(process.execPath, ['--import', 'tsx', scriptPath]);

    // The worker inherits the parent's stdout, so the stream ends only when both processes have exited.
    expect(await text(parent.stdout)).toMatch(/^\d+$/);
  });
});
