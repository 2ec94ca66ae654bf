import { randomUUID } from 'node:crypto';

import { buildRecurringRule } from '@expense-tracker/domain/test';
import { sortBy } from 'es-toolkit';
import { DateTime } from 'luxon';
import { describe, expect, it } from 'vitest';

import { addPasskey, createFakeAuthenticator } from '../test/fake-authenticator';
import { buildImage, CSV_BYTES } from '../test/test-files';
import { collectRoutes } from '../test/test-routes';
import { createTestServer } from '../test/test-server';
import { createTestUser } from '../test/test-user';
import { MUTATION_HANDLERS } from './features/sync/mutation-handlers';

const PUBLIC_ROUTES = [
  '/.well-known/apple-app-site-association',
  '/.well-known/assetlinks.json',
  '/auth/email/request',
  '/auth/email/verify',
  '/auth/passkey/options',
  '/auth/passkey/verify',
  '/billing-webhook/:store',
  '/health',
];
const PRIVATE_TEXT = 'Zanzibar';
// The owner's text, the fake extractor's merchant, and the type of the owner's attachment.
const PRIVATE_DATA_PATTERN = new RegExp(`${PRIVATE_TEXT}|Sample Café|image/jpeg`);

const allRoutes = collectRoutes();
const testServer = await createTestServer();
// The test server adds the /dev routes, which the production entry does not have.
const privateRoutes = allRoutes.filter(({ url }) => !url.startsWith('/dev/') && !PUBLIC_ROUTES.includes(url));

const image = await buildImage();
const owner = await createTestUser(testServer);
const { transaction, rule, ids } = await createOwnerRows();
const ownerState = await readOwnerState();

async function createOwnerRows() {
  const [categoryId, tagId, budgetId] = [await owner.getCategoryId('dining'), randomUUID(), randomUUID()];
  const rule = buildRecurringRule({ merchant: PRIVATE_TEXT, nextDate: DateTime.utc().plus({ months: 1 }).toISODate() });
  await owner.pushMutation('updateCategory', { id: categoryId, name: PRIVATE_TEXT });
  await owner.pushMutation('createTag', { id: tagId, name: PRIVATE_TEXT });
  await owner.pushMutation('setBudget', { id: budgetId, categoryId, monthlyAmount: '50', currency: 'USD' });
  await owner.pushMutation('createRecurringRule', rule);
  await owner.sendRequest('POST', '/ask', { question: `How much did I spend at ${PRIVATE_TEXT}?` });
  const transaction = await owner.createTransaction({ merchant: PRIVATE_TEXT, categoryId, tagIds: [tagId] });
  const csvBatchId = await owner.submitBatch('/import-csv', CSV_BYTES, `${PRIVATE_TEXT}.csv`);
  const [{ id: draftId, batchId, attachmentId }] = await owner.listDrafts(await owner.submitBatch('/extract', image));
  const passkeyResponse = await addPasskey(owner, createFakeAuthenticator());
  const rowIds = { categoryId, tagId, budgetId, ruleId: rule.id, transactionId: transaction.id };
  return {
    transaction,
    rule,
    ids: { ...rowIds, csvBatchId, draftId, batchId, attachmentId, passkeyId: passkeyResponse.json().id },
  };
}

async function readOwnerState() {
  const paths = ['/sync/pull', '/drafts', '/passkeys', '/assistant/messages'];
  const [syncedRows, ...otherResponses] = await Promise.all(paths.map(owner.getJson));
  return {
    ...syncedRows,
    categories: sortBy(syncedRows.categories, ['id']),
    tags: sortBy(syncedRows.tags, ['id']),
    otherResponses,
  };
}

/** Sends the request as a new user, once with each of the owner's ids in every parameter. */
async function sendWithOwnerIds({ method, url }) {
  const otherUser = await createTestUser(testServer);
  const responses = [];
  for (const id of Object.values(ids)) {
    const path = `${url.replace(/:\w+/g, id)}?batchId=${id}&transactionId=${id}`;
    responses.push(await (method === 'POST' ? otherUser.uploadFile(path, image) : otherUser.sendRequest(method, path)));
  }
  return responses;
}

describe.each(privateRoutes.filter(({ method }) => method !== 'HEAD'))('$method $url', (route) => {
  it('needs a session', async () => {
    const response = await testServer.app.inject({ method: route.method, url: route.url });

    expect(response.json()).toMatchObject({ code: 'unauthorized' });
  });

  it("returns nothing for another user's ids", async () => {
    const responses = await sendWithOwnerIds(route);

    const output = responses.map(({ headers, body }) => `${headers['content-type']} ${body}`).join('\n');
    expect(output).not.toMatch(PRIVATE_DATA_PATTERN);
  });

  it("changes nothing for another user's ids", async () => {
    await sendWithOwnerIds(route);

    expect(await readOwnerState()).toEqual(ownerState);
  });
});

it.each([
  ['GET', '/attachments/', 'attachmentId'],
  ['GET', '/drafts?batchId=', 'batchId'],
  ['POST', '/import-csv/retry?batchId=', 'csvBatchId'],
  ['DELETE', '/passkeys/', 'passkeyId'],
])("%s %s answers 404 for another user's %s", async (method, pathPrefix, idName) => {
  const otherUser = await createTestUser(testServer);

  expect(await otherUser.sendRequest(method, pathPrefix + ids[idName])).toMatchObject({ statusCode: 404 });
});

describe.each(Object.keys(MUTATION_HANDLERS))('the mutation %s', (type) => {
  /** Has the fields of every mutation type. Each handler ignores those that it does not know. */
  function buildPayload(id) {
    const row = { ...rule, ...transaction, id, merchant: 'Changed' };
    const catalogFields = {
      name: 'Changed',
      kind: 'expense',
      color: '#000000',
      icon: 'wallet',
    };
    const lists = {
      transactions: [row],
      transactionIds: [id],
      draftIds: [id],
      addedTagIds: [],
      removedTagIds: [ids.tagId],
    };
    return { ...row, ...ids, ...catalogFields, ...lists, monthlyAmount: '1', changedOn: row.date, isPaused: true };
  }

  it("changes nothing for another user's ids", async () => {
    const otherUser = await createTestUser(testServer);

    await otherUser.pushMutations(Object.values(ids).map((id) => ({ type, payload: buildPayload(id) })));

    expect(await readOwnerState()).toEqual(ownerState);
  });
});
