import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createTestServer } from '../../../test/test-server';
import { buildTransactionPayload, createTestUser } from '../../../test/test-user';
import { writeAsUser } from '../../database/scope';
import { createTag } from '../tags/tag-service';

const testServer = await createTestServer();

describe('GET /sync/pull', () => {
  it('returns only what changed after the cursor', async () => {
    const user = await createTestUser(testServer);
    await user.createTransaction({ merchant: 'Before' });
    const { cursor } = await user.pullChanges();
    await user.createTransaction({ merchant: 'After' });

    const page = await user.pullChanges(cursor);

    expect(page).toMatchObject({
      transactions: [{ merchant: 'After' }],
      categories: [],
      resetReason: null,
      hasMore: false,
    });
  });

  it('returns a tombstone for a deleted transaction', async () => {
    const user = await createTestUser(testServer);
    const { id } = await user.createTransaction();
    const { cursor } = await user.pullChanges();
    await user.pushMutation('deleteTransaction', { id });

    const { tombstones } = await user.pullChanges(cursor);

    expect(tombstones).toEqual([{ type: 'transaction', id }]);
  });

  it('pages through rows that share a version', async () => {
    const user = await createTestUser(testServer);
    for (let pushIndex = 0; pushIndex < 3; pushIndex += 1) {
      await user.pushMutation('createTransactions', {
        transactions: Array.from({ length: 700 }, () => buildTransactionPayload()),
      });
    }

    const firstPage = await user.pullChanges();
    const secondPage = await user.pullChanges(firstPage.cursor);

    expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
    expect(new Set([...firstPage.transactions, ...secondPage.transactions].map(({ id }) => id)).size).toBe(2100);
  });

  it('does not skip a write that commits after a later one was sent', async () => {
    const user = await createTestUser(testServer);
    const { cursor, laterPush } = await writeAsUser(testServer.database, user.id, async (scope) => {
      await createTag(scope, { id: randomUUID(), name: 'Earlier' });
      const push = user.pushMutation('createTag', { id: randomUUID(), name: 'Later' });
      return { ...(await user.pullChanges()), laterPush: push };
    });
    await laterPush;

    const { tags } = await user.pullChanges(cursor);

    expect(tags.map(({ name }) => name).sort()).toEqual(['Earlier', 'Later']);
  });

  it('starts a full download after a home currency change', async () => {
    const user = await createTestUser(testServer);
    const { cursor } = await user.pullChanges();
    await user.sendRequest('PATCH', '/profile', { homeCurrency: 'EUR' });

    const page = await user.pullChanges(cursor);

    expect(page).toMatchObject({ resetReason: 'homeCurrencyChanged', tags: [{ name: 'Business' }] });
  });

  it('starts a full download for a cursor of another database epoch', async () => {
    const user = await createTestUser(testServer);
    const { cursor } = await user.pullChanges();

    const page = await user.pullChanges(cursor.replace(/^[^.]+/, randomUUID()));

    expect(page.resetReason).toBe('databaseRestored');
  });

  it('rejects a malformed cursor', async () => {
    const user = await createTestUser(testServer);

    expect(await user.pullChanges('12')).toMatchObject({ code: 'invalid_request' });
  });
});
