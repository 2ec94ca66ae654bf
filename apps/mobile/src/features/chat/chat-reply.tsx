import { type Draft, isReadyDraft } from '@expense-tracker/domain';
import { useQuery } from '@tanstack/react-query';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { type ReactNode, useEffect } from 'react';

import { getErrorMessage } from '../../api/network-error';
import { Button, RetryCard, Row } from '../../ui';
import { useAccount } from '../account/use-account';
import { useBatchDrafts } from '../drafts/draft-queries';
import { useExtractionRetry } from '../drafts/use-extraction-retry';
import { DraftCards } from './draft-cards';
import { PendingReply, ReplyText } from './reply-parts';

export type ChatMessage = { batchId: string; text: string };

type ChatReplyProps = { message: ChatMessage; onEdit: () => void };

function NoAmountReply({ draft: { id, error }, onEdit }: { draft: Draft; onEdit: () => void }): ReactNode {
  const { syncClient } = useAccount();
  // The reply is all there is to see, so the draft must not wait on Home.
  useEffect(
    () => syncClient.enqueueMutations({ type: 'discardDrafts', payload: { draftIds: [id] } }),
    [syncClient, id],
  );
  return (
    <>
      <ReplyText text={error ?? 'How much was it?'} />
      <Row>
        <Button isCompact variant="tonal" icon={PencilLine} label="Edit message" onPress={onEdit} />
      </Row>
    </>
  );
}

function FailedDraftReply({ draft, onRetried }: { draft: Draft; onRetried: () => Promise<unknown> }): ReactNode {
  const retry = useExtractionRetry(draft, onRetried);
  return (
    <RetryCard
      message={draft.error ?? "Couldn't read this message"}
      isRetrying={retry.isPending}
      onRetry={() => retry.mutate({})}
    />
  );
}

function BatchReply({ message, onEdit }: ChatReplyProps): ReactNode {
  const { data, error, isFetching, refetch } = useBatchDrafts(message.batchId);
  const drafts = data?.drafts ?? [];
  const [draft] = drafts;
  if (!draft || draft.status === 'processing') {
    return error ? (
      <RetryCard message={getErrorMessage(error)} isRetrying={isFetching} onRetry={() => void refetch()} />
    ) : (
      <PendingReply />
    );
  }
  if (draft.status !== 'failed') {
    return <DraftCards extractedDrafts={drafts.filter(isReadyDraft)} />;
  }
  return draft.errorCode === 'no_amount' ? (
    <NoAmountReply draft={draft} onEdit={onEdit} />
  ) : (
    <FailedDraftReply draft={draft} onRetried={refetch} />
  );
}

/** Sends `message` and shows the answer. */
export function ChatReply({ message, onEdit }: ChatReplyProps): ReactNode {
  const { api } = useAccount();
  const { batchId, text } = message;
  // A query, because the batch id makes the request idempotent: after a failure it is sent again on reconnection.
  const { isSuccess, error, isFetching, refetch } = useQuery({
    queryKey: ['chatMessage', batchId],
    queryFn: () => api.requestJson<{ batchId: string }>('POST', `/extract?batchId=${batchId}`, { text }),
    staleTime: Infinity,
  });
  if (isSuccess) {
    return <BatchReply message={message} onEdit={onEdit} />;
  }
  return error ? (
    <RetryCard message={getErrorMessage(error)} isRetrying={isFetching} onRetry={() => void refetch()} />
  ) : (
    <PendingReply />
  );
}
