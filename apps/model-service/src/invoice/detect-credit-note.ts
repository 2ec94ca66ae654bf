import type { TotalSelection } from '../receipt/select-total';
import type { Cell } from './invoice-cells';
import { hasKeyword, isTitle } from './invoice-keywords';

/** OCR measures equal type within this ratio. */
const SIMILAR_HEIGHT_RATIO = 1.15;

/** A credit note has a negative total or says so in its most prominent title. It also names the invoice it corrects. */
export function detectCreditNote(cells: Cell[], total: TotalSelection): boolean {
  const titles = cells.filter(({ pageIndex, text, keywords }) => pageIndex === 0 && isTitle(text, keywords));
  const maxHeight = Math.max(...titles.map(({ height }) => height));
  const title = titles.find(({ height }) => height * SIMILAR_HEIGHT_RATIO >= maxHeight);
  return total.amount.isNegative || hasKeyword(title?.keywords ?? [], 'creditNote');
}
