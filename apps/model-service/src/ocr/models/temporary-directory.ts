import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Calls `action` with a new directory, and deletes the directory afterwards. */
export async function runInTemporaryDirectory<Result>(action: (directory: string) => Promise<Result>): Promise<Result> {
  const directory = await mkdtemp(join(tmpdir(), 'ocr-models-'));
  try {
    return await action(directory);
  } finally {
    await rm(directory, { recursive: true });
  }
}
