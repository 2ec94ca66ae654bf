import { noop } from 'es-toolkit';
import { memo, type ReactNode, useEffect, useMemo, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { applyOpacity, playSelectionHaptic, useColors } from '../../ui';
import { openTransactionList } from '../history/transaction-list-route';
import { PointMarker } from './chart-marks';
import { type ChartTarget, findNearestTarget } from './chart-target';
import { ChartTooltip } from './chart-tooltip';

type InteractivePlotProps = {
  /** Describes the whole chart to screen readers, which then reach each point as a button. */
  summary: string;
  width: number;
  height: number;
  targets: readonly ChartTarget[];
  /** The drawing. It receives no touches. */
  children: ReactNode;
};

type TargetButtonsProps = { targets: readonly ChartTarget[]; pressedColor: string };

const LONG_PRESS_DURATION_MS = 250;
const HIGHLIGHT_OPACITY = 0.08;

const TargetButtons = memo(function TargetButtons({ targets, pressedColor }: TargetButtonsProps): ReactNode {
  return targets.map(({ area, details }, index) => (
    <Pressable
      key={index}
      role="button"
      aria-label={`${details.title}: ${details.valueText}`}
      onPress={() => {
        playSelectionHaptic();
        openTransactionList(details.filter, details.title);
      }}
      // With an `onLongPress` handler, releasing a long press does not call `onPress`.
      onLongPress={noop}
      delayLongPress={LONG_PRESS_DURATION_MS}
      style={({ pressed }) => [styles.target, area, pressed && { backgroundColor: pressedColor }]}
    />
  ));
});

/**
 * Handles a chart's touches: a tap opens the point's transactions, a long press shows the value under the finger, and
 * any other drag scrolls the screen. The handlers of react-native-gifted-charts do not fit: its pointer takes every touch
 * and refuses to release it, starts a long press only once the finger moves, and disables taps on bars.
 */
export function InteractivePlot({ summary, width, height, targets, children }: InteractivePlotProps): ReactNode {
  const highlightColor = applyOpacity(useColors().text, HIGHLIGHT_OPACITY);
  const [activeTarget, setActiveTarget] = useState<ChartTarget>();
  const inspectGesture = useMemo(
    () =>
      Gesture.Pan()
        .activateAfterLongPress(LONG_PRESS_DURATION_MS)
        .runOnJS(true)
        .onStart((position) => setActiveTarget(findNearestTarget(targets, position)))
        .onUpdate((position) => setActiveTarget(findNearestTarget(targets, position)))
        .onFinalize(() => setActiveTarget(undefined)),
    [targets],
  );

  useEffect(() => {
    if (activeTarget) {
      playSelectionHaptic();
    }
  }, [activeTarget]);

  return (
    <GestureDetector gesture={inspectGesture} touchAction="pan-y">
      <View collapsable={false} style={{ height }}>
        <View accessible role="img" aria-label={summary} style={StyleSheet.absoluteFill} />
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.drawing]}>
          {children}
          {activeTarget?.marker ? (
            <PointMarker {...activeTarget.marker} />
          ) : (
            activeTarget && <View style={[styles.target, activeTarget.area, { backgroundColor: highlightColor }]} />
          )}
        </View>
        <TargetButtons targets={targets} pressedColor={highlightColor} />
        {activeTarget && <ChartTooltip target={activeTarget} plotWidth={width} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  drawing: { pointerEvents: 'none' },
  target: { position: 'absolute', borderRadius: 6 },
});
