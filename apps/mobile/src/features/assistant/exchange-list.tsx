import { type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button, Column, SPACING } from '../../ui';
import { type AskProps, ExchangeView } from './exchange-view';
import type { Exchange } from './use-thread';

// Paged instead of virtualised: a virtual list estimates the heights above its last item, and answers vary too much.
const PAGE_SIZE = 8;

/** Keeps the latest question at the top of the viewport, so that even a tall answer shows its figure. */
export function ExchangeList({ exchanges, canAsk, onAsk }: AskProps & { exchanges: Exchange[] }): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const exchangeCountAtLastTouch = useRef(0);
  const [hiddenCount, setHiddenCount] = useState(Math.max(exchanges.length - PAGE_SIZE, 0));
  const [earlierHeight, setEarlierHeight] = useState(0);
  // The largest height so far, so that the keyboard's animation does not render the list on each frame.
  const [viewportHeight, setViewportHeight] = useState(0);
  const latestExchange = exchanges.at(-1);

  useEffect(() => {
    if (exchangeCountAtLastTouch.current !== exchanges.length) {
      scrollViewRef.current?.scrollTo({ y: earlierHeight, animated: false });
    }
  }, [earlierHeight, viewportHeight, exchanges.length]);

  /** Stops following the latest question while the user reads earlier ones. It leaves the touch to the children. */
  function recordTouch(): boolean {
    exchangeCountAtLastTouch.current = exchanges.length;
    return false;
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      onLayout={({ nativeEvent: { layout } }) => setViewportHeight(Math.max(viewportHeight, layout.height))}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
    >
      <Column
        onLayout={({ nativeEvent: { layout } }) => setEarlierHeight(layout.height)}
        onStartShouldSetResponderCapture={recordTouch}
      >
        {hiddenCount > 0 && (
          <Button
            variant="plain"
            label="Show earlier questions"
            onPress={() => setHiddenCount(Math.max(hiddenCount - PAGE_SIZE, 0))}
          />
        )}
        {exchanges.slice(hiddenCount, -1).map((exchange) => (
          <Column key={exchange.id} style={styles.exchange}>
            <ExchangeView exchange={exchange} canAsk={false} onAsk={onAsk} />
          </Column>
        ))}
      </Column>
      {latestExchange && (
        <Column style={[styles.exchange, { minHeight: viewportHeight }]}>
          <ExchangeView key={latestExchange.id} exchange={latestExchange} canAsk={canAsk} onAsk={onAsk} />
        </Column>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ exchange: { paddingHorizontal: SPACING.margin, paddingBottom: SPACING.margin } });
