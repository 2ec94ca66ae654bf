import { findBillingPeriod, PRO_PRODUCT_IDS } from '@expense-tracker/domain';
import { androidpublisher, type androidpublisher_v3 } from '@googleapis/androidpublisher';
import { invariant } from 'es-toolkit';
import { gaxios, JWT, OAuth2Client } from 'google-auth-library';
import { object, string } from 'yup';

import {
  createInvalidNotificationError,
  type PurchaseVerifier,
  STORE_TIMEOUT_MS,
  type StoreSubscription,
  type SubscriptionStatus,
} from './purchase-verifier';

type GooglePlaySettings = { packageName: string; pushAudience: string; pushServiceAccount: string };
type GooglePlayClients = { publisher: androidpublisher_v3.Androidpublisher; idTokenClient: OAuth2Client };
type GooglePlayConnection = GooglePlaySettings & GooglePlayClients;

const SUBSCRIPTION_STATUSES = new Map<string | null | undefined, SubscriptionStatus>([
  ['SUBSCRIPTION_STATE_ACTIVE', 'active'],
  ['SUBSCRIPTION_STATE_IN_GRACE_PERIOD', 'active'],
  // Renewal is turned off, and the paid period continues.
  ['SUBSCRIPTION_STATE_CANCELED', 'active'],
  ['SUBSCRIPTION_STATE_ON_HOLD', 'past_due'],
  ['SUBSCRIPTION_STATE_PENDING', 'past_due'],
]);

// The HTTP statuses for a token that is malformed, unknown or long expired.
const INVALID_TOKEN_STATUSES = new Set<number | undefined>([400, 404, 410]);

const pushRequestSchema = object({ message: object({ data: string().required() }) });
const eventSchema = object({ purchaseToken: string() });
const notificationSchema = object({
  subscriptionNotification: eventSchema,
  voidedPurchaseNotification: eventSchema,
}).json();

export function createGooglePlayClients(serviceAccount: { email: string; key: string }): GooglePlayClients {
  const auth = new JWT({ ...serviceAccount, scopes: 'https://www.googleapis.com/auth/androidpublisher' });
  return {
    publisher: androidpublisher({ version: 'v3', auth, timeout: STORE_TIMEOUT_MS }),
    idTokenClient: new OAuth2Client(),
  };
}

/** Any Google account can obtain a token for the audience, so the sender's address is checked as well. */
async function verifyPushToken(connection: GooglePlayConnection, idToken: string): Promise<void> {
  try {
    const ticket = await connection.idTokenClient.verifyIdToken({ idToken, audience: connection.pushAudience });
    const sender = ticket.getPayload();
    invariant(
      sender?.email_verified && sender.email === connection.pushServiceAccount,
      'email is not pushServiceAccount',
    );
  } catch (error) {
    throw createInvalidNotificationError(error);
  }
}

async function fetchPurchase(
  { publisher, packageName }: GooglePlayConnection,
  token: string,
): Promise<androidpublisher_v3.Schema$SubscriptionPurchaseV2 | null> {
  try {
    const response = await publisher.purchases.subscriptionsv2.get({ packageName, token });
    return response.data;
  } catch (error) {
    if (error instanceof gaxios.GaxiosError && INVALID_TOKEN_STATUSES.has(error.status)) {
      return null;
    }
    throw error;
  }
}

async function fetchLatestState(connection: GooglePlayConnection, token: string): Promise<StoreSubscription | null> {
  const { publisher, packageName } = connection;
  const purchase = await fetchPurchase(connection, token);
  const lineItem = purchase?.lineItems?.[0];
  const period = findBillingPeriod(lineItem?.productId);
  if (!purchase || !lineItem || !period) {
    return null;
  }

  const acknowledgePurchase = async (): Promise<void> => {
    await publisher.purchases.subscriptions.acknowledge({
      packageName,
      subscriptionId: PRO_PRODUCT_IDS[period],
      token,
    });
  };
  // A subscription restarted in the Play Store app carries the identifiers of the expired one.
  const identifiers =
    purchase.externalAccountIdentifiers ?? purchase.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;
  const status = SUBSCRIPTION_STATUSES.get(purchase.subscriptionState) ?? 'canceled';
  const needsAcknowledgement = status === 'active' && purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
  return {
    purchaserId: identifiers?.obfuscatedExternalAccountId,
    status,
    period,
    currentPeriodEnd: new Date(lineItem.expiryTime ?? 0),
    replacedReference: purchase.linkedPurchaseToken,
    acknowledgePurchase: needsAcknowledgement ? acknowledgePurchase : undefined,
  };
}

/** A reference is the purchase token. It is opaque, so only `fetchSubscription` can tell whether it is authentic. */
export function createGooglePlayVerifier(connection: GooglePlayConnection): PurchaseVerifier {
  return {
    verifyPurchase: (purchaseToken) => Promise.resolve(purchaseToken),

    async verifyNotification({ body, authorization = '' }) {
      await verifyPushToken(connection, authorization.replace(/^Bearer /i, ''));
      const { message } = pushRequestSchema.validateSync(body);
      const events = notificationSchema.validateSync(Buffer.from(message.data, 'base64').toString());
      return events.subscriptionNotification.purchaseToken ?? events.voidedPurchaseNotification.purchaseToken ?? null;
    },

    fetchSubscription: (reference) => fetchLatestState(connection, reference),
  };
}
