import Tesseract from 'tesseract.js';

import type { GrayImage } from '../gray-image';
import {
  selectLanguage,
  startTesseractWorkers,
  type TesseractLanguage,
  type TesseractWorker,
} from './tesseract-worker';

export type TesseractPool = {
  /** Reads one line of dark text on white. The words are in logical order. */
  recognizeLine(line: GrayImage, language: TesseractLanguage): Promise<Tesseract.Word[]>;
  close(): Promise<void>;
};

/** A worker for each language would take over 1 GB, so a worker changes its language when a line needs another. */
export async function startTesseractPool(workerCount: number): Promise<TesseractPool> {
  const workers = await startTesseractWorkers(workerCount);
  const idleWorkers = [...workers];
  const waitingCallers: ((worker: TesseractWorker) => void)[] = [];

  async function acquireWorker(): Promise<TesseractWorker> {
    return idleWorkers.pop() ?? new Promise((resolve) => waitingCallers.push(resolve));
  }

  function releaseWorker(worker: TesseractWorker): void {
    const resolveCaller = waitingCallers.shift();
    if (resolveCaller) {
      resolveCaller(worker);
    } else {
      idleWorkers.push(worker);
    }
  }

  return {
    async recognizeLine(line, language) {
      const worker = await acquireWorker();
      try {
        await selectLanguage(worker, language);
        const words = await recognizeWords(worker.thread, line, Tesseract.PSM.SINGLE_LINE);
        // Line finding improves accuracy, but it discards some lines as noise.
        return words.length > 0 ? words : await recognizeWords(worker.thread, line, Tesseract.PSM.RAW_LINE);
      } finally {
        releaseWorker(worker);
      }
    },
    async close() {
      await Promise.all(workers.map(({ thread }) => thread.terminate()));
    },
  };
}

async function recognizeWords(
  thread: Tesseract.Worker,
  line: GrayImage,
  mode: Tesseract.PSM,
): Promise<Tesseract.Word[]> {
  // Without `debug_file`, Tesseract prints diagnostics to stderr.
  await thread.setParameters({ tessedit_pageseg_mode: mode, debug_file: '/dev/null' });
  const { data } = await thread.recognize(encodePortableGraymap(line), {}, { text: false, blocks: true });
  const paragraphs = (data.blocks ?? []).flatMap((block) => block.paragraphs);
  return paragraphs.flatMap(({ lines }) => lines).flatMap(({ words }) => words);
}

function encodePortableGraymap({ pixels, width, height }: GrayImage): Buffer {
  return Buffer.concat([Buffer.from(`P5\n${width} ${height}\n255\n`), pixels]);
}
