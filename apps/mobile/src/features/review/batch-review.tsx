import type { Draft } from '@expense-tracker/domain';
import { useMutation } from '@tanstack/react-query';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';

import { getErrorMessage } from '../../api/network-error';
import { Button, EmptyState, IconTile, Screen, showToast } from '../../ui';
import { useAccount } from '../account/use-account';
import { isOpenDraft, useBatchDrafts } from '../drafts/draft-queries';
import { DraftForm } from './draft-form';
import { FailureView } from './failure-view';
import { ProgressView } from './progress-view';
import { ReviewHeader } from './review-header';
import { useReviewRoute } from './review-route';

function getFailureAdvice({ errorCode }: Draft): string {
  const advice = errorCode === 'unreadable' ? 'A sharper photo in good light usually helps.' : 'Try again in a moment.';
  return `${advice} We'll keep this one for 24 hours.`;
}

/** Shows the state of a batch that the server has received. */
export function BatchReview(): ReactNode {
  const { api } = useAccount();
  const { batchId, draftId, finishReview } = useReviewRoute();
  const { data, error, isFetching, refetch } = useBatchDrafts(batchId);
  const draft = data?.drafts.filter(isOpenDraft).find(({ id }) => draftId === undefined || id === draftId);
  const retry = useMutation({
    mutationFn: () => api.requestJson('POST', `/extract/retry?batchId=${encodeURIComponent(batchId)}`),
    onSuccess: () => refetch(),
    onError: (retryError) => showToast('error', getErrorMessage(retryError)),
  });

  if (draft?.fields) {
    return <DraftForm key={draft.id} draft={draft} fields={draft.fields} />;
  }
  if (draft?.error) {
    return (
      <FailureView
        draft={draft}
        title={draft.error}
        message={getFailureAdvice(draft)}
        isRetrying={retry.isPending}
        onRetry={() => retry.mutate()}
      />
    );
  }
  if (error) {
    return (
      <Screen
        header={<ReviewHeader />}
        footer={<Button label="Retry" isLoading={isFetching} onPress={() => void refetch()} />}
      >
        <EmptyState
          illustration={<IconTile icon={CloudOff} size={72} />}
          title="Couldn't load this draft"
          message={getErrorMessage(error)}
        />
      </Screen>
    );
  }
  if (data && !draft) {
    return (
      <Screen header={<ReviewHeader />} footer={<Button label="Done" onPress={finishReview} />}>
        <EmptyState
          illustration={<IconTile icon={CheckCheck} size={72} />}
          title="Already reviewed"
          message="This draft was saved or discarded."
        />
      </Screen>
    );
  }
  return <ProgressView message="Reading your receipt…" attachmentId={draft?.attachmentId} />;
}
