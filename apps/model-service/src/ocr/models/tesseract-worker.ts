import { copyFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { basename, join } from 'node:path';

import Tesseract from 'tesseract.js';

import { runInTemporaryDirectory } from './temporary-directory';

const LANGUAGES = ['ara', 'bul', 'ell', 'eng', 'heb', 'hin', 'jpn', 'kor', 'tha', 'ukr'] as const;

export type TesseractLanguage = (typeof LANGUAGES)[number];

const require = createRequire(import.meta.url);

/** Starts threads that hold the data of every language, so that changing the language reads no file. */
export function startTesseractWorkers(workerCount: number): Promise<Tesseract.Worker[]> {
  // tesseract.js reads all languages from one directory, and each is installed in its own package.
  return runInTemporaryDirectory(async (languageDirectory) => {
    for (const language of LANGUAGES) {
      const path = require.resolve(`@tesseract.js-data/${language}/4.0.0_best_int/${language}.traineddata.gz`);
      await copyFile(path, join(languageDirectory, basename(path)));
    }
    return Promise.all(Array.from({ length: workerCount }, () => startWorker(languageDirectory)));
  });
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
