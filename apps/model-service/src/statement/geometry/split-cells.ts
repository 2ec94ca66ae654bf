import { median } from 'es-toolkit';

import type { TextLine, TextSegment } from '../../layout/text-page';
import { readAmountCell, readMarker } from '../formats/amount-cell';
import { isDateCell } from '../formats/date-cell';
import { type Cell, type CellLine, joinCells, measureOverlap, sliceCell } from './cell-line';

const MAX_DATE_WORD_COUNT = 5;
const MAX_AMOUNT_WORD_COUNT = 4;
const MAX_AFFIX_LENGTH = 4;
// The widest gap, in text heights, between an amount and a part of it that is printed separately.
const MAX_AFFIX_GAPS = { dash: 1.2, code: 2, other: 8 };

// A digit in one of the first three words, as in "Mon, Sep 7".
const DATE_START_PATTERN = /^(?:\S+ ){0,2}\S*\p{Nd}/u;
// "02.10" is an amount anywhere but at the start of a line.
const DOTTED_DAY_PATTERN = /^(?:[0-2]\d|3[01])\.(?:0\d|1[0-2])(?= |$)/;
const SPACED_DAY_PATTERN = /^([0-3]\d) ([0-3]\d)$/;
const RULE_PATTERN = /[|│]|[._=─-]{4,}/g;
// OCR can drop the space after a date: "25/0226/02" and "25/02Interest".
const GLUED_DATES_PATTERN = /^\d{2}([./-])\d{2}(?:\1\d{4}|\1\d{2}|\.(?=\d{2}\.\d{2}\.))?(?=\d{2}\1\d{2})/;
const GLUED_WORD_PATTERN = /^(?:\d{1,4}[./-]\d{2}(?:[./-]\d{2,4}|\.)? ?){1,2}(?<! )(?=[^\d\s./,:-])(?!T\d)/;

/** Corrects what OCR commonly does to a number: "1O.5O", "12. 50" and "1.234.56". */
function repairNumber(text: string): string {
  if (!/^[-+($€£]*\d[\dOo.,: ]*[.,] ?[\dOo]{2}[-)]?$/.test(text) || isDateCell(text)) {
    return text;
  }
  return text
    .replace(/o/gi, '0')
    .replace(/ ?([.,]) ?/g, '$1')
    .replace(/([.,])(?=\d{3}\1\d{2}\b)/, '');
}

/** Splits a segment at the rules and leaders that are drawn with characters. */
function splitAtRules({ text, box, confidence }: TextSegment): Cell[] {
  const cell: Cell = {
    text: confidence < 1 ? repairNumber(text) : text,
    left: box.left,
    right: box.right,
    kind: 'text',
  };
  const parts = cell.text.replace(RULE_PATTERN, (rule) => '|'.repeat(rule.length)).matchAll(/[^|\s](?:[^|]*[^|\s])?/g);
  return [...parts].map((part) => sliceCell(cell, part.index, part.index + part[0].length, 'text'));
}

/** Rewrites the dates that the date reader would take for numbers or words. */
function normalizeDate(cell: Cell, index: number): Cell {
  const text = cell.text.replace(SPACED_DAY_PATTERN, '$1/$2');
  return {
    ...cell,
    text:
      index === 0
        ? text.replace(GLUED_DATES_PATTERN, '$& ').replace(GLUED_WORD_PATTERN, '$& ').replace(DOTTED_DAY_PATTERN, '$&.')
        : text,
  };
}

function listSpaceIndexes(text: string): number[] {
  return [...text.matchAll(/ +/g)].map(({ index }) => index);
}

/** True for an amount that can end a description. In "STORE 123 456.00" and "TOYS R 5.00" only the last word does. */
function isTrailingAmount(text: string): boolean {
  return /\d[.,]\d{2}/.test(text) && !/\d \d.*\.|^(?:\p{L}|[-–]) /u.test(text) && readAmountCell(text) !== null;
}

function splitTrailingAmounts(cell: Cell): Cell[] {
  const { text } = cell;
  if (readAmountCell(text)) {
    return [{ ...cell, kind: 'amount' }];
  }
  const start = listSpaceIndexes(text)
    .slice(-MAX_AMOUNT_WORD_COUNT)
    .find((index) => {
      const [firstWord = ''] = text.slice(index).trim().split(' ');
      // A marker between two amounts belongs to the first.
      return !readMarker(firstWord) && isTrailingAmount(text.slice(index).trim());
    });
  return start === undefined
    ? [cell]
    : [...splitTrailingAmounts(sliceCell(cell, 0, start, 'text')), sliceCell(cell, start + 1, text.length, 'amount')];
}

/** Separates the dates and amounts that a narrow gap has joined to a description. */
function splitCell(cell: Cell, allowsLeadingDate: boolean): Cell[] {
  const { text } = cell;
  if (!/\p{Nd}/u.test(text)) {
    return [cell];
  }
  if ((readAmountCell(text)?.decimalCount ?? 0) > 0 && !text.endsWith('.')) {
    return [{ ...cell, kind: 'amount' }];
  }
  if (isDateCell(text)) {
    return [{ ...cell, kind: 'date' }];
  }
  const ends =
    allowsLeadingDate && DATE_START_PATTERN.test(text) ? listSpaceIndexes(text).slice(0, MAX_DATE_WORD_COUNT) : [];
  const end = ends.findLast(
    (index) => /(?:\d|[\p{L}.]{2}|[日.])$/u.test(text.slice(0, index)) && isDateCell(text.slice(0, index)),
  );
  return end === undefined
    ? splitTrailingAmounts(cell)
    : [sliceCell(cell, 0, end, 'date'), ...splitCell(sliceCell(cell, end + 1, text.length, 'text'), true)];
}

/** Joins a day, a month and a year that are printed as separate columns. */
function joinDateParts(cells: Cell[]): Cell[] {
  for (const partCount of [3, 2]) {
    const parts = cells.slice(0, partCount);
    if (parts.length === partCount && parts.every(({ text }) => /^(?:\d{1,2}|20\d{2}|\p{L}{3,9})[.,]?$/u.test(text))) {
      const date = normalizeDate(
        parts.reduce((first, second) => joinCells(first, second, 'text')),
        0,
      );
      if (isDateCell(date.text)) {
        return [date, ...joinDateParts(cells.slice(partCount))];
      }
    }
  }
  return cells;
}

function getMaxAffixGap({ text }: Cell): number {
  // A distant dash fills an empty column, and a distant code has a column of its own.
  if (/^\p{Pd}$/u.test(text)) {
    return MAX_AFFIX_GAPS.dash;
  }
  return /^[A-Z]{3}$/.test(text) ? MAX_AFFIX_GAPS.code : MAX_AFFIX_GAPS.other;
}

/** Joins each separately printed sign, currency or marker to the nearer amount beside it. */
function joinAffixes(cells: Cell[], textHeight: number): Cell[] {
  for (const [index, affix] of cells.entries()) {
    if (affix.kind !== 'text' || affix.text.length > MAX_AFFIX_LENGTH) {
      continue;
    }
    const measureGap = (cell: Cell | undefined): number =>
      cell?.kind === 'amount' ? -measureOverlap(cell, affix) / textHeight : Infinity;
    const [leftGap, rightGap] = [
      measureGap(cells[index - 1]),
      readMarker(affix.text) ? Infinity : measureGap(cells[index + 1]),
    ];
    const start = leftGap <= rightGap ? index - 1 : index;
    const [first, second] = [cells[start], cells[start + 1]];
    const amount =
      first && second && Math.min(leftGap, rightGap) <= getMaxAffixGap(affix)
        ? joinCells(first, second, 'amount')
        : null;
    if (amount && readAmountCell(amount.text)) {
      return joinAffixes(cells.toSpliced(start, 2, amount), textHeight);
    }
  }
  return cells;
}

/** Divides a printed line into dates, amounts and other text. */
export function splitCells({ segments, box }: TextLine, pageIndex: number): CellLine {
  const textHeight = median(segments.map((segment) => segment.box.bottom - segment.box.top));
  const cells: Cell[] = [];
  for (const cell of joinDateParts(segments.flatMap(splitAtRules).map(normalizeDate))) {
    cells.push(
      ...splitCell(
        cell,
        cells.every(({ kind }) => kind !== 'text'),
      ),
    );
  }
  return { cells: joinAffixes(cells, textHeight), top: box.top, bottom: box.bottom, textHeight, pageIndex };
}
