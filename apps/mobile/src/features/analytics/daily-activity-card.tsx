import { ACTIVITY_DAY_COUNT, calculateDailyActivity, sumAmounts } from '@expense-tracker/domain';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { applyOpacity, Row, useColors, useFormatters } from '../../ui';
import { useReplicaView } from '../account/use-account';
import { CalendarHeatmap } from '../charts/calendar-heatmap';
import { ChartCard, ChartNote } from '../charts/chart-card';
import { LegendDot } from '../charts/chart-marks';
import { usePointFormatters } from './use-point-formatters';

const LEVEL_OPACITIES = [0.2, 0.42, 0.68, 1];

/** Memoised, because the selected period does not affect it. */
export const DailyActivityCard = memo(function DailyActivityCard(): ReactNode {
  const colors = useColors();
  const { formatCount, formatDate, today } = useFormatters();
  const { formatAmount } = usePointFormatters();
  const activityDays = calculateDailyActivity(useReplicaView(), today);
  const levelColors = [colors.surfaceMuted, ...LEVEL_OPACITIES.map((opacity) => applyOpacity(colors.primary, opacity))];

  const days = activityDays.map(({ date, level, amount, filter }) => ({
    date,
    color: levelColors[level] ?? colors.primary,
    details: { title: formatDate(date, 'long'), valueText: formatAmount(amount), filter },
  }));
  const activeDayCount = activityDays.filter(({ level }) => level > 0).length;
  const totalText =
    activeDayCount === 0
      ? 'No spending'
      : `${formatAmount(sumAmounts(activityDays))} on ${formatCount(activeDayCount, 'day')}`;

  return (
    <ChartCard title="Daily activity" accessory={`Last ${ACTIVITY_DAY_COUNT} days`}>
      <CalendarHeatmap
        summary={`Calendar of spending in the last ${ACTIVITY_DAY_COUNT} days. ${totalText}.`}
        days={days}
      />
      <Row gap="small" justify="space-between" style={styles.footer}>
        <ChartNote>{totalText}</ChartNote>
        <Row aria-hidden gap="tight">
          <ChartNote>Less</ChartNote>
          {levelColors.map((color) => (
            <LegendDot key={color} color={color} />
          ))}
          <ChartNote>More</ChartNote>
        </Row>
      </Row>
    </ChartCard>
  );
});

const styles = StyleSheet.create({ footer: { flexWrap: 'wrap' } });
