import { calculateBudgetProgress, type CalendarMonth, resolveCategory } from '@expense-tracker/domain';
import { maxBy } from 'es-toolkit';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';

import { Card, Divider, Icon, Row, Text, Touchable, useFormatters } from '../../ui';
import { useReplicaView } from '../account/use-account';
import { SetBudgetRow } from '../budgets/budget-cards';
import { BudgetBadge, BudgetMeter, SplitRow } from '../budgets/budget-meter';
import { openBudgets } from '../budgets/budget-routes';
import { describeBudget } from '../budgets/budget-texts';

/** The overall budget or, without one, the most used category budget. It opens Budgets. */
export function BudgetSummaryCard({ month }: { month: CalendarMonth }): ReactNode {
  const view = useReplicaView();
  const formatters = useFormatters();
  const allProgress = view.budgets.map((budget) => calculateBudgetProgress(view, budget, month, formatters.today));
  const progress =
    allProgress.find(({ budget }) => budget.categoryId === null) ??
    maxBy(allProgress, ({ spentPercent }) => spentPercent);
  if (!progress) {
    return <SetBudgetRow />;
  }

  const getCategoryName = (categoryId: string | null): string =>
    resolveCategory(view.categories, categoryId, 'expense').name;
  const { categoryId } = progress.budget;
  const { balance } = describeBudget(formatters, progress);
  const exceededNames = allProgress
    .filter((other) => other !== progress && other.level === 'exceeded')
    .map(({ budget }) => getCategoryName(budget.categoryId));
  return (
    <Touchable onPress={() => openBudgets(month)}>
      <Card>
        <SplitRow>
          <Text variant="heading">{categoryId === null ? balance : `${getCategoryName(categoryId)}: ${balance}`}</Text>
          <BudgetBadge progress={progress} />
        </SplitRow>
        <BudgetMeter progress={progress} />
        {exceededNames.length > 0 && (
          <>
            <Divider />
            <Row gap="small">
              <Icon icon={CircleAlert} color="danger" size={15} />
              <Text variant="caption" weight="medium" color="danger" numberOfLines={2}>
                {`Over budget: ${exceededNames.join(', ')}`}
              </Text>
            </Row>
          </>
        )}
      </Card>
    </Touchable>
  );
}
