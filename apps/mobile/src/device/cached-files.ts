import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { Platform } from 'react-native';

// expo-asset keeps the app's fonts under this name, and they stay in use.
const BUNDLED_ASSET_PREFIX = 'ExponentAsset-';

function emptyDirectory(directory: Directory): void {
  for (const entry of directory.list().filter(({ name }) => !name.startsWith(BUNDLED_ASSET_PREFIX))) {
    try {
      entry.delete();
    } catch (error) {
      // The system protects its own entries. They must not prevent the deletion of the others.
      console.warn(`Cache entry "${entry.name}" was not deleted`, error);
    }
  }
}

/** Deletes cached images and the temporary files of the camera, pickers, recorder, compressor and share sheet. */
export async function deleteCachedFiles(): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  emptyDirectory(Paths.cache);
  if (Platform.OS === 'ios') {
    // NSTemporaryDirectory, to which the compressor writes.
    emptyDirectory(new Directory(Paths.document.parentDirectory, 'tmp'));
  }
}
