import { hasReceipt, type ReportScope } from '@expense-tracker/domain';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { type ReactNode, useMemo } from 'react';

import { Chevron, IconTile, ListRow, SettingsSection, useFormatters } from '../../ui';
import { useReplicaView } from '../account/use-account';
import { openTransactionList } from '../history/transaction-list-route';
import { ScopedScreen } from './scoped-screen';

function ArchiveContents({ scope }: { scope: ReportScope }): ReactNode {
  const view = useReplicaView();
  const { formatCount } = useFormatters();
  const { transactionCount, receiptCount } = useMemo(() => {
    const transactions = view.queryTransactions(scope);
    const attachmentIds = new Set(transactions.filter(hasReceipt).map(({ attachmentId }) => attachmentId));
    return { transactionCount: transactions.length, receiptCount: attachmentIds.size };
  }, [view, scope]);

  return (
    <SettingsSection
      title="One ZIP file for your accountant"
      footnote="Each receipt is named by date and merchant, and its row gives that name. Bank statements are never included, because they show your other payments too."
    >
      <ListRow
        leading={<IconTile icon={FileSpreadsheet} />}
        title={formatCount(transactionCount, 'transaction')}
        subtitle="As a CSV spreadsheet"
        trailing={<Chevron />}
        onPress={() => openTransactionList(scope)}
      />
      <ListRow
        leading={<IconTile icon={ReceiptText} />}
        title={formatCount(receiptCount, 'receipt')}
        subtitle="Photos and PDF invoices"
        trailing={<Chevron />}
        onPress={() => openTransactionList({ ...scope, hasReceipt: true }, 'Receipts')}
      />
    </SettingsSection>
  );
}

export function ExportScreen(): ReactNode {
  return <ScopedScreen title="Export with receipts" Content={ArchiveContents} />;
}
