import type { TransactionFilter } from '@expense-tracker/domain';
import { useMutation } from '@tanstack/react-query';

import { useDeviceAdapters } from '../../device/device-adapters';
import { showToast, useFormatters } from '../../ui';
import { useAccount } from '../account/use-account';
import { queryHistory } from '../history/transaction-query';
import { formatCsv } from './format-csv';

type CsvExport = { exportCsv: (filter: TransactionFilter) => void; isExporting: boolean };

/** Shares the transactions that match a filter as a CSV file, also offline. It reports its own failures in a toast. */
export function useCsvExport(): CsvExport {
  const { fileSharing } = useDeviceAdapters();
  const { syncClient } = useAccount();
  const { today } = useFormatters();

  const csvExport = useMutation({
    async mutationFn(filter: TransactionFilter) {
      const { view } = syncClient.state.getState();
      const { profile, categories, tags } = view;
      const transactions = await queryHistory(view, filter);
      if (transactions.length === 0) {
        showToast('error', 'There are no transactions to export');
        return;
      }
      const csv = await formatCsv(transactions, { homeCurrency: profile.homeCurrency, categories, tags });
      await fileSharing.shareText(`transactions-${today}.csv`, csv);
    },
    onError: () => showToast('error', "Couldn't export. Try again."),
  });

  return { exportCsv: csvExport.mutate, isExporting: csvExport.isPending };
}
