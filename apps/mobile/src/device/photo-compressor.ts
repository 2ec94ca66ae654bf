import { Image } from 'react-native-compressor';

export type Photo = { uri: string; width: number; height: number };

/** Returns the URI of a JPEG that is small enough to upload. */
export type PhotoCompressor = (photo: Photo) => Promise<string>;

// The area is limited rather than the longer side, so that a long receipt keeps a legible width.
const MAX_PHOTO_PIXELS = 5_000_000;
const JPEG_QUALITY = 0.8;

export const compressPhoto: PhotoCompressor = async ({ uri, width, height }) => {
  // The compressor scales the longer side to exactly this length, upwards too.
  const scale = Math.min(1, Math.sqrt(MAX_PHOTO_PIXELS / (width * height)));
  const longerSide = Math.round(Math.max(width, height) * scale);
  return Image.compress(uri, {
    compressionMethod: 'manual',
    maxWidth: longerSide,
    maxHeight: longerSide,
    quality: JPEG_QUALITY,
    output: 'jpg',
  });
};
