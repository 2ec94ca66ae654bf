import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { StorePurchase } from '../../device/billing';
import { useDeviceAdapters } from '../../device/device-adapters';
import { useAccount, usePlan } from '../account/use-account';
import { submitPurchases } from './submit-purchases';

/**
 * Submits purchases that the server may lack: after a crash or a lost connection at checkout, or once a pending payment
 * completes. A failure is not shown, because the query runs again on each return to the foreground or the network.
 */
export function usePurchaseRecovery(): void {
  const { billing } = useDeviceAdapters();
  const account = useAccount();

  const { mutate: submitPurchase } = useMutation({
    mutationFn: (purchase: StorePurchase) => submitPurchases(account, billing.store, [purchase]),
  });
  useEffect(() => billing.subscribeToPurchases(submitPurchase), [billing, submitPurchase]);

  useQuery({
    queryKey: ['purchase-recovery'],
    queryFn: async () => submitPurchases(account, billing.store, await billing.listPurchases()),
    enabled: usePlan() !== 'pro',
    notifyOnChangeProps: [],
  });
}
