import { randomUUID } from 'expo-crypto';
import { useStore } from 'zustand';

import { useDeviceAdapters } from '../../device/device-adapters';
import type { Photo } from '../../device/photo-compressor';
import { getFilePath, PHOTO_FILE_NAME, type Upload } from '../../sync/upload';
import { useAccount } from '../account/use-account';
import { useBatchUploader } from '../drafts/use-batch-uploader';

type PhotoUploads = {
  /** Queues `photo` for extraction and returns its batch id. */
  scanPhoto: (photo: Photo) => Promise<string>;
  attachPhoto: (transactionId: string, photo: Photo) => Promise<void>;
  /** Attaches this device's copy of a scan, if it has one. */
  attachScannedPhoto: (transactionId: string, batchId: string) => Promise<void>;
};

export function usePhotoUploads(): PhotoUploads {
  const { storageId, uploadQueue } = useAccount();
  const { compressPhoto, fileStorage } = useDeviceAdapters();
  const uploadBatch = useBatchUploader();

  function addAttachment(transactionId: string, uri: string): Promise<void> {
    return uploadQueue.addUpload(
      { kind: 'attachment', id: randomUUID(), fileName: PHOTO_FILE_NAME, transactionId },
      uri,
    );
  }

  return {
    async scanPhoto(photo) {
      const uri = await compressPhoto(photo);
      return uploadBatch({ kind: 'receipt', fileName: PHOTO_FILE_NAME, uri, originalUri: photo.uri });
    },
    async attachPhoto(transactionId, photo) {
      const uri = await compressPhoto(photo);
      await addAttachment(transactionId, uri);
      fileStorage.deleteCachedFile(uri);
      fileStorage.deleteCachedFile(photo.uri);
    },
    async attachScannedPhoto(transactionId, batchId) {
      const uri = await fileStorage.findFileUri(getFilePath(storageId, { id: batchId, fileName: PHOTO_FILE_NAME }));
      if (uri !== null) {
        await addAttachment(transactionId, uri);
      }
    },
  };
}

/** Returns the transaction's photo that the replica does not refer to yet. */
export function usePendingPhoto(transactionId: string): Upload | undefined {
  return useStore(useAccount().uploadQueue.state, ({ uploads }) =>
    uploads.findLast((upload) => upload.kind === 'attachment' && upload.transactionId === transactionId),
  );
}
