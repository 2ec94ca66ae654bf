import { InferenceSession, Tensor } from 'onnxruntime-node';

import type { GrayImage } from '../gray-image';
import { createInputTensor } from './input-tensor';

export type ImageModel = { runInference(image: GrayImage): Promise<Float32Array>; close(): Promise<void> };

/** Loads a model with one float32 output. It runs on the calling thread, helped by `threadCount - 1` others. */
export async function loadImageModel(modelBytes: Uint8Array, threadCount: number): Promise<ImageModel> {
  const session = await InferenceSession.create(modelBytes, {
    intraOpNumThreads: threadCount,
    // Memory patterns are planned for each input shape, and every image has another.
    enableMemPattern: false,
    // A spinning thread would take CPU time from the recognizer's threads.
    extra: { session: { intra_op: { allow_spinning: '0' } } },
  });
  return {
    async runInference(image) {
      const { values, dimensions } = createInputTensor(image);
      const [output] = Object.values(await session.run({ x: new Tensor(values, dimensions) }));
      return output?.data as Float32Array;
    },
    close: () => session.release(),
  };
}
