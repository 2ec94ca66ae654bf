import type { ReactNode } from 'react';

import type { BatchUpload } from '../../../sync/upload';
import { useAccount } from '../../account/use-account';
import { FailureView } from './failure-view';

export function UploadFailure({ upload, isRetrying }: { upload: BatchUpload; isRetrying: boolean }): ReactNode {
  const { uploadQueue } = useAccount();
  return (
    <FailureView
      source={upload.kind}
      title="Couldn't upload"
      message={upload.error ?? "It's safe on this phone, and we'll keep trying."}
      retry={{ isPending: isRetrying, onRetry: () => uploadQueue.retryUpload(upload.id) }}
    />
  );
}
