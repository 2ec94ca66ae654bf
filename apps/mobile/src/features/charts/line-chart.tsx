import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart as GiftedLineChart } from 'react-native-gifted-charts';

import { useColors } from '../../ui';
import { BARE_CHART_PROPS } from './bare-chart-props';
import { ChartAxis, ChartLabel, HorizontalRule, PointMarker } from './chart-marks';
import { InteractivePlot } from './interactive-plot';
import { isLabelVisible } from './label-spacing';
import { type ChartLine, layoutLines, type LineLayout, listLineTargets } from './line-layout';
import { useChartWidth } from './use-chart-width';

type LineChartProps = {
  /** Describes the chart to screen readers. */
  summary: string;
  /** Each line has a value for every label. */
  lines: readonly ChartLine[];
  labels: readonly string[];
  formatValue: (value: number) => string;
};

type LinesProps = { layout: LineLayout; width: number; height: number; isFilled?: boolean };

const CHART_HEIGHT = 132;
const SPARKLINE_HEIGHT = 52;
const VALUE_AXIS_WIDTH = 38;

function Lines({ layout, width, height, isFilled = false }: LinesProps): ReactNode {
  const drawableLines = layout.lines.filter(({ points }) => points.length > 1);
  const dataSet = drawableLines.map(({ color, points }) => ({
    color,
    startFillColor: color,
    endFillColor: color,
    data: points.map(({ x, y }, index) => ({ value: height - y, spacing: (points[index + 1]?.x ?? x) - x })),
  }));
  return (
    <>
      <View style={[StyleSheet.absoluteFill, styles.lines]}>
        {dataSet.length > 0 && (
          <GiftedLineChart
            {...BARE_CHART_PROPS}
            // The library sizes its state by the number of lines when it mounts.
            key={dataSet.length}
            dataSet={dataSet}
            width={width}
            height={height}
            maxValue={height}
            initialSpacing={drawableLines[0]?.points[0]?.x}
            thickness={2.25}
            strokeLinecap="round"
            hideDataPoints
            areaChart={isFilled}
            startOpacity={0.24}
            endOpacity={0.02}
          />
        )}
      </View>
      {layout.lines
        .flatMap(({ points }) => points.slice(-1))
        .map(({ x, y, color }) => (
          <PointMarker key={color} x={x} y={y} color={color} />
        ))}
    </>
  );
}

/** Several lines on one labelled scale. Without lines it keeps its rules and labels. */
export function LineChart({ summary, lines, labels, formatValue }: LineChartProps): ReactNode {
  const colors = useColors();
  const { width, onLayout } = useChartWidth();
  const plotWidth = width - VALUE_AXIS_WIDTH;
  const layout = layoutLines(lines, labels.length, { width: plotWidth, height: CHART_HEIGHT });
  const { maxValue, getX, getY } = layout;
  const ruleValues = [0, 0.5, 1].map((fraction) => fraction * (maxValue || 1)).filter((value) => getY(value) >= 0);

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
        {ruleValues
          .filter((value) => value <= maxValue)
          .map((value) => (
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
          <Lines isFilled layout={layout} width={width} height={SPARKLINE_HEIGHT} />
        </View>
      </InteractivePlot>
    </View>
  );
}

const styles = StyleSheet.create({ lines: { overflow: 'hidden' } });
