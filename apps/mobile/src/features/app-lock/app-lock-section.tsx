import { useMutation } from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { getErrorMessage } from '../../api/network-error';
import { useDeviceAdapters } from '../../device/device-adapters';
import { Icon, SettingsSection, showToast, SwitchRow } from '../../ui';
import { useAccount } from '../account/use-account';

export function AppLockSection(): ReactNode {
  const { deviceSecurity } = useDeviceAdapters();
  const { preferences } = useAccount();
  const isEnabled = useStore(preferences, ({ isAppLockEnabled }) => isAppLockEnabled);
  const change = useMutation({
    async mutationFn(isAppLockEnabled: boolean) {
      const result = await deviceSecurity.verifyUser(isAppLockEnabled ? 'Turn on app lock' : 'Turn off app lock');
      if (result === 'unavailable' && isAppLockEnabled) {
        showToast('error', "Set a passcode in your phone's settings first");
      } else if (result !== 'failed') {
        preferences.setState({ isAppLockEnabled });
      }
    },
    onError: (error) => showToast('error', getErrorMessage(error)),
  });

  return (
    <SettingsSection
      title="On this phone"
      footnote="Asks for your face, fingerprint or passcode when you open the app or come back after a minute, and hides it in the app switcher."
    >
      <SwitchRow
        title="App lock"
        leading={<Icon icon={Lock} color="primary" />}
        isOn={isEnabled}
        onChange={change.mutate}
      />
    </SettingsSection>
  );
}
