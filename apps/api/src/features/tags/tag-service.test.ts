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

describe('tag mutations', () => {
  it('merges a new tag into one of the same name', async () => {
    const user = await createTestUser(testServer);
    const firstId = await createTag(user, 'Japan trip');
    const secondId = await createTag(user, 'japan  trip');

    const transaction = await user.createTransaction({ tagIds: [firstId, secondId] });

    expect(transaction.tagIds).toEqual([firstId]);
  });

  it('rejects a rename to a name that is in use', async () => {
    const user = await createTestUser(testServer);

    const { error } = await user.pushMutation('updateTag', { id: await createTag(user, 'Work'), name: 'business' });

    expect(error).toBe('This name is already in use');
  });

  it('syncs the transactions that lose a deleted tag', async () => {
    const user = await createTestUser(testServer);
    const tagId = await createTag(user, 'Work');
    const { id } = await user.createTransaction({ tagIds: [tagId] });
    const { cursor } = await user.pullChanges();

    await user.pushMutation('deleteTag', { id: tagId });

    expect(await user.pullChanges(cursor)).toMatchObject({ transactions: [{ id, tagIds: [] }] });
  });
});
