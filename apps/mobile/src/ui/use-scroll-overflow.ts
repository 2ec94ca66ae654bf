import { useRef, useState } from 'react';
import type { ScrollViewProps } from 'react-native';

type ScrollMetrics = { offset: number; viewportHeight: number; contentHeight: number };
type ScrollOverflow = {
  hasContentAbove: boolean;
  hasContentBelow: boolean;
  scrollViewProps: Pick<ScrollViewProps, 'onContentSizeChange' | 'onLayout' | 'onScroll'>;
};

// Sizes are rounded to pixels, so content that fits can seem to overflow by a fraction of a point.
const OVERFLOW_TOLERANCE = 1;

/** Reports at which edges a vertical scroll view clips its content. Spread `scrollViewProps` into the view. */
export function useScrollOverflow(): ScrollOverflow {
  const metricsRef = useRef<ScrollMetrics>({ offset: 0, viewportHeight: Infinity, contentHeight: 0 });
  const [hasContentAbove, setHasContentAbove] = useState(false);
  const [hasContentBelow, setHasContentBelow] = useState(false);

  function updateMetrics(changes: Partial<ScrollMetrics>): void {
    metricsRef.current = { ...metricsRef.current, ...changes };
    const { offset, viewportHeight, contentHeight } = metricsRef.current;
    setHasContentAbove(offset > OVERFLOW_TOLERANCE);
    setHasContentBelow(contentHeight - viewportHeight - offset > OVERFLOW_TOLERANCE);
  }

  return {
    hasContentAbove,
    hasContentBelow,
    scrollViewProps: {
      onContentSizeChange: (_width, contentHeight) => updateMetrics({ contentHeight }),
      onLayout: ({ nativeEvent }) => updateMetrics({ viewportHeight: nativeEvent.layout.height }),
      // The offset is negative while iOS bounces at the top.
      onScroll: ({ nativeEvent }) => updateMetrics({ offset: Math.max(nativeEvent.contentOffset.y, 0) }),
    },
  };
}
