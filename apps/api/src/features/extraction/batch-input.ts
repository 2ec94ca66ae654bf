import { randomUUID } from 'node:crypto';

import {
  ApiError,
  BYTES_PER_MEGABYTE,
  type DraftSource,
  MAX_AUDIO_BYTES,
  MAX_CSV_BYTES,
  MAX_IMAGE_BYTES,
  MAX_PDF_BYTES,
  messageSchema,
  type Transcription,
} from '@expense-tracker/domain';
import type { FastifyRequest } from 'fastify';

import { createFileTooLargeError, readUploadedFile, type UploadedFile } from '../../http/uploaded-file';
import type { NewAttachment } from '../attachments/attachment-service';
import { isSupportedImage, normalizeImage } from '../attachments/normalize-image';

/** The validated content of a request. Exactly one of `message`, `attachment` and `temporaryFile` is set. */
export type BatchInput = {
  source: DraftSource;
  fileName?: string;
  message?: Transcription;
  attachment?: NewAttachment;
  /** A recording or a CSV file, which is kept only until it has been read. */
  temporaryFile?: Uint8Array;
};

const MAX_FILE_NAME_LENGTH = 255;
const PDF_HEADER = '%PDF-';
// PDF readers accept other bytes before the header, and some billing systems write them.
const MAX_PDF_HEADER_OFFSET = 1024;
// NUL and unpaired surrogates, which PostgreSQL rejects.
const UNSTORABLE_CHARACTERS = /[\0\p{Surrogate}]/gu;

const DOCUMENT_TOO_LARGE_MESSAGE =
  `This file is larger than the limit of ${MAX_PDF_BYTES / BYTES_PER_MEGABYTE} MB for a PDF ` +
  `or ${MAX_IMAGE_BYTES / BYTES_PER_MEGABYTE} MB for an image`;

function sanitizeText(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '');
}

function getFileName({ fileName }: UploadedFile): string {
  return sanitizeText(fileName.slice(0, MAX_FILE_NAME_LENGTH));
}

/** The content decides between a PDF and an image. The file name affects only the error message. */
async function readDocument(request: FastifyRequest): Promise<BatchInput> {
  const file = await readUploadedFile(request, MAX_IMAGE_BYTES, new ApiError('too_large', DOCUMENT_TOO_LARGE_MESSAGE));
  if (await isSupportedImage(file.bytes)) {
    const bytes = await normalizeImage(file.bytes);
    return { source: 'receipt', attachment: { id: randomUUID(), kind: 'image', documentType: 'receipt', bytes } };
  }
  if (!file.bytes.subarray(0, MAX_PDF_HEADER_OFFSET).includes(PDF_HEADER)) {
    const message = /\.pdf$/i.test(file.fileName)
      ? "This file is named like a PDF but isn't one"
      : 'Use a PDF, or a JPEG, PNG or WebP image';
    throw new ApiError('unsupported_file', message);
  }
  if (file.bytes.length > MAX_PDF_BYTES) {
    throw createFileTooLargeError(MAX_PDF_BYTES);
  }
  const attachment: NewAttachment = { id: randomUUID(), kind: 'pdf', documentType: null, bytes: file.bytes };
  return { source: 'pdf', fileName: getFileName(file), attachment };
}

async function readMessage({ body }: FastifyRequest): Promise<BatchInput> {
  const { text, source } = await messageSchema.validate(body);
  return { source, message: { text: sanitizeText(text), amountConfidence: 1 } };
}

export function readDocumentOrMessage(request: FastifyRequest): Promise<BatchInput> {
  return request.isMultipart() ? readDocument(request) : readMessage(request);
}

export async function readRecording(request: FastifyRequest): Promise<BatchInput> {
  const file = await readUploadedFile(request, MAX_AUDIO_BYTES);
  return { source: 'voice', temporaryFile: file.bytes };
}

export async function readCsvFile(request: FastifyRequest): Promise<BatchInput> {
  const file = await readUploadedFile(request, MAX_CSV_BYTES);
  return { source: 'csv', fileName: getFileName(file), temporaryFile: file.bytes };
}
