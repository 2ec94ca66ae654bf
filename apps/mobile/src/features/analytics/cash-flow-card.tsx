import { toMinorUnits } from '@expense-tracker/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row, SIZES, SPACING, Text, Touchable, useColors } from '../../ui';
import { useReplicaView } from '../account/use-account';
import { BarChart } from '../charts/bar-chart';
import { ChartCard } from '../charts/chart-card';
import { LegendDot } from '../charts/chart-marks';
import { openTransactionList } from '../history/transaction-list-route';
import type { PeriodReport, TrendStep } from './use-period-report';
import { usePointFormatters } from './use-point-formatters';

type LegendFigureProps = { label: string; color: string; amountText: string; onPress: () => void };

function LegendFigure({ label, color, amountText, onPress }: LegendFigureProps): ReactNode {
  return (
    <Touchable onPress={onPress} style={styles.figure}>
      <Row style={styles.figureLabel}>
        <LegendDot color={color} />
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
      </Row>
      <Text variant="label" weight="semibold">
        {amountText}
      </Text>
    </Touchable>
  );
}

/** A column is labelled with its taller bar, or with its only one. */
function getLabelledAmount({ totals: { income, expenses } }: TrendStep): bigint {
  return expenses === 0n || (income > 0n && income > expenses) ? income : expenses;
}

/** Income vs expenses vs budget. */
export function CashFlowCard({ report }: { report: PeriodReport }): ReactNode {
  const colors = useColors();
  const { budgets } = useReplicaView();
  const { buildSegment, formatAmount, formatCompactAmount } = usePointFormatters();
  const { income, expenses, periodName, trend, trendUnit } = report;
  // The budget is a monthly amount, so only monthly bars are compared with it.
  const budget = trendUnit === 'month' ? budgets.find(({ categoryId }) => categoryId === null) : undefined;
  const budgetLimit = budget && toMinorUnits(budget.monthlyAmount, budget.currency);

  const columns = trend.map((step) => ({
    label: step.axisLabel,
    valueLabel: formatCompactAmount(getLabelledAmount(step)),
    isMuted: !step.isSelected,
    bars: [
      [buildSegment(step.income, `Income · ${step.periodName}`, colors.incomeFill)],
      [buildSegment(step.expenses, `Expenses · ${step.periodName}`, colors.text)],
    ],
  }));
  const summary = `Bar chart of income and expenses by ${trendUnit}. ${periodName}: ${formatAmount(income.amount)} earned, ${formatAmount(expenses.amount)} spent.`;

  return (
    <ChartCard title="Income vs expenses" accessory={`By ${trendUnit}`}>
      <BarChart summary={summary} columns={columns} budgetValue={budget && Number(budgetLimit)} />
      <Row
        justify={budget ? 'space-between' : undefined}
        style={[styles.legend, { columnGap: budget ? SPACING.small : SPACING.section }]}
      >
        <LegendFigure
          label="Income"
          color={colors.incomeFill}
          amountText={formatAmount(income.amount)}
          onPress={() => openTransactionList(income.filter, `Income · ${periodName}`)}
        />
        <LegendFigure
          label="Expenses"
          color={colors.text}
          amountText={formatAmount(expenses.amount)}
          onPress={() => openTransactionList(expenses.filter, `Expenses · ${periodName}`)}
        />
        {budgetLimit !== undefined && (
          <LegendFigure
            label={report.selection.unit === 'month' ? 'Budget' : 'Monthly budget'}
            color={colors.warningFill}
            amountText={formatAmount(budgetLimit)}
            onPress={() => router.navigate('/budgets')}
          />
        )}
      </Row>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  legend: { flexWrap: 'wrap', marginVertical: -SPACING.tight },
  figure: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
  figureLabel: { gap: 6 },
});
