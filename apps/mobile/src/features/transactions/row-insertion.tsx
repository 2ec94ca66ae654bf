import { type ReactNode, useEffectEvent, useLayoutEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

type RowInsertionProps = { id: string; createdAt: string; children: ReactNode };

const MAX_NEW_ROW_AGE_MS = 2000;
const INSERTION_DURATION_MS = 300;
const INSERTION_OFFSET = -12;

/**
 * Fades and slides in the row of a transaction that was just created. `withTiming` follows reduced motion. An `entering`
 * animation would not run, because FlashList gives a new row a recycled view.
 */
export function RowInsertion({ id, createdAt, children }: RowInsertionProps): ReactNode {
  const progress = useSharedValue(1);
  const style = useAnimatedStyle(
    () => ({ opacity: progress.get(), transform: [{ translateY: (1 - progress.get()) * INSERTION_OFFSET }] }),
    [progress],
  );

  // Not reactive, because the server replaces createdAt when it confirms the row.
  const animateNewRow = useEffectEvent(() => {
    if (Math.abs(Date.now() - Date.parse(createdAt)) < MAX_NEW_ROW_AGE_MS) {
      progress.set(0);
      progress.set(withTiming(1, { duration: INSERTION_DURATION_MS }));
    }
  });
  useLayoutEffect(() => animateNewRow(), [id]);

  return <Animated.View style={style}>{children}</Animated.View>;
}
