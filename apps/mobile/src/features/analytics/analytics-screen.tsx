import { hasProAccess, type PeriodSelection, selectPeriod, shiftPeriod } from '@expense-tracker/domain';
import { memo, type ReactNode, useDeferredValue, useMemo, useState } from 'react';

import { Screen, Skeleton, TabHeader, useFormatters } from '../../ui';
import { SyncRefreshControl } from '../account/sync-refresh-control';
import { usePlan } from '../account/use-account';
import { DeferredContent } from '../charts/deferred-content';
import { LockedFeature } from '../charts/locked-feature';
import { PeriodStepper, PeriodUnitPicker } from '../charts/period-picker';
import { PeriodPreloader } from '../charts/period-preloader';
import { TaxReportLink } from '../tax-report/tax-report-link';
import { CashFlowCard } from './cash-flow-card';
import { CategoryTrendCard } from './category-trend-card';
import { CurrencyCard } from './currency-card';
import { DailyActivityCard } from './daily-activity-card';
import { LockedChartCards } from './locked-chart-cards';
import { MerchantTrendCard } from './merchant-trend-card';
import { RateCards } from './rate-cards';
import { TagCard } from './tag-card';
import { usePeriodReport } from './use-period-report';

const SKELETON_HEIGHTS = [176, 276, 300];

const PeriodCharts = memo(function PeriodCharts({ selection }: { selection: PeriodSelection }): ReactNode {
  const report = usePeriodReport(selection);
  return (
    <>
      <RateCards report={report} />
      <TaxReportLink />
      <CashFlowCard report={report} />
      <CategoryTrendCard report={report} />
      <TagCard period={selection} />
      <CurrencyCard period={selection} />
    </>
  );
});

function ProAnalytics(): ReactNode {
  const { today } = useFormatters();
  const [chosenSelection, setChosenSelection] = useState<PeriodSelection | null>(null);
  const selection = useMemo(() => chosenSelection ?? selectPeriod(today, 'month'), [chosenSelection, today]);
  // The picker responds first, because the charts may have months to read from storage.
  const chartedSelection = useDeferredValue(selection);

  const header = (
    <TabHeader title="Analytics" action={<PeriodStepper selection={selection} onChange={setChosenSelection} />} />
  );
  return (
    <Screen header={header} refreshControl={<SyncRefreshControl />}>
      <PeriodUnitPicker selection={selection} onChange={setChosenSelection} />
      <DeferredContent
        fallback={SKELETON_HEIGHTS.map((height) => (
          <Skeleton key={height} height={height} />
        ))}
      >
        <PeriodPreloader period={{ from: shiftPeriod(chartedSelection, -1).from, to: chartedSelection.to }} />
        <PeriodCharts selection={chartedSelection} />
        <DailyActivityCard />
        <MerchantTrendCard />
      </DeferredContent>
    </Screen>
  );
}

export function AnalyticsScreen(): ReactNode {
  if (hasProAccess(usePlan())) {
    return <ProAnalytics />;
  }
  return (
    <Screen header={<TabHeader title="Analytics" />}>
      <LockedFeature
        title="See where it all goes"
        message="Eight charts for any month, quarter or year. Tap a point to see the transactions behind it."
      />
      <LockedChartCards />
      <TaxReportLink />
    </Screen>
  );
}
