import type { ApiClient } from '../api/api-client';
import type { FileStorage } from '../device/file-storage';
import { type KeyValueStorage, readJson } from '../device/key-value-storage';
import { getFileDirectory, getFilePath, PHOTO_FILE_NAME } from './upload';

const FILE_VARIANTS = {
  photo: { fileName: PHOTO_FILE_NAME, routeSuffix: '' },
  pdf: { fileName: 'Document.pdf', routeSuffix: '' },
  thumbnail: { fileName: 'thumbnail.jpg', routeSuffix: '/thumbnail' },
};

export type FileVariant = keyof typeof FILE_VARIANTS;

/** An attachment on this device, with the transaction or the batch that it was last shown for. */
type Download = { attachmentId: string; transactionId?: string; batchId?: string };

export type DownloadCache = {
  /** Resolves to a local URI. A file is downloaded once, and is then available offline. */
  loadFile: (download: Download, variant: FileVariant) => Promise<string>;
  listDownloads: () => Download[];
  removeDownload: (attachmentId: string) => Promise<void>;
};

type DownloadCacheDependencies = {
  api: ApiClient;
  fileStorage: FileStorage;
  storageId: string;
  storage: KeyValueStorage;
};

export function openDownloadCache({ api, fileStorage, storageId, storage }: DownloadCacheDependencies): DownloadCache {
  return {
    async loadFile(download, variant) {
      const { attachmentId } = download;
      const { fileName, routeSuffix } = FILE_VARIANTS[variant];
      const filePath = getFilePath(storageId, { id: attachmentId, fileName });
      // Recorded first, so that no file exists without a record.
      storage.set(attachmentId, JSON.stringify(download));
      const cachedUri = await fileStorage.findFileUri(filePath);
      return cachedUri ?? api.downloadFile(`/attachments/${attachmentId}${routeSuffix}`, filePath);
    },
    listDownloads: () => storage.getAllKeys().map((attachmentId) => readJson(storage, attachmentId) as Download),
    async removeDownload(attachmentId) {
      await fileStorage.deleteDirectory(getFileDirectory(storageId, attachmentId));
      storage.remove(attachmentId);
    },
  };
}
