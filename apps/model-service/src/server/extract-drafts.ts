import type { ExtractionContext, ExtractionResult, FileInput } from '@expense-tracker/domain';

import { extractCsv } from '../csv/extract-csv';
import type { OcrEngine } from '../ocr/ocr-engine';
import { extractPdf } from '../pdf/extract-pdf';
import { extractReceipt } from '../receipt/extract-receipt';

/** Passes `input` to the extractor of its kind. */
export async function extractDrafts(
  input: FileInput,
  context: ExtractionContext,
  ocrEngine: OcrEngine,
): Promise<ExtractionResult> {
  switch (input.kind) {
    case 'csv':
      return extractCsv(input.bytes, context, input.options);
    case 'image': {
      const page = await ocrEngine.recognizePage(input.bytes, context);
      return { drafts: [extractReceipt(page, context)], documentType: 'receipt' };
    }
    case 'pdf':
      return extractPdf(input, context, ocrEngine);
  }
}
