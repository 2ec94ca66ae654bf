import { INVOICE_LEXICONS } from '../lexicon/invoice';
import type { InvoiceRole } from '../lexicon/invoice/invoice-lexicon';
import { listKeywordEntries } from '../lexicon/keyword-list';
import { createKeywordMatcher } from '../lexicon/keyword-matcher';
import { RECEIPT_LEXICONS } from '../lexicon/receipt';
import type { KeywordRole } from '../lexicon/receipt/receipt-lexicon';
import { countLetters, maskSpans, type TextSpan } from '../readers/text-span';

export type Role = InvoiceRole | KeywordRole;
export type Keyword = TextSpan & { labels: Role[] };

const findInvoiceKeywords = createKeywordMatcher(INVOICE_LEXICONS.flatMap(listKeywordEntries));
// Without the tolerance for OCR errors, which would find a keyword of some language in most names.
const findReceiptKeywords = createKeywordMatcher(Object.values(RECEIPT_LEXICONS).flatMap(listKeywordEntries));

/** Finds the keywords of the invoice and receipt lexicons, from left to right. One of each lexicon may overlap. */
export function findKeywords(text: string): Keyword[] {
  return [...findInvoiceKeywords(text), ...findReceiptKeywords(text)].sort(
    (first, second) => first.start - second.start,
  );
}

export function filterKeywords(keywords: readonly Keyword[], ...roles: Role[]): Keyword[] {
  return keywords.filter(({ labels }) => labels.some((role) => roles.includes(role)));
}

export function hasKeyword(keywords: readonly Keyword[], ...roles: Role[]): boolean {
  return filterKeywords(keywords, ...roles).length > 0;
}

export function countLettersOutside(text: string, spans: readonly TextSpan[]): number {
  return countLetters(maskSpans(text, spans));
}
