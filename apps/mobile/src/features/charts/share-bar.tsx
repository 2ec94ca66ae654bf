import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES, useColors } from '../../ui';
import type { BarSegment } from './bar-layout';
import { InteractivePlot } from './interactive-plot';
import { layoutShares, SHARE_GAP } from './share-layout';
import { useChartWidth } from './use-chart-width';

const TOUCH_HEIGHT = SIZES.touchTarget;
const BAR_HEIGHT = 16;

/** One horizontal bar, divided in proportion to the positive values of `segments`. Pass at most about ten. */
export function ShareBar({ summary, segments }: { summary: string; segments: readonly BarSegment[] }): ReactNode {
  const colors = useColors();
  const { width, onLayout } = useChartWidth();
  const shares = layoutShares(segments, { width, height: TOUCH_HEIGHT });
  return (
    <View onLayout={onLayout} style={styles.plot}>
      <InteractivePlot summary={summary} width={width} height={TOUCH_HEIGHT} targets={shares}>
        {shares.length === 0 && <View style={[styles.segment, { width, backgroundColor: colors.surfaceMuted }]} />}
        {shares.map(({ area, color }, index) => (
          <View
            key={index}
            style={[styles.segment, { left: area.left, width: area.width - SHARE_GAP, backgroundColor: color }]}
          />
        ))}
      </InteractivePlot>
    </View>
  );
}

const styles = StyleSheet.create({
  // The touch target extends into the gaps above and below the bar.
  plot: { marginVertical: -6 },
  segment: { position: 'absolute', top: (TOUCH_HEIGHT - BAR_HEIGHT) / 2, height: BAR_HEIGHT, borderRadius: 5 },
});
