import type { TextLine, TextSegment } from '../layout/text-page';
import type { KeywordRole } from '../lexicon/receipt/receipt-lexicon';
import { findReceiptKeywords, type ReceiptKeyword } from '../lexicon/receipt-keywords';
import { type CurrencyMatch, findCurrencies } from '../readers/currencies';
import { hasOverlap, type TextSpan } from '../readers/text-span';
import { repairPrices } from './repair-prices';

/** A printed row with everything that can be read from it without knowing the country. */
export type DocumentLine = {
  index: number;
  text: string;
  /** The position of each segment in `text`. */
  cells: (TextSpan & { segment: TextSegment })[];
  keywords: ReceiptKeyword[];
  currencies: CurrencyMatch[];
  percentages: number[];
};

// No printed row is longer. The limit bounds the work that compares the matches of one line with each other.
const MAX_LINE_LENGTH = 400;
// "19%", "7,7 %" or the Turkish "%18".
const PERCENTAGE_PATTERN = /(?<![\d.,])(\d{1,2}(?:[.,]\d{1,3})?) ?%|%(\d{1,2})(?![\d.,])/g;

function joinSegments(segments: readonly TextSegment[]): Pick<DocumentLine, 'text' | 'cells'> {
  let text = '';
  const cells = segments.map((segment) => {
    const cellText = repairPrices(segment.text);
    const continuesPrice = /\d[.,]$/.test(text.slice(-2)) && /^\d{2,3}(?![\d.,])/.test(cellText);
    text += text === '' || continuesPrice ? cellText : ` ${cellText}`;
    return { start: text.length - cellText.length, end: text.length, segment };
  });
  return { text: text.slice(0, MAX_LINE_LENGTH), cells };
}

/** A single Latin letter beside a price is a tax code, and a name without a number is usually an ordinary word. */
function isPrintedCurrency({ kind, start, end, isBesideNumber }: CurrencyMatch, text: string): boolean {
  return kind === 'name' ? isBesideNumber : !/^[a-z]$/i.test(text.slice(start, end));
}

export function readLine({ segments }: Pick<TextLine, 'segments'>, index: number): DocumentLine {
  const { text, cells } = joinSegments(segments);
  const currencies = findCurrencies(text).filter((match) => isPrintedCurrency(match, text));
  const keywords = findReceiptKeywords(text);
  // "Sdn Bhd" is a legal form and not the Bahraini dinar, while "PLN" is a currency and not a misread "PIN".
  const legalForms = keywords.filter(({ roles }) => roles.includes('legalForm'));
  const isCode = (keyword: TextSpan): boolean =>
    currencies.some(({ kind, start, end }) => kind === 'code' && start === keyword.start && end === keyword.end);
  return {
    index,
    text,
    cells,
    keywords: keywords.filter((keyword) => legalForms.includes(keyword) || !isCode(keyword)),
    currencies: currencies.filter((currency) => !legalForms.some((legalForm) => hasOverlap(legalForm, currency))),
    percentages: [...text.matchAll(PERCENTAGE_PATTERN)].map(([, before, after]) =>
      Number((before ?? after ?? '').replace(',', '.')),
    ),
  };
}

/** Returns whether a keyword, or any keyword of a line or label, has one of `roles`. */
export function hasRole(
  source: ReceiptKeyword | Pick<DocumentLine, 'keywords'> | undefined,
  ...roles: KeywordRole[]
): boolean {
  const keywords = source && 'roles' in source ? [source] : (source?.keywords ?? []);
  return keywords.some((keyword) => keyword.roles.some((role) => roles.includes(role)));
}

export function getSegments({ cells }: DocumentLine, span: TextSpan): TextSegment[] {
  return cells.filter((cell) => hasOverlap(cell, span)).map(({ segment }) => segment);
}

export function getTextHeight(segments: readonly TextSegment[]): number {
  return Math.max(0, ...segments.map(({ box }) => box.bottom - box.top));
}
