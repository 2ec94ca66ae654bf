import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Column, Row, SIZES, Skeleton, SPACING, Text } from '../../ui';
import { DRAFT_SOURCES } from '../drafts/draft-sources';

export function ReplyText({ text }: { text: string }): ReactNode {
  return (
    <Text variant="secondary" color="textSecondary" aria-live="polite" style={styles.reply}>
      {text}
    </Text>
  );
}

export function PendingReply(): ReactNode {
  return (
    <>
      <ReplyText text={DRAFT_SOURCES.chat.progressMessage} />
      <Card>
        <Row gap="gap">
          <Skeleton width={40} height={40} borderRadius={13} />
          <Column isFlexible gap="small">
            <Skeleton width="60%" height={14} />
            <Skeleton width="40%" height={10} />
          </Column>
          <Skeleton width={64} height={14} />
        </Row>
        <Skeleton height={SIZES.touchTarget} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ reply: { paddingHorizontal: SPACING.tight } });
