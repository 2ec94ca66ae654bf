import type { TotalSelection } from '../receipt/select-total';
import type { Cell } from './invoice-cells';
import { findKeywords, hasKeyword, isTitle } from './invoice-keywords';

type Heading = Pick<Cell, 'text' | 'keywords' | 'height'>;

/** OCR measures equal type within this ratio. */
const SIMILAR_HEIGHT_RATIO = 1.15;

function isSimilarHeight(first: number, second: number): boolean {
  return Math.max(first, second) <= SIMILAR_HEIGHT_RATIO * Math.min(first, second);
}

/** Large type often wraps: "Credit" above "Note". */
function unwrapHeading(cell: Cell): Heading {
  const { below, height } = cell;
  if (!below || !isSimilarHeight(height, below.height) || isTitle(cell.text, cell.keywords)) {
    return cell;
  }
  const text = `${cell.text} ${below.text}`;
  return { text, keywords: findKeywords(text), height };
}

/** A credit note has a negative total or says so in its most prominent title. It also names the invoice it corrects. */
export function detectCreditNote(cells: Cell[], total: TotalSelection): boolean {
  const titles = cells
    .filter(({ pageIndex }) => pageIndex === 0)
    .map(unwrapHeading)
    .filter(({ text, keywords }) => isTitle(text, keywords));
  const maxHeight = Math.max(...titles.map(({ height }) => height));
  const title = titles.find(({ height }) => isSimilarHeight(height, maxHeight));
  return total.amount.isNegative || hasKeyword(title?.keywords ?? [], 'creditNote');
}
