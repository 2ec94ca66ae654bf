import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { decodeGrayImage } from './gray-image';

function createImage(width, height, background = 'white') {
  return sharp({ create: { width, height, channels: 4, background } });
}

/** Returns a small JPEG whose frame header states other dimensions. */
async function createJpegWithDimensions(width, height) {
  const bytes = await createImage(8, 8).jpeg().toBuffer();
  const frameHeaderIndex = bytes.indexOf(Buffer.from([0xff, 0xc0]));
  bytes.writeUInt16BE(height, frameHeaderIndex + 5);
  bytes.writeUInt16BE(width, frameHeaderIndex + 7);
  return bytes;
}

describe('decodeGrayImage', () => {
  it('makes a transparent pixel white', async () => {
    const image = await decodeGrayImage(await createImage(2, 1, '#0000').png().toBuffer());

    expect([...image.pixels]).toEqual([255, 255]);
  });

  it.each([
    [600, 9000, 600, 9000],
    [4000, 8000, 2000, 4000],
  ])('decodes %i by %i pixels as %i by %i', async (width, height, expectedWidth, expectedHeight) => {
    const image = await decodeGrayImage(await createImage(width, height).jpeg().toBuffer());

    expect([image.width, image.height]).toEqual([expectedWidth, expectedHeight]);
  });

  it('rejects an oversized image by its header', async () => {
    await expect(decodeGrayImage(await createJpegWithDimensions(60_000, 60_000))).rejects.toMatchObject({
      code: 'limit_exceeded',
      message: 'This image is larger than 64 megapixels',
    });
  });

  it('rejects a truncated JPEG', async () => {
    const bytes = await createImage(800, 800).jpeg().toBuffer();

    await expect(decodeGrayImage(bytes.subarray(0, bytes.length / 2))).rejects.toMatchObject({ code: 'invalid_file' });
  });

  it.each(['', 'not an image', '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>'])(
    'rejects the content "%s"',
    async (content) => {
      await expect(decodeGrayImage(Buffer.from(content))).rejects.toMatchObject({ code: 'invalid_file' });
    },
  );
});
