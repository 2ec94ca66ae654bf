import { ApiError } from '@expense-tracker/domain';

import { NetworkError } from '../api/network-error';
import type { Account } from './account';

const RENEWAL_INTERVAL_MS = 24 * 60 * 60 * 1000;

type RenewalCallbacks = { getRenewedAt: () => number; onRenewal: (token: string) => void };

/** Renews the session after a successful sync, once a day. A failed renewal is repeated after the next sync. */
export function renewSessionAfterSyncs(
  { api, syncClient }: Account,
  { getRenewedAt, onRenewal }: RenewalCallbacks,
): void {
  let isRenewing = false;

  async function renewSession(): Promise<void> {
    isRenewing = true;
    try {
      const { token } = await api.requestJson<{ token: string }>('POST', '/auth/renew');
      onRenewal(token);
    } catch (error) {
      if (!(error instanceof NetworkError || error instanceof ApiError)) {
        throw error;
      }
    } finally {
      isRenewing = false;
    }
  }

  syncClient.state.subscribe(({ error }) => {
    // The absolute difference also covers a clock that was set back.
    const isDue = Math.abs(Date.now() - getRenewedAt()) > RENEWAL_INTERVAL_MS;
    if (error === null && isDue && !isRenewing) {
      void renewSession();
    }
  });
}
