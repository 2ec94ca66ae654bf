import type { Transaction } from '@expense-tracker/domain';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';

import type { Upload } from '../../sync/upload';
import { Banner } from '../../ui';
import { useAccount } from '../account/use-account';
import { PdfCard } from '../attachments/pdf-card';
import { StoredPhotoCard } from '../attachments/photo-card';
import { usePendingPhoto } from '../attachments/use-photo-uploads';
import { RejectionCard } from '../rejections/rejection-card';

function PendingPhoto({ upload: { id, status, error } }: { upload: Upload }): ReactNode {
  const { uploadQueue } = useAccount();
  return (
    <>
      {status === 'pending' && <Banner tone="neutral" icon={CloudUpload} message="This photo is waiting to upload." />}
      {status === 'rejected' && (
        <RejectionCard
          title="This photo couldn't be uploaded"
          reason={error}
          action={{ label: 'Retry', onPress: () => uploadQueue.retryUpload(id) }}
          onDiscard={() => void uploadQueue.removeUpload(id)}
        />
      )}
      <StoredPhotoCard reference={{ uploadId: id }} />
    </>
  );
}

export function DetailAttachment({ transaction }: { transaction: Transaction }): ReactNode {
  const { id, attachmentId, documentType } = transaction;
  const pendingPhoto = usePendingPhoto(id);
  if (pendingPhoto) {
    return <PendingPhoto upload={pendingPhoto} />;
  }
  if (attachmentId === null) {
    return null;
  }
  const reference = { attachmentId, transactionId: id };
  if (documentType === 'receipt') {
    return <StoredPhotoCard reference={reference} />;
  }
  return <PdfCard reference={reference} title={documentType === 'statement' ? 'Statement' : 'Invoice'} />;
}
