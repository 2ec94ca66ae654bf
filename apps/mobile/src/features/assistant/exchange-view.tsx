import type { ReactNode } from 'react';

import { getErrorMessage } from '../../api/network-error';
import { Card, Chip, ChipGroup, Column, RADII, RetryCard, Skeleton, UserBubble } from '../../ui';
import { QuestionList } from './question-list';
import { ReplyCard } from './reply-card';
import type { Exchange } from './use-thread';

export type AskProps = { canAsk: boolean; onAsk: (question: string) => void };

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
    return <RetryCard message={getErrorMessage(error)} isDisabled={!canAsk} onRetry={() => onAsk(question)} />;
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

export function ExchangeView(props: AskProps & { exchange: Exchange }): ReactNode {
  return (
    <Column gap="gap">
      <UserBubble text={props.exchange.question} />
      <ExchangeOutcome {...props} />
    </Column>
  );
}
