import { type CalendarMonth, isCalendarDate } from '@expense-tracker/domain';
import { router, useLocalSearchParams } from 'expo-router';

import { useFormatters } from '../../ui';

type BudgetRoute = {
  month: CalendarMonth;
  /** Null for the overall budget, and undefined when the user has yet to choose. */
  categoryId: string | null | undefined;
};

const OVERALL_SCOPE = 'overall';

export function openBudgets(month: CalendarMonth): void {
  router.navigate({ pathname: '/budgets', params: { month } });
}

export function openBudgetEditor({ month, categoryId }: Partial<BudgetRoute> = {}): void {
  router.navigate({
    pathname: '/budget-editor',
    params: { month, scope: categoryId === null ? OVERALL_SCOPE : categoryId },
  });
}

export function useBudgetRoute(): BudgetRoute {
  const { currentMonth } = useFormatters();
  const { month = '', scope } = useLocalSearchParams<{ month?: string; scope?: string }>();
  return {
    month: isCalendarDate(`${month}-01`) ? month : currentMonth,
    categoryId: scope === OVERALL_SCOPE ? null : scope,
  };
}
