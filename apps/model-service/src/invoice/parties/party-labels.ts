import { type Cell, listNeighbours } from '../invoice-cells';
import { countLettersOutside, filterKeywords, hasKeyword, type Role } from '../invoice-keywords';

export type PartyRole = 'seller' | 'buyer' | 'shipTo';

/** A cell's leading label, such as "Bill to:" or "Name:". `end` is the index after it. */
type Label = { role: PartyRole | 'nameLabel'; end: number };

const LABEL_ROLES = ['seller', 'buyer', 'shipTo', 'nameLabel'] as const;
const LABEL_WORD_ROLES: Role[] = [...LABEL_ROLES, 'partyDetail'];
// Distances in multiples of the label's height.
const MAX_ADJACENT_GAP = 7;
const MAX_NAME_LABEL_DISTANCE = 8;
const MAX_CELLS_BELOW = 3;
/** As a share of the page's height. */
const PAYMENT_SLIP_TOP = 0.6;

/** A label is a whole cell, ends in a colon, or has several words: "Sold by Acme" has one, "Customer Care" has none. */
export function readLabel({ text, keywords }: Cell): Label | null {
  const colonIndex = text.indexOf(':');
  const end = colonIndex < 0 ? text.length : colonIndex + 1;
  const labelWords = filterKeywords(keywords, ...LABEL_WORD_ROLES).filter((keyword) => keyword.end <= end);
  const [firstWord] = labelWords;
  // A bilingual form translates its labels in parentheses.
  const untranslatedLabel = text.slice(0, end).replace(/\(.*\)/, (translation) => ' '.repeat(translation.length));
  const isWholeLabel = countLettersOutside(untranslatedLabel, labelWords) === 0;
  const isLeadingPhrase = firstWord?.start === 0 && text.slice(0, firstWord.end).includes(' ');
  const role = LABEL_ROLES.find((candidate) =>
    hasKeyword(isWholeLabel ? labelWords : labelWords.slice(0, 1), candidate),
  );
  if (role && isWholeLabel) {
    return { role, end };
  }
  return role && isLeadingPhrase ? { role, end: firstWord.end } : null;
}

function measureDistance(first: Cell, second: Cell): number {
  const horizontalGap = Math.max(0, second.box.left - first.box.right, first.box.left - second.box.right);
  return Math.hypot(horizontalGap, second.box.top - first.box.top) / first.height;
}

/** Lists where the value of a label can be, the most likely position first. */
function listValueCells(labelCell: Cell): Cell[] {
  const cellsBelow = listNeighbours(labelCell, 'below', MAX_CELLS_BELOW);
  const otherLabelIndex = cellsBelow.findIndex((cell) => readLabel(cell) !== null);
  const ownCellsBelow = otherLabelIndex < 0 ? cellsBelow : cellsBelow.slice(0, otherLabelIndex);
  const cellsBeside = listNeighbours(labelCell, 'next', 1).filter((cell) => readLabel(cell) === null);
  const isAdjacent = cellsBeside.some((cell) => measureDistance(labelCell, cell) <= MAX_ADJACENT_GAP);
  return isAdjacent ? [labelCell, ...cellsBeside, ...ownCellsBelow] : [labelCell, ...ownCellsBelow, ...cellsBeside];
}

/** "Customer: 1042" is a customer number. */
function labelsNumber(cell: Cell, { end }: Label): boolean {
  const value = cell.text.slice(end).trim() || (cell.below?.hasWords && !cell.below.next ? '' : cell.next?.text);
  return /^#?[A-Z]{0,3}[\d -]+$/.test(value ?? '');
}

/** On the payment slip at the foot of an invoice, "To" is the seller and "From" the buyer. */
function isOnPaymentSlip({ box, page, text }: Cell, { end }: Label): boolean {
  return end <= 'From:'.length && /^[a-z]/i.test(text) && box.top > PAYMENT_SLIP_TOP * page.height;
}

/** Returns the role of each of `nameCells` that a label introduces, directly or through a field "Name" beside it. */
export function findPartyRoles(cells: Cell[], nameCells: ReadonlySet<Cell>): Map<Cell, PartyRole> {
  const nameLabels = cells.filter((cell) => readLabel(cell)?.role === 'nameLabel');
  const roles = new Map<Cell, PartyRole>();
  for (const cell of cells) {
    const label = readLabel(cell);
    if (!label || label.role === 'nameLabel' || labelsNumber(cell, label) || isOnPaymentSlip(cell, label)) {
      continue;
    }
    const nearbyNameLabels = nameLabels
      .filter(({ page, box }) => page === cell.page && box.bottom > cell.box.top - cell.height)
      .filter((nameLabel) => measureDistance(cell, nameLabel) <= MAX_NAME_LABEL_DISTANCE)
      .sort((first, second) => measureDistance(cell, first) - measureDistance(cell, second));
    const valueCells = [cell, ...[...nearbyNameLabels.slice(0, 1), cell].flatMap(listValueCells)];
    const nameCell = valueCells.find((valueCell) => nameCells.has(valueCell));
    if (nameCell && !roles.has(nameCell)) {
      roles.set(nameCell, label.role);
    }
  }
  return roles;
}
