import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { showToast, useColors } from '../../ui';
import { useAccount } from './use-account';

/** Pull-to-refresh. On Android the scroll view passes itself in as `children`. */
export function SyncRefreshControl(props: Omit<RefreshControlProps, 'refreshing'>): ReactNode {
  const colors = useColors();
  const { syncClient } = useAccount();
  const refresh = useMutation({
    mutationFn: syncClient.runSync,
    onSuccess(isSynced) {
      if (!isSynced) {
        showToast('error', "Couldn't sync. We'll keep trying.");
      }
    },
  });
  return (
    <RefreshControl
      {...props}
      refreshing={refresh.isPending}
      onRefresh={refresh.mutate}
      tintColor={colors.textSecondary}
    />
  );
}
