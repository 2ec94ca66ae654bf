import { File } from 'expo-file-system';

import { compressAudio } from './audio-compressor';

jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('react-native-compressor', () => ({ Audio: { compress: async () => 'file:///compressed.m4a' } }));

describe('compressAudio', () => {
  it.each([
    ['keeps a small recording', 360_000, 'file:///recording.m4a'],
    ['compresses a large recording', 960_000, 'file:///compressed.m4a'],
  ])('%s', async (_, size, expectedUri) => {
    File.mockImplementation(() => ({ size }));

    expect(await compressAudio('file:///recording.m4a')).toBe(expectedUri);
  });
});
