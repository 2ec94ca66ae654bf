import { EXTRACTION_TIMEOUT_MS } from '@expense-tracker/domain';
import { run } from 'graphile-worker';

import { createPool } from '../database/database';
import { runAsSystem } from '../database/scope';
import type { Dependencies } from '../dependencies';
import { postponeQueuedDeadlines } from '../features/extraction/extraction-deadline';
import { enqueueJob } from './enqueue-job';
import { createJobLogger } from './job-logger';
import { createTaskList } from './task-list';

type Worker = {
  /** Rejects when the job queue stops without a call to `stop`, which a long database outage can cause. */
  completion: Promise<void>;
  /** Takes no further job, and resolves when the running ones have finished. */
  stop: () => Promise<void>;
};

const DEFAULT_EXTRACTION_CONCURRENCY = 2;
const BACKGROUND_CONCURRENCY = 4;
const POSTPONE_INTERVAL_MS = EXTRACTION_TIMEOUT_MS / 6;

// Times are UTC. The daily rate feed is published shortly after midnight. In every time zone, a date begins on a
// quarter hour.
const CRONTAB = `
0 2 * * * rates-sync
10 * * * * delete-expired-rows
30 3 * * * delete-orphaned-files
*/15 * * * * recurring-rules
`;

export async function startWorker(
  dependencies: Dependencies,
  databaseUrl: string,
  extractionConcurrency = DEFAULT_EXTRACTION_CONCURRENCY,
): Promise<Worker> {
  const { database, logger } = dependencies;
  // A new installation, or one that was down, must not wait for the next scheduled run.
  for (const name of ['rates-sync', 'recurring-rules'] as const) {
    await runAsSystem(database, (scope) => enqueueJob(scope, name, {}, { key: name }));
  }

  // Extraction has its own runner, so that slow background jobs never occupy its slots.
  const { extract, ...backgroundTasks } = createTaskList(dependencies);
  const options = {
    pgPool: createPool(databaseUrl, logger),
    logger: createJobLogger(logger),
    noHandleSignals: true,
    // Only in batch mode does graphile-worker retry recording a job's result after its connection was dropped.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  };
  const runners = [
    await run({ ...options, taskList: { extract }, concurrency: extractionConcurrency, parsedCronItems: [] }),
    await run({ ...options, taskList: backgroundTasks, concurrency: BACKGROUND_CONCURRENCY, crontab: CRONTAB }),
  ];

  function postponeDeadlines(): Promise<void> {
    return runAsSystem(database, postponeQueuedDeadlines).catch((error: unknown) =>
      logger.warn(error, 'Postponing the deadlines of queued drafts failed'),
    );
  }
  await postponeDeadlines();
  const postponeInterval = setInterval(() => void postponeDeadlines(), POSTPONE_INTERVAL_MS);
  let isStopping = false;

  return {
    completion: Promise.race(runners.map(({ promise }) => promise)).then(() => {
      if (!isStopping) {
        throw new Error('A job runner stopped unexpectedly');
      }
    }),
    async stop() {
      isStopping = true;
      await Promise.all(runners.map((runner) => runner.stop()));
      clearInterval(postponeInterval);
      await options.pgPool.end();
    },
  };
}
