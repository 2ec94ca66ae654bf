import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { type NativeStackNavigationOptions, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { SheetUnderlay } from '../../ui';
import { AccountContext, useAccount, useReplicaView } from '../account/use-account';
import { useSessionManager } from '../account/use-session';
import { AppLockGate } from '../app-lock/app-lock-gate';
import { usePurchaseRecovery } from '../paywall/use-purchase-recovery';
import { useQuickActions } from '../quick-actions/use-quick-actions';
import { FirstSyncScreen } from './first-sync-screen';
import { QueryProvider } from './query-provider';
import { useStackOptions } from './use-stack-options';
import { useSyncPolling } from './use-sync-polling';
import { useSyncTriggers } from './use-sync-triggers';

// Not a native modal, which would cover the sheets and toasts.
const SLIDE_UP_OPTIONS: NativeStackNavigationOptions = { animation: 'slide_from_bottom', animationDuration: 250 };

/** Screens can rely on the categories being present, because none renders before the first download. */
function FirstSyncGate({ children }: { children: ReactNode }): ReactNode {
  return useReplicaView().isLoaded ? children : <FirstSyncScreen />;
}

function AccountStack(): ReactNode {
  const stackOptions = useStackOptions();
  const { isOnboarded } = useReplicaView().profile;
  const { isPasskeyOfferPending } = useStore(useAccount().preferences);
  const isSetupComplete = isOnboarded && !isPasskeyOfferPending;
  useSyncTriggers();
  useSyncPolling();
  usePurchaseRecovery();
  useQuickActions(isSetupComplete);
  return (
    <Stack screenOptions={stackOptions} screenLayout={({ children }) => <FirstSyncGate>{children}</FirstSyncGate>}>
      <Stack.Protected guard={isSetupComplete}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="chat" options={SLIDE_UP_OPTIONS} />
        <Stack.Screen name="entry" options={SLIDE_UP_OPTIONS} />
        <Stack.Screen name="import" options={SLIDE_UP_OPTIONS} />
        <Stack.Screen name="paywall" options={SLIDE_UP_OPTIONS} />
        <Stack.Screen name="scan" options={SLIDE_UP_OPTIONS} />
        <Stack.Screen name="voice" options={SLIDE_UP_OPTIONS} />
      </Stack.Protected>
      <Stack.Protected guard={!isOnboarded}>
        <Stack.Screen name="onboarding" />
        <Stack.Screen name="onboarding-budget" />
      </Stack.Protected>
      <Stack.Protected guard={isOnboarded && isPasskeyOfferPending}>
        <Stack.Screen name="passkey-offer" />
      </Stack.Protected>
    </Stack>
  );
}

export function AccountLayout(): ReactNode {
  const account = useStore(useSessionManager().state, (state) => state.account);
  if (!account) {
    return null;
  }
  return (
    <AccountContext key={account.profileId} value={account}>
      <QueryProvider>
        <AppLockGate>
          <BottomSheetModalProvider>
            <SheetUnderlay>
              <AccountStack />
            </SheetUnderlay>
          </BottomSheetModalProvider>
        </AppLockGate>
      </QueryProvider>
    </AccountContext>
  );
}
