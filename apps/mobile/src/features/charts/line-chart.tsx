import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../../ui';
import { ChartAxis, ChartLabel, HorizontalRule } from './chart-marks';
import { InteractivePlot } from './interactive-plot';
import { isLabelVisible } from './label-spacing';
import { Area, Lines } from './line-drawing';
import { type ChartLine, layoutLines, listLineTargets, listRuleValues } from './line-layout';
import { useChartWidth } from './use-chart-width';

type LineChartProps = {
  /** Describes the chart to screen readers. */
  summary: string;
  /** Each line has a value for every label. */
  lines: readonly ChartLine[];
  labels: readonly string[];
  formatValue: (value: number) => string;
};

const CHART_HEIGHT = 132;
const SPARKLINE_HEIGHT = 52;
const VALUE_AXIS_WIDTH = 38;

/** Several lines on one labelled scale. Without lines it keeps its rules and labels. */
export function LineChart({ summary, lines, labels, formatValue }: LineChartProps): ReactNode {
  const colors = useColors();
  const { width, onLayout } = useChartWidth();
  const plotWidth = width - VALUE_AXIS_WIDTH;
  const layout = layoutLines(lines, labels.length, { width: plotWidth, height: CHART_HEIGHT });
  const { getX, getY } = layout;
  const ruleValues = listRuleValues(layout);

  return (
    <View onLayout={onLayout}>
      <InteractivePlot
        summary={summary}
        width={width}
        height={CHART_HEIGHT}
        targets={listLineTargets(layout, CHART_HEIGHT)}
      >
        {ruleValues.map((value) => (
          <HorizontalRule key={value} y={getY(value)} width={plotWidth} color={colors.border} />
        ))}
        {ruleValues.map((value) => (
          <ChartLabel
            key={value}
            text={formatValue(value)}
            centerX={width - VALUE_AXIS_WIDTH / 2 + 3}
            top={getY(value) - 8}
          />
        ))}
        <Lines layout={layout} width={plotWidth} height={CHART_HEIGHT} />
      </InteractivePlot>
      <ChartAxis>
        {labels.map(
          (label, index) =>
            isLabelVisible(index, labels.length, plotWidth) && (
              <ChartLabel key={index} text={label} centerX={getX(index)} />
            ),
        )}
      </ChartAxis>
    </View>
  );
}

/** One small filled line without labels, over a rule at 0. */
export function Sparkline({ summary, line }: { summary: string; line: ChartLine }): ReactNode {
  const colors = useColors();
  const { width, onLayout } = useChartWidth();
  const layout = layoutLines([line], line.points.length, { width, height: SPARKLINE_HEIGHT });
  return (
    <View onLayout={onLayout}>
      <InteractivePlot
        summary={summary}
        width={width}
        height={SPARKLINE_HEIGHT}
        targets={listLineTargets(layout, SPARKLINE_HEIGHT)}
      >
        <View style={[StyleSheet.absoluteFill, styles.lines]}>
          <HorizontalRule y={layout.getY(0)} width={width} color={colors.border} />
          <Area layout={layout} width={width} height={SPARKLINE_HEIGHT} />
          <Lines layout={layout} width={width} height={SPARKLINE_HEIGHT} />
        </View>
      </InteractivePlot>
    </View>
  );
}

const styles = StyleSheet.create({ lines: { overflow: 'hidden' } });
