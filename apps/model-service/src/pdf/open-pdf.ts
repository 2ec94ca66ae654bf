import { fileURLToPath } from 'node:url';
import { MessageChannel, type MessagePort, Worker } from 'node:worker_threads';

import { BYTES_PER_MEGABYTE, ExtractionError, MAX_IMAGE_PIXELS, MAX_PDF_PAGES } from '@expense-tracker/domain';
import { getDocument, type PDFDocumentProxy, PDFWorker, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';

export type PdfFile = { bytes: Uint8Array; password?: string };

const MAX_MEMORY_GROWTH_BYTES = 768 * BYTES_PER_MEGABYTE;
const MEMORY_POLL_INTERVAL_MS = 25;

const DAMAGED_MESSAGE = 'This PDF is damaged. Download or export it again.';
const EXCESSIVE_MEMORY_MESSAGE = 'This PDF unpacks to more data than can be read. Print it to a new PDF and try that.';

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
    return await Promise.race([loadDocument(file, port).then(read), rejectOnThreadFailure(parserThread)]);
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

/** Rejects when `thread` crashes or when the process has grown by more than MAX_MEMORY_GROWTH_BYTES. */
function rejectOnThreadFailure(thread: Worker): Promise<never> {
  const maxResidentBytes = process.memoryUsage.rss() + MAX_MEMORY_GROWTH_BYTES;
  return new Promise((_resolve, reject) => {
    const timer = setInterval(() => {
      if (process.memoryUsage.rss() > maxResidentBytes) {
        reject(new ExtractionError('limit_exceeded', EXCESSIVE_MEMORY_MESSAGE));
      }
    }, MEMORY_POLL_INTERVAL_MS);
    thread.once('error', reject);
    thread.once('exit', () => clearInterval(timer));
  });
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
