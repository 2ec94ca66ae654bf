import { ApiError, idSchema, type Purchase, type Store } from '@expense-tracker/domain';

import { runAsSystem, type Scope } from '../../database/scope';
import type { Dependencies } from '../../dependencies';
import { lockProfile } from '../profile/profile-repository';
import type { PurchaseVerifier, StoreNotification } from './purchase-verifier';
import {
  cancelSubscription,
  findSubscriberId,
  generateFetchNumber,
  lockSubscription,
  upsertSubscription,
} from './subscription-repository';

type BillingDependencies = Pick<Dependencies, 'database' | 'purchaseVerifiers'>;

/** `claimantId` is the user who submitted the purchase. A notification has none. */
type RefreshRequest = { store: Store; reference: string; claimantId?: string };

function getVerifier({ purchaseVerifiers }: BillingDependencies, store: Store): PurchaseVerifier {
  const verifier = purchaseVerifiers[store];
  if (!verifier) {
    throw new ApiError('not_configured', "Pro can't be bought from this store yet");
  }
  return verifier;
}

function toProviderRef(store: Store, reference: string): string {
  return `${store}:${reference}`;
}

/** Returns the first candidate that is the id of an existing profile. */
async function selectOwnerId(scope: Scope, candidateIds: (string | null | undefined)[]): Promise<string | null> {
  for (const candidateId of candidateIds) {
    const profileId = candidateId && idSchema.isValidSync(candidateId) && (await lockProfile(scope, candidateId));
    if (profileId) {
      return profileId;
    }
  }
  return null;
}

/**
 * Stores the state that the store reports now, and returns the owner's id, or null when nothing was stored. The event
 * that caused the call is never read, so repeated and reordered events give the same result.
 */
async function refreshSubscription(
  dependencies: BillingDependencies,
  { store, reference, claimantId }: RefreshRequest,
): Promise<string | null> {
  const fetchNumber = await runAsSystem(dependencies.database, generateFetchNumber);
  const subscription = await getVerifier(dependencies, store).fetchSubscription(reference);
  if (!subscription) {
    return null;
  }
  const { purchaserId, status, period, currentPeriodEnd, replacedReference, acknowledgePurchase } = subscription;
  const providerRef = toProviderRef(store, reference);

  const ownerId = await runAsSystem(dependencies.database, async (scope) => {
    await lockSubscription(scope, providerRef);
    // The claimant comes last: a subscription passes to another account only once its owner's was deleted.
    const userId = await selectOwnerId(scope, [purchaserId, await findSubscriberId(scope, providerRef), claimantId]);
    if (userId !== null) {
      await upsertSubscription(scope, { userId, providerRef, status, period, currentPeriodEnd, fetchNumber });
    }
    if (replacedReference && status === 'active') {
      await cancelSubscription(scope, toProviderRef(store, replacedReference));
    }
    return userId;
  });
  if (ownerId !== null) {
    await acknowledgePurchase?.();
  }
  return ownerId;
}

export async function submitPurchase(
  dependencies: BillingDependencies,
  userId: string,
  { store, purchaseToken }: Purchase,
): Promise<void> {
  const reference = await getVerifier(dependencies, store).verifyPurchase(purchaseToken);
  const ownerId = reference && (await refreshSubscription(dependencies, { store, reference, claimantId: userId }));
  if (!ownerId) {
    throw new ApiError('invalid_request', "The store doesn't recognise this purchase");
  }
  if (ownerId !== userId) {
    throw new ApiError('conflict', 'This subscription belongs to another account. Sign in to that one to use it.');
  }
}

export async function handleNotification(
  dependencies: BillingDependencies,
  store: Store,
  notification: StoreNotification,
): Promise<void> {
  const reference = await getVerifier(dependencies, store).verifyNotification(notification);
  if (reference !== null) {
    await refreshSubscription(dependencies, { store, reference });
  }
}
