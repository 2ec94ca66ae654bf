import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { subscribeToConnectionChanges } from '../../device/connection';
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
    const unsubscribeFromConnection = subscribeToConnectionChanges(refreshData);
    const appStateSubscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') {
        refreshData();
      }
    });
    return () => {
      unsubscribeFromConnection();
      appStateSubscription.remove();
    };
  }, [syncClient]);
}
