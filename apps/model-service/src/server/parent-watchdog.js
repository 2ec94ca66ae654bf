// Kills this process when its parent has died. It is a thread, so that it also runs while a task blocks the event loop,
// and it is JavaScript, because a thread cannot load TypeScript on Node 20.
import process from 'node:process';
import { setInterval } from 'node:timers';
import { workerData as parentPid } from 'node:worker_threads';

const POLL_INTERVAL_MS = 500;

setInterval(() => {
  if (process.ppid !== parentPid) {
    process.kill(process.pid, 'SIGKILL');
  }
}, POLL_INTERVAL_MS);
