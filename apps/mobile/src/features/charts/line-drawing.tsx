import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart as GiftedLineChart } from 'react-native-gifted-charts';
import Svg, { Polygon, Polyline } from 'react-native-svg';

import { useColors } from '../../ui';
import { BARE_CHART_PROPS } from './bare-chart-props';
import { PLACEHOLDER_FRACTIONS, PointMarker } from './chart-marks';
import type { LineLayout } from './line-layout';

type LinesProps = { layout: LineLayout; width: number; height: number };

const AREA_OPACITY = 0.14;

/** The grey line that keeps the shape of a chart without points. */
function PlaceholderLine({ width, height }: Omit<LinesProps, 'layout'>): ReactNode {
  const colors = useColors();
  const spacing = width / PLACEHOLDER_FRACTIONS.length;
  const points = PLACEHOLDER_FRACTIONS.map(
    (fraction, index) => `${(index + 0.5) * spacing},${(1 - fraction) * height}`,
  );
  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <Polyline
        points={points.join(' ')}
        fill="none"
        stroke={colors.surfaceMuted}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

export function Lines({ layout, width, height }: LinesProps): ReactNode {
  if (layout.lines.every(({ points }) => points.length === 0)) {
    return <PlaceholderLine width={width} height={height} />;
  }

  const drawableLines = layout.lines.filter(({ points }) => points.length > 1);
  const dataSet = drawableLines.map(({ color, points }) => ({
    color,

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

/** Fills between each line and 0. The library's own area ignores per-point spacing, and always ends at the bottom. */
export function Area({ layout, width, height }: LinesProps): ReactNode {
  const zeroY = layout.getY(0);
  return (
    <Svg width={width} height={height}>
      {layout.lines
        .filter(({ points }) => points.length > 1)
        .map(({ color, points }) => {
          const baseline = points.map(({ x }) => ({ x, y: zeroY })).reverse();
          const outline = [...points, ...baseline].map(({ x, y }) => `${x},${y}`).join(' ');
          return <Polygon key={color} points={outline} fill={color} opacity={AREA_OPACITY} />;
        })}
    </Svg>
  );
}

const styles = StyleSheet.create({ lines: { overflow: 'hidden' } });
