import { describe, expect, it, vi } from 'vitest';

import { freezeClock } from '../../../test/test-clock';
import { buildPurchaseToken, submitPurchase } from '../../../test/test-purchases';
import { createTestServer } from '../../../test/test-server';
import { createTestUser } from '../../../test/test-user';
import { runAsSystem } from '../../database/scope';
import { findSubscriberId } from './subscription-repository';

const testServer = await createTestServer();
const store = testServer.purchaseVerifiers['app-store'];

function sendNotification(purchaseToken, authorization = store.authorization) {
  return testServer.app.inject({
    method: 'POST',
    url: '/billing-webhook/app-store',
    body: { purchaseToken },
    headers: { authorization },
  });
}

async function createSubscriber() {
  const user = await createTestUser(testServer);
  const purchaseToken = buildPurchaseToken(user);
  await submitPurchase(user, purchaseToken);
  return { user, purchaseToken };
}

function deleteAccount(user) {
  return user.sendRequest('POST', '/delete-account', { confirmation: 'DELETE' });
}

describe('POST /billing/purchases', () => {
  it('makes a trial user Pro', async () => {
    const response = await submitPurchase(await createTestUser(testServer));

    expect(response.json()).toMatchObject({ plan: 'pro', proUntil: '2100-02-01T00:00:00.000Z' });
  });

  it('ends Pro with the paid period', async () => {
    freezeClock(new Date('2100-01-01T00:00:00Z'));
    const { user } = await createSubscriber();

    freezeClock(new Date('2100-02-01T00:00:00Z'));

    expect(await user.getJson('/profile')).toMatchObject({ plan: 'free' });
  });

  it('accepts the same purchase again', async () => {
    const { user, purchaseToken } = await createSubscriber();

    expect(await submitPurchase(user, purchaseToken)).toMatchObject({ statusCode: 200 });
  });

  it('rejects a token that the store did not issue', async () => {
    expect(await submitPurchase(await createTestUser(testServer), 'forged')).toMatchObject({ statusCode: 400 });
  });

  it("rejects another user's purchase, even before that user has submitted it", async () => {
    const purchaseToken = buildPurchaseToken(await createTestUser(testServer));

    expect(await submitPurchase(await createTestUser(testServer), purchaseToken)).toMatchObject({ statusCode: 409 });
  });

  it('gives a purchase without a known purchaser to one of two concurrent claimants', async () => {
    const users = [await createTestUser(testServer), await createTestUser(testServer)];
    const purchaseToken = buildPurchaseToken({ id: 'not-a-profile-id' });

    const responses = await Promise.all(users.map((user) => submitPurchase(user, purchaseToken)));

    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 409]);
  });

  it('restores the subscription of a deleted account to a new one', async () => {
    const { user, purchaseToken } = await createSubscriber();
    await deleteAccount(user);

    const response = await submitPurchase(await createTestUser(testServer), purchaseToken);

    expect(response.json().plan).toBe('pro');
  });

  it('acknowledges a stored purchase', async () => {
    const user = await createTestUser(testServer);
    const acknowledgePurchase = vi.fn();
    store.updateSubscription(buildPurchaseToken(user), { acknowledgePurchase });

    await submitPurchase(user);

    expect(acknowledgePurchase).toHaveBeenCalledOnce();
  });

  it('cancels the subscription that a purchase replaces', async () => {
    const user = await createTestUser(testServer);
    const yearlyToken = buildPurchaseToken(user, { period: 'year' });
    await submitPurchase(user, yearlyToken);
    store.updateSubscription(buildPurchaseToken(user), { replacedReference: yearlyToken });

    const response = await submitPurchase(user);

    expect(response.json().proUntil).toBe('2100-02-01T00:00:00.000Z');
  });

  it('reports a store that has no settings', async () => {
    const user = await createTestUser(testServer);

    const response = await user.sendRequest('POST', '/billing/purchases', {
      store: 'google-play',
      purchaseToken: 'token',
    });

    expect(response.json().code).toBe('not_configured');
  });
});

describe('GET /billing/stores', () => {
  it('lists only the configured stores', async () => {
    const user = await createTestUser(testServer);

    expect(await user.getJson('/billing/stores')).toEqual({ stores: ['app-store'] });
  });
});

describe('POST /billing-webhook/:store', () => {
  it('rejects a request that the store did not send', async () => {
    const { purchaseToken } = await createSubscriber();

    expect(await sendNotification(purchaseToken, 'Bearer forged')).toMatchObject({ statusCode: 401 });
  });

  it('grants Pro for a purchase that the app never submitted', async () => {
    const user = await createTestUser(testServer);

    await sendNotification(buildPurchaseToken(user));

    expect(await user.getJson('/profile')).toMatchObject({ plan: 'pro' });
  });

  it('extends the period once for a repeated renewal', async () => {
    const { user, purchaseToken } = await createSubscriber();
    store.updateSubscription(purchaseToken, { currentPeriodEnd: new Date('2100-03-01') });

    await Promise.all([sendNotification(purchaseToken), sendNotification(purchaseToken)]);

    expect(await user.getJson('/profile')).toMatchObject({ proUntil: '2100-03-01T00:00:00.000Z' });
  });

  it.each(['canceled', 'past_due'])('ends Pro when the status becomes %s', async (status) => {
    const { user, purchaseToken } = await createSubscriber();
    store.updateSubscription(purchaseToken, { status });

    await sendNotification(purchaseToken);

    expect(await user.getJson('/profile')).toMatchObject({ proUntil: null });
  });

  it.each([
    ['past_due', true],
    ['canceled', false],
  ])('reports the status %s as isPaymentPastDue %s', async (status, expected) => {
    const { user, purchaseToken } = await createSubscriber();
    store.updateSubscription(purchaseToken, { status });

    await sendNotification(purchaseToken);

    expect(await user.getJson('/profile')).toMatchObject({ isPaymentPastDue: expected });
  });

  it('keeps a refund when the handling of an earlier renewal finishes after it', async () => {
    const { user, purchaseToken } = await createSubscriber();
    const renewedSubscription = await store.fetchSubscription(purchaseToken);
    vi.spyOn(store, 'fetchSubscription').mockImplementationOnce(async () => {
      store.updateSubscription(purchaseToken, { status: 'canceled' });
      await sendNotification(purchaseToken);
      return renewedSubscription;
    });

    await sendNotification(purchaseToken);

    expect(await user.getJson('/profile')).toMatchObject({ proUntil: null });
  });

  it('fails while the store is unreachable, so that the notification is sent again', async () => {
    const { purchaseToken } = await createSubscriber();
    vi.spyOn(store, 'fetchSubscription').mockRejectedValueOnce(new Error('Connection refused'));

    expect(await sendNotification(purchaseToken)).toMatchObject({ statusCode: 500 });
  });

  it('acknowledges a notification for a deleted account', async () => {
    const { user, purchaseToken } = await createSubscriber();
    await deleteAccount(user);

    expect(await sendNotification(purchaseToken)).toMatchObject({ statusCode: 204 });
  });

  it('stores nothing for a deleted account', async () => {
    const { user, purchaseToken } = await createSubscriber();
    await deleteAccount(user);

    await sendNotification(purchaseToken);

    const providerRef = `app-store:${purchaseToken}`;
    expect(await runAsSystem(testServer.database, (scope) => findSubscriberId(scope, providerRef))).toBeUndefined();
  });
});
