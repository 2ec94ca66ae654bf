import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import workerpool, { type Pool } from 'workerpool';

import type { GrayImage } from '../gray-image';
import { CANDIDATE_COUNT } from './adapt-recognizer';
import { createInputTensor } from './input-tensor';
import { runInTemporaryDirectory } from './temporary-directory';

/** `text` is one character, or empty for the blank symbol of connectionist temporal classification (CTC). */
export type Candidate = { text: string; probability: number };

export type Recognizer = {
  /** Returns the candidates of each time step, from left to right. */
  runInference(line: GrayImage): Promise<Candidate[][]>;
  close(): Promise<void>;
};

type ThreadOutput = { probabilities: Float32Array; indexes: BigInt64Array };

/** One line is too little work to divide among threads, so each thread has its own session and reads whole lines. */
export async function loadRecognizer(
  modelBytes: Uint8Array,
  dictionary: string,
  threadCount: number,
): Promise<Recognizer> {
  const alphabet = ['', ...dictionary.split('\n'), ' '];
  const pool = await startThreads(modelBytes, threadCount);

  return {
    async runInference(line) {
      const input = createInputTensor(line);
      const output = (await pool.exec('runInference', [input], { transfer: [input.values.buffer] })) as ThreadOutput;
      const candidates = Array.from(output.probabilities, (probability, index) => ({
        text: alphabet[Number(output.indexes[index])] ?? '',
        probability,
      }));
      return Array.from({ length: candidates.length / CANDIDATE_COUNT }, (_, step) =>
        candidates.slice(step * CANDIDATE_COUNT, (step + 1) * CANDIDATE_COUNT),
      );
    },
    async close() {
      await pool.terminate();
    },
  };
}

/** The threads load the model from a file, because each would keep a copy of bytes that were passed to it. */
function startThreads(modelBytes: Uint8Array, threadCount: number): Promise<Pool> {
  return runInTemporaryDirectory(async (directory) => {
    const modelPath = join(directory, 'recognizer.onnx');
    await writeFile(modelPath, modelBytes);
    const pool = workerpool.pool(fileURLToPath(new URL('recognizer-thread.js', import.meta.url)), {
      workerType: 'thread',
      maxWorkers: threadCount,
      workerThreadOpts: { workerData: modelPath, execArgv: [] },
    });
    await Promise.all(Array.from({ length: threadCount }, async () => pool.proxy()));
    return pool;
  });
}
