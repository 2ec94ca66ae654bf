import {
  AppStoreServerAPIClient,
  Environment,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { findBillingPeriod } from '@expense-tracker/domain';
import { invariant, withTimeout } from 'es-toolkit';
import { object, string } from 'yup';

import {
  createInvalidNotificationError,
  type PurchaseVerifier,
  STORE_TIMEOUT_MS,
  type StoreSubscription,
  type SubscriptionStatus,
} from './purchase-verifier';

type AppStoreSettings = {
  appId: number;
  bundleId: string;
  issuerId: string;
  keyId: string;
  privateKey: string;
  rootCertificate: Buffer;
};

type AppStoreConnection = { environment: string; client: AppStoreServerAPIClient; verifier: SignedDataVerifier };

const SUBSCRIPTION_STATUSES = new Map<number | undefined, SubscriptionStatus>([
  [Status.ACTIVE, 'active'],
  [Status.BILLING_GRACE_PERIOD, 'active'],
  [Status.BILLING_RETRY, 'past_due'],
]);

const notificationSchema = object({ signedPayload: string().required() });

/** App Review and TestFlight buy in the sandbox. The library's other environments skip the signature check. */
export function connectToAppStore(settings: AppStoreSettings): AppStoreConnection[] {
  const { appId, bundleId, issuerId, keyId, privateKey, rootCertificate } = settings;
  const checksRevocation = true;
  return [Environment.PRODUCTION, Environment.SANDBOX].map((environment) => ({
    environment,
    client: new AppStoreServerAPIClient(privateKey, keyId, issuerId, bundleId, environment),
    verifier: new SignedDataVerifier([rootCertificate], checksRevocation, environment, bundleId, appId),
  }));
}

function isInvalidSignature(error: unknown): boolean {
  return error instanceof VerificationException && error.status !== VerificationStatus.RETRYABLE_VERIFICATION_FAILURE;
}

/** Returns the payload and the environment that accepts it, or null when none does. */
async function verifyInAnyEnvironment<Payload>(
  connections: AppStoreConnection[],
  decodePayload: (verifier: SignedDataVerifier) => Promise<Payload>,
): Promise<{ environment: string; payload: Payload } | null> {
  for (const { environment, verifier } of connections) {
    try {
      return { environment, payload: await decodePayload(verifier) };
    } catch (error) {
      if (!isInvalidSignature(error)) {
        throw error;
      }
    }
  }
  return null;
}

async function fetchLatestState(
  { client, verifier }: AppStoreConnection,
  originalTransactionId: string,
): Promise<StoreSubscription | null> {
  const response = await withTimeout(() => client.getAllSubscriptionStatuses(originalTransactionId), STORE_TIMEOUT_MS);
  const latest = response.data
    ?.flatMap((group) => group.lastTransactions ?? [])
    .find((item) => item.originalTransactionId === originalTransactionId);
  if (!latest?.signedTransactionInfo || !latest.signedRenewalInfo) {
    return null;
  }
  const transaction = await verifier.verifyAndDecodeTransaction(latest.signedTransactionInfo);
  const renewal = await verifier.verifyAndDecodeRenewalInfo(latest.signedRenewalInfo);
  const period = findBillingPeriod(transaction.productId);
  if (!period) {
    return null;
  }
  return {
    purchaserId: transaction.appAccountToken,
    status: SUBSCRIPTION_STATUSES.get(latest.status) ?? 'canceled',
    period,
    // During a grace period, expiresDate has already passed.
    currentPeriodEnd: new Date(Math.max(transaction.expiresDate ?? 0, renewal.gracePeriodExpiresDate ?? 0)),
  };
}

/** A reference is the environment and the original transaction id: "Production:2000000123". */
export function createAppStoreVerifier(connections: AppStoreConnection[]): PurchaseVerifier {
  async function verifyPurchase(signedTransaction: string): Promise<string | null> {
    const result = await verifyInAnyEnvironment(connections, (verifier) =>
      verifier.verifyAndDecodeTransaction(signedTransaction),
    );
    const originalTransactionId = result?.payload.originalTransactionId;
    return originalTransactionId ? `${result.environment}:${originalTransactionId}` : null;
  }

  return {
    verifyPurchase,

    async verifyNotification({ body }) {
      const { signedPayload } = notificationSchema.validateSync(body);
      const result = await verifyInAnyEnvironment(connections, (verifier) =>
        verifier.verifyAndDecodeNotification(signedPayload),
      );
      if (!result) {
        throw createInvalidNotificationError();
      }
      const signedTransaction = result.payload.data?.signedTransactionInfo;
      return signedTransaction ? verifyPurchase(signedTransaction) : null;
    },

    fetchSubscription(reference) {
      const [environment, originalTransactionId] = reference.split(':');
      const connection = connections.find((candidate) => candidate.environment === environment);
      invariant(connection && originalTransactionId, `reference must be <environment>:<id>, received "${reference}"`);
      return fetchLatestState(connection, originalTransactionId);
    },
  };
}
