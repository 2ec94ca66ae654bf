import { calculateCategoryChanges, calculateSpendingSeries, getComparisonPeriod } from '@expense-tracker/domain';
import { type ReactNode, useMemo } from 'react';

import { useFormatters } from '../../ui';
import { useReplicaView } from '../account/use-account';
import { BarChart } from '../charts/bar-chart';
import { ChartCard, ChartNote, ExpandableRows } from '../charts/chart-card';
import { formatPeriod } from '../charts/chart-formats';
import { listCategoryLayers } from './category-layers';
import { CategoryRow } from './category-row';
import { formatChange } from './change-text';
import type { PeriodReport } from './use-period-report';
import { usePointFormatters } from './use-point-formatters';

/** Stacked spending over time, and each category's change from the previous period. */
export function CategoryTrendCard({ report }: { report: PeriodReport }): ReactNode {
  const view = useReplicaView();
  const formatters = useFormatters();
  const { buildSegment, formatAmount, formatCompactAmount } = usePointFormatters();
  const { expenses, periodName, selection, trend, trendUnit } = report;
  const { today } = formatters;

  const { changes, comparisonPeriod, layers } = useMemo(() => {
    const previousPeriod = getComparisonPeriod(selection, today);
    const categoryChanges = calculateCategoryChanges(view, selection, previousPeriod);
    const series = calculateSpendingSeries(
      view,
      trend.map(({ period }) => period),
      'category',
    );
    return {
      changes: categoryChanges,
      comparisonPeriod: previousPeriod,
      layers: listCategoryLayers(series, categoryChanges, view.categories),
    };
  }, [view, selection, trend, today]);

  const columns = trend.map((step, index) => ({
    label: step.axisLabel,
    valueLabel: formatCompactAmount(step.expenses.amount),
    isMuted: !step.isSelected,
    total: {
      title: `All categories · ${step.periodName}`,
      valueText: formatAmount(step.expenses.amount),
      filter: step.expenses.filter,
    },
    bars: [
      layers.flatMap(({ name, color, points }) => {
        const point = points[index];
        return point ? buildSegment(point, `${name} · ${step.periodName}`, color) : [];
      }),
    ],
  }));
  const summary = `Stacked bar chart of spending by category and ${trendUnit}. ${periodName}: ${formatAmount(expenses.amount)} spent.`;

  return (
    <ChartCard title={`Categories by ${trendUnit}`}>
      <BarChart summary={summary} columns={columns} height={168} />
      <ChartNote>
        {changes.length === 0
          ? 'No spending in this period.'
          : `${periodName} compared with ${formatPeriod(formatters, comparisonPeriod)}`}
      </ChartNote>
      <ExpandableRows
        items={changes}
        itemsName="categories"
        renderItem={(change) => (
          <CategoryRow
            key={change.key}
            group={change}
            allGroups={changes}
            amountCaption={formatChange(formatters, change, view.profile.homeCurrency)}
          />
        )}
      />
    </ChartCard>
  );
}
