import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { Platform } from 'react-native';

// expo-asset keeps the app's fonts under this name, and they stay in use.
const BUNDLED_ASSET_PREFIX = 'ExponentAsset-';

function listCacheDirectories(): Directory[] {
  // On iOS the compressor writes to NSTemporaryDirectory.
  return Platform.OS === 'ios' ? [Paths.cache, new Directory(Paths.document.parentDirectory, 'tmp')] : [Paths.cache];
}

/** The compressor returns "file:/data" on Android, and "file:///private/var" on iOS, where /var links to /private/var. */
function normalizeUri(uri: string): string {
  return uri.replace(/^file:\/+(private\/)?/, 'file:///');
}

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
  listCacheDirectories().forEach(emptyDirectory);
}

export function deleteCachedFile(uri: string): void {
  const file = new File(normalizeUri(uri));
  if (listCacheDirectories().some((directory) => file.uri.startsWith(normalizeUri(directory.uri))) && file.exists) {
    file.delete();
  }
}
