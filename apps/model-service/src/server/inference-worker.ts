// Runs in each child process of the OCR pool.
import type { ExtractionRequest, ExtractionResult, TextInput } from '@expense-tracker/domain';

import { createOcrEngine } from '../ocr/ocr-engine';
import { extractDrafts } from './extract-drafts';
import { registerTasks } from './register-tasks';

export type InferenceTasks = typeof tasks;
type FileRequest = Pick<ExtractionRequest, 'context'> & { input: Exclude<ExtractionRequest['input'], TextInput> };

const ocrEngine = await createOcrEngine();

const tasks = {
  extractDrafts({ input, context }: FileRequest): Promise<ExtractionResult> {
    return extractDrafts({ ...input, bytes: Buffer.from(input.base64, 'base64') }, context, ocrEngine);
  },
};

registerTasks(tasks);
