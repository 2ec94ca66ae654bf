import { copyFile, mkdtemp, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';

import Tesseract from 'tesseract.js';

const LANGUAGES = ['ara', 'bul', 'ell', 'eng', 'heb', 'hin', 'jpn', 'kor', 'tha', 'ukr'] as const;

export type TesseractLanguage = (typeof LANGUAGES)[number];

const require = createRequire(import.meta.url);

/** Starts threads that hold the data of every language, so that changing the language reads no file. */
export async function startTesseractWorkers(workerCount: number): Promise<Tesseract.Worker[]> {
  // tesseract.js reads all languages from one directory, and each is installed in its own package.
  const languageDirectory = await mkdtemp(join(tmpdir(), 'tessdata-'));
  try {
    for (const language of LANGUAGES) {
      const path = require.resolve(`@tesseract.js-data/${language}/4.0.0_best_int/${language}.traineddata.gz`);
      await copyFile(path, join(languageDirectory, basename(path)));
    }
    return await Promise.all(Array.from({ length: workerCount }, () => startWorker(languageDirectory)));
  } finally {
    await rm(languageDirectory, { recursive: true });
  }
}

async function startWorker(langPath: string): Promise<Tesseract.Worker> {
  const worker = await Tesseract.createWorker('eng', Tesseract.OEM.LSTM_ONLY, {
    langPath,
    cacheMethod: 'none',
    // A failed job rejects its promise. Without a handler, tesseract.js would also throw an uncaught exception.
    errorHandler: () => undefined,
  });
  for (const language of LANGUAGES) {
    await worker.reinitialize(language);
  }
  return worker;
}
