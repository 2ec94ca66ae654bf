import { ExtractionError, MAX_IMAGE_PIXELS } from '@expense-tracker/domain';
import sharp from 'sharp';

import type { Box } from '../layout/text-page';

/** One byte for each pixel, row by row. */
export type GrayImage = { pixels: Uint8Array; width: number; height: number };

/** A limit on the area, not on a side, so that a long receipt keeps a legible width. */
const MAX_DECODED_PIXELS = 8_000_000;

const SUPPORTED_FORMATS = ['jpeg', 'png', 'webp'];

const INVALID_IMAGE_MESSAGE = "This image is damaged or isn't a JPEG, PNG or WebP file";
const OVERSIZED_IMAGE_MESSAGE = `This image is larger than ${MAX_IMAGE_PIXELS / 1_000_000} megapixels`;

// Each image is decoded once, so libvips's cache would only hold memory.
sharp.cache(false);

/** Throws `ExtractionError` for a corrupt image, and for an oversized one before any pixel is decoded. */
export async function decodeGrayImage(bytes: Uint8Array): Promise<GrayImage> {
  const metadata = await rejectInvalidImage(() => sharp(bytes, { limitInputPixels: false }).metadata());
  if (!SUPPORTED_FORMATS.includes(metadata.format)) {
    throw new ExtractionError('invalid_file', INVALID_IMAGE_MESSAGE);
  }
  const { width, height } = metadata.autoOrient;
  if (width * height > MAX_IMAGE_PIXELS) {
    throw new ExtractionError('limit_exceeded', OVERSIZED_IMAGE_MESSAGE);
  }
  const scale = Math.min(1, Math.sqrt(MAX_DECODED_PIXELS / (width * height)));
  return rejectInvalidImage(() => decodePixels(bytes, Math.ceil(width * scale), Math.ceil(height * scale)));
}

/** Adds margins of the gray level `value`. */
export function padImage(image: GrayImage, margins: Partial<Box>, value: number): GrayImage {
  const { left = 0, top = 0, right = 0, bottom = 0 } = margins;
  const width = left + image.width + right;
  const height = top + image.height + bottom;
  const pixels = new Uint8Array(width * height).fill(value);
  for (let row = 0; row < image.height; row++) {
    pixels.set(image.pixels.subarray(row * image.width, (row + 1) * image.width), (top + row) * width + left);
  }
  return { pixels, width, height };
}

async function decodePixels(bytes: Uint8Array, width: number, height: number): Promise<GrayImage> {
  const pixels = await sharp(bytes, { autoOrient: true, failOn: 'error' })
    .flatten({ background: 'white' })
    .resize(width, height, { fit: 'fill' })
    .grayscale()
    .raw()
    .toBuffer();
  return { pixels, width, height };
}

async function rejectInvalidImage<Result>(decode: () => Promise<Result>): Promise<Result> {
  try {
    return await decode();
  } catch (error) {
    throw new ExtractionError('invalid_file', INVALID_IMAGE_MESSAGE, { cause: error });
  }
}
