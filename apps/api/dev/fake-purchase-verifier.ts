import { randomUUID } from 'node:crypto';

import { BILLING_PERIODS } from '@expense-tracker/domain';
import { DateTime } from 'luxon';
import { date, object, string } from 'yup';

import {
  createInvalidNotificationError,
  type PurchaseVerifier,
  type StoreSubscription,
} from '../src/features/billing/purchase-verifier';

type FakePurchaseVerifier = PurchaseVerifier & {
  /** The Authorization header of an authentic notification. */
  authorization: string;
  updateSubscription: (purchaseToken: string, changes: Partial<StoreSubscription>) => void;
};

// The app's fake Billing issues this JSON as its purchase token.
const tokenSchema = object({
  purchaserId: string().required(),
  period: string().required().oneOf(BILLING_PERIODS),
  purchasedAt: date().required(),
}).json();

const notificationSchema = object({ purchaseToken: string().required() });

/** A store in which each purchase is active for one period, unless `updateSubscription` changes it. */
export function createFakePurchaseVerifier(): FakePurchaseVerifier {
  const authorization = `Bearer ${randomUUID()}`;
  const changesByToken = new Map<string, Partial<StoreSubscription>>();
  return {
    authorization,

    updateSubscription(purchaseToken, changes) {
      changesByToken.set(purchaseToken, changes);
    },

    verifyPurchase: (purchaseToken) => Promise.resolve(tokenSchema.isValidSync(purchaseToken) ? purchaseToken : null),

    verifyNotification: (notification) =>
      notification.authorization === authorization
        ? Promise.resolve(notificationSchema.validateSync(notification.body).purchaseToken)
        : Promise.reject(createInvalidNotificationError()),

    fetchSubscription(purchaseToken) {
      const { purchaserId, period, purchasedAt } = tokenSchema.validateSync(purchaseToken);
      const currentPeriodEnd = DateTime.fromJSDate(purchasedAt, { zone: 'utc' })
        .plus({ [period]: 1 })
        .toJSDate();
      const changes = changesByToken.get(purchaseToken);
      return Promise.resolve({ purchaserId, status: 'active', period, currentPeriodEnd, ...changes });
    },
  };
}
