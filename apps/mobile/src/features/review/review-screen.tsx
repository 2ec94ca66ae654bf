import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '../account/use-account';
import { BatchReview } from './batch-review';
import { FailureView } from './failure-view';
import { ProgressView } from './progress-view';
import { useReviewRoute } from './review-route';

/** Follows a batch from its upload, through extraction, to the form. */
export function ReviewScreen(): ReactNode {
  const { batchId } = useReviewRoute();
  const { uploadQueue } = useAccount();
  const { uploads, transfer, error } = useStore(uploadQueue.state);
  const upload = uploads.find(({ id }) => id === batchId);

  if (!upload || upload.status === 'uploaded') {
    return <BatchReview key={batchId} />;
  }
  if (upload.status === 'rejected' || error !== null) {
    return (
      <FailureView
        title="Couldn't upload"
        message={upload.error ?? "It's safe on this phone, and we'll keep trying."}
        isRetrying={transfer?.uploadId === batchId}
        onRetry={() => uploadQueue.retryUpload(batchId)}
      />
    );
  }
  return <ProgressView message="Uploading…" uploadProgress={transfer?.uploadId === batchId ? transfer.progress : 0} />;
}
