import { router } from 'expo-router';
import FileDown from 'lucide-react-native/icons/file-down';
import FolderArchive from 'lucide-react-native/icons/folder-archive';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import { Screen, ScreenHeader, SettingsRow, SettingsSection } from '../../ui';
import { useCsvExport } from '../export/use-csv-export';

export function DataScreen(): ReactNode {
  const { exportCsv, isExporting } = useCsvExport();
  return (
    <Screen header={<ScreenHeader title="Import and export" />}>
      <SettingsSection
        title="Export"
        footnote="Every transaction, with its original and converted amount, rate, tax, tags and note. Works offline. To export only some, filter them in Transactions first."
      >
        <SettingsRow
          kind="action"
          icon={Share}
          title="Export CSV"
          isLoading={isExporting}
          onPress={() => exportCsv({})}
        />
      </SettingsSection>
      <SettingsSection footnote="One ZIP file for your accountant: a period's transactions with their receipts and invoices.">
        <SettingsRow icon={FolderArchive} title="Export with receipts" onPress={() => router.navigate('/export')} />
      </SettingsSection>
      <SettingsSection
        title="Import"
        footnote="Bring in a file from your bank or another app. You review every row before it's saved."
      >
        <SettingsRow icon={FileDown} title="Import CSV" onPress={() => router.navigate('/import?kind=csv')} />
      </SettingsSection>
    </Screen>
  );
}
