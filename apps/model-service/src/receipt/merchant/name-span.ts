import type { ReceiptKeyword } from '../../lexicon/receipt-keywords';
import { countLetters, maskSpans, type TextSpan } from '../../readers/text-span';
import { type DocumentLine, hasRole } from '../document-line';

export const MIN_NAME_LETTER_COUNT = 2;
// A branch or registration number: "#12", "No. 4", "(04512)".
const TRAILING_NUMBER_PATTERN = /(?:#|\bn[or]\b\.?) ?\d.*$|\(?(?<!\d)\d{3}\P{L}*$/iu;
// The name of a branch in Chinese, Japanese or Korean: "(新宿店)", " 강남점".
const TRAILING_BRANCH_PATTERN = /(?<=\p{L}{2})[ (]+\p{Lo}{2,8}[店점]\)?$/u;
const SHORT_WORD_PATTERN = /^\P{Lo}{1,5}$/u;

export function listLegalForms({ keywords }: DocumentLine): ReceiptKeyword[] {
  return keywords.filter(({ roles }) => roles.includes('legalForm'));
}

/** A short greeting or heading can be part of a name: "Bill's Diner". */
function isFillerKeyword(keyword: ReceiptKeyword, text: string): boolean {
  const isLong = !SHORT_WORD_PATTERN.test(text.slice(keyword.start, keyword.end));
  return hasRole(keyword, 'merchantLabel') || (keyword.isExact && isLong && hasRole(keyword, 'greeting', 'heading'));
}

/** Drops a leading greeting ("Welcome to"), a trailing one, and whatever follows a legal form or starts a contact. */
export function findNameSpan(line: DocumentLine): TextSpan {
  const ownText = maskSpans(line.text, listLegalForms(line));
  const span = { start: 0, end: line.text.length };
  for (const keyword of line.keywords) {
    const isLeading = countLetters(ownText.slice(span.start, keyword.start)) < MIN_NAME_LETTER_COUNT;
    const isFiller = isFillerKeyword(keyword, line.text);
    const startsContact = keyword.isExact && hasRole(keyword, 'taxId');
    if (isFiller && isLeading) {
      span.start = keyword.end;
    } else if (!isLeading && (isFiller || startsContact)) {
      return { ...span, end: Math.min(span.end, keyword.start) };
    } else if (!isLeading && keyword.roles.includes('legalForm')) {
      span.end = keyword.end;
    }
  }
  return span;
}

export function trimDecoration(text: string): string {
  const name = text.replace(TRAILING_NUMBER_PATTERN, '').replace(TRAILING_BRANCH_PATTERN, '').replace(/\s+/g, ' ');
  const closedName = name.includes('(') ? name : name.replaceAll(')', '');
  return closedName.replace(/^[^\p{L}\d("]+|[^\p{L}\p{M}\d)"]+$/gu, '');
}
