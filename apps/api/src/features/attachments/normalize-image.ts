import { ApiError, MAX_IMAGE_PIXELS } from '@expense-tracker/domain';
import { fileTypeFromBuffer } from 'file-type';
import sharp from 'sharp';

const SUPPORTED_MIME_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
const JPEG_QUALITY = 92;

function throwDamagedImageError(cause: unknown): never {
  throw new ApiError('unsupported_file', "This image is damaged and can't be opened", { cause });
}

export async function isSupportedImage(bytes: Buffer): Promise<boolean> {
  const fileType = await fileTypeFromBuffer(bytes);
  return fileType !== undefined && SUPPORTED_MIME_TYPES.includes(fileType.mime);
}

/** Re-encodes an upload as an upright JPEG without metadata. A phone's EXIF data includes the location. */
export async function normalizeImage(bytes: Buffer): Promise<Buffer> {
  if (!(await isSupportedImage(bytes))) {
    throw new ApiError('unsupported_file', 'Use a JPEG, PNG or WebP image');
  }

  // Reading the header decodes no pixels. The limit is checked here, so that the refusal can name it.
  const image = sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { width, height } = await image.metadata().catch(throwDamagedImageError);
  if (width * height > MAX_IMAGE_PIXELS) {
    throw new ApiError('too_large', `This image is larger than the limit of ${MAX_IMAGE_PIXELS / 1e6} megapixels`);
  }
  return image
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer()
    .catch(throwDamagedImageError);
}
