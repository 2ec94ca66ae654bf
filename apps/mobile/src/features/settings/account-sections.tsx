import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';

import { SettingsRow } from './settings-row';
import { SettingsSection } from './settings-section';

export function AccountSections(): ReactNode {
  return (
    <SettingsSection title="Account and data">
      <SettingsRow icon={Download} title="Import and export" onPress={() => router.navigate('/settings/data')} />
    </SettingsSection>
  );
}
