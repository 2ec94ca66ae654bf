import {
  type CalendarMonth,
  getMonthPeriod,
  hasProAccess,
  selectPeriod,
  summarizeCashFlow,
} from '@expense-tracker/domain';
import { router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { memo, type ReactNode, useDeferredValue } from 'react';

import { Chevron, IconTile, ListRow, RowGroup, Screen, Skeleton } from '../../ui';
import { SyncRefreshControl } from '../account/sync-refresh-control';
import { usePlan, useReplicaView } from '../account/use-account';
import { NoTransactionsCard } from '../add/no-transactions-card';
import { CashFlowCard } from '../analytics/cash-flow-card';
import { DailyActivityCard } from '../analytics/daily-activity-card';
import { LockedChartCards } from '../analytics/locked-chart-cards';
import { RateCards } from '../analytics/rate-cards';
import { type PeriodReport, usePeriodReport } from '../analytics/use-period-report';
import { DeferredContent } from '../charts/deferred-content';
import { UpcomingCard } from '../recurring/upcoming-card';
import { BudgetSummaryCard } from './budget-summary-card';
import { CategoryBreakdownCard } from './category-breakdown-card';
import { HomeHeader } from './home-header';
import { HomeNotices } from './home-notices';
import { RecentTransactionsCard } from './recent-transactions-card';
import { SummaryCard } from './summary-card';
import { useHomeMonth } from './use-home-month';

const CASH_FLOW_CARD_HEIGHT = 276;

function ProChartCards({ report }: { report: PeriodReport }): ReactNode {
  if (!hasProAccess(usePlan())) {
    return <LockedChartCards />;
  }
  return (
    <>
      <RateCards report={report} />
      <DailyActivityCard />
      <RowGroup>
        <ListRow
          leading={<IconTile icon={ChartColumn} />}
          title="More charts"
          subtitle="Merchants, tags, currencies"
          trailing={<Chevron />}
          onPress={() => router.navigate('/analytics')}
        />
      </RowGroup>
    </>
  );
}

/** These cards read six months from storage. The cards above them read one, and do not wait for them. */
function HistoryCards({ month }: { month: CalendarMonth }): ReactNode {
  const report = usePeriodReport(selectPeriod(`${month}-01`, 'month'));
  return (
    <>
      <CashFlowCard report={report} />
      <CategoryBreakdownCard period={report.selection} />
      <UpcomingCard month={month} />
      <RecentTransactionsCard month={month} />
      <DeferredContent>
        <ProChartCards report={report} />
      </DeferredContent>
    </>
  );
}

const MonthCards = memo(function MonthCards({ month }: { month: CalendarMonth }): ReactNode {
  const view = useReplicaView();
  const { totals } = summarizeCashFlow(view, getMonthPeriod(month));
  const hasHistory = view.months.some((storedMonth) => view.getMonthTransactions(storedMonth).length > 0);
  return (
    <>
      <SummaryCard month={month} totals={totals} currency={view.profile.homeCurrency} />
      {!hasHistory && <NoTransactionsCard />}
      <BudgetSummaryCard month={month} />
      {hasHistory ? (
        <DeferredContent fallback={<Skeleton height={CASH_FLOW_CARD_HEIGHT} />}>
          <HistoryCards month={month} />
        </DeferredContent>
      ) : (
        <UpcomingCard month={month} />
      )}
    </>
  );
});

export function HomeScreen(): ReactNode {
  const [month, selectMonth] = useHomeMonth();
  // The picker responds first, because the cards may have months to read from storage.
  const chartedMonth = useDeferredValue(month);
  return (
    <Screen header={<HomeHeader month={month} onSelectMonth={selectMonth} />} refreshControl={<SyncRefreshControl />}>
      <HomeNotices />
      <MonthCards month={chartedMonth} />
    </Screen>
  );
}
