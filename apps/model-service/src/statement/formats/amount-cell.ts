import type { DecimalSeparator, DecimalString } from '@expense-tracker/domain';

import { parseAmount } from '../../readers/amounts';
import { findCurrencies } from '../../readers/currencies';
import { maskSpans } from '../../readers/text-span';
import type { Direction } from '../statement-document';

export type AmountCell = {
  /** Without its sign. */
  value: DecimalString;
  decimalCount: number;
  sign: '+' | '-' | null;
  /** The direction that a marker such as "CR" states. */
  marker: Direction | null;
  /** The currencies that the cell's symbol or code can mean; empty without one. */
  currencies: string[];
};

const MARKERS: Record<Direction, string[]> = {
  in: ['cr', 'c', 'h', 'k', 'ct', 'crdt', 'credit', 'bij'],
  out: ['dr', 'd', 's', 'db', 'dt', 'od', 'dbit', 'debit', 'af'],
};
const MAX_CELL_LENGTH = 32;
const MINUS_PATTERN = /[-−–—‐‑－△▲]|\(\s*\)/;
const PUNCTUATION_PATTERN = /[-−–—‐‑－△▲+()*.'\\†‡⧫◆♦\s\p{Cf}\p{Co}]/gu;
// The dash of "12,-" stands for zero cents.
const ZERO_CENTS_PATTERN = /(?<=\d)[.,][-–—]{1,2}/;

/** Converts "1.84E+04", as a spreadsheet can save a number, to "18400.0000". Four decimals are never a group of digits. */
function expandExponent(cell: string): string {
  return /^-?\d(?:[.,]\d+)?e[+-]\d{2}$/i.test(cell) ? Number(cell.replace(',', '.')).toFixed(4) : cell;
}

/** Reads a debit or credit abbreviation: "CR", "Dr." or the German "S" and "H". */
export function readMarker(text: string): Direction | null {
  const marker = text.toLowerCase().replace(/[.()]/g, '');
  if (MARKERS.in.includes(marker)) {
    return 'in';
  }
  return MARKERS.out.includes(marker) ? 'out' : null;
}

/** Returns null unless `cell` holds one number and nothing else but a sign, a currency and a marker. */
export function readAmountCell(cell: string, decimalSeparator?: DecimalSeparator | null): AmountCell | null {
  // A spreadsheet can drop the zero of "0.5".
  const text = expandExponent(cell)
    .replace(ZERO_CENTS_PATTERN, '')
    .replace(/(?<=^[-+]?)(?=[.,]\d)/, '0');
  const amount = text.length <= MAX_CELL_LENGTH ? parseAmount(text, { decimalSeparator }) : null;
  if (!amount) {
    return null;
  }
  // After the number, "S" and "K" are markers, although they are also currency symbols.
  const unmarkedText = readMarker(text.slice(amount.end).trim()) ? text.slice(0, amount.end) : text;
  const [currency] = /[\p{L}\p{Sc}]/u.test(unmarkedText) ? findCurrencies(unmarkedText) : [];
  const remainder = maskSpans(text, currency ? [amount, currency] : [amount]);
  const word = remainder.replace(PUNCTUATION_PATTERN, '');
  const marker = readMarker(word);
  if (word !== '' && !marker) {
    return null;
  }
  const plusSign = remainder.includes('+') ? '+' : null;
  return {
    value: amount.value,
    decimalCount: amount.decimalCount,
    sign: MINUS_PATTERN.test(remainder) ? '-' : plusSign,
    marker,
    currencies: currency?.currencies ?? [],
  };
}

/** True for an empty cell and for the placeholders that stand for one. */
export function isBlankCell(cell: string): boolean {
  return /^(?:[-–—−/.*\s\p{Sc}]*|n\/?a|null|none|nan)$/iu.test(cell);
}

/** True for a blank cell and for the "0.00" that some files put in the unused one of two amount columns. */
export function isZeroCell(cell: string): boolean {
  return isBlankCell(cell) || (cell.includes('0') && !/[1-9]/.test(cell));
}
