import { clamp, minBy } from 'es-toolkit';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart as GiftedBarChart, type stackDataItem } from 'react-native-gifted-charts';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { applyOpacity, useColors } from '../../ui';
import {
  BAR_GAP,
  type BarColumn,
  type BarLayout,
  layoutBars,
  listBarTargets,
  MIN_BAR_LENGTH,
  VALUE_LABEL_HEIGHT,
} from './bar-layout';
import { BARE_CHART_PROPS } from './bare-chart-props';
import { ChartAxis, ChartLabel, HorizontalRule, PLACEHOLDER_FRACTIONS } from './chart-marks';
import { InteractivePlot } from './interactive-plot';
import { isLabelVisible } from './label-spacing';
import { useChartWidth } from './use-chart-width';

type BarChartProps = {
  /** Describes the chart to screen readers. */
  summary: string;
  columns: readonly BarColumn[];
  height?: number;
  /** Draws a dashed line at this value. */
  budgetValue?: number;
};

const MUTED_OPACITY = 0.55;
const MAX_BAR_RADIUS = 5;

function buildStackData({ columns, columnWidth, barWidth, baselineY }: BarLayout, emptyColor: string): stackDataItem[] {
  const isEmpty = columns.every(({ bars }) => bars.flat().length === 0);
  return columns.flatMap(({ bars, isMuted }, columnIndex) =>
    bars.map((bar, barIndex) => {
      const segments = bar.map(({ length, color }) => ({
        value: length,
        color: isMuted ? applyOpacity(color, MUTED_OPACITY) : color,
        // The gap is taken out of the segment, so a thin one gets a smaller gap.
        marginBottom: clamp(length / 3, 0, BAR_GAP),
      }));
      const fraction =
        PLACEHOLDER_FRACTIONS[(columnIndex * bars.length + barIndex) % PLACEHOLDER_FRACTIONS.length] ?? 0;
      const placeholder = {
        value: isEmpty ? fraction * baselineY : MIN_BAR_LENGTH,
        color: emptyColor,
        marginBottom: BAR_GAP,
      };
      const columnGap = columnWidth - bars.length * (barWidth + BAR_GAP) + BAR_GAP;
      return {
        stacks: segments.length > 0 ? segments : [placeholder],
        spacing: barIndex === bars.length - 1 ? columnGap : BAR_GAP,
      };
    }),
  );
}

/** Grows from the baseline. The library's own animation ignores reduced motion and later changes of the data. */
function Bars({ layout, width }: { layout: BarLayout; width: number }): ReactNode {
  const { barWidth, baselineY } = layout;
  const stackData = buildStackData(layout, useColors().surfaceMuted);
  const left = (stackData.at(-1)?.spacing ?? 0) / 2;
  const growth = useSharedValue(0);
  const growthStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: growth.get() }] }), [growth]);
  useEffect(() => growth.set(withTiming(1)), [growth]);

  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, styles.bars, { left, transformOrigin: [0, baselineY, 0] }, growthStyle]}
    >
      <GiftedBarChart
        {...BARE_CHART_PROPS}
        disablePress
        stackData={stackData}
        width={width}
        height={baselineY}
        maxValue={baselineY}
        negativeStepValue={baselineY}
        barWidth={barWidth}
        barBorderRadius={Math.min(barWidth / 3, MAX_BAR_RADIUS)}
        initialSpacing={0}
      />
    </Animated.View>
  );
}

/** Single, grouped or stacked bars. A chart without data keeps its shape, in grey. */
export function BarChart({ summary, columns, height = 140, budgetValue }: BarChartProps): ReactNode {
  const colors = useColors();
  const { width, onLayout } = useChartWidth();
  const layout = layoutBars(columns, { width, height }, budgetValue);
  const { baselineY, columnWidth, pointsPerUnit } = layout;
  const axisColumns = layout.columns.filter((_, index) => isLabelVisible(index, columns.length, width));
  const filledColumns = layout.columns.filter(({ bars }) => bars.flat().length > 0);
  const tallestColumn = minBy(filledColumns, ({ top }) => top);
  const valueColumns = filledColumns.filter(
    (column) => axisColumns.length === columns.length || column === tallestColumn,
  );

  return (
    <View onLayout={onLayout}>
      <InteractivePlot summary={summary} width={width} height={height} targets={listBarTargets(layout, height)}>
        {baselineY < height && <HorizontalRule y={baselineY - BAR_GAP / 2} width={width} color={colors.border} />}
        <Bars layout={layout} width={width} />
        {budgetValue !== undefined && (
          <HorizontalRule
            isDashed
            y={baselineY - budgetValue * pointsPerUnit}
            width={width}
            color={colors.warningFill}
          />
        )}
        {filledColumns.length === 0 && <ChartLabel text="No data" centerX={width / 2} top={0} />}
        {valueColumns.map(({ left, top, peakX, valueLabel, isMuted }) => (
          <ChartLabel
            key={left}
            text={valueLabel}
            centerX={peakX}
            top={top - VALUE_LABEL_HEIGHT}
            color={isMuted ? 'textSecondary' : 'text'}
          />
        ))}
      </InteractivePlot>
      <ChartAxis>
        {axisColumns.map(({ left, label, isMuted }) => (
          <ChartLabel
            key={left}
            text={label}
            centerX={left + columnWidth / 2}
            color={isMuted ? 'textSecondary' : 'text'}
          />
        ))}
      </ChartAxis>
    </View>
  );
}

const styles = StyleSheet.create({ bars: { overflow: 'hidden' } });
