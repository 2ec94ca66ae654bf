import type { FileSharing } from '../../src/device/file-sharing';

function downloadFile(fileName: string, uri: string): Promise<void> {
  const link = document.createElement('a');
  link.href = uri;
  link.download = fileName;
  link.click();
  return Promise.resolve();
}

/** Saves a download in place of opening a share sheet. */
export const browserFileSharing: FileSharing = {
  shareText: (fileName, text) => downloadFile(fileName, URL.createObjectURL(new Blob([text]))),
  shareFile: downloadFile,
};
