import { File, Paths, UploadType } from 'expo-file-system';

import { expoFileStorage } from './expo-file-storage';

jest.mock('expo-image', () => ({}));

const REQUEST = { url: 'https://api.example.com/export', headers: {}, signal: new AbortController().signal };

async function importFile(filePath) {
  const source = new File(Paths.document, 'source');
  source.write('bytes');
  await expoFileStorage.importFile(source.uri, filePath);
}

describe('expoFileStorage', () => {
  it.each([
    ['March statement.pdf', '/imports/March%20statement.pdf'],
    ['明細.pdf', '/imports/%E6%98%8E%E7%B4%B0.pdf'],
  ])('finds the imported file "%s" at an encoded URI', async (fileName, expectedPath) => {
    await importFile(`imports/${fileName}`);

    expect(await expoFileStorage.findFileUri(`imports/${fileName}`)).toContain(expectedPath);
  });

  it('finds no file in a deleted directory', async () => {
    await importFile('batch-id/receipt.jpg');

    await expoFileStorage.deleteDirectory('batch-id');

    expect(await expoFileStorage.findFileUri('batch-id/receipt.jpg')).toBeNull();
  });

  it('accepts the deletion of a missing directory', async () => {
    await expect(expoFileStorage.deleteDirectory('missing')).resolves.toBeUndefined();
  });

  it('uploads the multipart part "file" in a foreground session', async () => {
    const upload = jest.spyOn(File.prototype, 'upload').mockResolvedValue({ status: 202, body: '{}' });

    await expoFileStorage.uploadFile('batch-id/receipt.jpg', REQUEST, jest.fn());

    expect(upload.mock.lastCall[1]).toMatchObject({
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      sessionType: 'foreground',
    });
  });
});

describe('expoFileStorage.downloadFile', () => {
  it('reports the bytes of a response without a length', async () => {
    jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, destination, { onProgress }) => {
      destination.write('bytes');
      onProgress({ bytesWritten: 5, totalBytes: -1 });
    });
    const onProgress = jest.fn();

    await expoFileStorage.downloadFile('profile-id/archive.zip', REQUEST, onProgress);

    expect(onProgress).toHaveBeenCalledWith(5);
  });

  it('leaves no partial file after an interruption', async () => {
    jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, destination) => {
      destination.write('partial');
      throw new Error('Connection lost');
    });

    await expect(expoFileStorage.downloadFile('profile-id/archive.zip', REQUEST, jest.fn())).rejects.toThrow();

    expect(Paths.cache.list()).toEqual([]);
  });
});
