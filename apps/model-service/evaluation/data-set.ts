import { createHash } from 'node:crypto';

/** One line of a labels file. Each evaluator narrows it to its own shape. */
export type Label = Record<string, unknown>;

type DataSet = {
  /** The absolute directory of the labels file, which also holds the documents. */
  directory: string;
  /** The name of the labels file, such as "labels.jsonl". */
  fileName: string;
  labels: Label[];
};

export type Evaluator = {
  /** Decides from the first label whether this evaluator measures the data set. */
  acceptsLabel: (label: Label) => boolean;
  /** Measures the data set and prints its report. */
  evaluateDataSet: (dataSet: DataSet) => Promise<void> | void;
};

/** Assigns `name` to one of three buckets, 0 to 2. */
export function getHashBucket(name: string): number {
  return createHash('sha256').update(name).digest().readUInt8(0) % 3;
}

/** A third of each data set, fixed by the hash of `name`. Tune a change without it, to see whether it generalises. */
export function isValidationFile(name: string): boolean {
  return getHashBucket(name) === 0;
}
