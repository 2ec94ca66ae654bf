import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createTestServer } from '../../../test/test-server';
import { createTestUser } from '../../../test/test-user';

const testServer = await createTestServer();

async function createTag(user, name) {
  const id = randomUUID();
  await user.pushMutation('createTag', { id, name });
  return id;
}

function addTag(user, transactionIds, tagId) {
  return user.pushMutation('tagTransactions', { transactionIds, addedTagIds: [tagId], removedTagIds: [] });
}

describe('tagTransactions', () => {
  it('syncs the tag of each selected transaction', async () => {
    const user = await createTestUser(testServer);
    const tagId = await createTag(user, 'Lisbon');
    const first = await user.createTransaction();
    const second = await user.createTransaction({ tagIds: [tagId] });
    await user.createTransaction();
    const { cursor } = await user.pullChanges();

    await addTag(user, [first.id, second.id], tagId);

    expect(await user.pullChanges(cursor)).toMatchObject({ transactions: [{ tagIds: [tagId] }, { tagIds: [tagId] }] });
  });

  it('keeps a tag that another device has added', async () => {
    const user = await createTestUser(testServer);
    const tagIds = [await createTag(user, 'Lisbon'), await createTag(user, 'Client')].sort();
    const { id } = await user.createTransaction();
    await user.pushMutation('updateTransaction', { id, tagIds: [tagIds[0]] });

    await addTag(user, [id], tagIds[1]);

    expect(await user.findTransaction(id)).toMatchObject({ tagIds });
  });

  it('removes only the named tag', async () => {
    const user = await createTestUser(testServer);
    const [keptId, removedId] = [await createTag(user, 'Lisbon'), await createTag(user, 'Client')];
    const { id } = await user.createTransaction({ tagIds: [keptId, removedId] });

    await user.pushMutation('tagTransactions', { transactionIds: [id], addedTagIds: [], removedTagIds: [removedId] });

    expect(await user.findTransaction(id)).toMatchObject({ tagIds: [keptId] });
  });

  it('follows a tag that was merged', async () => {
    const user = await createTestUser(testServer);
    const tagId = await createTag(user, 'Lisbon');
    const { id } = await user.createTransaction();

    await addTag(user, [id], await createTag(user, 'lisbon'));

    expect(await user.findTransaction(id)).toMatchObject({ tagIds: [tagId] });
  });

  it('skips a transaction that another device has deleted', async () => {
    const user = await createTestUser(testServer);
    const tagId = await createTag(user, 'Lisbon');
    const [kept, deleted] = [await user.createTransaction(), await user.createTransaction()];
    await user.pushMutation('deleteTransaction', { id: deleted.id });

    await addTag(user, [kept.id, deleted.id], tagId);

    expect(await user.pullChanges()).toMatchObject({ transactions: [{ id: kept.id, tagIds: [tagId] }] });
  });
});

describe('categorizeTransactions', () => {
  it.each([
    ['expense', 'travel'],
    ['income', 'otherIncome'],
  ])('leaves an %s in %s after a move to an expense category', async (type, expectedKey) => {
    const user = await createTestUser(testServer);
    const { id } = await user.createTransaction({ type });
    const categoryId = await user.getCategoryId('travel');

    await user.pushMutation('categorizeTransactions', { transactionIds: [id], type: 'expense', categoryId });

    expect(await user.findTransaction(id)).toMatchObject({ categoryId: await user.getCategoryId(expectedKey) });
  });

  it('follows the replacement of a deleted category', async () => {
    const user = await createTestUser(testServer);
    const { id } = await user.createTransaction();
    const [categoryId, replacementId] = [await user.getCategoryId('travel'), await user.getCategoryId('transport')];
    await user.pushMutation('deleteCategory', { id: categoryId, replacementId });

    await user.pushMutation('categorizeTransactions', { transactionIds: [id], type: 'expense', categoryId });

    expect(await user.findTransaction(id)).toMatchObject({ categoryId: replacementId });
  });
});

describe('deleteTransactions', () => {
  it('deletes only the selected transactions', async () => {
    const user = await createTestUser(testServer);
    const [first, second] = [await user.createTransaction(), await user.createTransaction()];
    const kept = await user.createTransaction();

    await user.pushMutation('deleteTransactions', { transactionIds: [first.id, second.id] });

    expect(await user.pullChanges()).toMatchObject({ transactions: [{ id: kept.id }] });
  });

  it('counts each id toward the row limit of a push', async () => {
    const user = await createTestUser(testServer);
    const transactionIds = Array.from({ length: 1001 }, () => randomUUID());
    const mutation = { id: randomUUID(), type: 'deleteTransactions', payload: { transactionIds } };

    const response = await user.sendRequest('POST', '/sync/push', { mutations: [mutation] });

    expect(response.json().message).toBe('A push can have at most 1000 rows, received 1001');
  });
});

it.each(['tagTransactions', 'categorizeTransactions', 'deleteTransactions'])(
  "%s leaves another user's transaction unchanged",
  async (type) => {
    const [owner, otherUser] = [await createTestUser(testServer), await createTestUser(testServer)];
    const transaction = await owner.createTransaction();

    await otherUser.pushMutation(type, {
      transactionIds: [transaction.id],
      addedTagIds: [await createTag(otherUser, 'Lisbon')],
      removedTagIds: [],
      type: 'expense',
      categoryId: await otherUser.getCategoryId('travel'),
    });

    expect(await owner.findTransaction(transaction.id)).toEqual(transaction);
  },
);
