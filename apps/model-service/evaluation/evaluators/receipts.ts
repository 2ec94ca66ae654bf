import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { createOcrEngine } from '../../src/ocr/ocr-engine';
import { extractReceipt } from '../../src/receipt/extract-receipt';
import type { Evaluator } from '../data-set';
import { evaluateDocuments } from '../document-report';
import { EVALUATION_CONTEXT } from '../evaluation-context';
import type { DocumentLabel } from '../score-fields';

export const receiptEvaluator: Evaluator = {
  acceptsLabel: ({ file }) => typeof file === 'string' && /\.(?:jpe?g|png|webp)$/i.test(file),

  async evaluateDataSet({ directory, labels }) {
    const engine = await createOcrEngine();
    try {
      await evaluateDocuments(labels as DocumentLabel[], async ({ file }) => {
        const page = await engine.recognizePage(await readFile(path.join(directory, file)), EVALUATION_CONTEXT);
        return extractReceipt(page, EVALUATION_CONTEXT);
      });
    } finally {
      await engine.close();
    }
  },
};
