import { type CalendarDate, toDateTime } from '@expense-tracker/domain';
import { getCalendars } from 'expo-localization';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../ui';
import { ChartAxis, ChartLabel } from './chart-marks';
import type { PointDetails } from './chart-target';
import { InteractivePlot } from './interactive-plot';
import { useChartWidth } from './use-chart-width';

type HeatmapDay = { date: CalendarDate; color: string; details: PointDetails };

const DAYS_PER_WEEK = 7;
const ROW_HEIGHT = 22;
const CELL_GAP = 3;

// expo-localization numbers the weekdays from 1 for Sunday. Luxon numbers them from 1 for Monday.
const LOCALIZATION_MONDAY = 2;

/** Returns the row of `date` in a week that starts on the device's first weekday. */
function getWeekdayRow(date: CalendarDate): number {
  const firstWeekday: number = getCalendars()[0].firstWeekday ?? LOCALIZATION_MONDAY;
  return (toDateTime(date).weekday + 1 - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}

/** Draws consecutive `days` with one column for each week. */
export function CalendarHeatmap({ summary, days }: { summary: string; days: readonly HeatmapDay[] }): ReactNode {
  const { formatDateFields } = useFormatters();
  const { width, onLayout } = useChartWidth();
  const firstRow = days[0] ? getWeekdayRow(days[0].date) : 0;
  const columnWidth = width / Math.ceil((firstRow + days.length) / DAYS_PER_WEEK);
  const cells = days.map((day, index) => {
    const left = Math.floor((firstRow + index) / DAYS_PER_WEEK) * columnWidth;
    const top = ((firstRow + index) % DAYS_PER_WEEK) * ROW_HEIGHT;
    return { ...day, area: { left, top, width: columnWidth, height: ROW_HEIGHT } };
  });

  return (
    <View onLayout={onLayout}>
      <InteractivePlot summary={summary} width={width} height={DAYS_PER_WEEK * ROW_HEIGHT} targets={cells}>
        {cells.map(({ date, color, area: { left, top } }) => (
          <View
            key={date}
            style={[styles.cell, { left, top, width: columnWidth - CELL_GAP, backgroundColor: color }]}
          />
        ))}
      </InteractivePlot>
      <ChartAxis>
        {cells
          .filter(({ date }) => date.endsWith('-01'))
          .map(({ date, area }) => (
            <ChartLabel
              key={date}
              text={formatDateFields(date, { month: 'short' })}
              centerX={area.left + columnWidth / 2}
            />
          ))}
      </ChartAxis>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { position: 'absolute', height: ROW_HEIGHT - CELL_GAP, margin: CELL_GAP / 2, borderRadius: 5 },
});
