import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths, UploadType } from 'expo-file-system';

import { deleteCachedFile } from './cached-files';
import type { FileStorage } from './file-storage';

function getFile(filePath: string): File {
  return new File(Paths.document, filePath);
}

function prepareDestination(filePath: string): File {
  const file = getFile(filePath);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const expoFileStorage: FileStorage = {
  async importFile(sourceUri, filePath) {
    await new File(sourceUri).copy(prepareDestination(filePath));
  },

  deleteCachedFile,

  findFileUri(filePath) {
    const file = getFile(filePath);
    return Promise.resolve(file.exists ? file.uri : null);
  },

  uploadFile(filePath, { url, headers, signal }, onProgress) {
    return getFile(filePath).upload(url, {
      httpMethod: 'POST',
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      headers,
      signal,
      // An iOS background session waits for a connection instead of failing, which would hide the retry state.
      sessionType: 'foreground',
      onProgress: ({ bytesSent, totalBytes }) => onProgress(totalBytes > 0 ? bytesSent / totalBytes : 0),
    });
  },

  async downloadFile(filePath, { url, headers, signal }, onProgress) {
    // Android streams into the destination, so an interrupted download would leave a partial file there.
    const temporaryFile = new File(Paths.cache, randomUUID());
    try {
      await File.downloadFileAsync(url, temporaryFile, {
        headers,
        signal,
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
      });
    } catch (error) {
      if (temporaryFile.exists) {
        temporaryFile.delete();
      }
      throw error;
    }
    const file = prepareDestination(filePath);
    await temporaryFile.move(file, { overwrite: true });
    return file.uri;
  },

  deleteDirectory(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    if (directory.exists) {
      directory.delete();
    }
    return Promise.resolve();
  },
};
