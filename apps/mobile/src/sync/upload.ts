import type { DraftSource } from '@expense-tracker/domain';

type BatchUploadKind = Exclude<DraftSource, 'chat'>;

/** `id` is the batch id of a file to extract, and the attachment id of a photo for an existing transaction. */
export type UploadRequest = { id: string; fileName: string } & (
  { kind: BatchUploadKind } | { kind: 'attachment'; transactionId: string }
);

export type Upload = UploadRequest & {
  createdAt: string;
  /** An uploaded batch stays listed until each of its drafts is saved or discarded. */
  status: 'pending' | 'uploaded' | 'rejected';
  /** The reason for the status `rejected`, written for the user. */
  error?: string;
};

export type BatchUpload = Extract<Upload, { kind: BatchUploadKind }>;

export const PHOTO_FILE_NAME = 'receipt.jpg';

export function isBatchUpload(upload: Upload): upload is BatchUpload {
  return upload.kind !== 'attachment';
}

export function getUploadRoute(upload: UploadRequest): string {
  switch (upload.kind) {
    case 'receipt':
    case 'pdf':
      return `/extract?batchId=${upload.id}`;
    case 'csv':
      return `/import-csv?batchId=${upload.id}`;
    case 'voice':
      return `/transcribe?batchId=${upload.id}`;
    case 'attachment':
      return `/attachments/${upload.id}?transactionId=${upload.transactionId}`;
  }
}

/** Each upload and each downloaded attachment has its own directory inside that of its profile. */
export function getFileDirectory(storageId: string, id: string): string {
  return `${storageId}/${id}`;
}

export function getFilePath(storageId: string, { id, fileName }: Pick<UploadRequest, 'id' | 'fileName'>): string {
  return `${getFileDirectory(storageId, id)}/${fileName}`;
}
