import { availableParallelism } from 'node:os';

import type { ExtractionContext } from '@expense-tracker/domain';

import type { TextPage } from '../layout/text-page';
import { buildTextPage } from './build-text-page';
import { detectTextRegions } from './detection/detect-text';
import { decodeGrayImage } from './gray-image';
import { loadPaddleModels } from './models/paddle-models';
import { startTesseractPool } from './models/tesseract';
import { createRegionReader } from './recognition/recognize-region';
import { recognizeText } from './recognition/recognize-text';
import { completeRecognitions } from './scripts/complete-recognitions';
import { createTokenReader } from './scripts/tesseract-tokens';

/** Weak evidence of the script. An `ExtractionContext` is assignable to it. */
export type OcrHints = Pick<ExtractionContext, 'locale'>;

export type OcrEngine = {
  /** Returns a page without lines when the image has no text. Throws `ExtractionError` for an invalid image. */
  recognizePage(bytes: Uint8Array, hints: OcrHints): Promise<TextPage>;
  close(): Promise<void>;
};

// Memory sets these limits, because each thread holds its own copy of the models.
const MAX_PADDLE_THREAD_COUNT = 4;
const MAX_TESSERACT_THREAD_COUNT = 2;

export async function createOcrEngine(): Promise<OcrEngine> {
  const [{ detector, recognizer }, tesseract] = await Promise.all([
    loadPaddleModels(Math.min(MAX_PADDLE_THREAD_COUNT, availableParallelism())),
    startTesseractPool(Math.min(MAX_TESSERACT_THREAD_COUNT, availableParallelism())),
  ]);

  return {
    async recognizePage(bytes, { locale }) {
      const image = await decodeGrayImage(bytes);
      const regions = await detectTextRegions(detector, image);
      const recognitions = await recognizeText(createRegionReader(recognizer, image), regions);
      return buildTextPage(
        await completeRecognitions(createTokenReader(tesseract, image, recognitions), recognitions, locale),
        image,
      );
    },
    async close() {
      await Promise.all([detector.close(), recognizer.close(), tesseract.close()]);
    },
  };
}
