import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { promisify } from 'node:util';

import { sumBy } from 'es-toolkit';
import { vi } from 'vitest';

const ENTRY_PATHS = {
  api: 'apps/api/src/main.ts',
  worker: 'apps/api/src/worker.ts',
  modelService: 'apps/model-service/src/main.ts',
};
const START_TIMEOUT_MS = 150_000;

/** Includes the child processes of `processId`. */
async function measureResidentMegabytes(processId) {
  const { stdout } = await promisify(execFile)('ps', ['-A', '-o', 'pid=', '-o', 'ppid=', '-o', 'rss=']);
  const rows = stdout.split('\n').map((line) => line.trim().split(/\s+/).map(Number));
  const ownRows = rows.filter(([id, parentId]) => id === processId || parentId === processId);
  return sumBy(ownRows, ([, , kilobytes]) => kilobytes) / 1024;
}

/** A production entry point in its own process. It starts on a free port, and keeps that port when it starts again. */
export function createServerProcess(kind, settings) {
  let child;
  let exit;
  let port = '0';

  const server = {
    url: '',
    log: '',
    async startProcess() {
      server.log = '';
      child = spawn(process.execPath, ['--import', 'tsx', ENTRY_PATHS[kind]], {
        cwd: path.resolve(import.meta.dirname, '../..'),
        env: { ...settings, API_PORT: port, WORKER_PORT: port, MODEL_SERVICE_PORT: port },
      });
      exit = once(child, 'exit');
      child.stdout.on('data', (chunk) => (server.log += chunk));
      child.stderr.on('data', (chunk) => (server.log += chunk));
      server.url = await vi.waitUntil(findListeningUrl, START_TIMEOUT_MS);
      port = new URL(server.url).port;
    },
    sendSignal: (signal) => child.kill(signal),
    /** Resolves to the exit code. */
    async stopProcess(signal) {
      child.kill(signal);
      const [exitCode] = await exit;
      return exitCode;
    },
    measureResidentMegabytes: () => measureResidentMegabytes(child.pid),
  };

  function findListeningUrl() {
    if (child.exitCode !== null) {
      throw new Error(`${kind} exited with code ${child.exitCode}:\n${server.log}`);
    }
    return /listening at (http:[^"]+)"/.exec(server.log)?.[1];
  }
  return server;
}
