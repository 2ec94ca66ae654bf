import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import { promisify } from 'node:util';

import sirv from 'sirv';

const PREVIEW_DIRECTORY = path.resolve(import.meta.dirname, '../../apps/mobile/dev/preview');

/** Builds and serves the browser preview. With `SKIP_PREVIEW_BUILD` set, the previous build is served. */
export default async function startPreview(project) {
  if (!process.env.SKIP_PREVIEW_BUILD) {
    await promisify(execFile)('npx', ['expo', 'export', '--platform', 'web', '--no-minify'], {
      cwd: PREVIEW_DIRECTORY,
      env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    });
  }
  const server = createServer(sirv(path.join(PREVIEW_DIRECTORY, 'dist'), { single: true }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  project.provide('previewUrl', `http://127.0.0.1:${server.address().port}`);
  return () => server.close();
}
