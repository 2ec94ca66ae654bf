import { type ReactNode, useEffect } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { RADII, useColors } from './theme';

type SkeletonProps = { height: number; width?: DimensionValue; borderRadius?: number };

const PULSE_DURATION_MS = 800;

/** A pulsing placeholder in the shape of content that is loading. */
export function Skeleton({ height, width, borderRadius = RADII.card }: SkeletonProps): ReactNode {
  const colors = useColors();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  return <Animated.View style={{ height, width, borderRadius, opacity, backgroundColor: colors.surfaceMuted }} />;
}
