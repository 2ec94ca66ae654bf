import { Worker } from 'node:worker_threads';

import workerpool from 'workerpool';

/** Makes this process a worker of the inference pool, and ties its lifetime to that of its parent. */
export function registerTasks(tasks: Record<string, (request: never) => unknown>): void {
  // A terminal sends SIGINT to the whole process group. The parent stops this process after its requests finish.
  process.on('SIGINT', () => undefined);
  new Worker(new URL('parent-watchdog.js', import.meta.url), { execArgv: [], workerData: process.ppid }).unref();
  workerpool.worker(tasks);
}
