import {
  calculateEffectiveTaxRate,
  calculateSavingsRate,
  CATEGORY_COLORS,
  getAbsoluteValue,
  type TransactionFilter,
} from '@expense-tracker/domain';
import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, LargeFigure, Row, SPACING, Touchable, useColors, useFormatters } from '../../ui';
import { ChartNote } from '../charts/chart-card';
import { Sparkline } from '../charts/line-chart';
import { openTransactionList } from '../history/transaction-list-route';
import type { PeriodReport, TrendStep } from './use-period-report';
import { usePointFormatters } from './use-point-formatters';

type Rate = { percent: number | null; filter: TransactionFilter };

type RateCardProps = {
  title: string;
  explanation: string;
  color: string;
  fractionDigits: number;
  report: PeriodReport;
  getRate: (summary: PeriodReport | TrendStep) => Rate;
};

// A month with almost no income has a rate of thousands of percent, which would flatten the rest of the line.
const MAX_PLOTTED_PERCENT = 100;

function RateCard({ title, explanation, color, fractionDigits, report, getRate }: RateCardProps): ReactNode {
  const { formatPercent } = useFormatters();
  const rate = getRate(report);
  const rateText = formatPercent(rate.percent, fractionDigits);
  const points = report.trend.map((step) => {
    const { percent, filter } = getRate(step);
    return {
      value: percent === null ? null : clamp(percent, -MAX_PLOTTED_PERCENT, MAX_PLOTTED_PERCENT),
      details: { title: `${title} · ${step.periodName}`, valueText: formatPercent(percent, fractionDigits), filter },
    };
  });

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={`${title}: ${rateText}, ${explanation}`}
        onPress={() => openTransactionList(rate.filter, report.periodName)}
      >
        <ChartNote>{title}</ChartNote>
        <LargeFigure text={rateText} maxFontSize={28} />
        <ChartNote>{explanation}</ChartNote>
      </Touchable>
      <Sparkline
        summary={`Line chart of the ${title.toLowerCase()} by ${report.trendUnit}. ${report.periodName}: ${rateText}.`}
        line={{ color, points }}
      />
    </Card>
  );
}

/** The savings rate and the effective tax rate, side by side. */
export function RateCards({ report }: { report: PeriodReport }): ReactNode {
  const colors = useColors();
  const { formatAmount } = usePointFormatters();
  const { income, expenses, net, expenseTax } = report.totals;
  const noSpendingText = expenses < 0n ? 'More refunded than spent' : 'No spending in this period';
  const savingsText = `${formatAmount(getAbsoluteValue(net))} ${net < 0n ? 'more spent than earned' : 'more earned than spent'}`;
  return (
    <Row gap="gap" align="stretch">
      <RateCard
        title="Savings rate"
        explanation={income > 0n ? savingsText : 'No income in this period'}
        color={colors.incomeFill}
        fractionDigits={0}
        report={report}
        getRate={(summary) => ({ percent: calculateSavingsRate(summary.totals), filter: summary.net.filter })}
      />
      <RateCard
        title="Effective tax rate"
        explanation={expenses > 0n ? `${formatAmount(expenseTax)} tax included in spending` : noSpendingText}
        color={CATEGORY_COLORS.violet}
        fractionDigits={1}
        report={report}
        getRate={(summary) => ({ percent: calculateEffectiveTaxRate(summary.totals), filter: summary.expenses.filter })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, justifyContent: 'space-between', gap: SPACING.tight, paddingBottom: SPACING.gap },
});
