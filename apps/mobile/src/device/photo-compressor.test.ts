import { Image } from 'react-native-compressor';

import { compressPhoto } from './photo-compressor';

jest.mock('react-native-compressor', () => ({ Image: { compress: jest.fn() } }));

describe('compressPhoto', () => {
  it.each([
    ['reduces a 12-megapixel photo', 3000, 4000, 2582],
    ['leaves a 1:5 receipt 1,000 pixels wide', 2000, 10_000, 5000],
    ['does not enlarge a small photo', 600, 800, 800],
  ])('%s', async (_, width, height, expectedLongerSide) => {
    await compressPhoto({ uri: 'file:///photo.jpg', width, height });

    expect(Image.compress.mock.lastCall[1]).toMatchObject({
      maxWidth: expectedLongerSide,
      maxHeight: expectedLongerSide,
    });
  });
});
