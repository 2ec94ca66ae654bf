import { type Href, router, useLocalSearchParams } from 'expo-router';

import { navigateBack } from '../../ui';

type ReviewOptions = {
  /** Selects one draft of a batch that has several. */
  draftId?: string;
  /** Further scans, reviewed one after another. */
  nextBatchIds?: string[];
};

type ReviewRoute = { batchId: string; draftId: string | undefined; remainingCount: number; finishReview: () => void };

export function getReviewHref(batchId: string, { draftId, nextBatchIds = [] }: ReviewOptions = {}): Href {
  return { pathname: '/review/[batchId]', params: { batchId, draftId, next: nextBatchIds.join(',') } };
}

export function useReviewRoute(): ReviewRoute {
  const { batchId, draftId, next } = useLocalSearchParams<{ batchId: string; draftId?: string; next?: string }>();
  const remainingBatchIds = next ? next.split(',') : [];

  function finishReview(): void {
    const [nextBatchId, ...nextBatchIds] = remainingBatchIds;
    if (nextBatchId === undefined) {
      navigateBack();
    } else {
      router.replace(getReviewHref(nextBatchId, { nextBatchIds }));
    }
  }

  return { batchId, draftId, remainingCount: remainingBatchIds.length, finishReview };
}
