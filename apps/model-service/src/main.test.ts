import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

import { buildExtractionContext } from '@expense-tracker/domain/test';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

const TOKEN = '0123456789abcdef0123456789abcdef';
// Start-up takes over 10 s of CPU time, which can be a minute on a busy machine.
const TIMEOUT_MS = 180_000;

function spawnService(env) {
  const mainPath = fileURLToPath(new URL('main.ts', import.meta.url));
  const service = spawn(process.execPath, ['--import', 'tsx', mainPath], { env });
  onTestFinished(() => service.kill('SIGKILL'));
  let log = '';
  service.stdout.on('data', (chunk) => (log += chunk));
  return { service, waitForLog: (pattern) => vi.waitUntil(() => pattern.exec(log)?.[0], TIMEOUT_MS) };
}

async function postSampleReceipt(origin) {
  const base64 = await readFile(new URL('../../../samples/receipt-cafe-linden.jpg', import.meta.url), 'base64');
  const response = await fetch(`${origin}/extract`, {
    method: 'POST',
    headers: { authorization: `Bearer ${TOKEN}`, 'content-type': 'application/json' },
    body: JSON.stringify({ input: { kind: 'image', base64 }, context: buildExtractionContext() }),
  });
  return response.json();
}

describe('the model service', { timeout: TIMEOUT_MS }, () => {
  it('names a missing setting', async () => {
    const { service } = spawnService({});

    expect(await text(service.stderr)).toContain('MODEL_SERVICE_TOKEN is required');
  });

  it('finishes reading a receipt before it exits on SIGTERM', async () => {
    const { service, waitForLog } = spawnService({ MODEL_SERVICE_TOKEN: TOKEN, MODEL_SERVICE_PORT: '0' });
    const result = postSampleReceipt(await waitForLog(/http:\/\/127\.0\.0\.1:\d+/));
    await waitForLog(/incoming request/);

    service.kill('SIGTERM');

    expect(await once(service, 'exit')).toEqual([0, null]);
    expect(await result).toMatchObject({ documentType: 'receipt', drafts: [{ amount: '23.80' }] });
  });
});
