import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { describe, expect, it, onTestFinished } from 'vitest';

import { createDeployment } from '../support/deployment';
import { buildCreateMutation, createHttpUser, readSample } from '../support/http-user';

const INVOICE = await readSample('invoice-hosting.pdf');
const MESSAGE = { text: 'Lunch 12.50' };

const deployment = await createDeployment();
const modelService = await deployment.startServer('modelService');
const [api, worker] = await Promise.all(
  ['api', 'worker'].map((kind) => deployment.startServer(kind, { MODEL_SERVICE_URL: modelService.url })),
);

function createUser() {
  return createHttpUser(deployment, [api]);
}

function dropDatabaseConnections() {
  return deployment.runQuery(`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name in ('api', 'worker')
  `);
}

/** Suspends the model service, and returns the id of a batch whose worker waits for it. */
async function startSuspendedExtraction(user) {
  modelService.sendSignal('SIGSTOP');
  const batchId = await user.submitBatch('/extract', INVOICE);
  await deployment.waitForRunningExtractions(1);
  return batchId;
}

async function retryExtraction(user, batchId) {
  await user.requestJson('POST', `/extract/retry?batchId=${batchId}`);
  return user.waitForDrafts(batchId);
}

function isHealthy(server) {
  return fetch(`${server.url}/health`).then(
    ({ ok }) => ok,
    () => false,
  );
}

describe('a push in progress', () => {
  it('is applied once when it is repeated after the API was killed', async () => {
    const user = await createUser();
    const mutation = buildCreateMutation();
    await deployment.interruptPush(
      () => user.pushMutation(mutation),
      () => api.stopProcess('SIGKILL'),
    );
    await api.startProcess();

    await user.pushMutation(mutation);

    expect(await user.listTransactions()).toMatchObject([{ id: mutation.payload.id }]);
  });

  it('is applied once when it is repeated after its database connection was dropped', async () => {
    const user = await createUser();
    const mutation = buildCreateMutation();
    await deployment.interruptPush(() => user.pushMutation(mutation), dropDatabaseConnections);

    await expect.poll(() => user.pushMutation(mutation)).toMatchObject({ results: [{ status: 'applied' }] });

    expect(await user.listTransactions()).toMatchObject([{ id: mutation.payload.id }]);
  });

  it('is answered before the API exits on SIGTERM', async () => {
    const user = await createUser();
    let exitCode;
    onTestFinished(api.startProcess);

    const outcome = await deployment.interruptPush(
      () => user.pushMutation(buildCreateMutation()),
      async () => {
        exitCode = api.stopProcess('SIGTERM');
        await expect.poll(() => isHealthy(api)).toBe(false);
      },
    );

    expect(await exitCode).toBe(0);
    expect(outcome.value).toMatchObject({ results: [{ status: 'applied' }] });
  });
});

describe('an extraction in progress', () => {
  it('can be retried after its worker was killed', async () => {
    const user = await createUser();
    const batchId = await startSuspendedExtraction(user);
    await worker.stopProcess('SIGKILL');
    modelService.sendSignal('SIGCONT');
    await worker.startProcess();

    // Equivalent to waiting for the 30-second timeout.
    await deployment.runQuery("update drafts set deadline = deadline - interval '30 seconds'");

    expect(await retryExtraction(user, batchId)).toMatchObject([{ status: 'ready' }]);
  });

  it('is completed before its worker exits on SIGTERM', async () => {
    const user = await createUser();
    const batchId = await startSuspendedExtraction(user);
    onTestFinished(worker.startProcess);

    const exit = worker.stopProcess('SIGTERM');
    modelService.sendSignal('SIGCONT');
    await exit;

    expect(await user.waitForDrafts(batchId)).toMatchObject([{ status: 'ready' }]);
  });

  it('can be retried after the model service was killed', async () => {
    const user = await createUser();
    const batchId = await startSuspendedExtraction(user);

    await modelService.stopProcess('SIGKILL');
    await modelService.startProcess();

    expect(await user.waitForDrafts(batchId)).toMatchObject([{ status: 'failed', errorCode: 'unavailable' }]);
    expect(await retryExtraction(user, batchId)).toMatchObject([{ status: 'ready' }]);
  });
});

describe('a worker', () => {
  it('takes jobs again after its database connections were dropped', async () => {
    const user = await createUser();

    await dropDatabaseConnections();
    await expect.poll(() => isHealthy(api)).toBe(true);

    expect(await user.extractDrafts('/extract', MESSAGE)).toMatchObject([{ status: 'ready' }]);
  });
});

describe('an upload whose file cannot be written', () => {
  async function sendFailingUpload(user, batchId) {
    // A file at the path of the user's directory makes the write fail, also for root.
    const userDirectory = path.join(deployment.attachmentDirectory, user.id);
    await writeFile(userDirectory, '');
    const response = await user.requestJson('POST', `/extract?batchId=${batchId}`, INVOICE);
    await rm(userDirectory);
    return response;
  }

  it('gets an error that the app retries', async () => {
    expect(await sendFailingUpload(await createUser(), randomUUID())).toMatchObject({ code: 'internal_error' });
  });

  it('creates one draft when it is repeated', async () => {
    const user = await createUser();
    const batchId = randomUUID();
    await sendFailingUpload(user, batchId);

    await user.requestJson('POST', `/extract?batchId=${batchId}`, INVOICE);

    expect(await user.waitForDrafts(batchId)).toMatchObject([{ status: 'ready' }]);
  });
});
