import Tesseract from 'tesseract.js';

import type { GrayImage } from '../gray-image';
import { startTesseractWorkers, type TesseractLanguage } from './tesseract-worker';

export type TesseractPool = {
  /** Reads one line of dark text on white. The words are in logical order. */
  recognizeLine(line: GrayImage, language: TesseractLanguage): Promise<Tesseract.Word[]>;
  close(): Promise<void>;
};

type PoolWorker = { worker: Tesseract.Worker; language: TesseractLanguage | null };

/** A worker for each language would take over 1 GB, so a worker changes its language when a line needs another. */
export async function startTesseractPool(workerCount: number): Promise<TesseractPool> {
  const workers = await startTesseractWorkers(workerCount);
  const idleWorkers = workers.map((worker): PoolWorker => ({ worker, language: null }));
  const waitingCallers: ((poolWorker: PoolWorker) => void)[] = [];

  async function acquireWorker(): Promise<PoolWorker> {
    return idleWorkers.pop() ?? new Promise((resolve) => waitingCallers.push(resolve));
  }

  function releaseWorker(poolWorker: PoolWorker): void {
    const resolveCaller = waitingCallers.shift();
    if (resolveCaller) {
      resolveCaller(poolWorker);
    } else {
      idleWorkers.push(poolWorker);
    }
  }

  return {
    async recognizeLine(line, language) {
      const poolWorker = await acquireWorker();
      try {
        await selectLanguage(poolWorker, language);
        const words = await recognizeWords(poolWorker.worker, line, Tesseract.PSM.SINGLE_LINE);
        // Line finding improves accuracy, but it discards some lines as noise.
        return words.length > 0 ? words : await recognizeWords(poolWorker.worker, line, Tesseract.PSM.RAW_LINE);
      } finally {
        releaseWorker(poolWorker);
      }
    },
    async close() {
      await Promise.all(workers.map((worker) => worker.terminate()));
    },
  };
}

async function selectLanguage(poolWorker: PoolWorker, language: TesseractLanguage): Promise<void> {
  if (poolWorker.language !== language) {
    await poolWorker.worker.reinitialize(language);
    poolWorker.language = language;
  }
}

async function recognizeWords(
  worker: Tesseract.Worker,
  line: GrayImage,
  mode: Tesseract.PSM,
): Promise<Tesseract.Word[]> {
  // Without `debug_file`, Tesseract prints diagnostics to stderr.
  await worker.setParameters({ tessedit_pageseg_mode: mode, debug_file: '/dev/null' });
  const { data } = await worker.recognize(encodePortableGraymap(line), {}, { text: false, blocks: true });
  const paragraphs = (data.blocks ?? []).flatMap((block) => block.paragraphs);
  return paragraphs.flatMap(({ lines }) => lines).flatMap(({ words }) => words);
}

function encodePortableGraymap({ pixels, width, height }: GrayImage): Buffer {
  return Buffer.concat([Buffer.from(`P5\n${width} ${height}\n255\n`), pixels]);
}
