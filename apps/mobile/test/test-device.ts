import { randomUUID } from 'node:crypto';

import { buildImage } from '@expense-tracker/api/test/test-files';
import { generateEmail, requestSignInCode } from '@expense-tracker/api/test/test-user';
import { onTestFinished, vi } from 'vitest';

import { closeAccount } from '../src/sync/account';
import { createSessionManager } from '../src/sync/session-manager';
import { createFakeFileStorage, createFakeStorageProvider } from './fake-storage';

export function buildNewTransaction(overrides = {}) {
  return {
    id: randomUUID(),
    type: 'expense',
    isRefund: false,
    amount: '10.00',
    currency: 'USD',
    taxAmount: null,
    chargedAmount: null,
    chargedCurrency: null,
    date: '2026-03-02',
    merchant: '',
    categoryId: null,
    tagIds: [],
    note: '',
    ...overrides,
  };
}

/** `network.mode` is "online", "losesRequests" or "losesResponses". */
function createInjectingFetch(testServer, network, onRequest) {
  return async (url, { method, headers, body }) => {
    const { mode } = network;
    if (mode === 'losesRequests') {
      throw new TypeError('The request was lost');
    }
    onRequest?.({ url, body });
    const response = await testServer.app.inject({ url, method, headers, body });
    if (mode === 'losesResponses') {
      throw new TypeError('The response was lost');
    }
    return { status: response.statusCode, text: async () => response.body };
  };
}

/** Runs the app's real session manager, sync client and queues against `testServer`, signed in and synced. */
export async function createTestDevice(testServer, { email = generateEmail(), timeZone = 'UTC', onRequest } = {}) {
  const network = { mode: 'online' };
  const fetch = createInjectingFetch(testServer, network, onRequest);
  const dependencies = {
    apiUrl: '',
    deleteCachedFiles: vi.fn(),
    fetch,
    fileStorage: createFakeFileStorage(fetch, buildImage),
    generateId: randomUUID,
    getDeviceSettings: () => ({ locale: 'en-US', timeZone }),
    storageProvider: createFakeStorageProvider(),
  };
  let sessionManager = createSessionManager(dependencies);
  const getAccount = () => sessionManager.state.getState().account;

  function stopApp() {
    if (getAccount()) {
      closeAccount(getAccount());
    }
  }

  const device = {
    email,
    network,
    fileStorage: dependencies.fileStorage,
    storageProvider: dependencies.storageProvider,
    getSessionManager: () => sessionManager,
    getAccount,
    getView: () => getAccount().syncClient.state.getState().view,
    runSync: () => getAccount().syncClient.runSync(),
    enqueueMutation: (type, payload) => getAccount().syncClient.enqueueMutations({ type, payload }),
    createTransaction(overrides = {}) {
      const transaction = buildNewTransaction(overrides);
      device.enqueueMutation('createTransaction', transaction);
      return transaction.id;
    },
    /** Drops everything in memory and starts again from storage. */
    restartApp() {
      stopApp();
      sessionManager = createSessionManager(dependencies);
    },
    async signInAs(address) {
      const body = { email: address, code: await requestSignInCode(testServer, address) };
      await sessionManager.startSession(await sessionManager.publicApi.requestJson('POST', '/auth/email/verify', body));
      await device.runSync();
    },
  };
  onTestFinished(stopApp);
  await device.signInAs(email);
  return device;
}
