export type RetryingTask = {
  /** Resolves, and never rejects, once a run that started after this call has ended. Resolves to its success. */
  runNow: () => Promise<boolean>;
  stopRetries: () => void;
};

const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/** Exponential backoff. The jitter keeps devices from returning together after an outage. */
function calculateRetryDelay(failureCount: number): number {
  const delay = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return delay * (0.5 + Math.random() / 2);
}

/** Runs `task` one at a time. A failure is passed to `onError` and retried with backoff. */
export function createRetryingTask(task: () => Promise<void>, onError: (error: unknown) => void): RetryingTask {
  let latestRun = Promise.resolve(true);
  let hasWaitingRun = false;
  let failureCount = 0;
  let retryTimeout: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function scheduleRetry(): void {
    if (!isStopped) {
      retryTimeout = setTimeout(() => void runNow(), calculateRetryDelay(failureCount));
      failureCount += 1;
    }
  }

  async function runTask(): Promise<boolean> {
    hasWaitingRun = false;
    clearTimeout(retryTimeout);
    if (isStopped) {
      return false;
    }
    try {
      await task();
      failureCount = 0;
      return true;
    } catch (error) {
      onError(error);
      scheduleRetry();
      return false;
    }
  }

  function runNow(): Promise<boolean> {
    if (!hasWaitingRun) {
      hasWaitingRun = true;
      latestRun = latestRun.then(runTask);
    }
    return latestRun;
  }

  function stopRetries(): void {
    isStopped = true;
    clearTimeout(retryTimeout);
  }

  return { runNow, stopRetries };
}
