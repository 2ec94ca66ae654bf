import { BYTES_PER_MEGABYTE, ExtractionError } from '@expense-tracker/domain';

/** Enough to decode a colour page scanned at 600 dpi. */
export const MAX_DOCUMENT_MEMORY_BYTES = 768 * BYTES_PER_MEGABYTE;
/** For one step that decodes no image. Enough for a complete Chinese font. */
export const MAX_PARSING_MEMORY_BYTES = 160 * BYTES_PER_MEGABYTE;

const POLL_INTERVAL_MS = 25;

export function createExcessiveContentError(): ExtractionError {
  const message = 'This PDF unpacks to more data than can be read. Print it to a new PDF and try that.';
  return new ExtractionError('limit_exceeded', message);
}

/** Rejects once the process has grown by `maxBytes` while `task` runs. The caller must then stop the task's thread. */
export async function limitMemoryGrowth<Result>(task: Promise<Result>, maxBytes: number): Promise<Result> {
  const maxResidentBytes = process.memoryUsage.rss() + maxBytes;
  let timer: NodeJS.Timeout | undefined;
  const limitExceeded = new Promise<never>((_resolve, reject) => {
    timer = setInterval(() => {
      if (process.memoryUsage.rss() > maxResidentBytes) {
        reject(createExcessiveContentError());
      }
    }, POLL_INTERVAL_MS).unref();
  });
  try {
    return await Promise.race([task, limitExceeded]);
  } finally {
    clearInterval(timer);
  }
}
