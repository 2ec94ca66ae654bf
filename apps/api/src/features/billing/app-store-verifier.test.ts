import { AppStoreServerAPIClient, SignedDataVerifier, Status } from '@apple/app-store-server-library';
import { describe, expect, it } from 'vitest';

import { createAppStoreSigner, generateKeyPair } from '../../../test/app-store-signer';
import { startMockHttpServer } from '../../../test/mock-http-server';
import { connectToAppStore, createAppStoreVerifier } from './app-store-verifier';

const signer = createAppStoreSigner();
const untrustedSigner = createAppStoreSigner();
const { rootCertificate } = signer;
const privateKey = generateKeyPair().privatePem;
const bundleId = 'com.example.app';

const TRANSACTION = {
  bundleId,
  environment: 'Production',
  originalTransactionId: '2001',
  productId: 'pro_yearly',
  appAccountToken: 'profile-id',
  expiresDate: Date.parse('2028-01-01'),
};

/** Apple's own client and verifier, with the mock's address and without the online revocation check. */
function createVerifier(mockUrl?) {
  class MockServerClient extends AppStoreServerAPIClient {
    makeFetchRequest(path, _query, method, body, headers) {
      return fetch(mockUrl + path, { method, body, headers });
    }
  }
  return createAppStoreVerifier(
    ['Production', 'Sandbox'].map((environment) => ({
      environment,
      client: new MockServerClient(privateKey, 'key-id', 'issuer-id', bundleId, environment),
      verifier: new SignedDataVerifier([rootCertificate], false, environment, bundleId, 1),
    })),
  );
}

async function fetchSubscription({ status = Status.ACTIVE, transaction = {}, renewal = {} } = {}) {
  const latest = {
    status,
    originalTransactionId: '2001',
    signedTransactionInfo: await signer.signPayload({ ...TRANSACTION, ...transaction }),
    signedRenewalInfo: await signer.signPayload({ environment: 'Production', ...renewal }),
  };
  const mockUrl = await startMockHttpServer(({ url }, reply) =>
    url === '/inApps/v1/subscriptions/2001' ? { data: [{ lastTransactions: [latest] }] } : reply.status(404).send(),
  );
  return createVerifier(mockUrl).fetchSubscription('Production:2001');
}

async function buildNotification({ signPayload }, signedTransactionInfo?) {
  const data = { bundleId, appAppleId: 1, environment: 'Production', signedTransactionInfo };
  return { body: { signedPayload: await signPayload({ data }) } };
}

describe('verifyPurchase', () => {
  it.each([
    ['Production', 'Production:2001'],
    ['Sandbox', 'Sandbox:2001'],
    ['Xcode', null],
    ['LocalTesting', null],
  ])('maps a transaction of the %s environment to %s', async (environment, expected) => {
    const token = await signer.signPayload({ ...TRANSACTION, environment });

    expect(await createVerifier().verifyPurchase(token)).toBe(expected);
  });

  it("rejects another app's transaction", async () => {
    const token = await signer.signPayload({ ...TRANSACTION, bundleId: 'com.example.other' });

    expect(await createVerifier().verifyPurchase(token)).toBeNull();
  });

  it('rejects a token that is not a signed payload', async () => {
    expect(await createVerifier().verifyPurchase('text')).toBeNull();
  });

  it.each(['Production', 'Sandbox', 'Xcode', 'LocalTesting'])(
    'rejects an untrusted signature that claims the %s environment, as configured in production',
    async (environment) => {
      const settings = { appId: 1, bundleId, issuerId: 'issuer-id', keyId: 'key-id', privateKey, rootCertificate };
      const token = await untrustedSigner.signPayload({ ...TRANSACTION, environment });

      expect(await createAppStoreVerifier(connectToAppStore(settings)).verifyPurchase(token)).toBeNull();
    },
  );
});

describe('verifyNotification', () => {
  it('returns the reference of the subscription', async () => {
    const notification = await buildNotification(signer, await signer.signPayload(TRANSACTION));

    expect(await createVerifier().verifyNotification(notification)).toBe('Production:2001');
  });

  it('returns null for a notification without a transaction', async () => {
    expect(await createVerifier().verifyNotification(await buildNotification(signer))).toBeNull();
  });

  it('rejects an untrusted signature', async () => {
    const notification = await buildNotification(untrustedSigner, await signer.signPayload(TRANSACTION));

    await expect(createVerifier().verifyNotification(notification)).rejects.toMatchObject({ code: 'unauthorized' });
  });
});

describe('fetchSubscription', () => {
  it('returns the latest transaction', async () => {
    expect(await fetchSubscription()).toEqual({
      purchaserId: 'profile-id',
      status: 'active',
      period: 'year',
      currentPeriodEnd: new Date('2028-01-01'),
    });
  });

  it.each([
    ['BILLING_GRACE_PERIOD', 'active'],
    ['BILLING_RETRY', 'past_due'],
    ['EXPIRED', 'canceled'],
    ['REVOKED', 'canceled'],
  ])('maps the status %s to %s', async (statusName, expected) => {
    expect(await fetchSubscription({ status: Status[statusName] })).toMatchObject({ status: expected });
  });

  it('extends the period to the end of a grace period', async () => {
    const renewal = { gracePeriodExpiresDate: Date.parse('2028-01-17') };

    const subscription = await fetchSubscription({ status: Status.BILLING_GRACE_PERIOD, renewal });

    expect(subscription.currentPeriodEnd).toEqual(new Date('2028-01-17'));
  });

  it('returns null for another product', async () => {
    expect(await fetchSubscription({ transaction: { productId: 'other' } })).toBeNull();
  });
});
