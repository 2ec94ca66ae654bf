/** `id` is the batch id of a receipt, and the attachment id of a photo for an existing transaction. */
export type UploadRequest = { id: string; fileName: string } & (
  { kind: 'receipt' } | { kind: 'attachment'; transactionId: string }
);

export type Upload = UploadRequest & {
  createdAt: string;
  /** An uploaded receipt stays listed, with its file, until its draft is saved or discarded. */
  status: 'pending' | 'uploaded' | 'rejected';
  /** The reason for the status `rejected`, written for the user. */
  error?: string;
};

export const PHOTO_FILE_NAME = 'receipt.jpg';

export function getUploadRoute(upload: UploadRequest): string {
  switch (upload.kind) {
    case 'receipt':
      return `/extract?batchId=${upload.id}`;
    case 'attachment':
      return `/attachments/${upload.id}?transactionId=${upload.transactionId}`;
  }
}

/** Each upload and each downloaded attachment has its own directory inside that of its profile. */
export function getFileDirectory(profileId: string, id: string): string {
  return `${profileId}/${id}`;
}

export function getFilePath(profileId: string, { id, fileName }: Pick<UploadRequest, 'id' | 'fileName'>): string {
  return `${getFileDirectory(profileId, id)}/${fileName}`;
}
