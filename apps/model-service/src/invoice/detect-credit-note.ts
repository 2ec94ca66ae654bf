import type { TotalSelection } from '../receipt/select-total';
import type { Cell } from './invoice-cells';
import { countLettersOutside, filterKeywords, hasKeyword } from './invoice-keywords';

/** "Credit note CN-2026-A" is a title, while "Refund policy: 30 days" is not. */
const MAX_UNKNOWN_TITLE_LETTERS = 5;
/** OCR measures equal type within this ratio. */
const SIMILAR_HEIGHT_RATIO = 1.15;

function isTitle({ text, keywords, pageIndex }: Cell): boolean {
  const words = text.replace(/\S*\d\S*/g, (code) => ' '.repeat(code.length));
  const startsWithTitle = filterKeywords(keywords, 'title', 'creditNote').some(({ start }) => start === 0);
  return pageIndex === 0 && startsWithTitle && countLettersOutside(words, keywords) <= MAX_UNKNOWN_TITLE_LETTERS;
}

/** A credit note has a negative total or says so in its most prominent title. It also names the invoice it corrects. */
export function detectCreditNote(cells: Cell[], total: TotalSelection): boolean {
  const titles = cells.filter(isTitle);
  const maxHeight = Math.max(...titles.map(({ height }) => height));
  const title = titles.find(({ height }) => height * SIMILAR_HEIGHT_RATIO >= maxHeight);
  return total.amount.isNegative || hasKeyword(title?.keywords ?? [], 'creditNote');
}
