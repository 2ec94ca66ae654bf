import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Row, SPACING, Text, useColors } from '../../ui';
import type { ChartTarget } from './chart-target';

/** Sits above the plot, where the finger does not cover it. Weighted spacers keep it within `plotWidth`. */
export function ChartTooltip({ target, plotWidth }: { target: ChartTarget; plotWidth: number }): ReactNode {
  const colors = useColors();
  const { area, details } = target;
  const centerX = area.left + area.width / 2;
  return (
    <Row style={styles.track}>
      <View style={{ flexGrow: centerX }} />
      <Column accessible role="tooltip" style={[styles.tooltip, { backgroundColor: colors.text }]}>
        <Text variant="small" color="background" align="center" numberOfLines={2}>
          {details.title}
        </Text>
        <Text variant="label" weight="semibold" color="background" align="center">
          {details.valueText}
        </Text>
      </Column>
      <View style={{ flexGrow: plotWidth - centerX }} />
    </Row>
  );
}

const styles = StyleSheet.create({
  // The fixed height leaves room for the tallest tooltip, which is aligned to its bottom edge.
  track: {
    position: 'absolute',
    top: -124,
    height: 120,
    left: 0,
    right: 0,
    alignItems: 'flex-end',
    pointerEvents: 'none',
  },
  tooltip: { flexShrink: 1, paddingHorizontal: SPACING.gap, paddingVertical: 6, borderRadius: 12 },
});
