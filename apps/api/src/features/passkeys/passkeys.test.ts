import { generateKeyPairSync } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { addPasskey, createFakeAuthenticator } from '../../../test/fake-authenticator';
import { advanceClock } from '../../../test/test-clock';
import { createTestServer } from '../../../test/test-server';
import { createTestUser } from '../../../test/test-user';
import { createApp } from '../../app';
import { parseRelyingParty } from './relying-party';

const FINGERPRINT = `${'00:'.repeat(31)}00`;
const ANDROID_ORIGIN = `android:apk-key-hash:${'A'.repeat(43)}`;

const testServer = await createTestServer({
  relyingParty: parseRelyingParty({
    PASSKEY_DOMAIN: 'example.com',
    PASSKEY_APPLE_APP_ID: 'ABCDE12345.com.example.app',
    PASSKEY_ANDROID_PACKAGE_NAME: 'com.example.app',
    PASSKEY_ANDROID_FINGERPRINTS: FINGERPRINT,
  }),
});

async function createUserWithPasskey() {
  const user = await createTestUser(testServer);
  const authenticator = createFakeAuthenticator();
  const response = await addPasskey(user, authenticator);
  return { user, authenticator, passkey: response.json() };
}

async function buildAssertion(authenticator, overrides?) {
  const options = await testServer.app.inject({ method: 'POST', url: '/auth/passkey/options' });
  return authenticator.buildAssertion(options.json(), overrides);
}

async function verifyAssertion(body) {
  const response = await testServer.app.inject({ method: 'POST', url: '/auth/passkey/verify', body });
  return response.json();
}

describe('passkey management', () => {
  it('lists an added passkey', async () => {
    const { user } = await createUserWithPasskey();

    expect(await user.getJson('/passkeys')).toMatchObject({ passkeys: [{ name: 'iPhone', lastUsedAt: null }] });
  });

  it('rejects a registration from another origin', async () => {
    const user = await createTestUser(testServer);

    const response = await addPasskey(user, createFakeAuthenticator(), { origin: 'https://example.net' });

    expect(response.json().code).toBe('invalid_passkey');
  });

  it("rejects another user's registration challenge", async () => {
    const user = await createTestUser(testServer);
    const otherUser = await createTestUser(testServer);
    const options = await otherUser.sendRequest('POST', '/passkeys/options');

    const response = await user.sendRequest(
      'POST',
      '/passkeys',
      createFakeAuthenticator().buildRegistration(options.json()),
    );

    expect(response.json().code).toBe('invalid_passkey');
  });

  it("rejects another user's credential id", async () => {
    const { authenticator } = await createUserWithPasskey();

    expect(await addPasskey(await createTestUser(testServer), authenticator)).toMatchObject({ statusCode: 409 });
  });

  it('refuses a 21st passkey before the device creates it', async () => {
    const user = await createTestUser(testServer);
    await Promise.all(Array.from({ length: 20 }, () => addPasskey(user)));

    const response = await user.sendRequest('POST', '/passkeys/options');

    expect(response.json().message).toBe('You can have 20 passkeys. Remove one first.');
  });

  it("does not remove another user's passkey", async () => {
    const { passkey } = await createUserWithPasskey();
    const otherUser = await createTestUser(testServer);

    expect(await otherUser.sendRequest('DELETE', `/passkeys/${passkey.id}`)).toMatchObject({ statusCode: 404 });
  });
});

describe('passkey sign-in', () => {
  it.each(['https://example.com', ANDROID_ORIGIN])('identifies the user from the origin %s', async (origin) => {
    const { user, authenticator } = await createUserWithPasskey();

    const { profile } = await verifyAssertion(await buildAssertion(authenticator, { origin }));

    expect(profile.id).toBe(user.id);
  });

  it.each([
    ['another origin', { origin: 'https://example.net' }],
    ['no user verification', { isUserVerified: false }],
    ['another key', { key: generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey }],
  ])('rejects an assertion with %s', async (_description, overrides) => {
    const { authenticator } = await createUserWithPasskey();
    const assertion = await buildAssertion(authenticator, overrides);

    expect(await verifyAssertion(assertion)).toMatchObject({ code: 'invalid_passkey' });
  });

  it('accepts a challenge only once', async () => {
    const { authenticator } = await createUserWithPasskey();
    const assertion = await buildAssertion(authenticator);
    await verifyAssertion(assertion);

    expect(await verifyAssertion(assertion)).toMatchObject({ code: 'invalid_passkey' });
  });

  it('rejects a challenge after 5 minutes', async () => {
    const { authenticator } = await createUserWithPasskey();
    const assertion = await buildAssertion(authenticator);
    advanceClock({ minutes: 5 });

    expect(await verifyAssertion(assertion)).toMatchObject({ code: 'invalid_passkey' });
  });

  it('rejects a signature counter that did not increase', async () => {
    const { authenticator } = await createUserWithPasskey();
    await verifyAssertion(await buildAssertion(authenticator, { counter: 5 }));
    const assertion = await buildAssertion(authenticator, { counter: 5 });

    expect(await verifyAssertion(assertion)).toMatchObject({ code: 'invalid_passkey' });
  });

  it('rejects a removed passkey', async () => {
    const { user, authenticator, passkey } = await createUserWithPasskey();
    await user.sendRequest('DELETE', `/passkeys/${passkey.id}`);

    expect(await verifyAssertion(await buildAssertion(authenticator))).toMatchObject({ code: 'invalid_passkey' });
  });

  it('rejects a malformed body', async () => {
    expect(await verifyAssertion({ challenge: 'abc' })).toMatchObject({ code: 'invalid_request' });
  });

  it('reports a server without passkey settings', async () => {
    const app = await createApp({ ...testServer, relyingParty: null });

    const response = await app.inject({ method: 'POST', url: '/auth/passkey/options' });

    expect(response.json().code).toBe('not_configured');
  });
});

describe('association files', () => {
  it('names the iOS app', async () => {
    const response = await testServer.app.inject('/.well-known/apple-app-site-association');

    expect(response.json()).toEqual({ webcredentials: { apps: ['ABCDE12345.com.example.app'] } });
  });

  it('names the Android app', async () => {
    const response = await testServer.app.inject('/.well-known/assetlinks.json');

    expect(response.json()).toEqual([
      {
        relation: ['delegate_permission/common.handle_all_urls', 'delegate_permission/common.get_login_creds'],
        target: { namespace: 'android_app', package_name: 'com.example.app', sha256_cert_fingerprints: [FINGERPRINT] },
      },
    ]);
  });
});
