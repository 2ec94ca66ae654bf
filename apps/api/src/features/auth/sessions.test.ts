import { describe, expect, it } from 'vitest';

import { advanceClock } from '../../../test/test-clock';
import { createTestServer } from '../../../test/test-server';
import { createTestUser } from '../../../test/test-user';

const testServer = await createTestServer();

describe('POST /auth/renew', () => {
  it('returns a token that outlives the original 90 days', async () => {
    const user = await createTestUser(testServer);
    advanceClock({ days: 80 });
    const renewal = await user.sendRequest('POST', '/auth/renew');
    advanceClock({ days: 80 });
    await testServer.runScheduledJob('delete-expired-rows');

    const headers = { authorization: `Bearer ${renewal.json().token}` };
    expect(await testServer.app.inject({ url: '/profile', headers })).toMatchObject({ statusCode: 200 });
  });

  it('leaves the previous token valid', async () => {
    const user = await createTestUser(testServer);

    await user.sendRequest('POST', '/auth/renew');

    expect(await user.getJson('/profile')).toMatchObject({ id: user.id });
  });
});

describe('POST /auth/sign-out-others', () => {
  it("ends another device's session", async () => {
    const user = await createTestUser(testServer);
    const otherDevice = await createTestUser(testServer, { email: user.email });

    await user.sendRequest('POST', '/auth/sign-out-others');

    expect(await otherDevice.getJson('/profile')).toMatchObject({ code: 'unauthorized' });
  });

  it("keeps this device's session", async () => {
    const user = await createTestUser(testServer);

    await user.sendRequest('POST', '/auth/sign-out-others');

    expect(await user.getJson('/profile')).toMatchObject({ id: user.id });
  });
});
