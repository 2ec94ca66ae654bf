import { cropRegion } from './crop-region';
import type { GrayImage } from './gray-image';
import type { PaddleModel } from './paddle-model';
import type { TextRegion } from './text-region';

export type Recognition = { region: TextRegion; text: string; confidence: number };
export type Recognizer = { model: PaddleModel; alphabet: string[] };

const INPUT_HEIGHT = 48;
const MIN_INPUT_WIDTH = 16;
const MAX_INPUT_WIDTH = 2400;
const BLANK_INDEX = 0;

export async function recognizeRegion(
  { model, alphabet }: Recognizer,
  image: GrayImage,
  region: TextRegion,
): Promise<Recognition> {
  const naturalWidth = Math.round((INPUT_HEIGHT * region.width) / region.height / 8) * 8;
  const width = Math.max(MIN_INPUT_WIDTH, Math.min(MAX_INPUT_WIDTH, naturalWidth));
  const { values } = await model.runInference(cropRegion(image, region, width, INPUT_HEIGHT));
  let text = '';
  let probabilitySum = 0;
  let previousIndex = BLANK_INDEX;
  for (let offset = 0; offset < values.length; offset += alphabet.length) {
    const probabilities = values.subarray(offset, offset + alphabet.length);
    const index = findMaximumIndex(probabilities);
    if (index !== BLANK_INDEX && index !== previousIndex) {
      text += alphabet[index] ?? '';
      probabilitySum += probabilities[index] ?? 0;
    }
    previousIndex = index;
  }
  return { region, text: text.normalize('NFKC').trim(), confidence: probabilitySum / Math.max(1, text.length) };
}

function findMaximumIndex(values: Float32Array): number {
  let maximumIndex = 0;
  let maximum = 0;
  for (let index = 0; index < values.length && maximum <= 0.5; index++) {
    const value = values[index] ?? 0;
    if (value > maximum) {
      maximum = value;
      maximumIndex = index;
    }
  }
  return maximumIndex;
}
