import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { createOcrEngine } from '../../src/ocr/ocr-engine';
import { extractPdf } from '../../src/pdf/extract-pdf';
import type { Evaluator } from '../data-set';
import { evaluateDocuments } from '../document-report';
import { EVALUATION_CONTEXT } from '../evaluation-context';
import type { DocumentLabel } from '../score-fields';

export const invoiceEvaluator: Evaluator = {
  acceptsLabel: ({ file, expected }) =>
    typeof file === 'string' && /\.pdf$/i.test(file) && expected instanceof Object && 'amount' in expected,

  async evaluateDataSet({ directory, labels }) {
    const engine = await createOcrEngine();
    try {
      await evaluateDocuments(labels as DocumentLabel[], async ({ file }) => {
        const bytes = await readFile(path.join(directory, file));
        const { drafts, documentType } = await extractPdf({ bytes }, EVALUATION_CONTEXT, engine);
        // An invoice that was taken for a statement is wrong in every field.
        return documentType === 'invoice' ? (drafts[0] ?? null) : null;
      });
    } finally {
      await engine.close();
    }
  },
};
