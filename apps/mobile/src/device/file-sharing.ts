import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Opens the system's share sheet. The extension of `fileName` determines the media type. */
export type FileSharing = {
  /** Shares `text`, encoded as UTF-8. */
  shareText: (fileName: string, text: string) => Promise<void>;
  /** Shares a copy of a local file, so the caller can delete `sourceUri` afterwards. */
  shareFile: (fileName: string, sourceUri: string) => Promise<void>;
};

/** The receiving app may read a file after the sheet has closed, so it is deleted only by the next share. */
function prepareSharedFile(fileName: string): File {
  const file = new File(Paths.cache, 'shared', fileName);
  if (file.parentDirectory.exists) {
    file.parentDirectory.delete();
  }
  file.parentDirectory.create();
  return file;
}

export const nativeFileSharing: FileSharing = {
  async shareText(fileName, text) {
    const file = prepareSharedFile(fileName);
    file.write(text);
    await shareAsync(file.uri);
  },

  async shareFile(fileName, sourceUri) {
    const file = prepareSharedFile(fileName);
    await new File(sourceUri).copy(file);
    await shareAsync(file.uri);
  },
};
