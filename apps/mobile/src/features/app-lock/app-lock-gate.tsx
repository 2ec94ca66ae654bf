import { createContext, type ReactNode, useEffect } from 'react';
import { BackHandler, Modal, Platform, StyleSheet } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { useStore } from 'zustand';

import { useDeviceAdapters } from '../../device/device-adapters';
import { Column } from '../../ui';
import { useAccount } from '../account/use-account';
import { LockScreen } from './lock-screen';
import { useLockStatus } from './use-lock-status';

/** False while the lock screen covers the app. */
export const IsAppUnlockedContext = createContext(false);

/** Covers an open native modal too. iOS cannot present a second modal from the same view controller. */
function WindowOverlay({ children }: { children: ReactNode }): ReactNode {
  if (Platform.OS === 'ios') {
    return <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{children}</FullWindowOverlay>;
  }
  return (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={() => BackHandler.exitApp()}>
      {children}
    </Modal>
  );
}

/** `children` stay mounted under the lock screen, so that a half-filled form survives it. */
export function AppLockGate({ children }: { children: ReactNode }): ReactNode {
  const { deviceSecurity } = useDeviceAdapters();
  const isEnabled = useStore(useAccount().preferences, ({ isAppLockEnabled }) => isAppLockEnabled);
  const { status, unlockApp } = useLockStatus(isEnabled);
  const isHidden = status !== 'unlocked';

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    void deviceSecurity.setPreviewHidden(true);
    return () => void deviceSecurity.setPreviewHidden(false);
  }, [deviceSecurity, isEnabled]);

  return (
    <>
      {/* Not collapsable: a change of flattening would detach the native stack from its parent. */}
      <Column isFlexible collapsable={false} aria-hidden={isHidden} style={isHidden && styles.hidden}>
        <IsAppUnlockedContext value={!isHidden}>{children}</IsAppUnlockedContext>
      </Column>
      {isHidden && (
        <WindowOverlay>
          <LockScreen isLocked={status === 'locked'} onUnlock={unlockApp} />
        </WindowOverlay>
      )}
    </>
  );
}

const styles = StyleSheet.create({ hidden: { opacity: 0 } });
