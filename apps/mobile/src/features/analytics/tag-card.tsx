import { calculatePercentage, calculateSpendingGroups, type Period } from '@expense-tracker/domain';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { ProgressBar } from '../../ui';
import { useReplicaView } from '../account/use-account';
import { BreakdownRow } from '../charts/breakdown-row';
import { ChartCard, ChartNote, ExpandableRows } from '../charts/chart-card';
import { ShareBar } from '../charts/share-bar';
import { usePointFormatters } from './use-point-formatters';

export function TagCard({ period }: { period: Period }): ReactNode {
  const view = useReplicaView();
  const { formatAmount } = usePointFormatters();
  const groups = useMemo(() => calculateSpendingGroups(view, period, 'tag'), [view, period]);
  const largestAmount = groups[0]?.amount ?? 0n;
  const taggedGroups = groups.flatMap((group) =>
    view.tags.filter(({ id }) => id === group.key).map(({ name }) => ({ ...group, name })),
  );

  return (
    <ChartCard title="Spending by tag">
      {taggedGroups.length === 0 && (
        <View>
          <ShareBar summary="Empty chart of spending by tag." segments={[]} />
          <ChartNote>
            No tagged spending in this period. Tag expenses to follow a trip, a client or a project.
          </ChartNote>
        </View>
      )}
      <ExpandableRows
        items={taggedGroups}
        itemsName="tags"
        renderItem={({ key, name, amount, filter }) => (
          <BreakdownRow key={key} title={name} amountText={formatAmount(amount)} filter={filter}>
            <View aria-hidden>
              <ProgressBar label={name} fraction={(calculatePercentage(amount, largestAmount) ?? 0) / 100} />
            </View>
          </BreakdownRow>
        )}
      />
    </ChartCard>
  );
}
