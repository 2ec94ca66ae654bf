import { describe, expect, it } from 'vitest';

import { advanceClock, freezeClock } from '../../test/test-clock';
import { createTestServer } from '../../test/test-server';
import { createTestUser } from '../../test/test-user';
import { runAsSystem } from '../database/scope';

const CLIENT_ADDRESS = '198.51.100.7';

const testServer = await createTestServer();

/** Returns a function that sends the request of a new user who has already sent `requestCount` of them. */
async function createClient({ path, limitName }, requestCount) {
  freezeClock();
  const user = await createTestUser(testServer);
  const headers = { authorization: `Bearer ${user.token}` };
  const sendRequest = () =>
    testServer.app.inject({ method: 'POST', url: path, headers, remoteAddress: CLIENT_ADDRESS });
  await sendRequest();
  await runAsSystem(testServer.database, ({ databaseTransaction }) =>
    databaseTransaction
      .updateTable('rateLimitWindows')
      .set({ requestCount })
      .where('subject', 'in', [user.id, CLIENT_ADDRESS])
      .where('limitName', '=', limitName)
      .execute(),
  );
  return sendRequest;
}

describe.each([
  { path: '/extract', maxCount: 120, limitName: 'AI requests per minute' },
  { path: '/transcribe', maxCount: 1000, limitName: 'AI requests per day' },
  { path: '/import-csv', maxCount: 120, limitName: 'imports per minute' },
  { path: '/sync/push', maxCount: 3000, limitName: 'requests per minute' },
  { path: '/auth/email/request', maxCount: 300, limitName: 'sign-in requests per hour' },
])('the limit of $maxCount $limitName', (limit) => {
  it('allows the last request', async () => {
    const sendRequest = await createClient(limit, limit.maxCount - 1);

    expect(await sendRequest()).toMatchObject({ statusCode: 400 });
  });

  it('is named in the refusal of the next request', async () => {
    const sendRequest = await createClient(limit, limit.maxCount);

    expect(await sendRequest()).toMatchObject({ statusCode: 429, body: expect.stringContaining(limit.limitName) });
  });

  it('ends with its window', async () => {
    const sendRequest = await createClient(limit, limit.maxCount);

    advanceClock({ days: 1 });

    expect(await sendRequest()).toMatchObject({ statusCode: 400 });
  });
});
