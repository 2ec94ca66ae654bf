import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';

import getPort from 'get-port';

import { waitForUrl } from '../../dev/wait-for-url';

/** Starts the real model service, which all test files share. */
export default async function startModelService(project) {
  const port = await getPort({ host: '127.0.0.1' });
  const modelService = { url: `http://127.0.0.1:${port}`, token: randomUUID() };
  const child = spawn(process.execPath, ['--import', 'tsx', 'apps/model-service/src/main.ts'], {
    cwd: path.resolve(import.meta.dirname, '../..'),
    env: { ...process.env, MODEL_SERVICE_PORT: port, MODEL_SERVICE_TOKEN: modelService.token, LOG_LEVEL: 'error' },
    stdio: 'inherit',
  });
  const exit = once(child, 'exit');
  await Promise.race([waitForUrl(`${modelService.url}/health`), exit]);
  if (child.exitCode !== null) {
    throw new Error(`The model service exited with code ${child.exitCode}`);
  }

  project.provide('modelService', modelService);
  return async () => {
    child.kill();
    await exit;
  };
}
