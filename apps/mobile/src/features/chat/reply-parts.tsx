import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Column, FieldError, Skeleton, SPACING, Text } from '../../ui';
import { DRAFT_SOURCES } from '../drafts/draft-sources';

type FailedReplyProps = { message: string; isRetrying: boolean; onRetry: () => void };

const DRAFT_CARD_HEIGHT = 130;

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
      <Skeleton height={DRAFT_CARD_HEIGHT} />
    </>
  );
}

export function FailedReply({ message, isRetrying, onRetry }: FailedReplyProps): ReactNode {
  return (
    <Column gap="small" align="flex-start" style={styles.reply}>
      <Column style={styles.error}>
        <FieldError message={message} />
      </Column>
      <Button isCompact variant="tonal" icon={RefreshCw} label="Retry" isLoading={isRetrying} onPress={onRetry} />
    </Column>
  );
}

const styles = StyleSheet.create({ reply: { paddingHorizontal: SPACING.tight }, error: { alignSelf: 'stretch' } });
