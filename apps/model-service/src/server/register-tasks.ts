import { Worker } from 'node:worker_threads';

import workerpool from 'workerpool';

type Task = (request: never) => unknown;

/** Without `toJSON`, workerpool sends an error's own properties, which omit the `name` of a built-in error. */
function preserveErrorFields(task: Task): Task {
  return async (request) => {
    try {
      return await task(request);
    } catch (error) {
      if (error instanceof Error) {
        const { name, message, stack } = error;
        const code = 'code' in error ? error.code : undefined;
        Object.assign(error, { toJSON: () => ({ name, message, stack, code }) });
      }
      throw error;
    }
  };
}

/** Makes this process a worker of the inference pool, and ties its lifetime to that of its parent. */
export function registerTasks(tasks: Record<string, Task>): void {
  // A terminal sends SIGINT to the whole process group. The parent stops this process after its requests finish.
  process.on('SIGINT', () => undefined);
  new Worker(new URL('parent-watchdog.js', import.meta.url), { execArgv: [], workerData: process.ppid }).unref();
  process.prependListener('disconnect', killProcess);
  const entries = Object.entries(tasks).map(([name, task]) => [name, preserveErrorFields(task)] as const);
  workerpool.worker(Object.fromEntries(entries), { onTerminate: killProcess });
}

/** `process.exit` would abort with a core dump while a thread is inside ONNX Runtime. */
function killProcess(): void {
  process.kill(process.pid, 'SIGKILL');
}
