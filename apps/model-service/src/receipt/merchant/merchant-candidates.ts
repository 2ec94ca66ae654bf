import { findBusinessWords } from '../../category/category-words';
import type { TextSegment } from '../../layout/text-page';
import type { ReceiptKeyword } from '../../lexicon/receipt-keywords';
import { countLetters, maskSpans, type TextSpan } from '../../readers/text-span';
import { type DocumentLine, getSegments, getTextHeight, hasRole, readLine } from '../document-line';

/** The part of a line, or of two consecutive lines, that can be a merchant's name. */
export type MerchantCandidate = {
  name: string;
  line: DocumentLine;
  span: TextSpan;
  segments: TextSegment[];
  hasLegalForm: boolean;
};

const MAX_LINE_LENGTH = 120;
const HEADER_LINE_COUNT = 6;
/** In text heights. */
const MIN_GAP_RATIO = 2;
// A branch or registration number: "#12", "No. 4", "(04512)".
const TRAILING_NUMBER_PATTERN = /(?:#|\bn[or]\b\.?) ?\d.*$|\(?(?<!\d)\d{3}\P{L}*$/iu;
// Much of Europe puts the trade name in quotation marks beside the legal form: UAB "Sodas".
const QUOTED_NAME_PATTERN = /["«„“]([^"«»„“”]{3,40})["»“”]/;
const SHORT_WORD_PATTERN = /^\P{Lo}{1,5}$/u;
const MIN_LETTER_COUNT = 2;
const MIN_LOGO_HEIGHT_RATIO = 1.35;
const MAX_LOGO_LINE_LENGTH = 8;

function listLegalForms({ keywords }: DocumentLine): TextSpan[] {
  return keywords.filter(({ roles }) => roles.includes('legalForm'));
}

/** A short greeting or heading can be part of a name: "Bill's Diner". */
function isFillerKeyword(keyword: ReceiptKeyword, text: string): boolean {
  const isLong = !SHORT_WORD_PATTERN.test(text.slice(keyword.start, keyword.end));
  return hasRole(keyword, 'merchantLabel') || (keyword.isExact && isLong && hasRole(keyword, 'greeting', 'heading'));
}

/** Drops a leading greeting ("Welcome to"), a trailing one, and whatever follows a legal form or starts a contact. */
function findNameSpan(line: DocumentLine): TextSpan {
  const ownText = maskSpans(line.text, listLegalForms(line));
  const span = { start: 0, end: line.text.length };
  for (const keyword of line.keywords) {
    const isLeading = countLetters(ownText.slice(span.start, keyword.start)) < MIN_LETTER_COUNT;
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

function trimDecoration(text: string): string {
  const name = text.replace(TRAILING_NUMBER_PATTERN, '').replace(/\s+/g, ' ');
  const closedName = name.includes('(') ? name : name.replaceAll(')', '');
  return closedName.replace(/^[^\p{L}\d("]+|[^\p{L}\p{M}\d)"]+$/gu, '');
}

function isLogoLine({ text, cells }: DocumentLine, medianTextHeight: number): boolean {
  const height = getTextHeight(cells.map(({ segment }) => segment));
  return text.length <= MAX_LOGO_LINE_LENGTH && height >= MIN_LOGO_HEIGHT_RATIO * medianTextHeight;
}

/** A name continues after "&", in the second line of a logo, and in a line of only a legal form or kind of business. */
function isContinuation(line: DocumentLine, nextLine: DocumentLine, medianTextHeight: number): boolean {
  if (
    /\d/.test(trimDecoration(nextLine.text.slice(0, findNameSpan(nextLine).end))) ||
    hasRole(nextLine, 'heading', 'greeting', 'metadata')
  ) {
    return false;
  }
  const genericWords = [...listLegalForms(nextLine), ...findBusinessWords(nextLine.text)];
  const isGeneric = genericWords.length > 0 && countLetters(maskSpans(nextLine.text, genericWords)) <= MIN_LETTER_COUNT;
  const followsGenericLine =
    line.index === 0 &&
    listLegalForms(nextLine).length === 0 &&
    !/[\p{L}\d]/u.test(maskSpans(line.text, findBusinessWords(line.text)));
  const isLogo = isLogoLine(line, medianTextHeight) && isLogoLine(nextLine, medianTextHeight);
  return (
    listLegalForms(line).length === 0 &&
    (line.text.endsWith('&') || nextLine.text.startsWith('&') || isGeneric || followsGenericLine || isLogo)
  );
}

/** A logo or name can share its row with an address. A row with a label stays whole, so that its value is no name. */
function splitAtWideGaps(line: DocumentLine): DocumentLine[] {
  if (line.index >= HEADER_LINE_COUNT || line.keywords.some((keyword) => !hasRole(keyword, 'address', 'legalForm'))) {
    return [line];
  }
  const segments = line.cells.map(({ segment }) => segment);
  const minGap = MIN_GAP_RATIO * getTextHeight(segments);
  const starts = segments.flatMap(({ box }, index) =>
    box.left - (segments[index - 1]?.box.right ?? -Infinity) >= minGap ? [index] : [],
  );
  return starts.length === 1
    ? [line]
    : starts.map((start, index) => readLine({ segments: segments.slice(start, starts[index + 1]) }, line.index));
}

function readCandidate(line: DocumentLine): MerchantCandidate {
  const span = findNameSpan(line);
  const hasLegalForm = listLegalForms(line).length > 0;
  const quotedName = hasLegalForm ? QUOTED_NAME_PATTERN.exec(line.text)?.[1] : undefined;
  const name = quotedName ?? line.text.slice(span.start, span.end);
  return { name, line, span, segments: getSegments(line, span), hasLegalForm };
}

function hasOwnWords({ line, span }: MerchantCandidate): boolean {
  return countLetters(maskSpans(line.text, listLegalForms(line)).slice(span.start, span.end)) >= MIN_LETTER_COUNT;
}

export function listMerchantCandidates(lines: DocumentLine[], medianTextHeight: number): MerchantCandidate[] {
  const candidates = lines
    .filter(({ text }) => text.length <= MAX_LINE_LENGTH)
    .flatMap(splitAtWideGaps)
    .map(readCandidate);
  return candidates
    .map((candidate, index) => {
      const next = candidates[index + 1];
      if (
        next?.line.index !== candidate.line.index + 1 ||
        !isContinuation(candidate.line, next.line, medianTextHeight)
      ) {
        return candidate;
      }
      return {
        ...candidate,
        name: `${candidate.name} ${next.name}`,
        segments: [...candidate.segments, ...next.segments],
        hasLegalForm: next.hasLegalForm,
      };
    })
    .map((candidate) => ({ ...candidate, name: trimDecoration(candidate.name) }))
    .filter((candidate) => hasOwnWords(candidate) && countLetters(candidate.name) >= MIN_LETTER_COUNT);
}
