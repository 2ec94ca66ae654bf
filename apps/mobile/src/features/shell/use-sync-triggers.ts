import { focusManager } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useAccount } from '../account/use-account';

/** Syncs at start, on returning to the foreground and on a change of connection. Queries are refetched with it. */
export function useSyncTriggers(): void {
  const { syncClient } = useAccount();

  useEffect(() => {
    function refreshData(): void {
      void syncClient.runSync();
      focusManager.onFocus();
    }

    void syncClient.runSync();
    const networkSubscription = addNetworkStateListener(refreshData);
    const appStateSubscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') {
        refreshData();
      }
    });
    return () => {
      networkSubscription.remove();
      appStateSubscription.remove();
    };
  }, [syncClient]);
}
