import { File, Paths } from 'expo-file-system';

import { expoFileStorage } from './expo-file-storage';

const REQUEST = { url: 'https://api.example.com/export', headers: {}, signal: new AbortController().signal };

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
