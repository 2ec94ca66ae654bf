import { isLowConfidence } from '@expense-tracker/domain';

import { findDates } from '../readers/dates';
import { CONFIDENCE } from '../receipt/selection';
import { toThousandths } from '../receipt/thousandths';
import { type EmbeddedInvoice, parseEmbeddedInvoice } from './embedded-invoice';
import { isPrintedName } from './parties/party-name';
import type { Field, Invoice } from './read-invoice';

/** Tools attach the wrong file, or an outdated one, and the user sees only the page. */
function agreesWithPage({ total, currency }: EmbeddedInvoice, invoice: Invoice): boolean {
  const occurrences = invoice.document.amounts.filter(
    (amount) => amount.thousandths === toThousandths(total) && (amount.currency?.currencies.includes(currency) ?? true),
  );
  const hasOtherTotal =
    toThousandths(invoice.total.value) !== toThousandths(total) && !isLowConfidence(invoice.total.confidence);
  return occurrences.some((amount) => !hasOtherTotal || amount.label !== null);
}

/** A value that the page does not print replaces only a low-confidence reading of the page. */
function mergeField(
  embeddedValue: string | null,
  pageField: Field<string> | null,
  isPrinted: (value: string) => boolean,
): Field<string> | null {
  if (embeddedValue === null) {
    return pageField;
  }
  if (isPrinted(embeddedValue)) {
    return { value: embeddedValue, confidence: CONFIDENCE.confirmed };
  }
  return isLowConfidence(pageField?.confidence ?? 0)
    ? { value: embeddedValue, confidence: CONFIDENCE.likely }
    : pageField;
}

/** Takes the fields of the first e-invoice among `xmlFiles` whose total the page prints. */
export function mergeEmbeddedInvoice(invoice: Invoice, xmlFiles: string[]): Invoice {
  const embedded = xmlFiles.map(parseEmbeddedInvoice).find((other) => other && agreesWithPage(other, invoice));
  if (!embedded) {
    return invoice;
  }
  const { lines } = invoice.document;
  const printedDates = lines
    .flatMap(({ text }) => findDates(text))
    .flatMap(({ date, alternatives }) => [date, ...alternatives]);
  return {
    ...invoice,
    total: { value: embedded.total, confidence: CONFIDENCE.confirmed },
    tax: embedded.tax === null ? invoice.tax : { value: embedded.tax, confidence: CONFIDENCE.confirmed },
    currency: { currency: embedded.currency, confidence: CONFIDENCE.confirmed, isDefaulted: false },
    date: mergeField(embedded.date, invoice.date, (date) => printedDates.includes(date)),
    seller: mergeField(embedded.seller, invoice.seller, (name) => isPrintedName(name, lines)),
    buyer: mergeField(embedded.buyer, invoice.buyer, (name) => isPrintedName(name, lines)),
    isCreditNote: embedded.isCreditNote,
  };
}
