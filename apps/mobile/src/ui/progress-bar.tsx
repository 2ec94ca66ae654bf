import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { type ColorName, RADII, useColors } from './theme';

type ProgressBarProps = {
  label: string;
  /** From 0 to 1. Other values are clamped. */
  fraction: number;
  color?: ColorName;
};

export function ProgressBar({ label, fraction, color = 'primary' }: ProgressBarProps): ReactNode {
  const colors = useColors();
  const percent = clamp(fraction, 0, 1) * 100;
  const widthStyle = useAnimatedStyle(() => ({ width: withTiming(`${percent}%` as const) }), [percent]);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.track, { backgroundColor: colors.surfaceMuted }]}
    >
      <Animated.View style={[styles.fill, { backgroundColor: colors[color] }, widthStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch', height: 10, borderRadius: RADII.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: RADII.pill },
});
