import { run, type Runner } from 'graphile-worker';

import { runAsSystem } from '../database/scope';
import type { Dependencies } from '../dependencies';
import { enqueueJob } from './enqueue-job';
import { createJobLogger } from './job-logger';
import { createTaskList } from './task-list';

const JOB_CONCURRENCY = 4;

// Times are UTC. The daily rate feed is published shortly after midnight. In every time zone, a date begins on a
// quarter hour.
const CRONTAB = `
0 2 * * * rates-sync
10 * * * * delete-expired-rows
30 3 * * * delete-orphaned-files
*/15 * * * * recurring-rules
`;

export async function startWorker(dependencies: Dependencies, databaseUrl: string): Promise<Runner> {
  // A new installation, or one that was down, must not wait for the next scheduled run.
  for (const name of ['rates-sync', 'recurring-rules'] as const) {
    await runAsSystem(dependencies.database, (scope) => enqueueJob(scope, name, {}, { key: name }));
  }
  return run({
    connectionString: databaseUrl,
    concurrency: JOB_CONCURRENCY,
    crontab: CRONTAB,
    logger: createJobLogger(dependencies.logger),
    noHandleSignals: true,
    taskList: createTaskList(dependencies),
  });
}
