import type { Store } from '@expense-tracker/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { invariant } from 'es-toolkit';

import type { StorePrices } from '../../device/billing';
import { useDeviceAdapters } from '../../device/device-adapters';
import { useAccount } from '../account/use-account';

/** Also fails when the server cannot verify this store's purchases, so that nobody pays without receiving Pro. */
export function useStorePrices(): UseQueryResult<StorePrices> {
  const { billing } = useDeviceAdapters();
  const { api } = useAccount();
  return useQuery({
    queryKey: ['store-prices'],
    async queryFn() {
      const [prices, { stores }] = await Promise.all([
        billing.fetchPrices(),
        api.requestJson<{ stores: Store[] }>('GET', '/billing/stores'),
      ]);
      invariant(stores.includes(billing.store), `The server has no settings for the store "${billing.store}"`);
      return prices;
    },
  });
}
