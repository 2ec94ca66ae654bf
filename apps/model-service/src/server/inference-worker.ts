// The entry point of each child process of the inference pool.
import type { ExtractionRequest, ExtractionResult } from '@expense-tracker/domain';

import { createOcrEngine } from '../ocr/ocr-engine';
import { extractDrafts } from './extract-drafts';
import { registerTasks } from './register-tasks';

export type InferenceTasks = typeof tasks;

const ocrEngine = await createOcrEngine();

const tasks = {
  extractDrafts({ input, context }: ExtractionRequest): Promise<ExtractionResult> {
    const decodedInput = input.kind === 'text' ? input : { ...input, bytes: Buffer.from(input.base64, 'base64') };
    return extractDrafts(decodedInput, context, ocrEngine);
  },
};

registerTasks(tasks);
