import {
  type DraftFields,
  type ExtractionContext,
  ExtractionError,
  isLowConfidence,
  UNREADABLE_DOCUMENT_MESSAGE,
} from '@expense-tracker/domain';

import type { PdfContent } from '../pdf/read-pdf';
import { buildInvoiceDraft } from './build-invoice-draft';
import { mergeEmbeddedInvoice } from './merge-embedded-invoice';
import { isPrintedName } from './parties/party-name';
import { type Invoice, readInvoice } from './read-invoice';

function isSellerDoubtful(invoice: Invoice | null): boolean {
  return isLowConfidence(invoice?.seller?.confidence ?? 0);
}

/** Takes from OCR only a seller that the text layer lacks, because the text layer spells everything else better. */
function mergeLetterhead(invoice: Invoice, recognized: Invoice | null): Invoice {
  const hasNewSeller =
    recognized?.seller &&
    recognized.seller.confidence >= (invoice.seller?.confidence ?? 0) &&
    !isPrintedName(recognized.seller.value, invoice.document.lines);
  return hasNewSeller ? { ...invoice, seller: recognized.seller, buyer: recognized.buyer } : invoice;
}

/** Throws `ExtractionError` when `content` holds no invoice. */
export async function extractInvoice(
  { pages, xmlFiles, recognizeFirstPage }: PdfContent,
  context: ExtractionContext,
): Promise<DraftFields> {
  const printedInvoice = readInvoice(pages, context);
  let invoice = printedInvoice && mergeEmbeddedInvoice(printedInvoice, xmlFiles);
  // A letterhead, or a whole invoice pasted into an email, is a picture on a page that also has a text layer.
  if (recognizeFirstPage && isSellerDoubtful(invoice)) {
    const recognized = readInvoice(pages.with(0, await recognizeFirstPage()), context);
    invoice = invoice ? mergeLetterhead(invoice, recognized) : recognized;
  }
  if (!invoice) {
    throw new ExtractionError('unreadable', UNREADABLE_DOCUMENT_MESSAGE);
  }
  return buildInvoiceDraft(invoice, context);
}
