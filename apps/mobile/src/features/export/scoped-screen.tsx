import type { ReportScope } from '@expense-tracker/domain';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { type ComponentType, type ReactNode, useDeferredValue, useMemo } from 'react';

import { EmptyState, IconTile, Screen, ScreenHeader, Skeleton } from '../../ui';
import { SyncRefreshControl } from '../account/sync-refresh-control';
import { useReplicaView } from '../account/use-account';
import { DeferredContent } from '../charts/deferred-content';
import { PeriodPreloader } from '../charts/period-preloader';
import { ArchiveExportButton } from './archive-export-button';
import { ScopePicker } from './scope-picker';
import { useReportScope } from './use-report-scope';

type ScopedScreenProps = { title: string; Content: ComponentType<{ scope: ReportScope }> };

const SKELETON_HEIGHTS = [176, 220];

function useIsScopeEmpty(scope: ReportScope): boolean {
  const view = useReplicaView();
  return useMemo(() => view.months.every((month) => view.queryMonth(month, scope).length === 0), [view, scope]);
}

function EmptyScope({ hasTag }: { hasTag: boolean }): ReactNode {
  const message = hasTag
    ? 'None of its transactions has this tag. You can tag several at once in Transactions.'
    : 'Choose another period above to see what you recorded.';
  return (
    <EmptyState
      illustration={<IconTile icon={ReceiptText} size={72} />}
      title="Nothing in this period"
      message={message}
    />
  );
}

/** A screen that picks a period and a tag, shows `Content` for them and exports them with receipts. */
export function ScopedScreen({ title, Content }: ScopedScreenProps): ReactNode {
  const { scope, control } = useReportScope();
  // The picker responds first, because the content may have months to read from storage.
  const deferredScope = useDeferredValue(scope);
  const isEmpty = useIsScopeEmpty(deferredScope);
  return (
    <Screen
      header={<ScreenHeader title={title} />}
      footer={<ArchiveExportButton scope={scope} isEmpty={isEmpty} />}
      refreshControl={<SyncRefreshControl />}
    >
      <ScopePicker {...control} />
      <DeferredContent
        fallback={SKELETON_HEIGHTS.map((height) => (
          <Skeleton key={height} height={height} />
        ))}
      >
        <PeriodPreloader period={deferredScope} />
        {isEmpty ? <EmptyScope hasTag={control.tag !== undefined} /> : <Content scope={deferredScope} />}
      </DeferredContent>
    </Screen>
  );
}
