import { calculateSavingsRate, type CalendarMonth, type PeriodTotals } from '@expense-tracker/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BrandCard, type ColorName, Column, Divider, MoneyFigure, Row, Text, useFormatters } from '../../ui';

type SummaryCardProps = { month: CalendarMonth; totals: PeriodTotals; currency: string };

function Statistic({ label, value, color }: { label: string; value: string; color?: ColorName }): ReactNode {
  return (
    <Column accessible aria-label={`${label}: ${value}`}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text variant="heading" color={color}>
        {value}
      </Text>
    </Column>
  );
}

export function SummaryCard({ month, totals, currency }: SummaryCardProps): ReactNode {
  const { currentMonth, formatMoney, formatMonth, formatPercent } = useFormatters();
  const savingsRate = calculateSavingsRate(totals);
  return (
    <BrandCard>
      <Column accessible>
        <Text variant="caption" color="textSecondary">
          {month === currentMonth ? 'Net this month' : `Net in ${formatMonth(month)}`}
        </Text>
        <MoneyFigure minorUnits={totals.net} currency={currency} showPlusSign />
      </Column>
      <Divider />
      <Row gap="gap" justify="space-between" style={styles.statistics}>
        <Statistic label="Income" value={formatMoney(totals.income, currency)} />
        <Statistic label="Expenses" value={formatMoney(totals.expenses, currency)} />
        <Statistic
          label="Savings rate"
          value={formatPercent(savingsRate)}
          color={savingsRate !== null && savingsRate < 0 ? 'danger' : 'accent'}
        />
      </Row>
    </BrandCard>
  );
}

const styles = StyleSheet.create({ statistics: { flexWrap: 'wrap' } });
