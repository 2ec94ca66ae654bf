import type { TransactionFilter } from '@expense-tracker/domain';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import { IconButton } from '../../ui';
import { useCsvExport } from '../export/use-csv-export';

export function ExportButton({ filter }: { filter: TransactionFilter }): ReactNode {
  const { exportCsv, isExporting } = useCsvExport();
  return <IconButton icon={Share} label="Export as CSV" isDisabled={isExporting} onPress={() => exportCsv(filter)} />;
}
