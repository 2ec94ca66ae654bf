import type { ExtractionContext, ExtractionResult, FileInput } from '@expense-tracker/domain';

import { extractInvoice } from '../invoice/extract-invoice';
import type { OcrEngine } from '../ocr/ocr-engine';
import { extractStatement } from '../statement/extract-statement';
import { readPdf } from './read-pdf';

/** Reads a PDF as a statement or, if it is none, as an invoice. Throws `ExtractionError` when it is neither. */
export async function extractPdf(
  { bytes, options = {} }: Omit<FileInput, 'kind'>,
  context: ExtractionContext,
  ocrEngine: OcrEngine,
): Promise<ExtractionResult> {
  const content = await readPdf({ bytes, password: options.password }, ocrEngine, context);
  const thumbnailBase64 = content.thumbnail.toString('base64');
  const statement = extractStatement(content.pages, context, options);
  if (statement) {
    return { ...statement, thumbnailBase64 };
  }
  return { drafts: [await extractInvoice(content, context)], documentType: 'invoice', thumbnailBase64 };
}
