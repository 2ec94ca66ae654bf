// One thread of the recognizer. It is JavaScript, because a thread cannot load TypeScript on Node 20.
import { workerData as modelPath } from 'node:worker_threads';

import { InferenceSession, Tensor } from 'onnxruntime-node';
import workerpool from 'workerpool';

const session = await InferenceSession.create(modelPath, { intraOpNumThreads: 1, enableMemPattern: false });

workerpool.worker({
  async runInference({ values, dimensions }) {
    const { probabilities, indexes } = await session.run({ x: new Tensor(values, dimensions) });
    // The input buffer goes back to the caller, because this thread collects garbage too seldom to free it.
    return new workerpool.Transfer({ probabilities: probabilities.data, indexes: indexes.data }, [values.buffer]);
  },
});
