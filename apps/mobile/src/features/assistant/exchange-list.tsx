import { FlashList, type FlashListRef } from '@shopify/flash-list';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { getErrorMessage } from '../../api/network-error';
import { Banner, Button, Card, Chip, ChipGroup, Column, RADII, Skeleton, SPACING, UserBubble } from '../../ui';
import { QuestionList } from './question-list';
import { ReplyCard } from './reply-card';
import type { Exchange } from './use-thread';

type AskProps = { canAsk: boolean; onAsk: (question: string) => void };

export function ReplySkeleton({ label }: { label: string }): ReactNode {
  return (
    <Card accessible role="progressbar" aria-label={label}>
      <Skeleton height={36} width="50%" borderRadius={RADII.control} />
      <Skeleton height={14} />
      <Skeleton height={14} width="70%" />
    </Card>
  );
}

function ExchangeOutcome({ exchange, canAsk, onAsk }: AskProps & { exchange: Exchange }): ReactNode {
  const { question, reply, error } = exchange;
  if (error) {
    return (
      <Card>
        <Banner icon={CircleAlert} tone="danger" message={getErrorMessage(error)} />
        <Button
          isCompact
          variant="secondary"
          icon={RefreshCw}
          label="Retry"
          isDisabled={!canAsk}
          onPress={() => onAsk(question)}
        />
      </Card>
    );
  }
  if (!reply) {
    return <ReplySkeleton label="Working out the answer" />;
  }
  return (
    <Column gap="small">
      <ReplyCard reply={reply} />
      {canAsk && reply.kind === 'answer' && (
        <ChipGroup>
          {reply.suggestions.map((suggestion) => (
            <Chip key={suggestion} label={suggestion} onPress={() => onAsk(suggestion)} />
          ))}
        </ChipGroup>
      )}
      {canAsk && reply.kind !== 'answer' && <QuestionList questions={reply.suggestions} onAsk={onAsk} />}
    </Column>
  );
}

export function ExchangeList({ exchanges, canAsk, onAsk }: AskProps & { exchanges: Exchange[] }): ReactNode {
  const listRef = useRef<FlashListRef<Exchange>>(null);
  const [isLaidOut, setIsLaidOut] = useState(false);
  // The largest height so far, so that the keyboard's animation does not render the list on each frame.
  const [viewportHeight, setViewportHeight] = useState(0);
  const lastIndex = exchanges.length - 1;
  const [initialIndex] = useState(lastIndex);

  // The last exchange fills the viewport, so its question can scroll to the top and stay there when the reply arrives.
  useEffect(() => {
    if (isLaidOut) {
      void listRef.current?.scrollToIndex({ index: lastIndex, animated: true });
    }
  }, [isLaidOut, lastIndex, viewportHeight]);

  return (
    <FlashList
      ref={listRef}
      data={exchanges}
      keyExtractor={({ id }) => id}
      initialScrollIndex={initialIndex}
      onLayout={({ nativeEvent: { layout } }) => setViewportHeight(Math.max(viewportHeight, layout.height))}
      onLoad={() => setIsLaidOut(true)}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      renderItem={({ item, index }) => (
        <Column gap="gap" style={[styles.exchange, index === lastIndex && { minHeight: viewportHeight }]}>
          <UserBubble text={item.question} />
          {/* The key resets an expanded chart when the list reuses the cell. */}
          <ExchangeOutcome key={item.id} exchange={item} canAsk={canAsk && index === lastIndex} onAsk={onAsk} />
        </Column>
      )}
    />
  );
}

const styles = StyleSheet.create({ exchange: { paddingHorizontal: SPACING.margin, paddingBottom: SPACING.margin } });
