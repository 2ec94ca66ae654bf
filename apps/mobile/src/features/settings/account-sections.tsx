import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { SettingsRow, SettingsSection } from '../../ui';
import { useReplicaView } from '../account/use-account';

export function AccountSections(): ReactNode {
  const { email } = useReplicaView().profile;
  return (
    <>
      <SettingsSection title="Account and data">
        <SettingsRow icon={Mail} title="Account" value={email} onPress={() => router.navigate('/settings/account')} />
        <SettingsRow
          icon={KeyRound}
          title="Passkeys and app lock"
          onPress={() => router.navigate('/settings/security')}
        />
        <SettingsRow icon={Download} title="Import and export" onPress={() => router.navigate('/settings/data')} />
        <SettingsRow icon={ShieldCheck} title="Privacy" onPress={() => router.navigate('/settings/privacy')} />
      </SettingsSection>
      <SettingsSection>
        <SettingsRow
          kind="danger"
          icon={Trash}
          title="Delete everything"
          onPress={() => router.navigate('/settings/delete')}
        />
      </SettingsSection>
    </>
  );
}
