import { calculateSavingsRate, type CalendarMonth, type PeriodTotals } from '@expense-tracker/domain';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import {
  BrandCard,
  calculateFittingFontSize,
  type ColorName,
  Column,
  Divider,
  MoneyFigure,
  Row,
  Text,
  TEXT_STYLES,
  useFormatters,
} from '../../ui';
import { useChartWidth } from '../charts/use-chart-width';

type SummaryCardProps = { month: CalendarMonth; totals: PeriodTotals; currency: string };

type Statistic = { label: string; value: string; color?: ColorName };

// The label "Savings rate" and the gaps between the three figures, at the default text size.
const RESERVED_WIDTH = 104;
const MIN_FIGURE_FONT_SIZE = 14;

/** A separator is half as wide as a digit. */
function countDigitWidths(text: string): number {
  const separatorCount = text.match(/[.,\s]/g)?.length ?? 0;
  return text.length - separatorCount / 2;
}

/** The three figures share one font size. When even the smallest does not fit side by side, each gets its own line. */
function Statistics({ totals, currency }: Omit<SummaryCardProps, 'month'>): ReactNode {
  const { formatMoney, formatPercent } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const { width, onLayout } = useChartWidth();
  const savingsRate = calculateSavingsRate(totals);
  const incomeText = formatMoney(totals.income, currency);
  const expensesText = formatMoney(totals.expenses, currency);
  const statistics: Statistic[] = [
    { label: 'Income', value: incomeText },
    { label: 'Expenses', value: expensesText },
    { label: 'Savings rate', value: formatPercent(savingsRate), color: (savingsRate ?? 0) < 0 ? 'danger' : 'accent' },
  ];

  const fontSize = calculateFittingFontSize(
    countDigitWidths(incomeText + expensesText),
    width / fontScale - RESERVED_WIDTH,
    TEXT_STYLES.heading.fontSize,
  );
  const isSideBySide = fontSize >= MIN_FIGURE_FONT_SIZE;
  const List = isSideBySide ? Row : Column;
  const Item = isSideBySide ? Column : Row;
  return (
    <List gap="small" justify="space-between" onLayout={onLayout}>
      {statistics.map(({ label, value, color }) => (
        <Item key={label} accessible aria-label={`${label}: ${value}`} justify="space-between">
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
          <Text
            variant="heading"
            color={color}
            numberOfLines={1}
            adjustsFontSizeToFit
            style={isSideBySide && { fontSize }}
          >
            {value}
          </Text>
        </Item>
      ))}
    </List>
  );
}

export function SummaryCard({ month, totals, currency }: SummaryCardProps): ReactNode {
  const { currentMonth, formatMonth } = useFormatters();
  return (
    <BrandCard>
      <Column accessible>
        <Text variant="caption" color="textSecondary">
          {month === currentMonth ? 'Net this month' : `Net in ${formatMonth(month)}`}
        </Text>
        <MoneyFigure minorUnits={totals.net} currency={currency} showPlusSign />
      </Column>
      <Divider />
      <Statistics totals={totals} currency={currency} />
    </BrandCard>
  );
}
