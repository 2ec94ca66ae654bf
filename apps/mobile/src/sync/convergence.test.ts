import { createTestServer } from '@expense-tracker/api/test/test-server';
import { keyBy, uniqBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { createTestDevice } from '../../test/test-device';

const testServer = await createTestServer();

const changesArbitrary = fc.oneof(
  fc.record({ note: fc.stringMatching(/^[a-z]{1,8}$/) }),
  fc.record({ date: fc.constantFrom('2026-01-31', '2026-02-01', '2026-03-15') }),
  fc.integer({ min: 1, max: 999 }).map((amount) => ({ amount: `${amount}.00`, currency: 'USD', taxAmount: null })),
);
const stepArbitrary = fc.record({
  deviceIndex: fc.constantFrom(0, 1),
  action: fc.constantFrom('create', 'update', 'update', 'delete', 'sync', 'sync', 'sync', 'restart'),
  rowIndex: fc.nat(),
  changes: changesArbitrary,
  networkMode: fc.constantFrom('online', 'online', 'losesRequests', 'losesResponses'),
});

/** Runs one step, with the device offline unless the step syncs. Returns how many mutations it queued. */
async function runStep(device, { action, rowIndex, changes, networkMode }, createdIds) {
  if (action === 'restart') {
    device.restartApp();
    return 0;
  }
  if (action === 'sync') {
    device.network.mode = networkMode;
    await device.runSync();
    device.network.mode = 'losesRequests';
    return 0;
  }

  const visibleIds = createdIds.filter((id) => device.getView().findTransaction(id));
  const id = visibleIds[rowIndex % visibleIds.length];
  if (action === 'create' || id === undefined) {
    createdIds.push(device.createTransaction({ ...changes, categoryId: device.getView().categories[0].id }));
  } else if (action === 'update') {
    device.enqueueMutation('updateTransaction', { id, ...changes });
  } else {
    device.enqueueMutation('deleteTransaction', { id });
  }
  return 1;
}

/** The model: each mutation applies once, in the order of its first arrival, and deletion is final. */
function calculateExpectedRows(mutations) {
  const rowsById = new Map();
  for (const { type, payload } of mutations) {
    if (type === 'deleteTransaction') {
      rowsById.delete(payload.id);
    } else if (type === 'createTransaction' || rowsById.has(payload.id)) {
      rowsById.set(payload.id, { ...rowsById.get(payload.id), ...payload });
    }
  }
  return [...rowsById.values()];
}

async function assertConvergence(steps) {
  const receivedMutations = [];
  const onRequest = ({ url, body }) => url === '/sync/push' && receivedMutations.push(...JSON.parse(body).mutations);
  const firstDevice = await createTestDevice(testServer, { onRequest });
  const devices = [firstDevice, await createTestDevice(testServer, { email: firstDevice.email, onRequest })];
  devices.forEach((device) => (device.network.mode = 'losesRequests'));

  const createdIds = [];
  let queuedCount = 0;
  for (const step of steps) {
    queuedCount += await runStep(devices[step.deviceIndex], step, createdIds);
  }
  for (const device of [...devices, firstDevice]) {
    device.network.mode = 'online';
    await device.runSync();
  }

  const distinctMutations = uniqBy(receivedMutations, ({ id }) => id);
  const expectedRows = calculateExpectedRows(distinctMutations);
  const [firstRows, secondRows] = devices.map((device) => device.getView().queryTransactions({}));
  expect(distinctMutations).toHaveLength(queuedCount);
  expect(firstRows).toHaveLength(expectedRows.length);
  expect(keyBy(firstRows, ({ id }) => id)).toMatchObject(keyBy(expectedRows, ({ id }) => id));
  expect(secondRows).toEqual(firstRows);
}

it('converges on two devices without losing or doubling a write', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 20, maxLength: 50 });

  await fc.assert(fc.asyncProperty(stepsArbitrary, assertConvergence), { seed: 1, numRuns: 20, endOnFailure: true });
});
