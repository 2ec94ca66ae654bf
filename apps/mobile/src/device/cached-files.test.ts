import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { Platform } from 'react-native';

import { deleteCachedFile, deleteCachedFiles } from './cached-files';

jest.mock('expo-image', () => ({ Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() } }));

const temporaryDirectory = new Directory(Paths.document.parentDirectory, 'tmp');
temporaryDirectory.create({ intermediates: true });

function createFile(directory, filePath) {
  const file = new File(directory, filePath);
  file.create({ intermediates: true });
  return file;
}

describe('deleteCachedFiles', () => {
  it.each(['Camera/photo.jpg', 'DocumentPicker/invoice.pdf', 'shared/transactions.csv'])(
    'deletes %s',
    async (filePath) => {
      const file = createFile(Paths.cache, filePath);

      await deleteCachedFiles();

      expect(file.exists).toBe(false);
    },
  );

  it('empties the temporary directory only on iOS', async () => {
    const file = createFile(temporaryDirectory, 'compressed.jpg');

    await deleteCachedFiles();

    expect(file.exists).toBe(Platform.select({ ios: false, android: true }));
  });

  it("keeps the app's fonts", async () => {
    const file = createFile(Paths.cache, 'ExponentAsset-1.ttf');

    await deleteCachedFiles();

    expect(file.exists).toBe(true);
  });

  it('clears the image cache', async () => {
    await deleteCachedFiles();

    expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
  });
});

describe('deleteCachedFile', () => {
  it("deletes a picker's copy", () => {
    const file = createFile(Paths.cache, 'ImagePicker/photo.jpg');

    deleteCachedFile(file.uri);

    expect(file.exists).toBe(false);
  });

  it("deletes the compressor's output", () => {
    const file = createFile(Platform.select({ ios: temporaryDirectory, android: Paths.cache }), 'output.jpg');

    deleteCachedFile(file.uri.replace('file:///', Platform.select({ ios: 'file:///private/', android: 'file:/' })));

    expect(file.exists).toBe(false);
  });

  it('keeps a file outside the cache', () => {
    const file = createFile(Paths.document, 'receipt.jpg');

    deleteCachedFile(file.uri);

    expect(file.exists).toBe(true);
  });
});
