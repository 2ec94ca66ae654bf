import { availableParallelism } from 'node:os';

import type { ExtractionContext } from '@expense-tracker/domain';

import type { TextPage } from '../layout/text-page';
import { buildTextPage } from './build-text-page';
import { detectTextRegions } from './detection/detect-text';
import { decodeGrayImage } from './gray-image';
import { loadPaddleModels } from './models/paddle-models';
import { createRegionReader } from './recognition/recognize-region';
import { recognizeText } from './recognition/recognize-text';

/** Weak evidence of the script. An `ExtractionContext` is assignable to it. */
export type OcrHints = Pick<ExtractionContext, 'locale'>;

export type OcrEngine = {
  /** Returns a page without lines when the image has no text. Throws `ExtractionError` for an invalid image. */
  recognizePage(bytes: Uint8Array, hints: OcrHints): Promise<TextPage>;
  close(): Promise<void>;
};

/** Each thread holds its own copy of a model. */
const MAX_THREAD_COUNT = 4;

export async function createOcrEngine(): Promise<OcrEngine> {
  const { detector, recognizer } = await loadPaddleModels(Math.min(MAX_THREAD_COUNT, availableParallelism()));

  return {
    async recognizePage(bytes) {
      const image = await decodeGrayImage(bytes);
      const regions = await detectTextRegions(detector, image);
      return buildTextPage(await recognizeText(createRegionReader(recognizer, image), regions), image);
    },
    async close() {
      await Promise.all([detector.close(), recognizer.close()]);
    },
  };
}
