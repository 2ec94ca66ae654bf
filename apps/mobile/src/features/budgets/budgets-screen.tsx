import { calculateBudgetProgress, resolveCategory } from '@expense-tracker/domain';
import { orderBy } from 'es-toolkit';
import Plus from 'lucide-react-native/icons/plus';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, EmptyState, IconButton, IconTile, Screen, ScreenHeader, SPACING, Text, useFormatters } from '../../ui';
import { useReplicaView } from '../account/use-account';
import { CategoryBudgetCard, OverallBudgetCard, SetBudgetRow } from './budget-cards';
import { openBudgetEditor, useBudgetRoute } from './budget-routes';
import { listUnbudgetedCategoryIds } from './budget-scope-field';

export function BudgetsScreen(): ReactNode {
  const view = useReplicaView();
  const { currentMonth, formatMonth, today } = useFormatters();
  const { month } = useBudgetRoute();
  const allProgress = view.budgets.map((budget) => calculateBudgetProgress(view, budget, month, today));
  const overallProgress = allProgress.find(({ budget }) => budget.categoryId === null);
  const categoryProgress = orderBy(
    allProgress.filter((progress) => progress !== overallProgress),
    ['spentPercent'],
    ['desc'],
  );

  if (allProgress.length === 0) {
    return (
      <Screen header={<ScreenHeader title="Budgets" />}>
        <EmptyState
          illustration={<IconTile icon={Wallet} size={72} />}
          title="No budgets yet"
          message="Set a monthly amount, overall or for a category, and see what's left for each day."
          action={<Button icon={Plus} label="Add budget" onPress={() => openBudgetEditor()} />}
        />
      </Screen>
    );
  }

  const addButton = listUnbudgetedCategoryIds(view).length > 0 && (
    <IconButton icon={Plus} label="Add budget" onPress={() => openBudgetEditor()} />
  );
  return (
    <Screen header={<ScreenHeader title="Budgets" action={addButton} />}>
      {overallProgress ? <OverallBudgetCard progress={overallProgress} month={month} /> : <SetBudgetRow />}
      <Text role="heading" variant="caption" weight="semibold" color="textSecondary" style={styles.sectionTitle}>
        {month === currentMonth ? 'By category' : `By category in ${formatMonth(month)}`}
      </Text>
      {categoryProgress.map((progress) => (
        <CategoryBudgetCard
          key={progress.budget.categoryId}
          progress={progress}
          month={month}
          category={resolveCategory(view.categories, progress.budget.categoryId, 'expense')}
        />
      ))}
      {categoryProgress.length === 0 && (
        <Button variant="tonal" icon={Plus} label="Add a category budget" onPress={() => openBudgetEditor()} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sectionTitle: { paddingTop: SPACING.tight, paddingLeft: 6, marginBottom: -SPACING.tight },
});
