import { calculateSpendingGroups, type Period, sumAmounts } from '@expense-tracker/domain';
import { type ReactNode, useMemo } from 'react';

import { Column } from '../../ui';
import { useReplicaView } from '../account/use-account';
import { listCategoryLayers } from '../analytics/category-layers';
import { CategoryRow } from '../analytics/category-row';
import { usePointFormatters } from '../analytics/use-point-formatters';
import { ChartCard, ChartNote, ExpandableRows } from '../charts/chart-card';
import { ShareBar } from '../charts/share-bar';

export function CategoryBreakdownCard({ period }: { period: Period }): ReactNode {
  const view = useReplicaView();
  const { buildSegment, formatAmount } = usePointFormatters();
  const groups = useMemo(() => calculateSpendingGroups(view, period, 'category'), [view, period]);
  const series = groups.map((group) => ({ ...group, points: [group] }));
  const segments = listCategoryLayers(series, groups, view.categories).flatMap(({ name, color, points }) =>
    points.map((point) => buildSegment(point, name, color)),
  );
  return (
    <ChartCard title="Spending by category">
      <Column gap="tight">
        <ShareBar
          summary={`Chart of each category's share of ${formatAmount(sumAmounts(groups))} spent.`}
          segments={segments}
        />
        {groups.length === 0 && <ChartNote>No spending in this month.</ChartNote>}
        <ExpandableRows
          items={groups}
          itemsName="categories"
          renderItem={(group) => <CategoryRow key={group.key} group={group} allGroups={groups} />}
        />
      </Column>
    </ChartCard>
  );
}
