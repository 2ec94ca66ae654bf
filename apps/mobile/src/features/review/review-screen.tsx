import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { isBatchUpload } from '../../sync/upload';
import { useAccount } from '../account/use-account';
import { BatchReview } from './batch-review';
import { UploadFailure } from './failure/upload-failure';
import { ProgressView } from './progress-view';
import { useReviewRoute } from './review-route';

/** Follows a batch from its upload, through extraction, to the form or the list of rows. */
export function ReviewScreen(): ReactNode {
  const { batchId } = useReviewRoute();
  const { uploads, transfer, error } = useStore(useAccount().uploadQueue.state);
  const upload = uploads.filter(isBatchUpload).find(({ id }) => id === batchId);
  const isTransferring = transfer?.uploadId === batchId;

  if (!upload || upload.status === 'uploaded') {
    return <BatchReview key={batchId} uploadSource={upload?.kind} />;
  }
  if (upload.status === 'rejected' || error !== null) {
    return <UploadFailure upload={upload} isRetrying={isTransferring} />;
  }
  return <ProgressView source={upload.kind} uploadProgress={isTransferring ? transfer.progress : 0} />;
}
