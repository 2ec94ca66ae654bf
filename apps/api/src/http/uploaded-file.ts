import { ApiError, BYTES_PER_MEGABYTE } from '@expense-tracker/domain';
import type { FastifyRequest } from 'fastify';

export type UploadedFile = { fileName: string; bytes: Buffer };

// Allowance for the boundaries and part headers around the file.
const MULTIPART_OVERHEAD_BYTES = 4096;

export function createFileTooLargeError(maxBytes: number): ApiError {
  return new ApiError('too_large', `This file is larger than the limit of ${maxBytes / BYTES_PER_MEGABYTE} MB`);
}

/** Reads the file of a multipart request. A declared length past `maxBytes` is refused before the body is read. */
export async function readUploadedFile(
  request: FastifyRequest,
  maxBytes: number,
  tooLargeError = createFileTooLargeError(maxBytes),
): Promise<UploadedFile> {
  if (Number(request.headers['content-length']) > maxBytes + MULTIPART_OVERHEAD_BYTES) {
    throw tooLargeError;
  }
  const part = await request.file({ limits: { fileSize: maxBytes, files: 1 }, throwFileSizeLimit: false });
  if (!part) {
    throw new ApiError('invalid_request', 'The request must have a multipart part named "file"');
  }
  const bytes = await part.toBuffer();
  if (part.file.truncated) {
    throw tooLargeError;
  }
  if (bytes.length === 0) {
    throw new ApiError('unsupported_file', 'This file is empty');
  }
  return { fileName: part.filename, bytes };
}
