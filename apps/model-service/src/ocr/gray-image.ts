import { ExtractionError, MAX_IMAGE_PIXELS } from '@expense-tracker/domain';
import sharp, { type Sharp } from 'sharp';

/** One byte for each pixel, row by row. */
export type GrayImage = { pixels: Uint8Array; width: number; height: number };

/** A limit on the area, not on a side, so that a long receipt keeps a legible width. */
const MAX_DECODED_PIXELS = 8_000_000;

const INVALID_IMAGE_MESSAGE = "This image is damaged or isn't a JPEG, PNG or WebP file";
const OVERSIZED_IMAGE_MESSAGE = `This image is larger than ${MAX_IMAGE_PIXELS / 1_000_000} megapixels`;

/** Throws `ExtractionError` for a corrupt image, and for an oversized one before any pixel is decoded. */
export async function decodeGrayImage(bytes: Uint8Array): Promise<GrayImage> {
  const { width, height } = await rejectInvalidImage(async () => {
    const metadata = await sharp(bytes, { limitInputPixels: false }).metadata();
    return metadata.autoOrient;
  });
  if (width * height > MAX_IMAGE_PIXELS) {
    throw new ExtractionError('limit_exceeded', OVERSIZED_IMAGE_MESSAGE);
  }
  const scale = Math.min(1, Math.sqrt(MAX_DECODED_PIXELS / (width * height)));
  return rejectInvalidImage(() =>
    renderGrayImage(
      sharp(bytes, { autoOrient: true, failOn: 'error' }).flatten({ background: 'white' }),
      Math.ceil(width * scale),
      Math.ceil(height * scale),
    ),
  );
}

export function resizeGrayImage(image: GrayImage, width: number, height: number): Promise<GrayImage> {
  const raw = { width: image.width, height: image.height, channels: 1 } as const;
  return renderGrayImage(sharp(image.pixels, { raw }), width, height);
}

async function renderGrayImage(pipeline: Sharp, width: number, height: number): Promise<GrayImage> {
  const pixels = await pipeline.resize(width, height, { fit: 'fill' }).grayscale().raw().toBuffer();
  return { pixels, width, height };
}

async function rejectInvalidImage<Result>(decode: () => Promise<Result>): Promise<Result> {
  try {
    return await decode();
  } catch (error) {
    throw new ExtractionError('invalid_file', INVALID_IMAGE_MESSAGE, { cause: error });
  }
}
