import { calculateBudgetSpending, type CalendarMonth, listTrailingMonths } from '@expense-tracker/domain';
import { type ReactNode, useMemo } from 'react';

import { Divider, useColors, useFormatters } from '../../ui';
import { useReplicaView } from '../account/use-account';
import { usePointFormatters } from '../analytics/use-point-formatters';
import { BarChart } from '../charts/bar-chart';
import { BreakdownRow } from '../charts/breakdown-row';
import { ChartCard } from '../charts/chart-card';

type BudgetHistoryCardProps = { categoryId: string | null; lastMonth: CalendarMonth; limit: bigint | null };

const MONTH_COUNT = 6;

/** Recent spending against the amount being typed, to help choose a realistic one. */
export function BudgetHistoryCard({ categoryId, lastMonth, limit }: BudgetHistoryCardProps): ReactNode {
  const colors = useColors();
  const view = useReplicaView();
  const { formatDateFields, formatMonth } = useFormatters();
  const { buildSegment, formatAmount, formatCompactAmount } = usePointFormatters();
  const { name, color } = view.categories.find(({ id }) => id === categoryId) ?? {
    name: 'Expenses',
    color: colors.primary,
  };
  const history = useMemo(
    () =>
      listTrailingMonths(lastMonth, MONTH_COUNT).map((month) => ({
        month,
        ...calculateBudgetSpending(view, categoryId, month),
      })),
    [view, categoryId, lastMonth],
  );
  const latest = history.at(-1);

  const columns = history.map((point) => ({
    label: formatDateFields(point.filter.from, { month: 'short' }),
    valueLabel: formatCompactAmount(point.amount),
    isMuted: point !== latest,
    bars: [[buildSegment(point, `${name} · ${formatMonth(point.month)}`, color)]],
  }));
  return (
    <ChartCard title="Recent spending" accessory={`${MONTH_COUNT} months`}>
      <BarChart
        summary={`Bar chart of spending in ${MONTH_COUNT} months, compared with the budget.`}
        columns={columns}
        height={112}
        budgetValue={limit === null ? undefined : Number(limit)}
      />
      <Divider />
      {latest && (
        <BreakdownRow
          title={`Spent in ${formatMonth(lastMonth)}`}
          subtitle="See the transactions"
          amountText={formatAmount(latest.amount)}
          filter={latest.filter}
        />
      )}
    </ChartCard>
  );
}
