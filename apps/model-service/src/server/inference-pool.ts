import { fileURLToPath } from 'node:url';

import { ApiError, type ApiErrorCode, type DraftErrorCode, ExtractionError } from '@expense-tracker/domain';
import workerpool from 'workerpool';

import type { InferenceTasks } from './inference-worker';
import type { SpeechTasks } from './speech-worker';

type CodedError<Code> = Error & { code: Code };
type Tasks = InferenceTasks & SpeechTasks;
type TaskName = keyof Tasks;
type TaskRequest<Name extends TaskName> = Parameters<Tasks[Name]>[0];
type TaskResult<Name extends TaskName> = Awaited<ReturnType<Tasks[Name]>>;

export type InferencePool = {
  /** Rejects with the `ApiError` "rate_limited" when the queue is full, or the `ExtractionError` "timeout". */
  runTask<Name extends TaskName>(name: Name, request: TaskRequest<Name>): Promise<TaskResult<Name>>;
  close(): Promise<void>;
};

type InferencePoolOptions = {
  /** The TypeScript module that registers the tasks. */
  workerUrl: URL;
  /** JavaScript modules that each process imports before it registers tsx. */
  preloadUrls?: URL[];
  workerCount: number;
  maxQueueSize: number;
  /** Includes the time in the queue, because the caller's own timeout does. */
  timeoutMs: number;
};

const WORKER_TERMINATE_TIMEOUT_MS = 250;
/** Each thread has its own V8 heap, which by default keeps tens of megabytes of garbage. */
const V8_FLAGS = ['--max-semi-space-size=2', '--heap-growing-percent=50'];
/** With glibc's defaults, a worker's threads keep about 300 MB that they have freed. Other allocators ignore these. */
const ALLOCATOR_SETTINGS = { MALLOC_ARENA_MAX: '2', MALLOC_MMAP_THRESHOLD_: '262144' };
const TIMEOUT_MESSAGE = 'Reading this took too long';

/** Starts the child processes and resolves when each has loaded its models. */
export async function startInferencePool(options: InferencePoolOptions): Promise<InferencePool> {
  const { workerUrl, preloadUrls = [], workerCount, maxQueueSize, timeoutMs } = options;
  const pool = workerpool.pool(fileURLToPath(new URL('worker-process.js', import.meta.url)), {
    workerType: 'process',
    minWorkers: workerCount,
    maxWorkers: workerCount,
    workerTerminateTimeout: WORKER_TERMINATE_TIMEOUT_MS,
    forkArgs: [...preloadUrls, import.meta.resolve('tsx/esm'), workerUrl].map(String),
    forkOpts: { execArgv: V8_FLAGS, env: { ...ALLOCATOR_SETTINGS, ...process.env }, serialization: 'advanced' },
  });
  // `proxy` asks a worker for its task names, which it can answer only after its start-up.
  await Promise.all(Array.from({ length: workerCount }, async () => pool.proxy()));

  return {
    async runTask<Name extends TaskName>(name: Name, request: TaskRequest<Name>): Promise<TaskResult<Name>> {
      if (pool.stats().pendingTasks >= maxQueueSize) {
        throw new ApiError('rate_limited', `the inference queue is full (maxQueueSize ${maxQueueSize})`);
      }
      const task = pool.exec(name, [request]);
      // Cancelling removes a queued task; for a running task it kills the process, which the pool then replaces.
      const timer = setTimeout(() => void task.cancel(), timeoutMs);
      try {
        return (await task) as TaskResult<Name>;
      } catch (error) {
        if (error instanceof workerpool.TerminateError) {
          // After a crash, workerpool replaces the process but resumes its queue only when another task is added.
          void pool.proxy();
        }
        throw convertTaskError(error);
      } finally {
        clearTimeout(timer);
      }
    },
    async close() {
      await pool.terminate(true);
    },
  };
}

/** An error that crosses the process boundary keeps its properties and loses its class. */
function convertTaskError(error: unknown): unknown {
  if (!(error instanceof Error)) {
    return error;
  }
  switch (error.name) {
    case 'CancellationError':
      return new ExtractionError('timeout', TIMEOUT_MESSAGE);
    case 'ExtractionError':
      return new ExtractionError((error as CodedError<DraftErrorCode>).code, error.message);
    case 'ApiError':
      return new ApiError((error as CodedError<ApiErrorCode>).code, error.message);
    default:
      return error;
  }
}
