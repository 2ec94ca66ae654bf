import type { Draft, DraftSource } from '@expense-tracker/domain';
import { router } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';

import { Button } from '../../../ui';
import { useReviewRoute } from '../review-route';
import { useBatchDiscard } from './use-batch-discard';

export type Retry = { isPending: boolean; onRetry: () => void };

/** `retry` is null when the same input would fail again. */
type FailureActionsProps = { source: DraftSource; draft: Draft | undefined; retry: Retry | null };

/** The screens on which the user can start again. Opening one discards the failed batch. */
const RESTART_LINKS: Record<DraftSource, { label: string; path: string }[]> = {
  receipt: [],
  pdf: [{ label: 'Choose another file', path: '/import' }],
  csv: [{ label: 'Choose another file', path: '/import?kind=csv' }],
  voice: [
    { label: 'Record again', path: '/voice' },
    { label: 'Type instead', path: '/chat' },
  ],
  chat: [{ label: 'Type it again', path: '/chat' }],
};

export function FailureActions({ source, draft, retry }: FailureActionsProps): ReactNode {
  const { batchId, remainingCount, finishReview } = useReviewRoute();
  const discardBatch = useBatchDiscard(draft);
  // Manual entry carries the document along. A PDF can come only from the server's draft.
  const canEnterManually = source === 'receipt' || (source === 'pdf' && draft !== undefined);

  function openManualEntry(): void {
    const params = { batchId, source, draftId: draft?.id, attachmentId: draft?.attachmentId };
    if (remainingCount === 0) {
      router.replace({ pathname: '/entry', params });
    } else {
      // The next scan goes under the form, so that closing the form continues the review.
      finishReview();
      router.push({ pathname: '/entry', params });
    }
  }

  return (
    <>
      {retry && <Button icon={RefreshCw} label="Retry" isLoading={retry.isPending} onPress={retry.onRetry} />}
      {RESTART_LINKS[source].map(({ label, path }, index) => (
        <Button
          key={path}
          variant={index === 0 && !retry ? 'primary' : 'secondary'}
          label={label}
          onPress={() => discardBatch(() => router.replace(path))}
        />
      ))}
      {canEnterManually && <Button variant="secondary" label="Enter manually" onPress={openManualEntry} />}
    </>
  );
}
