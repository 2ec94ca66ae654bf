import { type DecimalSeparator, type DecimalString, getCurrency } from '@expense-tracker/domain';

import type { TextSegment } from '../layout/text-page';
import type { AmountRole } from '../lexicon/receipt/receipt-lexicon';
import { type AmountMatch, findAmounts, inferDecimalSeparator } from '../readers/amounts';
import type { CurrencyMatch } from '../readers/currencies';
import { findDates } from '../readers/dates';
import { countLetters, maskSpans } from '../readers/text-span';
import { type AmountLabel, readLabel, readLabelAbove } from './amount-label';
import { type DocumentLine, getSegments, hasRole } from './document-line';
import { toThousandths } from './thousandths';
import { findTipSuggestionLines } from './tip-suggestions';

/** A printed number that can be money. */
export type DocumentAmount = {
  value: DecimalString;
  /** `value` as an integer, for exact arithmetic before the currency is known. */
  thousandths: number;
  isNegative: boolean;
  decimalCount: number;
  /** True when it has decimals, grouping or a currency, unlike a quantity or a reference number. */
  isMoney: boolean;
  label: AmountLabel | null;
  currency: CurrencyMatch | null;
  line: DocumentLine;
  segments: TextSegment[];
};

type LineNumber = AmountMatch & Pick<DocumentAmount, 'currency' | 'isMoney'>;

const MAX_CURRENCY_GAP = 3;
const MAX_BARE_INTEGER_DIGITS = 6;
const MAX_AMOUNTS_PER_LINE = 12;
// What follows the first digits of a code such as 29ABCDE1234.
const CODE_SUFFIX_PATTERN = /^[A-Z]{2,5}\d{3,}[A-Z]/;
const RIGHT_TO_LEFT_PATTERN = /[\p{sc=Arabic}\p{sc=Hebrew}]/u;

/** Decides whether "1.804" has decimals. OCR confuses "." and ",", so without prices in cents both are grouping. */
function selectDecimalSeparator(texts: string[], minorDigits: number): DecimalSeparator | null {
  const text = texts.join('\n');
  const countMatches = (pattern: RegExp): number => text.match(pattern)?.length ?? 0;
  if (minorDigits === 3) {
    return countMatches(/\d,\d{3}(?![\d.,])/g) > countMatches(/\d\.\d{3}(?![\d.,])/g) ? ',' : '.';
  }
  const hasCents = minorDigits > 0 && countMatches(/\d[.,]\d{2}(?![\d.,])/g) >= countMatches(/\d[.,]\d{3}(?![\d.,])/g);
  return hasCents ? inferDecimalSeparator(texts) : null;
}

/** A bare integer is a price only at the end of its line, and not as part of a code such as "#12" or "A12". */
function isBarePrice({ start, end }: AmountMatch, line: DocumentLine): boolean {
  const before = line.text.slice(0, start);
  const after = line.text.slice(end);
  const endsLine = !/\d/.test(after) && countLetters(after) <= 1;
  const endsRightToLeftLine = before === '' && RIGHT_TO_LEFT_PATTERN.test(after);
  const isCode =
    /(?:# ?|[a-z]{2}|[*x]{2} ?|\b(?:no|nr|id)\W{0,2})$/i.test(before.slice(-5)) ||
    /^0\d/.test(line.text.slice(start, end));
  const isReference = hasRole(line, 'metadata', 'address', 'taxId', 'heading') && !hasRole(line, 'total', 'payable');
  return (endsLine || endsRightToLeftLine) && end - start <= MAX_BARE_INTEGER_DIGITS && !isCode && !isReference;
}

function findLineNumbers(
  line: DocumentLine,
  decimalSeparator: DecimalSeparator | null,
  minorDigits: number,
): LineNumber[] {
  const text = maskSpans(line.text, findDates(line.text));
  // A gap between two cells never groups digits.
  const cellStarts = new Set(line.cells.map(({ start }) => start));
  const separatedText = text.replace(/ /g, (space, index: number) => (cellStarts.has(index + 1) ? '\t' : space));
  return findAmounts(separatedText, { decimalSeparator })
    .slice(-MAX_AMOUNTS_PER_LINE)
    .filter(({ decimalCount }) => decimalCount <= Math.max(minorDigits, 2))
    .filter(({ end }) => !CODE_SUFFIX_PATTERN.test(text.slice(end)))
    .map((match) => {
      const currency =
        line.currencies.find(({ start, end }) => Math.max(match.start - end, start - match.end) <= MAX_CURRENCY_GAP) ??
        null;
      return { ...match, currency, isMoney: currency !== null || /[.,]/.test(text.slice(match.start, match.end)) };
    })
    .filter((number) => number.isMoney || isBarePrice(number, line));
}

/** A label precedes its amount. It follows it in right-to-left text, and otherwise may stand on the line above. */
function labelNumbers(
  line: DocumentLine,
  numbers: LineNumber[],
  headingLine: DocumentLine | undefined,
): DocumentAmount[] {
  let previousLabel: AmountLabel | null = null;
  return numbers.map(({ start, end, ...number }, index) => {
    const before = { start: numbers[index - 1]?.end ?? 0, end: start };
    const after = { start: end, end: line.text.length };
    previousLabel = readLabel(line, before, number.isMoney) ?? previousLabel;
    const label =
      previousLabel ??
      readLabel(line, after, number.isMoney) ??
      (headingLine ? readLabelAbove(line, { start, end }, headingLine) : null);
    return {
      ...number,
      thousandths: toThousandths(number.value),
      label,
      line,
      segments: getSegments(line, { start, end }),
    };
  });
}

/** One label before several different prices starts a table row, such as the sums of a tax table. */
function markTableLabels(row: DocumentAmount[]): DocumentAmount[] {
  return row.map((amount) => {
    const isShared = row.some(
      ({ label, isMoney, thousandths }) =>
        label === amount.label && isMoney && thousandths > 0 && thousandths !== amount.thousandths,
    );
    return amount.label && isShared ? { ...amount, label: { ...amount.label, isClear: false } } : amount;
  });
}

/** Returns the amounts of a document in reading order, without suggested tips. `currency` is that of its country. */
export function readAmounts(lines: readonly DocumentLine[], currency: string | undefined): DocumentAmount[] {
  const minorDigits = currency ? getCurrency(currency).minorDigits : 2;
  const decimalSeparator = selectDecimalSeparator(
    lines.map(({ text }) => text),
    minorDigits,
  );
  const numbersByLine = lines.map((line) => findLineNumbers(line, decimalSeparator, minorDigits));
  const suggestionLines = findTipSuggestionLines(lines);
  return lines.flatMap((line, index) => {
    const headingLine = numbersByLine[index - 1]?.length === 0 ? lines[index - 1] : undefined;
    return suggestionLines.has(line)
      ? []
      : markTableLabels(labelNumbers(line, numbersByLine[index] ?? [], headingLine));
  });
}

export function hasLabel(amount: DocumentAmount | undefined, ...roles: AmountRole[]): boolean {
  return amount?.label ? roles.includes(amount.label.role) : false;
}

export function findPriceLines(amounts: readonly DocumentAmount[]): Set<DocumentLine> {
  return new Set(amounts.filter(({ isMoney }) => isMoney).map(({ line }) => line));
}
