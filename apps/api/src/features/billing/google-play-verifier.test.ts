import { generateKeyPairSync } from 'node:crypto';

import { androidpublisher } from '@googleapis/androidpublisher';
import { OAuth2Client } from 'google-auth-library';
import { SignJWT } from 'jose';
import { describe, expect, it } from 'vitest';

import { startMockHttpServer } from '../../../test/mock-http-server';
import { createGooglePlayVerifier } from './google-play-verifier';

const googleKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
const untrustedKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });

const SETTINGS = { packageName: 'com.example.app', pushAudience: 'webhook', pushServiceAccount: 'push@example.com' };
const PURCHASES_PATH = '/androidpublisher/v3/applications/com.example.app/purchases';
const PURCHASE = {
  subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
  acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
  externalAccountIdentifiers: { obfuscatedExternalAccountId: 'profile-id' },
  lineItems: [{ productId: 'pro_monthly', expiryTime: '2028-01-01T00:00:00Z' }],
};

/** Google's own clients, connected to a mock that knows the purchase token "token". */
async function createTestContext(purchaseOverrides = {}) {
  const requests = [];
  const responses = {
    '/certificates': { 'key-id': googleKeys.publicKey.export({ type: 'spki', format: 'pem' }) },
    [`${PURCHASES_PATH}/subscriptionsv2/tokens/token`]: { ...PURCHASE, ...purchaseOverrides },
    [`${PURCHASES_PATH}/subscriptions/pro_monthly/tokens/token:acknowledge`]: {},
  };
  const rootUrl = await startMockHttpServer(({ method, url }, reply) => {
    requests.push(`${method} ${url}`);
    return responses[url] ?? reply.status(url.endsWith('/forbidden') ? 403 : 404).send({});
  });
  const auth = new OAuth2Client({ endpoints: { oauth2FederatedSignonPemCertsUrl: `${rootUrl}/certificates` } });
  auth.setCredentials({ access_token: 'access-token' });
  const publisher = androidpublisher({ version: 'v3', auth, rootUrl });
  return { requests, verifier: createGooglePlayVerifier({ ...SETTINGS, publisher, idTokenClient: auth }) };
}

async function fetchSubscription(purchaseOverrides?, purchaseToken = 'token') {
  const { verifier } = await createTestContext(purchaseOverrides);
  return verifier.fetchSubscription(purchaseToken);
}

async function verifyNotification(events, { keys = googleKeys, ...claims } = {}) {
  const { verifier } = await createTestContext();
  const sender = {
    iss: 'https://accounts.google.com',
    aud: 'webhook',
    email: 'push@example.com',
    email_verified: true,
  };
  const idToken = await new SignJWT({ ...sender, ...claims })
    .setProtectedHeader({ alg: 'RS256', kid: 'key-id' })
    .setIssuedAt()
    .setExpirationTime('1h')
    .sign(keys.privateKey);
  const body = { message: { data: btoa(JSON.stringify(events)) } };
  return verifier.verifyNotification({ body, authorization: `Bearer ${idToken}` });
}

describe('verifyNotification', () => {
  it.each(['subscriptionNotification', 'voidedPurchaseNotification'])('returns the token of a %s', async (kind) => {
    expect(await verifyNotification({ [kind]: { purchaseToken: 'token' } })).toBe('token');
  });

  it('returns null for a test notification', async () => {
    expect(await verifyNotification({ testNotification: { version: '1.0' } })).toBeNull();
  });

  it.each([
    ['another signing key', { keys: untrustedKeys }],
    ['another audience', { aud: 'other' }],
    ['another sender', { email: 'other@example.com' }],
    ['an unverified sender', { email_verified: false }],
  ])('rejects a token with %s', async (_description, overrides) => {
    await expect(verifyNotification({}, overrides)).rejects.toMatchObject({ code: 'unauthorized' });
  });
});

describe('fetchSubscription', () => {
  it('returns the current state', async () => {
    expect(await fetchSubscription({ linkedPurchaseToken: 'earlier-token' })).toEqual({
      purchaserId: 'profile-id',
      status: 'active',
      period: 'month',
      currentPeriodEnd: new Date('2028-01-01'),
      replacedReference: 'earlier-token',
    });
  });

  it.each([
    ['CANCELED', 'active'],
    ['IN_GRACE_PERIOD', 'active'],
    ['ON_HOLD', 'past_due'],
    ['PENDING', 'past_due'],
    ['PAUSED', 'canceled'],
    ['EXPIRED', 'canceled'],
  ])('maps the state %s to %s', async (state, status) => {
    expect(await fetchSubscription({ subscriptionState: `SUBSCRIPTION_STATE_${state}` })).toMatchObject({ status });
  });

  it('returns null for an unknown token', async () => {
    expect(await fetchSubscription({}, 'unknown')).toBeNull();
  });

  it('does not mistake a refused service account for an unknown token', async () => {
    await expect(fetchSubscription({}, 'forbidden')).rejects.toMatchObject({ status: 403 });
  });

  it('can acknowledge a new purchase', async () => {
    const { requests, verifier } = await createTestContext({ acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING' });
    const subscription = await verifier.fetchSubscription('token');

    await subscription.acknowledgePurchase();

    expect(requests.at(-1)).toBe(`POST ${PURCHASES_PATH}/subscriptions/pro_monthly/tokens/token:acknowledge`);
  });
});
