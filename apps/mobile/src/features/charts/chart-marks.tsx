import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { type ColorName, RADII, Text, useColors } from '../../ui';
import type { Position } from './chart-target';

type ChartLabelProps = { text: string; centerX: number; top?: number; color?: ColorName };

type HorizontalRuleProps = { y: number; width: number; color: string; isDashed?: boolean };

/** The grey shape of a chart without data, as fractions of the plot's height. */
export const PLACEHOLDER_FRACTIONS = [0.35, 0.55, 0.42, 0.7, 0.5, 0.62, 0.45];

const LABEL_WIDTH = 72;
const AXIS_HEIGHT = 22;
const MARKER_SIZE = 12;
const RULE_HEIGHT = 2;

// Labels have fixed positions, so they would overlap at larger sizes. The card's own text scales fully.
const MAX_LABEL_SCALE = 1.15;

/** Its background interrupts a rule that would run through the text. */
export function ChartLabel({ text, centerX, top = 6, color = 'textSecondary' }: ChartLabelProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.label, { left: centerX - LABEL_WIDTH / 2, top }]}>
      <Text
        variant="small"
        color={color}

        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        style={{ backgroundColor: colors.surface }}
      >
        {text}
      </Text>
    </View>
  );
}

/** The strip below a plot that holds its `ChartLabel`s. */
export function ChartAxis({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.axis}>{children}</View>;
}

export function HorizontalRule({ y, width, color, isDashed = false }: HorizontalRuleProps): ReactNode {
  const stroke = isDashed ? { strokeWidth: 1.5, strokeDasharray: [4, 4] } : { strokeWidth: 1 };
  return (
    <View style={[styles.rule, { top: y - RULE_HEIGHT / 2 }]}>
      <Svg width={width} height={RULE_HEIGHT}>
        <Line x1={0} x2={width} y1={RULE_HEIGHT / 2} y2={RULE_HEIGHT / 2} stroke={color} {...stroke} />
      </Svg>
    </View>
  );
}

export function PointMarker({ x, y, color }: Position & { color: string }): ReactNode {
  const colors = useColors();
  const position = { left: x - MARKER_SIZE / 2, top: y - MARKER_SIZE / 2 };
  return <View style={[styles.marker, position, { backgroundColor: color, borderColor: colors.surface }]} />;
}

export function LegendDot({ color }: { color: string }): ReactNode {
  return <View style={[styles.legendDot, { backgroundColor: color }]} />;
}

const styles = StyleSheet.create({
  label: { position: 'absolute', width: LABEL_WIDTH, alignItems: 'center' },
  axis: { height: AXIS_HEIGHT },
  rule: { position: 'absolute', left: 0 },
  marker: { position: 'absolute', width: MARKER_SIZE, height: MARKER_SIZE, borderWidth: 2, borderRadius: RADII.pill },
  legendDot: { width: 8, height: 8, borderRadius: RADII.pill },
});
