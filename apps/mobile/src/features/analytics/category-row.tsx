import { calculatePercentage, resolveCategory, type SpendingGroup, sumAmounts } from '@expense-tracker/domain';
import type { ReactNode } from 'react';

import { CategoryIcon, useFormatters } from '../../ui';
import { useReplicaView } from '../account/use-account';
import { BreakdownRow } from '../charts/breakdown-row';

type CategoryRowProps = { group: SpendingGroup; allGroups: readonly SpendingGroup[]; amountCaption?: string };

export function CategoryRow({ group, allGroups, amountCaption }: CategoryRowProps): ReactNode {
  const { categories, profile } = useReplicaView();
  const { formatMoney, formatPercent } = useFormatters();
  const category = resolveCategory(categories, group.key, 'expense');

  // Categories with net refunds are left out of the whole, so that the shares add up to 100%.
  function getShareText(): string {
    if (group.amount <= 0n) {
      return group.amount < 0n ? 'Refunded' : 'Nothing spent';
    }
    const percent = calculatePercentage(group.amount, sumAmounts(allGroups.filter(({ amount }) => amount > 0n)));
    return percent !== null && percent < 1 ? `<${formatPercent(1)}` : formatPercent(percent);
  }

  return (
    <BreakdownRow
      leading={<CategoryIcon category={category} />}
      title={category.name}
      subtitle={getShareText()}
      amountText={formatMoney(group.amount, profile.homeCurrency)}
      amountCaption={amountCaption}
      filter={group.filter}
    />
  );
}
