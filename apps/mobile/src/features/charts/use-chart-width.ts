import { useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';

import { SPACING } from '../../ui';

/** Measures the view that receives `onLayout`. Until then, it assumes the inside of a full-width card. */
export function useChartWidth(): { width: number; onLayout: (event: LayoutChangeEvent) => void } {
  const cardContentWidth = useWindowDimensions().width - 4 * SPACING.margin;
  const [measuredWidth, setMeasuredWidth] = useState(0);
  return {
    width: measuredWidth > 0 ? measuredWidth : cardContentWidth,
    onLayout: (event) => setMeasuredWidth(event.nativeEvent.layout.width),
  };
}
