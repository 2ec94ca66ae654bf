import { randomUUID } from 'node:crypto';

import { buildImage } from './test-files';

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

export function buildTransactionPayload(overrides = {}) {
  return { id: randomUUID(), type: 'expense', amount: '10.00', currency: 'USD', date: '2026-03-02', ...overrides };
}

export async function requestSignInCode(testServer, email) {
  await testServer.app.inject({ method: 'POST', url: '/auth/email/request', body: { email } });
  return testServer.mailer.findLatestCode(email);
}

/** Signs in by email, completes onboarding and returns a client that calls the API as that user. */
export async function createTestUser(testServer, { email = generateEmail(), homeCurrency = 'USD' } = {}) {
  const { app } = testServer;
  const code = await requestSignInCode(testServer, email);
  const signInResponse = await app.inject({ method: 'POST', url: '/auth/email/verify', body: { email, code } });
  const { token, profile } = signInResponse.json();

  function sendRequest(method, url, body?, headers?) {
    return app.inject({ method, url, body, headers: { authorization: `Bearer ${token}`, ...headers } });
  }

  async function getJson(url) {
    const response = await sendRequest('GET', url);
    return response.json();
  }

  function uploadFile(url, bytes, { fileName = 'upload', headers = {} } = {}) {
    const form = new FormData();
    form.append('file', new Blob([bytes]), fileName);
    return sendRequest('POST', url, form, headers);
  }

  async function pushMutations(mutations) {
    const response = await sendRequest('POST', '/sync/push', {
      mutations: mutations.map((mutation) => ({ id: randomUUID(), ...mutation })),
    });
    return response.json().results;
  }

  async function pushMutation(type, payload) {
    const [result] = await pushMutations([{ type, payload }]);
    return result;
  }

  function pullChanges(cursor = '') {
    return getJson(`/sync/pull?cursor=${cursor}`);
  }

  async function findTransaction(id) {
    const { transactions } = await pullChanges();
    return transactions.find((transaction) => transaction.id === id);
  }

  await sendRequest('PATCH', '/profile', { homeCurrency });
  return {
    id: profile.id,
    email,
    token,
    sendRequest,
    getJson,
    uploadFile,
    pushMutations,
    pushMutation,
    pullChanges,
    findTransaction,
    async createTransaction(overrides = {}) {
      const payload = buildTransactionPayload({ currency: homeCurrency, ...overrides });
      await pushMutation('createTransaction', payload);
      return findTransaction(payload.id);
    },
    async getCategoryId(key) {
      const { categories } = await pullChanges();
      return categories.find((category) => category.key === key).id;
    },
    /** Uploads a photo for extraction and returns its batch id. */
    async uploadReceipt() {
      const batchId = randomUUID();
      await uploadFile(`/extract?batchId=${batchId}`, await buildImage());
      return batchId;
    },
    /** Sends a file (a Buffer) or a JSON body to an intake route, runs its job and returns the batch id. */
    async submitBatch(route, content, fileName?) {
      const batchId = randomUUID();
      const url = `${route}?batchId=${batchId}`;
      await (Buffer.isBuffer(content) ? uploadFile(url, content, { fileName }) : sendRequest('POST', url, content));
      await testServer.runQueuedJobs();
      return batchId;
    },
    getBatch: (batchId) => getJson(`/drafts?batchId=${batchId}`),
    async listDrafts(batchId?) {
      const { drafts } = await getJson(batchId ? `/drafts?batchId=${batchId}` : '/drafts');
      return drafts;
    },
    expireTrial: () => app.inject({ method: 'POST', url: '/dev/expire-trial', body: { email } }),
  };
}
