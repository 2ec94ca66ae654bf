import type { Draft } from '@expense-tracker/domain';

import { tryWrite } from '../../../ui';
import { useAccount } from '../../account/use-account';
import { useDraftActions } from '../../drafts/use-draft-actions';
import { useReviewRoute } from '../review-route';

/** Returns a function that discards the failed batch, then navigates. Without `draft`, the upload itself failed. */
export function useBatchDiscard(draft: Draft | undefined): (navigate: () => void) => void {
  const { uploadQueue } = useAccount();
  const { discardDrafts } = useDraftActions();
  const { batchId } = useReviewRoute();
  return (navigate) =>
    tryWrite(() => {
      if (draft) {
        discardDrafts([draft]);
      }
      void uploadQueue.removeUpload(batchId);
      navigate();
    });
}
