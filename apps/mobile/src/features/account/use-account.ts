import { getCurrentPlan, type Plan } from '@expense-tracker/domain';
import { invariant } from 'es-toolkit';
import { useNetworkState } from 'expo-network';
import { createContext, use, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { NetworkError } from '../../api/network-error';
import { subscribeToClock } from '../../device/clock';
import type { Account } from '../../sync/account';
import type { ReplicaView } from '../../sync/replica-view';

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  const account = use(AccountContext);
  invariant(account, 'useAccount must be called inside AccountContext');
  return account;
}

/** Returns the user's data, queued writes included, and renders again after each change. */
export function useReplicaView(): ReplicaView {
  return useStore(useAccount().syncClient.state, ({ view }) => view);
}

export function usePlan(): Plan {
  const { profile } = useReplicaView();
  return useSyncExternalStore(subscribeToClock, () => getCurrentPlan(profile, new Date()));
}

/** True without a network, and while the server cannot be reached through one. */
export function useIsOffline(): boolean {
  const { isConnected } = useNetworkState();
  const isServerUnreachable = useStore(useAccount().syncClient.state, ({ error }) => error instanceof NetworkError);
  return isConnected === false || isServerUnreachable;
}
