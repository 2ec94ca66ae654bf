import { BYTES_PER_MEGABYTE } from '@expense-tracker/domain';
import { router, useLocalSearchParams } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Columns3 from 'lucide-react-native/icons/columns-3';
import Copy from 'lucide-react-native/icons/copy';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';

import { Banner, Button, EmptyState, Icon, IconTile, ListRow, RowGroup, Screen, ScreenHeader } from '../../ui';
import { ModelAccessGate } from '../add/model-access-gate';
import { DRAFT_SOURCES } from '../drafts/draft-sources';
import { IMPORT_FORMATS, type ImportKind } from './import-formats';
import { useFileImport } from './use-file-import';

const SCREEN_TEXTS = {
  pdf: {
    title: 'Import PDF',
    heading: 'Invoices and statements',
    description: 'Add a month of transactions from any bank, with no bank login.',
    feature: { icon: Scale, title: 'Checked against the balance' },
    pickLabel: 'Choose a PDF',
    linkLabel: 'Import a PDF instead',
  },
  csv: {
    title: 'Import CSV',
    heading: 'Bring your history along',
    description: 'Use an export from your bank or another tracker. Free on every plan.',
    feature: { icon: Columns3, title: 'Columns are found for you' },
    pickLabel: 'Choose a CSV file',
    linkLabel: 'Import a CSV file instead',
  },
};
const SHARED_FEATURES = [
  { icon: Copy, title: 'Duplicates are pointed out' },
  { icon: ListChecks, title: 'You review it before saving' },
];

function KindLink({ kind }: { kind: ImportKind }): ReactNode {
  return (
    <Button isCompact variant="plain" label={SCREEN_TEXTS[kind].linkLabel} onPress={() => router.setParams({ kind })} />
  );
}

function FilePicker({ kind }: { kind: ImportKind }): ReactNode {
  const { importFile, isImporting, errorMessage } = useFileImport(kind);
  const { title, heading, description, feature, pickLabel } = SCREEN_TEXTS[kind];
  const footer = (
    <>
      {errorMessage !== null && <Banner tone="danger" icon={CircleAlert} message={errorMessage} />}
      <Button label={pickLabel} isLoading={isImporting} onPress={importFile} />
      <KindLink kind={kind === 'pdf' ? 'csv' : 'pdf'} />
    </>
  );
  return (
    <Screen header={<ScreenHeader exit="close" title={title} />} footer={footer}>
      <EmptyState
        illustration={<IconTile icon={DRAFT_SOURCES[kind].icon} size={72} />}
        title={heading}
        message={`${description} Up to ${IMPORT_FORMATS[kind].maxBytes / BYTES_PER_MEGABYTE}\u00A0MB.`}
      />
      <RowGroup>
        {[feature, ...SHARED_FEATURES].map((item) => (
          <ListRow key={item.title} leading={<Icon icon={item.icon} color="primary" />} title={item.title} />
        ))}
      </RowGroup>
    </Screen>
  );
}

export function ImportScreen(): ReactNode {
  const { kind } = useLocalSearchParams<{ kind?: string }>();
  if (kind === 'csv') {
    return <FilePicker kind="csv" />;
  }
  const { title, description } = SCREEN_TEXTS.pdf;
  return (
    <ModelAccessGate title={title} description={description} alternative={<KindLink kind="csv" />}>
      <FilePicker kind="pdf" />
    </ModelAccessGate>
  );
}
