import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { advanceClock } from '../../../test/test-clock';
import { createTestServer } from '../../../test/test-server';
import { createTestUser } from '../../../test/test-user';
import { createApp } from '../../app';
import { runAsSystem } from '../../database/scope';
import { signSessionToken, verifySessionToken } from './session-token';

const testServer = await createTestServer();

function deleteProfile(userId) {
  return runAsSystem(testServer.database, ({ databaseTransaction }) =>
    databaseTransaction.deleteFrom('profiles').where('id', '=', userId).execute(),
  );
}

describe('access control', () => {
  it('rejects a request without a token', async () => {
    const response = await testServer.app.inject('/profile');

    expect(response.statusCode).toBe(401);
  });

  it('rejects a token signed with another key', async () => {
    const user = await createTestUser(testServer);
    const claims = await verifySessionToken(user.token, testServer.signingKey);
    const token = await signSessionToken(claims, new Date('2100-01-01'), 'another-signing-key');

    const response = await testServer.app.inject({ url: '/profile', headers: { authorization: `Bearer ${token}` } });

    expect(response.json().code).toBe('unauthorized');
  });

  it('rejects an expired token', async () => {
    const user = await createTestUser(testServer);
    advanceClock({ days: 91 });

    expect(await user.getJson('/profile')).toMatchObject({ code: 'unauthorized' });
  });

  it('rejects a token after sign-out', async () => {
    const user = await createTestUser(testServer);
    await user.sendRequest('POST', '/auth/sign-out');

    expect(await user.getJson('/profile')).toMatchObject({ code: 'unauthorized' });
  });

  it("keeps another device's session after sign-out", async () => {
    const user = await createTestUser(testServer);
    const otherDevice = await createTestUser(testServer, { email: user.email });
    await user.sendRequest('POST', '/auth/sign-out');

    expect(await otherDevice.getJson('/profile')).toMatchObject({ id: user.id });
  });

  it('reports a deleted profile as account_deleted', async () => {
    const user = await createTestUser(testServer);
    await deleteProfile(user.id);

    expect(await user.getJson('/profile')).toMatchObject({ code: 'account_deleted' });
  });

  it('does not report a profile that a restored database lacks as deleted', async () => {
    const user = await createTestUser(testServer);
    await deleteProfile(user.id);
    await testServer.database.updateTable('databaseEpoch').set({ epoch: randomUUID() }).execute();

    expect(await user.getJson('/profile')).toMatchObject({ code: 'unauthorized' });
  });

  it.each([
    ['a trusted proxy', '192.0.2.10', '198.51.100.1'],
    ['another sender', '192.0.2.11', '192.0.2.11'],
  ])('counts a sign-in forwarded by %s at %s against %s', async (_description, remoteAddress, subject) => {
    const app = await createApp(testServer, '192.0.2.10');

    await app.inject({
      method: 'POST',
      url: '/auth/email/request',
      remoteAddress,
      headers: { 'x-forwarded-for': '198.51.100.1' },
    });

    const windows = await runAsSystem(testServer.database, ({ databaseTransaction }) =>
      databaseTransaction.selectFrom('rateLimitWindows').select('subject').execute(),
    );
    expect(windows).toContainEqual({ subject });
  });

  it('hides the dev routes from a client that is not on loopback', async () => {
    const user = await createTestUser(testServer);

    const response = await testServer.app.inject({
      url: `/dev/sign-in-code?email=${user.email}`,
      remoteAddress: '192.0.2.1',
    });

    expect(response.statusCode).toBe(404);
  });
});
