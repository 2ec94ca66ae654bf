import { INVOICE_LEXICONS } from '../lexicon/invoice';
import type { InvoiceRole } from '../lexicon/invoice/invoice-lexicon';
import { listKeywordEntries } from '../lexicon/keyword-list';
import { createKeywordMatcher } from '../lexicon/keyword-matcher';
import { RECEIPT_LEXICONS } from '../lexicon/receipt';
import type { KeywordRole } from '../lexicon/receipt/receipt-lexicon';
import { countLetters, maskSpans, type TextSpan } from '../readers/text-span';

export type Role = InvoiceRole | KeywordRole;
export type Keyword = TextSpan & { labels: Role[] };

const MAX_UNKNOWN_TITLE_LETTERS = 5;
const WORD_START_PATTERN = /^\p{Cased_Letter}+/u;
const WORD_END_PATTERN = /\p{Cased_Letter}{1,30}$/u;

const findInvoiceKeywords = createKeywordMatcher(INVOICE_LEXICONS.flatMap(listKeywordEntries));
// Without the tolerance for OCR errors, which would find a keyword of some language in most names.
const findReceiptKeywords = createKeywordMatcher(Object.values(RECEIPT_LEXICONS).flatMap(listKeywordEntries));

/** A keyword such as "*nummer" matches a part of a word, and describes all of it. */
function extendToWord(keyword: Keyword, text: string): Keyword {
  const prefix = WORD_END_PATTERN.exec(text.slice(0, keyword.start))?.[0] ?? '';
  const suffix = WORD_START_PATTERN.exec(text.slice(keyword.end))?.[0] ?? '';
  const hasCase = WORD_START_PATTERN.test(text.slice(keyword.start));
  return hasCase ? { ...keyword, start: keyword.start - prefix.length, end: keyword.end + suffix.length } : keyword;
}

/** Finds the keywords of the invoice and receipt lexicons, from left to right. One of each lexicon may overlap. */
export function findKeywords(text: string): Keyword[] {
  return [...findInvoiceKeywords(text), ...findReceiptKeywords(text)]
    .map((keyword) => extendToWord(keyword, text))
    .sort((first, second) => first.start - second.start);
}

export function filterKeywords(keywords: readonly Keyword[], ...roles: Role[]): Keyword[] {
  return keywords.filter(({ labels }) => labels.some((role) => roles.includes(role)));
}

export function hasKeyword(keywords: readonly Keyword[], ...roles: Role[]): boolean {
  return filterKeywords(keywords, ...roles).length > 0;
}

/** "Invoice A-12 of" is a title, while "Refund policy" and "Corrects invoice A-7 of" are not. */
export function isTitle(text: string, keywords: readonly Keyword[]): boolean {
  const words = text.replace(/\S+/g, (word) => (/\d/.test(word) ? ' '.repeat(word.length) : word));
  const startsWithTitle = filterKeywords(keywords, 'title', 'creditNote').some(({ start }) => start === 0);
  return startsWithTitle && countLettersOutside(words, keywords) <= MAX_UNKNOWN_TITLE_LETTERS;
}

export function countLettersOutside(text: string, spans: readonly TextSpan[]): number {
  return countLetters(maskSpans(text, spans));
}
