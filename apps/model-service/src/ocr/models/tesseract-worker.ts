import { copyFile, readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { basename, join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import Tesseract from 'tesseract.js';

import { runInTemporaryDirectory } from './temporary-directory';

/** A worker starts in the last of these, which Latin receipts need. */
const LANGUAGES = ['ara', 'bul', 'ell', 'heb', 'hin', 'jpn', 'kor', 'tha', 'ukr', 'eng'] as const;

export type TesseractLanguage = (typeof LANGUAGES)[number];

export type TesseractWorker = { thread: Tesseract.Worker; language: TesseractLanguage };

const require = createRequire(import.meta.url);

function resolveDataPath(language: TesseractLanguage): string {
  return require.resolve(`@tesseract.js-data/${language}/4.0.0_best_int/${language}.traineddata.gz`);
}

export function startTesseractWorkers(workerCount: number): Promise<TesseractWorker[]> {
  // tesseract.js reads each language from one directory on its first use, and each is installed in its own package.
  return runInTemporaryDirectory(async (languageDirectory) => {
    for (const dataPath of LANGUAGES.map(resolveDataPath)) {
      await copyFile(dataPath, join(languageDirectory, basename(dataPath)));
    }
    return Promise.all(Array.from({ length: workerCount }, () => startWorker(languageDirectory)));
  });
}

async function startWorker(languageDirectory: string): Promise<TesseractWorker> {
  const thread = await Tesseract.createWorker('eng', Tesseract.OEM.LSTM_ONLY, {
    langPath: languageDirectory,
    cacheMethod: 'none',
    // A failed job rejects its promise. Without a handler, tesseract.js would also throw an uncaught exception.
    errorHandler: () => undefined,
  });
  // The first use of each language must occur while `languageDirectory` exists.
  for (const language of LANGUAGES) {
    await initializeLanguage(thread, language);
  }
  return { thread, language: 'eng' };
}

/** Afterwards deletes the language's data file, because the thread's file system is in memory. */
async function initializeLanguage(thread: Tesseract.Worker, language: TesseractLanguage): Promise<void> {
  await thread.reinitialize(language);
  await thread.FS('unlink', [`${language}.traineddata`]);
}

export async function selectLanguage(worker: TesseractWorker, language: TesseractLanguage): Promise<void> {
  if (worker.language === language) {
    return;
  }
  const data = gunzipSync(await readFile(resolveDataPath(language)));
  await worker.thread.FS('writeFile', [`${language}.traineddata`, data]);
  await initializeLanguage(worker.thread, language);
  worker.language = language;
}
