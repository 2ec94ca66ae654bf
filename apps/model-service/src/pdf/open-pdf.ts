import { fileURLToPath } from 'node:url';
import { MessageChannel, type MessagePort, Worker } from 'node:worker_threads';

import { ExtractionError, MAX_IMAGE_PIXELS, MAX_PDF_PAGES } from '@expense-tracker/domain';
import type { PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { limitMemoryGrowth, MAX_DOCUMENT_MEMORY_BYTES, MAX_PARSING_MEMORY_BYTES } from './limit-memory';
import { getDocument, PDFWorker, VerbosityLevel } from './pdfjs';

export type PdfFile = { bytes: Uint8Array; password?: string };

const DAMAGED_MESSAGE = 'This PDF is damaged. Download or export it again.';

/**
 * Opens a PDF for the duration of `read`. Every failure is an `ExtractionError`.
 *
 * The file is parsed in a thread of its own, so that this thread can stop a decompression bomb, which pdf.js inflates
 * synchronously and without a limit.
 */
export async function withPdfDocument<Result>(
  file: PdfFile,
  read: (document: PDFDocumentProxy) => Promise<Result>,
): Promise<Result> {
  const { port1: port, port2: threadPort } = new MessageChannel();
  const parserThread = new Worker(new URL('parser-thread.js', import.meta.url), {
    execArgv: [],
    workerData: threadPort,
    transferList: [threadPort],
  });
  try {
    const reading = limitMemoryGrowth(loadDocument(file, port), MAX_PARSING_MEMORY_BYTES).then(read);
    return await limitMemoryGrowth(Promise.race([reading, rejectOnCrash(parserThread)]), MAX_DOCUMENT_MEMORY_BYTES);
  } catch (error) {
    throw convertPdfError(error, file);
  } finally {
    await parserThread.terminate();
  }
}

async function loadDocument({ bytes, password }: PdfFile, port: MessagePort): Promise<PDFDocumentProxy> {
  const document = await getDocument({
    worker: PDFWorker.create({ port, verbosity: VerbosityLevel.ERRORS }),
    // A copy, because pdf.js transfers the buffer to its thread.
    data: new Uint8Array(bytes),
    password,
    isEvalSupported: false,
    maxImageSize: MAX_IMAGE_PIXELS,
    verbosity: VerbosityLevel.ERRORS,
    cMapUrl: resolveAssetDirectory('cmaps'),
    standardFontDataUrl: resolveAssetDirectory('standard_fonts'),
    wasmUrl: resolveAssetDirectory('wasm'),
  }).promise;
  if (document.numPages > MAX_PDF_PAGES) {
    const message = `This PDF has ${document.numPages} pages. The limit is ${MAX_PDF_PAGES}.`;
    throw new ExtractionError('limit_exceeded', message);
  }
  return document;
}

/** pdf.js requires a trailing slash on every platform. */
function resolveAssetDirectory(name: string): string {
  return `${fileURLToPath(new URL(name, import.meta.resolve('pdfjs-dist/package.json')))}/`;
}

function rejectOnCrash(thread: Worker): Promise<never> {
  return new Promise((_resolve, reject) => thread.once('error', reject));
}

function convertPdfError(error: unknown, { password }: PdfFile): ExtractionError {
  if (error instanceof ExtractionError) {
    return error;
  }
  if (error instanceof Error && error.name === 'PasswordException') {
    return password
      ? new ExtractionError('wrong_password', "That password doesn't open this PDF")
      : new ExtractionError('password_required', 'This PDF is protected. Enter its password.');
  }
  return new ExtractionError('invalid_file', DAMAGED_MESSAGE, { cause: error });
}
