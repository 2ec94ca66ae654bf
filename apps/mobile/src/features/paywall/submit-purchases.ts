import type { Profile, Purchase, Store } from '@expense-tracker/domain';

import type { StorePurchase } from '../../device/billing';
import type { Account } from '../../sync/account';

/** Has the server verify and store each purchase. Returns true when one of them leaves the user with Pro. */
export async function submitPurchases(
  { api, syncClient }: Account,
  store: Store,
  purchases: StorePurchase[],
): Promise<boolean> {
  let isPro = false;
  for (const { purchaseToken, finishPurchase } of purchases) {
    const { plan } = await api.requestJson<Profile>('POST', '/billing/purchases', {
      store,
      purchaseToken,
    } satisfies Purchase);
    isPro = plan === 'pro';
    await syncClient.runSync();
    await finishPurchase();
  }
  return isPro;
}
