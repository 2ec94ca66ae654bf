import { buildTaxReport, hasProAccess, type ReportScope } from '@expense-tracker/domain';
import { router } from 'expo-router';
import FolderArchive from 'lucide-react-native/icons/folder-archive';
import { type ReactNode, useMemo } from 'react';

import { Chevron, IconTile, ListRow, RowGroup, Screen, ScreenHeader } from '../../ui';
import { usePlan, useReplicaView } from '../account/use-account';
import { LockedFeature } from '../charts/locked-feature';
import { ScopedScreen } from '../export/scoped-screen';
import { NetCard } from './net-card';
import { CategoriesCard, IncompleteExpensesCard, TaxCard, TotalsCard } from './report-cards';

const TITLE = 'Tax report';

function ReportContent({ scope }: { scope: ReportScope }): ReactNode {
  const view = useReplicaView();
  const report = useMemo(() => buildTaxReport(view, scope), [view, scope]);
  const hasExpenses = report.expenses.transactionCount > 0;
  return (
    <>
      <NetCard report={report} />
      {hasExpenses && <IncompleteExpensesCard report={report} />}
      <TotalsCard report={report} />
      <TaxCard report={report} />
      {hasExpenses && <CategoriesCard report={report} />}
    </>
  );
}

export function TaxReportScreen(): ReactNode {
  if (hasProAccess(usePlan())) {
    return <ScopedScreen title={TITLE} Content={ReportContent} />;
  }
  return (
    <Screen header={<ScreenHeader title={TITLE} />}>
      <LockedFeature
        title="Ready for tax time"
        message="Income, expenses and tax for any period and in every currency, with the expenses that still need a receipt."
      />
      <RowGroup>
        <ListRow
          leading={<IconTile icon={FolderArchive} />}
          title="Export with receipts"
          subtitle="Free on every plan"
          trailing={<Chevron />}
          onPress={() => router.navigate('/export')}
        />
      </RowGroup>
    </Screen>
  );
}
