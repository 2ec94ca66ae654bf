import {
  type DraftFields,
  type ExtractionContext,
  ExtractionError,
  isLowConfidence,
  UNREADABLE_DOCUMENT_MESSAGE,
} from '@expense-tracker/domain';

import type { TextPage } from '../layout/text-page';
import type { PdfContent } from '../pdf/read-pdf';
import { buildInvoiceDraft } from './build-invoice-draft';
import { readCellRows } from './invoice-cells';
import { mergeEmbeddedInvoice } from './merge-embedded-invoice';
import { isPrintedName } from './parties/party-name';
import { selectParties } from './parties/select-parties';
import { type Invoice, readInvoice } from './read-invoice';

function hasLowSellerConfidence(invoice: Invoice | null): boolean {
  return isLowConfidence(invoice?.seller?.confidence ?? 0);
}

/** Takes from OCR only a seller that the text layer lacks, because the text layer spells everything else better. */
function mergeLetterhead(invoice: Invoice, recognizedPage: TextPage): Invoice {
  const { seller, buyer } = selectParties(readCellRows(recognizedPage, 0).flat());
  const hasNewSeller =
    seller &&
    seller.confidence >= (invoice.seller?.confidence ?? 0) &&
    !isPrintedName(seller.value, invoice.document.lines);
  return hasNewSeller ? { ...invoice, seller, buyer } : invoice;
}

/** Throws `ExtractionError` when `content` holds no invoice. */
export async function extractInvoice(
  { pages, xmlFiles, recognizeFirstPage }: PdfContent,
  context: ExtractionContext,
): Promise<DraftFields> {
  const printedInvoice = readInvoice(pages, context);
  let invoice = printedInvoice && mergeEmbeddedInvoice(printedInvoice, xmlFiles);
  // A letterhead, or a whole invoice pasted into an email, is a picture on a page that also has a text layer.
  if (recognizeFirstPage && hasLowSellerConfidence(invoice)) {
    const firstPage = await recognizeFirstPage();
    invoice = invoice ? mergeLetterhead(invoice, firstPage) : readInvoice([firstPage], context);
  }
  if (!invoice) {
    throw new ExtractionError('unreadable', UNREADABLE_DOCUMENT_MESSAGE);
  }
  return buildInvoiceDraft(invoice, context);
}
