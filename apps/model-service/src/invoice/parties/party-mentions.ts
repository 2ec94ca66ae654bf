import { countLetters } from '../../readers/text-span';
import { type Cell, listNeighbours } from '../invoice-cells';
import { filterKeywords, findKeywords, hasKeyword } from '../invoice-keywords';
import { findPartyRoles, type PartyRole, readLabel } from './party-labels';
import { canBeName, findLegalForms, getPartyKey, hasLegalForm, isAddress } from './party-name';

/** One printed occurrence of something that can be a party's name. */
export type Mention = {
  name: string;
  key: string;
  cell: Cell;
  /** Set when a label, a salutation or the position in an address window states it. */
  role: PartyRole | undefined;
  /** True when its address follows on the same line, as in a letter's sender line or footer. */
  isSenderLine: boolean;
  /** The name above it in the same block, such as the company of a contact person. */
  parent: Mention | undefined;
};

const FIELD_SEPARATOR = /\s*[•●·|∙▪■♦\ufffd]\s*|\s[-–—/*]\s|[,;]\s/u;
const COPYRIGHT_PATTERN = /^(?:copyright\s*)?(?:©|\(c\))[\s\d–-]*/i;
// The capitalised words that end a phrase: "Acme & Sons" in "services are sold by Acme & Sons".
const TRAILING_NAME_PATTERN = /(?<=^| )(?:[\p{Lu}&]\S* ){1,6}$/u;
/** In multiples of the text height. */
const MAX_BLOCK_GAP = 1.5;

/** Removes a title or a salutation from either end: "Acme Invoice", "Attn: Acme", "Acme 御中". */
function trimName(text: string): string {
  const fillers = filterKeywords(findKeywords(text), 'title', 'creditNote', 'salutation');
  const start = fillers.find((filler) => filler.start === 0 && hasKeyword([filler], 'salutation'))?.end ?? 0;
  const end = fillers.find((filler) => filler.start > start && filler.end === text.length)?.start;
  return text.slice(start, end).replace(/^[^\p{L}\d("«“]+|[^\p{L}\p{M}\d.)"»”!?]+$/gu, '');
}

/** Returns the name that ends in a legal form, wherever it is in `text`. */
function findLegalName(text: string): string | undefined {
  const legalForm = findLegalForms(text).find(
    ({ start, end }) => start > 0 && !/^\.? ?(?:&|[A-Z]{2}\b|Ltd|Limited)/.test(text.slice(end)),
  );
  if (!legalForm) {
    return undefined;
  }
  const end = legalForm.end + (text.startsWith('.', legalForm.end) ? 1 : 0);
  const before = text.slice(0, legalForm.start);
  const field = before.replace(/, $/, ' ').split(FIELD_SEPARATOR).at(-1)?.replace(/.*: ?/, '') ?? '';
  return [field, TRAILING_NAME_PATTERN.exec(field)?.[0] ?? '']
    .filter((ownName) => countLetters(ownName) > 0)
    .map((ownName) => trimName(ownName + text.slice(legalForm.start, end)))
    .find(canBeName);
}

function readName(cell: Cell): string | undefined {
  const text = cell.text.slice(readLabel(cell)?.end).trim().replace(COPYRIGHT_PATTERN, '');
  const [firstField = '', secondField = ''] = text.split(FIELD_SEPARATOR);
  const followsTitle = filterKeywords(findKeywords(firstField), 'title').some(({ start }) => start === 0);
  const name = trimName(followsTitle ? secondField : firstField);
  return (hasLegalForm(name) && canBeName(name) ? name : findLegalName(text)) ?? (canBeName(name) ? name : undefined);
}

function isSenderLine(cell: Cell, name: string): boolean {
  const adjacentCells = listNeighbours(cell, 'next', 2).filter(
    ({ box, height }) => box.left - cell.box.right < 3 * MAX_BLOCK_GAP * height,
  );
  const rest = [cell.text.slice(cell.text.indexOf(name) + name.length), ...adjacentCells.map(({ text }) => text)];
  return rest.flatMap((text) => text.split(FIELD_SEPARATOR)).some((field) => /\d/.test(field) && isAddress(field));
}

function isInSameBlock({ box, height, above }: Cell): boolean {
  return above !== undefined && box.top - above.box.bottom <= MAX_BLOCK_GAP * Math.min(height, above.height);
}

/** Lists the possible names of `cells` in reading order. */
export function listMentions(cells: Cell[]): Mention[] {
  const names = new Map(
    cells.flatMap((cell) => {
      const name = cell.hasWords ? readName(cell) : undefined;
      return name ? [[cell, name] as const] : [];
    }),
  );
  const labelledRoles = findPartyRoles(cells, new Set(names.keys()));
  const mentions = new Map<Cell, Mention>();
  for (const [cell, name] of names) {
    const { above } = cell;
    const mentionAbove = above && mentions.get(above);
    const startsBlock = labelledRoles.has(cell) || mentionAbove?.isSenderLine === true || !isInSameBlock(cell);
    const parent = startsBlock ? undefined : mentionAbove;
    const isBelowSenderLine = above && mentionAbove?.isSenderLine && above.height < cell.height;
    const hasSalutation = hasKeyword(
      [...cell.keywords, ...(mentionAbove ? [] : (above?.keywords ?? []))],
      'salutation',
    );
    const role = labelledRoles.get(cell) ?? (isBelowSenderLine || hasSalutation ? 'buyer' : parent?.role);
    mentions.set(cell, { name, key: getPartyKey(name), cell, role, isSenderLine: isSenderLine(cell, name), parent });
    if (parent && hasSalutation) {
      parent.role ??= 'buyer';
    }
  }
  return [...mentions.values()];
}
