import { expect, it } from 'vitest';

import { createTestServer } from '../test/test-server';
import { createTestUser } from '../test/test-user';

const testServer = await createTestServer();

it.each(['/profile', '/sync/pull', '/export?from=2026-01-01&to=2026-12-31'])('forbids caching of %s', async (url) => {
  const user = await createTestUser(testServer);

  const { headers } = await user.sendRequest('GET', url);

  expect(headers['cache-control']).toBe('no-store');
});
