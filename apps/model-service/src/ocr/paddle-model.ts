import { InferenceSession, Tensor } from 'onnxruntime-node';

import type { GrayImage } from './gray-image';

export type ModelOutput = { values: Float32Array; dimensions: readonly number[] };
export type PaddleModel = { runInference(image: GrayImage): Promise<ModelOutput>; release(): Promise<void> };

export async function loadPaddleModel(path: string, threadCount: number): Promise<PaddleModel> {
  const session = await InferenceSession.create(path, {
    intraOpNumThreads: threadCount,
    logSeverityLevel: 3,
    extra: { session: { intra_op: { allow_spinning: '0' } } },
  });
  return {
    async runInference(image) {
      const [output] = Object.values(await session.run({ x: createInputTensor(image) }));
      if (!(output?.data instanceof Float32Array)) {
        throw new TypeError(`the first output of ${path} must be a float32 tensor`);
      }
      return { values: output.data, dimensions: output.dims };
    },
    release: () => session.release(),
  };
}

function createInputTensor({ pixels, width, height }: GrayImage): Tensor {
  const values = new Float32Array(3 * pixels.length);
  for (let index = 0; index < pixels.length; index++) {
    values[index] = (pixels[index] ?? 0) / 127.5 - 1;
  }
  values.copyWithin(pixels.length, 0, pixels.length).copyWithin(2 * pixels.length, 0, pixels.length);
  return new Tensor('float32', values, [1, 3, height, width]);
}
