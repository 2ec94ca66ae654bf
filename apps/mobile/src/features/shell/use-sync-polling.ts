import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useAccount, useReplicaView } from '../account/use-account';

const MIN_POLL_DELAY_MS = 2000;
const MAX_POLL_DELAY_MS = 60_000;

/**
 * Pulls what changes on the server while the app is open: a corrected rate, a recurring entry or another device's write.
 * The delay doubles while nothing changes, and restarts after a change, because a rate correction follows within seconds.
 */
export function useSyncPolling(): void {
  const { syncClient } = useAccount();
  const { cursor } = useReplicaView();

  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout>;

    function scheduleSync(delayMs: number): void {
      timeout = setTimeout(() => {
        // A failed sync is retried by syncClient.
        if (AppState.currentState !== 'background' && syncClient.state.getState().error === null) {
          void syncClient.runSync();
        }
        scheduleSync(Math.min(delayMs * 2, MAX_POLL_DELAY_MS));
      }, delayMs);
    }

    scheduleSync(MIN_POLL_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [syncClient, cursor]);
}
