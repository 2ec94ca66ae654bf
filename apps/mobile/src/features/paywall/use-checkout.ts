import type { BillingPeriod } from '@expense-tracker/domain';
import { useMutation } from '@tanstack/react-query';

import { isRequestRejected } from '../../api/network-error';
import type { StorePurchase } from '../../device/billing';
import { useDeviceAdapters } from '../../device/device-adapters';
import { playSuccessHaptic, showToast, type Tone } from '../../ui';
import { useAccount } from '../account/use-account';
import { submitPurchases } from './submit-purchases';

type Notice = { tone: Tone; message: string };
type CheckoutAction = BillingPeriod | 'restore';

type Checkout = {
  runAction: (action: CheckoutAction) => void;
  runningAction: CheckoutAction | null;
  /** Why the latest action did not lead to Pro. */
  notice: Notice | null;
};

const NOTICES = {
  declined: { tone: 'danger', message: 'Payment declined. Your plan is unchanged.' },
  pending: { tone: 'warning', message: "Your payment is pending. Pro starts as soon as it's confirmed." },
  unconfirmed: {
    tone: 'warning',
    message: "We couldn't confirm your purchase yet. It's safe: tap Restore purchases to try again.",
  },
  noSubscription: { tone: 'neutral', message: 'No active subscription was found in this store account.' },
  storeUnavailable: { tone: 'danger', message: "Can't reach the store. Try again." },
} satisfies Record<string, Notice>;

export function useCheckout(): Checkout {
  const { billing } = useDeviceAdapters();
  const account = useAccount();

  /** Returns null once the user has Pro. */
  async function activatePro(purchases: StorePurchase[], noticeWithoutPro: Notice): Promise<Notice | null> {
    try {
      if (!(await submitPurchases(account, billing.store, purchases))) {
        return noticeWithoutPro;
      }
    } catch (error) {
      return isRequestRejected(error) ? { tone: 'danger', message: error.message } : NOTICES.unconfirmed;
    }
    playSuccessHaptic();
    return null;
  }

  async function restorePurchases(): Promise<Notice | null> {
    await billing.restorePurchases();
    const notice = await activatePro(await billing.listPurchases(), NOTICES.noSubscription);
    if (notice === null) {
      showToast('success', 'Your subscription was restored');
    }
    return notice;
  }

  async function purchasePlan(period: BillingPeriod): Promise<Notice | null> {
    const result = await billing.charge(period, account.profileId);
    switch (result.status) {
      case 'purchased':
        return activatePro([result.purchase], NOTICES.pending);
      case 'alreadyOwned':
        return restorePurchases();
      case 'canceled':
        return null;
      default:
        return NOTICES[result.status];
    }
  }

  const checkout = useMutation({
    mutationFn: (action: CheckoutAction) => (action === 'restore' ? restorePurchases() : purchasePlan(action)),
  });
  return {
    runAction: checkout.mutate,
    runningAction: checkout.isPending ? checkout.variables : null,
    notice: checkout.isError ? NOTICES.storeUnavailable : (checkout.data ?? null),
  };
}
